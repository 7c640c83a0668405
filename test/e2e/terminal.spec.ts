import { expect, test } from '../support/app-fixture';
import { runTerminalLine } from '../support/terminal-driver';

test('a completed command asks for input, and its error opens the Editor at the line', async ({ app }) => {
  await app.seedProject('katas', {
    'bin/greet.php': '<?php\necho "Name? ";\necho "Hello, ", fgets(STDIN);\nmissing();\n',
  });
  await app.openTab('Terminal');
  await runTerminalLine(app, 'cd bin');

  await app.getField('Command').fill('php gr');
  await app.tapButton('Tab');
  await expect(app.getField('Command')).toHaveValue('php greet.php ');
  await app.tapButton('Enter');
  await expect(app.terminalOutput).toContainText('Name?');
  await app.getField('Program input').fill('Ada');
  await app.tapButton('Enter');

  await expect(app.terminalOutput).toContainText('Hello, Ada');
  await expect(app.getText('Failed · code 255')).toBeVisible();
  await app.terminalOutput.getByRole('link').first().tap();
  await expect(app.code).toHaveAttribute('aria-label', 'bin/greet.php');
  await expect(app.getText(/Ln 4, Col 1/)).toBeVisible();
});
