import { CommandError } from '../errors';
import type { Runtime } from './runtime';
import { toText, type Value } from './values';

/** A variable, an array element or a field. */
export interface Reference {
  getValue: () => Value;
  setValue: (value: Value) => void;
}

export interface Expression {
  evaluate: () => Value;
  /** Present when the expression can be assigned. It evaluates the subscript or the field number. */
  getReference?: () => Reference;
  /** Present for a bare name, which may be that of an array. */
  name?: string;
  /** Present for a regular expression literal. */
  regExp?: RegExp;
  /** Present for a list in parentheses. */
  items?: Expression[];
  /** Present for `key in array`. */
  membership?: { key: Expression; array: Map<string, Value> };
}

export function createAssignable(getReference: () => Reference): Expression {
  return { getReference, evaluate: () => getReference().getValue() };
}

export function requireAssignable({ getReference }: Expression): () => Reference {
  if (!getReference) throw new CommandError('only a variable, an array element or a field can be assigned');
  return getReference;
}

export function requireArray(runtime: Runtime, { name }: Expression): Map<string, Value> {
  if (name === undefined) throw new CommandError('the name of an array is expected');
  return runtime.getArray(name);
}

export function evaluateRegExp(runtime: Runtime, { regExp, evaluate }: Expression): RegExp {
  return regExp ?? runtime.getRegExp(toText(evaluate()));
}
