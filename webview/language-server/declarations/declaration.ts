import type { ClassKind, MemberKind, PhpSymbolKind } from '../../../src/protocol/language';
import type { TextSpan } from '../syntax/syntax-node';
import type { NameScope } from './name-scope';

/** Declarations are JSON data. Types and PHPDoc stay source text until a request needs them. */
export interface Declaration extends TextSpan {
  /** Qualified for a global declaration, without a leading backslash. It never starts with `$`. */
  name: string;
  /** The offset of the unqualified name, after any `$`. */
  nameStart: number;
  doc?: string;
  docStart?: number;
  /** The native type of a property or constant, or the return type of a function. */
  type?: string;
  /** The start of the initial value of a property, constant or enum case. */
  value?: string;
  parameters?: ParameterDeclaration[];
}

export interface ParameterDeclaration {
  name: string;
  nameStart: number;
  type?: string;
  defaultValue?: string;
  isVariadic?: boolean;
  isByReference?: boolean;
  isPromoted?: boolean;
}

export interface MemberDeclaration extends Declaration {
  kind: MemberKind;
  modifiers: string[];
  /** Provided by `__call` or `__get`, as `@method` and `@property` declare. */
  isMagic?: boolean;
  /** The method from which Eloquent derives this magic member. */
  sourceMethodName?: string;
}

interface ScopedDeclaration extends Declaration {
  path: string;
  scope: NameScope;
}

/** `Trait::method insteadof Other` or `Trait::method as visibility alias`. */
export interface TraitRule {
  methodName: string;
  traitName?: string;
  excludedTraitName?: string;
  visibility?: string;
  alias?: { name: string; nameStart: number };
}

export interface ClassDeclaration extends ScopedDeclaration {
  kind: ClassKind;
  modifiers: string[];
  parentName?: string;
  interfaceNames: string[];
  traitNames: string[];
  traitRules: TraitRule[];
  /** The PHPDoc of the `use` statements, which passes type arguments to traits. */
  traitDoc?: string;
  members: MemberDeclaration[];
}

export interface FunctionDeclaration extends ScopedDeclaration {
  kind: 'function';
}

export interface ConstantDeclaration extends ScopedDeclaration {
  kind: 'constant';
}

export type GlobalDeclaration = ClassDeclaration | FunctionDeclaration | ConstantDeclaration;

/** Two symbols can collide only when they are in the same group. */
export type GlobalGroup = 'class' | 'function' | 'constant';
export type MemberGroup = 'method' | 'property' | 'classConstant';
export type SymbolGroup = GlobalGroup | MemberGroup | 'variable';

export const GROUP_BY_KIND = {
  class: 'class',
  interface: 'class',
  trait: 'class',
  enum: 'class',
  function: 'function',
  constant: 'constant',
  method: 'method',
  property: 'property',
  classConstant: 'classConstant',
  enumCase: 'classConstant',
  parameter: 'variable',
  variable: 'variable',
} as const satisfies Record<PhpSymbolKind, SymbolGroup>;

export const ANONYMOUS_CLASS_PREFIX = 'class@anonymous';
export const CONSTRUCTOR_NAME = '__construct';

/** Returns a string that is equal for two names exactly when PHP takes them for the same. */
export function getNameKey(kind: PhpSymbolKind, name: string): string {
  const group = GROUP_BY_KIND[kind];
  const ignoresCase = group === 'class' || group === 'function' || group === 'method';
  return `${group}:${ignoresCase ? name.toLowerCase() : name}`;
}

export function isClassDeclaration(symbol: { kind: PhpSymbolKind }): symbol is ClassDeclaration {
  return GROUP_BY_KIND[symbol.kind] === 'class';
}

export function listSupertypeNames({ traitNames, parentName, interfaceNames }: ClassDeclaration): string[] {
  return [...traitNames, ...(parentName ? [parentName] : []), ...interfaceNames];
}
