import type { QuickFix } from '../../../../src/protocol/language';
import type { SourceFile } from '../../declarations/source-file';
import { getWordSpan } from '../../syntax/identifiers';
import type { Workspace } from '../../workspace';
import { TextPositions } from '../text-positions';
import { listMissingMethodFixes } from './implement-methods';
import { listImportFixes } from './import-class';
import { listUnusedImportFixes } from './remove-unused-imports';

export async function listQuickFixes(
  workspace: Workspace,
  file: SourceFile,
  offset: number,
): Promise<QuickFix[]> {
  // The class to import has an unknown namespace, so `analyze` would not wait for its file.
  const { start, end } = getWordSpan(file.text, offset);
  await workspace.indexer.indexNamesFirst([{ group: 'class', name: file.text.slice(start, end) }]);
  const fixes = await workspace.analyze(file, (analysis) => [
    ...listImportFixes(analysis, offset),
    ...listMissingMethodFixes(analysis, offset),
    ...listUnusedImportFixes(file),
  ]);
  const positions = new TextPositions(file.text);
  return fixes.map(({ replacements, ...fix }) => ({
    ...fix,
    edits: replacements.map((replacement) => positions.toEdit(replacement)),
  }));
}
