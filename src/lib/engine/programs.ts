import type { Program } from '../../protocol/engine';
import { CommandNotFoundError } from './errors';

const PROGRAM_BY_COMMAND_NAME = new Map<string, Program>([
  ['php', 'php'],
  ['ssh-keys', 'ssh-keys'],
]);

/** `/usr/bin/php`, which is the value of `PHP_BINARY`, names the same program as `php`. */
export function findProgram([commandName = '']: string[]): Program {
  const program = PROGRAM_BY_COMMAND_NAME.get(commandName.replace(/^(\/usr)?\/bin\//, ''));
  if (!program) throw new CommandNotFoundError(commandName);
  return program;
}
