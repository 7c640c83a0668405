import type { FileStatus } from '../../protocol/files';
import { getParentPath, isVolumePath, splitPath } from '../../protocol/paths';
import type { Volume } from './volume';

export interface ResolvedPath {
  /** Holds no symlink, `.` or `..`. */
  path: string;
  status: FileStatus;
}

const MAX_SYMLINK_COUNT = 40;

/** `realpath()` on a volume. `path` is absolute, or relative to `cwd`. Returns undefined when it leads nowhere. */
export async function resolveRealPath(
  volume: Volume,
  path: string,
  cwd: string = '',
): Promise<ResolvedPath | undefined> {
  const segments = splitPath(path.startsWith('/') ? path : `${cwd}/${path}`);
  let realPath = '';
  let symlinkCount = 0;

  for (let name = segments.shift(); name !== undefined; name = segments.shift()) {
    if (name === '..') realPath = getParentPath(realPath);
    if (name === '.' || name === '..') continue;

    const status = await findStatus(volume, `${realPath}/${name}`);
    if (!status) return undefined;
    if (status.linkTarget === undefined) {
      realPath += `/${name}`;
    } else {
      if (++symlinkCount > MAX_SYMLINK_COUNT) return undefined;
      if (status.linkTarget.startsWith('/')) realPath = '';
      segments.unshift(...splitPath(status.linkTarget));
    }
  }
  const status = await findStatus(volume, realPath);
  return status && { path: realPath, status };
}

async function findStatus(volume: Volume, path: string): Promise<FileStatus | undefined> {
  return isVolumePath(path) ? volume.getStatus(path) : undefined;
}
