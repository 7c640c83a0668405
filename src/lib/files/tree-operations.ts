import { type Base64, DEFAULT_FILE_MODE, FileError, type FileOperation } from '../../protocol/files';
import { getBaseName, getParentPath, toVolumePath } from '../../protocol/paths';
import type { Device } from '../platform/platform';
import { createTransferDirectory } from '../projects/transfer-files';
import { getCopyName, joinPath } from './entry-name';
import type { Volume } from './volume';

const WRITER_ID = 'file-tree';
/** Each slice is transcoded on the JavaScript thread. */
const COPY_SLICE_BYTES = 192 * 1024;

/** What the user does to files in the tree. Paths are relative to the project root. Nothing is ever overwritten. */
export class TreeOperations {
  constructor(
    private readonly volume: Volume,
    private readonly device: Pick<Device, 'files' | 'pickers' | 'createUuid'>,
  ) {}

  async createFile(path: string): Promise<void> {
    await this.applyOperation({ type: 'createFile', path: await this.prepareTarget(path) });
  }

  async createDirectory(path: string): Promise<void> {
    await this.applyOperation({ type: 'createDirectory', path: await this.prepareTarget(path) });
  }

  async moveEntry(path: string, newPath: string): Promise<void> {
    if (newPath === path) return;
    if (newPath.startsWith(`${path}/`)) throw new FileError('EINVAL', toVolumePath(path));
    const targetPath = await this.prepareTarget(newPath);
    await this.applyOperation({ type: 'rename', path: toVolumePath(path), targetPath });
  }

  deleteEntry(path: string): Promise<void> {
    return this.applyOperation({ type: 'remove', path: toVolumePath(path), isRecursive: true });
  }

  /** Returns the path of the copy. A copy that fails is removed. */
  async duplicateEntry(path: string): Promise<string> {
    const copyPath = await this.findFreePath(getParentPath(path), getBaseName(path));
    try {
      await this.copyEntry(toVolumePath(path), toVolumePath(copyPath));
      return copyPath;
    } catch (error) {
      await this.deleteEntry(copyPath);
      throw error;
    }
  }

  /** Copies a file from the system picker. Returns its path, or undefined when the user cancels. */
  async importFile(directoryPath: string): Promise<string | undefined> {
    const { files, pickers } = this.device;
    const transferDirectory = await createTransferDirectory(this.device);
    try {
      const pickedPath = `${transferDirectory}/picked`;
      const name = await pickers.pickFile(pickedPath);
      if (name === undefined) return undefined;

      const path = await this.findFreePath(directoryPath, getBaseName(name));
      const [status] = await files.getFileStatuses([pickedPath]);
      await this.writeInSlices(toVolumePath(path), status?.size ?? 0, (offset) =>
        files.readRange(pickedPath, offset, COPY_SLICE_BYTES),
      );
      return path;
    } finally {
      await files.remove(transferDirectory);
    }
  }

  /** Checks that `path` is free, creates its directory, and returns its volume path. */
  private async prepareTarget(path: string): Promise<string> {
    const volumePath = toVolumePath(path);
    if (await this.volume.getStatus(volumePath)) throw new FileError('EEXIST', volumePath);
    await this.applyOperation({ type: 'createDirectory', path: getParentPath(volumePath) });
    return volumePath;
  }

  private async findFreePath(directoryPath: string, name: string): Promise<string> {
    let path = joinPath(directoryPath, name);
    for (let copyNumber = 1; await this.volume.getStatus(toVolumePath(path)); copyNumber++)
      path = joinPath(directoryPath, getCopyName(name, copyNumber));
    return path;
  }

  private async copyEntry(sourcePath: string, path: string): Promise<void> {
    const status = await this.volume.getStatus(sourcePath);
    if (!status) throw new FileError('ENOENT', sourcePath);
    const { type, size, mode, linkTarget } = status;

    if (linkTarget !== undefined) {
      await this.applyOperation({ type: 'createSymlink', path, linkTarget });
    } else if (type === 'directory') {
      await this.applyOperation({ type: 'createDirectory', path });
      for (const [name] of (await this.volume.listDirectory(sourcePath)).entries)
        await this.copyEntry(`${sourcePath}/${name}`, `${path}/${name}`);
    } else {
      await this.writeInSlices(path, size, (offset) =>
        this.volume.readRange(sourcePath, offset, COPY_SLICE_BYTES),
      );
      if (mode !== DEFAULT_FILE_MODE) await this.applyOperation({ type: 'setMetadata', path, mode });
    }
  }

  /** The file appears whole, or not at all. */
  private async writeInSlices(
    path: string,
    byteCount: number,
    readSlice: (offset: number) => Promise<Base64>,
  ): Promise<void> {
    const writerId = `${WRITER_ID}:${path}`;
    try {
      for (let offset = 0; offset < byteCount; offset += COPY_SLICE_BYTES)
        await this.volume.applyOperation(
          { type: 'stageChunk', path, data: await readSlice(offset) },
          writerId,
        );
      await this.volume.applyOperation({ type: 'replaceFile', path, data: '' }, writerId);
    } finally {
      await this.volume.discardStagedChunks(writerId);
    }
  }

  private applyOperation(operation: FileOperation): Promise<void> {
    return this.volume.applyOperation(operation, WRITER_ID);
  }
}
