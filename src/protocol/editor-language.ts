// The calls between the app and the language feature of the editor page, which is the language server's LSP client.
import type { Base64, DirectoryListing } from './files';
import type { IndexProgress, LanguageRequests } from './language';

export interface LanguageConfiguration {
  phpVersion: string;
  /** The unsaved buffers that the page has never shown, such as restored drafts. */
  hiddenBuffers: [path: string, text: string][];
}

/** What the user can ask for in the page, by touch or with a key. */
export type LanguageAction =
  'showSymbol' | 'goToDefinition' | 'findUsages' | 'rename' | 'goToSymbol' | 'goBack' | 'goForward';

/** The server's input and output, as the app provides it. Paths are relative to the project root. */
export interface LanguageHostFunctions {
  listDirectory(path: string, isRecursive: boolean): Promise<DirectoryListing[]>;
  readFiles(paths: string[]): Promise<[path: string, data: Base64][]>;
  readIndexShards(names: string[]): Promise<[name: string, data: Base64][]>;
  writeIndexShard(name: string, data: Base64): Promise<void>;
  isValidPhp(data: Base64): Promise<boolean>;
}

/** The server's request that the page passes on to one of the `LanguageHostFunctions`. */
export const HOST_CALL_METHOD = 'howdah/callHost';

export interface HostCall {
  name: keyof LanguageHostFunctions;
  values: unknown[];
}

export interface LanguageAppFunctions extends LanguageHostFunctions {
  reportProgress(progress: IndexProgress): void;
  runAction(action: LanguageAction): void;
}

export interface LanguagePageFunctions {
  configure(configuration: LanguageConfiguration): void;
  reportChangedPaths(paths: string[]): void;
  sendRequest(method: keyof LanguageRequests, parameters: object): Promise<unknown>;
}

/** The `name` of the error with which every request fails where WebAssembly is disabled. */
export const NO_WEB_ASSEMBLY_ERROR_NAME = 'NoWebAssemblyError';
