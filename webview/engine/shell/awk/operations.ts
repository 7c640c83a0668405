import { CommandError } from '../errors';
import { type Expression, requireAssignable } from './expression';
import { toNumber, type Value } from './values';

const ARITHMETIC_OPERATORS: Record<string, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '%': (left, right) => left % right,
  '^': (left, right) => left ** right,
};

export function createConstant(value: Value): Expression {
  return { evaluate: () => value };
}

export function createArithmetic(left: Expression, operator: string, right: Expression): Expression {
  return { evaluate: () => applyOperator(left.evaluate(), operator, right.evaluate()) };
}

/** `operator` is `=`, or one such as `+=`. */
export function createAssignment(target: Expression, operator: string, source: Expression): Expression {
  const getReference = requireAssignable(target);
  const evaluate = (): Value => {
    const sourceValue = source.evaluate();
    const { getValue, setValue } = getReference();
    const value = operator === '=' ? sourceValue : applyOperator(getValue(), operator.charAt(0), sourceValue);
    setValue(value);
    return value;
  };
  return { evaluate };
}

/** `operator` is `++` or `--`. */
export function createIncrement(
  target: Expression,
  operator: string,
  position: 'prefix' | 'postfix',
): Expression {
  const getReference = requireAssignable(target);
  const evaluate = (): number => {
    const { getValue, setValue } = getReference();
    const previousValue = toNumber(getValue());
    const value = applyOperator(previousValue, operator.charAt(0), 1);
    setValue(value);
    return position === 'prefix' ? value : previousValue;
  };
  return { evaluate };
}

function applyOperator(left: Value, operator: string, right: Value): number {
  if (toNumber(right) === 0 && '/%'.includes(operator)) throw new CommandError('division by zero');
  return ARITHMETIC_OPERATORS[operator]?.(toNumber(left), toNumber(right)) ?? NaN;
}
