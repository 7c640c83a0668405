import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { waitUntil } from '../../../test/support/wait-until';
import { ToolDetector } from './tool-detector';

async function detectTools(files) {
  const { project, volume, database } = await createStoredProject(files);
  const detector = new ToolDetector(project.id, volume, database);
  await detector.detectTools();
  return {
    detector,
    volume,
    database,
    getToolIds: () => detector.store.getState().availableTools.map(({ id }) => id),
  };
}

test('a tool is available only when its binary is in vendor/bin', async () => {
  const { getToolIds } = await detectTools({
    'vendor/bin/php-cs-fixer': '',
    'vendor/phpstan/phpstan/phpstan': '',
  });
  assert.deepEqual(getToolIds(), ['csfixer']);
});

test('the result is stored with the path of the binary', async () => {
  const { database } = await detectTools({ 'vendor/bin/psalm': '' });
  const rows = await database.query('SELECT tool, binPath FROM toolStatuses WHERE available');
  assert.deepEqual(rows, [{ tool: 'psalm', binPath: 'vendor/bin/psalm' }]);
});

test('removing vendor/ makes the tools unavailable', async (context) => {
  const { detector, volume, getToolIds } = await detectTools({ 'vendor/bin/psalm': '' });
  context.after(detector.watchVolume(assert.ifError));
  await volume.applyOperation({ type: 'remove', path: '/project/vendor', isRecursive: true }, 'test');
  await waitUntil(() => getToolIds().length !== 1);
  assert.deepEqual(getToolIds(), []);
});
