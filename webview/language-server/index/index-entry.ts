import {
  getNameKey,
  type GlobalDeclaration,
  isClassDeclaration,
  listSupertypeNames,
} from '../declarations/declaration';
import type { NameScope } from '../declarations/name-scope';
import { memoize } from '../memoize';
import { NAME_CHARACTER } from '../syntax/identifiers';
import { isOwnPath } from './project-paths';

export type IndexedSymbol = Pick<GlobalDeclaration, 'kind' | 'name'>;

interface EntryHeader {
  path: string;
  /** Identifies the version of the file that was read. */
  stamp: string;
  symbols: IndexedSymbol[];
  /** The name keys of what the file's classes extend, implement and use. */
  supertypeKeys: string[];
  /** The names after `->` and `::`, by which completion ranks. Empty outside the user's own code. */
  usedMemberNames: string[];
}

/** What the index keeps of one file. Most declarations are never needed, so they stay JSON text until then. */
export interface IndexEntry extends EntryHeader {
  declarationsJson: string;
}

type DeclarationGroup = [scope: NameScope, declarations: GlobalDeclaration[]];

/** Increase it when the content of an entry changes. Stored entries of another version are discarded. */
export const ENTRY_FORMAT_VERSION = 'v1';

export const MEMBER_USE_PATTERN = new RegExp(String.raw`(?:->|::\$?)(${NAME_CHARACTER}+)`, 'g');

export function createIndexEntry(
  { path, text, declarations }: { path: string; text: string; declarations: GlobalDeclaration[] },
  stamp: string,
): IndexEntry {
  const memberUses = isOwnPath(path) ? [...text.matchAll(MEMBER_USE_PATTERN)] : [];
  const supertypeNames = declarations.filter(isClassDeclaration).flatMap(listSupertypeNames);
  const header: EntryHeader = {
    path,
    stamp,
    symbols: declarations.map(({ kind, name }) => ({ kind, name })),
    supertypeKeys: supertypeNames.map((name) => getNameKey('class', name)),
    usedMemberNames: [...new Set(memberUses.map(([, name = '']) => name))],
  };
  const groups = [...new Set(declarations.map(({ scope }) => scope))].map((scope) => [
    scope,
    declarations
      .filter((declaration) => declaration.scope === scope)
      .map((declaration) => ({ ...declaration, scope: undefined, path: undefined })),
  ]);
  // A substring keeps its whole source text in memory. The copy through JSON holds none.
  return parseEntry(JSON.stringify(header), JSON.stringify(groups));
}

export const getDeclarations = memoize(({ path, declarationsJson }: IndexEntry): GlobalDeclaration[] =>
  (JSON.parse(declarationsJson) as DeclarationGroup[]).flatMap(([scope, declarations]) =>
    declarations.map((declaration) => ({ ...declaration, scope, path })),
  ),
);

/** Returns gzipped text with one line for each entry: its header, a tab, and its declarations. */
export async function encodeEntries(entries: IndexEntry[]): Promise<Uint8Array> {
  const lines = entries.map(
    ({ declarationsJson, ...header }) => `${JSON.stringify(header)}\t${declarationsJson}\n`,
  );
  const stream = new Blob([lines.join('')]).stream().pipeThrough(new CompressionStream('gzip'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

/** Rejects when `bytes` fail the checksum of gzip. */
export async function decodeEntries(bytes: Uint8Array): Promise<IndexEntry[]> {
  const stream = new Blob([bytes.slice()]).stream().pipeThrough(new DecompressionStream('gzip'));
  const lines = (await new Response(stream).text()).split('\n').slice(0, -1);
  return lines.map((line) => {
    const tabIndex = line.indexOf('\t');
    return parseEntry(line.slice(0, tabIndex), line.slice(tabIndex + 1));
  });
}

function parseEntry(headerJson: string, declarationsJson: string): IndexEntry {
  return { ...(JSON.parse(headerJson) as EntryHeader), declarationsJson };
}
