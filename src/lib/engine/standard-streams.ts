import { type Handle, STDERR_HANDLE, STDIN_HANDLE, STDOUT_HANDLE } from '../../protocol/engine';
import type { ConditionVariable } from '../async/condition-variable';
import type { Endpoint } from './endpoint';
import { Pipe } from './pipe';
import type { OutputChunk, SpawnedProcess, SpawnOptions } from './spawn';

export interface StandardStreams {
  processEnds: Map<Handle, Endpoint>;
  callerEnds: Pick<SpawnedProcess, 'output' | 'writeStdin' | 'closeStdin'>;
}

/** Creates the pipes between the caller of `spawn` and its process. */
export function createStandardStreams(
  stateChanges: ConditionVariable,
  { terminalSize, terminalMode }: SpawnOptions = {},
): StandardStreams {
  const inputPipe = new Pipe(stateChanges);
  const inputEnd = inputPipe.openWritingEnd();
  const outputPipe = new Pipe(stateChanges);
  const outputEnd = outputPipe.openReadingEnd();

  async function* readOutput(): AsyncGenerator<OutputChunk> {
    try {
      for (;;) {
        await stateChanges.waitUntil(() => outputPipe.isReady());
        const chunks = outputPipe.takeChunks();
        if (chunks.length === 0) return;
        yield* chunks;
      }
    } finally {
      outputEnd.close();
    }
  }

  return {
    processEnds: new Map<Handle, Endpoint>([
      [STDIN_HANDLE, { ...inputPipe.openReadingEnd(), terminalSize, terminalMode }],
      [STDOUT_HANDLE, { ...outputPipe.openWritingEnd('stdout'), terminalSize }],
      [STDERR_HANDLE, { ...outputPipe.openWritingEnd('stderr'), terminalSize }],
    ]),
    callerEnds: {
      output: readOutput(),
      writeStdin: async (data) => {
        await inputEnd.writer.write(data);
        await stateChanges.waitUntil(() => inputEnd.writer.getState() !== 'full');
      },
      closeStdin: () => inputEnd.close(),
    },
  };
}
