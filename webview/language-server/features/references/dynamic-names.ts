import type { PhpSymbolKind } from '../../../../src/protocol/language';
import { resolveCallees } from '../../inference/calls';
import type { FileAnalysis } from '../../inference/file-analysis';
import { getInstanceType, getReceiverType, readMemberAccess } from '../../inference/member-access';
import { getCalledFunctionName, getLiteralValue, listArguments } from '../../syntax/expressions';
import type { SyntaxNode } from '../../syntax/syntax-node';
import { isMember } from '../../types/declared-types';
import { getIteratedType } from '../../types/iteration';
import { listObjectTypes } from '../../types/members';
import { isPrimitive, type PhpType, UNKNOWN } from '../../types/php-type';
import { resolveVariable } from './code-reference';
import { isTargetSymbol, type SearchTarget } from './search-target';

const DYNAMIC_CONSTANT_PATTERN = /::\s*\{|\bconstant\s*\(/;

/** What a file must contain to reach a symbol of each kind without spelling its name. */
const DYNAMIC_USE_PATTERNS: Partial<Record<PhpSymbolKind, RegExp>> = {
  method: /(->|::)\s*[{$]|call_user_func|(\[|array\()\s*(\$this|self::class|static::class)\s*,/,
  property: /->\s*[{$]|::\s*\$[{$]|get_object_vars|json_encode|\(array\)/,
  classConstant: DYNAMIC_CONSTANT_PATTERN,
  enumCase: DYNAMIC_CONSTANT_PATTERN,
  parameter: /\.\.\.[$\w[]/,
};

export function mayHaveDynamicUse(text: string, { symbols }: SearchTarget): boolean {
  return [...new Set(symbols.map(({ kind }) => kind))].some((kind) => DYNAMIC_USE_PATTERNS[kind]?.test(text));
}

/** Returns the expressions that may reach the target through a name that is computed at run time. */
export function findDynamicUses(analysis: FileAnalysis, target: SearchTarget): SyntaxNode[] {
  return analysis.file.root
    .listDescendants()
    .filter(
      (node) =>
        mayReachVariable(analysis, node, target) ||
        mayPassNamedArgument(analysis, node, target) ||
        mayReachMember(analysis, node, target),
    );
}

function mayReachVariable(analysis: FileAnalysis, node: SyntaxNode, target: SearchTarget): boolean {
  // "${name}" is a `dynamic_variable_name` too, but spells its name.
  const isVariableVariable = node.type === 'dynamic_variable_name' && !/^\$\{\w+[}[]/.test(node.text);
  if (!isVariableVariable && !['extract', 'get_defined_vars'].includes(getCalledFunctionName(node)))
    return false;
  return resolveVariable(analysis, node, target.name).symbols.some((symbol) =>
    isTargetSymbol(target, symbol),
  );
}

/** In `f(...$values)`, each string key is the name of a parameter. */
function mayPassNamedArgument(analysis: FileAnalysis, node: SyntaxNode, target: SearchTarget): boolean {
  const values = node.type === 'argument' && node.findChild('variadic_unpacking')?.children[0];
  const call = node.parent?.parent;
  if (!values || !call) return false;
  return (
    resolveCallees(analysis, call).callables.some((callable) =>
      isTargetSymbol(target, { kind: 'parameter', name: target.name, callable }),
    ) && !isPrimitive(getIteratedType(analysis.hierarchy, analysis.inferType(values), 'keyType'), 'int')
  );
}

function mayReachMember(analysis: FileAnalysis, node: SyntaxNode, target: SearchTarget): boolean {
  const { hierarchy } = analysis;
  return listObjectTypes(getDynamicReceiverType(analysis, node, target)).some(({ className }) =>
    target.symbols
      .filter(isMember)
      .some(
        ({ owner }) =>
          hierarchy.isSubtype(className, owner.name) || hierarchy.isSubtype(owner.name, className),
      ),
  );
}

/** Returns the type whose members of the target's group `node` reaches without spelling their names. */
function getDynamicReceiverType(analysis: FileAnalysis, node: SyntaxNode, { group }: SearchTarget): PhpType {
  const access = readMemberAccess(node);
  if (access?.group === group && access.name === undefined) return getReceiverType(analysis, access);
  if (group === 'method') return getCallableArrayReceiverType(analysis, node);
  if (group === 'property') return getExportedObjectType(analysis, node);
  if (group !== 'classConstant' || getCalledFunctionName(node) !== 'constant') return UNKNOWN;
  return analysis.resolveTypeAt(node, /[\w\\]+(?=::)/.exec(node.text)?.[0] ?? 'static');
}

/** Returns the type of `$object` when `node` is `[$object, $methodName]`. */
function getCallableArrayReceiverType(analysis: FileAnalysis, node: SyntaxNode): PhpType {
  if (node.type !== 'array_creation_expression' || node.children.length !== 2) return UNKNOWN;
  const [receiver, name] = node.children.map(({ children }) => children[0]);
  const nameType = analysis.inferType(name);
  const isComputedName =
    getLiteralValue(name) === undefined && (nameType === UNKNOWN || isPrimitive(nameType, 'string'));
  return isComputedName ? getInstanceType(analysis, receiver) : UNKNOWN;
}

/** Returns the type of the object whose property names `node` turns into keys. */
function getExportedObjectType(analysis: FileAnalysis, node: SyntaxNode): PhpType {
  if (node.type === 'cast_expression' && node.getField('type')?.text === 'array')
    return analysis.inferType(node.getField('value'));
  const isExport = ['get_object_vars', 'json_encode'].includes(getCalledFunctionName(node));
  return isExport ? analysis.inferType(listArguments(node)[0]?.value) : UNKNOWN;
}
