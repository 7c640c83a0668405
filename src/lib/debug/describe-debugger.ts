import { getBaseName, toProjectPath } from '../../protocol/paths';
import type { StackFrame } from './dbgp/dbgp-client';
import type { Pause } from './debug-session';
import { removeNamespace } from './format-value';
import type { DebuggerState } from './project-debugger';

export function describeDebuggerState({ isArmed, session, pause }: DebuggerState): string {
  if (pause) return 'Paused';
  if (session) return 'Running';
  return isArmed ? 'On for the next run' : 'Off';
}

/** Such as "Cart->getTotal()". Code outside any function goes by the name of its file. */
export function describeFunction({ functionName, filePath = 'eval' }: StackFrame): string {
  return /^(\{main\}|(include|require)(_once)?)$/.test(functionName)
    ? getBaseName(filePath)
    : `${removeNamespace(functionName)}()`;
}

export function describeLocation({ filePath, line }: StackFrame): string {
  return filePath === undefined ? `line ${line}` : `${getBaseName(filePath)}:${line}`;
}

export function describePause({ selectedFrame, exception }: Pause): string {
  const cause = exception ? ` on ${exception.className}: ${exception.message},` : '';
  return `Paused${cause} in ${describeFunction(selectedFrame)}, line ${selectedFrame.line}`;
}

/** Returns undefined for code that the Editor cannot show. */
export function findFramePath({ filePath }: StackFrame): string | undefined {
  return filePath === undefined ? undefined : toProjectPath(filePath);
}
