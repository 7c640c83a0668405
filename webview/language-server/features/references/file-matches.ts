import type { UnprovenReason } from '../../../../src/protocol/language';
import { getNameKey } from '../../declarations/declaration';
import type { FileAnalysis } from '../../inference/file-analysis';
import { findWords, getTextBefore } from '../../syntax/identifiers';
import { containsOffset, type SyntaxNode, type TextSpan } from '../../syntax/syntax-node';
import { isMember } from '../../types/declared-types';
import { resolveVariable } from './code-reference';
import { findDynamicUses } from './dynamic-names';
import { getSymbolId, type Reference } from './php-symbol';
import { resolveReference } from './resolve-reference';
import type { SearchTarget } from './search-target';
import { getUnparsedTextKind, looksLikeCode } from './textual-matches';

interface Verdict {
  isDeclaration?: boolean;
  unprovenReason?: UnprovenReason;
}

export type Match = TextSpan & Verdict;

/** Returns the proven and the possible uses of `target` in one file, in source order. */
export function findFileMatches(analysis: FileAnalysis, target: SearchTarget): Match[] {
  const { text, blocks } = analysis.file;
  const aliases = blocks
    .flatMap(({ scope }) => scope.imports)
    .filter(({ group, name }) => target.ids.has(getNameKey(group, name)))
    .map(({ alias }) => alias);
  const spelledMatches = findWords(text, [target.name, ...aliases]).flatMap((word) => {
    const verdict = classifyWord(analysis, target, word);
    return verdict ? [{ ...word, ...verdict }] : [];
  });
  const dynamicMatches = findDynamicUses(analysis, target).map(({ start, end }): Match => ({
    start,
    end,
    unprovenReason: 'dynamicName',
  }));
  return [...spelledMatches, ...dynamicMatches].sort((first, second) => first.start - second.start);
}

/** Returns undefined when `word` is no use of `target`. */
function classifyWord(analysis: FileAnalysis, target: SearchTarget, word: TextSpan): Verdict | undefined {
  const { file } = analysis;
  const spelling = file.text.slice(word.start, word.end);
  const reference = resolveReference(analysis, word);
  if (reference?.symbols.some((symbol) => target.ids.has(getSymbolId(symbol)))) {
    const isProven =
      reference.isCertain && reference.symbols.every((symbol) => target.ids.has(getSymbolId(symbol)));
    return isProven ? { isDeclaration: reference.isDeclaration } : { unprovenReason: 'ambiguousType' };
  }

  if (getNameKey(target.group, spelling) !== getNameKey(target.group, target.name)) return undefined;
  if (file.errorSpans.some((span) => containsOffset(span, word.start)))
    return { unprovenReason: 'unsupportedSyntax' };
  if (reference) return classifyOtherReference(target, reference);

  const node = file.root.getNodeAt(word.start);
  const unprovenReason = spelling === target.name ? getUnparsedTextKind(file, node) : undefined;
  if (!unprovenReason) return undefined;
  const isPossibleUse =
    target.group === 'variable'
      ? isPossibleVariableUse(analysis, target, node, word, unprovenReason)
      : unprovenReason !== 'compact' && looksLikeCode(file.text, word, target.group);
  return isPossibleUse ? { unprovenReason } : undefined;
}

/** `reference` has the target's name, and does not resolve to the target. */
function classifyOtherReference(
  target: SearchTarget,
  { group, symbols, isCertain }: Reference,
): Verdict | undefined {
  if (group !== target.group) return undefined;
  if (!isCertain) return { unprovenReason: 'unknownType' };
  // A facade or proxy declares its magic members in PHPDoc and forwards them by name.
  if (symbols.some((symbol) => isMember(symbol) && symbol.declaration.isMagic))
    return { unprovenReason: 'ambiguousType' };
  const isGlobalVariable = symbols.some((symbol) => symbol.kind === 'variable' && !symbol.functionNode);
  return target.isSharedVariable && isGlobalVariable ? { unprovenReason: 'otherScript' } : undefined;
}

function isPossibleVariableUse(
  analysis: FileAnalysis,
  target: SearchTarget,
  node: SyntaxNode,
  word: TextSpan,
  textKind: UnprovenReason,
): boolean {
  if (textKind === 'compact') {
    return resolveVariable(analysis, node, target.name).symbols.some((symbol) =>
      target.ids.has(getSymbolId(symbol)),
    );
  }
  if (!target.isSharedVariable) return false;
  if (textKind === 'template') return looksLikeCode(node.source, word, 'variable');
  return /\$GLOBALS\[\s*['"]$/.test(getTextBefore(node.source, word.start));
}
