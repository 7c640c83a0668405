import { PROGRAM_BY_COMMAND_NAME, removeSystemDirectory } from '../../protocol/commands';
import type { Program } from '../../protocol/engine';
import { SERVER_WORKER_COMMAND } from '../../protocol/server';

/** The programs that serve the app's screens, and have no command line for a user. */
const INTERNAL_PROGRAM_BY_COMMAND_NAME = new Map<string, Program>([
  ['archive', 'archive'],
  ['project-search', 'search'],
  ['postgres-driver', 'postgres-driver'],
  ['ssh-client', 'ssh-client'],
  [SERVER_WORKER_COMMAND, 'server'],
]);

/** The shell takes every other command: its utilities, the project's scripts, and names that do not exist. */
export function findProgram([commandName = '']: string[]): Program {
  return (
    PROGRAM_BY_COMMAND_NAME.get(removeSystemDirectory(commandName)) ??
    INTERNAL_PROGRAM_BY_COMMAND_NAME.get(commandName) ??
    'shell'
  );
}
