import { GROUP_BY_KIND, type SymbolGroup } from '../../declarations/declaration';
import { getShortName } from '../../declarations/name-scope';
import type { FileAnalysis } from '../../inference/file-analysis';
import { findVariableOwner, getCalledFunctionName, getLiteralValue } from '../../syntax/expressions';
import { FUNCTION_TYPES, INCLUDE_TYPES } from '../../syntax/node-types';
import type { SyntaxNode } from '../../syntax/syntax-node';
import { listNamingConventions, type NamingConvention } from './naming-conventions';
import { getSymbolId, type PhpSymbol } from './php-symbol';
import { findMissingSupertype, findRelatedSymbols } from './related-symbols';
import { getNameSpanAtCaret, resolveReference } from './resolve-reference';
import { isCompactArgument } from './textual-matches';

/** What a search for usages looks for. */
export interface SearchTarget {
  symbol: PhpSymbol;
  group: SymbolGroup;
  /** As it is written in a use: without a namespace or `$`. */
  name: string;
  /** `symbol` and its related symbols. */
  symbols: PhpSymbol[];
  ids: ReadonlySet<string>;
  conventions: NamingConvention[];
  /** Whether the target is a variable that included files and templates can read. */
  isSharedVariable: boolean;
  /** A supertype that is not indexed, and that may declare the target too. */
  missingSupertypeName: string | undefined;
}

export function findSearchTarget(analysis: FileAnalysis, offset: number): SearchTarget | undefined {
  const { text, root } = analysis.file;
  const word = getNameSpanAtCaret(text, offset);
  const symbolAtCaret = resolveReference(analysis, word)?.symbols[0];
  if (!symbolAtCaret) return undefined;

  const symbols = findRelatedSymbols(analysis.hierarchy, symbolAtCaret);
  // A promoted parameter is searched as its property, which more code can reach.
  const symbol = symbols.find(({ kind }) => kind === 'property') ?? symbolAtCaret;
  const group = GROUP_BY_KIND[symbol.kind];
  const name = getShortName(symbol.name);
  return {
    symbol,
    group,
    name,
    symbols,
    ids: new Set(symbols.map(getSymbolId)),
    conventions: symbols.flatMap((related) => listNamingConventions(analysis, related)),
    isSharedVariable: group === 'variable' && isVariableShared(symbol, root.getNodeAt(word.start)),
    missingSupertypeName: findMissingSupertype(analysis.hierarchy, symbols),
  };
}

export function isTargetSymbol({ ids }: SearchTarget, symbol: PhpSymbol): boolean {
  return ids.has(getSymbolId(symbol));
}

/** Whether an included file or a template can read the variable that is used at `node`. */
export function isVariableShared({ kind, name }: PhpSymbol, node: SyntaxNode): boolean {
  const functionNode = findVariableOwner(node, `$${name}`);
  if (!functionNode) return kind === 'variable';
  return functionNode
    .listDescendants(FUNCTION_TYPES)
    .some(
      (other) =>
        INCLUDE_TYPES.has(other.type) ||
        getCalledFunctionName(other) === 'get_defined_vars' ||
        (getLiteralValue(other) === name && isCompactArgument(other)),
    );
}
