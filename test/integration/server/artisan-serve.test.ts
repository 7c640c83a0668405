import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLaravelProject } from '../../support/composer-projects';
import { setUpEngine } from '../../support/engine-fixture';
import { findUnusedPort } from '../../support/find-unused-port';
import { sendRequest } from '../../support/server-fixture';
import { waitUntil } from '../../support/wait-until';

const { createProject, getApp } = setUpEngine();

test('php artisan serve runs the server of the app until it is stopped', async () => {
  const project = createProject();
  createLaravelProject(project.directory);
  const port = await findUnusedPort();
  const artisan = project.startCommand(['sh', '-c', `php artisan serve --port=${port}`]);
  await artisan.waitForOutput('Server running on');

  const { status, body } = await sendRequest(port, '/up');
  await artisan.waitForOutput('/up');
  artisan.kill();

  assert.deepEqual([status, body.slice(0, 15)], [200, '<!DOCTYPE html>']);
  await waitUntil(() => getApp().services.servers.store.getState().servers.length === 0);
});
