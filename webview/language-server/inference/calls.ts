import { CONSTRUCTOR_NAME } from '../declarations/declaration';
import { type CallArgument, listArguments } from '../syntax/expressions';
import { CLOSURE_TYPES, NAME_TYPES } from '../syntax/node-types';
import type { SyntaxNode } from '../syntax/syntax-node';
import {
  type Callable,
  createSymbolScope,
  getDeclaration,
  getParameterType,
  isMember,
} from '../types/declared-types';
import { findMembers } from '../types/members';
import { createObject, createUnion, mapAlternatives, NEVER, type PhpType, UNKNOWN } from '../types/php-type';
import { substituteType, type TemplateBindings } from '../types/substitution';
import { evaluateConditions, matchTemplates } from '../types/template-inference';
import { resolveTypeKeyword } from '../types/type-keywords';
import { createClassScope, listTemplateParameters, type TemplateParameter } from '../types/type-scope';
import type { FileAnalysis } from './file-analysis';
import { getInstanceType, readMemberAccess, resolveMember, resolveMemberAccess } from './member-access';
import { getSymbolType } from './symbol-types';

export interface CalleeResolution {
  callables: Callable[];
  /** False when the call may also reach a function that is not known. */
  isCertain: boolean;
}

/** `call` is any node that has arguments: a call, `new`, an anonymous class or an attribute. */
export function resolveCallees(analysis: FileAnalysis, call: SyntaxNode): CalleeResolution {
  const access = readMemberAccess(call);
  const functionNode = call.getField('function');
  if (functionNode && NAME_TYPES.has(functionNode.type)) {
    const declaration = analysis.symbols.resolveName(
      analysis.getNameScope(call.start),
      'function',
      functionNode.text,
    );
    return { callables: declaration?.kind === 'function' ? [declaration] : [], isCertain: true };
  }

  const classNode = call.type === 'anonymous_class' ? call : call.children[0];
  const { members, isCertain } = access
    ? resolveMemberAccess(analysis, access)
    : functionNode
      ? resolveMember(analysis, analysis.inferType(functionNode), 'method', '__invoke')
      : resolveMember(analysis, getInstanceType(analysis, classNode), 'method', CONSTRUCTOR_NAME);
  return { callables: members, isCertain };
}

export function inferCallType(analysis: FileAnalysis, call: SyntaxNode): PhpType {
  const functionNode = call.getField('function');
  const calleeType =
    functionNode && !NAME_TYPES.has(functionNode.type) ? analysis.inferType(functionNode) : UNKNOWN;
  if (calleeType.kind === 'callable') return calleeType.returnType;

  const returnTypes = resolveCallees(analysis, call).callables.map((callable) =>
    applyArguments(
      analysis,
      callable,
      listArguments(call),
      getSymbolType(analysis, bindToCaller(analysis, call, callable)),
    ),
  );
  const returnType = returnTypes.length > 0 ? createUnion(returnTypes) : UNKNOWN;
  const isFirstClassCallable = call.getField('arguments')?.findChild('variadic_placeholder');
  return isFirstClassCallable ? { kind: 'callable', parameterTypes: [], returnType } : returnType;
}

/** The arguments of the constructor give a generic class its type arguments. */
export function inferInstantiationType(analysis: FileAnalysis, node: SyntaxNode): PhpType {
  const { hierarchy, symbols } = analysis;
  return mapAlternatives(getInstanceType(analysis, node.children[0]), (type) => {
    const declaration =
      type.kind === 'object' && type.typeArguments.length === 0 && symbols.findClass(type.className);
    if (!declaration) return type;
    const templates = listTemplateParameters(createClassScope(symbols, declaration), declaration);
    const [constructor] = findMembers(
      hierarchy,
      hierarchy.getOwnType(declaration),
      'method',
      CONSTRUCTOR_NAME,
    );
    if (!constructor) return type;
    const bindings = bindTemplates(analysis, constructor, listArguments(node), templates);
    return createObject(declaration.name, [...bindings.values()]);
  });
}

