import type { UnprovenReason } from '../../../../src/protocol/language';
import { getNameKey, GROUP_BY_KIND } from '../../declarations/declaration';
import type { FileAnalysis } from '../../inference/file-analysis';
import { findWords } from '../../syntax/identifiers';
import { containsOffset, type SyntaxNode, type TextSpan } from '../../syntax/syntax-node';
import { isMember } from '../../types/declared-types';
import { resolveVariable } from './code-reference';
import { findDynamicUses, mayHaveDynamicUse } from './dynamic-names';
import { isGlobalVariable, isMagicMember, type Reference } from './php-symbol';
import { resolveReference } from './resolve-reference';
import { isTargetSymbol, isVariableShared, type SearchTarget } from './search-target';
import { getUnparsedTextKind, looksLikeCode, matchesContext } from './textual-matches';

interface Classification {
  isDeclaration?: boolean;
  unprovenReason?: UnprovenReason;
}

export type Match = TextSpan & Classification;

/** Returns false when `findFileMatches` would find nothing in `text`. It needs no syntax tree. */
export function mayHaveMatch(text: string, target: SearchTarget): boolean {
  const names = [target.name, ...target.conventions.map(({ name }) => name)];
  return findWords(text, names).length > 0 || mayHaveDynamicUse(text, target);
}

/** Returns the proven and the possible uses of `target` in one file, in source order. */
export function findFileMatches(analysis: FileAnalysis, target: SearchTarget): Match[] {
  const { text, blocks } = analysis.file;
  const aliases = blocks
    .flatMap(({ scope }) => scope.imports)
    .filter(({ group, name }) => target.ids.has(getNameKey(group, name)))
    .map(({ alias }) => alias);
  const matchesByStart = new Map<number, Match>();
  for (const word of findConventionUses(analysis, target))
    matchesByStart.set(word.start, { ...word, unprovenReason: 'convention' });
  for (const word of findWords(text, [target.name, ...aliases])) {
    const classification = classifyWord(analysis, target, word);
    if (classification) matchesByStart.set(word.start, { ...word, ...classification });
  }
  const dynamicMatches = findDynamicUses(analysis, target).map(({ start, end }): Match => ({
    start,
    end,
    unprovenReason: 'dynamicName',
  }));
  return [...dynamicMatches, ...matchesByStart.values()].sort((first, second) => first.start - second.start);
}

/** Leaves out a word that names a real member, for which no convention applies. */
function findConventionUses(analysis: FileAnalysis, { conventions }: SearchTarget): TextSpan[] {
  const { file } = analysis;
  return conventions
    .flatMap(({ name, isUse }) => findWords(file.text, [name]).filter((word) => isUse(file, word)))
    .filter(
      (word) =>
        !resolveReference(analysis, word)?.symbols.some(
          (symbol) => isMember(symbol) && !isMagicMember(symbol),
        ),
    );
}

/** Returns undefined when `word` is no use of `target`. */
function classifyWord(
  analysis: FileAnalysis,
  target: SearchTarget,
  word: TextSpan,
): Classification | undefined {
  const { file } = analysis;
  const spelling = file.text.slice(word.start, word.end);
  const reference = resolveReference(analysis, word);
  if (reference?.symbols.some((symbol) => isTargetSymbol(target, symbol))) {
    const isProven =
      reference.isCertain && reference.symbols.every((symbol) => isTargetSymbol(target, symbol));
    return isProven ? { isDeclaration: reference.isDeclaration } : { unprovenReason: 'ambiguousType' };
  }

  if (getNameKey(target.group, spelling) !== getNameKey(target.group, target.name)) return undefined;
  if (file.errorSpans.some((span) => containsOffset(span, word.start)))
    return { unprovenReason: 'unsupportedSyntax' };
  if (reference) return classifyOtherReference(target, reference, file.root.getNodeAt(word.start));

  const unprovenReason = spelling === target.name ? getUnparsedTextKind(file, word) : undefined;
  return unprovenReason && isPossibleUse(analysis, target, word, unprovenReason)
    ? { unprovenReason }
    : undefined;
}

/** `reference`, which is at `node`, has the target's name and does not resolve to the target. */
function classifyOtherReference(
  target: SearchTarget,
  { group, symbols, isCertain }: Reference,
  node: SyntaxNode,
): Classification | undefined {
  if (!target.symbols.some(({ kind }) => GROUP_BY_KIND[kind] === group)) return undefined;
  if (!isCertain) return { unprovenReason: 'unknownType' };
  // A facade or proxy declares its magic members in PHPDoc and forwards them by name.
  if (symbols.some(isMagicMember)) return { unprovenReason: 'ambiguousType' };
  // The global scope of an included file is the scope of the code that includes it.
  const mayShareScope =
    target.isSharedVariable &&
    [target.symbol, ...symbols].some(isGlobalVariable) &&
    symbols.some((symbol) => isVariableShared(symbol, node));
  return mayShareScope ? { unprovenReason: 'otherScript' } : undefined;
}

/** `word` is in unparsed text of the kind `textKind`. */
function isPossibleUse(
  analysis: FileAnalysis,
  target: SearchTarget,
  word: TextSpan,
  textKind: UnprovenReason,
): boolean {
  const { text, root } = analysis.file;
  if (textKind === 'compact') {
    const { symbols } = resolveVariable(analysis, root.getNodeAt(word.start), target.name);
    return symbols.some((symbol) => isTargetSymbol(target, symbol));
  }
  if (target.group !== 'variable') return looksLikeCode(text, word, target.group);
  if (!target.isSharedVariable) return false;
  if (textKind === 'template') return looksLikeCode(text, word, 'variable');
  return matchesContext(text, word, /\$GLOBALS\[\s*['"]\0/);
}
