import { expect, test } from '../../support/app-fixture';
import { expectCode } from './editor-steps';

const toggleOption = (page, name) => page.getByRole('checkbox', { name, exact: true }).tap();

test('find counts the matches as its options narrow them', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': 'cart Cart carts cart' });
  await expectCode(app, 'cart Cart carts cart');
  await app.tapButton('Find and replace');

  await app.getField('Find').fill('cart');
  await expect(app.getText('1 of 4')).toBeVisible();
  await toggleOption(page, 'Match case');
  await toggleOption(page, 'Whole word');
  await expect(app.getText('1 of 2')).toBeVisible();
  await app.tapButton('Previous match');

  await expect(app.getText('2 of 2')).toBeVisible();
});

test('replace changes one match, then all, and Undo takes back the last step', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': 'a1 a2 a3' });
  await app.tapButton('Find and replace');
  await toggleOption(page, 'Regular expression');
  await toggleOption(page, 'Replace');
  await app.getField('Replace with').fill('$1b');
  await app.getField('Find').fill('a(\\d)');

  await app.tapButton('Replace one');
  await expect(app.getText('1 of 2')).toBeVisible();
  await app.tapButton('Replace all');
  await expectCode(app, '1b 2b 3b');
  await app.tapButton('Undo');

  await expectCode(app, '1b a2 a3');
});

test('a catastrophic regular expression can be cancelled', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': `${'a'.repeat(60)}!` });
  await app.tapButton('Find and replace');
  await toggleOption(page, 'Regular expression');
  await app.getField('Find').fill('(a+)+\\1$');

  await app.tapButton('Cancel search');
  await expect(app.getText('Cancelled')).toBeVisible();

  await app.getField('Find').fill('!');
  await expect(app.getText('1 of 1')).toBeVisible();
});

async function searchProject(app, pattern) {
  await app.tapButton('Find and replace');
  await app.getField('Find').fill(pattern);
  await app.tapButton('In project');
}

test('a match of the project search opens its file at its line', async ({ app }) => {
  await app.seedProject('katas', {
    'index.php': '',
    'src/a.php': 'one\n  getCost();',
    'vendor/b.php': 'getCost',
  });

  await searchProject(app, 'getCost');
  await expect(app.getText('1 match in 1 file')).toBeVisible();
  await app.tapButton('src/a.php, line 2: getCost();');

  await expect(app.getText(/^Ln 2, Col 3/)).toBeVisible();
});

test('project replace shows a preview, applies it, and can be undone', async ({ app }) => {
  await app.seedProject('katas', { 'index.php': 'getCost', 'src/a.php': '$a->getCost();\r\n' });
  await searchProject(app, 'getCost');
  await app.tapButton('Replace');
  await app.getField('Replace with').fill('getPrice');
  await expect(app.getButton('src/a.php, line 1: $a->getCost(); becomes $a->getPrice();')).toBeVisible();

  await app.tapButton('Replace 2 matches in 2 files');
  await expect(app.getText('Replaced 2 matches in 2 files')).toBeVisible();
  expect(await app.readProjectFile('katas', 'src/a.php')).toBe('$a->getPrice();\r\n');

  await app.tapButton('Undo replace');
  await expect(app.getText('2 matches in 2 files')).toBeVisible();
  expect(await app.readProjectFile('katas', 'src/a.php')).toBe('$a->getCost();\r\n');
});
