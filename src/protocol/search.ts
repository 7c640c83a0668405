import type { TextEdit } from './editor';
import { isWithin } from './paths';

export interface SearchQuery {
  pattern: string;
  /** With `isRegex`, it may hold `$1`, `$&`, `\n` and `\t`. Otherwise it is literal text. */
  replacement: string;
  isCaseSensitive: boolean;
  isWholeWord: boolean;
  isRegex: boolean;
}

export const EMPTY_QUERY: SearchQuery = {
  pattern: '',
  replacement: '',
  isCaseSensitive: false,
  isWholeWord: false,
  isRegex: false,
};

export interface SearchScope {
  /** Comma-separated .gitignore patterns. One that starts with "!" excludes. */
  fileFilter: string;
  includesIgnored: boolean;
}

export interface SearchRequest {
  id: number;
  query: SearchQuery;
  scope: SearchScope;
  /** These texts are searched in place of their files. */
  buffers: [path: string, text: string][];
}

/** The edit that replaces one match, and the text around it on its line. */
export interface SearchMatch extends TextEdit {
  textBefore: string;
  textAfter: string;
}

export interface FileMatches {
  /** Relative to the project root. */
  path: string;
  matches: SearchMatch[];
}

export interface SearchSummary {
  /** Whether there are more than `MAX_PROJECT_MATCH_COUNT` matches. */
  isTruncated: boolean;
  oversizedFileCount: number;
}

export const MAX_PROJECT_MATCH_COUNT = 5000;

/** They are left out of searches, and dimmed in the tree, even in a project that has no .gitignore. */
export const DEPENDENCY_DIRECTORIES = ['vendor', 'node_modules'];

export function isDependencyPath(path: string): boolean {
  return DEPENDENCY_DIRECTORIES.some((directory) => isWithin(path, directory));
}

export interface SearchProgram {
  /** Rejects with a `SyntaxError` when the query is not a valid regular expression. */
  searchText(request: SearchRequest): Promise<SearchSummary>;
  /** Returns the paths that best match `pattern`, whose characters need not be adjacent. */
  findFiles(pattern: string): string[];
}

export interface SearchListener {
  /** Returns whether the search should go on. */
  receiveMatches(requestId: number, files: FileMatches[]): boolean;
}