/** Returns the type that the callee declares for `argumentNode`. */
export function getExpectedArgumentType(analysis: FileAnalysis, argumentNode: SyntaxNode): PhpType {
  const call = argumentNode.parent?.parent;
  const callArguments = call ? listArguments(call) : [];
  const argument = callArguments.find(({ node }) => node === argumentNode);
  const [callable] = call ? resolveCallees(analysis, call).callables : [];
  if (!callable || !argument) return UNKNOWN;

  // A closure takes its parameter types from this result, so its own type cannot contribute to it.
  const knownArguments = callArguments.map((other) =>
    other === argument || CLOSURE_TYPES.has(other.value?.type ?? '') ? { ...other, value: undefined } : other,
  );
  const parameterIndex = findParameterIndex(callable, argument.name, callArguments.indexOf(argument));
  return applyArguments(
    analysis,
    callable,
    knownArguments,
    getParameterType(analysis.hierarchy, callable, parameterIndex),
  );
}

/** Returns the index of the parameter that receives an argument, or -1. */
export function findParameterIndex(
  callable: Callable,
  argumentName: string | undefined,
  argumentIndex: number,
): number {
  const { parameters = [] } = getDeclaration(callable);
  return parameters.findIndex(({ name, isVariadic }, index) =>
    argumentName ? name === argumentName : index === argumentIndex || isVariadic,
  );
}

/** Resolves the templates and conditions in `type`, which `callable` declares, for one call. */
export function applyArguments(
  analysis: FileAnalysis,
  callable: Callable,
  callArguments: CallArgument[],
  type: PhpType,
): PhpType {
  const { hierarchy } = analysis;
  const declaration = getDeclaration(callable);
  const templates = listTemplateParameters(createSymbolScope(hierarchy, callable), declaration);
  const boundType = substituteType(type, bindTemplates(analysis, callable, callArguments, templates));
  return evaluateConditions(hierarchy, boundType, (parameterName) =>
    getArgumentType(analysis, callable, callArguments, findParameterIndex(callable, parameterName, 0)),
  );
}

function bindTemplates(
  analysis: FileAnalysis,
  callable: Callable,
  callArguments: CallArgument[],
  templates: TemplateParameter[],
): TemplateBindings {
  if (templates.length === 0) return new Map();
  const { hierarchy } = analysis;
  const matches = (getDeclaration(callable).parameters ?? []).flatMap((_, index) => {
    const argumentType = getArgumentType(analysis, callable, callArguments, index);
    return matchTemplates(hierarchy, getParameterType(hierarchy, callable, index), argumentType);
  });
  return new Map(
    templates.map(({ type: { id }, defaultType }) => {
      const types = matches
        .filter(([templateId, type]) => templateId === id && type !== UNKNOWN)
        .map(([, type]) => type);
      return [id, types.length > 0 ? createUnion(types) : defaultType];
    }),
  );
}

function getArgumentType(
  analysis: FileAnalysis,
  callable: Callable,
  callArguments: CallArgument[],
  parameterIndex: number,
): PhpType {
  const types = callArguments
    .filter(({ name }, index) => findParameterIndex(callable, name, index) === parameterIndex)
    .map(({ value }) => analysis.inferType(value));
  if (types.length > 0) return createUnion(types);
  const defaultValue = getDeclaration(callable).parameters?.[parameterIndex]?.defaultValue;
  // The defaults that matter to a type are `null`, `true` and `false`, which are also the names of their types.
  return defaultValue === undefined ? NEVER : (resolveTypeKeyword(defaultValue, []) ?? UNKNOWN);
}

/** In a call through `parent::`, `static` is still the calling class. */
function bindToCaller(analysis: FileAnalysis, call: SyntaxNode, callable: Callable): Callable {
  if (!isMember(callable) || call.getField('scope')?.text !== 'parent') return callable;
  const receiver = analysis.getThisType(call);
  return receiver.kind === 'object' ? { ...callable, receiver } : callable;
}
