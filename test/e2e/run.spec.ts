import { expect, test } from '../support/app-fixture';

test('acceptance 1: the demo runs offline and exits with code 0 @both', async ({ app, page }) => {
  const hostnames = new Set();
  page.context().on('request', (request) => hostnames.add(new URL(request.url()).hostname));
  await app.launch();

  await app.openDemo();
  await app.tapButton('Run');

  await expect(app.terminalOutput).toContainText(/Total\s+€43\.38/);
  await expect(app.getText('Exited · code 0')).toBeVisible();
  expect([...hostnames].sort()).toEqual(['127.0.0.1', 'localhost']);
});

test('Run saves the file first', async ({ app }) => {
  await app.createProject('katas');
  await app.replaceCode('<?php echo 6 * 7;');

  await app.tapButton('Run');

  await expect(app.getText('42')).toBeVisible();
  expect(await app.readProjectFile('katas', 'index.php')).toBe('<?php echo 6 * 7;');
});

test('a fatal error ends the session as failed, with the message of PHP', async ({ app }) => {
  await app.seedProject('katas', { 'index.php': '<?php missing();' });

  await app.tapButton('Run');

  await expect(app.terminalOutput).toContainText('Fatal error: Uncaught Error');
  await expect(app.getText('Failed · code 255')).toBeVisible();
});

test('Stop ends a script that floods the terminal', async ({ app }) => {
  await app.seedProject('katas', { 'index.php': '<?php for ($n = 0; ; $n++) echo "row $n\\n";' });
  await app.tapButton('Run');
  await expect(app.terminalOutput).toContainText(/row \d{5}/);

  await app.tapButton('Stop php index.php');

  await expect(app.getText('Stopped')).toBeInViewport();
});

test('a fourth session starts only after the user stops one of the three', async ({ app }) => {
  await app.seedProject('katas', { 'index.php': '<?php sleep(600);' });
  for (let runCount = 1; runCount <= 3; runCount++) {
    await app.tapButton('Run');
    await expect(app.getTab('php index.php: Running')).toHaveCount(runCount);
    await app.openTab('Editor');
  }

  await app.tapButton('Run');
  await expect(app.getText('3 sessions are running')).toBeVisible();
  await app.getButton('Stop php index.php').first().tap();

  await expect(app.getTab('php index.php: Running')).toHaveCount(3);
});

test('an engine crash fails the session, restarts the engine and loses no edit', async ({ app }) => {
  await app.seedProject('katas', { 'index.php': '<?php echo "waiting"; sleep(600);' });
  await app.tapButton('Run');
  await expect(app.terminalOutput).toContainText('waiting');
  await app.openTab('Editor');
  await app.replaceCode('<?php echo "still here";');

  // Android's WebViews share one process, so the editor's page ends with the engine's.
  await app.terminateWebView('PHP engine');
  await app.terminateWebView('Code editor');

  await expect(app.code).toHaveText('<?php echo "still here";');
  await app.openTab('Terminal');
  await expect(app.getText(/^The system closed PHP/)).toBeVisible();
  await app.openTab('Editor');
  await app.tapButton('Run');
  await expect(app.getText('still here')).toBeVisible();
});

test('without WebAssembly the editor explains Lockdown Mode and still saves', async ({ app, page }) => {
  await page.addInitScript('delete globalThis.WebAssembly');
  await app.seedProject('katas', { 'index.php': '<?php' });
  await expect(app.getText(/^Lockdown Mode stops PHP/)).toBeVisible();

  await app.replaceCode('<?php echo 1;');
  await app.tapButton('Save');

  await expect.poll(() => app.readProjectFile('katas', 'index.php')).toBe('<?php echo 1;');
});
