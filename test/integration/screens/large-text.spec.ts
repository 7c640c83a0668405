import { expect, test } from '../../support/app-fixture';
import { findLayoutFaults, setFontScale } from '../../support/layout-checks';

test.use({ viewport: { width: 320, height: 568 } });
test.beforeEach(({ app }) => setFontScale(app.page, 2));

async function expectScreenToFit(app, visibleText) {
  await expect(app.getText(visibleText)).toBeVisible();
  await expect.poll(() => findLayoutFaults(app.page), { message: String(visibleText) }).toEqual([]);
}

test('200% text doubles content, and enlarges a header by half', async ({ app }) => {
  await expect(app.getText('Open demo')).toHaveCSS('font-size', '28px');
  await expect(app.getText('PHP 8.3 · works offline')).toHaveCSS('font-size', '18px');
});

test('200% text fits each tab of the narrowest phone', async ({ app }) => {
  await expectScreenToFit(app, 'Open demo');

  await app.openDemo();
  await app.tapButton('Find and replace');
  await expectScreenToFit(app, 'In project');

  await app.tapButton('Run');
  await expectScreenToFit(app, 'Exited · code 0');

  await app.openTab('Tools');
  await app.tapButton(/^Git, /);
  await app.tapButton('Create repository');
  await expectScreenToFit(app, 'Stage all');

  await app.openTab('Settings');
  await expectScreenToFit(app, 'Font size');

  await app.openTab('Projects');
  await app.tapButton('Clone');
  await expectScreenToFit(app, 'Clone repository');
});
