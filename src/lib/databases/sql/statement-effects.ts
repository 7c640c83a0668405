import { redactCredentials } from '../../text/redact-credentials';
import type { Statement } from './statements';
import { EXECUTABLE_COMMENT_TOKEN, QUOTED_TOKEN } from './tokens';

// The patterns match a statement's tokens, joined by spaces.

const HARMLESS_BEGINNINGS = [
  /^(\( )*(SELECT|VALUES|TABLE|WITH|INSERT|EXPLAIN|DESCRIBE|DESC|SHOW|USE)\b/,
  /^(BEGIN(?! NOT ATOMIC)|START TRANSACTION|COMMIT|END|ROLLBACK(?! PREPARED)|SAVEPOINT|RELEASE)\b/,
  /^CREATE ((TEMP|TEMPORARY|UNIQUE) )?(TABLE|INDEX|VIEW)\b/,
  /^PRAGMA (\w+ \. )?(\w+_(INFO|XINFO|LIST|CHECK|COUNT)\b|(\w+_VERSION|FOREIGN_KEYS|JOURNAL_MODE|ENCODING|PAGE_SIZE)$)/,
];

const DESTRUCTIVE_TOKENS = [
  ...['DROP', 'DELETE', 'UPDATE', 'TRUNCATE', 'ALTER', 'REPLACE', 'MERGE', 'EXECUTE', 'OUTFILE', 'DUMPFILE'],
  EXECUTABLE_COMMENT_TOKEN,
];

/** Uses of those words that change nothing: two functions, a row lock, and the action of a foreign key. */
const HARMLESS_PHRASES = /\b((REPLACE|TRUNCATE) \(|FOR (NO KEY )?UPDATE\b|ON (DELETE|UPDATE)\b)/g;

/** Whatever is not known to be harmless is destructive. The functions that a statement calls are not examined. */
export function isDestructive({ tokens }: Statement): boolean {
  const text = tokens.join(' ');
  if (!HARMLESS_BEGINNINGS.some((pattern) => pattern.test(text))) return true;
  return text
    .replace(HARMLESS_PHRASES, '')
    .split(' ')
    .some((token) => DESTRUCTIVE_TOKENS.includes(token));
}

export function changesRows({ tokens: [keyword = ''] }: Statement): boolean {
  return ['INSERT', 'UPDATE', 'DELETE', 'REPLACE', 'MERGE', 'WITH'].includes(keyword);
}

/** Such as `CREATE USER … IDENTIFIED BY '…'`, `ALTER ROLE … PASSWORD '…'` or a URL with credentials. */
export function mayHoldPassword({ sql, tokens }: Statement): boolean {
  return (
    tokens.includes(QUOTED_TOKEN) && (/password|identified/i.test(sql) || redactCredentials(sql) !== sql)
  );
}
