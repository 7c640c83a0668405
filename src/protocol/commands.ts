import type { Program } from './engine';

/** The programs that a user can name on a command line. The shell spawns these, and completes their names. */
export const PROGRAM_BY_COMMAND_NAME: ReadonlyMap<string, Program> = new Map<string, Program>([
  ['composer', 'php'],
  ['git', 'git'],
  ['php', 'php'],
  ['unzip', 'unzip'],
]);

/** Where every command appears to be installed. */
export const SYSTEM_DIRECTORY = '/usr/bin';
export const COMPOSER_PATH = `${SYSTEM_DIRECTORY}/composer`;

/** `/usr/bin/php`, which is the value of `PHP_BINARY`, names the same command as `php`. */
export function removeSystemDirectory(commandPath: string): string {
  return commandPath.replace(/^(\/usr(\/local)?)?\/bin\//, '');
}

/** What follows one of these is not a script that PHP runs. */
const PHP_OPTIONS_WITH_VALUE = ['-c', '-d', '-l', '-r'];

/** Returns the index of the script among the arguments of `php`, or -1. */
export function findScriptIndex(phpArguments: string[]): number {
  return phpArguments.findIndex(
    (argument, index) =>
      !argument.startsWith('-') && !PHP_OPTIONS_WITH_VALUE.includes(phpArguments[index - 1] ?? ''),
  );
}
