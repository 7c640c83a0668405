import type { Cell, Value } from '../../protocol/databases';
import { formatByteCount } from '../text/format';

export const MAX_PREVIEW_LENGTH = 36;
/** MySQL's longest decimal has 65 digits. */
const MAX_NUMBER_PREVIEW_LENGTH = 68;
const JSON_TOKEN = /"[^"\\]*(?:\\.[^"\\]*)*"|\{\s*\}|\[\s*\]|[{}[\],:]|[^\s{}[\],:"]+/g;

export function shortenText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;
}

function getBlobByteCount({ text, fullByteCount }: Value): number {
  return fullByteCount ?? text.length / 2;
}

/** Whether the preview of `cell` describes it, instead of showing its text. */
export function hasPlaceholderPreview(cell: Cell): boolean {
  return !cell || cell.type === 'blob' || cell.text === '';
}

/** One short line, for a grid. */
export function formatPreview(cell: Cell): string {
  if (!cell) return 'NULL';
  if (cell.type === 'blob') return `BLOB ${formatByteCount(getBlobByteCount(cell))}`;
  if (cell.type === 'number') return shortenText(cell.text, MAX_NUMBER_PREVIEW_LENGTH);
  // Quotes tell these two strings from NULL.
  if (cell.text === '' || cell.text === 'NULL') return `'${cell.text}'`;
  return shortenText(cell.text, MAX_PREVIEW_LENGTH).replace(/\r\n?|\n/g, '↵');
}

export function describeCellType(cell: Cell): string {
  if (!cell) return 'No value';
  if (cell.type === 'blob') return `Binary · ${formatByteCount(getBlobByteCount(cell))}`;
  if (cell.type === 'number') return 'Number';
  return cell.text === '' ? 'Empty text' : 'Text';
}

export function groupHexDigits(hexText: string): string {
  return hexText.replace(/..(?!$)/g, '$& ');
}

/**
 * Returns undefined unless `text` is a JSON object or array. It only adds white space, because parsing and printing
 * would round large numbers.
 */
export function indentJson(text: string): string | undefined {
  if (!isJsonContainer(text)) return undefined;
  let depth = 0;
  const startLine = (): string => `\n${'  '.repeat(depth)}`;
  let output = '';
  for (const [token] of text.matchAll(JSON_TOKEN)) {
    if (token === '{' || token === '[') {
      depth += 1;
      output += token + startLine();
    } else if (token === '}' || token === ']') {
      depth -= 1;
      output += startLine() + token;
    } else if (token === ',') output += token + startLine();
    else output += token === ':' ? ': ' : token;
  }
  return output;
}

function isJsonContainer(text: string): boolean {
  try {
    return JSON.parse(text) instanceof Object;
  } catch {
    return false;
  }
}
