import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ChangeSet, Text } from '@codemirror/state';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { DebugSettings } from './debug-settings';
import { selectDebugSettings, storeDebugSettings } from './debug-tables';

const TEXT = Text.of(['one', '  two', 'three']);

function createSettings(...locations) {
  const settings = new DebugSettings(() => crypto.randomUUID());
  for (const [path, line] of locations) settings.toggleBreakpoint(path, line);
  return settings;
}

function applyEdit(settings, edit) {
  const changes = ChangeSet.of(edit, TEXT.length);
  settings.followEdit({ path: 'a.php', changes, previousText: TEXT, text: changes.apply(TEXT) });
}

const getLocations = (settings) =>
  settings.store.getState().breakpoints.map(({ path, line }) => `${path}:${line}`);

const EDITS = [
  ['a line is inserted above', { from: 0, insert: 'zero\n' }, 3],
  ['Enter is pressed in its indentation', { from: 6, insert: '\n  ' }, 3],
  ['Enter is pressed at its end', { from: 9, insert: '\n' }, 2],
  ['the line above is deleted', { from: 0, to: 4 }, 1],
  ['a reload replaces its block', { from: 0, to: 15, insert: 'ONE\nTWO\nTHREE' }, 2],
];
for (const [description, edit, expectedLine] of EDITS) {
  test(`a breakpoint of line 2 is on line ${expectedLine} after ${description}`, () => {
    const settings = createSettings(['a.php', 2]);

    applyEdit(settings, edit);

    assert.deepEqual(getLocations(settings), [`a.php:${expectedLine}`]);
  });
}

test('two breakpoints whose lines are joined become one', () => {
  const settings = createSettings(['a.php', 1], ['a.php', 2]);

  applyEdit(settings, { from: 3, to: 4 });

  assert.deepEqual(getLocations(settings), ['a.php:1']);
});

test('breakpoints follow the rename of their directory', () => {
  const settings = createSettings(['src/a.php', 1], ['src2/b.php', 1]);

  settings.followRename('src', 'lib');

  assert.deepEqual(getLocations(settings), ['lib/a.php:1', 'src2/b.php:1']);
});

test('settings are read back as they were stored', async () => {
  const { database, project } = await createStoredProject();
  const settings = createSettings(['a.php', 1]);
  settings.setBreakpoint('b.php', 2, { isEnabled: false, condition: '$a' });
  settings.setBreaksOnExceptions(true);
  settings.addWatch('$b');

  await storeDebugSettings(database, project.id, settings.store.getState());

  assert.deepEqual(await selectDebugSettings(database, project.id), settings.store.getState());
});
