import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeSpawn } from '../../../test/fakes/fake-spawn';
import { launchServices, listStorage } from '../../../test/support/services-fixture';
import { waitUntil } from '../../../test/support/wait-until';
import { createDeferred } from '../async/deferred';
import { deleteProject } from './delete-project';

const createBlankProject = ({ projects }, name = 'katas') =>
  projects.createFromTemplate({ name, runtimeVersion: '8.3' });
const getNames = ({ projects }) => projects.store.getState().projects.map(({ name }) => name);

/** Begins a project whose files never finish arriving. */
function beginProject({ projects, files }) {
  const volumeOpened = createDeferred();
  void projects.createProject({ name: 'unfinished', source: 'zip' }, async ({ rootPath }) => {
    await files.openVolume(rootPath);
    volumeOpened.resolve();
    await createDeferred().promise;
  });
  return volumeOpened.promise;
}

test('a project whose files fail to arrive leaves nothing', async (context) => {
  const app = await launchServices(context);

  const creation = app.projects.createProject({ name: 'shop', source: 'clone' }, async ({ rootPath }) => {
    await app.files.openVolume(rootPath);
    throw new Error('Connection reset');
  });

  await assert.rejects(creation, { message: 'Connection reset' });
  assert.deepEqual([getNames(app), listStorage(app.device, 'projects')], [[], []]);
});

test('after a kill, a launch removes the unfinished volume and keeps one that only lacks a row', async (context) => {
  const app = await launchServices(context);
  await app.device.files.createDirectory('projects/without-row');
  await beginProject(app);

  const { database } = await launchServices(context, app.device);

  await waitUntil(async () => (await database.query('SELECT * FROM disposableVolumes')).length === 0);
  assert.deepEqual(listStorage(app.device, 'projects'), ['without-row']);
});

test('the volume of a finished project is not disposable', async (context) => {
  const app = await launchServices(context);

  await createBlankProject(app);

  assert.deepEqual(await app.database.query('SELECT * FROM disposableVolumes'), []);
});

test('two projects that finish at once under one name are numbered', async (context) => {
  const app = await launchServices(context);
  const createShop = () =>
    app.projects.createProject({ name: 'shop', source: 'zip' }, () => Promise.resolve());

  await Promise.all([createShop(), createShop()]);

  assert.deepEqual(getNames(app), ['shop 2', 'shop']);
});

test('a project cannot take the name of another', async (context) => {
  const app = await launchServices(context);
  await createBlankProject(app, 'shop');
  const { id } = await createBlankProject(app);

  await assert.rejects(app.projects.renameProject(id, ' shop '), {
    message: 'Another project has this name.',
  });
});

test('deleting a project removes the passwords of its connections, and no others', async (context) => {
  const app = await launchServices(context);
  const projects = [await createBlankProject(app, 'deleted'), await createBlankProject(app, 'kept')];
  for (const { id, name } of projects) {
    await app.device.secrets.setSecret(name, 'password');
    await app.database.execute({
      sql: `INSERT INTO dbConnections (id, projectId, driver, "database", passwordRef, sshTunnel)
            VALUES (?1, ?1, 'mysql', 'shop', ?2, 0)`,
      parameters: [id, name],
    });
  }

  await deleteProject(app, projects[0]);

  assert.equal(await app.device.secrets.getSecret('deleted'), undefined);
  assert.equal(await app.device.secrets.getSecret('kept'), 'password');
});

test('deleting a project stops its sessions', async (context) => {
  const app = await launchServices(context);
  const project = await createBlankProject(app);
  const { spawn } = createFakeSpawn(() => ({ isEndless: true }));
  const { ended } = app.sessions.startSession({
    projectId: project.id,
    kind: 'script',
    command: 'php index.php',
    spawnProcess: () => spawn(['php', 'index.php'], '/project', {}),
    consumeOutput: () => Promise.resolve(),
    onChange: () => undefined,
  });

  await deleteProject(app, project);

  assert.equal((await ended).state, 'stopped');
});

test('the volume of a deleted project cannot be opened again', async (context) => {
  const app = await launchServices(context);
  const project = await createBlankProject(app);

  await deleteProject(app, project);

  await assert.rejects(app.files.openVolume(project.rootPath), { code: 'ESTALE' });
});
