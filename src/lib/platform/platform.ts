import type { ComponentType } from 'react';
import type { AssetName } from '../../protocol/assets';
import type { Base64 } from '../../protocol/files';
import type { RuntimeSources } from '../runtimes/runtime-sources';
import type { FileStore } from './file-store';
import type { Sockets } from './sockets';
import type { SqlConnection } from './sql-database';
import type { BridgedWebViewProps, PreviewWebViewProps } from './web-view';

export interface Assets {
  readAsset(name: AssetName): Promise<Base64>;
  /** `version` is one of `runtimeSources.extraVersions`. */
  readExtraRuntimeFile(version: string, fileName: string): Promise<Base64>;
}

/** Keys consist of letters, digits, `.`, `-` and `_`. Values may have any length. */
export interface SecretStore {
  getSecret(key: string): Promise<string | undefined>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface HttpRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: Base64;
}

export interface HttpResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
  /** Resolves to undefined at the end of the body. */
  readChunk(): Promise<Base64 | undefined>;
  cancel(): Promise<void>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** Sends no cookies and follows no redirects, so that a credential reaches only the host that the caller names. */
  fetch(request: HttpRequest): Promise<HttpResponse>;
}

export interface PickedDirectory {
  name: string;
  /** Copying each of these into one directory of the `FileStore` reproduces the picked directory there. */
  items: { copyInto(directoryPath: string): Promise<void> }[];
}

/** Each picker resolves to undefined on Cancel. */
export interface Pickers {
  /** Copies the user's choice to `targetPath` in the `FileStore`, and returns its name. */
  pickFile(targetPath: string): Promise<string | undefined>;
  pickDirectory(): Promise<PickedDirectory | undefined>;
}

export type AppActivity = 'foreground' | 'background';

/** What a device provides to the services. */
export interface Device {
  appVersion: string;
  runtimeSources: RuntimeSources;
  assets: Assets;
  files: FileStore;
  sockets: Sockets;
  secrets: SecretStore;
  network: Network;
  pickers: Pickers;
  openDatabase: () => Promise<SqlConnection>;
  /** Returns a version 4 UUID from a cryptographic generator. */
  createUuid: () => string;
  /** Opens the share sheet for a file in the `FileStore`. */
  shareFile: (path: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  playSuccessHaptic: () => Promise<void>;
  /** Returns a function that ends the subscription. */
  subscribeToActivity: (listener: (activity: AppActivity) => void) => () => void;
}

/** What a device with a screen provides. */
export interface Platform extends Device {
  /** Makes what the system draws, such as the keyboard and the window behind the app, follow the app's theme. */
  applySystemAppearance: (preference: 'system' | 'light' | 'dark', backgroundColor: string) => void;
  /** While true, the screen does not lock by itself. */
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
  BridgedWebView: ComponentType<BridgedWebViewProps>;
  PreviewWebView: ComponentType<PreviewWebViewProps>;
}
