import { expect, test } from '../../support/app-fixture';
import { createFaultyProject } from '../../support/composer-projects';
import {
  addBreakpoint,
  expectPauseAt,
  getBreakpointMarks,
  getSwitch,
  getVariable,
  openDebugScreen,
  SHOP_FILES,
} from '../../support/debug-driver';
import { getPreviewFrame, startServerByTouch } from '../../support/preview-driver';

async function armDebugger(app) {
  await openDebugScreen(app);
  await getSwitch(app, 'Debug next run').tap();
  await app.tapButton('Back');
}

test('a PHPUnit test pauses, steps and shows its variables', async ({ app }) => {
  createFaultyProject(['phpunit/phpunit', 'squizlabs/php_codesniffer'], await app.seedProject('shop', {}));
  await app.launch();
  await app.openTab('Editor');
  await app.openFile('tests/CartTest.php');
  await addBreakpoint(app, 25);
  await armDebugger(app);

  await app.tapButton(/^Quality, /);
  await app.tapButton('Run PHPUnit');
  await app.tapButton('Create and run');
  await expectPauseAt(app, '(new Cart())->addPrice(-1);');
  await app.tapButton('Step into');

  await expectPauseAt(app, 'if($cents < 0) {');
  await expect(getVariable(app, '$cents, -1')).toBeVisible();
});

test('a preview request pauses, steps, shows its variables and then its page', async ({ app }) => {
  await app.seedProject('shop', SHOP_FILES);
  await addBreakpoint(app, 6);
  await armDebugger(app);

  await startServerByTouch(app);
  await app.tapButton('Open preview');
  await expectPauseAt(app, "$total = $cart->getTotal('EUR');");
  await app.tapButton('Step over');
  await expect(getVariable(app, '$total, 1350')).toBeVisible();
  await app.tapButton('Continue');
  await app.tapButton('Show page');

  await expect(getPreviewFrame(app).getByText('Total: 1350')).toBeVisible();
});

test('a breakpoint follows an edit and survives a relaunch', async ({ app }) => {
  await app.seedProject('shop', SHOP_FILES);
  await addBreakpoint(app, 6);

  await app.code.getByText('<?php').tap();
  await app.code.press('End');
  await app.code.press('Enter');
  await app.tapButton('Save');
  await expect(app.getText('Saved')).toBeVisible();
  await app.launch();
  await app.openTab('Editor');

  await expect(getBreakpointMarks(app)).toHaveText(['7']);
});

test("the debugger's Stop ends the run as stopped", async ({ app }) => {
  await app.seedProject('shop', SHOP_FILES);
  await addBreakpoint(app, 6);
  await app.tapButton('Debug this file');
  await expectPauseAt(app, "$total = $cart->getTotal('EUR');");

  await app.tapButton('Stop debugging');
  await app.tapButton('Show output');

  await expect(app.getText('Stopped')).toBeVisible();
});
