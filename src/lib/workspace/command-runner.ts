import { Buffer } from 'buffer';
import type { EditorActions } from '../editor/editor-actions';
import type { EditorService } from '../editor/editor-service';
import { decodeBytes } from '../encoding/base64';
import type { OutputChunk, OutputStreamName } from '../engine/spawn';
import type { PromptService } from '../feedback/prompt-service';
import { freeSessionSlot } from '../sessions/free-session-slot';
import type { RunSession, SessionKind } from '../sessions/run-session';
import type { SessionService } from '../sessions/session-service';
import type { TerminalBuffer } from '../terminal/terminal-buffer';
import type { TerminalService } from '../terminal/terminal-service';

interface Dependencies {
  editor: Pick<EditorService, 'getDirtyPaths'>;
  editorActions: Pick<EditorActions, 'saveFiles'>;
  terminal: TerminalService;
  sessions: SessionService;
  prompts: PromptService;
}

export interface CommandRun {
  session: RunSession;
  buffer: TerminalBuffer;
}

export interface CommandResult {
  /** In its final state. */
  session: RunSession;
  /** The text of `capturedStream`, up to `MAX_CAPTURED_BYTES`. */
  capturedText: string;
}

interface CommandOptions {
  env?: Record<string, string>;
  /** Captured standard output is data, so the Terminal does not show it. Captured standard error is shown too. */
  capturedStream?: OutputStreamName;
  onChange: (run: CommandRun) => void;
}

/** The text is parsed on the UI thread. */
export const MAX_CAPTURED_BYTES = 16 * 1024 * 1024;

/** Runs a command for a screen of the Tools tab. It is a session, with a tab in the Terminal, like any other. */
export class CommandRunner {
  constructor(private readonly dependencies: Dependencies) {}

  /** Makes room for a session, and saves the files that the command may read. Returns false when the user cancels. */
  async prepareRun(): Promise<boolean> {
    const { editor, editorActions, sessions, prompts } = this.dependencies;
    if (!(await freeSessionSlot(sessions, prompts))) return false;
    const dirtyPaths = editor.getDirtyPaths();
    return dirtyPaths.length === 0 || editorActions.saveFiles(dirtyPaths);
  }

  async runCommand(
    command: string[],
    kind: SessionKind,
    { env, capturedStream, onChange }: CommandOptions,
  ): Promise<CommandResult> {
    const capturedChunks: Uint8Array[] = [];
    let capturedByteCount = 0;
    const filterChunk = ({ stream, data }: OutputChunk): boolean => {
      if (stream !== capturedStream) return true;
      if (capturedByteCount < MAX_CAPTURED_BYTES) {
        const bytes = decodeBytes(data);
        capturedChunks.push(bytes);
        capturedByteCount += bytes.length;
      }
      return stream === 'stderr';
    };

    const { tab, ended } = this.dependencies.terminal.runCommand(command, kind, { env, filterChunk });
    const publishRun = (): void => {
      const { session } = tab.store.getState();
      if (session) onChange({ session, buffer: tab.buffer });
    };
    publishRun();
    const unsubscribe = tab.store.subscribe(publishRun);
    const session = await ended;
    unsubscribe();
    return { session, capturedText: Buffer.concat(capturedChunks).toString('utf8') };
  }
}
