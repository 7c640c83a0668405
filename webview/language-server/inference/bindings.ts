import { findTags, parseDocComment } from '../phpdoc/doc-comment';
import { getLiteralValue, listArguments, listParameters, unwrapReference } from '../syntax/expressions';
import type { SyntaxNode } from '../syntax/syntax-node';
import { getDeclaration, getParameterType } from '../types/declared-types';
import { getIteratedType, getOffsetType } from '../types/iteration';
import {
  createArray,
  createUnion,
  INT,
  listAlternatives,
  mapAlternatives,
  NEVER,
  type PhpType,
  UNKNOWN,
} from '../types/php-type';
import { limitTypeSize } from '../types/substitution';
import { findParameterIndex, getExpectedArgumentType, resolveCallees } from './calls';
import type { FileAnalysis } from './file-analysis';

// In this file, `subject` is the source text of the variable or other expression whose type is traced.

/** These take an array by reference, and add no element to it. */
const TYPE_PRESERVING_FUNCTION_PATTERN = /^([a-z]*sort|shuffle|reset|end|next|prev|array_(pop|shift))$/;

/** Returns the type of the variable that `parameter` declares. */
export function inferParameterType(
  analysis: FileAnalysis,
  functionNode: SyntaxNode,
  parameter: SyntaxNode,
): PhpType {
  const index = listParameters(functionNode).indexOf(parameter);
  const callable = analysis.findCallable(functionNode);
  const type = callable
    ? getParameterType(analysis.hierarchy, callable, index)
    : analysis.resolveTypeAt(parameter, parameter.getField('type')?.text);
  if (parameter.type === 'variadic_parameter') return createArray(INT, type);
  if (functionNode.parent?.type !== 'argument' || (type !== UNKNOWN && type.kind !== 'array')) return type;

  const expectedTypes = listAlternatives(getExpectedArgumentType(analysis, functionNode.parent))
    .flatMap((expected) =>
      expected.kind === 'callable' ? expected.parameterTypes.slice(index, index + 1) : [],
    )
    .filter((expected) => expected !== UNKNOWN);
  return expectedTypes.length > 0 ? createUnion(expectedTypes) : type;
}

/** Returns the type that a `@var` comment before `node` gives to `subject`, or to no variable when `subject` is '$'. */
export function findAnnotatedType(
  analysis: FileAnalysis,
  node: SyntaxNode,
  subject: string,
): PhpType | undefined {
  const tag = node.leadingComments
    ?.map(({ start, end }) => node.source.slice(start, end))
    .filter((comment) => comment.includes('var'))
    .flatMap((comment) => findTags(parseDocComment(comment), 'var'))
    .find(({ variableName }) => `$${variableName}` === subject);
  // `@var $name Type` is an older order that is still common.
  return tag && analysis.resolveTypeAt(node, tag.type || tag.description);
}

/** Returns the type that `node` itself stores in `subject`, or undefined when it stores nothing there. */
export function findBoundType(
  analysis: FileAnalysis,
  node: SyntaxNode,
  subject: string,
): PhpType | undefined {
  const [firstChild, secondChild] = node.children;
  if (node.type.endsWith('assignment_expression') && firstChild && node.parent) {
    const { parent } = node;
    const type = matchPattern(
      analysis,
      firstChild,
      subject,
      () => findAnnotatedType(analysis, parent, '$') ?? analysis.inferType(node),
    );
    return type && (findAnnotatedType(analysis, parent, subject) ?? type);
  }
  if (node.type === 'catch_clause' && secondChild?.text === subject) {
    return analysis.resolveTypeAt(node, firstChild?.text);
  }
  const outlivesCall = node.type === 'global_declaration' || node.type === 'static_variable_declaration';
  if (outlivesCall && node.children.some(({ text }) => text === subject))
    return findAnnotatedType(analysis, node, subject) ?? UNKNOWN;
  if (node.type !== 'foreach_statement' || !secondChild) return undefined;

  const [keyTarget, valueTarget] =
    secondChild.type === 'pair' ? secondChild.children : [undefined, secondChild];
  const matchTarget = (target: SyntaxNode | undefined, part: 'keyType' | 'valueType'): PhpType | undefined =>
    target &&
    matchPattern(analysis, target, subject, () =>
      getIteratedType(analysis.hierarchy, analysis.inferType(firstChild), part),
    );
  const type = matchTarget(keyTarget, 'keyType') ?? matchTarget(valueTarget, 'valueType');
  return type && (findAnnotatedType(analysis, node, subject) ?? (type === NEVER ? UNKNOWN : type));
}

/** Whether `call` can store a value of any type in `subject`. */
export function isPassedByReference(analysis: FileAnalysis, call: SyntaxNode, subject: string): boolean {
  const callArguments = listArguments(call);
  const argumentIndex = callArguments.findIndex(({ value }) => value?.text === subject);
  const [callable] = argumentIndex < 0 ? [] : resolveCallees(analysis, call).callables;
  if (!callable || TYPE_PRESERVING_FUNCTION_PATTERN.test(callable.name)) return false;
  const parameterIndex = findParameterIndex(callable, callArguments[argumentIndex]?.name, argumentIndex);
  return getDeclaration(callable).parameters?.[parameterIndex]?.isByReference ?? false;
}

/** Returns the type of `subject` after `node`, when that is `subject[…] = value`. */
export function findTypeAfterElementWrite(
  analysis: FileAnalysis,
  node: SyntaxNode,
  subject: string,
  previousType: PhpType,
): PhpType | undefined {
  if (node.type !== 'assignment_expression') return undefined;
  let dimensionCount = 0;
  let target = node.children[0];
  for (; target?.type === 'subscript_expression' && target.text !== subject; target = target.children[0]) {
    dimensionCount += 1;
  }
  if (dimensionCount === 0 || target?.text !== subject) return undefined;

  let addedType = analysis.inferType(node);
  for (let dimension = 1; dimension < dimensionCount; dimension += 1)
    addedType = createArray(UNKNOWN, addedType);
  const containerType = previousType === NEVER ? createArray(UNKNOWN, NEVER) : previousType;
  return mapAlternatives(containerType, (type) =>
    type.kind === 'array'
      ? limitTypeSize(createArray(UNKNOWN, createUnion([type.valueType, addedType])))
      : type,
  );
}

/** `pattern` is the target of an assignment, which may destructure. The value's type is inferred only on a match. */
function matchPattern(
  analysis: FileAnalysis,
  pattern: SyntaxNode,
  subject: string,
  getValueType: () => PhpType,
): PhpType | undefined {
  if (pattern.type !== 'list_literal')
    return unwrapReference(pattern).text === subject ? getValueType() : undefined;

  const tokens = pattern.children;
  let position = 0;
  for (const [index, token] of tokens.entries()) {
    if (token.type === ',') position += 1;
    if (tokens[index + 1]?.type === '=>') continue;
    const key = tokens[index - 1]?.type === '=>' ? getLiteralValue(tokens[index - 2]) : String(position);
    const type = matchPattern(analysis, token, subject, () =>
      getOffsetType(analysis.hierarchy, getValueType(), key),
    );
    if (type) return type;
  }
  return undefined;
}
