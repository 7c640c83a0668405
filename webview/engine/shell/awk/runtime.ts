import { CommandError } from '../errors';
import { compileRegExp, translatePosixRegExp } from '../expansion/posix-regexp';
import { expandEscapes } from '../io/escapes';
import { assertBufferSize } from '../io/input';
import { parseInputValue, toNumber, toText, UNSET_VALUE, type Value } from './values';

export const SUBSCRIPT_SEPARATOR = '\x1c';
const DEFAULT_VARIABLES = { FS: ' ', OFS: ' ', ORS: '\n', NR: 0, FNR: 0, SUBSEP: SUBSCRIPT_SEPARATOR };

/** The state of a running awk program. */
export class Runtime {
  exitCode = 0;
  /** What the program has printed and the shell has yet to write, by path. */
  readonly pendingOutputs = new Map<string, { text: string; mode: 'truncate' | 'append' }>();
  private readonly variables = new Map<string, Value>(Object.entries(DEFAULT_VARIABLES));
  private readonly arrays = new Map<string, Map<string, Value>>();
  private readonly regExpsBySource = new Map<string, RegExp>();
  private record = '';
  private fields: Value[] = [];

  getVariable(name: string): Value {
    return name === 'NF' ? this.fields.length : (this.variables.get(name) ?? UNSET_VALUE);
  }

  setVariable(name: string, value: Value): void {
    if (name === 'NF') this.setFields(this.copyFields(toNumber(value)));
    else this.variables.set(name, value);
  }

  isArray(name: string): boolean {
    return this.arrays.has(name);
  }

  getArray(name: string): Map<string, Value> {
    const array = this.arrays.get(name) ?? new Map<string, Value>();
    this.arrays.set(name, array);
    return array;
  }

  /** Field 0 is the whole record. */
  getField(fieldNumber: number): Value {
    if (fieldNumber < 0) throw new CommandError(`there is no field ${fieldNumber}`);
    return fieldNumber === 0 ? parseInputValue(this.record) : (this.fields[fieldNumber - 1] ?? '');
  }

  setField(fieldNumber: number, value: Value): void {
    if (fieldNumber === 0) {
      this.record = toText(value);
      this.fields = this.splitText(this.record);
      return;
    }
    const fields = this.copyFields(Math.max(fieldNumber, this.fields.length));
    fields[fieldNumber - 1] = value;
    this.setFields(fields);
  }

  /** A space stands for any run of blanks, another character for itself, and a longer text for a regular expression. */
  splitText(text: string, separator: string | RegExp = toText(this.getVariable('FS'))): Value[] {
    if (text === '') return [];
    if (separator === ' ') return (text.match(/[^ \t\n]+/g) ?? []).map(parseInputValue);
    const isRegExpSource = typeof separator === 'string' && separator.length > 1;
    const delimiter = isRegExpSource ? this.getRegExp(separator) : separator;
    return (typeof delimiter === 'string' ? text.split(delimiter) : splitAtMatches(text, delimiter)).map(
      parseInputValue,
    );
  }

  /** The result has the flag `g`. */
  getRegExp(source: string): RegExp {
    const regExp =
      this.regExpsBySource.get(source) ??
      compileRegExp(translatePosixRegExp(expandEscapes(source, 'regExp'), 'awk'), 'gsu');
    this.regExpsBySource.set(source, regExp);
    return regExp;
  }

  printText(text: string, path: string = '/dev/stdout', mode: 'truncate' | 'append' = 'append'): void {
    const output = this.pendingOutputs.get(path) ?? { text: '', mode };
    output.text += text;
    assertBufferSize(output.text.length);
    this.pendingOutputs.set(path, output);
  }

  private copyFields(fieldCount: number): Value[] {
    return Array.from({ length: fieldCount }, (_, index) => this.fields[index] ?? '');
  }

  private setFields(fields: Value[]): void {
    this.fields = fields;
    this.record = fields.map(toText).join(toText(this.getVariable('OFS')));
  }
}

/** `String.split` would also return the groups of `delimiter`, and split at its empty matches. */
function splitAtMatches(text: string, delimiter: RegExp): string[] {
  const pieces: string[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(delimiter)) {
    if (match[0] === '') continue;
    pieces.push(text.slice(startIndex, match.index));
    startIndex = match.index + match[0].length;
  }
  return [...pieces, text.slice(startIndex)];
}
