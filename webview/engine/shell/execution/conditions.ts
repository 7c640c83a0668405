// The operators that `test` and `[[ … ]]` share, and the evaluation of the latter.
import type { TestBinaryExpression, TestExpression } from 'unbash';
import type { FileStatus } from '../../../../src/protocol/files';
import { parseInteger } from '../command';
import { CommandError, USAGE_EXIT_CODE } from '../errors';
import { evaluateArithmeticText } from '../expansion/arithmetic';
import { joinFragments } from '../expansion/fields';
import { compilePattern } from '../expansion/patterns';
import { compileRegExp, translatePosixRegExp } from '../expansion/posix-regexp';
import { expandToPattern, expandToText, expandWord } from '../expansion/words';
import type { Shell } from '../shell';
import { findSystemCommand } from './command-lookup';

const SYSTEM_COMMAND_STATUS: FileStatus = { type: 'file', size: 1, modifiedAtMs: 0, mode: 0o555 };

const FILE_TESTS = new Map<string, (status: FileStatus) => boolean>([
  ['-e', () => true],
  ['-f', ({ type }) => type === 'file'],
  ['-d', ({ type }) => type === 'directory'],
  ['-L', ({ type }) => type === 'symlink'],
  ['-h', ({ type }) => type === 'symlink'],
  ['-s', ({ type, size }) => type === 'directory' || size > 0],
  ['-r', ({ mode }) => (mode & 0o400) !== 0],
  ['-w', ({ mode }) => (mode & 0o200) !== 0],
  ['-x', ({ mode }) => (mode & 0o100) !== 0],
  // A volume holds no devices, named pipes or sockets.
  ...['-b', '-c', '-p', '-S'].map((operator): [string, () => boolean] => [operator, () => false]),
]);

const INTEGER_TESTS = new Map<string, (left: number, right: number) => boolean>([
  ['-eq', (left, right) => left === right],
  ['-ne', (left, right) => left !== right],
  ['-lt', (left, right) => left < right],
  ['-le', (left, right) => left <= right],
  ['-gt', (left, right) => left > right],
  ['-ge', (left, right) => left >= right],
]);

const TEXT_TESTS = new Map<string, (left: string, right: string, shell: Shell) => boolean>([
  ['=', (left, right) => left === right],
  ['==', (left, right) => left === right],
  ['!=', (left, right) => left !== right],
  ['<', (left, right) => left < right],
  ['>', (left, right) => left > right],
  ['-nt', (left, right, shell) => getModificationTime(shell, left) > getModificationTime(shell, right)],
  ['-ot', (left, right, shell) => getModificationTime(shell, left) < getModificationTime(shell, right)],
]);

export function isBinaryOperator(operator: string): boolean {
  return INTEGER_TESTS.has(operator) || TEXT_TESTS.has(operator);
}

export function applyUnaryTest(shell: Shell, operator: string, operand: string): boolean {
  if (operator === '-z') return operand === '';
  if (operator === '-n') return operand !== '';
  if (operator === '-v') return shell.getValue(operand) !== undefined;
  if (operator === '-t') return shell.getTerminalSize(parseInteger(operand)) !== undefined;
  const testStatus = FILE_TESTS.get(operator);
  if (!testStatus) throw new CommandError(`${operator}: unary operator expected`, USAGE_EXIT_CODE);
  const status = findStatus(shell, operand, operator !== '-L' && operator !== '-h');
  return status !== undefined && testStatus(status);
}

export function applyBinaryTest(shell: Shell, left: string, operator: string, right: string): boolean {
  const result =
    INTEGER_TESTS.get(operator)?.(parseInteger(left), parseInteger(right)) ??
    TEXT_TESTS.get(operator)?.(left, right, shell);
  if (result === undefined) throw new CommandError(`${operator}: binary operator expected`, USAGE_EXIT_CODE);
  return result;
}

export async function evaluateTestExpression(shell: Shell, expression: TestExpression): Promise<boolean> {
  switch (expression.type) {
    case 'TestGroup':
      return evaluateTestExpression(shell, expression.expression);
    case 'TestNot':
      return (
        (await evaluateTestExpression(shell, expression.operand)) === (expression.negations.length % 2 === 0)
      );
    case 'TestUnary':
      return applyUnaryTest(shell, expression.operator, await expandToText(shell, expression.operand));
    case 'TestBinary':
      return evaluateComparison(shell, expression);
    case 'TestLogical': {
      const decidingResult = expression.operator === '||';
      for (const operand of expression.operands) {
        if ((await evaluateTestExpression(shell, operand)) === decidingResult) return decidingResult;
      }
      return !decidingResult;
    }
  }
}

async function evaluateComparison(
  shell: Shell,
  { left, operator, right }: TestBinaryExpression,
): Promise<boolean> {
  const leftText = await expandToText(shell, left);
  if (operator === '=~') {
    const source = joinFragments(await expandWord(shell, right), (text) =>
      text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'),
    );
    const match = compileRegExp(translatePosixRegExp(source, 'extended'), 'su').exec(leftText);
    shell.setValues(
      'BASH_REMATCH',
      Array.from(match ?? [], (group) => group ?? ''),
    );
    return match !== null;
  }
  if (['=', '==', '!='].includes(operator)) {
    return compilePattern(await expandToPattern(shell, right)).test(leftText) === (operator !== '!=');
  }

  const toOperand = async (text: string): Promise<string> =>
    INTEGER_TESTS.has(operator) ? String(await evaluateArithmeticText(shell, text)) : text;
  return applyBinaryTest(
    shell,
    await toOperand(leftText),
    operator,
    await toOperand(await expandToText(shell, right)),
  );
}

function findStatus(shell: Shell, path: string, followsLink: boolean): FileStatus | undefined {
  if (findSystemCommand(path)) return SYSTEM_COMMAND_STATUS;
  return path === '' ? undefined : shell.files.findEntry(shell.resolvePath(path), { followsLink })?.status;
}

function getModificationTime(shell: Shell, path: string): number {
  return findStatus(shell, path, true)?.modifiedAtMs ?? -Infinity;
}
