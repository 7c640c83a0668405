import { generateOpenSshKey } from '../support/ssh-server';
import { expect, test } from '../support/tour-fixture';

test('credentials @both', async ({ app, page, inspectScreen }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openTab('Settings');
  await app.tapButton(/^Credentials, /);
  await inspectScreen('credentials-empty');

  await app.tapButton('Generate key');
  await app.getField('Name').fill('Phone key');
  await inspectScreen('credentials-generate');
  await app.tapButton('Generate');
  await expect(app.getText('Your key is ready')).toBeVisible();
  await inspectScreen('credentials-generated');
  await app.tapButton('Done');

  const laptopKey = generateOpenSshKey(['-t', 'ecdsa', '-a', '1'], 'passphrase');
  await app.tapButton('Import key');
  await app.getField('Name').fill('Laptop key');
  const fileChooser = page.waitForEvent('filechooser');
  await app.tapButton('Choose a key file');
  await (await fileChooser).setFiles(laptopKey.keyPath);
  await expect(app.getField('Private key')).toHaveValue(laptopKey.privateKey);
  await app.tapButton('Import');
  await expect(app.getText('This key is protected. Enter its passphrase.')).toBeVisible();
  await inspectScreen('credentials-import');
  await page.getByLabel(/^Passphrase/).fill('passphrase');
  await app.tapButton('Import');

  await app.tapButton('Add token');
  await app.getField('Host').fill('git.example.com');
  await app.tapButton('Save token');
  await expect(app.getText('Enter the token.')).toBeVisible();
  await inspectScreen('credentials-token');
  await page.getByLabel('Token', { exact: true }).fill('test-token');
  await app.getField('Name (optional)').fill('Work account');
  await app.tapButton('Save token');
  await expect(app.getButton('Delete Work account')).toBeVisible();
  await inspectScreen('credentials-list');

  await app.tapButton('Laptop key, ecdsa');
  await expect(app.getButton('Copy public key')).toBeInViewport();
  await inspectScreen('credentials-key');
  await app.tapButton('Copy public key');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${laptopKey.publicKey} Laptop key`);
  await app.tapButton('Close Laptop key');

  await app.tapButton('Delete Laptop key');
  await app.tapButton('Delete');
  await expect(app.getButton('Delete Laptop key')).toBeHidden();
});
