import { enterCommand, runTerminalLine } from '../support/terminal-driver';
import { expect, test } from '../support/tour-fixture';

test('terminal @both', async ({ app, inspectScreen }) => {
  await app.openDemo();
  await app.openTab('Terminal');
  await inspectScreen('terminal-empty');

  await app.tapButton('Run index.php');
  await expect(app.getText('Exited · code 0')).toBeVisible();
  await inspectScreen('terminal-exited');

  await app.getTab('shell: Idle').tap();
  await runTerminalLine(app, 'ls');
  await runTerminalLine(app, 'cd src && grep -rn "final class C" . | sort');
  await runTerminalLine(app, 'echo 日本語 🐘; npm test');
  await app.getField('Command').fill('cat Ca');
  await app.tapButton('Tab');
  await expect(app.getButton('Catalog/')).toBeVisible();
  await inspectScreen('terminal-shell');

  await enterCommand(app, 'read -p "Your name: " name');
  await expect(app.getText('Your name:')).toBeVisible();
  await app.tapButton('Ctrl');
  await inspectScreen('terminal-running');

  await app.tapButton('Session actions');
  await inspectScreen('terminal-menu');
  await app.tapButton('Cancel');

  for (const line of ['tail -f composer.json', 'sleep 600', 'php -v']) {
    await app.tapButton('New shell');
    await enterCommand(app, line);
  }
  await expect(app.getText('3 sessions are running')).toBeVisible();
  await inspectScreen('terminal-limit');
});

test('terminal panel of the editor @tablet', async ({ app, inspectScreen }) => {
  await app.openDemo();
  await inspectScreen('terminal-panel-empty');

  await runTerminalLine(app, 'php index.php | tail -n 3');
  await inspectScreen('terminal-panel');

  await app.getField('Command').tap();
  await app.tapButton('Up');
  await expect(app.getField('Command')).toHaveValue('php index.php | tail -n 3');
  await inspectScreen('terminal-panel-keys');
});

test('a device without WebAssembly', async ({ app, page, inspectScreen }) => {
  await page.addInitScript('delete globalThis.WebAssembly');
  await app.seedProject('katas', { 'index.php': '<?php' });
  await app.openTab('Terminal');
  await expect(app.getText('PHP is not running')).toBeVisible();
  await inspectScreen('terminal-no-engine');
});
