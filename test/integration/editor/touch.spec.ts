import { expect, test } from '../../support/app-fixture';
import { getCenter, startTouch } from '../../support/touch-gestures';
import { expectCode, focusCodeEnd, getKey, getLines } from './editor-steps';

test('the keys type their symbols and leave the focus in the code', async ({ app }) => {
  await app.seedProject('katas', { 'index.php': '<?php f' });
  await focusCodeEnd(app);
  await app.code.evaluate((code) =>
    code.addEventListener('blur', () => code.setAttribute('data-blurred', '')),
  );

  for (const name of ['(', "'", "'", ')', ';']) await getKey(app, name).tap();

  await expectCode(app, "<?php f('');");
  await expect(app.code).not.toHaveAttribute('data-blurred');
});

test('a key tapped during IME composition inserts once, and the next word composes after it', async ({
  app,
  page,
}) => {
  await app.seedProject('katas', { 'index.php': '<?php // ' });
  await focusCodeEnd(app);
  const session = await page.context().newCDPSession(page);
  const compose = (text) =>
    session.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  await compose('cart');
  await expectCode(app, '<?php // cart');

  await getKey(app, '->').tap();
  await expectCode(app, '<?php // cart->');

  await compose('tot');
  await session.send('Input.insertText', { text: 'total' });
  await expectCode(app, '<?php // cart->total');
});

test('a long press types only the alternate symbol', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': '<?php // A' });
  await focusCodeEnd(app);

  const touch = await startTouch(page, await getCenter(getKey(app, '->')));
  await expectCode(app, '<?php // A::');
  await touch.release();

  await getKey(app, ';').tap();
  await expectCode(app, '<?php // A::;');
});

test('the pad moves the caret, and selects after a tap', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': 'abcdefgh' });
  await focusCodeEnd(app);
  const pad = getKey(app, /^Caret pad/);
  const dragThreeColumnsLeft = async () => {
    const { x, y } = await getCenter(pad);
    const touch = await startTouch(page, { x, y });
    await touch.moveTo({ x: x - 28, y });
    await touch.release();
  };

  await dragThreeColumnsLeft();
  await expect(app.getText(/^Ln 1, Col 6/)).toBeVisible();
  await pad.tap();
  await expect(pad).toHaveAttribute('aria-pressed', 'true');
  await dragThreeColumnsLeft();
  await expect(app.getText(/^Ln 1, Col 3/)).toBeVisible();

  await page.keyboard.type('_');
  await expectCode(app, 'ab_fgh');
});

test('the hide key ends the focus, which closes the keyboard', async ({ app }) => {
  await app.seedProject('katas', { 'index.php': '<?php' });
  await focusCodeEnd(app);

  await getKey(app, 'Hide keyboard').tap();

  await expect(app.code).not.toBeFocused();
  await expect(getKey(app, 'Tab')).toBeHidden();
});

test('the caret on the last line stays above the key row when the window shrinks as for a keyboard', async ({
  app,
  page,
}) => {
  await app.seedProject('katas', { 'index.php': `${'\n'.repeat(200)}last` });
  await focusCodeEnd(app);

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(getKey(app, 'Tab')).toBeInViewport();
  await expect(getLines(app).getByText('last')).toBeInViewport({ ratio: 0.9 });
});

test('a pinch changes the font size setting', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': '<?php' });
  await expect(app.code).toHaveCSS('font-size', '13px');
  await app.code.tap({ trial: true });

  const touch = await startTouch(page, { x: 150, y: 300 }, { x: 250, y: 300 });
  await touch.moveTo({ x: 100, y: 300 }, { x: 300, y: 300 });
  await touch.release();

  await expect(app.code).toHaveCSS('font-size', '26px');
  await app.openTab('Settings');
  await expect(app.getText('26 pt')).toBeVisible();
});
