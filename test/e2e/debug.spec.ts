import { expect, test } from '../support/app-fixture';
import {
  addBreakpoint,
  expectPauseAt,
  getSwitch,
  getVariable,
  openDebugScreen,
  SHOP_FILES,
} from '../support/debug-driver';

test('a script pauses at a breakpoint, steps into another file and shows its variables', async ({ app }) => {
  await app.seedProject('shop', SHOP_FILES);
  await addBreakpoint(app, 6);
  await openDebugScreen(app);
  await getSwitch(app, 'Debug next run').tap();
  await app.openTab('Editor');

  await app.tapButton('Run');
  await expectPauseAt(app, "$total = $cart->getTotal('EUR');");
  await app.tapButton('Step into');
  await expectPauseAt(app, '$sum = 0;');
  await expect(getVariable(app, "$currency, 'EUR'")).toBeVisible();
  await app.tapButton('Continue');
  await app.tapButton('Show output');

  await expect(app.terminalOutput).toContainText('Total: 1350');
});
