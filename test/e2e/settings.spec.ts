import { expect, test } from '../support/app-fixture';

test('the editor follows the font size and the theme, also after a relaunch @both', async ({ app }) => {
  await app.openTab('Settings');
  await app.tapButton('Increase font size');
  await app.getTab('Light').tap();
  await app.createProject('katas');

  await app.launch();
  await app.openTab('Editor');

  await expect(app.code).toHaveCSS('font-size', '14px');
  await expect(app.editorFrame.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});
