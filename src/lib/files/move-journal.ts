import { decodeText, encodeText } from '../encoding/base64';
import type { FileStore } from '../platform/file-store';
import type { MetadataTable, MetadataUpdate } from './metadata-table';

/** `sourcePath` and `targetPath` are `FileStore` paths. */
interface MoveIntent {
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
    if (await this.store.exists(this.stagingDirectory)) await this.store.remove(this.stagingDirectory);
    await this.store.createDirectory(this.stagingDirectory);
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
    this.hasUnfinishedMove = true;
    await this.store.writeFile(this.intentPath, encodeText(JSON.stringify(intent) + RECORD_TERMINATOR));
    await this.executeIntent(intent, true, hasTarget);
    this.hasUnfinishedMove = false;
  }

  private async replayIntent(): Promise<void> {
    if (!(await this.store.exists(this.intentPath))) return;
    const record = decodeText(await this.store.readFile(this.intentPath));
    if (!record.endsWith(RECORD_TERMINATOR)) return this.store.remove(this.intentPath);

    const intent = JSON.parse(record) as MoveIntent;
    const hasSource = await this.store.exists(intent.sourcePath);
    await this.executeIntent(intent, hasSource, await this.store.exists(intent.targetPath));
  }

  private async executeIntent(intent: MoveIntent, hasSource: boolean, hasTarget: boolean): Promise<void> {
    if (hasSource && hasTarget) await this.store.remove(intent.targetPath);
    if (hasSource) await this.store.move(intent.sourcePath, intent.targetPath);
    await this.metadata.applyUpdate(intent.metadataUpdate);
    await this.store.remove(this.intentPath);
  }
}
