import {
  BOOL,
  createArray,
  createPrimitive,
  createUnion,
  FLOAT,
  INT,
  NEVER,
  type PhpType,
  STRING,
  UNKNOWN,
} from './php-type';

const PRIMITIVE_NAMES = [
  'int',
  'float',
  'string',
  'bool',
  'true',
  'false',
  'null',
  'void',
  'object',
  'resource',
];

const FIXED_TYPES = new Map<string, PhpType>([
  ...PRIMITIVE_NAMES.map((name) => [name, createPrimitive(name)] as const),
  ['integer', INT],
  ['double', FLOAT],
  ['boolean', BOOL],
  ['array-key', createUnion([INT, STRING])],
  ['numeric', createUnion([INT, FLOAT, STRING])],
  ['scalar', createUnion([INT, FLOAT, STRING, BOOL])],
  ['callable', { kind: 'callable', parameterTypes: [], returnType: UNKNOWN }],
  ['mixed', UNKNOWN],
  ['never', NEVER],
  ['never-return', NEVER],
  ['no-return', NEVER],
]);

/** PHP reserves none of these, so with a capital letter they name a class. */
const UNRESERVED_KEYWORD_PATTERN = /^(Integer|Double|Boolean|Numeric|Scalar|Resource)$/;

/** Returns the type that the keyword `name` stands for, or undefined when `name` is no keyword. */
export function resolveTypeKeyword(name: string, typeArguments: PhpType[]): PhpType | undefined {
  if (UNRESERVED_KEYWORD_PATTERN.test(name)) return undefined;
  const keyword = name.toLowerCase().replace('non-empty-', '');
  const [firstArgument = UNKNOWN, secondArgument] = typeArguments;
  switch (keyword) {
    case 'array':
    case 'iterable':
      return secondArgument
        ? createArray(firstArgument, secondArgument)
        : createArray(UNKNOWN, firstArgument);
    case 'list':
      return createArray(INT, firstArgument);
    case 'class-string':
      return { kind: 'classString', instanceType: firstArgument };
    case 'static':
    case '$this':
      return { kind: 'static', typeArguments };
    default:
      return FIXED_TYPES.get(keyword) ?? resolveRefinedKeyword(keyword);
  }
}

/** A class name cannot contain a hyphen, as in `positive-int`, or a dollar sign. */
function resolveRefinedKeyword(keyword: string): PhpType | undefined {
  if (!/[-$]/.test(keyword)) return undefined;
  if (keyword.endsWith('-string')) return STRING;
  return /-int$|^int-/.test(keyword) ? INT : UNKNOWN;
}
