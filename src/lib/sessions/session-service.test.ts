import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createFakeSpawn, type ScriptedRun } from '../../../test/fakes/fake-spawn';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { SessionLimitError } from './run-session';
import { SessionService } from './session-service';
import { closeStoredSessions } from './session-table';

async function createSessions() {
  const { database, project } = await createStoredProject();
  const sessions = new SessionService(database, randomUUID, assert.ifError);
  const states = [];
  const startRun = (run: ScriptedRun) =>
    sessions.startSession({
      projectId: project.id,
      kind: 'script',
      command: 'php a.php',
      spawnProcess: () => createFakeSpawn(() => run).spawn(['php', 'a.php'], '/project', {}),
      consumeOutput: () => Promise.resolve(),
      onChange: ({ state }) => states.push(state),
    });
  return { database, sessions, states, startRun };
}

test('exit code 0 takes a session through starting and running to exited', async () => {
  const { states, startRun } = await createSessions();

  await startRun({ exitCode: 0 }).ended;

  assert.deepEqual(states, ['starting', 'running', 'exited']);
});

test('another exit code ends a session as failed', async () => {
  const { startRun } = await createSessions();

  assert.equal((await startRun({ exitCode: 255 }).ended).state, 'failed');
});

test('Stop ends a session as stopped', async () => {
  const { sessions, startRun } = await createSessions();
  const { id, ended } = startRun({ isEndless: true });

  await sessions.stopSession(id);

  assert.equal((await ended).state, 'stopped');
});

test('a fourth active session is refused', async () => {
  const { startRun } = await createSessions();
  await startRun({}).ended;
  for (let count = 0; count < 3; count++) startRun({ isEndless: true });

  assert.throws(() => startRun({}), SessionLimitError);
});

test('a session that was active when the app closed is stored as stopped', async () => {
  const { database, startRun } = await createSessions();
  await startRun({ isEndless: true }).process.started;

  await closeStoredSessions(database);

  assert.deepEqual(await database.query('SELECT state FROM runSessions'), [{ state: 'stopped' }]);
});
