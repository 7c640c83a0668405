import {
  type ClassDeclaration,
  CONSTRUCTOR_NAME,
  type ParameterDeclaration,
} from '../declarations/declaration';
import { getShortName } from '../declarations/name-scope';
import type { ClassHierarchy } from '../types/class-hierarchy';
import {
  type Callable,
  getDeclaration,
  getDeclaredType,
  getParameterType,
  isMember,
  type TypedSymbol,
} from '../types/declared-types';
import { formatType, type PhpType, UNKNOWN } from '../types/php-type';

/** A longer signature gets a line for each parameter, to fit a phone. */
const MAX_SINGLE_LINE_LENGTH = 44;

export function joinWords(...words: (string | undefined | false)[]): string {
  return words.filter(Boolean).join(' ');
}

export function formatParameter({
  name,
  type,
  defaultValue,
  isByReference,
  isVariadic,
}: ParameterDeclaration): string {
  const variable = `${isByReference ? '&' : ''}${isVariadic ? '...' : ''}$${name}`;
  return joinWords(type, variable, defaultValue && `= ${defaultValue}`);
}

/** Formats each parameter with its most precise type. */
export function formatParameters(hierarchy: ClassHierarchy, callable: Callable): string[] {
  return (getDeclaration(callable).parameters ?? []).map((parameter, index) => {
    const type = formatKnownType(getParameterType(hierarchy, callable, index)) ?? parameter.type;
    return formatParameter({ ...parameter, type });
  });
}

/** Returns undefined when `symbol` declares no type. */
export function formatDeclaredType(hierarchy: ClassHierarchy, symbol: TypedSymbol): string | undefined {
  if (symbol.name === CONSTRUCTOR_NAME) return undefined;
  return formatKnownType(getDeclaredType(hierarchy, symbol)) ?? getDeclaration(symbol).type;
}

export function formatKnownType(type: PhpType): string | undefined {
  return type === UNKNOWN ? undefined : formatType(type);
}

export function formatSignature(hierarchy: ClassHierarchy, symbol: TypedSymbol): string {
  const { value } = getDeclaration(symbol);
  const name = getShortName(symbol.name);
  const modifiers = isMember(symbol) ? symbol.declaration.modifiers : [];
  const type = formatDeclaredType(hierarchy, symbol);
  const initializer = value && `= ${value}`;

  switch (symbol.kind) {
    case 'property':
      return joinWords(...modifiers, type, `$${name}`, initializer);
    case 'enumCase':
      return joinWords('case', name, initializer);
    case 'constant':
    case 'classConstant':
      return joinWords(...modifiers, 'const', type, name, initializer);
    case 'function':
    case 'method': {
      const head = joinWords(...modifiers, 'function', name);
      const tail = type ? `: ${type}` : '';
      const parameters = formatParameters(hierarchy, symbol);
      const singleLine = `${head}(${parameters.join(', ')})${tail}`;
      const fitsOneLine = parameters.length === 0 || singleLine.length <= MAX_SINGLE_LINE_LENGTH;
      return fitsOneLine ? singleLine : `${head}(\n  ${parameters.join(',\n  ')}\n)${tail}`;
    }
  }
}

export function formatClassHeader({
  kind,
  name,
  modifiers,
  parentName,
  interfaceNames,
}: ClassDeclaration): string {
  const interfaceList = interfaceNames
    .filter((interfaceName) => kind !== 'enum' || !/^(Unit|Backed)Enum$/.test(interfaceName))
    .map(getShortName)
    .join(', ');
  const clauses = [
    joinWords(...modifiers, kind, getShortName(name)),
    parentName && `extends ${getShortName(parentName)}`,
    interfaceList && `${kind === 'interface' ? 'extends' : 'implements'} ${interfaceList}`,
  ].filter(Boolean);
  return clauses.join(clauses.join(' ').length <= MAX_SINGLE_LINE_LENGTH ? ' ' : '\n  ');
}
