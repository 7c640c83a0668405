import { type GlobalGroup, GROUP_BY_KIND } from '../../declarations/declaration';
import { readImport } from '../../declarations/name-scope';
import { findEnclosingClass } from '../../declarations/source-file';
import { findParameterIndex, resolveCallees } from '../../inference/calls';
import type { FileAnalysis } from '../../inference/file-analysis';
import { readMemberAccess, resolveMember, resolveMemberAccess } from '../../inference/member-access';
import { findParameter, findVariableOwner, getParameterVariable } from '../../syntax/expressions';
import { NAME_TYPES } from '../../syntax/node-types';
import type { SyntaxNode, TextSpan } from '../../syntax/syntax-node';
import { listObjectTypes } from '../../types/members';
import { createObject, type PhpType } from '../../types/php-type';
import { createReference, type Reference } from './php-symbol';

const CLASS_NAME_PARENT_TYPES = new Set([
  'named_type',
  'base_clause',
  'class_interface_clause',
  'object_creation_expression',
  'attribute',
  'use_declaration',
  'use_instead_of_clause',
]);

/** Resolves `word`, which is outside comments. Returns undefined when it names no symbol. */
export function resolveCodeReference(analysis: FileAnalysis, word: TextSpan): Reference | undefined {
  const { root, declarations } = analysis.file;
  const declaration = declarations.find(({ nameStart }) => nameStart === word.start);
  if (declaration) return createReference(GROUP_BY_KIND[declaration.kind], declaration, true);

  const node = root.getNodeAt(word.start);
  const { parent } = node;
  if (!parent || node.end !== word.end) return undefined;
  if (node.type === 'relative_scope') return resolveGlobalName(analysis, node, 'class');
  if (node.type !== 'variable_name' && !NAME_TYPES.has(node.type)) return undefined;

  const member = analysis.findDeclaredMember(node);
  if (member) return createReference(GROUP_BY_KIND[member.kind], member, true);
  const access = readMemberAccess(parent);
  if (access?.nameNode === node && access.name !== undefined) {
    // In a trait rule, `Trait::name` names a method.
    const group = parent.parent?.type.startsWith('use_') ? 'method' : access.group;
    const { members, isCertain } = resolveMemberAccess(analysis, { ...access, group });
    return { group, symbols: members, isCertain, isDeclaration: false };
  }
  if (node.type === 'variable_name' || node.source.endsWith('${', node.start)) {
    return resolveVariable(analysis, node, node.text.replace('$', ''));
  }
  return access?.receiver === node
    ? resolveGlobalName(analysis, node, 'class')
    : resolveName(analysis, node, parent);
}

/** Resolves the variable `name` as the code at `node` sees it. */
export function resolveVariable(analysis: FileAnalysis, node: SyntaxNode, name: string): Reference {
  const functionNode = findVariableOwner(node, `$${name}`);
  const parameter = functionNode && findParameter(functionNode, `$${name}`);
  const callable = parameter && analysis.findCallable(functionNode);
  return createReference(
    'variable',
    callable
      ? { kind: 'parameter', name, callable }
      : { kind: 'variable', name, path: analysis.file.path, functionNode },
    parameter && getParameterVariable(parameter) === node,
  );
}

function resolveName(analysis: FileAnalysis, node: SyntaxNode, parent: SyntaxNode): Reference | undefined {
  if (CLASS_NAME_PARENT_TYPES.has(parent.type)) return resolveGlobalName(analysis, node, 'class');
  if (node.field === 'function') return resolveGlobalName(analysis, node, 'function');

  switch (parent.type) {
    case 'namespace_use_clause': {
      const { group, name } = readImport(parent);
      return createReference(group, analysis.symbols.findDeclaration(group, [name]));
    }
    case 'binary_expression': {
      const isClassName = node.field === 'right' && parent.getField('operator')?.type === 'instanceof';
      return resolveGlobalName(analysis, node, isClassName ? 'class' : 'constant');
    }
    case 'argument':
      return node.field === 'name'
        ? resolveArgumentName(analysis, node)
        : resolveGlobalName(analysis, node, 'constant');
    case 'use_as_clause':
      return resolveTraitMethod(analysis, node, parent.children[0] !== node);
    case 'subscript_expression': {
      // In "$array[key]", `key` is a string.
      const isInterpolated = /^(encapsed_string|heredoc_body)$/.test(parent.parent?.type ?? '');
      const isStringKey = isInterpolated && !node.source.endsWith('{', parent.start);
      return isStringKey ? undefined : resolveGlobalName(analysis, node, 'constant');
    }
    case 'goto_statement':
    case 'named_label_statement':
    case 'ERROR':
      return undefined;
    default:
      return resolveGlobalName(analysis, node, 'constant');
  }
}

function resolveGlobalName(analysis: FileAnalysis, node: SyntaxNode, group: GlobalGroup): Reference {
  const { symbols } = analysis;
  if (/^(self|static|parent)$/i.test(node.text)) {
    const [type] = listObjectTypes(analysis.resolveTypeAt(node, node.text));
    return createReference('class', type && symbols.findClass(type.className));
  }
  return createReference(group, symbols.resolveName(analysis.getNameScope(node.start), group, node.text));
}

function resolveArgumentName(
  analysis: FileAnalysis,
  { text: name, parent }: SyntaxNode,
): Reference | undefined {
  const call = parent?.parent?.parent;
  if (!call) return undefined;
  const { callables, isCertain } = resolveCallees(analysis, call);
  const symbols = callables
    .filter((callable) => findParameterIndex(callable, name, 0) >= 0)
    .map((callable) => ({ kind: 'parameter' as const, name, callable }));
  // A variadic function that lacks the parameter may pass the argument on to any other.
  return { group: 'variable', symbols, isCertain: isCertain && symbols.length > 0, isDeclaration: false };
}

/** Resolves either name in `method as alias`. */
function resolveTraitMethod(analysis: FileAnalysis, node: SyntaxNode, isAlias: boolean): Reference {
  const traitNames = findEnclosingClass(analysis.file, node)?.traitNames ?? [];
  const traitsType: PhpType = { kind: 'intersection', members: traitNames.map((name) => createObject(name)) };
  const receiverType = isAlias ? analysis.getThisType(node) : traitsType;
  const { members, isCertain } = resolveMember(analysis, receiverType, 'method', node.text);
  return { group: 'method', symbols: members, isCertain, isDeclaration: isAlias };
}
