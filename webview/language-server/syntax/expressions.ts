import { FUNCTION_TYPES } from './node-types';
import type { SyntaxNode } from './syntax-node';

export interface CallArgument {
  node: SyntaxNode;
  /** The label of a named argument. */
  name: string | undefined;
  value: SyntaxNode | undefined;
}

export function getOperator(node: SyntaxNode): string {
  return node.getField('operator')?.text.toLowerCase() ?? '';
}

export function listArguments(call: SyntaxNode): CallArgument[] {
  return (call.findChild('arguments')?.filterChildren('argument') ?? []).map((node) => ({
    node,
    name: node.getField('name')?.text,
    value: node.children.at(-1),
  }));
}

/** Returns the lower-case name of the function that `node` calls, or '' when it is another expression. */
export function getCalledFunctionName(node: SyntaxNode): string {
  if (node.type !== 'function_call_expression') return '';
  return node.getField('function')?.text.replace(/^\\/, '').toLowerCase() ?? '';
}

/** Returns the text of an integer or of a string without interpolation. */
export function getLiteralValue(node: SyntaxNode | undefined): string | undefined {
  if (node?.type === 'integer') return node.text;
  const isConstantString =
    node?.type === 'string' || (node?.type === 'encapsed_string' && !node.text.includes('$'));
  return isConstantString ? node.text.slice(1, -1) : undefined;
}

/** Returns the target of `&$target`, and any other node as it is. */
export function unwrapReference(node: SyntaxNode): SyntaxNode {
  return node.type === 'by_ref' ? (node.children[0] ?? node) : node;
}

export function listParameters(functionNode: SyntaxNode): SyntaxNode[] {
  return functionNode.getField('parameters')?.children.filter(getParameterVariable) ?? [];
}

export function getParameterVariable(parameter: SyntaxNode): SyntaxNode | undefined {
  const name = parameter.getField('name');
  return name && unwrapReference(name);
}

/** `variableName` starts with `$`, here and below. */
export function findParameter(functionNode: SyntaxNode, variableName: string): SyntaxNode | undefined {
  return listParameters(functionNode).find((node) => getParameterVariable(node)?.text === variableName);
}

/** Whether `variableName` in `functionNode` is the variable of the code around it. */
export function isCaptured(functionNode: SyntaxNode, variableName: string): boolean {
  if (functionNode.type === 'arrow_function') return !findParameter(functionNode, variableName);
  return findCapture(functionNode, variableName) !== undefined;
}

export function isCapturedByReference(node: SyntaxNode, variableName: string): boolean {
  return node.type === 'anonymous_function' && findCapture(node, variableName)?.type === 'by_ref';
}

function findCapture(functionNode: SyntaxNode, variableName: string): SyntaxNode | undefined {
  const captures = functionNode.findChild('anonymous_function_use_clause')?.children;
  return captures?.find((capture) => unwrapReference(capture).text === variableName);
}

/** Returns the function that owns the variable `variableName` at `node`, or undefined for a global variable. */
export function findVariableOwner(node: SyntaxNode, variableName: string): SyntaxNode | undefined {
  const functionNode = node.findAncestor(FUNCTION_TYPES);
  if (!functionNode || isDeclaredGlobal(functionNode, variableName)) return undefined;
  return isCaptured(functionNode, variableName)
    ? findVariableOwner(functionNode, variableName)
    : functionNode;
}

function isDeclaredGlobal(functionNode: SyntaxNode, variableName: string): boolean {
  return (
    /\bglobal\s*\$/i.test(functionNode.text) &&
    functionNode
      .listDescendants(FUNCTION_TYPES)
      .some((node) => node.parent?.type === 'global_declaration' && node.text === variableName)
  );
}
