import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { runToolInSingleProcess } from './single-process-hook';

async function adaptCommand(commandLine, files = {}) {
  const { volume } = await createStoredProject(files);
  const { command, env } = await runToolInSingleProcess(
    { command: commandLine.split(' '), cwd: '/project', env: {} },
    volume,
  );
  return { commandLine: command.join(' '), env };
}

for (const commandLine of ['php build.php phpstan', 'cat vendor/bin/phpstan', 'php -l vendor/bin/psalm']) {
  test(`"${commandLine}" does not run a tool, and is left alone`, async () => {
    assert.deepEqual(await adaptCommand(commandLine), { commandLine, env: {} });
  });
}

test('the user’s memory limit follows the default, and so overrides it', async () => {
  assert.equal(
    (await adaptCommand('php -d memory_limit=2G vendor/bin/phpstan')).commandLine,
    'php -d memory_limit=1G -d memory_limit=2G -d disable_functions=proc_open vendor/bin/phpstan',
  );
});

test('Psalm gets one thread, whatever was asked for', async () => {
  assert.match(
    (await adaptCommand('php vendor/bin/psalm --threads=8 src')).commandLine,
    /psalm --threads=1 src$/,
  );
});

test('a PHP-CS-Fixer without a parallel runner gets no --sequential', async () => {
  assert.match((await adaptCommand('php vendor/bin/php-cs-fixer fix')).commandLine, /php-cs-fixer fix$/);
});

for (const option of ['--config=ci/rules.php', '--config ci/rules.php', '-c ci/rules.php']) {
  test(`Rector’s wrapper imports the config of "${option}"`, async () => {
    const { commandLine, env } = await adaptCommand(`php vendor/bin/rector ${option} src`);
    assert.match(commandLine, /rector src --config \/tmp\/rector-single-process\.php$/);
    assert.equal(env.RECTOR_PROJECT_CONFIG, '/project/ci/rules.php');
  });
}

test('Rector without a config gets no wrapper, so that it offers to create one', async () => {
  assert.match((await adaptCommand('php vendor/bin/rector')).commandLine, /rector$/);
});
