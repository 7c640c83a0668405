import { getShortName } from '../declarations/name-scope';

export interface ObjectType {
  kind: 'object';
  className: string;
  typeArguments: PhpType[];
}

export interface ArrayType {
  kind: 'array';
  keyType: PhpType;
  valueType: PhpType;
  /** The known keys of an array shape. */
  shape?: ReadonlyMap<string, PhpType>;
}

export interface CallableType {
  kind: 'callable';
  parameterTypes: PhpType[];
  returnType: PhpType;
}

export interface TemplateType {
  kind: 'template';
  name: string;
  /** Includes the name of the declaring class or function. */
  id: string;
  bound: PhpType;
}

/** `(subject is target ? thenType : elseType)`. A string subject is the name of a parameter. */
export interface ConditionalType {
  kind: 'conditional';
  subject: PhpType | string;
  target: PhpType;
  thenType: PhpType;
  elseType: PhpType;
}

export type PhpType =
  | { kind: 'unknown' }
  | { kind: 'primitive'; name: string }
  /** `static` or `$this`, until the receiver is known. */
  | { kind: 'static'; typeArguments: PhpType[] }
  | { kind: 'classString'; instanceType: PhpType }
  | { kind: 'union' | 'intersection'; members: PhpType[] }
  | ObjectType
  | ArrayType
  | CallableType
  | TemplateType
  | ConditionalType;

export const UNKNOWN: PhpType = { kind: 'unknown' };
/** The type without values: that of an unassigned variable, or of a call that does not return. */
export const NEVER: PhpType = { kind: 'union', members: [] };
export const NULL = createPrimitive('null');
export const BOOL = createPrimitive('bool');
export const INT = createPrimitive('int');
export const FLOAT = createPrimitive('float');
export const STRING = createPrimitive('string');

const MAX_UNION_MEMBER_COUNT = 32;

export function createPrimitive(name: string): PhpType {
  return { kind: 'primitive', name };
}

export function createObject(className: string, typeArguments: PhpType[] = []): ObjectType {
  return { kind: 'object', className, typeArguments };
}

export function createArray(keyType: PhpType = UNKNOWN, valueType: PhpType = UNKNOWN): ArrayType {
  return { kind: 'array', keyType, valueType };
}

export function createShape(shape: ReadonlyMap<string, PhpType>): ArrayType {
  const keyTypes = [...shape.keys()].map((key) => (/^\d+$/.test(key) ? INT : STRING));
  return { ...createArray(createUnion(keyTypes), createUnion([...shape.values()])), shape };
}

export function createUnion(types: PhpType[]): PhpType {
  const alternatives = [...new Set(types.flatMap(listAlternatives))];
  const members = [...new Map(alternatives.map((type) => [getTypeKey(type), type])).values()];
  if (members.length > MAX_UNION_MEMBER_COUNT) return UNKNOWN;
  return members.length > 1 ? { kind: 'union', members } : (members[0] ?? NEVER);
}

export function listAlternatives(type: PhpType): PhpType[] {
  return type.kind === 'union' ? type.members : [type];
}

export function mapAlternatives(type: PhpType, mapType: (alternative: PhpType) => PhpType): PhpType {
  return type.kind === 'union' ? createUnion(type.members.map(mapType)) : mapType(type);
}

export function isPrimitive(type: PhpType, ...names: string[]): boolean {
  return type.kind === 'primitive' && names.includes(type.name);
}

export function removePrimitives(type: PhpType, ...names: string[]): PhpType {
  return mapAlternatives(type, (alternative) => (isPrimitive(alternative, ...names) ? NEVER : alternative));
}

/** Returns `type` with each type that it directly contains replaced by the result of `mapType`. */
export function mapInnerTypes(type: PhpType, mapType: (innerType: PhpType) => PhpType): PhpType {
  switch (type.kind) {
    case 'object':
    case 'static':
      return { ...type, typeArguments: type.typeArguments.map(mapType) };
    case 'array':
      return type.shape
        ? createShape(new Map([...type.shape].map(([key, valueType]) => [key, mapType(valueType)])))
        : createArray(mapType(type.keyType), mapType(type.valueType));
    case 'classString':
      return { ...type, instanceType: mapType(type.instanceType) };
    case 'callable':
      return {
        ...type,
        parameterTypes: type.parameterTypes.map(mapType),
        returnType: mapType(type.returnType),
      };
    case 'union':
      return createUnion(type.members.map(mapType));
    case 'intersection':
      return { ...type, members: type.members.map(mapType) };
    case 'conditional': {
      const subject = typeof type.subject === 'string' ? type.subject : mapType(type.subject);
      return { ...type, subject, thenType: mapType(type.thenType), elseType: mapType(type.elseType) };
    }
    default:
      return type;
  }
}

/** Returns a string that is equal for equal types. */
export function getTypeKey(type: PhpType): string {
  return formatType(type, (className) => className);
}

/** Returns `type` in the syntax of PHPDoc. */
export function formatType(type: PhpType, formatClassName: (name: string) => string = getShortName): string {
  const formatList = (types: PhpType[], separator: string = ', '): string =>
    types.map((innerType) => formatType(innerType, formatClassName)).join(separator);
  const formatGeneric = (name: string, types: PhpType[]): string =>
    types.every((innerType) => innerType === UNKNOWN) ? name : `${name}<${formatList(types)}>`;

  switch (type.kind) {
    case 'unknown':
      return 'mixed';
    case 'primitive':
    case 'template':
      return type.name;
    case 'static':
      return formatGeneric('static', type.typeArguments);
    case 'object':
      return formatGeneric(formatClassName(type.className), type.typeArguments);
    case 'classString':
      return formatGeneric('class-string', [type.instanceType]);
    case 'array':
      return type.shape
        ? `array{${[...type.shape].map(([key, value]) => `${key}: ${formatList([value])}`).join(', ')}}`
        : formatGeneric(
            'array',
            type.keyType === UNKNOWN ? [type.valueType] : [type.keyType, type.valueType],
          );
    case 'callable':
      return type.parameterTypes.length === 0 && type.returnType === UNKNOWN
        ? 'callable'
        : `callable(${formatList(type.parameterTypes)}): ${formatList([type.returnType])}`;
    case 'union':
      return formatList(type.members, '|') || 'never';
    case 'intersection':
      return formatList(type.members, '&');
    case 'conditional':
      return formatList([type.thenType, type.elseType], '|');
  }
}
