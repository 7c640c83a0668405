import { isClassDeclaration } from '../../declarations/declaration';
import { getShortName } from '../../declarations/name-scope';
import { isVendorPath } from '../../index/project-paths';
import type { FileAnalysis } from '../../inference/file-analysis';
import { spellName } from '../imports';
import { getNameSpanAtCaret, resolveReference } from '../references/resolve-reference';
import type { CodeFix } from './code-fix';

const MAX_SUGGESTION_COUNT = 8;

/** Offers each class that the unresolved class name at `offset` could mean. */
export function listImportFixes(analysis: FileAnalysis, offset: number): CodeFix[] {
  const { text } = analysis.file;
  const word = getNameSpanAtCaret(text, offset);
  const reference = resolveReference(analysis, word);
  if (reference?.group !== 'class' || reference.symbols.length > 0 || text[word.start - 1] === '\\')
    return [];

  const shortName = text.slice(word.start, word.end);
  const matches = analysis.symbols.index
    .listEntries()
    .flatMap(({ path, symbols }) =>
      symbols
        .filter((symbol) => isClassDeclaration(symbol) && getShortName(symbol.name) === shortName)
        .map(({ name }) => ({ name, path })),
    )
    .sort(
      (first, second) =>
        Number(isVendorPath(first.path)) - Number(isVendorPath(second.path)) ||
        first.name.length - second.name.length,
    );
  return [...new Set(matches.map(({ name }) => name))].slice(0, MAX_SUGGESTION_COUNT).flatMap((name) => {
    const { importEdit } = spellName(analysis, word.start, 'class', name);
    return importEdit ? [{ title: 'Import class', detail: name, replacements: [importEdit] }] : [];
  });
}
