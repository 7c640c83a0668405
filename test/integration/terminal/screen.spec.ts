import { expect, test } from '../../support/app-fixture';
import { enterCommand, runTerminalLine } from '../../support/terminal-driver';

test.beforeEach(async ({ app }) => {
  await app.seedProject('katas', {});
  await app.openTab('Terminal');
});

test('Up recalls a line after a relaunch, without its credentials', async ({ app }) => {
  await runTerminalLine(app, 'echo https://me:secret@example.com');
  const database = await app.preview.device.openDatabase();
  // The end of the session is stored after the history's transaction has been committed.
  await expect.poll(() => database.query('SELECT state FROM runSessions', [])).toEqual([{ state: 'exited' }]);

  await app.launch();
  await app.openTab('Terminal');
  await app.tapButton('Up');

  await expect(app.getField('Command')).toHaveValue('echo https://***@example.com');
});

test('typing goes on at the caret that the keys have moved', async ({ app, page }) => {
  await app.getField('Command').tap();
  await page.keyboard.type('ls a');

  await app.tapButton('Left');
  await app.tapButton('-');
  await page.keyboard.type('lh');

  await expect(app.getField('Command')).toHaveValue('ls -lha');
});

test('Ctrl-C ends an endless echo', async ({ app }) => {
  await enterCommand(app, 'while true; do echo row $((n++)); done');
  await expect(app.terminalOutput).toContainText(/row \d{5}/);

  await app.tapButton('Ctrl');
  await app.tapButton('Ctrl-C: stop');

  await expect(app.getText('Stopped')).toBeInViewport();
});

test('the output is followed until the user scrolls up, and again from the next command', async ({
  app,
  page,
}) => {
  await enterCommand(app, 'seq 100; read; seq 101 200');
  await expect(app.getText('100')).toBeInViewport();
  await app.terminalOutput.hover();
  await page.mouse.wheel(0, -10_000);
  await expect(app.getText('1')).toBeInViewport();

  await app.tapButton('Enter');
  await expect(app.getTab('shell: Exited · code 0')).toBeVisible();
  await expect(app.getText('1')).toBeInViewport();

  await runTerminalLine(app, 'echo done');
  await expect(app.getText('done')).toBeInViewport();
});

test('a wrapped row is joined when the phone turns', async ({ app, page }) => {
  await runTerminalLine(app, 'seq -s - 25');

  await page.setViewportSize({ width: 740, height: 390 });

  await expect(app.getText(/^1-2-.*-25$/)).toBeVisible();
});
