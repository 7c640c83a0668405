import { FileError } from '../../../../src/protocol/files';
import { getParentPath } from '../../../../src/protocol/paths';
import type { PathFileSystem } from '../../files/path-file-system';
import { DEFAULT_CREATION_MODE } from '../abi';
import type { PhpInstance } from '../php-instance';
import type { VolumeBackend } from '../volume-backend';
import type { ZendValue } from './zend-api';

const OWNER_READ_BIT = 0o400;
const OWNER_WRITE_BIT = 0o200;

/**
 * Makes `copy()` to a new file work inside storage, so that the content does not cross the bridge twice. Composer
 * copies every archive out of its cache. Any other case, and every error, is left to the original function.
 */
export function accelerateCopyFunction(php: PhpInstance, files: PathFileSystem, volume: VolumeBackend): void {
  function toFilePath(value: ZendValue | undefined): string | undefined {
    if (typeof value !== 'string' || value.endsWith('/')) return undefined;
    return value.startsWith('/') ? value : `${php.fs.cwd()}/${value}`;
  }

  function isPermittedCopyToNewFile(path: string, targetPath: string): boolean {
    const source = files.getEntry(path).status;
    const directory = files.getEntry(getParentPath(targetPath)).status;
    const isPermitted = (source.mode & OWNER_READ_BIT) !== 0 && (directory.mode & OWNER_WRITE_BIT) !== 0;
    return isPermitted && !files.findEntry(targetPath, { followsLink: false });
  }

  function tryCopyInStorage(path: string, targetPath: string): boolean {
    try {
      if (!isPermittedCopyToNewFile(path, targetPath)) return false;
      files.entries.setMode(files.copyFile(path, targetPath), DEFAULT_CREATION_MODE & ~volume.umask);
      return true;
    } catch (error) {
      if (error instanceof FileError) return false;
      throw error;
    }
  }

  php.functions.replaceFunction('copy', 'zz|z', (values, { returnValue, callOriginal }) => {
    const [path, targetPath] = values.map(toFilePath);
    if (path && targetPath && tryCopyInStorage(path, targetPath)) php.zend.writeValue(returnValue, true);
    else callOriginal();
  });
}
