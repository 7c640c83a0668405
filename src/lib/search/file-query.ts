import type { TextPosition } from '../../protocol/editor';

export interface FileQuery {
  /** Empty when only a position was typed. */
  pattern: string;
  position?: TextPosition;
}

/** Reads "12" or "12:5". */
export function parsePosition(text: string): TextPosition | undefined {
  const [, line, column = '1'] = /^([1-9]\d*)(?::([1-9]\d*)?)?$/.exec(text.trim()) ?? [];
  return line === undefined ? undefined : { line: Number(line), column: Number(column) };
}

/** Reads "Cart", "Cart.php:12" or ":12". */
export function parseFileQuery(text: string): FileQuery {
  const [, pattern = '', positionText = ''] = /^(.*?)(?::([\d:]*))?$/s.exec(text.trim()) ?? [];
  return { pattern, position: parsePosition(positionText) };
}
