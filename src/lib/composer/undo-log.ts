import { type Base64, DEFAULT_FILE_MODE, type FileOperation, type FileStatus } from '../../protocol/files';
import { getParentPath, HOME_DIRECTORY, isWithin } from '../../protocol/paths';
import { encodeText } from '../encoding/base64';
import { ignoreFullDisk } from '../errors/full-disk';
import type { WriterId } from '../files/change-log';
import { readOptionalText } from '../files/read-optional-text';
import { getOperationPaths, type Volume } from '../files/volume';

type UndoStep =
  | { action: 'restore'; path: string; backupPath: string; mode: number }
  | { action: 'remove' | 'keep'; path: string };

const LOGS_DIRECTORY = `${HOME_DIRECTORY}/.composer-undo`;
const WRITER_ID = 'composer';
/** JSON text holds neither character, so they reveal a record that a kill or a full disk has truncated. */
const RECORD_START = '\t';
const RECORD_END = '\n';

/** Rolls back the commands that a kill of the app has interrupted. Call it before any other use of `volume`. */
export async function rollBackInterruptedCommands(volume: Volume): Promise<void> {
  if (!(await volume.getStatus(LOGS_DIRECTORY))) return;
  const names = (await volume.listDirectory(LOGS_DIRECTORY)).entries.map(([name]) => name);
  // A script can start a second command, whose backups hold the changes of the first.
  for (const name of names.sort().reverse()) await (await UndoLog.load(volume, name)).rollBack();
}

/**
 * The steps that undo the writes of a process, stored in the volume so that they survive a kill. A rollback only
 * removes and renames, so it needs no free space.
 */
export class UndoLog {
  private readonly stepsByPath = new Map<string, UndoStep>();
  private readonly directory: string;
  /** Each record is a JSON array of steps. The last step of a path applies. */
  private readonly stepsPath: string;
  private readonly removeWriteHook: () => void;
  private backupCount = 0;
  private hasProcessEnded = false;

  /** The `name` of a later log sorts after that of an earlier one. */
  constructor(
    private readonly volume: Volume,
    name: string,
  ) {
    this.directory = `${LOGS_DIRECTORY}/${name}`;
    this.stepsPath = `${this.directory}/steps`;
    this.removeWriteHook = volume.addWriteHook((operation, writerId) =>
      this.keepForeignWrite(operation, writerId),
    );
  }

  static async load(volume: Volume, name: string): Promise<UndoLog> {
    const log = new UndoLog(volume, name);
    const text = (await readOptionalText(volume, log.stepsPath, Infinity)) ?? '';
    for (const record of text.split(RECORD_START).filter((candidate) => candidate.endsWith(RECORD_END))) {
      for (const step of JSON.parse(record) as UndoStep[]) log.stepsByPath.set(step.path, step);
    }
    return log;
  }

  /** Call it before the first write to `path`. It stores nothing for a directory that exists. */
  async recordOriginal(path: string): Promise<void> {
    const status = await this.volume.getStatus(path);
    if (!status) await this.appendSteps({ action: 'remove', path });
    else if (status.type === 'file') await this.backUpFile(path, status);
  }

  /** Makes the rollback remove all of the paths, unless `path` has a step or is a Git checkout, which may hold work. */
  async recordDisposable(path: string, dependentPaths: string[]): Promise<void> {
    if (this.stepsByPath.has(path) || (await this.volume.getStatus(`${path}/.git`))) return;
    await this.appendSteps(
      ...[path, ...dependentPaths].map((removedPath): UndoStep => ({ action: 'remove', path: removedPath })),
    );
  }

  /** After a rejection the log stays, and the next launch repeats the rollback. */
  async rollBack(isIncluded: (path: string) => boolean = () => true): Promise<void> {
    this.hasProcessEnded = true;
    const steps = [...this.stepsByPath.values()].filter(({ path }) => isIncluded(path));
    for (const step of steps) if (step.action === 'remove') await this.removePath(step.path);
    for (const step of steps) if (step.action === 'restore') await this.restoreFile(step);
    await this.discardSteps();
  }

  async discardSteps(): Promise<void> {
    this.removeWriteHook();
    // The removal of a directory is not atomic, and steps without all of their backups would restore only some files.
    await this.removePath(this.stepsPath);
    await this.removePath(this.directory);
  }

  /** A rollback must not undo what the user has saved during the process, or anyone has written after it. */
  private async keepForeignWrite(operation: FileOperation, writerId: WriterId): Promise<void> {
    const isForeign = typeof writerId === 'number' ? this.hasProcessEnded : writerId !== WRITER_ID;
    if (!isForeign || operation.type === 'remove' || operation.type === 'createDirectory') return;
    const writtenPaths = getOperationPaths(operation);
    for (const { action, path } of [...this.stepsByPath.values()]) {
      if (action !== 'keep' && writtenPaths.some((writtenPath) => isWithin(writtenPath, path)))
        await this.appendSteps({ action: 'keep', path });
    }
  }

  private async backUpFile(path: string, { mode }: FileStatus): Promise<void> {
    this.backupCount += 1;
    const backupPath = `${this.directory}/${this.backupCount}`;
    await this.appendToFile(backupPath, await this.volume.readFile(path, Infinity));
    await this.appendSteps({ action: 'restore', path, backupPath, mode });
  }

  private async restoreFile({ path, backupPath, mode }: UndoStep & { action: 'restore' }): Promise<void> {
    const isRestored = !(await this.volume.getStatus(backupPath));
    if (isRestored) return;
    await this.applyOperation({ type: 'createDirectory', path: getParentPath(path) });
    await this.removePath(path);
    await this.applyOperation({ type: 'rename', path: backupPath, targetPath: path });
    if (mode !== DEFAULT_FILE_MODE)
      await this.applyOperation({ type: 'setMetadata', path, mode }).catch(ignoreFullDisk);
  }

  private async appendSteps(...steps: UndoStep[]): Promise<void> {
    await this.appendToFile(this.stepsPath, encodeText(RECORD_START + JSON.stringify(steps) + RECORD_END));
    for (const step of steps) this.stepsByPath.set(step.path, step);
  }

  private async appendToFile(path: string, data: Base64): Promise<void> {
    await this.applyOperation({ type: 'createDirectory', path: this.directory });
    await this.applyOperation({ type: 'append', path, data });
  }

  private removePath(path: string): Promise<void> {
    return this.applyOperation({ type: 'remove', path, isRecursive: true });
  }

  private applyOperation(operation: FileOperation): Promise<void> {
    return this.volume.applyOperation(operation, WRITER_ID);
  }
}
