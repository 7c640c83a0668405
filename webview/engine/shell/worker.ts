// The worker that runs every command that is no other program: `sh`, a utility, or a script of the project.
import { RESUME_OPTION, type ShellState } from '../../../src/protocol/shell';
import { type ProcessContext, serveProgram } from '../process/serve-program';
import { runCommand } from './execution/run-command';
import { runStatements } from './execution/statements';
import { runShell } from './execution/subshells';
import { parseSource } from './parse-source';
import { Shell } from './shell';
import { ShellProcess } from './shell-process';
import { runTerminalLine } from './terminal-line';

/** Makes a spare worker compile the parser before a command waits for it. */
const WARM_UP_SOURCE = `A=1 exec 'php' "$A" *.php 2>&1 | cat && echo $(pwd)`;

function runProcess(context: ProcessContext): Promise<number> {
  const { command, cwd, env } = context.description;
  const process = new ShellProcess(context, { runStatements, runCommand });
  const shell = new Shell(process, cwd, new Map(process.inheritedStreams), process.abortController.signal);
  shell.importEnvironment({ ...env, PWD: cwd });

  const [name, option, stateJson = '', line = ''] = command;
  return runShell(shell, () =>
    name === 'sh' && option === RESUME_OPTION
      ? runTerminalLine(shell, JSON.parse(stateJson) as ShellState, line)
      : runCommand(shell, command),
  );
}

serveProgram(async () => {
  parseSource(WARM_UP_SOURCE);
  return runProcess;
});
