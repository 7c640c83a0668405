// A pattern is text with the wildcards `*`, `?` and `[…]`, in which a backslash quotes the next character.

const CHARACTER_CLASSES = new Map([
  ['[:alnum:]', '\\p{L}0-9'],
  ['[:alpha:]', '\\p{L}'],
  ['[:blank:]', ' \\t'],
  ['[:cntrl:]', '\\p{Cc}'],
  ['[:digit:]', '0-9'],
  ['[:graph:]', '!-~\\p{L}'],
  ['[:lower:]', '\\p{Ll}'],
  ['[:print:]', '\\P{C}'],
  ['[:punct:]', '!-\\/:-@\\[-`\\{-~'],
  ['[:space:]', '\\s'],
  ['[:upper:]', '\\p{Lu}'],
  ['[:xdigit:]', '0-9A-Fa-f'],
]);

/** A quoted character, a bracket expression, a run of stars, or one character. */
const PATTERN_TOKEN = /\\.|\[[!^]?(?:\[:\w+:\]|\\.|[^\\])(?:\[:\w+:\]|\\.|[^\]\\])*\]|\*+|./gsu;
/** A character class, or a character with an optional end of its range. */
const BRACKET_MEMBER = /\[:\w+:\]|\\?(.)(?:-\\?(.))?/gsu;

/** The result is valid inside and outside a character class, also with the `u` flag. */
export function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replaceAll('-', '\\x2d');
}

export function escapePattern(text: string): string {
  return text.replace(/[\\*?[\]!^-]/g, '\\$&');
}

export function unescapePattern(pattern: string): string {
  return pattern.replace(/\\(.)/gsu, '$1');
}

export function hasWildcard(pattern: string): boolean {
  return /[*?]|\[.+\]/s.test(pattern.replace(/\\./gs, '_'));
}

/** Returns the source of an unanchored regular expression for the flags `su`. */
export function translatePattern(pattern: string): string {
  return pattern.replace(PATTERN_TOKEN, (token) => {
    if (token.startsWith('*')) return '.*';
    if (token === '?') return '.';
    if (!token.startsWith('[') || token === '[') return escapeRegExp(unescapePattern(token));
    const isNegated = /^\[[!^]/.test(token);
    return translateBracketExpression(token.slice(isNegated ? 2 : 1, -1), isNegated);
  });
}

export function translateBracketExpression(members: string, isNegated: boolean): string {
  const source = members.replace(BRACKET_MEMBER, (member, first?: string, last?: string) => {
    if (first === undefined) return CHARACTER_CLASSES.get(member) ?? '';
    if (last === undefined) return escapeRegExp(first);
    return first <= last ? `${escapeRegExp(first)}-${escapeRegExp(last)}` : '';
  });
  return `[${isNegated ? '^' : ''}${source}]`;
}

/** The result matches a whole text. */
export function compilePattern(pattern: string): RegExp {
  return new RegExp(`^${translatePattern(pattern)}$`, 'su');
}
