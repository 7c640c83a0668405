import { CONSTRUCTOR_NAME, listSupertypeNames } from '../../declarations/declaration';
import { isOwnPath } from '../../index/project-paths';
import { findParameterIndex } from '../../inference/calls';
import type { ClassHierarchy } from '../../types/class-hierarchy';
import { findPromotingParameter, isMember } from '../../types/declared-types';
import { findMembers, hasModifier, type Member } from '../../types/members';
import { createObject } from '../../types/php-type';
import { getSymbolId, getSymbolPath, type ParameterSymbol, type PhpSymbol } from './php-symbol';

/**
 * Returns `symbol` and every symbol that must have the same name: overrides and what they override, their
 * parameters, and the two sides of a promoted property.
 */
export function findRelatedSymbols(hierarchy: ClassHierarchy, symbol: PhpSymbol): PhpSymbol[] {
  const symbolsById = new Map([[getSymbolId(symbol), symbol]]);
  for (const current of symbolsById.values()) {
    // Going on from `Countable::count` would relate every countable class to every other.
    if (current !== symbol && !isOwnPath(getSymbolPath(current))) continue;
    for (const neighbor of listNeighbors(hierarchy, current)) {
      const id = getSymbolId(neighbor);
      if (!symbolsById.has(id)) symbolsById.set(id, neighbor);
    }
  }
  return [...symbolsById.values()];
}

/** Returns the declarations of `name` that share a class with `member`: in its subtypes and their supertypes. */
export function findMembersInHierarchy(
  hierarchy: ClassHierarchy,
  member: Member,
  name: string = member.name,
): Member[] {
  return hierarchy
    .listSubtypes(member.owner)
    .flatMap((subtype) => findMembers(hierarchy, createObject(subtype.name), member.kind, name))
    .filter((other) => !other.isMixin && (isOwnPath(other.owner.path) || !hasModifier(other, 'private')));
}

/** Returns the name of a class that the owner of one of the inheritable `symbols` extends and that is not indexed. */
export function findMissingSupertype(hierarchy: ClassHierarchy, symbols: PhpSymbol[]): string | undefined {
  return symbols
    .filter(isMember)
    .filter((member) => !hasModifier(member, 'private'))
    .flatMap(({ owner }) => hierarchy.listAncestors(createObject(owner.name)))
    .filter(({ owner, isMixin }) => !isMixin && isOwnPath(owner.path))
    .flatMap(({ owner }) => listSupertypeNames(owner))
    .find((name) => !hierarchy.symbols.findClass(name));
}

function listNeighbors(hierarchy: ClassHierarchy, symbol: PhpSymbol): PhpSymbol[] {
  if (symbol.kind === 'parameter') return listParameterNeighbors(hierarchy, symbol);
  if (!isMember(symbol) || symbol.name === CONSTRUCTOR_NAME) return [];
  const neighbors: PhpSymbol[] = findMembersInHierarchy(hierarchy, symbol);
  const promotion = findPromotingParameter(symbol);
  return promotion
    ? [...neighbors, { kind: 'parameter', name: symbol.name, callable: promotion.callable }]
    : neighbors;
}

function listParameterNeighbors(hierarchy: ClassHierarchy, { name, callable }: ParameterSymbol): PhpSymbol[] {
  if (!isMember(callable)) return [];
  if (callable.name === CONSTRUCTOR_NAME) {
    const isPromoted = callable.declaration.parameters?.some(
      (other) => other.name === name && other.isPromoted,
    );
    return isPromoted
      ? findMembers(hierarchy, createObject(callable.owner.name), 'property', name).slice(0, 1)
      : [];
  }
  return findMembersInHierarchy(hierarchy, callable)
    .filter((method) => findParameterIndex(method, name, 0) >= 0)
    .map((method) => ({ kind: 'parameter', name, callable: method }));
}
