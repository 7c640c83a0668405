import { removeSystemDirectory, SYSTEM_DIRECTORY } from '../../../../src/protocol/commands';
import { BUILTIN_NAMES, type BuiltinName, SYSTEM_COMMAND_NAMES } from '../../../../src/protocol/shell';
import type { Shell } from '../shell';

export function isBuiltinName(name: string): name is BuiltinName {
  return BUILTIN_NAMES.some((builtinName) => builtinName === name);
}

/** Returns the name of the command that `path` stands for, such as `php` for /usr/bin/php. */
export function findSystemCommand(path: string): string | undefined {
  const name = removeSystemDirectory(path);
  return name !== path && SYSTEM_COMMAND_NAMES.includes(name) ? name : undefined;
}

/** Searches PATH, and then /usr/bin, so that a process with an empty environment still finds `php`. */
export function findCommandPath(shell: Shell, name: string): string | undefined {
  const directories = [...(shell.getValue('PATH')?.split(':') ?? []), SYSTEM_DIRECTORY];
  const paths = name.includes('/') ? [name] : directories.map((directory) => `${directory || '.'}/${name}`);
  return paths.find(
    (path) =>
      findSystemCommand(path) ?? shell.files.findEntry(shell.resolvePath(path))?.status.type === 'file',
  );
}
