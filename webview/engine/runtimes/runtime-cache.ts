import { CA_BUNDLE_FILE_NAME } from '../../../src/protocol/assets';
import {
  getRuntimeFileUrl,
  ICU_DATA_FILE_NAME,
  ICU_DATA_VERSION,
  type PhpConfiguration,
} from '../../../src/protocol/runtimes';
import type { LoadedRuntime } from './loaded-runtime';

/** One for each session that may run at once. */
const MAX_MODULE_COUNT = 3;
/** intl for each module, the ICU data and the CA bundle. */
const MAX_BLOB_COUNT = MAX_MODULE_COUNT + 2;
const NOT_FOUND_STATUS = 404;

/** Fetches and compiles each runtime once for all workers of the engine page. */
export class RuntimeCache {
  private readonly getModule = cacheByUrl(MAX_MODULE_COUNT, (url) =>
    WebAssembly.compileStreaming(fetchFile(url)),
  );
  private readonly getBlob = cacheByUrl(MAX_BLOB_COUNT, async (url) => (await fetchFile(url)).blob());
  private readonly getOptionalBlob = cacheByUrl(MAX_MODULE_COUNT, async (url) => {
    const response = await fetch(url);
    return response.status === NOT_FOUND_STATUS ? undefined : requireSuccess(response, url).blob();
  });

  async loadRuntime(configuration: PhpConfiguration): Promise<LoadedRuntime> {
    const { version, isIntlEnabled } = configuration;
    const phpModule = await this.getModule(getRuntimeFileUrl(version, 'php.wasm'));
    const xdebugBlob = await this.getOptionalBlob(getRuntimeFileUrl(version, 'xdebug.so'));
    const extensionFiles = {
      [CA_BUNDLE_FILE_NAME]: await this.getBlob(CA_BUNDLE_FILE_NAME),
      ...(xdebugBlob && { 'xdebug.so': xdebugBlob }),
      ...(isIntlEnabled && {
        'intl.so': await this.getBlob(getRuntimeFileUrl(version, 'intl.so')),
        [ICU_DATA_FILE_NAME]: await this.getBlob(getRuntimeFileUrl(ICU_DATA_VERSION, ICU_DATA_FILE_NAME)),
      }),
    };
    return { ...configuration, phpModule, extensionFiles };
  }
}

async function fetchFile(url: string): Promise<Response> {
  return requireSuccess(await fetch(url), url);
}

function requireSuccess(response: Response, url: string): Response {
  if (!response.ok) throw new Error(`Request for ${url} failed with status ${response.status}`);
  return response;
}

/** Keeps the `capacity` most recently used results of `loadValue`, and no failures. */
function cacheByUrl<Value>(
  capacity: number,
  loadValue: (url: string) => Promise<Value>,
): (url: string) => Promise<Value> {
  const valuesByUrl = new Map<string, Promise<Value>>();
  return (url) => {
    const value = valuesByUrl.get(url) ?? loadValue(url);
    value.catch(() => valuesByUrl.delete(url));
    // A Map iterates in insertion order, so this moves the URL to the end.
    valuesByUrl.delete(url);
    valuesByUrl.set(url, value);
    for (const staleUrl of [...valuesByUrl.keys()].slice(0, -capacity)) valuesByUrl.delete(staleUrl);
    return value;
  };
}
