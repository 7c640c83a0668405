import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpEngine } from '../../support/engine-fixture';

const { createProject } = setUpEngine();

test('a PHP script that starts itself through the shell ends at the process limit', async () => {
  const project = createProject({
    'again.php': '<?php passthru("php again.php", $exitCode); exit($exitCode);',
  });

  const { stderr, exitCode } = await project.runCommand(['sh', '-c', 'php again.php']);

  assert.deepEqual([stderr, exitCode], ['No more than 24 processes can run at once.\n', 126]);
});
