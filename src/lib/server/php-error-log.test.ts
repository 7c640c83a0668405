import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PhpErrorLog } from './php-error-log';

test('an entry that arrives in two pieces is reported once, when it is complete', () => {
  const log = new PhpErrorLog();

  const findings = [
    log.parseText('note\nPHP Warning:  Undefined variable $a in /pro'),
    log.parseText('ject/a.php on line 12\n'),
  ];

  assert.deepEqual(findings, [
    [],
    [{ file: 'a.php', line: 12, column: 1, severity: 'warning', message: 'Undefined variable $a' }],
  ]);
});

test('an uncaught exception is reported without its stack trace', () => {
  const text =
    'PHP Fatal error:  Uncaught Exception: no in /project/a.php:3\nStack trace:\n#0 {main}\n  thrown in /project/a.php on line 3\n';

  assert.equal(new PhpErrorLog().parseText(text)[0].message, 'Uncaught Exception: no');
});
