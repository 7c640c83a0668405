import fuzzysort from 'fuzzysort';
import { getBaseName } from '../../../src/protocol/paths';

const MAX_RESULT_COUNT = 50;
const PATH_MATCH_WEIGHT = 0.6;

/** Returns the best matches of `pattern`. A match within the file's name ranks above one that needs its directories. */
export function rankPaths(paths: string[], pattern: string): string[] {
  const results = fuzzysort.go(pattern, paths, {
    limit: MAX_RESULT_COUNT,
    threshold: 0,
    scoreFn: ({ target, score }) =>
      Math.max(score * PATH_MATCH_WEIGHT, fuzzysort.single(pattern, getBaseName(target))?.score ?? 0),
  });
  return results.map(({ target }) => target);
}
