import { listImportClauses, readImport } from '../../declarations/name-scope';
import { getBlockAt, type SourceFile } from '../../declarations/source-file';
import { findWords } from '../../syntax/identifiers';
import { getLineSpan } from '../../syntax/lines';
import { IMPORT_TYPES, NAME_TYPES } from '../../syntax/node-types';
import { containsOffset, type SyntaxNode, type TextReplacement } from '../../syntax/syntax-node';
import type { CodeFix } from './code-fix';

/** Offers nothing in a file with a syntax error, in which a use may have gone unparsed. */
export function listUnusedImportFixes(file: SourceFile): CodeFix[] {
  const statements = file.hasError ? [] : file.blocks.flatMap(({ importStatements }) => importStatements);
  const unusedClauses = statements.flatMap(listImportClauses).filter((clause) => !isImportUsed(file, clause));
  if (unusedClauses.length === 0) return [];

  const detail = unusedClauses.map((clause) => readImport(clause).alias).join(', ');
  return [
    {
      title: 'Remove unused imports',
      detail,
      replacements: statements.flatMap((statement) => removeClauses(statement, unusedClauses)),
    },
  ];
}

function isImportUsed(file: SourceFile, clause: SyntaxNode): boolean {
  const { text, root, comments } = file;
  const { alias } = readImport(clause);
  return findWords(text, [alias]).some(({ start }) => {
    if (/[\\$]/.test(text.charAt(start - 1)) || getBlockAt(file, start) !== getBlockAt(file, clause.start))
      return false;
    const comment = comments.find((span) => containsOffset(span, start));
    if (comment) return text.startsWith('/*', comment.start) && text.startsWith(alias, start);
    const node = root.getNodeAt(start);
    // Blade's directives are inline HTML to the parser.
    if (node.type === 'text') return text.startsWith(alias, start);
    return NAME_TYPES.has(node.type) && node.field !== 'name' && !node.findAncestor(IMPORT_TYPES);
  });
}

function removeClauses(statement: SyntaxNode, unusedClauses: SyntaxNode[]): TextReplacement[] {
  const { source, start, end } = statement;
  const clauses = listImportClauses(statement);
  const keptClauses = clauses.filter((clause) => !unusedClauses.includes(clause));
  const [firstClause, secondClause] = clauses;
  if (!firstClause || keptClauses.length === clauses.length) return [];
  if (keptClauses.length > 0) {
    // In `use function a, b;` the grammar gives the keyword to the first clause. It stays for the others.
    const keyword = statement.getField('body') ? undefined : firstClause.getField('type');
    const listStart = (keyword && firstClause.children[1]?.start) ?? firstClause.start;
    const newText = keptClauses
      .map((clause) => source.slice(Math.max(clause.start, listStart), clause.end))
      .join(source.slice(firstClause.end, secondClause?.start));
    return [{ start: listStart, end: clauses.at(-1)?.end ?? end, newText }];
  }

  const lineStart = getLineSpan(source, start).start;
  const restOfLine = /^[ \t]*\r?\n/.exec(source.slice(end))?.[0];
  const fillsItsLines = restOfLine && source.slice(lineStart, start).trim() === '';
  return [
    fillsItsLines
      ? { start: lineStart, end: end + restOfLine.length, newText: '' }
      : { start, end, newText: '' },
  ];
}
