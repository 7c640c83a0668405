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

/** What the index keeps of one file. Most declarations are never needed, so they stay encoded until then. */
export interface IndexEntry extends EntryHeader {
  declarationsJson: Uint8Array<ArrayBuffer>;
}

type StoredHeader = [header: EntryHeader, declarationsByteCount: number];
type DeclarationGroup = [scope: NameScope, declarations: GlobalDeclaration[]];

/** Increase it when the content of an entry changes. Stored entries of another version are discarded. */
export const ENTRY_FORMAT_VERSION = 'v2';

const LINE_FEED = 0x0a;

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
  const headerCopy = JSON.parse(JSON.stringify(header)) as EntryHeader;
  return { ...headerCopy, declarationsJson: new TextEncoder().encode(`${JSON.stringify(groups)}\n`) };
}

export const getDeclarations = memoize(({ path, declarationsJson }: IndexEntry): GlobalDeclaration[] =>
  parseJson<DeclarationGroup[]>(declarationsJson).flatMap(([scope, declarations]) =>
    declarations.map((declaration) => ({ ...declaration, scope, path })),
  ),
);

/** Returns gzipped JSON lines: the headers of all `entries`, then the declarations of each. */
export function encodeEntries(entries: IndexEntry[]): Promise<Uint8Array> {
  const headers = entries.map(({ declarationsJson, ...header }): StoredHeader => [
    header,
    declarationsJson.length,
  ]);
  const parts = [`${JSON.stringify(headers)}\n`, ...entries.map(({ declarationsJson }) => declarationsJson)];
  return transformBytes(new Blob(parts), new CompressionStream('gzip'));
}

/** Rejects when `gzipBytes` fail their checksum. */
export async function decodeEntries(gzipBytes: Uint8Array): Promise<IndexEntry[]> {
  const bytes = await transformBytes(new Blob([gzipBytes.slice()]), new DecompressionStream('gzip'));
  let offset = bytes.indexOf(LINE_FEED) + 1;
  return parseJson<StoredHeader[]>(bytes.subarray(0, offset)).map(([header, byteCount]) => {
    offset += byteCount;
    return { ...header, declarationsJson: bytes.subarray(offset - byteCount, offset) };
  });
}

async function transformBytes(
  input: Blob,
  transform: GenericTransformStream,
): Promise<Uint8Array<ArrayBuffer>> {
  // A stream has a cost for each chunk, so the parts of `input` are joined first.
  const stream = new Blob([await input.arrayBuffer()]).stream().pipeThrough(transform);
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

function parseJson<Value>(bytes: Uint8Array): Value {
  return JSON.parse(new TextDecoder().decode(bytes)) as Value;
}
