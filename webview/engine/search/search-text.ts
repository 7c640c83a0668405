import { MAX_EDITABLE_BYTES } from '../../../src/protocol/editor';
import {
  type FileMatches,
  MAX_PROJECT_MATCH_COUNT,
  type SearchMatch,
  type SearchRequest,
  type SearchSummary,
} from '../../../src/protocol/search';
import { compileQuery, findMatches, type TextMatch } from '../../text-search/find-matches';
import { parseRules, type ProjectFile, type ProjectFiles } from './project-files';

const REPORT_INTERVAL_MS = 80;
const MAX_LENGTH_BEFORE = 60;
const MAX_LENGTH_AFTER = 100;

/** Calls `reportMatches` at intervals, with the files found since the last call, and stops when it returns false. */
export async function searchText(
  projectFiles: ProjectFiles,
  { query, scope, buffers }: SearchRequest,
  reportMatches: (files: FileMatches[]) => Promise<boolean>,
): Promise<SearchSummary> {
  const expression = compileQuery(query);
  const bufferTexts = new Map(buffers);
  const matchesFilter = compileFileFilter(scope.fileFilter);
  const summary = { isTruncated: false, oversizedFileCount: 0 };

  function* listSearchedFiles(): Generator<ProjectFile> {
    for (const file of projectFiles.listFiles(scope.includesIgnored ? 'nothing' : 'allIgnored')) {
      if (!matchesFilter(file.path)) continue;
      if (file.entry.status.size > MAX_EDITABLE_BYTES) summary.oversizedFileCount++;
      else yield file;
    }
  }

  const unreportedFiles: FileMatches[] = [];
  let remainingCount = MAX_PROJECT_MATCH_COUNT;
  let reportedAtMs = performance.now();
  for (const { path, entry } of projectFiles.prefetchAhead(listSearchedFiles())) {
    const text = bufferTexts.get(path) ?? projectFiles.readText(entry);
    const matches = text === '' ? [] : findMatches(text, expression, query, remainingCount + 1);
    summary.isTruncated = matches.splice(remainingCount).length > 0;
    remainingCount -= matches.length;
    if (matches.length > 0) unreportedFiles.push({ path, matches: locateMatches(text, matches) });
    if (summary.isTruncated) break;

    if (performance.now() - reportedAtMs < REPORT_INTERVAL_MS) continue;
    if (!(await reportMatches(unreportedFiles.splice(0)))) return summary;
    reportedAtMs = performance.now();
  }
  if (unreportedFiles.length > 0) await reportMatches(unreportedFiles);
  return summary;
}

function compileFileFilter(fileFilter: string): (path: string) => boolean {
  const patterns = fileFilter.split(',').flatMap((pattern) => pattern.trim() || []);
  if (patterns.length === 0) return () => true;

  const includedPatterns = patterns.filter((pattern) => !pattern.startsWith('!'));
  const included = parseRules(includedPatterns.length > 0 ? includedPatterns : '*');
  const excluded = parseRules(
    patterns.flatMap((pattern) => (pattern.startsWith('!') ? pattern.slice(1) : [])),
  );
  return (path) => included.ignores(path) && !excluded.ignores(path);
}

function locateMatches(text: string, matches: TextMatch[]): SearchMatch[] {
  let line = 1;
  let lineStart = 0;
  let lineEnd = text.indexOf('\n');
  return matches.map(({ from, to, insert }) => {
    while (lineEnd !== -1 && lineEnd < from) {
      line++;
      lineStart = lineEnd + 1;
      lineEnd = text.indexOf('\n', lineStart);
    }
    const [textAfter = ''] = text.slice(to, to + MAX_LENGTH_AFTER).split('\n', 1);
    return {
      start: { line, column: from - lineStart + 1 },
      oldText: text.slice(from, to),
      newText: insert,
      textBefore: text.slice(Math.max(lineStart, from - MAX_LENGTH_BEFORE), from).trimStart(),
      textAfter,
    };
  });
}
