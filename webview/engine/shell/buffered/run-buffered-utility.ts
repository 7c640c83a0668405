import type { AssetName } from '../../../../src/protocol/assets';
import { FileError } from '../../../../src/protocol/files';
import type { BufferedUtilityName } from '../../../../src/protocol/shell';
import { STDIN_OPERAND } from '../io/open-stream';
import type { Shell } from '../shell';
import { copyPath } from '../utilities/copy-path';
import type { UtilityScope } from './buffered-run';
import { findInputOperands } from './input-operands';

declare function importScripts(name: AssetName): void;

/** Every operand of these is a path, and just-bash would take an empty one for the working directory. */
const FILE_UTILITY_NAMES: BufferedUtilityName[] = ['chmod', 'rmdir', 'touch'];

export async function runBufferedUtility(
  shell: Shell,
  name: BufferedUtilityName,
  args: string[],
): Promise<number> {
  if (FILE_UTILITY_NAMES.includes(name) && args.includes('')) throw new FileError('ENOENT', "''");
  const inputOperands = findInputOperands(name, args);
  if (name === 'sed') createBackups(shell, args, inputOperands);

  const scope = globalThis as UtilityScope;
  if (!scope.runJustBashCommand) importScripts('shell-utilities.js');
  if (!scope.runJustBashCommand) throw new Error('shell-utilities.js did not define runJustBashCommand');

  const { output, errorText, exitCode } = await scope.runJustBashCommand({
    name,
    args,
    cwd: shell.cwd,
    env: shell.getEnvironment(),
    stdin: inputOperands.includes(STDIN_OPERAND)
      ? await shell.stdin.readAllBytes(shell.signal)
      : new Uint8Array(),
    files: shell.files,
  });
  if (output.length > 0) await shell.writeOutput(output);
  if (errorText) await shell.writeErrorLine(errorText.trimEnd());
  return exitCode;
}

/** just-bash 3.6.5 accepts `sed -i.bak`, and overwrites the files without the backups that it asks for. */
function createBackups(shell: Shell, args: string[], operands: string[]): void {
  const suffix = args.map((argument) => /^(?:-i|--in-place=)(.+)/.exec(argument)?.[1]).find(Boolean);
  if (!suffix) return;
  for (const path of operands.map((operand) => shell.resolvePath(operand)))
    copyPath(shell.files, path, path + suffix, {});
}
