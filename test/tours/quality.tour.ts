import { openTool, runToolWithNewConfig, SLOW_STEP } from '../support/composer-driver';
import { createFaultyProject } from '../support/composer-projects';
import { expect, test } from '../support/tour-fixture';

test('quality @both', async ({ app, inspectScreen }) => {
  const directory = await app.seedProject('shop-api', {
    'vendor/bin/phpstan': '<?php require "phpstan.phar";',
  });
  createFaultyProject(['phpunit/phpunit', 'squizlabs/php_codesniffer'], directory);
  await app.launch();
  await openTool(app, 'Quality');
  await app.tapButton(/^PHPStan, /);
  await inspectScreen('quality-not-run');

  await app.tapButton('Run PHPStan');
  await expect(app.getText('PHPStan needs a config file')).toBeVisible();
  await inspectScreen('quality-config');
  await app.tapButton('Create and run');
  await expect(app.getText('PHPStan failed')).toBeVisible();
  await inspectScreen('quality-failed');

  await app.tapButton('Back');
  await runToolWithNewConfig(app, 'PHP_CodeSniffer');
  await inspectScreen('quality');

  await app.tapButton(/^PHP_CodeSniffer, /);
  await inspectScreen('quality-findings');
  await app.tapButton('Preview fixes');
  await expect(app.getButton('Apply to 1 file')).toBeEnabled(SLOW_STEP);
  await inspectScreen('quality-diff');

  await app.openTab('Editor');
  await app.openFile('tests/CartTest.php');
  await app.tapButton('Run');
  await app.tapButton('Create and run');
  await expect(app.getText('The tests of tests/CartTest.php')).toBeVisible(SLOW_STEP);
  await inspectScreen('quality-tests');
});
