import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeSpawn } from '../../../test/fakes/fake-spawn';
import { LintFailedError, lintFile, parseLintOutput } from './php-lint';

test('a parse error with the "PHP " prefix becomes an error at its line', () => {
  const output =
    "PHP Parse error:  Unmatched '}' in /project/a.php on line 12\nErrors parsing /project/a.php\n";

  assert.deepEqual(parseLintOutput(output, 'a.php'), [
    { file: 'a.php', line: 12, column: 1, severity: 'error', message: "Unmatched '}'" },
  ]);
});

test('a deprecation before a fatal error gives a warning and an error', () => {
  const output =
    '\nDeprecated: Old in /project/a.php on line 2\n\nFatal error: Twice in /project/a.php on line 5\n';

  const findings = parseLintOutput(output, 'a.php');

  assert.deepEqual(
    findings.map(({ severity, line, message }) => `${severity} ${line} ${message}`),
    ['warning 2 Old', 'error 5 Twice'],
  );
});

test('a check that fails without a message does not count as clean', async () => {
  const { spawn } = createFakeSpawn(() => ({ exitCode: 1, stdout: 'Could not open input file' }));

  await assert.rejects(lintFile(spawn, 'a.php'), LintFailedError);
});
