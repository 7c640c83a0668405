// The headless entry: the app's services in Node, with the engine page in a browser.
import { mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { buildRuntimeFile } from '../../scripts/assets/runtime-files';
import type { SpawnTarget } from '../../src/lib/engine/spawn';
import { getVolumeRootPath } from '../../src/lib/files/file-service';
import type { RuntimeSources } from '../../src/lib/runtimes/runtime-sources';
import { type Services, startServices } from '../../src/lib/services';
import { PROJECT_DIRECTORY } from '../../src/protocol/paths';
import { createNodeDevice, type NodeDevice } from '../node/node-device';
import type { Browser, BrowserName } from './browsers';
import { openHeadlessWebView } from './headless-web-view';

export interface HeadlessApp {
  device: NodeDevice;
  services: Services;
  /** Returns the browser that holds the engine page. A restart of the page replaces it. */
  getBrowser(): Promise<Browser>;
  /** Returns a project whose root is `directory`. While the app runs, nothing else may change that directory. */
  linkProject(directory: string): SpawnTarget;
  close(): Promise<void>;
}

/** Starts the app with empty, temporary storage. Each extra runtime is built when a process first needs it. */
export async function startHeadlessApp(
  browserName: BrowserName,
  runtimeSources: RuntimeSources = { extraVersions: [] },
): Promise<HeadlessApp> {
  const dataDirectory = mkdtempSync(path.join(os.tmpdir(), 'howdah-data-'));
  const device = { ...createNodeDevice(dataDirectory), runtimeSources };
  device.assets.readExtraRuntimeFile = async (version, fileName): Promise<string> =>
    (await buildRuntimeFile(version, fileName)).toString('base64');
  const services = await startServices(device);

  const { page } = services.engine;
  let webView = Promise.resolve(await openHeadlessWebView(page, browserName));
  const unsubscribe = page.store.subscribe(() => {
    webView = webView.then((previous) => previous.close()).then(() => openHeadlessWebView(page, browserName));
  });

  return {
    device,
    services,
    getBrowser: async () => (await webView).browser,
    linkProject: (directory) => {
      const rootPath = getVolumeRootPath(device.createUuid());
      const volumeDirectory = path.join(device.filesDirectory, rootPath);
      mkdirSync(volumeDirectory, { recursive: true });
      symlinkSync(path.resolve(directory), path.join(volumeDirectory, PROJECT_DIRECTORY));
      return { rootPath };
    },
    close: async () => {
      unsubscribe();
      await (await webView).close();
      await services.gateway.closeListeners();
      device.closeDatabase();
      rmSync(dataDirectory, { recursive: true });
    },
  };
}
