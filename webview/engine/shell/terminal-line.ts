import type { Statement } from 'unbash';
import { print } from 'unbash/printer';
import type { ShellState } from '../../../src/protocol/shell';
import { FatalError } from './errors';
import type { Shell } from './shell';

/** Runs one line of a terminal in `state`. The new state is sent after each pipeline, so that it survives a Stop. */
export async function runTerminalLine(shell: Shell, state: ShellState, line: string): Promise<number> {
  const inheritedVariables = new Map(shell.variables);
  const sendState = (): void => {
    const message: ShellState = {
      cwd: shell.cwd,
      variables: [...shell.variables].filter(([name, variable]) => variable !== inheritedVariables.get(name)),
      aliases: [...shell.aliases],
      functionSource: printFunctions(shell),
      lastExitCode: shell.lastExitCode,
    };
    shell.process.context.host.sendOperation({ type: 'message', message });
  };

  await shell.runSource(state.functionSource);
  shell.restoreVariables(state.variables);
  shell.aliases = new Map(state.aliases);
  shell.lastExitCode = state.lastExitCode;
  shell.onPipelineEnd = sendState;
  try {
    // A line such as `rm *` must not run in another directory than the one that the prompt showed.
    if (shell.files.findEntry(state.cwd)?.status.type !== 'directory') {
      shell.setValues('PWD', [shell.cwd]);
      throw new FatalError(`${state.cwd} no longer exists, so nothing ran. You are now in ${shell.cwd}.`);
    }
    shell.cwd = state.cwd;
    return await shell.runSource(line);
  } finally {
    sendState();
  }
}

function printFunctions({ functions }: Shell): string {
  const range = { pos: 0, end: 0 };
  const commands = [...functions.values()].map((command): Statement => ({
    type: 'Statement',
    ...range,
    command,
    background: false,
  }));
  return print({ type: 'Script', ...range, shebang: undefined, commands });
}
