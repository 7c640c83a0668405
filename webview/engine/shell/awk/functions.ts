import { applyFormat } from '../builtins/printing';
import { replaceOccurrences } from '../expansion/posix-regexp';
import {
  createAssignable,
  evaluateRegExp,
  type Expression,
  requireArray,
  requireAssignable,
} from './expression';
import type { Runtime } from './runtime';
import { toNumber, toText, type Value } from './values';

/** The first argument is `$0` in a call without any. */
type BuiltinFunction = (runtime: Runtime, first: Expression, ...others: Expression[]) => Value;

const EMPTY_TEXT: Expression = { evaluate: () => '' };

export const BUILTIN_FUNCTIONS = new Map<string, BuiltinFunction>([
  ['gsub', (runtime, ...args) => replaceMatches(runtime, Infinity, ...args)],
  ['index', (_runtime, text, part = EMPTY_TEXT) => evaluateText(text).indexOf(evaluateText(part)) + 1],
  ['int', (_runtime, number) => evaluateInteger(number)],
  ['length', getLength],
  ['match', findMatch],
  ['split', splitIntoArray],
  ['sprintf', (_runtime, ...args) => formatValues(args)],
  ['sqrt', (_runtime, number) => Math.sqrt(toNumber(number.evaluate()))],
  ['sub', (runtime, ...args) => replaceMatches(runtime, 1, ...args)],
  ['substr', (_runtime, ...args) => getSubstring(...args)],
  ['tolower', (_runtime, text) => evaluateText(text).toLowerCase()],
  ['toupper', (_runtime, text) => evaluateText(text).toUpperCase()],
]);

export function createField(runtime: Runtime, fieldNumber: Expression = { evaluate: () => 0 }): Expression {
  return createAssignable(() => {
    const number = evaluateInteger(fieldNumber);
    return { getValue: () => runtime.getField(number), setValue: (value) => runtime.setField(number, value) };
  });
}

export function evaluateText({ evaluate }: Expression): string {
  return toText(evaluate());
}

/** `printf` and `sprintf`. */
export function formatValues([format = EMPTY_TEXT, ...args]: Expression[]): string {
  return applyFormat(evaluateText(format), (conversion) => {
    const value = (args.shift() ?? EMPTY_TEXT).evaluate();
    if (conversion === 'c' && typeof value !== 'string') return String.fromCharCode(toNumber(value));
    if (conversion === 'c' || conversion === 's') return toText(value);
    return String(conversion === 'f' ? toNumber(value) : Math.trunc(toNumber(value)));
  });
}

function evaluateInteger({ evaluate }: Expression): number {
  return Math.trunc(toNumber(evaluate()));
}

function getLength(runtime: Runtime, subject: Expression): number {
  const { name = '' } = subject;
  return runtime.isArray(name) ? runtime.getArray(name).size : evaluateText(subject).length;
}

function getSubstring(text: Expression, position = EMPTY_TEXT, length?: Expression): string {
  const rest = evaluateText(text).slice(Math.max(0, evaluateInteger(position) - 1));
  return length ? rest.substring(0, evaluateInteger(length)) : rest;
}

function findMatch(
  runtime: Runtime,
  text: Expression,
  pattern = EMPTY_TEXT,
  groupArray?: Expression,
): number {
  const [match] = evaluateText(text).matchAll(evaluateRegExp(runtime, pattern));
  const position = match ? match.index + 1 : 0;
  runtime.setVariable('RSTART', position);
  runtime.setVariable('RLENGTH', match ? match[0].length : -1);
  const groups = Array.from(match ?? [], (group) => group ?? '');
  if (groupArray) fillArray(requireArray(runtime, groupArray), groups, 0);
  return position;
}

function splitIntoArray(
  runtime: Runtime,
  text: Expression,
  array = EMPTY_TEXT,
  separator?: Expression,
): number {
  const values = runtime.splitText(
    evaluateText(text),
    separator && (separator.regExp ?? evaluateText(separator)),
  );
  fillArray(requireArray(runtime, array), values, 1);
  return values.length;
}

function fillArray(array: Map<string, Value>, values: Value[], firstKey: number): void {
  array.clear();
  for (const [index, value] of values.entries()) array.set(String(firstKey + index), value);
}

/** Returns the number of replacements. In `replacement`, `&` stands for the match. */
function replaceMatches(
  runtime: Runtime,
  maxCount: number,
  pattern: Expression,
  replacement = EMPTY_TEXT,
  target = createField(runtime),
): number {
  const template = evaluateText(replacement);
  const { result, replacementCount } = replaceOccurrences(
    evaluateText(target),
    evaluateRegExp(runtime, pattern),
    [1, maxCount],
    ([match]) => template.replace(/\\([\\&])|&/g, (_token, escaped?: string) => escaped ?? match),
  );
  if (replacementCount > 0) requireAssignable(target)().setValue(result);
  return replacementCount;
}
