import { createDeferred } from '../../src/lib/async/deferred';
import { encodeText } from '../../src/lib/encoding/base64';
import { EXIT_CODES, type ProcessResult, type Spawn } from '../../src/lib/engine/spawn';

export interface ScriptedRun extends Partial<ProcessResult> {
  stdout?: string;
  stderr?: string;
  /** The process runs until it is killed. */
  isEndless?: boolean;
}

/** A `spawn` that replays what `getScript` returns for each command, and records the commands. */
export function createFakeSpawn(getScript: (command: string[]) => ScriptedRun = () => ({})) {
  const commands: string[][] = [];
  const spawn: Spawn = (command) => {
    commands.push(command);
    const { stdout, stderr, isEndless, exitCode = 0, error } = getScript(command);
    const end = createDeferred<ProcessResult>();
    if (!isEndless) end.resolve({ exitCode, error });

    async function* replayOutput() {
      if (stdout) yield { stream: 'stdout', data: encodeText(stdout) };
      if (stderr) yield { stream: 'stderr', data: encodeText(stderr) };
      await end.promise;
    }
    return {
      output: replayOutput(),
      started: Promise.resolve(),
      result: end.promise,
      writeStdin: () => Promise.resolve(),
      closeStdin: () => undefined,
      sendMessage: () => undefined,
      kill: () => end.resolve({ exitCode: EXIT_CODES.killed }),
    };
  };
  return { spawn, commands };
}
