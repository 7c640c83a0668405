import { expect, test } from '../../support/app-fixture';
import { openTool, runToolWithNewConfig, SLOW_STEP } from '../../support/composer-driver';
import { createLaravelProject } from '../../support/composer-projects';
import {
  addBreakpoint,
  expectPauseAt,
  getSwitch,
  getVariable,
  openDebugScreen,
} from '../../support/debug-driver';
import { makeFirstCommit, openGitScreen, saveCode } from '../../support/git/git-screens';
import { createNativeRepository, runNativeGit } from '../../support/git/native-git';
import { expectCaret, openSymbolSheet } from '../../support/language-driver';
import { getPreviewFrame, startServerByTouch } from '../../support/preview-driver';
import { startSshServer } from '../../support/ssh-server';
import { createTemporaryDirectory } from '../../support/temporary-files';
import { enterCommand } from '../../support/terminal-driver';

const JOURNEY_TIMEOUT_MS = 900_000;
const FAULTY_STATEMENT = 'return $cents - $percent;';
const FIXED_STATEMENT = 'return intdiv($cents * (100 - $percent), 100);';

const PRICING_TEST = `<?php

class PricingTest extends PHPUnit\\Framework\\TestCase
{
    public function testDiscount(): void
    {
        $price = App\\Pricing
            ::applyDiscount(2000, 10);
        $this->assertSame(1800, $price);
    }
}
`;

function createPricingClass(statement) {
  return `<?php

namespace App;

class Pricing
{
    public static function applyDiscount(int $cents, int $percent): int
    {
        ${statement}
    }
}
`;
}

/** Publishes a Laravel project with a failing test. Returns a teammate's work tree and the bare repository. */
function createLaravelOrigin() {
  const teammate = createNativeRepository({});
  createLaravelProject(teammate.directory);
  teammate.commitFiles({
    'app/Pricing.php': createPricingClass(FAULTY_STATEMENT),
    'tests/Unit/PricingTest.php': PRICING_TEST,
    'routes/web.php': `<?php Route::get('/', fn () => 'Price: ' . App\\Pricing::applyDiscount(2000, 10));`,
  });
  const bareDirectory = `${createTemporaryDirectory()}/shop.git`;
  teammate.runGit(['clone', '--bare', '.', bareDirectory]);
  return { teammate, bareDirectory };
}

/** A second tap on a tab returns to its first screen. */
async function showToolList(app) {
  await app.openTab('Tools');
  await app.openTab('Tools');
}

test.use({ actionTimeout: 60_000 });

