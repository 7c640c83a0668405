import type { Usage } from '../../../../src/protocol/language';
import type { SourceFile } from '../../declarations/source-file';
import { isOwnPath } from '../../index/project-paths';
import { getTextAfter, getTextBefore } from '../../syntax/identifiers';
import type { Workspace } from '../../workspace';
import { TextPositions } from '../text-positions';
import { findFileMatches, type Match, mayHaveMatch } from './file-matches';
import { findSearchTarget, type SearchTarget } from './search-target';

export interface FileMatches {
  file: SourceFile;
  matches: Match[];
}

/** Returns the uses of the symbol at `offset` in the user's own code and in `file`. */
export async function findUsages(workspace: Workspace, file: SourceFile, offset: number): Promise<Usage[]> {
  const target = await loadSearchTarget(workspace, file, offset);
  const usages: Usage[][] = [];
  if (target)
    for await (const result of searchFiles(workspace, target, file.path)) usages.push(toUsages(result));
  return usages.flat();
}

/** Waits for the whole index, unless the symbol at `offset` is a variable that only its own file can use. */
export async function loadSearchTarget(
  workspace: Workspace,
  file: SourceFile,
  offset: number,
): Promise<SearchTarget | undefined> {
  const findTarget = (): Promise<SearchTarget | undefined> =>
    workspace.analyze(file, (analysis) => findSearchTarget(analysis, offset));
  const target = await findTarget();
  if (target && isLocalVariable(target)) return target;
  await workspace.indexer.updateIndex();
  return findTarget();
}

/** Yields each file that has a match, starting with `currentPath`. A file is parsed only when its text can hold one. */
export async function* searchFiles(
  workspace: Workspace,
  target: SearchTarget,
  currentPath: string,
): AsyncGenerator<FileMatches> {
  const otherPaths = isLocalVariable(target) ? [] : workspace.listPaths().filter(isOwnPath);
  const searchedPaths = [...new Set([currentPath, ...otherPaths])];

  for await (const [path, text] of workspace.streamTexts(searchedPaths)) {
    if (!mayHaveMatch(text, target)) continue;
    const file = workspace.parseFile(path, text);
    const matches = await workspace.analyze(file, (analysis) => findFileMatches(analysis, target));
    if (matches.length > 0) yield { file, matches };
  }
}

export function toUsages({ file: { path, text }, matches }: FileMatches): Usage[] {
  const positions = new TextPositions(text);
  return matches.map(({ start, end, isDeclaration = false, unprovenReason }) => {
    const before = getTextBefore(text, start).split('\n').at(-1) ?? '';
    const [rest = ''] = getTextAfter(text, start).split(/\r?\n/);
    const excerpt = {
      before: before.trimStart(),
      match: rest.slice(0, end - start),
      after: rest.slice(end - start),
    };
    return { path, range: positions.toRange({ start, end }), excerpt, isDeclaration, unprovenReason };
  });
}

export function isLocalVariable({ symbol, isSharedVariable }: SearchTarget): boolean {
  return symbol.kind === 'variable' && !isSharedVariable;
}
