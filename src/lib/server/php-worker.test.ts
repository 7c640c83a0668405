import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeSpawn } from '../../../test/fakes/fake-spawn';
import { RequestTimeoutError } from './errors';
import { PhpWorker } from './php-worker';

test('a worker whose request stays silent times out and is not used again', async () => {
  const { spawn } = createFakeSpawn(() => ({ isEndless: true }));
  const worker = new PhpWorker({
    spawnWorker: () => spawn([], '/project', {}),
    onLog: assert.fail,
    silenceTimeoutMs: 1,
  });

  await assert.rejects(worker.serveRequest({}, {}), RequestTimeoutError);

  assert.equal(worker.isReusable, false);
});
