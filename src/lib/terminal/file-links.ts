import { PROJECT_DIRECTORY, resolvePath, toProjectPath } from '../../protocol/paths';
import { FileError } from '../../protocol/files';
import type { Volume } from '../files/volume';

/** A location that a program has printed. `path` is as printed: absolute, or relative to a directory it did not name. */
export interface FileLink {
  path: string;
  line: number;
}

export interface FileLinkMatch {
  link: FileLink;
  startIndex: number;
  endIndex: number;
}

/** A fixed list, so that `example.com:443` is no link. */
const EXTENSION = String.raw`\.(?:php|phtml|phpt|inc|twig|html|css|js|ts|json|xml|ya?ml|neon|ini|env|sql|sh|md|txt|log)`;
/** As in `a.php:41`, `a.php on line 41` and a stack trace's `a.php(41)`. */
const LINE_SUFFIX = String.raw`(?::(\d+)|,? on line (\d+)|\((\d+)\))`;
/** Only an absolute path has a start that is clear enough to allow spaces. */
const PATH_STEM = String.raw`${PROJECT_DIRECTORY}/(?:(?! /)[^:"'()])*?|[^\s:"'()[<>,=][^\s:"'()<>,=]*`;
const LINK_END = new RegExp(EXTENSION + LINE_SUFFIX);
const LINK = new RegExp(`((?:${PATH_STEM})${EXTENSION})${LINE_SUFFIX}`, 'g');

export function findFileLinks(text: string): FileLinkMatch[] {
  if (!LINK_END.test(text)) return [];
  return [...text.matchAll(LINK)].flatMap((match) => {
    const [matchedText, path = '', ...lineNumbers] = match;
    if (path.startsWith('/') && toProjectPath(path) === undefined) return [];
    const link = { path, line: Math.max(1, Number(lineNumbers.find(Boolean))) };
    return { link, startIndex: match.index, endIndex: match.index + matchedText.length };
  });
}

/** Returns the project path of the linked file. A relative path is tried in `cwd`, then in the project root. */
export async function locateLinkedFile(
  volume: Pick<Volume, 'getStatus'>,
  { path }: FileLink,
  cwd: string,
): Promise<string> {
  for (const directory of [cwd, PROJECT_DIRECTORY]) {
    const volumePath = resolvePath(directory, path);
    const projectPath = toProjectPath(volumePath);
    if (projectPath && (await volume.getStatus(volumePath))) return projectPath;
  }
  throw new FileError('ENOENT', path);
}
