import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDebuggableCommand } from './debuggable-command';

for (const commandLine of [
  'php index.php -l',
  '/usr/bin/php -d a=b vendor/bin/phpunit',
  'php -f artisan test',
]) {
  test(`"${commandLine}" can be debugged`, () =>
    assert.equal(isDebuggableCommand(commandLine.split(' ')), true));
}

for (const commandLine of [
  'php -d a=b -l index.php',
  'php -r echo(1); -- x',
  'php -S localhost:8080',
  'php -v',
  'php /usr/bin/composer install',
  'php vendor/bin/phpstan',
  'php tools/psalm.phar',
  'sh index.php',
]) {
  test(`"${commandLine}" never loads Xdebug`, () =>
    assert.equal(isDebuggableCommand(commandLine.split(' ')), false));
}
