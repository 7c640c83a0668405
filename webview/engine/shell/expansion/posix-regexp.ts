import { CommandError, USAGE_EXIT_CODE } from '../errors';
import { escapeRegExp, translateBracketExpression } from './patterns';

/** A bracket expression, an interval, an escaped character, or one character. */
const TOKEN_BY_SYNTAX = {
  basic: /\[\^?(?:\[:\w+:\]|.)(?:\[:\w+:\]|[^\]])*\]|\\\{\d*,?\d*\\\}|\\?./gsu,
  extended: /\[\^?(?:\[:\w+:\]|.)(?:\[:\w+:\]|[^\]])*\]|\{(?:\d+,?\d*|,\d+)\}|\\?./gsu,
  /** The extended syntax, in which a backslash also quotes inside a bracket expression. */
  awk: /\[\^?(?:\[:\w+:\]|\\?.)(?:\[:\w+:\]|\\.|[^\]\\])*\]|\{(?:\d+,?\d*|,\d+)\}|\\?./gsu,
};
/** Operators in the extended syntax. In the basic syntax they are operators only after a backslash. */
const EXTENDED_OPERATORS = '+?|()';
const WORD_BOUNDARIES = new Map([
  ['\\<', '\\b(?=\\w)'],
  ['\\>', '\\b(?!\\w)'],
]);

/** Returns the source of the JavaScript equivalent, for the flags `su`. */
export function translatePosixRegExp(source: string, syntax: keyof typeof TOKEN_BY_SYNTAX): string {
  const isBasic = syntax === 'basic';
  const tokens = source.match(TOKEN_BY_SYNTAX[syntax]) ?? [];
  const translateToken = (token: string, index: number): string => {
    if (/^\[./s.test(token)) {
      const isNegated = token.startsWith('[^');
      const members = token.slice(isNegated ? 2 : 1, -1);
      return translateBracketExpression(
        syntax === 'awk' ? members : members.replaceAll('\\', '\\\\'),
        isNegated,
      );
    }
    if (/^\\?\{./.test(token)) return token.replaceAll('\\', '').replace('{,', '{0,');
    if (/^\\[bBsSwW1-9]$/.test(token) || token === '.') return token;
    if ('^$*'.includes(token)) return isBasic && isLiteralInBasicSyntax(tokens, index) ? `\\${token}` : token;

    const isEscaped = /^\\./su.test(token);
    const character = isEscaped ? token.slice(1) : token;
    if (EXTENDED_OPERATORS.includes(character) && isEscaped === isBasic) return character;
    return WORD_BOUNDARIES.get(token) ?? escapeRegExp(character);
  };
  return tokens.map(translateToken).join('');
}

export function compileRegExp(source: string, flags: string): RegExp {
  try {
    return new RegExp(source, flags);
  } catch (error) {
    throw error instanceof SyntaxError ? new CommandError(error.message, USAGE_EXIT_CODE) : error;
  }
}

/**
 * Replaces the matches from number `firstOccurrence` to `lastOccurrence`, counted from 1. `matcher` has the flag `g`.
 * Unlike `String.replace`, this finds no empty match directly after another match.
 */
export function replaceOccurrences(
  text: string,
  matcher: RegExp,
  [firstOccurrence, lastOccurrence]: [number, number],
  getReplacement: (match: RegExpMatchArray) => string,
): { result: string; replacementCount: number } {
  let result = '';
  let copiedLength = 0;
  let occurrenceCount = 0;
  let previousEndIndex = -1;
  for (const match of text.matchAll(matcher)) {
    if (match[0] === '' && match.index === previousEndIndex) continue;
    previousEndIndex = match.index + match[0].length;
    occurrenceCount += 1;
    if (occurrenceCount < firstOccurrence) continue;
    result += text.slice(copiedLength, match.index) + getReplacement(match);
    copiedLength = previousEndIndex;
    if (occurrenceCount === lastOccurrence) break;
  }
  return {
    result: result + text.slice(copiedLength),
    replacementCount: Math.max(0, occurrenceCount - firstOccurrence + 1),
  };
}

/** Anchors are special only at the ends of a branch, which is what lets `grep '$this'` find a PHP variable. */
function isLiteralInBasicSyntax(tokens: string[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const startsBranch = previous === undefined || previous === '\\(' || previous === '\\|';
  if (token === '^') return !startsBranch;
  if (token === '*') return startsBranch || previous === '^';
  return next !== undefined && next !== '\\)' && next !== '\\|';
}
