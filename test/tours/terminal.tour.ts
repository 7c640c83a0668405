import { expect, test } from '../support/tour-fixture';

test('terminal @both', async ({ app, inspectScreen }) => {
  await app.openDemo();
  await app.openTab('Terminal');
  await inspectScreen('terminal-empty');

  await app.tapButton('Run index.php');
  await expect(app.getText('Exited · code 0')).toBeVisible();
  await inspectScreen('terminal-exited');

  await app.openTab('Editor');
  await app.replaceCode('<?php echo "\\e[32mWorking\\e[0m…\\n"; sleep(600);');
  await app.tapButton('Run');
  await expect(app.terminalOutput).toContainText('Working');
  await inspectScreen('terminal-running');
});
