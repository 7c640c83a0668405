import type { Text } from '@codemirror/state';
import type { TextPosition } from '../../src/protocol/editor';

/** A position past the end of its line or of the text is moved to that end. */
export function toOffset(text: Text, { line, column }: TextPosition): number {
  const { from, to } = text.line(Math.min(Math.max(line, 1), text.lines));
  return Math.min(from + Math.max(column, 1) - 1, to);
}

export function toPosition(text: Text, offset: number): TextPosition {
  const { number, from } = text.lineAt(offset);
  return { line: number, column: offset - from + 1 };
}
