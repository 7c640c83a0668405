import { isClassDeclaration } from '../../declarations/declaration';
import { findEnclosingClass, type SourceFile } from '../../declarations/source-file';
import { isBuiltInPath } from '../../index/project-paths';
import { createObject } from '../../types/php-type';
import type { Workspace } from '../../workspace';
import type { Match } from '../references/file-matches';
import type { FileMatches } from '../references/find-usages';
import type { SearchTarget } from '../references/search-target';

const OWN_CLASS_PATTERN =
  /^((static|self|\$this)::class|\$this|__CLASS__|\\?get_(called_)?class\((\$this)?\))$/;
const TEXT_FUNCTION_PATTERN = /^\\?((class_)?basename|explode|(mb_)?(substr|str[a-z_]+)|preg_\w+)\(/;

/**
 * Finds where a class or its supertypes cut a text out of the class's name, as Eloquent does for the name of a table.
 * A rename changes that text.
 */
export async function findClassNameReads(
  workspace: Workspace,
  file: SourceFile,
  { symbol }: SearchTarget,
): Promise<FileMatches[]> {
  if (!isClassDeclaration(symbol)) return [];
  const owners = await workspace.analyze(file, ({ hierarchy }) =>
    hierarchy
      .listAncestors(createObject(symbol.name))
      .flatMap(({ owner, isMixin }) => (isMixin || isBuiltInPath(owner.path) ? [] : [owner])),
  );
  const results: FileMatches[] = [];
  for (const { path, name } of owners) {
    const ownerFile = workspace.parseFile(path, await workspace.readText(path));
    results.push({ file: ownerFile, matches: findReadsInClass(ownerFile, name) });
  }
  return results;
}

function findReadsInClass(file: SourceFile, className: string): Match[] {
  return file.root
    .listDescendants()
    .filter((node) => node.type === 'argument' && OWN_CLASS_PATTERN.test(node.text))
    .flatMap((argument) => argument.parent?.parent ?? [])
    .filter(
      (call) =>
        TEXT_FUNCTION_PATTERN.test(call.text) || /^\)?->getShortName\(/.test(file.text.slice(call.end)),
    )
    .filter((call) => findEnclosingClass(file, call)?.name === className)
    .map(({ start, end }) => ({ start, end, unprovenReason: 'classNameRead' }));
}
