import { PROJECT_DIRECTORY, toVolumePath } from '../../protocol/paths';
import { collectOutput } from '../engine/collect-output';
import type { Spawn } from '../engine/spawn';
import type { Finding, Severity } from './problem';

export const LINT_SOURCE = 'php -l';

const SEVERITY_BY_LEVEL: Record<string, Severity> = {
  'Parse error': 'error',
  'Fatal error': 'error',
  Warning: 'warning',
  Deprecated: 'warning',
  Notice: 'info',
};
/** The "PHP " prefix appears only when errors are logged. A message may span lines. */
const MESSAGE_PATTERN = new RegExp(`^(?:PHP )?(${Object.keys(SEVERITY_BY_LEVEL).join('|')}): +([^]*)`, 'm');

export class LintFailedError extends Error {
  constructor(file: string, cause: Error) {
    super(`php -l failed on ${file} without a diagnostic`, { cause });
    this.name = 'LintFailedError';
  }
}

/** `file` is relative to the project root. */
export async function lintFile(spawn: Spawn, file: string): Promise<Finding[]> {
  const command = ['php', '-d', 'display_errors=1', '-d', 'log_errors=0', '-l', toVolumePath(file)];
  const { exitCode, error, stdout, stderr } = await collectOutput(spawn(command, PROJECT_DIRECTORY, {}));
  const findings = parseLintOutput(stdout, file);
  if (exitCode !== 0 && findings.length === 0) {
    throw new LintFailedError(file, error ?? new Error((stdout + stderr).trim()));
  }
  return findings;
}

export function parseLintOutput(output: string, file: string): Finding[] {
  // Splitting on the known location keeps a message or a file name that contains " in " intact.
  const parts = output.split(` in ${toVolumePath(file)} on line `);
  return parts.slice(0, -1).flatMap((part, index) => {
    const [, level = '', message = ''] = MESSAGE_PATTERN.exec(part) ?? [];
    const severity = SEVERITY_BY_LEVEL[level];
    const line = Math.max(1, parseInt(parts[index + 1] ?? '', 10));
    return severity ? [{ file, line, column: 1, severity, message }] : [];
  });
}
