import type { FileOperation } from '../../protocol/files';
import { isWithin, resolvePath, splitPath } from '../../protocol/paths';
import { readOptionalText } from '../files/read-optional-text';
import { getOperationPaths, type Volume } from '../files/volume';
import {
  getVendorPath,
  INSTALLED_FILE_SUFFIX,
  type InstalledPackage,
  LOCK_FILE,
  MANIFEST_FILE,
  MAX_MANIFEST_BYTES,
  readInstalledPackages,
} from './composer-project';
import { UndoLog } from './undo-log';

interface TransactionRequest {
  id: string;
  /** Holds composer.json. */
  directory: string;
  /** Whether a rollback restores composer.json and composer.lock. */
  includesManifests: boolean;
}

/** Composer writes a manifest under such a name, and then renames it. */
const TEMPORARY_SUFFIX_PATTERN = /~\w+\.tmp$/;

/**
 * Decides what to record before each write of one Composer command. The autoloader, vendor/bin and Composer's downloads
 * have the depth of a package, so one rule covers them all: at that depth a file is backed up, and a directory is not.
 */
export class PackageTransaction {
  hasInstalledPackages = false;
  private readonly removeWriteHook: () => void;
  /** Composer's children write at the same time, and each must wait for the one record of a path. */
  private readonly recordingsByPath = new Map<string, Promise<void>>();

  private constructor(
    volume: Volume,
    private readonly log: UndoLog,
    private readonly manifestPaths: string[],
    private readonly vendorPath: string,
    private readonly installedPackages: InstalledPackage[],
  ) {
    this.removeWriteHook = volume.addWriteHook(async (operation, writerId) => {
      if (typeof writerId !== 'number') return;
      for (const path of getOperationPaths(operation)) await this.prepareWrite(path, operation.type);
    });
  }

  static async begin(volume: Volume, request: TransactionRequest): Promise<PackageTransaction> {
    const { id, directory, includesManifests } = request;
    const manifestPath = `${directory}/${MANIFEST_FILE}`;
    const manifestText = await readOptionalText(volume, manifestPath, MAX_MANIFEST_BYTES);
    const vendorPath = resolvePath(directory, getVendorPath(manifestText));
    return new PackageTransaction(
      volume,
      new UndoLog(volume, `${Date.now()}-${id}`),
      includesManifests ? [manifestPath, `${directory}/${LOCK_FILE}`] : [],
      vendorPath,
      await readInstalledPackages(volume, vendorPath),
    );
  }

  commitChanges(): Promise<void> {
    this.removeWriteHook();
    return this.log.discardSteps();
  }

  /** For a command that has failed by itself, and has therefore cleaned up vendor/. */
  rollBackManifests(): Promise<void> {
    this.removeWriteHook();
    return this.log.rollBack((path) => this.manifestPaths.includes(path));
  }

  rollBackChanges(): Promise<void> {
    this.removeWriteHook();
    return this.log.rollBack();
  }

  private async prepareWrite(path: string, operationType: FileOperation['type']): Promise<void> {
    if (this.manifestPaths.includes(path.replace(TEMPORARY_SUFFIX_PATTERN, '')))
      return this.recordOriginal(path);
    if (!isWithin(path, this.vendorPath)) return;

    this.hasInstalledPackages ||= path === this.vendorPath + INSTALLED_FILE_SUFFIX;
    const [vendorName, packageName] = splitPath(path.slice(this.vendorPath.length));
    await this.recordOriginal(this.vendorPath);
    if (vendorName !== undefined) await this.recordOriginal(`${this.vendorPath}/${vendorName}`);
    if (packageName === undefined) return;

    const packagePath = `${this.vendorPath}/${vendorName}/${packageName}`;
    await this.recordOriginal(packagePath);
    if (operationType === 'remove' || operationType === 'rename') await this.prepareRemoval(packagePath);
  }

  /** `composer install` takes any existing directory for an installed package, even one that is half removed. */
  private async prepareRemoval(packagePath: string): Promise<void> {
    const installedPackage = this.installedPackages.find(({ directory }) => directory === packagePath);
    if (installedPackage) await this.log.recordDisposable(packagePath, installedPackage.binaryPaths);
  }

  private recordOriginal(path: string): Promise<void> {
    const recording = this.recordingsByPath.get(path) ?? this.log.recordOriginal(path);
    this.recordingsByPath.set(path, recording);
    return recording;
  }
}
