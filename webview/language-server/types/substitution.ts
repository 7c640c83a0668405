import { mapInnerTypes, type PhpType, UNKNOWN } from './php-type';

/** The type argument of each template, by the template's id. */
export type TemplateBindings = ReadonlyMap<string, PhpType>;

const MAX_TYPE_SIZE = 300;

/** Replaces the templates of `bindings` in `type`, and `static` with `receiver`. */
export function substituteType(type: PhpType, bindings: TemplateBindings, receiver?: PhpType): PhpType {
  const replaceType = (innerType: PhpType): PhpType => {
    if (innerType.kind === 'template') return bindings.get(innerType.id) ?? innerType;
    const mappedType = mapInnerTypes(innerType, replaceType);
    if (mappedType.kind !== 'static' || !receiver) return mappedType;
    const { typeArguments } = mappedType;
    return receiver.kind === 'object' && typeArguments.length > 0 ? { ...receiver, typeArguments } : receiver;
  };
  return limitTypeSize(replaceType(type));
}

/** A recursive template or a nested array can double in size at each step. Past the limit, its parts are unknown. */
export function limitTypeSize(type: PhpType): PhpType {
  let remainingSize = MAX_TYPE_SIZE;
  const copyType = (innerType: PhpType): PhpType => {
    remainingSize -= 1;
    return remainingSize < 0 ? UNKNOWN : mapInnerTypes(innerType, copyType);
  };
  return copyType(type);
}
