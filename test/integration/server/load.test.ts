import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpEngine } from '../../support/engine-fixture';
import { startServer } from '../../support/server-fixture';

const { createProject, getApp } = setUpEngine();

const REQUEST_COUNT = 2000;
const CLIENT_COUNT = 8;
const REQUESTS_PER_EDIT = 100;

/** Returns, for each PHP worker, the size of its memory after each of its requests. */
function recordWorkerMemory(context) {
  const { page } = getApp().services.engine;
  const { receiveText } = page;
  const sizesByProcessId = new Map();
  context.mock.method(page, 'receiveText', (text) => {
    const { processId, operations = [] } = JSON.parse(text);
    const sizes = operations.flatMap(({ message }) => message?.memoryByteCount ?? []);
    sizesByProcessId.set(processId, [...(sizesByProcessId.get(processId) ?? []), ...sizes]);
    receiveText(text);
  });
  return sizesByProcessId;
}

test('2,000 requests, 8 at a time, with an edit every 100: none fails, none is stale, and memory is flat', async (context) => {
  const sizesByProcessId = recordWorkerMemory(context);
  const project = createProject({
    'index.php': '<?php $rows = range(1, 20000); require "version.php";',
    'version.php': '0',
  });
  const server = await startServer(project);
  const faults = [];
  let sentCount = 0;
  let savedVersion = 0;

  async function runClient() {
    while (sentCount < REQUEST_COUNT) {
      const requestNumber = ++sentCount;
      if (requestNumber % REQUESTS_PER_EDIT === 0) {
        await project.saveFile('version.php', String(requestNumber));
        savedVersion = requestNumber;
      }
      const minimumVersion = savedVersion;
      const { status, body } = await server.request('/');
      if (status !== 200 || !(parseInt(body) >= minimumVersion)) faults.push({ requestNumber, status, body });
    }
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));

  const busyWorkerSizes = [...sizesByProcessId.values()].filter((sizes) => sizes.length >= 100);
  const growthRatios = busyWorkerSizes.map((sizes) => sizes.at(-1) / sizes[10]);
  assert.deepEqual(faults, []);
  assert.equal(Math.max(...growthRatios), 1);
});
