import { toProjectPath } from '../../protocol/paths';
import type { Finding, Severity } from '../problems/problem';

const SEVERITY_BY_LEVEL: Record<string, Severity> = {
  'Fatal error': 'error',
  'Parse error': 'error',
  Warning: 'warning',
  Deprecated: 'warning',
  Notice: 'info',
};
const ENTRY_END = / on line \d+\n/g;
const MAX_PENDING_LENGTH = 64 * 1024;

/** Finds the errors in PHP's log, which arrives in arbitrary pieces. */
export class PhpErrorLog {
  private pendingText = '';

  /** Returns the errors in project files that `text` completes. */
  parseText(text: string): Finding[] {
    const logText = this.pendingText + text;
    const findings: Finding[] = [];
    let entryStartIndex = 0;
    for (const match of logText.matchAll(ENTRY_END)) {
      const entryEndIndex = match.index + match[0].length;
      findings.push(...parseEntry(logText.slice(entryStartIndex, entryEndIndex)));
      entryStartIndex = entryEndIndex;
    }
    this.pendingText = logText.slice(entryStartIndex).slice(-MAX_PENDING_LENGTH);
    return findings;
  }
}

function parseEntry(entry: string): Finding[] {
  const [, level = '', text = '', path = '', line] =
    /^PHP ([A-Za-z ]+): {2}([^]*) in (\/.*) on line (\d+)\n/m.exec(entry) ?? [];
  const severity = SEVERITY_BY_LEVEL[level];
  const file = toProjectPath(path);
  // An uncaught exception repeats its location, and adds a stack trace.
  const [message = text] = text.split(` in ${path}:${line}\nStack trace:`);
  return severity && file ? [{ file, line: Math.max(1, Number(line)), column: 1, severity, message }] : [];
}
