import {
  addBreakpoint,
  expectPauseAt,
  getSwitch,
  getVariable,
  openDebugScreen,
  SHOP_FILES,
} from '../support/debug-driver';
import { expect, test } from '../support/tour-fixture';

test('debug @both', async ({ app, inspectScreen }) => {
  const throwLine = "throw new DomainException('The card was declined');";
  await app.seedProject('shop-api', {
    ...SHOP_FILES,
    'index.php': `${SHOP_FILES['index.php']}${throwLine}\n`,
  });
  await openDebugScreen(app);
  await inspectScreen('debug-empty');

  await app.openTab('Editor');
  await app.openFile('src/Cart.php');
  for (const line of [11, 13, 16]) await addBreakpoint(app, line);
  await app.openFile('index.php');
  await app.openTab('Tools');
  await app.tapButton('Edit breakpoint Cart.php:13');
  await app.getField('Condition (optional)').fill('$price <');
  await app.tapButton('Save breakpoint');
  await expect(app.getText('Syntax error, unexpected end')).toBeVisible();
  await inspectScreen('debug-condition');
  await app.getField('Condition (optional)').fill('$price < 500');
  await app.tapButton('Save breakpoint');
  await app.page.getByRole('checkbox', { name: 'Break at Cart.php:11' }).tap();
  await getSwitch(app, 'Break on exceptions').tap();
  await inspectScreen('debug-breakpoints');

  await app.tapButton('Debug index.php');
  await expectPauseAt(app, '$sum += $price;');
  await app.tapButton('$this, Cart');
  await app.tapButton('prices, array(2)');
  await inspectScreen('debug-paused');

  await app.tapButton("$sku, 'TEA-02'");
  await expect(app.getText('String · 6 B')).toBeVisible();
  await inspectScreen('debug-string');
  await app.tapButton('Close $sku');

  await app.getTab('Watch').tap();
  for (const expression of ['$sum + $price', 'missing()']) {
    await app.tapButton('Add watch');
    await app.getField('PHP expression').fill(expression);
    await app.tapButton('Watch');
  }
  await expect(getVariable(app, 'missing(), Call to undefined function missing()')).toBeVisible();
  await inspectScreen('debug-watch');

  // A wide panel always shows the stack.
  if (await app.getTab('Stack').isVisible()) await app.getTab('Stack').tap();
  await app.tapButton('index.php, index.php:6');
  await expectPauseAt(app, "$total = $cart->getTotal('EUR');");
  await inspectScreen('debug-stack');

  await app.getTab('Variables').tap();
  await app.tapButton('Continue');
  await expectPauseAt(app, 'return $sum;');
  await app.tapButton('Continue');
  await expectPauseAt(app, throwLine);
  await inspectScreen('debug-exception');

  await app.tapButton('Stop debugging');
  await expect(app.getButton('Show output')).toBeVisible();
  await inspectScreen('debug-ended');
});

test('debug while the script runs', async ({ app, inspectScreen }) => {
  await app.seedProject('shop-api', { 'index.php': '<?php\nsleep(600);\n' });
  await addBreakpoint(app, 2);
  await app.tapButton('Debug this file');
  await expectPauseAt(app, 'sleep(600);');
  await openDebugScreen(app);
  await inspectScreen('debug-tool-paused');

  await app.tapButton('Show in Editor');
  await app.tapButton('Continue');
  await expect(app.getText('Until a breakpoint')).toBeVisible();
  await inspectScreen('debug-running');
});

test('debug on a runtime without Xdebug', async ({ app, inspectScreen }) => {
  await app.seedProject('shop-api', SHOP_FILES);
  // The running app shares this connection, so a write could join one of its transactions.
  await app.page.goto('about:blank');
  const database = await app.preview.device.openDatabase();
  await database.executeScript(`
    REPLACE INTO runtimes (version, state, sizeBytes, installPath) VALUES ('8.2', 'installed', 1, 'runtimes/8.2');
    UPDATE projects SET runtimeVersion = '8.2';`);
  await app.launch();
  await openDebugScreen(app);
  await expect(getSwitch(app, 'Debug next run')).toBeDisabled();
  await inspectScreen('debug-unavailable');
});
