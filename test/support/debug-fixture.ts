import { formatValue } from '../../src/lib/debug/format-value';
import type { ProjectDebugger } from '../../src/lib/debug/project-debugger';
import type { VariableRow } from '../../src/lib/debug/variable-tree';
import { waitUntil } from './wait-until';

/** Returns each row as the panel shows it, indented by its depth. */
export function describeRows(rows: VariableRow[]) {
  return rows.map(
    ({ depth, name, value, errorMessage }) =>
      ' '.repeat(depth) +
      [name, value ? formatValue(value.property).text : errorMessage].filter(Boolean).join(' = '),
  );
}

/** Turns on "Debug next run" with breakpoints such as 'a.php:3', and returns the controls of the step panel. */
export function armDebugger(debug: ProjectDebugger, locations: string[] = []) {
  for (const location of locations) {
    const [path, line] = location.split(':');
    debug.settings.toggleBreakpoint(path, Number(line));
  }
  debug.setArmed(true);

  const getPause = () => debug.store.getState().pause;
  const getSession = () => debug.store.getState().session;
  const getLocation = () =>
    `${getPause().selectedFrame.filePath.replace('/project/', '')}:${getPause().selectedFrame.line}`;
  const findRow = (name: string) =>
    [...getPause().variableRows, ...getPause().watchRows].findLast((row) => row.name === name);
  return {
    debug,
    getPause,
    getSession,
    findRow,
    getVariables: () => describeRows(getPause().variableRows).slice(0, -1),
    waitForPause: () => waitUntil(getPause).then(getLocation),
    /** Resolves to the location of the next pause. */
    step: (command) => getSession().resumeScript(command).then(getLocation),
    finish: () => getSession().resumeScript('run'),
    expandRows: async (...names: string[]) => {
      for (const name of names) await getSession().toggleRow(findRow(name));
    },
  };
}
