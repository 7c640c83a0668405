import type { ArithmeticBinary, ArithmeticExpression, ArithmeticUnary } from 'unbash';
import { FatalError, UnsupportedSyntaxError } from '../errors';
import { parseSource, parseWords } from '../parse-source';
import type { Shell } from '../shell';
import { expandToText } from './words';

const INTEGER_BITS = 64;
/** A variable's value is itself an expression, which may name that variable. */
const MAX_REFERENCE_DEPTH = 64;

const BINARY_OPERATORS: Record<string, (left: bigint, right: bigint) => bigint | boolean> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / requireDivisor(right),
  '%': (left, right) => left % requireDivisor(right),
  '**': (left, right) => left ** right,
  '<<': (left, right) => left << right,
  '>>': (left, right) => left >> right,
  '&': (left, right) => left & right,
  '|': (left, right) => left | right,
  '^': (left, right) => left ^ right,
  '<': (left, right) => left < right,
  '<=': (left, right) => left <= right,
  '>': (left, right) => left > right,
  '>=': (left, right) => left >= right,
  '==': (left, right) => left === right,
  '!=': (left, right) => left !== right,
  '&&': (_left, right) => right !== 0n,
  '||': (_left, right) => right !== 0n,
  ',': (_left, right) => right,
};

export async function evaluateArithmetic(
  shell: Shell,
  expression: ArithmeticExpression | undefined,
  depth: number = 0,
): Promise<bigint> {
  switch (expression?.type) {
    case undefined:
      return 0n;
    case 'ArithmeticGroup':
      return evaluateArithmetic(shell, expression.expression, depth);
    case 'ArithmeticTernary': {
      const isTrue = (await evaluateArithmetic(shell, expression.test, depth)) !== 0n;
      return evaluateArithmetic(shell, isTrue ? expression.consequent : expression.alternate, depth);
    }
    case 'ArithmeticUnary':
      return evaluateUnary(shell, expression, depth);
    case 'ArithmeticBinary':
      return evaluateBinary(shell, expression, depth);
    case 'ArithmeticWord':
      return evaluateOperand(shell, expression.value, depth);
    case 'ArithmeticCommandExpansion':
      return evaluateOperand(shell, expression.text, depth);
  }
}

/** Evaluates text that has been expanded already, so a substitution in it is an error and does not run. */
export async function evaluateArithmeticText(shell: Shell, text: string, depth: number = 0): Promise<bigint> {
  const number = parseNumber(text.trim());
  if (number !== undefined) return number;
  const isEvaluable = depth < MAX_REFERENCE_DEPTH && !/[$`]/.test(text);
  const command = isEvaluable ? parseSource(`((${text}))`)[0]?.command : undefined;
  if (command?.type !== 'ArithmeticCommand') throw new FatalError(`${text}: not an integer expression`);
  return evaluateArithmetic(shell, command.expression, depth + 1);
}

async function evaluateOperand(shell: Shell, source: string, depth: number): Promise<bigint> {
  if (source === '') throw new FatalError('arithmetic syntax error: operand expected');
  const number = parseNumber(source);
  if (number !== undefined) return number;
  const [word] = parseWords(/^[A-Za-z_]/.test(source) ? `\${${source}}` : source);
  return evaluateArithmeticText(shell, word ? await expandToText(shell, word) : '', depth);
}

async function evaluateUnary(
  shell: Shell,
  { operator, operand, prefix }: ArithmeticUnary,
  depth: number,
): Promise<bigint> {
  const value = await evaluateArithmetic(shell, operand, depth);
  if (operator === '++' || operator === '--') {
    const newValue = assignNumber(shell, operand, operator === '++' ? value + 1n : value - 1n);
    return prefix ? newValue : value;
  }
  if (operator === '!') return BigInt(value === 0n);
  if (operator === '~') return ~value;
  return operator === '-' ? -value : value;
}

async function evaluateBinary(shell: Shell, expression: ArithmeticBinary, depth: number): Promise<bigint> {
  const { operator, left, right } = expression;
  if (operator === '=') return assignNumber(shell, left, await evaluateArithmetic(shell, right, depth));
  const applyOperator = BINARY_OPERATORS[operator];
  if (!applyOperator) {
    // What remains is a compound assignment, such as `+=`.
    const value = await evaluateBinary(shell, { ...expression, operator: operator.slice(0, -1) }, depth);
    return assignNumber(shell, left, value);
  }

  const leftValue = await evaluateArithmetic(shell, left, depth);
  if (operator === '&&' && leftValue === 0n) return 0n;
  if (operator === '||' && leftValue !== 0n) return 1n;
  const rightValue = await evaluateArithmetic(shell, right, depth);
  return BigInt.asIntN(INTEGER_BITS, BigInt(applyOperator(leftValue, rightValue)));
}

function assignNumber(shell: Shell, target: ArithmeticExpression, value: bigint): bigint {
  if (target.type !== 'ArithmeticWord' || !/^[A-Za-z_]\w*$/.test(target.value)) {
    throw new UnsupportedSyntaxError('arithmetic assignment to anything but a variable');
  }
  shell.setValues(target.value, [String(value)]);
  return value;
}

function parseNumber(text: string): bigint | undefined {
  if (/^0[0-7]*$/.test(text)) return BigInt(`0o${text}`);
  if (/^10#\d+$/.test(text)) return BigInt(text.slice('10#'.length));
  return /^(-?[1-9]\d*|0x[\da-f]+|)$/i.test(text) ? BigInt(text) : undefined;
}

function requireDivisor(divisor: bigint): bigint {
  if (divisor === 0n) throw new FatalError('division by 0');
  return divisor;
}
