import type { ClassHierarchy } from './class-hierarchy';
import { getDeclaredType } from './declared-types';
import { findMembers, listObjectTypes } from './members';
import {
  createUnion,
  isPrimitive,
  mapAlternatives,
  NEVER,
  type ObjectType,
  type PhpType,
  UNKNOWN,
} from './php-type';

export type ElementPart = 'keyType' | 'valueType';

const MAX_AGGREGATE_DEPTH = 3;

/** Returns the type of the keys or values that `foreach` yields for `type`. */
export function getIteratedType(
  hierarchy: ClassHierarchy,
  type: PhpType,
  part: ElementPart,
  depth: number = 0,
): PhpType {
  return mapAlternatives(type, (alternative) => {
    if (alternative.kind === 'array') return alternative[part];
    if (alternative.kind === 'template') return getIteratedType(hierarchy, alternative.bound, part, depth);
    return getObjectElementType(alternative, (objectType) => {
      const typeArguments = hierarchy.findTypeArguments(objectType, 'Traversable');
      if (!typeArguments) return hierarchy.symbols.findClass(objectType.className) ? NEVER : UNKNOWN;
      const documentedType = typeArguments[part === 'keyType' ? 0 : 1] ?? UNKNOWN;
      if (hierarchy.isSubtype(objectType.className, 'Iterator')) {
        // A subclass may narrow the method beyond the type arguments that it inherits.
        const methodType = getMethodType(hierarchy, objectType, part === 'keyType' ? 'key' : 'current');
        return methodType.kind === 'object' || documentedType === UNKNOWN ? methodType : documentedType;
      }
      if (documentedType !== UNKNOWN || depth >= MAX_AGGREGATE_DEPTH) return documentedType;
      return getIteratedType(hierarchy, getMethodType(hierarchy, objectType, 'getIterator'), part, depth + 1);
    });
  });
}

/** Returns the type of `$value[key]`. `key` is undefined when it is no literal. */
export function getOffsetType(hierarchy: ClassHierarchy, type: PhpType, key: string | undefined): PhpType {
  return mapAlternatives(type, (alternative) => {
    if (alternative.kind === 'array') return alternative.shape?.get(key ?? '') ?? alternative.valueType;
    if (alternative.kind === 'template') return getOffsetType(hierarchy, alternative.bound, key);
    if (isPrimitive(alternative, 'string')) return alternative;
    return getObjectElementType(alternative, (objectType) =>
      getMethodType(hierarchy, objectType, 'offsetGet'),
    );
  });
}

function getObjectElementType(type: PhpType, getElementType: (objectType: ObjectType) => PhpType): PhpType {
  if (type.kind === 'primitive' && type.name !== 'object') return NEVER;
  const knownTypes = listObjectTypes(type)
    .map(getElementType)
    .filter((elementType) => elementType !== UNKNOWN);
  return knownTypes.length > 0 ? createUnion(knownTypes) : UNKNOWN;
}

function getMethodType(hierarchy: ClassHierarchy, type: ObjectType, methodName: string): PhpType {
  const [method] = findMembers(hierarchy, type, 'method', methodName);
  return method ? getDeclaredType(hierarchy, method) : UNKNOWN;
}
