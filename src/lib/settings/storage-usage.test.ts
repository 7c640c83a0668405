import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { launchServices, listStorage } from '../../../test/support/services-fixture';
import { writeFiles } from '../../../test/support/temporary-files';
import { clearCaches, measureStorage } from './storage-usage';

async function launchWithCaches(context) {
  const app = await launchServices(context);
  const project = await app.projects.createProject({ name: 'shop', source: 'folder' }, async ({ rootPath }) =>
    writeFiles(path.join(app.device.filesDirectory, rootPath), {
      'project/src/a.php': 'x'.repeat(100),
      'home/.cache/composer/package.zip': 'x'.repeat(20),
      'home/.composer/auth.json': '{}',
      'tmp/report.xml': 'x'.repeat(3),
    }),
  );
  return { ...app, project };
}

test('project files and caches are measured apart', async (context) => {
  const { projectBytes, cacheBytes } = await measureStorage(await launchWithCaches(context));

  assert.deepEqual({ projectBytes, cacheBytes }, { projectBytes: 100, cacheBytes: 23 });
});

test('Clear caches removes only caches', async (context) => {
  const app = await launchWithCaches(context);

  await clearCaches(app);

  const { projectBytes, cacheBytes } = await measureStorage(app);
  assert.deepEqual({ projectBytes, cacheBytes }, { projectBytes: 100, cacheBytes: 0 });
  assert.deepEqual(listStorage(app.device, `${app.project.rootPath}/home/.composer`), ['auth.json']);
});

test('Clear caches skips a project with a running session', async (context) => {
  const app = await launchWithCaches(context);
  app.sessions.store.setState({ activeSessions: [{ projectId: app.project.id }] });

  await clearCaches(app);

  assert.equal((await measureStorage(app)).cacheBytes, 23);
});
