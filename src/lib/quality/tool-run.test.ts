import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFixture } from '../../../test/support/read-fixture';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { readOutcome } from './tool-run';
import { PHP_CS_FIXER } from './tools/php-cs-fixer';
import { PHPUNIT } from './tools/test-runners';

const CLEAN_REPORT = '{"files":[]}';

async function getOutcome(tool, session, capturedText = '') {
  const { volume } = await createStoredProject();
  return readOutcome(volume, tool, 'config', { session, capturedText });
}

test('exit code 0 with an empty report is clean', async () => {
  const { report } = await getOutcome(PHP_CS_FIXER, { state: 'exited', exitCode: 0 }, CLEAN_REPORT);
  assert.deepEqual(report.findings, []);
});

test('exit code 0 without a report is a failure', async () => {
  assert.deepEqual(await getOutcome(PHPUNIT, { state: 'exited', exitCode: 0 }), { status: 'failed' });
});

test('another exit code with an empty report is a failure', async () => {
  assert.deepEqual(await getOutcome(PHP_CS_FIXER, { state: 'failed', exitCode: 4 }, CLEAN_REPORT), {
    status: 'failed',
  });
});

test('findings with the exit code of an error make an incomplete report', async () => {
  const output = readFixture('quality/reports/php-cs-fixer.txt');
  assert.equal((await getOutcome(PHP_CS_FIXER, { state: 'failed', exitCode: 12 }, output)).isComplete, false);
});

test('a crash is a failure even when a report was printed', async () => {
  const error = new Error('Out of memory');
  assert.deepEqual(await getOutcome(PHP_CS_FIXER, { state: 'failed', exitCode: 134, error }, CLEAN_REPORT), {
    status: 'failed',
    error,
  });
});
