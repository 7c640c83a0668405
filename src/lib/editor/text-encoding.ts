import { Buffer } from 'buffer';
import iconv from 'iconv-lite';
import type { Base64 } from '../../protocol/files';
import { encodeBytes, encodeText } from '../encoding/base64';
import { decodeInSlices } from '../encoding/base64-slices';
import { UndecodableFileError, UnencodableTextError } from './errors';

/** The encodings that the user can choose, by their iconv-lite names, each with the scripts that it covers. */
export const ENCODINGS = {
  'UTF-8': 'Unicode',
  'Windows-1252': 'Western European',
  'ISO-8859-1': 'Western European, Latin-1',
  'ISO-8859-15': 'Western European, Latin-9',
  'UTF-16LE': 'Unicode, as Windows saves it',
  'UTF-16BE': 'Unicode, big-endian',
  'Windows-1250': 'Central European',
  'ISO-8859-2': 'Central European, Latin-2',
  'Windows-1251': 'Cyrillic',
  'KOI8-R': 'Russian',
  'Windows-1253': 'Greek',
  'Windows-1254': 'Turkish',
  'Windows-1255': 'Hebrew',
  'Windows-1256': 'Arabic',
  Macintosh: 'Western European, classic Mac OS',
  Shift_JIS: 'Japanese',
  'EUC-JP': 'Japanese',
  GBK: 'Simplified Chinese',
  Big5: 'Traditional Chinese',
  'EUC-KR': 'Korean',
} as const;

export type Encoding = keyof typeof ENCODINGS;
export const DEFAULT_ENCODING: Encoding = 'UTF-8';

const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

/** Keeps a byte order mark. Throws unless encoding the result would give exactly `data` again. */
export async function decodeContent(data: Base64, encoding: Encoding): Promise<string> {
  if (encoding === 'UTF-8') return decodeUtf8(data);
  const content = iconv.decode(Buffer.from(data, 'base64'), encoding, { stripBOM: false });
  if (encodeWithIconv(content, encoding) !== data) throw new UndecodableFileError(encoding);
  return content;
}

/** Throws on a character that `encoding` lacks, where an encoder would write a replacement. */
export function encodeContent(content: string, encoding: Encoding): Base64 {
  const character = findUnencodableCharacter(content, encoding);
  if (character !== undefined) throw new UnencodableTextError(character, encoding);
  return encoding === 'UTF-8' ? encodeText(content) : encodeWithIconv(content, encoding);
}

/** iconv-lite declares its result as Node's `Buffer`, a type that the app does not have. */
function encodeWithIconv(content: string, encoding: Encoding): Base64 {
  return encodeBytes(iconv.encode(content, encoding) as Uint8Array);
}

function findUnencodableCharacter(content: string, encoding: Encoding): string | undefined {
  if (encoding === 'UTF-8') return LONE_SURROGATE_PATTERN.exec(content)?.[0];
  const isLossy = (text: string): boolean =>
    iconv.decode(iconv.encode(text, encoding), encoding, { stripBOM: false }) !== text;
  return isLossy(content) ? [...new Set(content)].find(isLossy) : undefined;
}

async function decodeUtf8(data: Base64): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  const parts: string[] = [];
  try {
    await decodeInSlices(data, (bytes) => parts.push(decoder.decode(bytes, { stream: true })));
    return parts.join('') + decoder.decode();
  } catch (error) {
    throw new UndecodableFileError('UTF-8', error);
  }
}
