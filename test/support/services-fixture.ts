import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { TestContext } from 'node:test';
import { createNodeDevice, type NodeDevice } from '../../dev/node/node-device';
import { startServices } from '../../src/lib/services';
import { createTemporaryDirectory } from './temporary-files';

/** Starts the app's services without an engine page. Passing the device of an earlier launch stands for a relaunch. */
export async function launchServices(
  context: TestContext,
  device = createNodeDevice(createTemporaryDirectory()),
) {
  const services = await startServices(device);
  context.after(() => services.gateway.closeListeners());
  return { ...services, device };
}

/** Returns the names in a directory of the device's storage, which need not exist. */
export function listStorage(device: NodeDevice, storagePath: string) {
  const directory = path.join(device.filesDirectory, storagePath);
  return existsSync(directory) ? readdirSync(directory) : [];
}
