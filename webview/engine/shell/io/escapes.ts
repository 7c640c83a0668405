import { decodeByte, decodeText, encodeText, hasEscapedBytes } from './text-codec';

const CHARACTER_BY_ESCAPE: Record<string, string> = {
  a: '\x07',
  b: '\b',
  e: '\x1b',
  f: '\f',
  n: '\n',
  r: '\r',
  t: '\t',
  v: '\v',
};

/** Each captures the text after the backslash. A match that captures nothing is kept. */
const ESCAPE_PATTERNS = {
  /** The arguments of `echo -e` and `%b`, in which an octal escape starts with a zero. */
  argument: /\\(0[0-7]{0,3}|x[\da-fA-F]{1,2}|u[\da-fA-F]{1,4}|[abefnrtv\\])/g,
  /** A format of `printf`, or a string of awk. */
  string: /\\([0-7]{1,3}|x[\da-fA-F]{1,2}|u[\da-fA-F]{1,4}|[abefnrtv\\"'])/g,
  /** A regular expression or a replacement, whose other escapes are interpreted later. */
  regExp: /\\(?:(0[0-7]{2}|x[\da-fA-F]{1,2}|[afnrtv])|\\)/g,
};

export function expandEscapes(text: string, syntax: keyof typeof ESCAPE_PATTERNS): string {
  const expandedText = text.replace(ESCAPE_PATTERNS[syntax], (match, code?: string) =>
    code === undefined ? match : decodeEscape(code),
  );
  // Several byte escapes may spell one character.
  return hasEscapedBytes(expandedText) ? decodeText(encodeText(expandedText)) : expandedText;
}

function decodeEscape(code: string): string {
  if (code.startsWith('u')) return String.fromCharCode(parseInt(code.slice(1), 16));
  if (code.startsWith('x')) return decodeByte(parseInt(code.slice(1), 16));
  if (/^\d/.test(code)) return decodeByte(parseInt(code, 8) & 0xff);
  return CHARACTER_BY_ESCAPE[code] ?? code;
}
