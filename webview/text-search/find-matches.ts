import type { SearchQuery } from '../../src/protocol/search';

export interface TextMatch {
  from: number;
  to: number;
  /** What replaces the match. */
  insert: string;
}

/** The characters of a PHP identifier. */
const WORD_CHARACTER = '[\\w\\u0080-\\uffff]';
/** Unlike `\b`, it also holds between two symbols, so that `$total` is a whole word in `($total)`. */
const OUTSIDE_WORD = `(?:(?<!${WORD_CHARACTER})|(?!${WORD_CHARACTER}))`;

const TEXT_BY_ESCAPE: Record<string, string> = { '\\n': '\n', '\\t': '\t', '\\\\': '\\', $$: '$' };

/** Throws a `SyntaxError` for an invalid regular expression. */
export function compileQuery({ pattern, isCaseSensitive, isWholeWord, isRegex }: SearchQuery): RegExp {
  const source = isRegex ? pattern : pattern.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const flags = isCaseSensitive ? 'gm' : 'gim';
  const expression = isRegex ? compileRegex(source, flags) : new RegExp(source, flags);
  return isWholeWord
    ? new RegExp(`${OUTSIDE_WORD}(?:${source})${OUTSIDE_WORD}`, expression.flags)
    : expression;
}

/** Returns at most `maxCount` matches of `expression`, which is the compiled `query`. */
export function findMatches(
  text: string,
  expression: RegExp,
  query: SearchQuery,
  maxCount: number,
): TextMatch[] {
  const matches: TextMatch[] = [];
  for (const match of text.matchAll(expression)) {
    const insert = query.isRegex ? expandReplacement(query.replacement, match) : query.replacement;
    if (matches.push({ from: match.index, to: match.index + match[0].length, insert }) >= maxCount) break;
  }
  return matches;
}

/** Unicode mode keeps an emoji whole, but rejects forms that PCRE accepts, such as `\-` and a lone `{`. */
function compileRegex(source: string, flags: string): RegExp {
  try {
    return new RegExp(source, `${flags}u`);
  } catch {
    return new RegExp(source, flags);
  }
}

function expandReplacement(replacement: string, match: RegExpExecArray): string {
  return replacement.replace(/\\[nt\\]|\$[$&\d]/g, (token) => {
    const groupIndex = token === '$&' ? 0 : Number(token[1]);
    return TEXT_BY_ESCAPE[token] ?? (groupIndex < match.length ? (match[groupIndex] ?? '') : token);
  });
}
