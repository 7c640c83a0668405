import type { Invocation } from '../command';

const CONTROL_SEQUENCE_INTRODUCER = '\x1b[';
const COLOR_CODES = { red: 31, green: 32, blue: 34, magenta: 35, cyan: 36 };
const COLOR_SEQUENCE = /\p{Cc}\[\d+m/gu;
const COLUMN_GAP = 2;

export type TextColor = keyof typeof COLOR_CODES;

export function colorText(text: string, color: TextColor): string {
  return `${CONTROL_SEQUENCE_INTRODUCER}${COLOR_CODES[color]}m${text}${CONTROL_SEQUENCE_INTRODUCER}0m`;
}

/** Moves the cursor home, then erases the screen and the scrollback. */
export async function clearScreen({ shell }: Invocation): Promise<number> {
  await shell.writeOutput(['H', '2J', '3J'].map((command) => CONTROL_SEQUENCE_INTRODUCER + command).join(''));
  return 0;
}

/** Returns rows of at most `lineWidth` characters in which `cells` run down equally wide columns. */
export function arrangeInColumns(cells: readonly string[], lineWidth: number): string[] {
  const getWidth = (cell: string): number => cell.replace(COLOR_SEQUENCE, '').length;
  const columnWidth = cells.reduce((width, cell) => Math.max(width, getWidth(cell)), 0) + COLUMN_GAP;
  const rowCount = Math.ceil(cells.length / Math.max(1, Math.floor((lineWidth + COLUMN_GAP) / columnWidth)));
  const rows = new Array<string>(rowCount).fill('');
  for (const [index, cell] of cells.entries())
    rows[index % rowCount] += cell + ' '.repeat(columnWidth - getWidth(cell));
  return rows.map((row) => row.trimEnd());
}
