import { getCalledFunctionName } from '../syntax/expressions';
import type { SyntaxNode } from '../syntax/syntax-node';
import { getDeclaredType } from '../types/declared-types';
import { NEVER } from '../types/php-type';
import { resolveCallees } from './calls';
import type { FileAnalysis } from './file-analysis';

const JUMP_TYPES = new Set([
  'return_statement',
  'break_statement',
  'continue_statement',
  'exit_statement',
  'throw_expression',
]);

/** Each of these ends as its last child does. */
const SEQUENCE_TYPES = new Set([
  'compound_statement',
  'colon_block',
  'expression_statement',
  'else_clause',
  'else_if_clause',
  'catch_clause',
  'case_statement',
  'default_statement',
]);

/** Whether the code after `node` is never reached through it. */
export function isTerminating(analysis: FileAnalysis, node: SyntaxNode | undefined): boolean {
  if (!node) return false;
  if (JUMP_TYPES.has(node.type) || ['die', 'exit'].includes(getCalledFunctionName(node))) return true;
  if (SEQUENCE_TYPES.has(node.type)) return isTerminating(analysis, node.children.at(-1));
  if (node.type === 'if_statement') {
    const branches = node.children.filter(({ field }) => field !== 'condition');
    return (
      Boolean(node.findChild('else_clause')) && branches.every((branch) => isTerminating(analysis, branch))
    );
  }
  const [callable] = node.getField('arguments') ? resolveCallees(analysis, node).callables : [];
  return callable !== undefined && getDeclaredType(analysis.hierarchy, callable) === NEVER;
}

export function isMultiwayBranch({ type }: SyntaxNode): boolean {
  return type === 'switch_statement' || type === 'match_expression';
}

/** Returns the tests that lead into an arm of `match`, or into a `case` together with the empty cases above it. */
export function listArmConditions(condition: SyntaxNode): SyntaxNode[] {
  if (condition.type === 'match_condition_list') return condition.children;
  let tests: SyntaxNode[] = [];
  for (const { children } of condition.parent?.parent?.children ?? []) {
    tests.push(...children.slice(0, 1));
    if (children[0] === condition) break;
    if (children.length > 1) tests = [];
  }
  return tests;
}
