import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpEngine } from '../../support/engine-fixture';

const engine = setUpEngine();

test('a Laravel application from create-project migrates and passes its tests', async () => {
  const project = engine.createProject();
  const getOutput = async (commandLine) => {
    const { exitCode, stdout, stderr } = await project.runCommand(['sh', '-c', commandLine]);
    assert.equal(exitCode, 0, stdout + stderr);
    return stdout;
  };

  await getOutput('composer create-project laravel/laravel .');
  await getOutput('php artisan make:migration create_orders_table');
  assert.match(await getOutput('php artisan migrate'), /create_orders_table.*DONE/);
  assert.match(await getOutput('php artisan test'), /2 passed/);
});
