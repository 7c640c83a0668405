import type { MemberKind } from '../../../src/protocol/language';
import {
  type ClassDeclaration,
  getNameKey,
  type MemberDeclaration,
  type TraitRule,
} from '../declarations/declaration';
import { memoize } from '../memoize';
import { readMagicMembers } from '../phpdoc/magic-members';
import { type Ancestor, type ClassHierarchy, isSameName } from './class-hierarchy';
import { createObject, type ObjectType, type PhpType } from './php-type';

/** A member as it is seen through a receiver. */
export interface Member extends Ancestor {
  kind: MemberKind;
  name: string;
  declaration: MemberDeclaration;
}

/** A real member replaces a magic one of the same name, and of two magic ones the first stays. */
const getDeclaredMembers = memoize((owner: ClassDeclaration) => {
  const declarations = [...readMagicMembers(owner).reverse(), ...owner.members];
  return new Map(
    declarations.map((declaration) => [getNameKey(declaration.kind, declaration.name), declaration]),
  );
});

/** Returns every declaration of one member in the hierarchy of `type`. The first is the one that PHP uses. */
export function findMembers(
  hierarchy: ClassHierarchy,
  type: ObjectType,
  kind: MemberKind,
  name: string,
): Member[] {
  const key = getNameKey(kind, name);
  const ancestors = hierarchy.listAncestors(type);
  return ancestors.flatMap((ancestor) => [
    ...createMembers(ancestor, getDeclaredMembers(ancestor.owner).get(key)),
    ...listAliasedMethods(ancestor, ancestors).filter((alias) => getNameKey(alias.kind, alias.name) === key),
  ]);
}

/** Returns the members of `type`, without those that are overridden. */
export function listMembers(hierarchy: ClassHierarchy, type: ObjectType): Member[] {
  const members = new Map<string, Member>();
  const ancestors = hierarchy.listAncestors(type);
  for (const ancestor of ancestors) {
    const declarations = [...getDeclaredMembers(ancestor.owner).values()];
    const ownMembers = declarations.flatMap((declaration) => createMembers(ancestor, declaration));
    for (const member of [...ownMembers, ...listAliasedMethods(ancestor, ancestors)]) {
      const key = getNameKey(member.kind, member.name);
      if (!members.has(key)) members.set(key, member);
    }
  }
  return [...members.values()];
}

/** Returns the classes whose members a value of `type` may have. */
export function listObjectTypes(type: PhpType): ObjectType[] {
  switch (type.kind) {
    case 'object':
      return [type];
    case 'callable':
      return [createObject('Closure')];
    case 'template':
      return listObjectTypes(type.bound);
    case 'union':
    case 'intersection':
      return type.members.flatMap(listObjectTypes);
    default:
      return [];
  }
}

export function hasModifier({ declaration }: Member, modifier: string): boolean {
  return declaration.modifiers.includes(modifier);
}

export function isPublic(member: Member): boolean {
  return !hasModifier(member, 'private') && !hasModifier(member, 'protected');
}

/** Whether code in `currentClass`, or outside any class, may access `member`. */
export function isAccessible(
  hierarchy: ClassHierarchy,
  member: Member,
  currentClass?: ClassDeclaration,
): boolean {
  if (isPublic(member)) return true;
  if (!currentClass || member.isMixin) return false;
  const [currentName, selfName] = [currentClass.name, member.selfClass.name];
  if (hasModifier(member, 'private') && currentClass.kind !== 'trait')
    return isSameName(currentName, selfName);
  return hierarchy.isSubtype(currentName, selfName) || hierarchy.isSubtype(selfName, currentName);
}

/** Returns no member when `declaration` is absent or excluded by `insteadof`. */
function createMembers(ancestor: Ancestor, declaration: MemberDeclaration | undefined): Member[] {
  if (!declaration) return [];
  const { owner, selfClass, bindings, receiver, isMixin } = ancestor;
  const { kind, name } = declaration;
  const isTraitMethod = owner !== selfClass && kind === 'method';
  const rules = isTraitMethod
    ? selfClass.traitRules.filter(({ methodName }) => isSameName(methodName, name))
    : [];
  if (rules.some(({ excludedTraitName }) => excludedTraitName === owner.name)) return [];

  const rule = rules.find(({ visibility, alias }) => visibility && !alias);
  return [
    {
      owner,
      selfClass,
      bindings,
      receiver,
      isMixin,
      kind,
      name,
      declaration: rule ? applyTraitRule(declaration, rule) : declaration,
    },
  ];
}

function listAliasedMethods(ancestor: Ancestor, ancestors: Ancestor[]): Member[] {
  return ancestor.owner.traitRules.flatMap((rule) => {
    const original = ancestors
      .filter(({ owner }) => owner.kind === 'trait' && owner.name === (rule.traitName ?? owner.name))
      .map(({ owner }) => getDeclaredMembers(owner).get(getNameKey('method', rule.methodName)))
      .find(Boolean);
    return rule.alias && original ? createMembers(ancestor, applyTraitRule(original, rule)) : [];
  });
}

function applyTraitRule(declaration: MemberDeclaration, { visibility, alias }: TraitRule): MemberDeclaration {
  const { modifiers } = declaration;
  const otherModifiers = modifiers.filter(
    (modifier) => !['public', 'protected', 'private'].includes(modifier),
  );
  return { ...declaration, ...alias, modifiers: visibility ? [visibility, ...otherModifiers] : modifiers };
}
