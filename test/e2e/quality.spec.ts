import { expect, test } from '../support/app-fixture';
import { openTool } from '../support/composer-driver';

test('acceptance 5: a tool that is not in vendor/bin has a hint and a disabled Run', async ({ app }) => {
  await app.createProject('katas');
  await openTool(app, 'Quality');

  const card = app.page.getByRole('group', { name: 'PHPStan, unavailable' });
  await expect(card).toContainText('Add phpstan/phpstan with Composer require --dev');
  await expect(card.getByRole('button', { name: 'Run PHPStan' })).toBeDisabled();
});
