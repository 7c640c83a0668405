import type { GlobalGroup } from '../declarations/declaration';
import { findImport, getNamespace, getShortName, joinName, type NameScope } from '../declarations/name-scope';
import { getBlockAt, type SourceFile } from '../declarations/source-file';
import type { FileAnalysis } from '../inference/file-analysis';
import { getIndentation, getLineBreak } from '../syntax/lines';
import type { TextReplacement } from '../syntax/syntax-node';

const IMPORT_KEYWORDS: Record<GlobalGroup, string> = {
  class: 'use',
  function: 'use function',
  constant: 'use const',
};

/** How to refer to a global symbol from some point of a file. */
export interface NameSpelling {
  text: string;
  /** The `use` statement on which `text` depends. */
  importEdit?: TextReplacement;
}

/** Returns the unqualified name under which `scope` already knows the symbol `name`. */
export function findVisibleName(scope: NameScope, group: GlobalGroup, name: string): string | undefined {
  const existingImport = scope.imports.find((other) => other.group === group && other.name === name);
  if (existingImport) return existingImport.alias;
  const namespace = getNamespace(name);
  const isInScope = namespace === scope.namespace || (namespace === '' && group !== 'class');
  return isInScope && !findImport(scope, group, getShortName(name)) ? getShortName(name) : undefined;
}

/** Prefers the short name, with an import when it needs one. When that name is taken, uses the qualified one. */
export function spellName(
  analysis: FileAnalysis,
  offset: number,
  group: GlobalGroup,
  name: string,
): NameSpelling {
  const scope = analysis.getNameScope(offset);
  const visibleName = findVisibleName(scope, group, name);
  if (visibleName) return { text: visibleName };

  const shortName = getShortName(name);
  const isTaken =
    findImport(scope, group, shortName) ??
    analysis.symbols.index.findDeclaration(group, joinName(scope.namespace, shortName));
  const importEdit = isTaken
    ? undefined
    : createImportEdit(analysis.file, offset, `${IMPORT_KEYWORDS[group]} ${name};`);
  return importEdit ? { text: shortName, importEdit } : { text: `\\${name}` };
}

/** Inserts `statement` before `offset`: among the other imports in alphabetical order, or else after the file's header. */
function createImportEdit(file: SourceFile, offset: number, statement: string): TextReplacement | undefined {
  const { text, root } = file;
  const { definition, importStatements } = getBlockAt(file, offset);
  const lineBreak = getLineBreak(text);
  const insertAt = (start: number, newText: string): TextReplacement => ({ start, end: start, newText });

  const earlierImports = importStatements.filter(({ end }) => end < offset);
  const nextImport = earlierImports.find((other) => getSortKey(other.text) > getSortKey(statement));
  if (nextImport)
    return insertAt(nextImport.start, statement + lineBreak + getIndentation(text, nextImport.start));
  const lastImport = earlierImports.at(-1);
  if (lastImport)
    return insertAt(lastImport.end, lineBreak + getIndentation(text, lastImport.start) + statement);

  const body = definition?.getField('body');
  if (body)
    return insertAt(
      body.start + 1,
      lineBreak + getIndentation(text, body.children[0]?.start ?? 0) + statement,
    );
  const header = definition ?? root.findChild('declare_statement') ?? root.findChild('php_tag');
  // `<?=` starts an expression, which no statement can follow.
  const canFollowHeader = header && header.end <= offset && header.text !== '<?=';
  return canFollowHeader ? insertAt(header.end, lineBreak + lineBreak + statement) : undefined;
}

/** Orders as PSR-12 does: classes, functions, constants. */
function getSortKey(statement: string): string {
  const groupIndex =
    ['function', 'const'].findIndex((keyword) => statement.startsWith(`use ${keyword} `)) + 1;
  return groupIndex + statement.toLowerCase().replace(/[\\;]/g, ' ');
}
