import {
  type ConstantDeclaration,
  CONSTRUCTOR_NAME,
  type Declaration,
  type FunctionDeclaration,
} from '../declarations/declaration';
import { type DocTag, findTags, getDocComment } from '../phpdoc/doc-comment';
import type { ClassHierarchy } from './class-hierarchy';
import { findMembers, listObjectTypes, type Member } from './members';
import { listAlternatives, type PhpType, UNKNOWN } from './php-type';
import { substituteType } from './substitution';
import { resolveType, type TypeScope } from './type-scope';

export type Callable = FunctionDeclaration | Member;
export type TypedSymbol = Callable | ConstantDeclaration;

/** Where one declaration states a type. */
interface TypeTexts {
  nativeText: string | undefined;
  tag: DocTag | undefined;
}

export function isMember(symbol: object): symbol is Member {
  return 'owner' in symbol;
}

export function getDeclaration(symbol: TypedSymbol): Declaration {
  return isMember(symbol) ? symbol.declaration : symbol;
}

export function createSymbolScope({ symbols }: ClassHierarchy, symbol: TypedSymbol): TypeScope {
  if (!isMember(symbol)) return { symbols, nameScope: symbol.scope, callable: symbol };
  const { owner, selfClass, declaration } = symbol;
  return { symbols, nameScope: owner.scope, owner, selfClass, callable: declaration };
}

/** Resolves a type that is written in the declaration of `symbol`. */
export function resolveSymbolType(
  hierarchy: ClassHierarchy,
  symbol: TypedSymbol,
  text: string | undefined,
): PhpType {
  const type = resolveType(createSymbolScope(hierarchy, symbol), text);
  return isMember(symbol) ? substituteType(type, symbol.bindings, symbol.receiver) : type;
}

/** Returns `symbol` and then the members that it overrides, from which it inherits PHPDoc. */
export function listDocSources(hierarchy: ClassHierarchy, symbol: TypedSymbol): TypedSymbol[] {
  if (!isMember(symbol) || symbol.name === CONSTRUCTOR_NAME) return [symbol];
  const members = findMembers(hierarchy, symbol.receiver, symbol.kind, symbol.name);
  const ownIndex = members.findIndex(({ owner }) => owner.name === symbol.owner.name);
  return [symbol, ...members.slice(ownIndex + 1).filter(({ isMixin }) => !isMixin)];
}

/** Returns the return type of a function or method, or the type of a property or constant. */
export function getDeclaredType(hierarchy: ClassHierarchy, symbol: TypedSymbol): PhpType {
  if (symbol.kind === 'enumCase') return symbol.receiver;
  const promotion = isMember(symbol) && findPromotingParameter(symbol);
  if (promotion && !symbol.declaration.doc)
    return getParameterType(hierarchy, promotion.callable, promotion.index);

  return selectType(hierarchy, symbol, (declaration) => ({
    nativeText: declaration.type,
    tag: findTags(getDocComment(declaration), declaration.parameters ? 'return' : 'var')[0],
  }));
}

/** For a variadic parameter, returns the type of one argument. */
export function getParameterType(hierarchy: ClassHierarchy, callable: Callable, index: number): PhpType {
  return selectType(hierarchy, callable, (declaration) => {
    const parameter = declaration.parameters?.[index];
    const tags = findTags(getDocComment(declaration), 'param');
    return {
      nativeText: parameter?.type,
      tag: tags.find(({ variableName }) => variableName === parameter?.name),
    };
  });
}

/** Returns the constructor and the index of its parameter that declares `property`. */
export function findPromotingParameter(property: Member): { callable: Member; index: number } | undefined {
  if (property.kind !== 'property') return undefined;
  const declaration = property.owner.members.find(({ name }) => name === CONSTRUCTOR_NAME);
  const index = declaration?.parameters?.findIndex(
    ({ name, isPromoted }) => isPromoted && name === property.name,
  );
  if (!declaration || index === undefined || index < 0) return undefined;
  return { callable: { ...property, kind: 'method', name: CONSTRUCTOR_NAME, declaration }, index };
}

/** Chooses between the native type and the nearest PHPDoc type. */
function selectType(
  hierarchy: ClassHierarchy,
  symbol: TypedSymbol,
  getTexts: (declaration: Declaration) => TypeTexts,
): PhpType {
  let nativeType = UNKNOWN;
  for (const source of listDocSources(hierarchy, symbol)) {
    const { nativeText, tag } = getTexts(getDeclaration(source));
    if (nativeType === UNKNOWN) nativeType = resolveSymbolType(hierarchy, source, nativeText);
    const docType = resolveSymbolType(hierarchy, source, tag?.type);
    if (isRefinement(hierarchy, docType, nativeType, source === symbol)) return docType;
  }
  return nativeType;
}

/** Inherited PHPDoc must not widen a native type that the override has narrowed. */
function isRefinement(
  hierarchy: ClassHierarchy,
  docType: PhpType,
  nativeType: PhpType,
  isOwnDoc: boolean,
): boolean {
  if (docType === UNKNOWN || nativeType === UNKNOWN) return docType !== UNKNOWN;
  if (listAlternatives(docType).includes(UNKNOWN)) return false;
  const nativeClasses = listObjectTypes(nativeType);
  const docClasses = listObjectTypes(docType);
  if (nativeClasses.length === 0) return true;
  if (isOwnDoc) return docClasses.every(({ className }) => hierarchy.symbols.findClass(className));
  return (
    docClasses.length > 0 &&
    docClasses.every((doc) =>
      nativeClasses.some((native) => hierarchy.isSubtype(doc.className, native.className)),
    )
  );
}
