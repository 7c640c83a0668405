import type { DiffHunk, FileDiff } from '../../../protocol/diff';
import type { Finding } from '../../problems/problem';

const HUNK_HEADER_PATTERN = /^@@ -(\d+)(?:,\d+)? \+(\d+)/;

/** Ignores the line counts of hunk headers: those of sebastian/diff can be wrong, which `parsePatch` rejects. */
export function parseHunks(fileDiff: string): DiffHunk[] {
  const hunks: DiffHunk[] = [];
  for (const line of fileDiff.split('\n')) {
    const header = HUNK_HEADER_PATTERN.exec(line);
    if (header) hunks.push({ oldStart: Number(header[1]), newStart: Number(header[2]), lines: [] });
    else if (line !== '') hunks.at(-1)?.lines.push(line);
  }
  return hunks;
}

/** For a tool that does not say which lines are at fault. The finding is on the first line that it would change. */
export function createFixFinding({ path, hunks: [firstHunk] }: FileDiff, message: string): Finding {
  const line = firstHunk
    ? firstHunk.oldStart + firstHunk.lines.findIndex((text) => !text.startsWith(' '))
    : 1;
  return { file: path, line: Math.max(line, 1), column: 1, severity: 'warning', message };
}
