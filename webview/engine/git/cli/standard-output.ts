import {
  STDERR_HANDLE,
  STDOUT_HANDLE,
  type Handle,
  type InheritedHandle,
} from '../../../../src/protocol/engine';
import type { GitProgress } from '../../../../src/protocol/git';
import { type AsyncStreams, BrokenHandleError } from '../../process/async-streams';
import { encodeUtf8 } from '../storage/bytes';
import { OutputClosedError, type OutputTarget } from './output';

const ERASE_LINE = '\r\x1b[K';

const PHASE_LABELS: Record<GitProgress['phase'], string> = {
  connecting: 'Connecting',
  preparing: 'Packing objects',
  receiving: 'Receiving objects',
  indexing: 'Indexing objects',
  resolving: 'Resolving deltas',
  writingFiles: 'Updating files',
  sending: 'Sending objects',
};

/** The output streams of a `git` command. A terminal also gets a progress line, which the next output replaces. */
export class StandardOutput implements OutputTarget {
  readonly isTerminal: boolean;
  private isProgressVisible = false;

  constructor(
    private readonly streams: AsyncStreams,
    private readonly handles: InheritedHandle[],
  ) {
    this.isTerminal = this.isTerminalHandle(STDOUT_HANDLE);
  }

  readonly writeBytes: OutputTarget['writeBytes'] = async (stream, bytes) => {
    await this.eraseProgress();
    await this.streams
      .writeBytes(stream === 'stdout' ? STDOUT_HANDLE : STDERR_HANDLE, bytes)
      .catch((error: unknown) => {
        throw error instanceof BrokenHandleError ? new OutputClosedError() : error;
      });
  };

  async showProgress(progress: GitProgress): Promise<void> {
    if (this.isTerminalHandle(STDERR_HANDLE)) await this.replaceProgressLine(formatProgress(progress));
  }

  async eraseProgress(): Promise<void> {
    if (this.isProgressVisible) await this.replaceProgressLine('');
  }

  /** Progress that nobody reads is no reason to fail. */
  private async replaceProgressLine(text: string): Promise<void> {
    this.isProgressVisible = text !== '';
    await Promise.allSettled([this.streams.writeBytes(STDERR_HANDLE, encodeUtf8(ERASE_LINE + text))]);
  }

  private isTerminalHandle(handle: Handle): boolean {
    return this.handles.some((inherited) => inherited.handle === handle && inherited.terminalSize);
  }
}

function formatProgress({ phase, completedCount, totalCount }: GitProgress): string {
  if (totalCount) return `${PHASE_LABELS[phase]}: ${Math.floor((100 * completedCount) / totalCount)}%`;
  return completedCount > 0
    ? `${PHASE_LABELS[phase]}: ${Math.ceil(completedCount / 1024)} KiB`
    : PHASE_LABELS[phase];
}
