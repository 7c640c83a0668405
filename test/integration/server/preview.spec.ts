import { expect, test } from '../../support/app-fixture';
import { enterAddress, getPreviewFrame, startServerByTouch } from '../../support/preview-driver';

const VISIT_COUNTER =
  '<?php $count = ($_COOKIE["visits"] ?? 0) + 1; setcookie("visits", $count); echo "visit $count";';

async function previewSite(app, files) {
  await app.seedProject('site', files);
  const port = await startServerByTouch(app);
  await app.tapButton('Open preview');
  return { port, preview: getPreviewFrame(app) };
}

test('the demo shop takes an order, with a form, a session and SQLite', async ({ app }) => {
  await app.openDemo();
  await startServerByTouch(app);
  await app.tapButton('Open preview');
  const preview = getPreviewFrame(app);

  await preview.getByRole('button', { name: 'Add · €7.50' }).tap();
  await preview.getByRole('button', { name: 'Place order · €7.50' }).tap();

  await expect(preview.getByRole('status')).toHaveText('Thank you. Order 1 is on its way.');
});

test('the address follows a link, and Back returns', async ({ app }) => {
  const { port, preview } = await previewSite(app, {
    'index.php': '<a href="/about.php">About</a>',
    'about.php': 'us',
  });

  await preview.getByRole('link', { name: 'About' }).tap();
  await expect(app.getField('Address')).toHaveValue(`localhost:${port}/about.php`);
  await app.tapButton('Previous page');

  await expect(preview.getByRole('link', { name: 'About' })).toBeVisible();
});

test('an outside link is not loaded, and is offered to the browser', async ({ app }) => {
  const { preview } = await previewSite(app, {
    'index.php': '<a href="http://localhost.example.test/">Out</a>',
  });

  await preview.getByRole('link', { name: 'Out' }).tap();

  await expect(app.getButton('Open in browser')).toBeVisible();
  await expect(preview.locator('body')).toHaveText('Out');
});

test('a PHP error of a request appears in Problems with its file and line', async ({ app }) => {
  await previewSite(app, {
    'index.php': '<?php require "src/a.php";',
    'src/a.php': '<?php\n\nthrow new Exception("no");',
  });

  await app.openTab('Editor');
  await app.tapButton(/^Problems: 1 error/);

  await expect(app.getButton('error in src/a.php, line 3: Uncaught Exception: no')).toBeVisible();
});

test('the preview beside the editor reloads on save @tablet', async ({ app }) => {
  const { preview } = await previewSite(app, { 'index.php': 'before' });
  await app.tapButton('Show beside the editor');
  await expect(preview.locator('body')).toHaveText('before');

  await app.replaceCode('after');
  await app.tapButton('Save');

  await expect(preview.locator('body')).toHaveText('after');
});

test('Run on a file under the document root offers its page', async ({ app }) => {
  await app.seedProject('site', { 'public/a b.php': '<?php echo "page";' });
  await startServerByTouch(app);
  await app.openTab('Editor');
  await app.openFile('public/a b.php');

  await app.tapButton('Run');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Open preview' }).tap();

  await expect(getPreviewFrame(app).locator('body')).toHaveText('page');
});

test('cookies return when the preview is opened again', async ({ app }) => {
  const { preview } = await previewSite(app, { 'index.php': VISIT_COUNTER });
  await expect(preview.locator('body')).toHaveText('visit 1');

  await app.tapButton('Back');
  await app.tapButton('Open preview');

  await expect(preview.locator('body')).toHaveText('visit 2');
});

test('the cookies of one project do not reach the next', async ({ app }) => {
  await app.seedProject('other', { 'index.php': VISIT_COUNTER });
  const { preview } = await previewSite(app, { 'index.php': VISIT_COUNTER });
  await expect(preview.locator('body')).toHaveText('visit 1');
  await enterAddress(app, '/again');
  await expect(preview.locator('body')).toHaveText('visit 2');

  await app.openTab('Projects');
  await app.tapButton(/^other, /);
  await expect(app.getTab('Editor')).toHaveAttribute('aria-selected', 'true');
  await startServerByTouch(app);
  await app.tapButton('Open preview');

  await expect(preview.locator('body')).toHaveText('visit 1');
});