test('a hotfix of a Laravel project goes from a new SSH key to a push', async ({ app, page }) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const { teammate, bareDirectory } = createLaravelOrigin();
  const sshServer = await startSshServer();
  page.once('close', sshServer.close);

  await test.step('generate a key and clone', async () => {
    const { username, host, port } = sshServer;
    await app.tapButton('Clone');
    await app.getField('Repository URL').fill(`ssh://${username}@${host}:${port}${bareDirectory}`);
    await page.getByRole('radio', { name: 'SSH key' }).tap();
    await app.tapButton('Generate key');
    await app.getField('Name').fill('Phone key');
    await app.tapButton('Generate');
    sshServer.authorizeKey(await app.getText(/^ssh-ed25519 /).textContent());
    await app.tapButton('Done');
    await app.tapButton('Clone');
    await app.tapButton('Accept and connect');
    await expect(app.getText('main')).toBeVisible();
  });

  await test.step('install', async () => {
    await openTool(app, 'Composer');
    await app.tapButton('Install');
    await expect(app.getButton('Close the output')).toBeVisible(SLOW_STEP);
    await expect(page.getByRole('group', { name: /^laravel\/framework, v?\d/ })).toBeVisible();
    await app.tapButton('Close the output');
  });

  await test.step('migrate', async () => {
    await app.openTab('Terminal');
    await enterCommand(
      app,
      'cp .env.example .env && php artisan key:generate && php artisan migrate --force',
    );
    await expect(app.terminalOutput).toContainText(/create_jobs_table.*DONE/, SLOW_STEP);
  });

  await test.step('preview', async () => {
    await showToolList(app);
    await startServerByTouch(app);
    await app.tapButton('Open preview');
    await expect(getPreviewFrame(app).locator('body')).toHaveText('Price: 1990', SLOW_STEP);
  });

  await test.step('run the failing test, and open it from Problems', async () => {
    await showToolList(app);
    await openTool(app, 'Quality');
    await app.tapButton('Run PHPUnit');
    await expect(app.getButton(/^PHPUnit, .*1 failed/)).toBeVisible(SLOW_STEP);
    await showToolList(app);
    await openTool(app, 'Problems');
    await app.tapButton(/^error in tests\/Unit\/PricingTest\.php, line 9/);
    await expectCaret(app, 'tests/Unit/PricingTest.php', 9);
  });

  await test.step('go to the definition', async () => {
    await openSymbolSheet(app, 'applyDiscount');
    await app.tapButton('Go to definition, Pricing.php:7');
    await expectCaret(app, 'app/Pricing.php', 7);
  });

  await test.step('debug the test', async () => {
    await addBreakpoint(app, 9);
    await showToolList(app);
    await openDebugScreen(app);
    await getSwitch(app, 'Debug next run').tap();
    await showToolList(app);
    await openTool(app, 'Quality');
    await app.tapButton('Run PHPUnit');
    await expectPauseAt(app, FAULTY_STATEMENT);
    await expect(getVariable(app, '$percent, 10')).toBeVisible();
    await app.tapButton('Stop debugging');
  });

  await test.step('fix it, and run the tests and PHPStan', async () => {
    await saveCode(app, createPricingClass(FIXED_STATEMENT));
    await app.openTab('Tools');
    await app.tapButton('Run PHPUnit');
    await expect(app.getButton(/^PHPUnit, 3 passed/)).toBeVisible(SLOW_STEP);
    await app.tapButton('Add PHPStan');
    await expect(app.getButton('Run PHPStan')).toBeEnabled(SLOW_STEP);
    await runToolWithNewConfig(app, 'PHPStan');
  });

  await test.step('commit on a branch, and merge it', async () => {
    await showToolList(app);
    await openGitScreen(app);
    await app.getTab('Branches').tap();
    await app.tapButton('New branch');
    await app.getField('Branch name').fill('fix/discount');
    await app.tapButton('Create and switch');
    await app.getTab('Changes').tap();
    await page.getByRole('checkbox', { name: 'Stage app/Pricing.php' }).tap();
    await makeFirstCommit(app, 'Apply the discount as a percentage');
    await app.getTab('Branches').tap();
    await app.tapButton('Actions for main');
    await app.tapButton('Switch');
    await app.tapButton('Actions for fix/discount');
    await app.tapButton('Merge into current branch');
    await app.getTab('Changes').tap();
  });

  await test.step('pull through a conflict, and push', async () => {
    teammate.commitFiles({ 'app/Pricing.php': createPricingClass('return $cents;') });
    teammate.runGit(['push', bareDirectory, 'main']);
    await app.tapButton('Push 1');
    await app.tapButton('Pull now');
    await app.tapButton(/Pricing.php, conflicted/);
    await app.editorFrame.getByRole('button', { name: 'Use ours' }).tap();
    await app.tapButton('Save');
    await app.openTab('Tools');
    await app.tapButton('Resolve app/Pricing.php');
    await app.tapButton('Mark as resolved');
    await app.tapButton('Commit merge');
    await app.tapButton('Push 2');
  });

  await expect
    .poll(() => runNativeGit(bareDirectory, 'show main:app/Pricing.php'))
    .toContain(FIXED_STATEMENT);
});
