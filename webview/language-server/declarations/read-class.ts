import type { ClassKind } from '../../../src/protocol/language';
import { NAME_TYPES } from '../syntax/node-types';
import type { SyntaxNode } from '../syntax/syntax-node';
import {
  ANONYMOUS_CLASS_PREFIX,
  type ClassDeclaration,
  type Declaration,
  type TraitRule,
} from './declaration';
import { joinName, type NameScope, resolveClassName } from './name-scope';
import { readDeclaration, readDoc, readMembers, readModifiers } from './read-members';

const KIND_BY_NODE_TYPE: Record<string, ClassKind> = {
  interface_declaration: 'interface',
  trait_declaration: 'trait',
  enum_declaration: 'enum',
};

export function readClass(node: SyntaxNode, path: string, scope: NameScope): ClassDeclaration {
  const readNames = (clause: SyntaxNode | undefined): string[] =>
    (clause?.children ?? [])
      .filter(({ type }) => NAME_TYPES.has(type))
      .map(({ text }) => resolveClassName(scope, text));

  const kind = KIND_BY_NODE_TYPE[node.type] ?? 'class';
  const statements = node.getField('body')?.children ?? [];
  const traitUses = statements.filter(({ type }) => type === 'use_declaration');
  const extendedNames = readNames(node.findChild('base_clause'));
  const interfaceNames =
    kind === 'interface' ? extendedNames : readNames(node.findChild('class_interface_clause'));
  if (kind === 'enum') interfaceNames.push(node.findChild('primitive_type') ? 'BackedEnum' : 'UnitEnum');

  return {
    ...readHeader(node, path, scope),
    kind,
    path,
    scope,
    modifiers: readModifiers(node),
    parentName: kind === 'class' ? extendedNames[0] : undefined,
    interfaceNames,
    traitNames: traitUses.flatMap(readNames),
    traitRules: traitUses
      .flatMap((traitUse) => traitUse.findChild('use_list')?.children ?? [])
      .map((clause) => readTraitRule(clause, scope)),
    traitDoc: traitUses.map((traitUse) => readDoc(traitUse).doc ?? '').join('') || undefined,
    members: statements.flatMap(readMembers),
  };
}

function readHeader(node: SyntaxNode, path: string, scope: NameScope): Declaration {
  const nameNode = node.getField('name');
  if (nameNode) return { ...readDeclaration(node, nameNode), name: joinName(scope.namespace, nameNode.text) };
  const { start, end } = node;
  return { name: `${ANONYMOUS_CLASS_PREFIX}:${path}:${start}`, nameStart: start, start, end };
}

function readTraitRule(clause: SyntaxNode, scope: NameScope): TraitRule {
  const [method, ...operands] = clause.children;
  const [traitNode, methodNode = method] = method?.children ?? [];
  const operand = operands.find(({ type }) => NAME_TYPES.has(type));
  const rule = {
    methodName: methodNode?.text ?? '',
    traitName: traitNode && resolveClassName(scope, traitNode.text),
  };
  if (clause.type === 'use_instead_of_clause') {
    return { ...rule, excludedTraitName: operand && resolveClassName(scope, operand.text) };
  }
  return {
    ...rule,
    visibility: clause.findChild('visibility_modifier')?.text,
    alias: operand && { name: operand.text, nameStart: operand.start },
  };
}
