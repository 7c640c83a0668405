import ignore, { type Ignore } from 'ignore';
import { LINE_BREAK_PATTERN } from '../../../src/protocol/editor';
import { FileError, type FileStatus } from '../../../src/protocol/files';
import { PROJECT_DIRECTORY } from '../../../src/protocol/paths';
import { DEPENDENCY_DIRECTORIES } from '../../../src/protocol/search';
import type { Entry } from '../files/entry';
import type { LazyFileSystem } from '../files/lazy-file-system';
import { PathFileSystem } from '../files/path-file-system';

export interface ProjectFile {
  /** Relative to the project root. */
  path: string;
  entry: Entry;
}

/** What a listing leaves out. It never enters `.git` or follows a symlink. */
type Exclusion = 'nothing' | 'ignoredDirectories' | 'allIgnored';

/** The rules of one .gitignore, which apply to the paths that start with `pathPrefix`. */
interface IgnoreScope {
  pathPrefix: string;
  rules: Ignore;
}

const MAX_CACHED_TEXT_LENGTH = 48 * 1024 * 1024;

const utf8Decoder = new TextDecoder('utf-8', { fatal: true });
const singleByteDecoder = new TextDecoder('latin1');

/** The project's files as text. The caches are keyed by `Entry.status`, which each change of a file replaces. */
export class ProjectFiles {
  private readonly textCache = new WeakMap<FileStatus, string>();
  private readonly rulesCache = new WeakMap<FileStatus, Ignore>();
  private readonly defaultRules = parseRules(DEPENDENCY_DIRECTORIES.map((name) => `/${name}/`).join('\n'));
  private cachedTextLength = 0;

  constructor(private readonly files: LazyFileSystem) {}

  /** In the order of their paths. */
  listFiles(exclusion: Exclusion): Generator<ProjectFile> {
    const root = new PathFileSystem(this.files).getEntry(PROJECT_DIRECTORY);
    return this.walkDirectory(root, '', exclusion, [{ pathPrefix: '', rules: this.defaultRules }]);
  }

  /** Yields `projectFiles`, and fetches their content in batches just ahead of the caller. */
  *prefetchAhead(projectFiles: Iterable<ProjectFile>): Generator<ProjectFile> {
    const pendingFiles: ProjectFile[] = [];
    function* listEntries(): Generator<Entry> {
      for (const file of projectFiles) {
        pendingFiles.push(file);
        yield file.entry;
      }
    }
    const fetchedEntries = this.files.contents.prefetchAhead(listEntries());
    while (!fetchedEntries.next().done) yield* pendingFiles.splice(0, 1);
  }

  /** Returns the text as the editor has it. A binary file, and one that has just been removed, give ''. */
  readText(entry: Entry): string {
    const { status } = entry;
    const cachedText = this.textCache.get(status);
    if (cachedText !== undefined) return cachedText;

    const text = decodeText(unlessRemoved(() => this.files.contents.readAllBytes(entry)) ?? new Uint8Array());
    this.cachedTextLength += text.length;
    if (this.cachedTextLength <= MAX_CACHED_TEXT_LENGTH) this.textCache.set(status, text);
    return text;
  }

  private *walkDirectory(
    directory: Entry,
    pathPrefix: string,
    exclusion: Exclusion,
    outerScopes: IgnoreScope[],
  ): Generator<ProjectFile> {
    const entries = unlessRemoved(() => this.files.listChildren(directory)) ?? [];
    const ignoreFile = entries.find(({ name, status }) => name === '.gitignore' && status.type === 'file');
    const scopes = ignoreFile
      ? [{ pathPrefix, rules: this.readRules(ignoreFile) }, ...outerScopes]
      : outerScopes;

    for (const entry of entries.sort((first, second) => (first.name < second.name ? -1 : 1))) {
      const path = pathPrefix + entry.name;
      if (entry.status.type === 'file') {
        if (exclusion !== 'allIgnored' || !isIgnored(path, scopes)) yield { path, entry };
      } else if (entry.status.type === 'directory' && entry.name !== '.git') {
        if (exclusion === 'nothing' || !isIgnored(`${path}/`, scopes))
          yield* this.walkDirectory(entry, `${path}/`, exclusion, scopes);
      }
    }
  }

  private readRules(ignoreFile: Entry): Ignore {
    const { status } = ignoreFile;
    const rules = this.rulesCache.get(status) ?? parseRules(this.readText(ignoreFile));
    this.rulesCache.set(status, rules);
    return rules;
  }
}

/** Without `allowRelativePaths`, the library throws on a file whose name is "...". */
export function parseRules(patterns: string | string[]): Ignore {
  return ignore({ ignoreCase: false, allowRelativePaths: true }).add(patterns);
}

/** `scopes` starts with the innermost, which takes precedence. */
function isIgnored(path: string, scopes: IgnoreScope[]): boolean {
  for (const { pathPrefix, rules } of scopes) {
    const { ignored, unignored } = rules.test(path.slice(pathPrefix.length));
    if (ignored || unignored) return ignored;
  }
  return false;
}

function decodeText(bytes: Uint8Array): string {
  if (bytes.includes(0)) return '';
  const text = decodeUtf8(bytes) ?? singleByteDecoder.decode(bytes);
  return text.includes('\r') ? text.replace(LINE_BREAK_PATTERN, '\n') : text;
}

/** A file in an unknown encoding is searched one byte to a character, which finds its ASCII. */
function decodeUtf8(bytes: Uint8Array): string | undefined {
  try {
    return utf8Decoder.decode(bytes);
  } catch {
    return undefined;
  }
}

/** Another process may remove a file between its listing and its read. */
function unlessRemoved<Result>(read: () => Result): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof FileError) return undefined;
    throw error;
  }
}
