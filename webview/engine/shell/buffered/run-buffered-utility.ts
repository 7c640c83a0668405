import type { AssetName } from '../../../../src/protocol/assets';
import { FileError } from '../../../../src/protocol/files';
import type { BufferedUtilityName } from '../../../../src/protocol/shell';
import { captureOutput } from '../execution/subshells';
import type { Shell } from '../shell';
import type { UtilityScope } from './buffered-run';
import { readsStdin } from './stdin-usage';

declare function importScripts(name: AssetName): void;

/** Every operand of these is a path, and just-bash would take an empty one for the working directory. */
const FILE_UTILITY_NAMES: BufferedUtilityName[] = ['chmod', 'cp', 'ln', 'mv', 'rmdir', 'touch'];

export async function runBufferedUtility(
  shell: Shell,
  name: BufferedUtilityName,
  args: string[],
): Promise<number> {
  const hasEmptyPath =
    name === 'find' ? args[0] === '' : FILE_UTILITY_NAMES.includes(name) && args.includes('');
  if (hasEmptyPath) throw new FileError('ENOENT', "''");

  const scope = globalThis as UtilityScope;
  if (!scope.runJustBashCommand) importScripts('shell-utilities.js');
  if (!scope.runJustBashCommand) throw new Error('shell-utilities.js did not define runJustBashCommand');

  const { output, errorText, exitCode } = await scope.runJustBashCommand({
    name,
    args,
    cwd: shell.cwd,
    env: shell.getEnvironment(),
    stdin: readsStdin(name, args) ? await shell.stdin.readAllBytes(shell.signal) : new Uint8Array(),
    files: shell.files,
    runCommand: (command) =>
      captureOutput(shell.fork(), (subshell) => shell.process.executor.runCommand(subshell, command)),
  });
  if (output.length > 0) await shell.writeOutput(output);
  if (errorText) await shell.writeErrorLine(errorText.trimEnd());
  return exitCode;
}
