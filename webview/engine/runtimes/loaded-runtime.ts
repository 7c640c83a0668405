import type { PhpConfiguration } from '../../../src/protocol/runtimes';

/** What a worker needs to run PHP in one configuration. Workers share the module and the blobs without copying them. */
export interface LoadedRuntime extends PhpConfiguration {
  phpModule: WebAssembly.Module;
  /** The content of PHP's extension directory, by file name. */
  extensionFiles: Record<string, Blob>;
}
