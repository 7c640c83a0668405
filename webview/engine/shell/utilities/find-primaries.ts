import type { FileStatus } from '../../../../src/protocol/files';
import { getBaseName } from '../../../../src/protocol/paths';
import type { Entry } from '../../files/entry';
import { parseInteger } from '../command';
import { CommandError } from '../errors';
import { runShell } from '../execution/subshells';
import { compilePattern } from '../expansion/patterns';
import type { Shell } from '../shell';

export interface FoundFile {
  entry: Entry;
  path: string;
  isPruned: boolean;
}

export type Predicate = (file: FoundFile) => boolean | Promise<boolean>;

/** One run of `find`. Its primaries set these while they are parsed. */
export interface Search {
  shell: Shell;
  minDepth: number;
  maxDepth: number;
  visitsChildrenFirst: boolean;
  hasAction: boolean;
  /** The commands of `-exec … {} +`, which run after the search. Each resolves to whether it succeeded. */
  batches: (() => Promise<boolean>)[];
  exitCode: number;
}

const TYPE_BY_LETTER = new Map<string, FileStatus['type']>([
  ['f', 'file'],
  ['d', 'directory'],
  ['l', 'symlink'],
]);
const BYTES_BY_SIZE_SUFFIX = new Map([
  ['c', 1],
  ['k', 1024],
  ['M', 1024 ** 2],
  ['G', 1024 ** 3],
]);
const DEFAULT_SIZE_UNIT_BYTES = 512;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const PATH_PLACEHOLDER = '{}';

/** `takeValue` returns the next argument. */
export function createPrimary(name: string, takeValue: () => string, search: Search): Predicate {
  if (name === '-mindepth' || name === '-maxdepth' || name === '-depth') {
    if (name === '-depth') search.visitsChildrenFirst = true;
    else search[name === '-mindepth' ? 'minDepth' : 'maxDepth'] = parseInteger(takeValue());
    return () => true;
  }
  const test = createTest(name, takeValue, search.shell);
  search.hasAction ||= !test;
  return test ?? createAction(name, takeValue, search);
}

function createTest(name: string, takeValue: () => string, shell: Shell): Predicate | undefined {
  switch (name) {
    case '-name':
    case '-iname':
    case '-path':
    case '-ipath': {
      const matcher = new RegExp(compilePattern(takeValue()), name.startsWith('-i') ? 'isu' : 'su');
      return ({ path }) => matcher.test(name.endsWith('path') ? path : getBaseName(path.replace(/\/+$/, '')));
    }
    case '-type': {
      const type = TYPE_BY_LETTER.get(takeValue());
      if (!type) throw new CommandError('-type needs f, d or l');
      return ({ entry }) => entry.status.type === type;
    }
    case '-empty':
      return ({ entry }) =>
        (entry.status.type === 'directory'
          ? shell.files.entries.listChildren(entry).length
          : entry.status.size) === 0;
    case '-size': {
      const value = takeValue();
      const unitBytes = BYTES_BY_SIZE_SUFFIX.get(value.slice(-1));
      return compareQuantity(unitBytes ? value.slice(0, -1) : value, ({ size }) =>
        Math.ceil(size / (unitBytes ?? DEFAULT_SIZE_UNIT_BYTES)),
      );
    }
    case '-mtime':
    case '-mmin':
      return compareQuantity(takeValue(), ({ modifiedAtMs }) =>
        Math.floor((Date.now() - modifiedAtMs) / (name === '-mtime' ? DAY_MS : MINUTE_MS)),
      );
    case '-newer': {
      const { modifiedAtMs } = shell.files.getEntry(shell.resolvePath(takeValue())).status;
      return ({ entry }) => entry.status.modifiedAtMs > modifiedAtMs;
    }
    case '-prune':
      return (file) => (file.isPruned = true);
    default:
      return undefined;
  }
}

function createAction(name: string, takeValue: () => string, search: Search): Predicate {
  const { shell } = search;
  switch (name) {
    case '-print':
    case '-print0':
      return ({ path }) => shell.writeOutput(path + (name === '-print' ? '\n' : '\0')).then(() => true);
    case '-delete':
      search.visitsChildrenFirst = true;
      return ({ path }) => {
        if (!/(^|\/)\.\.?\/*$/.test(path)) shell.files.removePath(shell.resolvePath(path));
        return true;
      };
    case '-exec':
      return createExecAction(takeValue, search);
    default:
      throw new CommandError(`${name}: unknown option`);
  }
}

function createExecAction(takeValue: () => string, { shell, batches }: Search): Predicate {
  const runCommand = async (command: string[]): Promise<boolean> =>
    (await runShell(shell.fork(), (subshell) => shell.process.executor.runCommand(subshell, command))) === 0;

  const template: string[] = [];
  for (let word = takeValue(); word !== ';'; word = takeValue()) {
    if (word === '+' && template.at(-1) === PATH_PLACEHOLDER) {
      const paths: string[] = [];
      batches.push(async () => paths.length === 0 || runCommand([...template.slice(0, -1), ...paths]));
      return ({ path }) => paths.push(path) > 0;
    }
    template.push(word);
  }
  return ({ path }) => runCommand(template.map((word) => word.replaceAll(PATH_PLACEHOLDER, () => path)));
}

/** `+3` means more than 3, and `-3` fewer. */
function compareQuantity(text: string, getQuantity: (status: FileStatus) => number): Predicate {
  const limit = Math.abs(parseInteger(text));
  const expectedSign = text.startsWith('+') ? 1 : text.startsWith('-') ? -1 : 0;
  return ({ entry }) => Math.sign(getQuantity(entry.status) - limit) === expectedSign;
}
