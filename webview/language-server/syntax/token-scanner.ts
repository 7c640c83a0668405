import { NAME_CHARACTER } from './identifiers';

export interface StructureToken {
  /** A bracket, a semicolon, or the keyword that starts a function. */
  text: string;
  start: number;
}

export const CLOSERS = new Map([
  ['(', ')'],
  ['[', ']'],
  ['{', '}'],
]);

const FUNCTION_KEYWORD = String.raw`(?<![$>:\w])function(?=[\s&]*${NAME_CHARACTER}*\s*\()`;
const TOKEN_START = String.raw`[()[\]{};'"\x60]|/[/*]|#(?!\[)|<<<|\?>|${FUNCTION_KEYWORD}`;

const LINE_COMMENT_REST = /.*?(?=\?>|$)/my;
const INLINE_HTML = /[^]*?(?:<\?|$)/y;

/** For each token that starts something other than code, the pattern of its remainder. */
const REST_PATTERNS = new Map([
  ["'", /[^'\\]*(?:\\[^][^'\\]*)*'?/y],
  ['"', /[^"\\]*(?:\\[^][^"\\]*)*"?/y],
  ['`', /[^`]*`?/y],
  ['/*', /[^]*?(?:\*\/|$)/y],
  ['//', LINE_COMMENT_REST],
  ['#', LINE_COMMENT_REST],
  ['<<<', /[ \t]*["']?(\w+)[^]*?(?:\n[ \t]*\1\b|$)/y],
  ['?>', INLINE_HTML],
]);

/** Lists the tokens that give `text` its block structure. It is many times faster than parsing. */
export function scanStructure(text: string): StructureToken[] {
  const tokens: StructureToken[] = [];
  const pattern = new RegExp(TOKEN_START, 'g');
  pattern.lastIndex = skipPattern(text, 0, INLINE_HTML);
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const restPattern = REST_PATTERNS.get(match[0]);
    if (restPattern) pattern.lastIndex = skipPattern(text, pattern.lastIndex, restPattern);
    else tokens.push({ text: match[0], start: match.index });
  }
  return tokens;
}

function skipPattern(text: string, offset: number, stickyPattern: RegExp): number {
  stickyPattern.lastIndex = offset;
  return stickyPattern.test(text) ? stickyPattern.lastIndex : offset;
}
