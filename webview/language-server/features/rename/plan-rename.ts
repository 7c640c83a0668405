import {
  isPhpPath,
  type RenameEdit,
  type RenamePlan,
  type RenameRefusal,
} from '../../../../src/protocol/language';
import { getBaseName } from '../../../../src/protocol/paths';
import type { SourceFile } from '../../declarations/source-file';
import { isOwnPath } from '../../index/project-paths';
import { isSameName } from '../../types/class-hierarchy';
import type { Workspace } from '../../workspace';
import {
  type FileMatches,
  isLocalVariable,
  loadSearchTarget,
  searchFiles,
  toUsages,
} from '../references/find-usages';
import type { SearchTarget } from '../references/search-target';
import { findNamespacePrefixUses, isIncludedFileName, planFileMove } from './class-file';
import { findClassNameReads } from './class-name-reads';
import { findDeclarationCollision, findUseCollision } from './collisions';
import { listHiddenUseWarnings } from './hidden-uses';
import { checkNewName, checkTarget } from './name-rules';

export async function checkRename(
  workspace: Workspace,
  file: SourceFile,
  offset: number,
): Promise<RenameRefusal | undefined> {
  const target = await loadSearchTarget(workspace, file, offset);
  return target ? checkTarget(target) : { reason: 'noSymbol' };
}

/** Plans to rename the symbol at `offset`. It changes nothing. A variable's `typedName` may start with `$`. */
export async function planRename(
  workspace: Workspace,
  file: SourceFile,
  offset: number,
  typedName: string,
): Promise<RenamePlan | RenameRefusal> {
  const target = await loadSearchTarget(workspace, file, offset);
  if (!target) return { reason: 'noSymbol' };
  const newName =
    target.group === 'variable' || target.group === 'property' ? typedName.replace(/^\$/, '') : typedName;
  const refusal = checkTarget(target) ?? checkNewName(target, newName);
  if (refusal) return refusal;

  const paths = workspace.listPaths();
  const fileMove = planFileMove(target, newName);
  const collidingName =
    (await workspace.analyze(file, (analysis) => findDeclarationCollision(analysis, target, newName))) ??
    paths.find((path) => path === fileMove?.targetPath);
  if (collidingName) return { reason: 'collision', name: collidingName };

  // When only one file has the name, an `include` that names it needs no path resolution.
  const isFileNameUnique =
    fileMove !== undefined &&
    paths.filter((path) => isOwnPath(path) && getBaseName(path) === getBaseName(fileMove.path)).length === 1;
  const edits: RenameEdit[][] = [];
  for await (const result of searchFiles(workspace, target, file.path)) {
    const fileRefusal = await checkFile(workspace, target, result, newName);
    if (fileRefusal) return fileRefusal;
    edits.push(createEdits(target, result, newName, isFileNameUnique));
  }
  edits.unshift(listHiddenUseWarnings(workspace.index, target, edits.flat()));
  edits.push(...(await findClassNameReads(workspace, file, target)).map(toUsages));
  const unsearchedPaths = isLocalVariable(target)
    ? []
    : paths.filter((path) => isOwnPath(path) && isPhpPath(path) && workspace.isTooLarge(path));
  return { edits: [...edits.flat(), ...unsearchedPaths.map(describeUnsearchedFile)], fileMove };
}

async function checkFile(
  workspace: Workspace,
  target: SearchTarget,
  { file, matches }: FileMatches,
  newName: string,
): Promise<RenameRefusal | undefined> {
  // tree-sitter-php 0.24 rejects some syntax of PHP 8.4 and 8.5, so PHP has the last word.
  if (file.hasError && !(await workspace.host.isValidPhp(file.text)))
    return { reason: 'syntaxError', path: file.path };
  const provenMatches = matches.filter(({ unprovenReason }) => !unprovenReason);
  const name = await workspace.analyze(file, (analysis) =>
    findUseCollision(analysis, target, provenMatches, newName),
  );
  return name === undefined ? undefined : { reason: 'collision', name };
}

function createEdits(
  target: SearchTarget,
  { file, matches }: FileMatches,
  newName: string,
  isFileNameUnique: boolean,
): RenameEdit[] {
  const nameMatches = matches
    // A use through an alias keeps the alias.
    .filter(
      ({ start, end, unprovenReason }) =>
        unprovenReason ?? isSameName(file.text.slice(start, end), target.name),
    )
    .map((match) =>
      isFileNameUnique && isIncludedFileName(file, match) ? { ...match, unprovenReason: undefined } : match,
    );
  return [
    ...toUsages({ file, matches: nameMatches }).map((usage) => ({
      ...usage,
      newText: isSameName(usage.excerpt.match, target.name) ? newName : undefined,
    })),
    ...toUsages({ file, matches: findNamespacePrefixUses(file, target) }).map((usage) => ({
      ...usage,
      newText: `\\${target.symbol.name}`,
    })),
  ];
}

function describeUnsearchedFile(path: string): RenameEdit {
  const start = { line: 0, character: 0 };
  const excerpt = { before: '', match: '', after: '' };
  return {
    path,
    range: { start, end: start },
    excerpt,
    isDeclaration: false,
    unprovenReason: 'fileTooLarge',
  };
}
