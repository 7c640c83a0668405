import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScriptedTerminal } from '../../../test/support/terminal-fixture';
import { waitUntil } from '../../../test/support/wait-until';

async function createPrompt(files = {}) {
  const fixture = await createScriptedTerminal(files);
  const { tab, inputLine } = fixture.terminal.selectedTab;
  const getScreen = () => tab.buffer.waitUntilParsed().then(() => tab.buffer.getText());
  return { ...fixture, tab, inputLine, getScreen, getText: () => inputLine.store.getState().text };
}

async function startProgram(mode = {}) {
  const prompt = await createPrompt();
  await prompt.enterLine('cat');
  prompt.tab.mode.setState(mode);
  return prompt;
}

test('Up and Down walk the history and return to the draft', async () => {
  const { inputLine, runLine, getText } = await createPrompt();
  await runLine('ls');
  await runLine('pwd');
  inputLine.changeText('draft');

  const texts = [];
  for (const key of ['ArrowUp', 'ArrowUp', 'ArrowUp', 'ArrowDown', 'ArrowDown'] as const) {
    await inputLine.pressKey(key);
    texts.push(getText());
  }

  assert.deepEqual(texts, ['pwd', 'ls', 'ls', 'pwd', 'draft']);
});

test('a symbol is inserted at the caret, which Left moves by a whole character', async () => {
  const { inputLine, getText } = await createPrompt();
  inputLine.changeText('a🐘');

  await inputLine.pressKey('ArrowLeft');
  inputLine.insertText('|');

  assert.equal(getText(), 'a|🐘');
});

test('a candidate that Tab has offered completes the word', async () => {
  const { inputLine, getText } = await createPrompt({ 'a1.php': '', 'a2.php': '' });
  inputLine.changeText('php a');

  await inputLine.pressKey('Tab');
  inputLine.chooseCandidate(inputLine.store.getState().candidates[1]);

  assert.equal(getText(), 'php a2.php ');
});

test('Ctrl-W deletes the word before the caret', async () => {
  const { inputLine, getText } = await createPrompt();
  inputLine.changeText('php artisan list ');

  inputLine.pressControlKey('W');

  assert.equal(getText(), 'php artisan ');
});

test('Ctrl-L clears the output', async () => {
  const { inputLine, runLine, getScreen } = await createPrompt();
  await runLine('ls');

  inputLine.pressControlKey('L');

  assert.equal(await getScreen(), '');
});

test('Ctrl and a typed c stop the run', async () => {
  const { tab, inputLine } = await startProgram();

  inputLine.toggleControl();
  inputLine.changeText('c');
  await waitUntil(() => !tab.isRunning);

  assert.equal(tab.store.getState().session.state, 'stopped');
});

test('Ctrl-D sends the unfinished line and ends the input', async () => {
  const { inputLine, receivedInput } = await startProgram();
  inputLine.changeText('last');

  inputLine.pressControlKey('D');

  assert.deepEqual(receivedInput, ['last', '<end>']);
});

test('a line for a running program is sent and echoed', async () => {
  const { enterLine, receivedInput, getScreen } = await startProgram();

  await enterLine('Ada');

  assert.deepEqual([receivedInput, await getScreen()], [['Ada\n'], '$ cat\nAda']);
});

test('hidden input reaches neither the screen nor the history', async () => {
  const { database, enterLine, getScreen } = await startProgram({ isEchoEnabled: false });

  await enterLine('secret');

  assert.equal(await getScreen(), '$ cat');
  assert.deepEqual(await database.query('SELECT line FROM commandHistory'), [{ line: 'cat' }]);
});

test('half-typed hidden input is discarded when the program ends', async () => {
  const { tab, inputLine, getText } = await startProgram({ isEchoEnabled: false });
  inputLine.changeText('secr');

  await tab.stopRun();

  assert.equal(getText(), '');
});

test('without line buffering each key is sent at once', async () => {
  const { inputLine, receivedInput } = await startProgram({ isLineBuffered: false });

  inputLine.changeText('y');
  inputLine.changeText('');
  await inputLine.pressKey('ArrowDown');
  await inputLine.submitLine();

  assert.deepEqual(receivedInput, ['y', '\x7f', '\x1b[B', '\n']);
});
