// The language server on a project in memory. One file of the project marks the caret with ‸.
import { buildBuiltInSymbols } from '../../scripts/assets/built-ins/built-in-symbols';
import { loadParser } from '../../scripts/assets/built-ins/load-parser';
import { BUNDLED_RUNTIME_VERSION } from '../../src/protocol/assets';
import type { FileStatus } from '../../src/protocol/files';
import { PROJECT_URI, type QuickFix, toFileUri } from '../../src/protocol/language';
import { TextPositions } from '../../webview/language-server/features/text-positions';
import { decodeEntries } from '../../webview/language-server/index/index-entry';
import { APP_REQUESTS } from '../../webview/language-server/lsp/app-requests';
import { Session } from '../../webview/language-server/lsp/session';
import { STANDARD_REQUESTS } from '../../webview/language-server/lsp/standard-requests';
import type { ServerHost } from '../../webview/language-server/server-host';
import { Workspace } from '../../webview/language-server/workspace';
import { TextDocument } from 'vscode-languageserver-textdocument';

export const CARET = '‸';

/** A string is the code of `main.php`, without its opening tag. */
export type ProjectSource = string | Record<string, string>;

const parser = loadParser();
const builtIns = buildBuiltInSymbols(BUNDLED_RUNTIME_VERSION).then(decodeEntries);
const REQUESTS = { ...STANDARD_REQUESTS, ...APP_REQUESTS };

export class MemoryHost implements ServerHost {
  readonly files: Map<string, string>;
  readonly shards = new Map<string, Uint8Array>();
  readonly readPaths: string[] = [];
  isValidPhp = async () => false;
  loadParser = () => parser;
  loadBuiltIns = () => builtIns;

  constructor(files: Record<string, string>) {
    this.files = new Map(Object.entries(files));
  }

  async listDirectory(path: string) {
    const prefix = path && `${path}/`;
    const entries = new Map<string, FileStatus>();
    for (const [filePath, text] of this.files) {
      const [name, ...descendants] = filePath.slice(prefix.length).split('/');
      const type = descendants.length > 0 ? 'directory' : 'file';
      if (filePath.startsWith(prefix))
        entries.set(name, { type, size: text.length, modifiedAtMs: 0, mode: 0 });
    }
    return [{ path, entries: [...entries], isComplete: true }];
  }

  async readFiles(paths: string[]) {
    this.readPaths.push(...paths);
    return new Map([...this.files].filter(([path]) => paths.includes(path)));
  }

  async readIndexShards() {
    return this.shards;
  }

  async writeIndexShard(name: string, bytes: Uint8Array) {
    this.shards.set(name, bytes);
  }
}

export function openWorkspace(host: ServerHost, onError: (error: unknown) => void = console.error) {
  return Workspace.open(host, { onProgress: () => undefined, onError });
}

export async function openProject(source: ProjectSource) {
  const files = typeof source === 'string' ? { 'main.php': `<?php ${source}` } : source;
  const [path, markedText] =
    Object.entries(files).find(([, text]) => text.includes(CARET)) ?? Object.entries(files)[0];
  const text = markedText.replace(CARET, '');
  const host = new MemoryHost({ ...files, [path]: text });
  const workspace = await openWorkspace(host);
  await workspace.indexer.updateIndex();

  const session = new Session(workspace, PROJECT_URI, {
    textDocument: { completion: { completionItem: { snippetSupport: true } } },
  });
  const offset = markedText.indexOf(CARET);
  const position = new TextPositions(text).toRange({ start: offset, end: offset }).start;
  /** Sends a request about the caret. */
  const request = <Method extends keyof typeof REQUESTS>(method: Method, parameters: object = {}) =>
    REQUESTS[method](session, {
      textDocument: { uri: toFileUri(path) },
      position,
      ...parameters,
    } as never) as ReturnType<(typeof REQUESTS)[Method]>;
  return { host, workspace, path, text, request };
}

export async function completeLabels(source: ProjectSource) {
  const { request } = await openProject(source);
  return (await request('textDocument/completion')).items.map(({ label }) => label);
}

export async function describeSymbol(source: ProjectSource) {
  const { request } = await openProject(source);
  return request('howdah/describeSymbol');
}

export async function planRename(source: ProjectSource, newName: string) {
  const { request } = await openProject(source);
  return request('howdah/planRename', { newName });
}

export function applyEdits(text: string, edits: QuickFix['edits']) {
  return TextDocument.applyEdits(TextDocument.create('', 'php', 0, text), edits);
}
