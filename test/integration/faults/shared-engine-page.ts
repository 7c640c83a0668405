import { openHeadlessWebView } from '../../../dev/headless/headless-web-view';
import { createNodeDevice } from '../../../dev/node/node-device';
import type { PageHostConnection } from '../../../src/lib/pages/page-connection';
import { startServices } from '../../../src/lib/services';
import { createTemporaryDirectory } from '../../support/temporary-files';
import { waitUntil } from '../../support/wait-until';

const PROCESS_IDS_PER_LAUNCH = 1000;

/**
 * Loading the engine page takes longer than a kill and a relaunch, so successive launches share one. Each gets process
 * ids and volume ids of its own, so that no message and no file cache reaches the next.
 */
export async function openSharedEnginePage() {
  const device = createNodeDevice(createTemporaryDirectory());
  const { engine, gateway } = await startServices(device);
  let receiveText = engine.page.receiveText;
  const webView = await openHeadlessWebView(
    { ...engine.page, receiveText: (text) => receiveText(text) },
    'chromium',
  );
  await waitUntil(() => engine.store.getState().status === 'ready');
  let launchCount = 0;

  /** Returns a function that ends the workers of that launch. */
  function attachLaunch(launchPage: PageHostConnection) {
    const idOffset = ++launchCount * PROCESS_IDS_PER_LAUNCH;
    const processIds = new Set<number>();
    const toPageValue = (key, value) => {
      if (key === 'volumeId') return `${idOffset}/${value}`;
      if (key !== 'processId') return value;
      processIds.add(value + idOffset);
      return value + idOffset;
    };
    const toLaunchValue = (key, value) => (key === 'processId' ? value - idOffset : value);

    receiveText = (text) => launchPage.receiveText(JSON.stringify(JSON.parse(text, toLaunchValue)));
    launchPage.attachWebView({
      postMessage: (text) => engine.page.sendCommand(JSON.parse(text, toPageValue)),
    });
    launchPage.receiveText(JSON.stringify({ type: 'ready' }));
    return () => {
      launchPage.attachWebView(null);
      for (const processId of processIds)
        engine.page.sendCommand({ type: 'terminate', processId, isCacheValid: false });
    };
  }

  async function closePage() {
    await webView.close();
    await gateway.closeListeners();
    device.closeDatabase();
  }

  return { attachLaunch, closePage };
}
