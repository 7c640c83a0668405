// What the services do when the user leaves the app and returns, and when the system ends a page.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { launchServices } from '../../test/support/services-fixture';
import { waitUntil } from '../../test/support/wait-until';
import { createText } from './editor/text-file';

const READY_MESSAGE = '{"type":"ready"}';

/** Launches the app with `index.php` of a project open, and both pages loaded. */
async function launchEditor(context) {
  const services = await launchServices(context);
  const project = await services.projects.createProject(
    { name: 'katas', source: 'new' },
    async ({ rootPath }) => {
      await services.device.files.createDirectory(`${rootPath}/project`);
      await services.device.files.writeFile(`${rootPath}/project/index.php`, '');
    },
  );
  await services.workspaces.openProject(project);
  const { editor, close } = services.workspaces.store.getState().workspace;
  context.after(close);
  await editor.openFile('index.php');
  const pages = [services.engine.page, editor.page.connection];
  for (const page of pages) page.receiveText(READY_MESSAGE);
  return { ...services, editor, pages };
}

const fetchStatus = (url) =>
  fetch(url).then(
    ({ status }) => status,
    () => undefined,
  );

test('leaving the app stores unsaved text without a timer, which Android would pause', async (context) => {
  const { device, database, editor } = await launchEditor(context);
  editor.replaceBufferText('index.php', createText('unsaved'));

  device.setActivity('background');

  const [{ json }] = await database.query('SELECT json FROM drafts');
  assert.equal(JSON.parse(json).text, 'unsaved');
});

test('returning to the app reopens a dead listener, and the pages keep running', async (context) => {
  const { device, gateway, engine, editor } = await launchEditor(context);
  const pageUrl = gateway.getPageUrl('engine.html');
  await gateway.closeListeners();

  device.setActivity('foreground');

  await waitUntil(async () => (await fetchStatus(pageUrl)) === 200);
  assert.deepEqual([engine.store.getState().status, editor.page.store.getState().isReady], ['ready', true]);
});

test('both pages move to a new address when another app has taken their port', async (context) => {
  const { device, gateway, pages } = await launchEditor(context);
  await gateway.closeListeners();
  const { port } = new URL(gateway.getPageUrl('engine.html'));
  const otherApp = await device.sockets.listen(Number(port), (socket) => socket.close());
  context.after(() => otherApp.close());

  device.setActivity('foreground');

  await waitUntil(() => pages.every((page) => page.store.getState().generation === 1));
  assert.deepEqual(
    await Promise.all(pages.map((page) => fetchStatus(page.store.getState().url))),
    [200, 200],
  );
});

test('the page that replaces a dead editor page is given the unsaved text', async (context) => {
  const { editor } = await launchEditor(context);
  const { connection } = editor.page;
  editor.replaceBufferText('index.php', createText('unsaved'));
  const commands = [];

  connection.restartPage();
  await waitUntil(() => connection.store.getState().generation === 1);
  connection.attachWebView({ postMessage: (text) => commands.push(JSON.parse(text)) });
  connection.receiveText(READY_MESSAGE);

  assert.equal(commands.find(({ type }) => type === 'openDocument').content.text, 'unsaved');
});

test('an engine page that finishes loading just before its replacement is not used', async (context) => {
  const { engine } = await launchServices(context);

  engine.page.restartPage();
  engine.page.receiveText(READY_MESSAGE);

  assert.equal(engine.store.getState().status, 'starting');
});
