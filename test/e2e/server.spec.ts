import { expect, test } from '../support/app-fixture';
import { getPreviewFrame, openServerScreen } from '../support/preview-driver';

// Both tests need port 8080, so they run one after the other.
test.describe.configure({ mode: 'default' });

async function startDefaultServer(app) {
  await app.seedProject('site', { 'index.php': '<?php echo "ok";' });
  await openServerScreen(app);
  await app.tapButton('Start server');
  await expect(app.getText('localhost:8080')).toBeVisible();
}

test('acceptance 3: the preview shows the page that the server on port 8080 serves', async ({ app }) => {
  await startDefaultServer(app);

  await app.tapButton('Open preview');

  await expect(getPreviewFrame(app).locator('body')).toHaveText('ok');
});

test('acceptance 4: a second project that asks for port 8080 is offered 8081', async ({ app }) => {
  await startDefaultServer(app);
  await app.createProject('second');
  await openServerScreen(app);

  await app.tapButton('Start server');
  await app.tapButton('Use port 8081');

  await expect(app.getText('localhost:8081')).toBeVisible();
});
