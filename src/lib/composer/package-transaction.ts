import type { Base64 } from '../../protocol/files';
import { isWithin, resolvePath, splitPath } from '../../protocol/paths';
import { decodeText } from '../encoding/base64';
import { applyWrite } from '../files/apply-write';
import type { ChangeRecord } from '../files/change-log';
import type { Volume } from '../files/volume';
import {
  getVendorPath,
  INSTALLED_FILE_SUFFIX,
  LOCK_FILE,
  MANIFEST_FILE,
  MAX_MANIFEST_BYTES,
} from './composer-project';

const WRITER_ID = 'composer';
const DOWNLOAD_PREFIX = '/composer/tmp-';

/** Records what one Composer command changes, so that it can be rolled back. */
export class PackageTransaction {
  hasInstalledPackages = false;
  readonly stopRecording: () => void;
  private readonly changedManifestPaths = new Set<string>();
  private readonly changedPackagePaths = new Set<string>();

  private constructor(
    private readonly volume: Volume,
    /** The content of each manifest by its path, or undefined when it did not exist. */
    private readonly manifestBackups: Map<string, Base64 | undefined>,
    private readonly vendorPath: string,
  ) {
    this.stopRecording = volume.subscribe((records) =>
      records.forEach((record) => this.recordChange(record)),
    );
  }

  static async begin(volume: Volume, directory: string): Promise<PackageTransaction> {
    const manifestPath = `${directory}/${MANIFEST_FILE}`;
    const backups = new Map<string, Base64 | undefined>();
    for (const path of [manifestPath, `${directory}/${LOCK_FILE}`]) {
      const status = await volume.getStatus(path);
      backups.set(path, status && (await volume.readFile(path, MAX_MANIFEST_BYTES)));
    }
    const vendorPath = getVendorPath(decodeText(backups.get(manifestPath) ?? ''));
    return new PackageTransaction(volume, backups, resolvePath(directory, vendorPath));
  }

  /** A manifest that the user has saved during the command is left as it is. */
  async restoreManifests(): Promise<void> {
    for (const [path, data] of this.manifestBackups) {
      if (!this.changedManifestPaths.has(path)) continue;
      if (data === undefined) await this.removePath(path);
      else await applyWrite(this.volume, { type: 'replaceFile', path, data }, WRITER_ID);
    }
  }

  /**
   * `composer install` takes any existing directory for an installed package, even one that a kill has left empty.
   * A Git checkout stays, because it may hold the user's work.
   */
  async removeChangedPackages(): Promise<void> {
    for (const path of this.changedPackagePaths) {
      const isDownload = path.startsWith(this.vendorPath + DOWNLOAD_PREFIX);
      const isDirectory = (await this.volume.getStatus(path))?.type === 'directory';
      if (isDownload || (isDirectory && !(await this.volume.getStatus(`${path}/.git`))))
        await this.removePath(path);
    }
  }

  private recordChange({ path, writerId, isRelinked }: ChangeRecord): void {
    const { vendorPath } = this;
    if (typeof writerId !== 'number') return void this.manifestBackups.delete(path);
    if (this.manifestBackups.has(path)) this.changedManifestPaths.add(path);
    if (!isWithin(path, vendorPath)) return;

    this.hasInstalledPackages ||= path === vendorPath + INSTALLED_FILE_SUFFIX;
    // Composer's downloads and extraction directories, in vendor/composer/, have the depth of a package too.
    const [vendorName, packageName, childName] = splitPath(path.slice(vendorPath.length));
    if (packageName !== undefined && (childName === undefined || isRelinked)) {
      this.changedPackagePaths.add(`${vendorPath}/${vendorName}/${packageName}`);
    }
  }

  private removePath(path: string): Promise<void> {
    return applyWrite(this.volume, { type: 'remove', path, isRecursive: true }, WRITER_ID);
  }
}
