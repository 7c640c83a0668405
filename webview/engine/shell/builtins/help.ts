import { PROGRAM_BY_COMMAND_NAME } from '../../../../src/protocol/commands';
import { BUFFERED_UTILITY_NAMES, BUILTIN_NAMES, UTILITY_NAMES } from '../../../../src/protocol/shell';
import { type Invocation, printLines } from '../command';
import { arrangeInColumns } from '../utilities/terminal-text';

const DEFAULT_COLUMN_COUNT = 80;

export function printHelp({ shell }: Invocation): Promise<number> {
  const columnCount = shell.getTerminalSize()?.columnCount ?? DEFAULT_COLUMN_COUNT;
  const sections = {
    Programs: [...PROGRAM_BY_COMMAND_NAME.keys(), 'vendor/bin/…', './script'],
    Utilities: [...UTILITY_NAMES, ...BUFFERED_UTILITY_NAMES].sort(),
    'Built in': BUILTIN_NAMES,
    Syntax: [
      'a | b',
      'a && b',
      'a || b',
      'a; b',
      'a > file',
      'a < file',
      '$name',
      '$(a)',
      '*.php',
      'if',
      'for',
      'while',
    ],
  };
  const lines = Object.entries(sections).flatMap(([title, names]) => [
    '',
    `${title}:`,
    ...arrangeInColumns(names, columnCount - 2).map((row) => `  ${row}`),
  ]);
  return printLines(shell, lines.slice(1));
}
