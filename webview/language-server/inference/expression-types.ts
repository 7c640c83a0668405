import {
  getLiteralValue,
  getOperator,
  listArguments,
  listParameters,
  unwrapReference,
} from '../syntax/expressions';
import type { SyntaxNode } from '../syntax/syntax-node';
import { getIteratedType, getOffsetType } from '../types/iteration';
import {
  BOOL,
  createArray,
  createPrimitive,
  createShape,
  createUnion,
  FLOAT,
  INT,
  isPrimitive,
  NEVER,
  NULL,
  type PhpType,
  removePrimitives,
  STRING,
  UNKNOWN,
} from '../types/php-type';
import { limitTypeSize } from '../types/substitution';
import { resolveTypeKeyword } from '../types/type-keywords';
import { inferCallType, inferInstantiationType } from './calls';
import { ExpressionFlow } from './expression-flow';
import type { FileAnalysis } from './file-analysis';
import { getInstanceType, type MemberAccess, readMemberAccess, resolveMemberAccess } from './member-access';
import { getSymbolType, inferReturnType } from './symbol-types';

const FIXED_TYPES = new Map([
  ['integer', INT],
  ['float', FLOAT],
  ['null', NULL],
  ['string', STRING],
  ['encapsed_string', STRING],
  ['heredoc', STRING],
  ['nowdoc', STRING],
  ['throw_expression', NEVER],
]);

const ARITHMETIC_OPERATORS = ['+', '-', '*', '/', '**'];
const INTEGER_OPERATORS = ['%', '&', '|', '^', '<<', '>>', '<=>'];
const MAX_SHAPE_SIZE = 64;

/** Callers use `FileAnalysis.inferType`, which caches the result and bounds the recursion. */
export function inferExpressionType(analysis: FileAnalysis, node: SyntaxNode): PhpType {
  const [firstChild, secondChild] = node.children;
  const access = readMemberAccess(node);
  if (access) return inferAccessType(analysis, access);

  switch (node.type) {
    case 'variable_name':
      return applyFlow(analysis, node, node.text === '$this' ? analysis.getThisType(node) : undefined);
    case 'subscript_expression': {
      const type = getOffsetType(
        analysis.hierarchy,
        analysis.inferType(firstChild),
        getLiteralValue(secondChild),
      );
      return applyFlow(analysis, node, type);
    }
    case 'function_call_expression':
      return inferCallType(analysis, node);
    case 'object_creation_expression':
      return inferInstantiationType(analysis, node);
    case 'array_creation_expression':
      return limitTypeSize(inferArrayType(analysis, node.children));
    case 'anonymous_function':
    case 'arrow_function':
      return inferClosureType(analysis, node);
    case 'name':
    case 'qualified_name': {
      const constant = analysis.symbols.resolveName(analysis.getNameScope(node.start), 'constant', node.text);
      return constant?.kind === 'constant' ? getSymbolType(analysis, constant) : UNKNOWN;
    }
    case 'parenthesized_expression':
    case 'clone_expression':
    case 'error_suppression_expression':
    case 'assignment_expression':
    case 'reference_assignment_expression':
      return analysis.inferType(node.children.at(-1));
    case 'unary_op_expression':
    case 'update_expression':
      return getOperator(node) === '!' ? BOOL : analysis.inferType(node.getField('argument'));
    case 'binary_expression':
      return inferOperationType(analysis, node, getOperator(node));
    case 'augmented_assignment_expression':
      return inferOperationType(analysis, node, getOperator(node).slice(0, -1));
    case 'conditional_expression': {
      const body = node.getField('body');
      const thenType = body
        ? analysis.inferType(body)
        : removePrimitives(analysis.inferType(firstChild), 'null', 'false');
      return createUnion([thenType, analysis.inferType(node.getField('alternative'))]);
    }
    case 'match_expression':
      return createUnion(
        node.getField('body')?.children.map((arm) => analysis.inferType(arm.children.at(-1))) ?? [],
      );
    case 'cast_expression':
      return resolveTypeKeyword(firstChild?.text ?? '', []) ?? UNKNOWN;
    case 'boolean':
      return createPrimitive(node.text.toLowerCase());
    default:
      return FIXED_TYPES.get(node.type) ?? UNKNOWN;
  }
}

