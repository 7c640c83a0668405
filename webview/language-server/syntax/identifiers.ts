import type { TextSpan } from './syntax-node';

/** Fragments of regular expressions. PHP accepts every non-ASCII character in a name. */
export const NAME_CHARACTER = '[\\w\\u0080-\\uffff]';
export const QUALIFIED_NAME_CHARACTER = '[\\\\\\w\\u0080-\\uffff]';

const NAME_CHARACTER_PATTERN = new RegExp(NAME_CHARACTER);
const QUALIFIED_NAME_CHARACTER_PATTERN = new RegExp(QUALIFIED_NAME_CHARACTER);
const IDENTIFIER_PATTERN = new RegExp(`^(?!\\d)${NAME_CHARACTER}+$`);
const CONTEXT_LENGTH = 200;

export function isIdentifier(text: string): boolean {
  return IDENTIFIER_PATTERN.test(text);
}

/** Returns the identifier that holds or touches `offset`. The span is empty when there is none. */
export function getWordSpan(text: string, offset: number): TextSpan {
  return expandSpan(text, offset, NAME_CHARACTER_PATTERN);
}

/** Like `getWordSpan`, with the namespace. */
export function getQualifiedNameSpan(text: string, offset: number): TextSpan {
  return expandSpan(text, offset, QUALIFIED_NAME_CHARACTER_PATTERN);
}

function expandSpan(text: string, offset: number, characterPattern: RegExp): TextSpan {
  let start = offset;
  let end = offset;
  while (characterPattern.test(text.charAt(start - 1))) start -= 1;
  while (characterPattern.test(text.charAt(end))) end += 1;
  return { start, end };
}

/** Returns each occurrence of one of `identifiers` as a whole word, in any letter case. */
export function findWords(text: string, identifiers: string[]): TextSpan[] {
  const pattern = new RegExp(`(?<!${NAME_CHARACTER})(?:${identifiers.join('|')})(?!${NAME_CHARACTER})`, 'gi');
  return [...text.matchAll(pattern)].map(({ index, 0: word }) => ({
    start: index,
    end: index + word.length,
  }));
}

/** Returns a bounded slice that ends at `offset`, for patterns that are anchored at their end. */
export function getTextBefore(text: string, offset: number): string {
  return text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
}

export function getTextAfter(text: string, offset: number): string {
  return text.slice(offset, offset + CONTEXT_LENGTH);
}
