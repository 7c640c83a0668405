import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { answerFileCall } from './file-calls';

for (const method of ['list', 'readFiles', 'readRange']) {
  test(`${method} is refused outside the project of the process`, async () => {
    const { volume } = await createStoredProject();
    const parameters = { path: '/project/../../other/project/.env', prefetchPaths: [], offset: 0, length: 1 };

    await assert.rejects(answerFileCall(volume, { method, parameters }), { code: 'EACCES' });
  });
}

test('a look-up outside the project of the process finds nothing', async () => {
  const { volume } = await createStoredProject();
  const paths = ['/project/../staging', '/staging/intent.json'];

  const { result } = await answerFileCall(volume, { method: 'lookUp', parameters: { paths } });

  assert.deepEqual(result.listings, []);
});

test('a look-up in a large directory returns only the requested entry', async () => {
  const { volume } = await createStoredProject(
    Object.fromEntries(Array.from({ length: 501 }, (_, index) => [index, ''])),
  );

  const { result } = await answerFileCall(volume, {
    method: 'lookUp',
    parameters: { paths: ['/project/7'] },
  });

  assert.deepEqual(
    result.listings[0].entries.map(([name]) => name),
    ['7'],
  );
});
