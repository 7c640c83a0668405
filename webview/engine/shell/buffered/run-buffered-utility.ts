import type { AssetName } from '../../../../src/protocol/assets';
import { FileError } from '../../../../src/protocol/files';
import type { BufferedUtilityName } from '../../../../src/protocol/shell';
import { CommandError } from '../errors';
import type { Shell } from '../shell';
import type { UtilityScope } from './buffered-run';
import { readsStandardInput } from './input-operands';

declare function importScripts(name: AssetName): void;

/** Every operand of these is a path, and just-bash would take an empty one for the working directory. */
const FILE_UTILITY_NAMES: BufferedUtilityName[] = ['chmod', 'rmdir', 'touch'];
/** For an argument that matches, just-bash 3.6.5 would give a wrong result and no error. */
const UNSUPPORTED_ARGUMENTS: Partial<Record<BufferedUtilityName, RegExp>> = {
  chmod: /^[ugoa]*[-+=].*X/,
  date: /^-I|^--iso|%[-_^#:\dEONq]/,
  expr: /^(:|match)$/,
  paste: /\\/,
  stat: /%[^aAFns]/,
};

export async function runBufferedUtility(
  shell: Shell,
  name: BufferedUtilityName,
  args: string[],
): Promise<number> {
  if (FILE_UTILITY_NAMES.includes(name) && args.includes('')) throw new FileError('ENOENT', "''");
  const unsupportedArgument = args.find((argument) => UNSUPPORTED_ARGUMENTS[name]?.test(argument));
  if (unsupportedArgument) throw new CommandError(`${unsupportedArgument}: not supported`);

  const scope = globalThis as UtilityScope;
  if (!scope.runJustBashCommand) importScripts('shell-utilities.js');
  if (!scope.runJustBashCommand) throw new Error('shell-utilities.js did not define runJustBashCommand');

  const { output, errorText, exitCode } = await scope.runJustBashCommand({
    name,
    args,
    cwd: shell.cwd,
    env: shell.getEnvironment(),
    stdin: readsStandardInput(name, args) ? await shell.stdin.readAllBytes(shell.signal) : new Uint8Array(),
    files: shell.files,
  });
  await shell.writeOutput(output);
  if (errorText) await shell.writeErrorLine(errorText.trimEnd());
  // just-bash passes a list that has no valid line, such as one whose expected checksum is an unset variable.
  if (exitCode === 0 && output.length === 0 && listsCheckedFiles(name, args))
    throw new CommandError('no properly formatted checksum lines found');
  return exitCode;
}

function listsCheckedFiles(name: BufferedUtilityName, args: string[]): boolean {
  const hasOption = (...options: string[]): boolean => options.some((option) => args.includes(option));
  return name.endsWith('sum') && hasOption('-c', '--check') && !hasOption('--quiet', '--status');
}
