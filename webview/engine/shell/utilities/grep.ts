import { getBaseName } from '../../../../src/protocol/paths';
import type { Entry } from '../../files/entry';
import { type Invocation, printLines } from '../command';
import { CommandError, toCommandError, USAGE_EXIT_CODE } from '../errors';
import { compilePattern, escapeRegExp } from '../expansion/patterns';
import { compileRegExp, translatePosixRegExp } from '../expansion/posix-regexp';
import { openOperand, STDIN_OPERAND } from '../io/open-stream';
import { parseArguments, type ParsedArguments } from '../options';
import type { Shell } from '../shell';
import { LineSelector, type LineSearch } from './grep-lines';
import { compareNames } from './ls';

type Options = ParsedArguments['options'];

const SYNTAX = `E|extended-regexp F|fixed-strings P|perl-regexp e|regexp= i|ignore-case v|invert-match w|word-regexp
  x|line-regexp c|count l|files-with-matches L|files-without-match m|max-count= o|only-matching q|quiet s|no-messages
  n|line-number h|no-filename H|with-filename A|after-context= B|before-context= C|context= a|text I r|R|recursive
  include= exclude= exclude-dir= color? line-buffered`;
const WORD_CHARACTER = '[\\p{L}\\d_]';

export async function searchFiles({ shell, name, args }: Invocation): Promise<number> {
  const { options, operands } = parseArguments(args, SYNTAX);
  const patterns = options.get('e') ?? operands.splice(0, 1);
  if (patterns.length === 0) throw new CommandError('usage: grep [options] pattern [files]', USAGE_EXIT_CODE);
  const searchesDirectory = options.has('r') && findDirectory(shell, operands[0] ?? '.') !== undefined;
  const search: LineSearch = {
    options,
    matcher: compileMatcher(
      patterns.flatMap((pattern) => pattern.split('\n')),
      options,
    ),
    showsPath: options.has('H') || (!options.has('h') && (operands.length > 1 || searchesDirectory)),
    isColored: shell.getTerminalSize() !== undefined && !options.get('color')?.includes('never'),
    hasMatched: false,
  };

  let hasFailed = false;
  for (const path of listSearchedPaths(shell, operands, options)) {
    try {
      if (await searchFile(shell, path, search)) search.hasMatched = true;
      if (search.hasMatched && options.has('q')) return 0;
    } catch (error) {
      const failure = toCommandError(error, shell.cwd);
      if (!options.has('s')) await shell.reportFailure(name, failure);
      hasFailed = true;
    }
  }
  if (hasFailed) return USAGE_EXIT_CODE;
  return search.hasMatched ? 0 : 1;
}

function compileMatcher(patterns: string[], options: Options): RegExp {
  const translatePattern = (pattern: string): string => {
    if (options.has('F')) return escapeRegExp(pattern);
    // Perl lets a backslash quote any punctuation, which JavaScript's `u` flag rejects.
    if (options.has('P'))
      return pattern.replace(/\\(\W)/gu, (_escape, character: string) => escapeRegExp(character));
    return translatePosixRegExp(pattern, options.has('E') ? 'extended' : 'basic');
  };
  let source = `(?:${patterns.map(translatePattern).join('|')})`;
  if (options.has('w')) source = `(?<!${WORD_CHARACTER})${source}(?!${WORD_CHARACTER})`;
  if (options.has('x')) source = `^${source}$`;
  return compileRegExp(source, options.has('i') ? 'gisu' : 'gsu');
}

/** Returns whether a line was selected. */
async function searchFile(shell: Shell, path: string, search: LineSearch): Promise<boolean> {
  const { options, showsPath } = search;
  const label = path === STDIN_OPERAND ? '(standard input)' : path;
  const selector = new LineSelector(label, search);
  const needsOnlyFirstMatch = ['q', 'l', 'L'].some((option) => options.has(option));
  let isBinary = false;

  for await (const lines of openOperand(shell, path).readLineBatches(shell.signal)) {
    isBinary ||= !options.has('a') && lines.some((line) => line.includes('\0'));
    if (isBinary && options.has('I')) break;
    const outputLines = lines.flatMap((line) => selector.processLine(line));
    if (needsOnlyFirstMatch && selector.matchCount > 0) break;
    if (isBinary && outputLines.length > 0 && !options.has('c')) {
      await shell.writeErrorLine(`grep: ${label}: binary file matches`);
      break;
    }
    await printLines(shell, options.has('c') ? [] : outputLines);
    if (selector.isFinished) break;
  }

  const hasMatched = selector.matchCount > 0;
  if (options.has('q')) return hasMatched;
  if (options.has(hasMatched ? 'l' : 'L')) await printLines(shell, [label]);
  else if (options.has('c'))
    await printLines(shell, [`${showsPath ? `${label}:` : ''}${selector.matchCount}`]);
  return hasMatched;
}

function* listSearchedPaths(shell: Shell, operands: string[], options: Options): Generator<string> {
  const [includes, excludes, directoryExcludes] = ['include', 'exclude', 'exclude-dir'].map((option) =>
    options.get(option)?.map((pattern) => compilePattern(pattern.replace(/\/+$/, ''))),
  );
  const matchesAny = (name: string, matchers: RegExp[] = []): boolean =>
    matchers.some((matcher) => matcher.test(name));
  const isIncluded = (name: string): boolean =>
    (!includes || matchesAny(name, includes)) && !matchesAny(name, excludes);

  /** Does not follow symlinks. */
  function* walkFiles(directory: Entry, prefix: string): Generator<[Entry, string]> {
    const children = shell.files.entries.listChildren(directory);
    for (const child of children.sort(compareNames)) {
      const { name, status } = child;
      if (status.type === 'file' && isIncluded(name)) yield [child, prefix + name];
      if (status.type === 'directory' && !matchesAny(name, directoryExcludes))
        yield* walkFiles(child, `${prefix}${name}/`);
    }
  }

  for (const operand of operands.length > 0 ? operands : [options.has('r') ? '.' : STDIN_OPERAND]) {
    const directory = options.has('r') ? findDirectory(shell, operand) : undefined;
    if (!directory) {
      if (operand === STDIN_OPERAND || isIncluded(getBaseName(operand))) yield operand;
      continue;
    }
    const pathsByEntry = new Map(
      walkFiles(directory, operands.length > 0 ? operand.replace(/\/*$/, '/') : ''),
    );
    for (const entry of shell.files.entries.contents.prefetchAhead(pathsByEntry.keys()))
      yield pathsByEntry.get(entry) ?? '';
  }
}

function findDirectory(shell: Shell, path: string): Entry | undefined {
  const entry = shell.files.findEntry(shell.resolvePath(path));
  return entry?.status.type === 'directory' ? entry : undefined;
}
