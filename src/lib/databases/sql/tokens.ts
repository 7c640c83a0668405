import type { DriverName } from '../../../protocol/databases';

export interface Token {
  /** A word in upper case, one punctuation character, `QUOTED_TOKEN` or `EXECUTABLE_COMMENT_TOKEN`. */
  text: string;
  start: number;
  end: number;
}

/** Stands for any string or quoted name. */
export const QUOTED_TOKEN = "''";
/** The start of a comment whose content MySQL runs. */
export const EXECUTABLE_COMMENT_TOKEN = '/*!';

// A doubled quote needs no rule of its own: it reads as two adjacent quoted tokens. An unclosed token takes the rest
// of the text.
const SINGLE_QUOTED = /'[^']*'?/y;
const DOUBLE_QUOTED = /"[^"]*"?/y;
const BACKTICK_QUOTED = /`[^`]*`?/y;
const BRACKET_QUOTED = /\[[^\]]*\]?/y;
const ESCAPED_SINGLE_QUOTED = /'[^'\\]*(?:\\[^][^'\\]*)*'?/y;
const ESCAPED_DOUBLE_QUOTED = /"[^"\\]*(?:\\[^][^"\\]*)*"?/y;
const POSTGRES_ESCAPE_STRING = /e'[^'\\]*(?:(?:\\[^]|'')[^'\\]*)*'?/iy;
const DOLLAR_QUOTED = /(\$(?:[a-z_\u0080-\uffff][\w\u0080-\uffff]*)?\$)[^]*?(?:\1|$)/iy;
const WORD = /[\w$\u0080-\uffff]+/y;
const EXECUTABLE_COMMENT_START = /\/\*M?!\d*/y;
const BLOCK_COMMENT = /\/\*[^]*?(?:\*\/|$)/y;

const SYNTAX: Record<DriverName, { spaceOrLineComment: RegExp; quotedForms: RegExp[] }> = {
  sqlite: {
    spaceOrLineComment: /\s+|--[^\n]*/y,
    quotedForms: [SINGLE_QUOTED, DOUBLE_QUOTED, BACKTICK_QUOTED, BRACKET_QUOTED],
  },
  mysql: {
    spaceOrLineComment: /\s+|(?:--(?!\S)|#)[^\n]*/y,
    quotedForms: [ESCAPED_SINGLE_QUOTED, ESCAPED_DOUBLE_QUOTED, BACKTICK_QUOTED],
  },
  pgsql: {
    spaceOrLineComment: /\s+|--[^\r\n]*/y,
    quotedForms: [SINGLE_QUOTED, DOUBLE_QUOTED, POSTGRES_ESCAPE_STRING, DOLLAR_QUOTED],
  },
};

/** Leaves out white space and comments. */
export function tokenizeSql(sql: string, driver: DriverName): Token[] {
  const tokens: Token[] = [];
  for (let start = 0; start < sql.length;) {
    const { text, length } = readToken(sql, start, driver);
    if (text !== undefined) tokens.push({ text, start, end: start + length });
    start += length;
  }
  return tokens;
}

function readToken(sql: string, start: number, driver: DriverName): { text?: string; length: number } {
  const { spaceOrLineComment, quotedForms } = SYNTAX[driver];
  const measureMatch = (pattern: RegExp): number => {
    pattern.lastIndex = start;
    return pattern.test(sql) ? pattern.lastIndex - start : 0;
  };

  if (sql.startsWith('/*', start)) {
    if (driver === 'pgsql') return { length: measureNestedComment(sql, start) };
    const markerLength = driver === 'mysql' ? measureMatch(EXECUTABLE_COMMENT_START) : 0;
    return markerLength > 0
      ? { text: EXECUTABLE_COMMENT_TOKEN, length: markerLength }
      : { length: measureMatch(BLOCK_COMMENT) };
  }
  const ignoredLength = measureMatch(spaceOrLineComment);
  if (ignoredLength > 0) return { length: ignoredLength };
  const quotedLength = Math.max(...quotedForms.map(measureMatch));
  if (quotedLength > 0) return { text: QUOTED_TOKEN, length: quotedLength };
  const length = measureMatch(WORD) || 1;
  return { text: sql.slice(start, start + length).toUpperCase(), length };
}

function measureNestedComment(sql: string, start: number): number {
  const delimiter = /\/\*|\*\//g;
  delimiter.lastIndex = start;
  let depth = 0;
  for (let match = delimiter.exec(sql); match; match = delimiter.exec(sql)) {
    depth += match[0] === '/*' ? 1 : -1;
    if (depth === 0) return delimiter.lastIndex - start;
  }
  return sql.length - start;
}
