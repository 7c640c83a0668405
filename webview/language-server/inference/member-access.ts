import type { MemberGroup } from '../declarations/declaration';
import { resolveClassName } from '../declarations/name-scope';
import { findDeclaredClass, findEnclosingClass } from '../declarations/source-file';
import { getTextBefore } from '../syntax/identifiers';
import { NAME_TYPES } from '../syntax/node-types';
import type { SyntaxNode } from '../syntax/syntax-node';
import { findMembers, listObjectTypes, type Member } from '../types/members';
import { createObject, listAlternatives, mapAlternatives, type PhpType, UNKNOWN } from '../types/php-type';
import type { FileAnalysis } from './file-analysis';

/** An expression with `->`, `?->` or `::`. */
export interface MemberAccess {
  node: SyntaxNode;
  receiver: SyntaxNode;
  nameNode: SyntaxNode;
  /** Undefined when the name is computed at run time. */
  name: string | undefined;
  group: MemberGroup;
  isStatic: boolean;
}

export interface MemberResolution {
  members: Member[];
  /** False when the receiver may also be an object that is not known to have the member. */
  isCertain: boolean;
}

const ACCESS_TYPES = new Map<string, Pick<MemberAccess, 'group' | 'isStatic'>>([
  ['member_access_expression', { group: 'property', isStatic: false }],
  ['nullsafe_member_access_expression', { group: 'property', isStatic: false }],
  ['member_call_expression', { group: 'method', isStatic: false }],
  ['nullsafe_member_call_expression', { group: 'method', isStatic: false }],
  ['scoped_property_access_expression', { group: 'property', isStatic: true }],
  ['scoped_call_expression', { group: 'method', isStatic: true }],
  ['class_constant_access_expression', { group: 'classConstant', isStatic: true }],
]);

export function readMemberAccess(node: SyntaxNode | undefined): MemberAccess | undefined {
  const accessType = node && ACCESS_TYPES.get(node.type);
  if (!accessType) return undefined;
  const [receiver, nameNode] = node.children.filter(({ type }) => type !== 'ERROR');
  if (!receiver || !nameNode) return undefined;

  const literalType = node.type === 'scoped_property_access_expression' ? 'variable_name' : 'name';
  const isInBraces =
    nameNode.children.length > 0 || /\{\s*$/.test(getTextBefore(node.source, nameNode.start));
  const name = nameNode.type === literalType && !isInBraces ? nameNode.text.replace('$', '') : undefined;
  return { ...accessType, node, receiver, nameNode, name };
}

export function getReceiverType(analysis: FileAnalysis, { receiver, isStatic }: MemberAccess): PhpType {
  return isStatic ? getInstanceType(analysis, receiver) : analysis.inferType(receiver);
}

/** Returns the class that `classNode` stands for before `::`, or after `new` or `instanceof`. */
export function getInstanceType(analysis: FileAnalysis, classNode: SyntaxNode | undefined): PhpType {
  if (!classNode) return UNKNOWN;
  const { file, hierarchy } = analysis;
  const { type, text } = classNode;
  if (/^(self|static)$/i.test(text)) return analysis.getThisType(classNode);
  if (/^parent$/i.test(text)) {
    const owner = findEnclosingClass(file, classNode);
    if (!owner?.parentName) return UNKNOWN;
    return createObject(
      owner.parentName,
      hierarchy.findTypeArguments(hierarchy.getOwnType(owner), owner.parentName),
    );
  }
  if (NAME_TYPES.has(type))
    return createObject(resolveClassName(analysis.getNameScope(classNode.start), text));
  if (type === 'anonymous_class') return createObject(findDeclaredClass(file, classNode)?.name ?? '');

  return mapAlternatives(analysis.inferType(classNode), (alternative) => {
    if (alternative.kind === 'classString') return alternative.instanceType;
    return alternative.kind === 'primitive' && alternative.name === 'string' ? UNKNOWN : alternative;
  });
}

export function resolveMemberAccess(analysis: FileAnalysis, access: MemberAccess): MemberResolution {
  const { group, name } = access;
  if (name === undefined) return { members: [], isCertain: false };
  return resolveMember(analysis, getReceiverType(analysis, access), group, name);
}

export function resolveMember(
  { hierarchy }: FileAnalysis,
  receiverType: PhpType,
  group: MemberGroup,
  name: string,
): MemberResolution {
  const membersByAlternative = listAlternatives(receiverType)
    .filter(canBeObject)
    .map((type) =>
      listObjectTypes(type).flatMap((part) => findMembers(hierarchy, part, group, name).slice(0, 1)),
    );
  const isCertain = membersByAlternative.length > 0 && membersByAlternative.every(({ length }) => length > 0);
  return { members: membersByAlternative.flat(), isCertain };
}

export function canBeObject(type: PhpType): boolean {
  return type.kind === 'primitive'
    ? type.name === 'object'
    : type.kind !== 'array' && type.kind !== 'classString';
}
