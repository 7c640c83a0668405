// A shell must pass any bytes through unchanged. As in Python's "surrogateescape", a byte that is not valid UTF-8
// becomes the lone surrogate U+DC00 plus its value, and is encoded as that byte again.
import { Buffer } from 'buffer';

const ESCAPE_BASE = 0xdc00;
const FIRST_NON_ASCII_BYTE = 0x80;
const ESCAPED_BYTES = /([\udc80-\udcff]+)/u;
/** On Latin-1 text: a well-formed multi-byte sequence, or else one byte above ASCII. */
const NON_ASCII_SEQUENCE =
  /(?:[\xc2-\xdf]|\xe0[\xa0-\xbf]|\xed[\x80-\x9f]|(?:[\xe1-\xec\xee\xef]|\xf0[\x90-\xbf]|[\xf1-\xf3][\x80-\xbf]|\xf4[\x80-\x8f])[\x80-\xbf])[\x80-\xbf]|[\x80-\xff]/g;

const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
const encoder = new TextEncoder();

/** Returns the text that `encodeText` turns into `byte`. */
export function decodeByte(byte: number): string {
  return String.fromCharCode(byte < FIRST_NON_ASCII_BYTE ? byte : ESCAPE_BASE + byte);
}

export function decodeText(bytes: Uint8Array): string {
  const text = decoder.decode(bytes);
  if (!text.includes('\ufffd')) return text;
  return Buffer.from(bytes)
    .toString('latin1')
    .replace(NON_ASCII_SEQUENCE, (sequence) =>
      sequence.length === 1
        ? decodeByte(sequence.charCodeAt(0))
        : decoder.decode(Buffer.from(sequence, 'latin1')),
    );
}

export function hasEscapedBytes(text: string): boolean {
  return ESCAPED_BYTES.test(text);
}

export function encodeText(text: string): Uint8Array {
  if (!hasEscapedBytes(text)) return encoder.encode(text);
  // Latin-1 keeps the low byte of each code unit.
  return concatenateBytes(
    text.split(ESCAPED_BYTES).map((piece, index) => Buffer.from(piece, index % 2 === 0 ? 'utf8' : 'latin1')),
  );
}

/** Returns a plain array, because `slice` of a `Buffer` does not copy. */
export function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const { buffer, byteOffset, length } = Buffer.concat(chunks);
  return new Uint8Array(buffer, byteOffset, length);
}
