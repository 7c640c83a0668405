import { Buffer } from 'buffer';
import { splitPath } from '../../protocol/paths';
import { type ResolvedPath, resolveRealPath } from '../files/resolve-real-path';
import type { Volume } from '../files/volume';

export interface ResolvedTarget {
  file: ResolvedPath;
  /** The file's path below the document root, as the URL spells it. */
  scriptName: string;
  /** The rest of the URL's path. */
  pathInfo: string;
}

const INDEX_FILE_NAMES = ['index.php', 'index.html'];
/** Before PHP 8.4, a path with a dot in it never falls back to an index file. */
const FIRST_VERSION_WITH_DOTTED_FALLBACK = '8.4';

/** Decodes and normalises the path of a request target. `..` stops at the root. Returns undefined when it is malformed. */
export function parseRequestPath(target: string): string | undefined {
  const [encodedPath = ''] = target.split(/[?#]/);
  const path = encodedPath.replace(/(%[\da-f]{2})+/gi, (escapes) =>
    Buffer.from(escapes.replaceAll('%', ''), 'hex').toString(),
  );
  if (!path.startsWith('/') || path.includes('\0')) return undefined;

  const segments: string[] = [];
  for (const segment of splitPath(path)) {
    if (segment === '..') segments.pop();
    else if (segment !== '.') segments.push(segment);
  }
  return `/${segments.join('/')}${path.endsWith('/') && segments.length > 0 ? '/' : ''}`;
}

/** Other apps on the device can reach the server, so a repository and environment files are never served. */
export function isPrivatePath(path: string): boolean {
  return splitPath(path).some((segment) => /^\.(git|env(\..*)?)$/i.test(segment));
}

/** Finds the file for `requestPath` as `php -S` does: its longest prefix that exists, or that directory's index file. */
export async function resolveTarget(
  volume: Volume,
  { documentRoot, runtimeVersion }: { documentRoot: string; runtimeVersion: string },
  requestPath: string,
): Promise<ResolvedTarget | undefined> {
  let prefix = '';
  for (const segment of splitPath(requestPath)) {
    const file = await resolveRealPath(volume, `${documentRoot}${prefix}/${segment}`);
    if (!file) break;
    prefix += `/${segment}`;
    if (file.status.type === 'file')
      return { file, scriptName: prefix, pathInfo: requestPath.slice(prefix.length) };
  }

  if (requestPath.includes('.') && runtimeVersion < FIRST_VERSION_WITH_DOTTED_FALLBACK) return undefined;
  const pathInfo = requestPath === `${prefix}/` ? '' : requestPath.slice(prefix.length);
  for (const scriptName of INDEX_FILE_NAMES.map((name) => `${prefix}/${name}`)) {
    const file = await resolveRealPath(volume, documentRoot + scriptName);
    if (file?.status.type === 'file') return { file, scriptName, pathInfo };
  }
  return undefined;
}
