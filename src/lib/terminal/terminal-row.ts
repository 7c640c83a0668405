import type { IBufferCell, IBufferLine } from '@xterm/headless';
import type { FileLink } from './file-links';

/** A number from 0 to 15 is an ANSI colour, which the theme decides. A string is a CSS colour. */
export type TerminalColor = number | string;

export interface SpanStyle {
  foreground?: TerminalColor;
  background?: TerminalColor;
  isDim: boolean;
  isUnderlined: boolean;
  isInverse: boolean;
}

export interface TerminalSpan extends SpanStyle {
  text: string;
  link?: FileLink;
}

const ANSI_COLOR_COUNT = 16;
const FIRST_GRAY_INDEX = 232;
const COLOR_CUBE_LEVELS = [0, 95, 135, 175, 215, 255];

/** Groups the cells of `line` into runs of one style, without the empty cells at its end. */
export function readSpans(line: IBufferLine): TerminalSpan[] {
  const cells = Array.from({ length: line.length }, (_, column) => line.getCell(column)).filter(
    (cell) => cell !== undefined,
  );
  const usedCells = cells.slice(0, cells.map((cell) => cell.getChars() !== '').lastIndexOf(true) + 1);

  const spans: TerminalSpan[] = [];
  // The second cell of a wide character has width 0.
  for (const cell of usedCells.filter((usedCell) => usedCell.getWidth() > 0)) {
    const style = readStyle(cell);
    const text = cell.getChars() || ' ';
    const lastSpan = spans.at(-1);
    if (lastSpan && hasStyle(lastSpan, style)) lastSpan.text += text;
    else spans.push({ ...style, text });
  }
  return spans;
}

function readStyle(cell: IBufferCell): SpanStyle {
  return {
    foreground: cell.isFgDefault() ? undefined : decodeColor(cell.getFgColor(), cell.isFgRGB()),
    background: cell.isBgDefault() ? undefined : decodeColor(cell.getBgColor(), cell.isBgRGB()),
    isDim: cell.isDim() !== 0,
    isUnderlined: cell.isUnderline() !== 0,
    isInverse: cell.isInverse() !== 0,
  };
}

function hasStyle(span: TerminalSpan, style: SpanStyle): boolean {
  return (Object.keys(style) as (keyof SpanStyle)[]).every((key) => span[key] === style[key]);
}

/** Follows xterm's 256-colour palette: 16 ANSI colours, a 6×6×6 cube, and 24 greys. */
function decodeColor(value: number, isRgb: boolean): TerminalColor {
  if (isRgb) return `#${value.toString(16).padStart(6, '0')}`;
  if (value < ANSI_COLOR_COUNT) return value;
  const channels = [36, 6, 1].map((divisor) =>
    value >= FIRST_GRAY_INDEX
      ? 8 + 10 * (value - FIRST_GRAY_INDEX)
      : COLOR_CUBE_LEVELS[Math.floor((value - ANSI_COLOR_COUNT) / divisor) % 6],
  );
  return `rgb(${channels.join(', ')})`;
}
