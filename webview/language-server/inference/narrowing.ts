import { findTags, getDocComment } from '../phpdoc/doc-comment';
import { getCalledFunctionName, getOperator, listArguments } from '../syntax/expressions';
import type { SyntaxNode } from '../syntax/syntax-node';
import type { ClassHierarchy } from '../types/class-hierarchy';
import { getDeclaration, resolveSymbolType } from '../types/declared-types';
import { listObjectTypes } from '../types/members';
import {
  createPrimitive,
  createUnion,
  listAlternatives,
  mapAlternatives,
  type PhpType,
  removePrimitives,
} from '../types/php-type';
import { isAssignable } from '../types/template-inference';
import { resolveTypeKeyword } from '../types/type-keywords';
import { applyArguments, findParameterIndex, resolveCallees } from './calls';
import type { FileAnalysis } from './file-analysis';
import { getInstanceType } from './member-access';

/** The type of an expression after each outcome of a condition. */
export interface TypeSplit {
  whenTrue: PhpType;
  whenFalse: PhpType;
}

const TYPE_CHECK_PATTERN = /^is_(null|string|int|float|bool|array|object|callable|scalar)$/;

export function negateSplit({ whenTrue, whenFalse }: TypeSplit): TypeSplit {
  return { whenTrue: whenFalse, whenFalse: whenTrue };
}

/** Splits the `type` of the expression `subject` by a condition that has no `&&`, `||` or `!`. */
export function splitByTest(
  analysis: FileAnalysis,
  test: SyntaxNode,
  subject: string,
  type: PhpType,
): TypeSplit {
  const { hierarchy } = analysis;
  const left = test.getField('left');
  const right = test.getField('right');
  const operator = test.type === 'binary_expression' ? getOperator(test) : '';
  const truthinessSplit = { whenTrue: removePrimitives(type, 'null', 'false'), whenFalse: type };

  if (evaluatesTo(test, subject)) return truthinessSplit;
  if (operator === 'instanceof' && evaluatesTo(left, subject)) {
    return splitByType(hierarchy, type, getInstanceType(analysis, right));
  }
  if (/^[=!]==?$/.test(operator)) {
    const operand = evaluatesTo(left, subject) ? right : evaluatesTo(right, subject) ? left : undefined;
    if (operand?.type === 'null' || operand?.type === 'boolean') {
      const split = splitByType(hierarchy, type, createPrimitive(operand.text.toLowerCase()));
      return operator.startsWith('!') ? negateSplit(split) : split;
    }
  }
  if (listArguments(test).some(({ value }) => evaluatesTo(value, subject))) {
    const functionName = getCalledFunctionName(test);
    if (functionName === 'isset') return truthinessSplit;
    if (functionName === 'empty') return negateSplit(truthinessSplit);
    const checkedType = resolveTypeKeyword(TYPE_CHECK_PATTERN.exec(functionName)?.[1] ?? '', []);
    if (checkedType) return splitByType(hierarchy, type, checkedType);
    return { whenTrue: applyAssertTags(analysis, test, 'assert-if-true', subject, type), whenFalse: type };
  }
  return { whenTrue: type, whenFalse: type };
}

/** Narrows `type` by the callee's `@phpstan-assert` tags, which is how `assertInstanceOf` takes effect. */
export function applyAssertTags(
  analysis: FileAnalysis,
  call: SyntaxNode,
  tagName: string,
  subject: string,
  type: PhpType,
): PhpType {
  const callArguments = listArguments(call);
  const argumentIndex = callArguments.findIndex(({ value }) => evaluatesTo(value, subject));
  const [callable] = argumentIndex < 0 ? [] : resolveCallees(analysis, call).callables;
  if (!callable) return type;

  const declaration = getDeclaration(callable);
  const parameterIndex = findParameterIndex(callable, callArguments[argumentIndex]?.name, argumentIndex);
  const parameterName = declaration.parameters?.[parameterIndex]?.name;
  const tag = findTags(getDocComment(declaration), tagName).find(
    ({ variableName }) => variableName === parameterName,
  );
  if (!tag) return type;

  const declaredType = resolveSymbolType(analysis.hierarchy, callable, tag.type.replace(/^[!=]+/, ''));
  const split = splitByType(
    analysis.hierarchy,
    type,
    applyArguments(analysis, callable, callArguments, declaredType),
  );
  return tag.type.startsWith('!') ? split.whenFalse : split.whenTrue;
}

/** Drops each class whose supertype is also present, which undoes the narrowing of a finished branch. */
export function mergeBranches(hierarchy: ClassHierarchy, types: PhpType[]): PhpType {
  const alternatives = listAlternatives(createUnion(types));
  const isCovered = (type: PhpType): boolean =>
    type.kind === 'intersection'
      ? type.members.some((member) => alternatives.includes(member))
      : alternatives.some(
          (other) =>
            type.kind === 'object' &&
            other.kind === 'object' &&
            other.className !== type.className &&
            hierarchy.isSubtype(type.className, other.className),
        );
  return createUnion(alternatives.filter((type) => !isCovered(type)));
}

/** Whether the value of `node` is that of `subject`, as in `($subject = f())`. */
function evaluatesTo(node: SyntaxNode | undefined, subject: string): boolean {
  const isWrapper = node?.type === 'parenthesized_expression' || node?.type === 'assignment_expression';
  return isWrapper ? evaluatesTo(node.children[0], subject) : node?.text === subject;
}

function splitByType(hierarchy: ClassHierarchy, type: PhpType, testedType: PhpType): TypeSplit {
  if (listAlternatives(testedType).some(({ kind }) => kind === 'unknown'))
    return { whenTrue: type, whenFalse: type };
  const alternatives = listAlternatives(type);
  const isMatch = (alternative: PhpType): boolean =>
    listAlternatives(testedType).some((target) => isAssignable(hierarchy, alternative, target));
  return {
    whenTrue: mapAlternatives(testedType, (target) => narrowTo(hierarchy, alternatives, target)),
    whenFalse: createUnion(alternatives.filter((alternative) => !isMatch(alternative))),
  };
}

function narrowTo(hierarchy: ClassHierarchy, alternatives: PhpType[], target: PhpType): PhpType {
  const subtypes = alternatives.filter((type) => isAssignable(hierarchy, type, target));
  const hasSupertype = alternatives.some(
    (type) => !subtypes.includes(type) && (type.kind === 'unknown' || isAssignable(hierarchy, target, type)),
  );
  if (hasSupertype) return target;
  if (subtypes.length > 0) return createUnion(subtypes);
  // An object that also implements an unrelated interface has the members of both.
  const objects =
    target.kind === 'object' ? alternatives.filter((type) => listObjectTypes(type).length > 0) : [];
  return objects.length === 1 ? { kind: 'intersection', members: [target, ...objects] } : target;
}
