// Kills the app at 200 random points. HOWDAH_FAULT_SEED chooses others.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAllOrNothing } from './app-state';
import { drawPositions, SEED, setUpLaunches } from './fault-fixture';
import { SCENARIOS } from './scenarios';

const KILL_COUNTS = {
  save: 18,
  'project-wide replace': 16,
  'class rename': 16,
  'ZIP import': 26,
  'directory import': 16,
  checkout: 36,
  commit: 22,
  'runtime download': 30,
  'SQLite edit': 5,
  'Composer install': 5,
  'Composer require': 5,
  'Composer upgrade': 5,
};

const { launchApp, launchFromState, recordReference } = setUpLaunches();

for (const [name, killCount] of Object.entries(KILL_COUNTS)) {
  test(`each of ${killCount} kills during a ${name} leaves all of it or none (seed ${SEED})`, async () => {
    const scenario = SCENARIOS[name];
    const reference = await recordReference(scenario);

    // A position after the last write kills the app as soon as it has reported success.
    for (const position of drawPositions(killCount, reference.writeCount + 1)) {
      const app = await launchFromState(scenario.createInitialState);
      app.storage.killAtPosition(position);
      const hasSucceeded = await Promise.race([
        app.storage.killed,
        scenario.runOperation(app).then(() => true),
      ]);

      try {
        const relaunchedApp = await launchApp(app.dataDirectory);
        assert.equal(relaunchedApp.services.toasts.store.getState().toast, undefined);
        if (hasSucceeded) assert.deepEqual(await scenario.readState(relaunchedApp), reference.stateAfter);
        else await assertAllOrNothing(relaunchedApp, scenario, reference);
      } catch (cause) {
        throw new Error(`Seed ${SEED}: kill at write ${position} of ${reference.writeCount}`, { cause });
      }
    }
  });
}
