import { type BirpcReturn, createBirpc } from 'birpc';
import { PROJECT_DIRECTORY } from '../../protocol/paths';
import { REMOTE_CALL_OPTIONS } from '../../protocol/remote-calls';
import { ProgramEndedError } from './errors';
import type { Spawn, SpawnedProcess } from './spawn';

export interface ProgramConnection<ProgramFunctions extends object> {
  /** A call resolves after the program's file writes are stored, and rejects when the process ends first. */
  program: BirpcReturn<ProgramFunctions, object>;
  process: SpawnedProcess;
}

/** Spawns a program that answers with `serveCalls`, and lets it call `appFunctions`. Values must be JSON data. */
export function connectToProgram<ProgramFunctions extends object>(
  spawn: Spawn,
  command: string[],
  appFunctions: object = {},
): ProgramConnection<ProgramFunctions> {
  let receiveMessage: ((message: unknown) => void) | undefined;
  const process = spawn(
    command,
    PROJECT_DIRECTORY,
    {},
    { onMessage: (message) => receiveMessage?.(message) },
  );
  const program = createBirpc<ProgramFunctions, object>(appFunctions, {
    ...REMOTE_CALL_OPTIONS,
    post: (message) => process.sendMessage(message),
    on: (listener) => {
      receiveMessage = listener;
    },
  });
  void process.result.then(({ exitCode, error }) => program.$close(error ?? new ProgramEndedError(exitCode)));
  return { program, process };
}
