import { BUNDLED_RUNTIME_VERSION } from '../../protocol/assets';
import { PROJECT_DIRECTORY } from '../../protocol/paths';
import { collectOutput } from '../engine/collect-output';
import type { SpawnFactory } from '../engine/spawn';

/** It travels as one argument, which Emscripten copies to PHP's stack. */
const MAX_INI_LENGTH = 8000;

const CHECK_SCRIPT = `
  if (@parse_ini_string($argv[1]) === false) {
    echo ucfirst(str_replace(' in Unknown', '', trim(error_get_last()['message']))), '.';
  }
`;

/**
 * Returns what is wrong with `iniText`, in the user's words. PHP ignores everything after a syntax error in php.ini, so
 * such text is never stored. The check runs without the project's overrides, which may be what the user is repairing.
 */
export async function findIniFault(
  engine: SpawnFactory,
  rootPath: string,
  iniText: string,
): Promise<string | undefined> {
  if (iniText.length > MAX_INI_LENGTH)
    return `Keep only the lines that you change: ${MAX_INI_LENGTH} characters at most.`;
  const spawn = engine.createSpawn({ rootPath, fixedRuntimeVersion: BUNDLED_RUNTIME_VERSION });
  const { stdout, error } = await collectOutput(
    spawn(['php', '-r', CHECK_SCRIPT, '--', `${iniText}\n`], PROJECT_DIRECTORY, {}),
  );
  if (error) throw error;
  return stdout || undefined;
}
