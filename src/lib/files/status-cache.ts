import {
  DEFAULT_DIRECTORY_MODE,
  DEFAULT_FILE_MODE,
  type DirectoryListing,
  FileError,
  type FileStatus,
  SYMLINK_MODE,
} from '../../protocol/files';
import { getBaseName, getParentPath, splitPath } from '../../protocol/paths';
import type { FileStore, StoredFileStatus } from '../platform/file-store';
import type { MetadataTable } from './metadata-table';

/** `storedStatus` and `children` are absent until someone asks for them. */
export interface CacheNode {
  isDirectory: boolean;
  storedStatus?: StoredFileStatus;
  children?: Map<string, CacheNode>;
}

/** The listings and statuses of one volume. It is always current, because the volume is the only writer. */
export class StatusCache {
  private rootNode: CacheNode = { isDirectory: true };
  /** The phone reads a directory's time only by walking its subtree, so an unchanged directory reports this. */
  private readonly createdAtMs = Date.now();

  constructor(
    private readonly store: FileStore,
    private readonly metadata: MetadataTable,
    private readonly rootPath: string,
  ) {}

  clear(): void {
    this.rootNode = { isDirectory: true };
  }

  async getStatus(path: string): Promise<FileStatus | undefined> {
    const node = await this.findNode(path);
    if (!node) return undefined;
    await this.loadStatuses([[path, node]]);
    return this.describeNode(path, node);
  }

  async countEntries(directoryPath: string): Promise<number> {
    return (await this.getChildren(directoryPath)).size;
  }

  async listDirectory(path: string): Promise<DirectoryListing> {
    const children = [...(await this.getChildren(path))];
    await this.loadStatuses(children.map(([name, node]) => [`${path}/${name}`, node]));
    return {
      path,
      entries: children.map(([name, node]) => [name, this.describeNode(`${path}/${name}`, node)]),
      isComplete: true,
    };
  }

  /** Records that `node` is now stored at `path`. */
  async setNode(path: string, node: CacheNode): Promise<void> {
    const siblings = await this.getChildren(getParentPath(path));
    if (!siblings.has(getBaseName(path))) await this.touchDirectory(getParentPath(path));
    siblings.set(getBaseName(path), node);
  }

  /** Records that nothing is stored at `path` any more, and returns what was. */
  async takeNode(path: string): Promise<CacheNode> {
    const siblings = await this.getChildren(getParentPath(path));
    const node = siblings.get(getBaseName(path));
    if (!node) throw new FileError('ENOENT', path);
    siblings.delete(getBaseName(path));
    await this.touchDirectory(getParentPath(path));
    return node;
  }

  private async touchDirectory(path: string): Promise<void> {
    const node = await this.findNode(path);
    if (node) node.storedStatus = { size: 0, modifiedAtMs: Date.now() };
  }

  private async getChildren(directoryPath: string): Promise<Map<string, CacheNode>> {
    const node = await this.findNode(directoryPath);
    if (!node) throw new FileError('ENOENT', directoryPath);
    if (!node.isDirectory) throw new FileError('ENOTDIR', directoryPath);
    return node.children ?? this.loadChildren(directoryPath, node);
  }

  private async findNode(path: string): Promise<CacheNode | undefined> {
    let node: CacheNode | undefined = this.rootNode;
    let nodePath = '';
    for (const name of splitPath(path)) {
      if (!node?.isDirectory) return undefined;
      const children: Map<string, CacheNode> = node.children ?? (await this.loadChildren(nodePath, node));
      node = children.get(name);
      nodePath += `/${name}`;
    }
    return node;
  }

  private async loadChildren(directoryPath: string, node: CacheNode): Promise<Map<string, CacheNode>> {
    const entries = await this.store.listDirectory(this.rootPath + directoryPath);
    node.children = new Map(entries.map(({ name, isDirectory }) => [name, { isDirectory }]));
    return node.children;
  }

  private async loadStatuses(nodes: [path: string, node: CacheNode][]): Promise<void> {
    const unloadedNodes = nodes.filter(([, node]) => !node.isDirectory && !node.storedStatus);
    if (unloadedNodes.length === 0) return;
    const statuses = await this.store.getFileStatuses(unloadedNodes.map(([path]) => this.rootPath + path));
    for (const [index, [, node]] of unloadedNodes.entries()) node.storedStatus = statuses[index];
  }

  private describeNode(path: string, { isDirectory, storedStatus }: CacheNode): FileStatus {
    const { mode, linkTarget, modifiedAtMs: explicitTimeMs } = this.metadata.getMetadata(path) ?? {};
    const size = storedStatus?.size ?? 0;
    const modifiedAtMs = explicitTimeMs ?? storedStatus?.modifiedAtMs ?? this.createdAtMs;
    if (isDirectory) return { type: 'directory', size, modifiedAtMs, mode: mode ?? DEFAULT_DIRECTORY_MODE };
    if (linkTarget !== undefined)
      return { type: 'symlink', size, modifiedAtMs, mode: SYMLINK_MODE, linkTarget };
    return { type: 'file', size, modifiedAtMs, mode: mode ?? DEFAULT_FILE_MODE };
  }
}
