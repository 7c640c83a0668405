import type { ClassHierarchy } from './class-hierarchy';
import { getIteratedType } from './iteration';
import { listObjectTypes } from './members';
import {
  createUnion,
  isPrimitive,
  listAlternatives,
  mapInnerTypes,
  NEVER,
  type PhpType,
  UNKNOWN,
} from './php-type';

/** Returns what passing a value of `actualType` for `declaredType` tells about the templates in `declaredType`. */
export function matchTemplates(
  hierarchy: ClassHierarchy,
  declaredType: PhpType,
  actualType: PhpType,
): [templateId: string, type: PhpType][] {
  const matchTypes = (declared: PhpType, actual: PhpType = UNKNOWN): [string, PhpType][] =>
    matchTemplates(hierarchy, declared, actual);
  if (actualType === NEVER) return [];

  switch (declaredType.kind) {
    case 'template':
      return [[declaredType.id, actualType]];
    case 'union': {
      // In `T|Closure(): T`, a closure binds T to its return type and not to itself.
      const structuredTypes = declaredType.members.filter(({ kind }) => kind !== 'template');
      const matches = structuredTypes.flatMap((member) => matchTypes(member, actualType));
      const template = declaredType.members.find(({ kind }) => kind === 'template');
      if (matches.length > 0 || !template) return matches;
      const otherTypes = listAlternatives(actualType).filter(
        (type) => testType(hierarchy, type, createUnion(structuredTypes)) !== true,
      );
      return matchTypes(template, createUnion(otherTypes));
    }
    case 'array':
      return (['keyType', 'valueType'] as const).flatMap((part) =>
        matchTypes(declaredType[part], getIteratedType(hierarchy, actualType, part)),
      );
    case 'classString':
      return listAlternatives(actualType).flatMap((type) =>
        type.kind === 'classString' ? matchTypes(declaredType.instanceType, type.instanceType) : [],
      );
    case 'callable':
      return actualType.kind === 'callable' ? matchTypes(declaredType.returnType, actualType.returnType) : [];
    case 'object':
      return listObjectTypes(actualType).flatMap((type) => {
        const actualArguments = hierarchy.findTypeArguments(type, declaredType.className) ?? [];
        return actualArguments.flatMap((actual, index) =>
          matchTypes(declaredType.typeArguments[index] ?? UNKNOWN, actual),
        );
      });
    default:
      return [];
  }
}

/** Replaces each conditional type in `type` with the branch that applies, or with both when that is not known. */
export function evaluateConditions(
  hierarchy: ClassHierarchy,
  type: PhpType,
  getArgumentType: (parameterName: string) => PhpType,
): PhpType {
  const evaluatedType = mapInnerTypes(type, (innerType) =>
    evaluateConditions(hierarchy, innerType, getArgumentType),
  );
  if (evaluatedType.kind !== 'conditional') return evaluatedType;
  const { subject, target, thenType, elseType } = evaluatedType;
  const isMatch = testType(
    hierarchy,
    typeof subject === 'string' ? getArgumentType(subject) : subject,
    target,
  );
  if (isMatch === undefined) return createUnion([thenType, elseType]);
  return isMatch ? thenType : elseType;
}

/** Returns true when every value of `type` is a `target`, false when none is, and undefined otherwise. */
function testType(hierarchy: ClassHierarchy, type: PhpType, target: PhpType): boolean | undefined {
  const alternatives = listAlternatives(type);
  if (alternatives.some(({ kind }) => kind === 'unknown' || kind === 'template')) return undefined;
  const results = alternatives.map((alternative) =>
    listAlternatives(target).some((candidate) => isAssignable(hierarchy, alternative, candidate)),
  );
  return new Set(results).size === 1 ? results[0] : undefined;
}

/** Compares two types that are no unions, without their type arguments. */
export function isAssignable(hierarchy: ClassHierarchy, type: PhpType, target: PhpType): boolean {
  if (target.kind === 'object') {
    return listObjectTypes(type).some(({ className }) => hierarchy.isSubtype(className, target.className));
  }
  if (target.kind !== 'primitive') return type.kind === target.kind;
  if (target.name === 'object' && listObjectTypes(type).length > 0) return true;
  if (target.name === 'string' && type.kind === 'classString') return true;
  return isPrimitive(type, target.name) || (target.name === 'bool' && isPrimitive(type, 'true', 'false'));
}
