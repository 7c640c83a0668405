import { FileError } from '../../../../src/protocol/files';
import type { Shell } from '../shell';
import { compilePattern, hasWildcard, unescapePattern } from './patterns';

/** Returns the existing paths that match `pattern`, sorted. A wildcard does not match a leading dot. */
export function findMatchingPaths(shell: Shell, pattern: string): string[] {
  let paths = [''];
  for (const [index, segment] of pattern.split('/').entries()) {
    const prefixes = index === 0 ? paths : paths.map((path) => `${path}/`);
    paths = prefixes.flatMap((prefix) => matchSegment(shell, prefix, segment).map((name) => prefix + name));
  }
  return paths.sort();
}

function matchSegment(shell: Shell, directoryPrefix: string, segment: string): string[] {
  const directoryPath = shell.resolvePath(`${directoryPrefix}.`);
  try {
    if (!hasWildcard(segment)) {
      const name = unescapePattern(segment);
      return shell.files.findEntry(`${directoryPath}/${name}`, { followsLink: false }) ? [name] : [];
    }
    const matcher = compilePattern(segment);
    return shell.files
      .listDirectory(directoryPath)
      .map(({ name }) => name)
      .filter((name) => matcher.test(name) && (!name.startsWith('.') || segment.startsWith('.')));
  } catch (error) {
    if (error instanceof FileError) return [];
    throw error;
  }
}
