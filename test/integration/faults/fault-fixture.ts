import { cpSync } from 'node:fs';
import { after, afterEach, before } from 'node:test';
import fc from 'fast-check';
import { createNodeDevice } from '../../../dev/node/node-device';
import { startServices } from '../../../src/lib/services';
import { createFaultyStorage } from '../../fakes/faulty-storage';
import { createTemporaryDirectory } from '../../support/temporary-files';
import { startServers } from './servers';
import { openSharedEnginePage } from './shared-engine-page';

export const SEED = Number(process.env.HOWDAH_FAULT_SEED ?? 1);

/** Returns one random position in each of `positionCount` equal parts of the range from 0 to `endPosition`. */
export function drawPositions(positionCount: number, endPosition: number) {
  return fc
    .sample(fc.noBias(fc.nat(999)), { seed: SEED, numRuns: positionCount })
    .map((thousandths, index) => ((index + thousandths / 1000) * endPosition) / positionCount);
}

/** Runs one app at a time, on real storage and the real engine. Each launch kills the previous one. */
export function setUpLaunches() {
  const templateDirectories = new Map<unknown, string>();
  let page, servers, killRunningApp;

  before(async () => {
    [page, servers] = await Promise.all([openSharedEnginePage(), startServers()]);
  });
  afterEach(() => killRunningApp?.());
  after(() => Promise.all([page.closePage(), servers.close()]));

  async function launchApp(dataDirectory: string, { isDiskFull = false } = {}) {
    await killRunningApp?.();
    const storage = createFaultyStorage(createNodeDevice(dataDirectory));
    const { device } = storage;
    device.runtimeSources.manifestUrl = servers.runtimeServer.manifestUrl;
    if (isDiskFull) storage.fillDisk();

    const services = await startServices(device);
    const detachPage = page.attachLaunch(services.engine.page);
    killRunningApp = async () => {
      killRunningApp = undefined;
      storage.killApp();
      detachPage();
      await services.gateway.closeListeners();
      device.closeDatabase();
    };
    const getWorkspace = () => services.workspaces.store.getState().workspace;
    return { dataDirectory, device, storage, services, servers, getWorkspace };
  }

  /** Launches on a copy of the storage that `createInitialState` has left. That function runs only once. */
  async function launchFromState(createInitialState, options?) {
    if (!templateDirectories.has(createInitialState)) {
      const app = await launchApp(createTemporaryDirectory());
      await createInitialState(app);
      await killRunningApp();
      templateDirectories.set(createInitialState, app.dataDirectory);
    }
    const dataDirectory = createTemporaryDirectory();
    cpSync(templateDirectories.get(createInitialState), dataDirectory, { recursive: true });
    return launchApp(dataDirectory, options);
  }

  /** Runs the operation of `scenario` without a fault. */
  async function recordReference({ createInitialState, runOperation, readState }) {
    const stateBefore = await readState(await launchFromState(createInitialState));
    const app = await launchFromState(createInitialState);
    const initialWriteCount = app.storage.getWriteCount();
    await runOperation(app);
    const writeCount = app.storage.getWriteCount() - initialWriteCount;
    return { stateBefore, stateAfter: await readState(app), writeCount };
  }

  return { launchApp, launchFromState, recordReference };
}
