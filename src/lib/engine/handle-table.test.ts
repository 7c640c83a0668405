import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ConditionVariable } from '../async/condition-variable';
import { HandleTable } from './handle-table';
import { Pipe } from './pipe';

function createPipeTable() {
  const stateChanges = new ConditionVariable();
  const pipe = new Pipe(stateChanges);
  const table = new HandleTable(
    new Map([
      [3, pipe.openReadingEnd()],
      [4, pipe.openWritingEnd()],
    ]),
    stateChanges,
  );
  const pollEventTypes = async (receivedEventCount) => {
    const events = await table.pollEvents({
      readHandles: [3],
      writeHandles: [],
      timeoutMs: 0,
      receivedEventCount,
    });
    return events.map(({ event }) => event.type);
  };
  return { table, pollEventTypes };
}

test('an event is sent again until it is acknowledged', async () => {
  const { table, pollEventTypes } = createPipeTable();
  await table.writeData(4, 'YQ==');

  assert.deepEqual(
    [await pollEventTypes(0), await pollEventTypes(0), await pollEventTypes(1)],
    [['data'], ['data'], []],
  );
});

test('a pipe ends only when the parent and the child have both closed its writing end', async () => {
  const { table, pollEventTypes } = createPipeTable();
  const childEndpoints = table.createChildEndpoints([[1, 4]]);

  table.closeHandle(4);
  const eventsWhileChildRuns = await pollEventTypes(0);
  childEndpoints.get(1).close();

  assert.deepEqual([eventsWhileChildRuns, await pollEventTypes(0)], [[], ['end']]);
});
