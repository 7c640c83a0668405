import { fromByteString, toByteString } from '../storage/bytes';
import { type ConfigValues, isFalseValue } from '../storage/config';
import type { AttributeValues } from './attributes';

const CARRIAGE_RETURN = 0x0d;

/** How a file's line endings differ between the work tree and the repository, which stores LF. */
export interface LineEndingRule {
  /** Whether the content decides if the file is text. */
  isAutomatic: boolean;
  usesCrlf: boolean;
}

/** Returns undefined for a file that is stored as it is. */
export function findLineEndingRule(
  { text, eol }: AttributeValues,
  config: ConfigValues,
): LineEndingRule | undefined {
  const autoCrlf = config.get('core.autocrlf') ?? 'false';
  const hasEol = eol === 'lf' || eol === 'crlf';
  if (text === false || (text === undefined && !hasEol && isFalseValue(autoCrlf))) return undefined;

  const isCrlfDefault = isFalseValue(autoCrlf) ? config.get('core.eol') === 'crlf' : autoCrlf !== 'input';
  return {
    isAutomatic: text === 'auto' || (text === undefined && !hasEol),
    usesCrlf: hasEol ? eol === 'crlf' : isCrlfDefault,
  };
}

/** As in Git, an automatic rule leaves alone a file whose staged version has CRLF. */
export function convertToRepository(
  content: Uint8Array,
  rule: LineEndingRule | undefined,
  readStagedContent: () => Uint8Array,
): Uint8Array {
  if (!rule || !content.includes(CARRIAGE_RETURN)) return content;
  const text = toByteString(content);
  if (rule.isAutomatic && (!isPlainText(text) || hasCrlfText(toByteString(readStagedContent()))))
    return content;
  return fromByteString(text.replaceAll('\r\n', '\n'));
}

export function convertToWorkTree(content: Uint8Array, rule: LineEndingRule | undefined): Uint8Array {
  if (!rule?.usesCrlf) return content;
  const text = toByteString(content);
  if (rule.isAutomatic && (text.includes('\r') || !isPlainText(text))) return content;
  return fromByteString(text.replace(/\r?\n/g, '\r\n'));
}

function hasCrlfText(text: string): boolean {
  return text.includes('\r\n') && isPlainText(text);
}

/** Git's test: no NUL, no lone CR, and at most one control character for every 128 printable ones. */
function isPlainText(text: string): boolean {
  if (/\0|\r(?!\n)/.test(text)) return false;
  const controlCount = text.replace(/[\t\n\r\f\b -~\x80-\xff]+/g, '').replaceAll('\x1b', '').length;
  return controlCount <= (text.length - controlCount) >> 7;
}
