import type { DriverName } from '../../../protocol/databases';
import { type Token, tokenizeSql } from './tokens';

export interface Statement {
  /** Without the comments around it and its semicolon. */
  sql: string;
  /** The `text` of each token. */
  tokens: string[];
}

/** The body of one of these may hold semicolons between BEGIN and END. */
const ROUTINE_TYPES = ['TRIGGER', 'PROCEDURE', 'FUNCTION', 'EVENT'];
const OBJECT_TYPES = [...ROUTINE_TYPES, 'TABLE', 'VIEW', 'INDEX', 'TYPE'];
/** These follow an END whose opening word is not counted, because that word has other uses. */
const UNCOUNTED_BLOCKS = ['IF', 'LOOP', 'WHILE', 'REPEAT', 'FOR'];

export function splitStatements(script: string, driver: DriverName): Statement[] {
  const tokens = tokenizeSql(script, driver);
  const statements: Statement[] = [];
  for (let startIndex = 0; startIndex < tokens.length;) {
    const endIndex = findStatementEnd(tokens, startIndex, driver);
    if (endIndex > startIndex) {
      statements.push({
        sql: script.slice(tokens[startIndex]?.start, tokens[endIndex - 1]?.end),
        tokens: tokens.slice(startIndex, endIndex).map(({ text }) => text),
      });
    }
    startIndex = endIndex + 1;
  }
  return statements;
}

/** Returns the index of the statement's semicolon, or the token count. */
function findStatementEnd(tokens: Token[], startIndex: number, driver: DriverName): number {
  const isCreate = tokens[startIndex]?.text === 'CREATE';
  let objectType = '';
  let blockDepth = 0;
  for (let index = startIndex; index < tokens.length; index++) {
    const text = tokens[index]?.text ?? '';
    if (text === ';' && blockDepth <= 0) return index;
    if (isCreate && !objectType && OBJECT_TYPES.includes(text)) objectType = text;
    // Only MySQL nests blocks. Elsewhere a second BEGIN is the name of a column.
    const isColumnName = text === 'BEGIN' && blockDepth > 0 && driver !== 'mysql';
    if (ROUTINE_TYPES.includes(objectType) && !isColumnName) {
      blockDepth += getDepthChange(tokens[index - 1]?.text, text, tokens[index + 1]?.text);
    }
  }
  return tokens.length;
}

function getDepthChange(previousText: string | undefined, text: string, nextText: string = ''): number {
  if (previousText === '.') return 0;
  if (text === 'BEGIN' || (text === 'CASE' && previousText !== 'END')) return 1;
  return text === 'END' && !UNCOUNTED_BLOCKS.includes(nextText) ? -1 : 0;
}
