import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createFakeSecretStore } from '../../../test/fakes/fake-secret-store';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { DEFAULT_CONNECTION_VALUES } from './connection-form';
import { ConnectionStore, eraseDeletedPasswords } from './connection-store';

const VALUES = {
  ...DEFAULT_CONNECTION_VALUES,
  host: 'db',
  username: 'shop',
  password: ' secret ',
  database: 'shop',
};

async function saveConnection() {
  const { database, project } = await createStoredProject();
  const secrets = createFakeSecretStore();
  const connections = new ConnectionStore(project.id, database, { secrets, createUuid: randomUUID });
  await connections.saveConnection(VALUES);
  const getSaved = () => connections.store.getState().connections;
  return { database, secrets, connections, getSaved };
}

test('the password is not stored in the database', async () => {
  const { database } = await saveConnection();
  assert.doesNotMatch(JSON.stringify(await database.query('SELECT * FROM dbConnections')), /secret/);
});

test('an edit replaces the saved values', async () => {
  const { connections, getSaved, database, secrets } = await saveConnection();
  const editedValues = { ...VALUES, port: '3307', password: ' other ' };
  await connections.saveConnection(editedValues, getSaved()[0].id);
  await eraseDeletedPasswords(database, secrets);
  assert.deepEqual(await Promise.all(getSaved().map((saved) => connections.readValues(saved))), [
    editedValues,
  ]);
});

test('deleting a connection erases its password', async () => {
  const { connections, getSaved, secrets } = await saveConnection();
  await connections.deleteConnection(getSaved()[0].id);
  assert.deepEqual(secrets.getValues(), []);
});
