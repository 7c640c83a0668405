import { GROUP_BY_KIND, type SymbolGroup } from '../../declarations/declaration';
import { getShortName } from '../../declarations/name-scope';
import type { FileAnalysis } from '../../inference/file-analysis';
import { findVariableOwner, getCalledFunctionName, getLiteralValue } from '../../syntax/expressions';
import { FUNCTION_TYPES, INCLUDE_TYPES } from '../../syntax/node-types';
import type { SyntaxNode } from '../../syntax/syntax-node';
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
  /** Whether the target is a variable that included files and templates can read. */
  isSharedVariable: boolean;
  /** A supertype that is not indexed, and that may declare the target too. */
  missingSupertypeName: string | undefined;
}

export function findSearchTarget(analysis: FileAnalysis, offset: number): SearchTarget | undefined {
  const { text, root } = analysis.file;
  const word = getNameSpanAtCaret(text, offset);
  const symbol = resolveReference(analysis, word)?.symbols[0];
  if (!symbol) return undefined;

  const group = GROUP_BY_KIND[symbol.kind];
  const name = getShortName(symbol.name);
  const symbols = findRelatedSymbols(analysis.hierarchy, symbol);
  const missingSupertypeName = findMissingSupertype(analysis.hierarchy, symbols);
  const isSharedVariable =
    group === 'variable' && isShared(findVariableOwner(root.getNodeAt(word.start), `$${name}`), symbol);
  return {
    symbol,
    group,
    name,
    symbols,
    ids: new Set(symbols.map(getSymbolId)),
    isSharedVariable,
    missingSupertypeName,
  };
}

function isShared(functionNode: SyntaxNode | undefined, { kind, name }: PhpSymbol): boolean {
  if (!functionNode) return kind === 'variable';
  return functionNode
    .listDescendants(FUNCTION_TYPES)
    .some(
      (node) =>
        INCLUDE_TYPES.has(node.type) ||
        getCalledFunctionName(node) === 'get_defined_vars' ||
        (getLiteralValue(node) === name && isCompactArgument(node)),
    );
}