/** Applies the assignments to `node` and the conditions on it that precede it. A variable has no `declaredType`. */
function applyFlow(analysis: FileAnalysis, node: SyntaxNode, declaredType: PhpType | undefined): PhpType {
  return new ExpressionFlow(analysis, node.text, declaredType).getTypeAt(node);
}

function inferAccessType(analysis: FileAnalysis, access: MemberAccess): PhpType {
  const { node, receiver, group, name } = access;
  if (group === 'classConstant' && name === 'class') {
    return { kind: 'classString', instanceType: getInstanceType(analysis, receiver) };
  }
  if (group === 'method') {
    const returnType = inferCallType(analysis, node);
    // A getter is assumed to return the same value each time, so a condition on it narrows later calls.
    const isGetter = listArguments(node).length === 0 && returnType !== NEVER;
    return isGetter ? applyFlow(analysis, node, returnType) : returnType;
  }
  const types = resolveMemberAccess(analysis, access).members.map((member) =>
    getSymbolType(analysis, member),
  );
  const type = types.length > 0 ? createUnion(types) : UNKNOWN;
  return group === 'property' ? applyFlow(analysis, node, type) : type;
}

function inferArrayType(analysis: FileAnalysis, elements: SyntaxNode[]): PhpType {
  const entries = elements.map(({ children }, index) => {
    const keyNode = children.at(-2);
    const valueNode = children.at(-1);
    if (valueNode?.type === 'variadic_unpacking') {
      const spreadType = analysis.inferType(valueNode.children[0]);
      return {
        key: undefined,
        keyType: UNKNOWN,
        valueType: getIteratedType(analysis.hierarchy, spreadType, 'valueType'),
      };
    }
    return {
      key: keyNode ? getLiteralValue(keyNode) : String(index),
      keyType: keyNode ? analysis.inferType(keyNode) : INT,
      valueType: analysis.inferType(valueNode && unwrapReference(valueNode)),
    };
  });
  const shape = new Map(
    entries.flatMap(({ key, valueType }) => (key === undefined ? [] : [[key, valueType]])),
  );
  if (shape.size === entries.length && shape.size <= MAX_SHAPE_SIZE) return createShape(shape);
  return createArray(
    createUnion(entries.map(({ keyType }) => keyType)),
    createUnion(entries.map(({ valueType }) => valueType)),
  );
}

function inferClosureType(analysis: FileAnalysis, node: SyntaxNode): PhpType {
  const declaredType = analysis.resolveTypeAt(node, node.getField('return_type')?.text);
  const isVague = declaredType === UNKNOWN || declaredType.kind === 'array';
  return limitTypeSize({
    kind: 'callable',
    parameterTypes: listParameters(node).map((parameter) =>
      analysis.resolveTypeAt(node, parameter.getField('type')?.text),
    ),
    returnType: isVague ? inferReturnType(analysis, node) : declaredType,
  });
}

function inferOperationType(analysis: FileAnalysis, node: SyntaxNode, operator: string): PhpType {
  if (operator === '.') return STRING;
  if (operator === '|>') return UNKNOWN;
  if (INTEGER_OPERATORS.includes(operator)) return INT;
  if (operator !== '??' && !ARITHMETIC_OPERATORS.includes(operator)) return BOOL;

  const leftType = analysis.inferType(node.getField('left'));
  const rightType = analysis.inferType(node.getField('right'));
  if (operator === '??' || leftType.kind === 'array')
    return createUnion([removePrimitives(leftType, 'null'), rightType]);
  const isInteger = operator !== '/' && isPrimitive(leftType, 'int') && isPrimitive(rightType, 'int');
  return isInteger ? INT : createUnion([INT, FLOAT]);
}
