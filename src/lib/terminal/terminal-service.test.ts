import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScriptedTerminal } from '../../../test/support/terminal-fixture';
import { waitUntil } from '../../../test/support/wait-until';

const getTitles = (terminal) => terminal.store.getState().openTabs.map(({ title }) => title);

test('a run replaces the tab of the previous run of its command', async () => {
  const { terminal } = await createScriptedTerminal();

  for (const path of ['a.php', 'b.php', 'a.php']) await terminal.runCommand(['php', path], 'script').ended;

  assert.deepEqual(getTitles(terminal), ['php a.php', 'php b.php', 'shell']);
});

test('typing in the tab of a run makes it a shell, which no run replaces', async () => {
  const { terminal, runLine } = await createScriptedTerminal();
  await terminal.runCommand(['php', 'a.php'], 'script').ended;

  await runLine('ls');
  terminal.runCommand(['php', 'a.php'], 'script');

  assert.deepEqual(getTitles(terminal), ['php a.php', 'shell 2', 'shell']);
});

test('closing a tab stops its run', async () => {
  const { terminal, sessions, enterLine } = await createScriptedTerminal();
  await enterLine('cat');

  await terminal.closeTab(terminal.selectedTab.id);

  assert.equal(sessions.store.getState().lastEndedSession.state, 'stopped');
});

test('a new shell replaces the last tab', async () => {
  const { terminal } = await createScriptedTerminal();

  await terminal.closeTab(terminal.selectedTab.id);

  assert.deepEqual(getTitles(terminal), ['shell']);
});

async function cancelFourthLine() {
  const { terminal, prompts, enterLine } = await createScriptedTerminal();
  for (const line of ['cat a', 'cat b', 'cat c']) {
    await enterLine(line);
    terminal.openShell();
  }
  const submission = enterLine('ls');
  await waitUntil(() => prompts.store.getState().prompt);
  const { choices, submitAnswer } = prompts.store.getState().prompt;
  submitAnswer(undefined);
  await submission;
  return { terminal, choices };
}

test('a fourth line offers to stop each of the three that run', async () => {
  const { choices } = await cancelFourthLine();

  assert.deepEqual(choices.map(({ label }) => label).sort(), ['Stop cat a', 'Stop cat b', 'Stop cat c']);
});

test('a fourth line stays typed when the user cancels', async () => {
  const { terminal } = await cancelFourthLine();

  assert.equal(terminal.selectedTab.inputLine.store.getState().text, 'ls');
});

test('a stored session holds no credentials of a URL', async () => {
  const { database, runLine } = await createScriptedTerminal();

  await runLine('git clone https://me:secret@example.com/a');

  assert.deepEqual(await database.query('SELECT command FROM runSessions'), [
    { command: 'git clone https://***@example.com/a' },
  ]);
});
