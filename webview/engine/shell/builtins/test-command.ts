import type { Invocation } from '../command';
import { CommandError, USAGE_EXIT_CODE } from '../errors';
import { applyBinaryTest, applyUnaryTest, isBinaryOperator } from '../execution/conditions';
import type { Shell } from '../shell';

/** `test` and `[`. */
export function evaluateTest({ shell, name, args }: Invocation): number {
  if (name === '[' && args.at(-1) !== ']') throw new CommandError("missing `]'", USAGE_EXIT_CODE);
  return evaluateArguments(shell, name === '[' ? args.slice(0, -1) : args) ? 0 : 1;
}

/** As in POSIX, the number of arguments decides first, so that an operand may look like an operator. */
function evaluateArguments(shell: Shell, args: string[]): boolean {
  const [first = '', second = '', third = ''] = args;
  if (args.length <= 1) return first !== '';
  if (args.length === 2) return first === '!' ? second === '' : applyUnaryTest(shell, first, second);
  if (args.length === 3 && isBinaryOperator(second)) return applyBinaryTest(shell, first, second, third);

  for (const operator of ['-o', '-a']) {
    const index = findLogicalOperator(args, operator);
    if (index < 0) continue;
    const results = [args.slice(0, index), args.slice(index + 1)].map((side) =>
      evaluateArguments(shell, side),
    );
    return operator === '-o' ? results.includes(true) : !results.includes(false);
  }
  if (first === '!') return !evaluateArguments(shell, args.slice(1));
  if (first === '(' && args.at(-1) === ')') return evaluateArguments(shell, args.slice(1, -1));
  throw new CommandError('too many arguments', USAGE_EXIT_CODE);
}

/** Returns the index of the first `operator` that has two sides and is outside parentheses, or -1. */
function findLogicalOperator(args: string[], operator: string): number {
  let depth = 0;
  return args.findIndex((argument, index) => {
    if (argument === '(') depth += 1;
    if (argument === ')') depth -= 1;
    return argument === operator && depth === 0 && index > 0 && index < args.length - 1;
  });
}
