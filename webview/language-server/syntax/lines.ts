import type { TextSpan } from './syntax-node';

/** Returns the line that holds `offset`, without its line break. */
export function getLineSpan(text: string, offset: number): TextSpan {
  const lengthAfter = text.slice(offset).search(/\r?\n|$/);
  return { start: text.slice(0, offset).lastIndexOf('\n') + 1, end: offset + lengthAfter };
}

export function getIndentation(text: string, offset: number): string {
  return /^[ \t]*/.exec(text.slice(getLineSpan(text, offset).start))?.[0] ?? '';
}

export function getLineBreak(text: string): string {
  return text.includes('\r\n') ? '\r\n' : '\n';
}
