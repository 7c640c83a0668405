import type { RenamePlan } from '../../../../src/protocol/language';
import { getBaseName } from '../../../../src/protocol/paths';
import { findImport } from '../../declarations/name-scope';
import { getBlockAt, type SourceFile } from '../../declarations/source-file';
import { findWords } from '../../syntax/identifiers';
import { IMPORT_TYPES, INCLUDE_TYPES } from '../../syntax/node-types';
import { containsOffset, type TextSpan } from '../../syntax/syntax-node';
import { getSymbolPath } from '../references/php-symbol';
import type { SearchTarget } from '../references/search-target';

/** PSR-4 finds a class by its file's name, so a file that is named after the class follows it. */
export function planFileMove({ group, name, symbol }: SearchTarget, newName: string): RenamePlan['fileMove'] {
  const path = getSymbolPath(symbol);
  const baseName = getBaseName(path);
  if (group !== 'class' || baseName !== `${name}.php`) return undefined;
  return { path, targetPath: `${path.slice(0, -baseName.length)}${newName}.php` };
}

/** Whether `word` is the file's name in a statement such as `require 'src/Cart.php'`. */
export function isIncludedFileName({ text, root }: SourceFile, word: TextSpan): boolean {
  const isFileName = /['"/]/.test(text.charAt(word.start - 1)) && /^\.php['"]/.test(text.slice(word.end));
  return isFileName && root.getNodeAt(word.start).findAncestor(INCLUDE_TYPES) !== undefined;
}

/** After `use App\Node`, the name `Node\Leaf` depends on the import, and means a namespace that keeps its name. */
export function findNamespacePrefixUses(file: SourceFile, { group, name, symbol }: SearchTarget): TextSpan[] {
  if (group !== 'class') return [];
  const { text, root, comments } = file;
  return findWords(text, [name]).filter(({ start, end }) => {
    if (text[start - 1] === '\\' || text[end] !== '\\') return false;
    const node = root.getNodeAt(start);
    const isName =
      node.type === 'qualified_name' || comments.some((comment) => containsOffset(comment, start));
    return (
      isName &&
      !node.findAncestor(IMPORT_TYPES) &&
      findImport(getBlockAt(file, start).scope, 'class', name)?.name === symbol.name
    );
  });
}
