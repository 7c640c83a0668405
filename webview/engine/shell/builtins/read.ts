import { STDERR_HANDLE } from '../../../../src/protocol/engine';
import type { Invocation } from '../command';
import { createDelimiterRegExp } from '../expansion/fields';
import { unescapePattern } from '../expansion/patterns';
import { findInputTerminal } from '../io/terminal';
import { parseArguments } from '../options';

/** Reads one line into variables. Returns 1 when the input ends before the line does. */
export async function readVariables({ shell, args }: Invocation): Promise<number> {
  const { options, operands: names } = parseArguments(args, 'r s a= d= p=');
  const delimiter = (options.get('d')?.at(-1) ?? '\n').charAt(0) || '\0';
  const terminal = findInputTerminal(shell);
  const hidingTerminal = options.has('s') ? terminal : undefined;

  hidingTerminal?.setMode({ ...hidingTerminal.mode, isEchoEnabled: false });
  if (terminal) await shell.writeOutput(options.get('p')?.at(-1) ?? '', STDERR_HANDLE);
  const rawLine = await shell.stdin
    .readLine(shell.signal, delimiter.charCodeAt(0))
    .finally(() => hidingTerminal?.setMode(hidingTerminal.mode));

  const isComplete = rawLine.endsWith(delimiter);
  const text = isComplete ? rawLine.slice(0, -1) : rawLine;
  const line = options.has('r') ? text : unescapePattern(text);
  const arrayName = options.get('a')?.at(-1);
  if (arrayName) {
    shell.setValues(arrayName, splitLine(line, shell.fieldSeparators, Infinity));
  } else if (names.length === 0) {
    shell.setValues('REPLY', [line]);
  } else {
    const fields = splitLine(line, shell.fieldSeparators, names.length);
    for (const [index, name] of names.entries()) shell.setValues(name, [fields[index] ?? '']);
  }
  return isComplete ? 0 : 1;
}

/** The last of `maxFieldCount` fields takes the rest of the line. */
function splitLine(line: string, separators: string, maxFieldCount: number): string[] {
  const space = `[${separators.replace(/\S/g, '')}]`;
  const delimiter = createDelimiterRegExp(separators);
  const fields: string[] = [];
  let rest = line.replace(new RegExp(`^${space}+|${space}+$`, 'g'), '');
  while (rest !== '') {
    const match = fields.length < maxFieldCount - 1 ? delimiter.exec(rest) : null;
    fields.push(rest.slice(0, match?.index));
    rest = match ? rest.slice(match.index + match[0].length) : '';
  }
  return fields;
}
