import type { SymbolMatch, SymbolName } from '../../../src/protocol/language';
import { ANONYMOUS_CLASS_PREFIX, isClassDeclaration } from '../declarations/declaration';
import { getNamespace, getShortName } from '../declarations/name-scope';
import { getDeclarations, type IndexEntry } from '../index/index-entry';
import { isBuiltInPath, isOwnPath } from '../index/project-paths';
import type { Workspace } from '../workspace';
import { locateName } from './definition';
import { createNameMatcher } from './name-matcher';
import { getDisplayName } from './references/php-symbol';

interface Candidate extends SymbolName {
  path: string;
  /** Reading it may decode the declarations of a file, so it is left to the few results. */
  getNameStart: () => number;
}

const MAX_RESULT_COUNT = 50;

/** Searches the classes, functions and constants of the project and its packages, and the user's own members. */
export async function searchSymbols(workspace: Workspace, query: string): Promise<SymbolMatch[]> {
  workspace.indexDocuments();
  const matchName = createNameMatcher(getShortName(query.trim()).replace('$', ''));
  const candidates = workspace.index
    .listEntries()
    .filter(({ path }) => !isBuiltInPath(path))
    .flatMap(listCandidates)
    .map((candidate) => ({ candidate, quality: matchName(candidate.name) }))
    .filter(({ quality }) => quality > 0)
    .map(({ candidate, quality }) => ({
      ...candidate,
      score: quality + (isOwnPath(candidate.path) ? 2.5 : 0),
    }))
    .sort((first, second) => second.score - first.score || first.name.length - second.name.length)
    .slice(0, MAX_RESULT_COUNT);

  const texts = new Map<string, string>();
  for await (const [path, text] of workspace.streamTexts([...new Set(candidates.map(({ path }) => path))]))
    texts.set(path, text);
  return candidates.map(({ kind, name, containerName, path, getNameStart }) => ({
    kind,
    name: getDisplayName({ kind, name }),
    containerName,
    ...locateName(path, texts.get(path) ?? '', { name, nameStart: getNameStart() }),
  }));
}

function listCandidates(entry: IndexEntry): Candidate[] {
  const { path } = entry;
  const includesMembers = isOwnPath(path);
  return entry.symbols.flatMap(({ kind, name }, index) => {
    if (name.startsWith(ANONYMOUS_CLASS_PREFIX)) return [];
    const declaration = includesMembers ? getDeclarations(entry)[index] : undefined;
    const members = declaration && isClassDeclaration(declaration) ? declaration.members : [];
    const getNameStart = (): number => getDeclarations(entry)[index]?.nameStart ?? 0;
    return [
      { kind, name: getShortName(name), containerName: getNamespace(name), path, getNameStart },
      ...members.map((member) => ({
        kind: member.kind,
        name: member.name,
        containerName: name,
        path,
        getNameStart: () => member.nameStart,
      })),
    ];
  });
}
