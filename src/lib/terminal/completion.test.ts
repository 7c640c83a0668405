import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { completeWord } from './completion';

const storedProject = createStoredProject({
  '.env': '',
  'my notes.txt': '',
  'seed.php': '',
  'src/Cart.php': '',
  'src/Catalog.php': '',
  'vendor/bin/phpunit': '',
});

async function completeText(text: string, cwd = '/project') {
  const { completedText, candidates } = await completeWord(
    text,
    { cwd, aliases: [] },
    (await storedProject).volume,
  );
  return { completedText, labels: candidates.map(({ label }) => label) };
}

for (const [behavior, text, expected] of [
  ['a command name is completed', 'gre', 'grep '],
  ['a command name is completed after a pipe', 'ls |gre', 'ls |grep '],
  ['a tool of the project is a command', 'phpu', 'phpunit '],
  ['a command with a slash is a path', './see', './seed.php '],
  ['a directory gets a slash and no space', 'ls sr', 'ls src/'],
  ['several names are completed as far as they agree', 'cat src/', 'cat src/Ca'],
  ['a space in a name is escaped', 'cat my', 'cat my\\ notes.txt '],
  ['a word with an open quote is completed', 'cat "my n', 'cat my\\ notes.txt '],
  ['a path after an equals sign is completed', 'tool --file=see', 'tool --file=seed.php '],
  ['cd offers only directories', 'cd s', 'cd src/'],
  ['a word without a match stays', 'cat missing/a', 'cat missing/a'],
  ['nothing outside the volume is offered', 'ls ../../', 'ls ../../'],
]) {
  test(behavior, async () => {
    assert.equal((await completeText(text)).completedText, expected);
  });
}

test('paths are relative to the working directory', async () => {
  assert.deepEqual((await completeText('cat ', '/project/src')).labels, ['Cart.php', 'Catalog.php']);
});

test('hidden files are left out', async () => {
  assert.deepEqual((await completeText('cat ')).labels, ['my notes.txt', 'seed.php', 'src/', 'vendor/']);
});

test('a typed dot offers the hidden files', async () => {
  assert.deepEqual((await completeText('cat .')).labels, ['.env']);
});
