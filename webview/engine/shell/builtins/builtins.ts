import type { BuiltinName } from '../../../../src/protocol/shell';
import { type Command, printLines } from '../command';
import { changeDirectory } from './change-directory';
import { describeCommands, defineAliases, removeAliases, runCommandBuiltin } from './command-names';
import { exitLoop, exitShell, replaceShell, returnFromFunction, setTrap, sourceFile } from './control-flow';
import { printHelp } from './help';
import { killJobs, waitForJobs } from './jobs';
import { printArguments, printFormatted } from './printing';
import { readVariables } from './read';
import { setOptions, shiftParameters } from './set';
import { evaluateTest } from './test-command';
import { declareVariables, exportVariables, unsetNames } from './variables';

export const BUILTINS: Record<BuiltinName, Command> = {
  '.': sourceFile,
  ':': () => 0,
  '[': evaluateTest,
  alias: defineAliases,
  break: (invocation) => exitLoop(invocation, 'break'),
  cd: changeDirectory,
  command: runCommandBuiltin,
  continue: (invocation) => exitLoop(invocation, 'continue'),
  declare: declareVariables,
  echo: printArguments,
  eval: ({ shell, args }) => shell.runSource(args.join(' ')),
  exec: replaceShell,
  exit: exitShell,
  export: exportVariables,
  false: () => 1,
  help: printHelp,
  kill: killJobs,
  local: declareVariables,
  printf: printFormatted,
  pwd: ({ shell }) => printLines(shell, [shell.cwd]),
  read: readVariables,
  readonly: declareVariables,
  return: returnFromFunction,
  set: setOptions,
  shift: shiftParameters,
  source: sourceFile,
  test: evaluateTest,
  trap: setTrap,
  true: () => 0,
  type: describeCommands,
  unalias: removeAliases,
  unset: unsetNames,
  wait: waitForJobs,
};
