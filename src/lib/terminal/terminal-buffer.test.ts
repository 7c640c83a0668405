import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TerminalBuffer } from './terminal-buffer';

const SESSION = { state: 'exited', exitCode: 0 };

async function showOutput(buffer: TerminalBuffer, ...chunks: (string | Uint8Array)[]) {
  async function* generateOutput() {
    for (const chunk of chunks) yield { stream: 'stdout', data: Buffer.from(chunk).toString('base64') };
  }
  await buffer.consumeOutput(generateOutput());
  return buffer;
}

const createBuffer = (...chunks: (string | Uint8Array)[]) =>
  showOutput(new TerminalBuffer({ columnCount: 10, rowCount: 4 }), ...chunks);

function getRows(buffer: TerminalBuffer) {
  return Array.from({ length: buffer.store.getState().rowCount }, (_, rowIndex) =>
    buffer.getOutcome(rowIndex)
      ? '<outcome>'
      : buffer
          .getRow(rowIndex)
          .map(({ text }) => text)
          .join(''),
  );
}

test('a colour starts a span', async () => {
  const buffer = await createBuffer('..\x1b[31mF\x1b[0m');

  assert.deepEqual(
    buffer.getRow(0).map(({ text, foreground }) => [text, foreground]),
    [
      ['..', undefined],
      ['F', 1],
    ],
  );
});

test('a progress bar rewrites its row', async () => {
  assert.deepEqual(getRows(await createBuffer('10% ====', '\r\x1b[2K100%')), ['100%']);
});

test('a character that is split between two chunks stays whole', async () => {
  assert.deepEqual(getRows(await createBuffer(new Uint8Array([0xc3]), new Uint8Array([0xa9]))), ['é']);
});

test('wide characters and emoji take two columns', async () => {
  assert.deepEqual(getRows(await createBuffer('日本語🐘🐘🐘')), ['日本語🐘🐘', '🐘']);
});

test('rows reflow to a new width, and an outcome stays below its output', async () => {
  const buffer = await createBuffer('0123456789abcdef\n');
  buffer.appendOutcome(SESSION);
  await buffer.waitUntilParsed();

  buffer.resize({ columnCount: 20, rowCount: 4 });
  assert.deepEqual(getRows(buffer), ['0123456789abcdef', '<outcome>']);
  buffer.resize({ columnCount: 6, rowCount: 4 });
  assert.deepEqual(getRows(buffer), ['012345', '6789ab', 'cdef', '<outcome>']);
});

test('a link that wraps is a link in both rows', async () => {
  const buffer = await createBuffer('in src/Cart.php:41!');

  const spans = [0, 1].flatMap((rowIndex) => buffer.getRow(rowIndex));

  assert.deepEqual(
    spans.map(({ text, link }) => [text, link?.line]),
    [
      ['in ', undefined],
      ['src/Car', 41],
      ['t.php:41', 41],
      ['!', undefined],
    ],
  );
});

test('the scrollback holds 10,000 rows above the screen', async () => {
  const buffer = await createBuffer(Array.from({ length: 30_000 }, (_, index) => `${index + 1}\n`).join(''));

  const rows = getRows(buffer);

  assert.deepEqual([rows.length, rows.at(-1)], [10_003, '30000']);
});

test('binary output cannot erase earlier rows', async () => {
  const buffer = await createBuffer('before\n', Buffer.from('\xff\x00\x1bc\x1b[2J', 'latin1'));

  assert.deepEqual(getRows(buffer), ['before', '...c.[2J']);
});

test('a run leaves no colour, character set or unfinished sequence to the next', async () => {
  const buffer = await showOutput(await createBuffer('\x1b[31m\x1b(0\x1b]0;title'), 'next');

  assert.deepEqual(
    buffer.getRow(0).map(({ text, foreground }) => [text, foreground]),
    [['next', undefined]],
  );
});

test('a run starts below the output of one that moved the cursor up', async () => {
  assert.deepEqual(getRows(await showOutput(await createBuffer('a\nb\n\x1b[2A'), 'next')), [
    'a',
    'b',
    'next',
  ]);
});

test('the earlier rows return when a run ends on the alternate screen', async () => {
  assert.deepEqual(getRows(await createBuffer('before\n\x1b[?1049hfull')), ['before']);
});

test('clearing removes rows and outcomes', async () => {
  const buffer = await createBuffer('a\n');
  buffer.appendOutcome(SESSION);

  buffer.clear();

  assert.deepEqual(getRows(await showOutput(buffer, 'b\n\nc')), ['b', '', 'c']);
});

test('copied text joins wrapped rows', async () => {
  assert.equal((await createBuffer('one two   three\nfour\n')).getText(), 'one two   three\nfour');
});
