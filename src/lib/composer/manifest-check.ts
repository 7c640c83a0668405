import { PROJECT_DIRECTORY } from '../../protocol/paths';
import { collectOutput } from '../engine/collect-output';
import type { Spawn } from '../engine/spawn';
import type { Finding } from '../problems/problem';
import { MANIFEST_FILE } from './composer-project';

export const COMPOSER_SOURCE = 'Composer';
export const VALIDATE_ARGUMENTS = ['validate', '--no-check-publish'];

/** The check runs unasked, so it must not run the project's code. The lock file is stale during every `require`. */
const CHECK_OPTIONS = ['--no-plugins', '--no-scripts', '--no-check-lock', '--no-interaction'];
/** With these, Composer wraps no message and does not ask Git for the project's version. */
const CHECK_ENVIRONMENT = { COLUMNS: '2000', COMPOSER_ROOT_VERSION: '1.0.0' };

const EXCEPTION_BLOCK_PATTERN = /^In \S+ line \d+:\n((?: {2}.*\n)+)/m;
const SYNTAX_ERROR_PATTERN = /^(?:Parse|Lexical) error on line (\d+)/m;
/** Matches `require.psr/log :`, `require.Foo/Bar is invalid` and `requires > psr/log`. */
const KEY_PATH_PATTERN = /^(\S+) (?::|is invalid)|> (\S+) should/;

/** Returns the errors that Composer finds in the project's composer.json, whose content is `manifestText`. */
export async function findManifestErrors(spawn: Spawn, manifestText: string): Promise<Finding[]> {
  const command = ['composer', ...VALIDATE_ARGUMENTS, ...CHECK_OPTIONS];
  const { exitCode, error, stderr } = await collectOutput(
    spawn(command, PROJECT_DIRECTORY, CHECK_ENVIRONMENT),
  );
  if (error) throw error;
  if (exitCode === 0) return [];
  const findings = parseValidationErrors(stderr, manifestText);
  return findings.length > 0 ? findings : [createFinding(1, stderr.trim())];
}

export function parseValidationErrors(output: string, manifestText: string): Finding[] {
  const exceptionBlock = EXCEPTION_BLOCK_PATTERN.exec(output)?.[1];
  const errorSection = output.split('\n# ').find((section) => section.startsWith('General errors'));
  const lines = (exceptionBlock ?? errorSection ?? '').split('\n').flatMap((line) => line.trim() || []);

  const syntaxErrorLine = SYNTAX_ERROR_PATTERN.exec(lines.join('\n'))?.[1];
  if (syntaxErrorLine) return [createFinding(Number(syntaxErrorLine), `Invalid JSON. ${lines.at(-1)}`)];

  const listItems = lines.filter((line) => line.startsWith('- ')).map((line) => line.slice(2));
  const messages = listItems.length > 0 || lines.length === 0 ? listItems : [lines.join(' ')];
  return messages.map((message) => createFinding(findKeyLine(manifestText, message), message));
}

/** Composer names a schema error by its key path. Returns the line of the innermost key of it that is found. */
function findKeyLine(manifestText: string, message: string): number {
  const [, keyPath, packageName] = KEY_PATH_PATTERN.exec(message) ?? [];
  let offset = 0;
  for (const key of (keyPath ?? packageName)?.split(/[.[]/) ?? []) {
    offset = Math.max(offset, manifestText.indexOf(`"${key}"`, offset));
  }
  return manifestText.slice(0, offset).split('\n').length;
}

function createFinding(line: number, message: string): Finding {
  return { file: MANIFEST_FILE, line, column: 1, severity: 'error', message };
}
