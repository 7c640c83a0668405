// The tests of Composer and of the runtime downloader cover their own offline cases.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAppState } from './app-state';
import { setUpLaunches } from './fault-fixture';
import { createClonedProject } from './initial-states';
import { cloneOrigin, runGitAction } from './user-actions';

const TRANSFERS = {
  clone: cloneOrigin,
  fetch: (app) => runGitAction(app, ({ actions }) => actions.fetchRemote()),
  pull: (app) => runGitAction(app, ({ actions }) => actions.pullBranch()),
  push: (app) => runGitAction(app, ({ actions }) => actions.pushBranch()),
};

const { launchFromState } = setUpLaunches();

for (const [name, runTransfer] of Object.entries(TRANSFERS)) {
  test(`offline, a ${name} says so and changes nothing`, async () => {
    const app = await launchFromState(createClonedProject);
    const stateBefore = await readAppState(app);
    app.device.network.isOnline = async () => false;

    await assert.rejects(runTransfer(app), { message: 'No network connection' });

    assert.deepEqual(await readAppState(app), stateBefore);
  });
}

test('a pull that loses the network halfway says so', async (context) => {
  const app = await launchFromState(createClonedProject);
  const { hooks } = app.servers.gitServer;
  context.after(() => delete hooks.interceptRequest);
  hooks.interceptRequest = (request, response) => {
    if (request.method !== 'POST') return false;
    app.device.network.isOnline = async () => false;
    response.destroy();
    return true;
  };

  await assert.rejects(TRANSFERS.pull(app), { message: 'No network connection' });
});
