import type { ArchiveAppFunctions, ArchiveFunctions } from '../../protocol/archive';
import type { Cancellation } from '../async/cancellation';
import { connectToProgram, type ProgramConnection } from '../engine/program-connection';
import type { Spawn } from '../engine/spawn';

/** Runs the archive program until `callProgram` settles or is cancelled. */
export async function withArchiveProgram(
  spawn: Spawn,
  { cancellation, ...appFunctions }: Partial<ArchiveAppFunctions> & { cancellation: Cancellation },
  callProgram: (program: ProgramConnection<ArchiveFunctions>['program']) => Promise<void>,
): Promise<void> {
  const { program, process } = connectToProgram<ArchiveFunctions>(spawn, ['archive'], {
    reportProgress: () => undefined,
    ...appFunctions,
  });
  try {
    await cancellation.race(callProgram(program));
  } finally {
    process.kill();
    await process.result;
  }
}
