import { decodeText, encodeText } from '../encoding/base64';
import { emptyDirectory } from '../platform/empty-directory';
import type { FileStore } from '../platform/file-store';
import type { MetadataTable, MetadataUpdate } from './metadata-table';

/** `sourcePath` and `targetPath` are `FileStore` paths. */
export interface MoveIntent {
  sourcePath: string;
  targetPath: string;
  metadataUpdate: MetadataUpdate;
}

/** JSON text holds no raw line feed, so a record that ends with one was written whole. */
const RECORD_TERMINATOR = '\n';

/**
 * Makes "remove the target, move the source, update the metadata" atomic across a kill. The phone's file API
 * cannot rename over an existing file, so the move is recorded first, and `recover` completes it after a restart.
 * Moves run one at a time.
 */
export class MoveJournal {
  private readonly intentPath: string;
  private stagingFileCount = 0;
  private hasUnfinishedMove = false;

  constructor(
    private readonly store: FileStore,
    private readonly metadata: MetadataTable,
    private readonly stagingDirectory: string,
  ) {
    this.intentPath = `${stagingDirectory}/intent.json`;
  }

  /** Returns an unused `FileStore` path that no process can see. */
  allocateStagingPath(): string {
    this.stagingFileCount += 1;
    return `${this.stagingDirectory}/${this.stagingFileCount}`;
  }

  /** Completes the move that a kill interrupted, and empties the staging directory. */
  async recover(): Promise<void> {
    await this.replayIntent();
    await emptyDirectory(this.store, this.stagingDirectory);
  }

  /** Completes a move that failed halfway. Returns whether there was one. */
  async completeUnfinishedMove(): Promise<boolean> {
    if (!this.hasUnfinishedMove) return false;
    await this.replayIntent();
    this.hasUnfinishedMove = false;
    return true;
  }

  async move(intent: MoveIntent, hasTarget: boolean): Promise<void> {
    if (!hasTarget && intent.metadataUpdate.length === 0) {
      return this.store.move(intent.sourcePath, intent.targetPath);
    }
    await this.recordIntents([intent]);
    await this.executeIntent(intent, true, hasTarget);
    await this.store.remove(this.intentPath);
    this.hasUnfinishedMove = false;
  }

  /** Makes all of the moves or none. No target may be the source of an earlier move, which a replay would repeat. */
  async moveAll(intents: MoveIntent[]): Promise<void> {
    await this.recordIntents(intents);
    await this.completeUnfinishedMove();
  }

  private recordIntents(intents: MoveIntent[]): Promise<void> {
    this.hasUnfinishedMove = true;
    return this.store.writeFile(this.intentPath, encodeText(JSON.stringify(intents) + RECORD_TERMINATOR));
  }

  private async replayIntent(): Promise<void> {
    if (!(await this.store.exists(this.intentPath))) return;
    const record = decodeText(await this.store.readFile(this.intentPath));
    const intents = record.endsWith(RECORD_TERMINATOR) ? (JSON.parse(record) as MoveIntent[]) : [];
    for (const intent of intents) {
      const hasSource = await this.store.exists(intent.sourcePath);
      await this.executeIntent(intent, hasSource, await this.store.exists(intent.targetPath));
    }
    await this.store.remove(this.intentPath);
  }

  private async executeIntent(intent: MoveIntent, hasSource: boolean, hasTarget: boolean): Promise<void> {
    if (hasSource && hasTarget) await this.store.remove(intent.targetPath);
    if (hasSource) await this.store.move(intent.sourcePath, intent.targetPath);
    await this.metadata.applyUpdate(intent.metadataUpdate);
  }
}
