import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { setUpEngine } from '../../support/engine-fixture';
import { waitUntil } from '../../support/wait-until';

const { createProject, getApp } = setUpEngine();

const SAMPLE_DURATION_MS = 1000;
/** In hundredths of a second. A busy loop takes 100 in a sample, or its share of that on a loaded machine. */
const MAX_IDLE_TICKS = 2;

/** Reads Linux's /proc. After the command name, the fields are state, parent, group, and at 11 and 12 the times. */
async function readProcessorTicks(processGroupId) {
  const processIds = readdirSync('/proc').filter((name) => /^\d+$/.test(name));
  const results = await Promise.allSettled(processIds.map((id) => readFile(`/proc/${id}/stat`, 'utf8')));
  return results
    .filter(({ status }) => status === 'fulfilled')
    .map(({ value }) =>
      value
        .slice(value.lastIndexOf(')') + 2)
        .split(' ')
        .map(Number),
    )
    .filter((fields) => fields[2] === processGroupId)
    .reduce((sum, fields) => sum + fields[11] + fields[12], 0);
}

async function isBrowserIdle() {
  const { processGroupId } = await getApp().getBrowser();
  const ticksBefore = await readProcessorTicks(processGroupId);
  await delay(SAMPLE_DURATION_MS);
  return (await readProcessorTicks(processGroupId)) - ticksBefore <= MAX_IDLE_TICKS;
}

test('the processor goes idle after Stop ends an endless loop', async () => {
  const script = createProject().startPhp('echo "looping"; while (1);');
  await script.waitForOutput('looping');
  assert.equal(await isBrowserIdle(), false);

  script.kill();

  await waitUntil(isBrowserIdle);
});
