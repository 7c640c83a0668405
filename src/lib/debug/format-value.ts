import { formatByteCount } from '../text/format';
import type { Property } from './dbgp/property';

export interface FormattedValue {
  text: string;
  /** The syntax colour of the text. */
  token: 'string' | 'number' | 'keyword' | 'type' | 'comment';
}

const REPLACEMENT_CHARACTER = '\ufffd';
const NAMED_ESCAPES: Record<string, string> = { '\n': '\\n', '\r': '\\r', '\t': '\\t' };
const CONTROL_CHARACTER_PATTERN = /[^ -~\u00a0-\uffff]/g;
const UNPRINTABLE_BYTE_PATTERN = /[^ -~]/g;

/** Returns the value on one line. */
export function formatValue(property: Property): FormattedValue {
  const { type, content, className, isEnum, childCount, children } = property;
  switch (type) {
    case 'string':
      return { text: formatStringLiteral(property), token: 'string' };
    case 'int':
    case 'float':
      return { text: content.toString(), token: 'number' };
    case 'bool':
      return { text: String(content.toString() === '1'), token: 'keyword' };
    case 'null':
      return { text: 'null', token: 'keyword' };
    case 'array':
      return { text: `array(${childCount})`, token: 'type' };
    case 'object': {
      const shortName = removeNamespace(className);
      const caseName = isEnum ? children?.[0]?.content.toString() : undefined;
      return { text: caseName === undefined ? shortName : `${shortName}::${caseName}`, token: 'type' };
    }
    case 'uninitialized':
      return { text: 'not set', token: 'comment' };
    default:
      return { text: content.toString() || type, token: 'comment' };
  }
}

/** Returns a string's text with its line breaks. A string that is not UTF-8 is shown as escaped bytes. */
export function decodeString(property: Property): { text: string; isBinary: boolean } {
  const decodedText = property.content.toString('utf8');
  // The engine cuts a long string at a byte, which may be inside a character.
  const text = isTruncated(property) ? decodedText.replace(/\ufffd{1,3}$/, '') : decodedText;
  if (!text.includes(REPLACEMENT_CHARACTER) && !text.includes('\0')) return { text, isBinary: false };
  return {
    text: property.content.toString('latin1').replace(UNPRINTABLE_BYTE_PATTERN, escapeCharacter),
    isBinary: true,
  };
}

export function isTruncated({ content, byteCount }: Property): boolean {
  return content.length < byteCount;
}

export function escapeControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTER_PATTERN, escapeCharacter);
}

export function removeNamespace(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.lastIndexOf('\\') + 1);
}

/** As in PHP, double quotes mean that the text holds escapes. */
function formatStringLiteral(property: Property): string {
  const { text, isBinary } = decodeString(property);
  const escapedText = escapeControlCharacters(text);
  const quote = isBinary || escapedText !== text ? '"' : "'";
  return isTruncated(property)
    ? `${formatByteCount(property.byteCount)} ${quote}${escapedText}…`
    : quote + escapedText + quote;
}

function escapeCharacter(character: string): string {
  return NAMED_ESCAPES[character] ?? `\\x${character.charCodeAt(0).toString(16).padStart(2, '0')}`;
}
