import type { PhpSymbolKind, SymbolName } from '../../../../src/protocol/language';
import { getNameKey, type GlobalDeclaration, type SymbolGroup } from '../../declarations/declaration';
import { getNamespace, getShortName } from '../../declarations/name-scope';
import type { SyntaxNode } from '../../syntax/syntax-node';
import { type Callable, isMember } from '../../types/declared-types';
import type { Member } from '../../types/members';

/** A parameter of a named function or method. That of a closure is a `VariableSymbol`. */
export interface ParameterSymbol {
  kind: 'parameter';
  name: string;
  callable: Callable;
}

export interface VariableSymbol {
  kind: 'variable';
  name: string;
  path: string;
  /** Undefined for a global variable. */
  functionNode: SyntaxNode | undefined;
}

export type PhpSymbol = GlobalDeclaration | Member | ParameterSymbol | VariableSymbol;

/** What one name in the source text refers to. */
export interface Reference {
  group: SymbolGroup;
  /** Empty when the name is not resolved. A receiver with a union type gives several. */
  symbols: PhpSymbol[];
  /** False when the name may also refer to a symbol that is not in `symbols`. */
  isCertain: boolean;
  isDeclaration: boolean;
}

export function createReference(
  group: SymbolGroup,
  symbol: PhpSymbol | undefined,
  isDeclaration: boolean = false,
): Reference {
  return { group, symbols: symbol ? [symbol] : [], isCertain: true, isDeclaration };
}

export function isGlobalVariable(symbol: PhpSymbol): boolean {
  return symbol.kind === 'variable' && !symbol.functionNode;
}

export function isMagicMember(symbol: PhpSymbol): boolean {
  return isMember(symbol) && symbol.declaration.isMagic === true;
}

/** Returns a string that is equal for the same symbol, also between two analyses. */
export function getSymbolId(symbol: PhpSymbol): string {
  const key = getNameKey(symbol.kind, symbol.name);
  if (symbol.kind === 'variable') return `${symbol.path}/${symbol.functionNode?.start}/${key}`;
  if (symbol.kind === 'parameter') return `${getSymbolId(symbol.callable)}/${key}`;
  return isMember(symbol) ? `${getSymbolId(symbol.owner)}/${key}` : key;
}

/** Returns the path of the file that declares `symbol`. */
export function getSymbolPath(symbol: PhpSymbol): string {
  if (symbol.kind === 'parameter') return getSymbolPath(symbol.callable);
  return isMember(symbol) ? symbol.owner.path : symbol.path;
}

export function getDisplayName({ kind, name }: { kind: PhpSymbolKind; name: string }): string {
  return kind === 'variable' || kind === 'parameter' || kind === 'property' ? `$${name}` : getShortName(name);
}

export function getSymbolName(symbol: PhpSymbol): SymbolName {
  return { kind: symbol.kind, name: getDisplayName(symbol), containerName: getContainerName(symbol) };
}

/** Returns the name with its class, as in `Cart::$items`. */
export function getQualifiedDisplayName(symbol: PhpSymbol): string {
  return isMember(symbol)
    ? `${getDisplayName(symbol.owner)}::${getDisplayName(symbol)}`
    : getDisplayName(symbol);
}

function getContainerName(symbol: PhpSymbol): string {
  if (symbol.kind === 'variable') return '';
  if (symbol.kind === 'parameter') return `${getQualifiedDisplayName(symbol.callable)}()`;
  // The name of an anonymous class goes on with its location.
  return isMember(symbol) ? symbol.owner.name.replace(/:.*/, '') : getNamespace(symbol.name);
}
