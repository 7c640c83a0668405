/** A volume path is absolute, normalised, and inside one of these directories. Processes see the same paths. */
export const PROJECT_DIRECTORY = '/project';
export const TEMPORARY_DIRECTORY = '/tmp';
export const HOME_DIRECTORY = '/home';
export const VOLUME_DIRECTORIES: readonly string[] = [PROJECT_DIRECTORY, TEMPORARY_DIRECTORY, HOME_DIRECTORY];

export function splitPath(path: string): string[] {
  return path.split('/').filter((segment) => segment !== '');
}

/** Returns the absolute, normalised form of `path`. It does not follow symlinks. */
export function resolvePath(basePath: string, path: string): string {
  const segments: string[] = [];
  for (const segment of splitPath(path.startsWith('/') ? path : `${basePath}/${path}`)) {
    if (segment === '..') segments.pop();
    else if (segment !== '.') segments.push(segment);
  }
  return `/${segments.join('/')}`;
}

/** Returns '' when `path` has a single segment. */
export function getParentPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the lower-case text after the last dot of the base name, or '' when it has no dot. */
export function getExtension(path: string): string {
  const baseName = getBaseName(path);
  return baseName.includes('.') ? baseName.slice(baseName.lastIndexOf('.') + 1).toLowerCase() : '';
}

/** Whether `path` is `ancestorPath` or one of its descendants. */
export function isWithin(path: string, ancestorPath: string): boolean {
  return path === ancestorPath || path.startsWith(`${ancestorPath}/`);
}

/** Returns where `path` is after the file or directory `previousPath` has been renamed to `newPath`. */
export function getPathAfterRename(path: string, previousPath: string, newPath: string): string {
  return isWithin(path, previousPath) ? newPath + path.slice(previousPath.length) : path;
}

export function isPathSegment(name: string): boolean {
  return name !== '' && name !== '.' && name !== '..' && !name.includes('/') && !name.includes('\0');
}

export function isVolumePath(path: string): boolean {
  return (
    VOLUME_DIRECTORIES.some((directory) => isWithin(path, directory)) &&
    path.split('/').slice(1).every(isPathSegment)
  );
}

/** Converts a path relative to the project root ('' is the root) to a volume path. */
export function toVolumePath(projectPath: string): string {
  return projectPath === '' ? PROJECT_DIRECTORY : `${PROJECT_DIRECTORY}/${projectPath}`;
}

/** The inverse of `toVolumePath`. Returns undefined when `volumePath` is outside the project root. */
export function toProjectPath(volumePath: string): string | undefined {
  return isWithin(volumePath, PROJECT_DIRECTORY) ? volumePath.slice(PROJECT_DIRECTORY.length + 1) : undefined;
}
