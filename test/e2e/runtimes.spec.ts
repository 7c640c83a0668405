import { buildRuntimeArchives } from '../../scripts/assets/runtime-archives';
import { expect, test } from '../support/app-fixture';
import { downloadRuntime, openRuntimes, selectProjectRuntime } from '../support/project-steps';
import { enterCommand } from '../support/terminal-driver';

test('acceptance 10: php -v reports 8.2 after it is downloaded and set on a project', async ({ app }) => {
  // The first run patches this runtime.
  test.slow();
  await buildRuntimeArchives(app.preview.runtimesDirectory, ['8.2']);
  await app.createProject('katas');

  await openRuntimes(app);
  await downloadRuntime(app, '8.2');
  await selectProjectRuntime(app, '8.2');
  await app.openTab('Terminal');
  await enterCommand(app, 'php -v');

  await expect(app.terminalOutput).toContainText(/PHP 8\.2\.\d+ \(cli\)/);
});
