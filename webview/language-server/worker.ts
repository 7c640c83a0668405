// The language server as a worker of the editor page. The page passes its host calls on to the app.
import { fromByteArray, toByteArray } from 'base64-js';
import { BrowserMessageReader, BrowserMessageWriter, createMessageConnection } from 'vscode-jsonrpc/browser';
import type { AssetName } from '../../src/protocol/assets';
import {
  HOST_CALL_METHOD,
  type HostCall,
  type LanguageConfiguration,
  type LanguageHostFunctions,
} from '../../src/protocol/editor-language';
import { getRuntimeFileUrl } from '../../src/protocol/runtimes';
import { decodeEntries } from './index/index-entry';
import { serveLanguage } from './lsp/serve-language';
import type { ServerHost } from './server-host';
import { PhpParser } from './syntax/php-parser';

const port = self as unknown as Worker;
const connection = createMessageConnection(new BrowserMessageReader(port), new BrowserMessageWriter(port));

function callHost<Name extends keyof LanguageHostFunctions>(
  name: Name,
  ...values: Parameters<LanguageHostFunctions[Name]>
): Promise<Awaited<ReturnType<LanguageHostFunctions[Name]>>> {
  return connection.sendRequest(HOST_CALL_METHOD, { name, values } satisfies HostCall);
}

async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

function createHost(_rootUri: string, initializationOptions: unknown): ServerHost {
  const { phpVersion } = initializationOptions as Pick<LanguageConfiguration, 'phpVersion'>;
  const fetchAsset: (name: AssetName) => Promise<Uint8Array> = fetchBytes;
  const decoder = new TextDecoder();
  return {
    loadParser: async () =>
      PhpParser.load(
        ...(await Promise.all([fetchAsset('tree-sitter.wasm'), fetchAsset('tree-sitter-php.wasm')])),
      ),
    loadBuiltIns: () => fetchBytes(getRuntimeFileUrl(phpVersion, 'php-symbols.gz')).then(decodeEntries),
    listDirectory: (path, isRecursive) => callHost('listDirectory', path, isRecursive),
    async readFiles(paths) {
      const files = paths.length > 0 ? await callHost('readFiles', paths) : [];
      return new Map(files.map(([path, data]) => [path, decoder.decode(toByteArray(data))]));
    },
    async readIndexShards(names) {
      // One call for each shard keeps the messages on the bridge small.
      const shards = await Promise.all(names.map((name) => callHost('readIndexShards', [name])));
      return new Map(shards.flat().map(([name, data]) => [name, toByteArray(data)]));
    },
    writeIndexShard: (name, bytes) => callHost('writeIndexShard', name, fromByteArray(bytes)),
    isValidPhp: (text) => callHost('isValidPhp', fromByteArray(new TextEncoder().encode(text))),
  };
}

serveLanguage(connection, createHost);
