import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createText } from '../../../src/lib/editor/text-file';
import { describeError } from '../../../src/lib/errors/describe-error';
import { deleteProject } from '../../../src/lib/projects/delete-project';
import { exportZip } from '../../support/archive-fixture';
import { listStorage } from '../../support/services-fixture';
import { waitUntil } from '../../support/wait-until';
import { assertAllOrNothing } from './app-state';
import { drawPositions, SEED, setUpLaunches } from './fault-fixture';
import { createClonedProject, createEditedProject } from './initial-states';
import { SCENARIOS } from './scenarios';
import { commitStagedChanges, runGitAction } from './user-actions';

const { launchApp, launchFromState, recordReference } = setUpLaunches();

function assertFullDiskMessage(error) {
  assert.match(describeError(error), /This device has no free storage\. Free some space and try again\.$/);
  return true;
}

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`a disk that fills during a ${name} is explained and loses nothing (seed ${SEED})`, async () => {
    const reference = await recordReference(scenario);

    for (const position of [0, ...drawPositions(1, reference.writeCount)]) {
      const app = await launchFromState(scenario.createInitialState);
      app.storage.fillDisk(position);

      try {
        // The last writes of an operation may need no space.
        if (position > 0) await scenario.runOperation(app).catch(assertFullDiskMessage);
        else await assert.rejects(scenario.runOperation(app), assertFullDiskMessage);

        app.storage.freeDisk();
        await assertAllOrNothing(app, scenario, reference);
      } catch (cause) {
        throw new Error(`Seed ${SEED}: full disk at write ${position} of ${reference.writeCount}`, { cause });
      }
    }
  });
}

test('the app starts on a full disk, with its project and its draft', async () => {
  const app = await launchFromState(createEditedProject, { isDiskFull: true });

  assert.equal(app.getWorkspace().editor.getBufferText('notes.txt'), 'edited');
});

test('a project opens on a full disk', async () => {
  const { services, getWorkspace } = await launchFromState(createEditedProject, { isDiskFull: true });

  assert.equal(await services.workspaces.openProject(getWorkspace().project), true);
});

test('a project can be deleted on a full disk', async () => {
  const { device, services, getWorkspace } = await launchFromState(createEditedProject, { isDiskFull: true });

  await deleteProject(services, getWorkspace().project);

  assert.deepEqual([services.projects.store.getState().projects, listStorage(device, 'projects')], [[], []]);
});

test('a draft that a full disk has refused is stored when the user next leaves the app', async () => {
  const { dataDirectory, device, services, storage, getWorkspace } =
    await launchFromState(createEditedProject);
  storage.fillDisk();
  getWorkspace().editor.replaceBufferText('notes.txt', createText('typed on a full disk'));
  await waitUntil(() => services.toasts.store.getState().toast);
  assertFullDiskMessage(services.toasts.store.getState().toast.message);

  storage.freeDisk();
  device.setActivity('background');
  await services.database.query('SELECT 1');

  const { editor } = (await launchApp(dataDirectory)).getWorkspace();
  assert.equal(editor.getBufferText('notes.txt'), 'typed on a full disk');
});

test('an export on a full disk is explained and leaves no file', async () => {
  const app = await launchFromState(createEditedProject);
  app.storage.fillDisk(1.5);

  await assert.rejects(exportZip(app, app.getWorkspace().project), assertFullDiskMessage);

  assert.deepEqual(listStorage(app.device, 'transfers'), []);
});

test('a push on a full disk is explained, and can be repeated', async () => {
  const app = await launchFromState(createClonedProject);
  const pushBranch = () => runGitAction(app, ({ actions }) => actions.pushBranch());
  await runGitAction(app, ({ actions }) => actions.createBranch('fix'));
  await commitStagedChanges(app);
  app.storage.fillDisk();
  await assert.rejects(pushBranch(), assertFullDiskMessage);

  app.storage.freeDisk();
  await pushBranch();

  const { upstream } = app.getWorkspace().git.repository.store.getState().overview;
  assert.deepEqual(upstream, { name: 'origin/fix', aheadCount: 0, behindCount: 0 });
});

test('a setting that a full disk refuses is explained and keeps its value', async () => {
  const { settings } = (await launchFromState(createEditedProject, { isDiskFull: true })).services;

  await assert.rejects(settings.updateSettings({ fontSize: 20 }), assertFullDiskMessage);

  assert.equal(settings.store.getState().fontSize, 13);
});

test('a token that a full disk refuses is explained and leaves no secret', async () => {
  const { dataDirectory, services } = await launchFromState(createEditedProject, { isDiskFull: true });
  const values = { host: 'example.com', username: '', token: 'secret', label: '' };

  await assert.rejects(services.credentials.addToken(values), assertFullDiskMessage);

  assert.deepEqual(readdirSync(path.join(dataDirectory, 'secrets')), []);
});
