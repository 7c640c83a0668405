import { expect, test } from '../support/app-fixture';

test('acceptance 2: saving a syntax error shows "Saved" and one error on line 1 @both', async ({
  app,
  page,
}) => {
  await app.createProject('katas');
  await app.replaceCode('<');
  await page.keyboard.type('?php echo "a"');
  await expect(app.getText(/^Ln 1, Col 15/)).toBeVisible();

  await app.tapButton('Save');

  await expect(page.getByRole('alert')).toContainText('Saved');
  await app.tapButton('Problems: 1 error · 0 warnings');
  await expect(app.getButton(/^error in index\.php, line 1: syntax error/)).toHaveCount(1);
});

test('tapping a problem opens its file at its line', async ({ app }) => {
  await app.createProject('katas');
  await app.replaceCode('<?php\n\n$a = ;\n\necho $a;');
  await app.tapButton('Save');
  await app.openFile('composer.json');

  await app.tapButton(/^Problems: 1 error/);
  await app.tapButton(/^error in index\.php, line 3/);

  await expect(app.editorFrame.locator('.cm-activeLine')).toHaveText('$a = ;');
});

test('saving the corrected file removes its problem', async ({ app }) => {
  await app.seedProject('katas', { 'index.php': '<?php echo "a"' });
  await app.tapButton('Save');
  await expect(app.getButton(/^Problems: 1 error/)).toBeVisible();

  await app.replaceCode('<?php echo "a";');
  await app.tapButton('Save');

  await expect(app.getButton(/^Problems: 0 errors/)).toBeVisible();
});
