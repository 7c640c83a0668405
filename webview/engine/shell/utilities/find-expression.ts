import { CommandError } from '../errors';
import type { Shell } from '../shell';
import { createPrimary, type Predicate, type Search } from './find-primaries';

/** Parses the expression of `find`: its primaries, joined by `!`, `-a`, `-o` and parentheses. */
export function parseSearch(shell: Shell, args: string[]): { search: Search; evaluate: Predicate } {
  const search: Search = {
    shell,
    minDepth: 0,
    maxDepth: Infinity,
    visitsChildrenFirst: false,
    hasAction: false,
    batches: [],
    exitCode: 0,
  };
  const tokens = [...args];
  const skipToken = (...expected: string[]): boolean =>
    expected.includes(tokens[0] ?? '') && tokens.shift() !== undefined;
  const takeToken = (): string => {
    const token = tokens.shift();
    if (token === undefined) throw new CommandError(`expected more after ${args.at(-1)}`);
    return token;
  };

  function parseAlternatives(): Predicate {
    const left = parseSequence();
    if (!skipToken('-o', '-or')) return left;
    const right = parseAlternatives();
    return async (file) => (await left(file)) || right(file);
  }

  function parseSequence(): Predicate {
    const left = parseTerm();
    if (tokens[0] === undefined || ['-o', '-or', ')'].includes(tokens[0])) return left;
    skipToken('-a', '-and');
    const right = parseSequence();
    return async (file) => (await left(file)) && right(file);
  }

  function parseTerm(): Predicate {
    if (skipToken('!', '-not')) {
      const operand = parseTerm();
      return async (file) => !(await operand(file));
    }
    if (!skipToken('(')) return createPrimary(takeToken(), takeToken, search);
    const group = parseAlternatives();
    if (!skipToken(')')) throw new CommandError("missing ')'");
    return group;
  }

  const matches = tokens.length > 0 ? parseAlternatives() : (): boolean => true;
  if (tokens.length > 0) throw new CommandError(`unexpected ${tokens[0]}`);
  // `-prune` has no effect when children come first, so it would not protect them.
  if (args.includes('-prune') && args.includes('-delete'))
    throw new CommandError('-prune cannot be used with -delete');
  if (search.hasAction) return { search, evaluate: matches };
  const printPath = createPrimary('-print', takeToken, search);
  return { search, evaluate: async (file) => (await matches(file)) && printPath(file) };
}
