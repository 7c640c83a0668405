// The reports were captured from runs on test/fixtures/quality/project. PHPStan's project also had a trait and an
// unused ignore pattern, and Rector's a file with a syntax error.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFixture } from '../../../test/support/read-fixture';
import { QUALITY_TOOLS } from './quality-tools';
import { PHP_CODESNIFFER } from './tools/php-codesniffer';
import { PHP_CS_FIXER } from './tools/php-cs-fixer';
import { PHPSTAN } from './tools/phpstan';
import { PSALM } from './tools/psalm';
import { RECTOR } from './tools/rector';

const readReport = (name) => readFixture(`quality/reports/${name}.txt`);
const parseReports = (tool, ...names) => tool.parseReports(names.map(readReport), 'config');
const formatFindings = ({ findings }) =>
  findings.map(
    ({ file, line, column, severity, message }) => `${file}:${line}:${column} ${severity} ${message}`,
  );
const listAddedLines = ({ fixes }) =>
  fixes.map(({ path, hunks }) => [
    path,
    ...hunks.flatMap(({ lines }) => lines.filter((line) => line.startsWith('+'))),
  ]);

for (const tool of QUALITY_TOOLS) {
  test(`${tool.name}: a missing report is rejected`, () => {
    assert.throws(() => tool.parseReports(['', ''], 'config'));
  });
}

test('PHPStan: each message is an error, and that of a trait is in the file of the trait', () => {
  assert.deepEqual(formatFindings(parseReports(PHPSTAN, 'phpstan')), [
    'phpstan.neon:4:1 error Ignored error pattern #unused# was not matched in reported errors.',
    'src/Cart.php:27:1 error Method Shop\\Cart::getLabel() should return string but returns int.',
    'src/Cart.php:31:1 error Access to an undefined property Shop\\Cart::$coupons.',
    'src/Product.php:9:1 error Method Shop\\Product::getName() should return string but returns int.',
  ]);
});

test('PHPStan: text that a bootstrap file prints before the report is ignored', () => {
  assert.equal(
    PHPSTAN.parseReports([`Booting {app}\n${readReport('phpstan')}`], 'config').findings.length,
    4,
  );
});

test('PHPStan: an error without a file is located in the config', () => {
  const output = readReport('phpstan').replace('"errors":[]', '"errors":["Internal error"]');
  assert.equal(
    formatFindings(PHPSTAN.parseReports([output], 'phpstan.neon')).at(-1),
    'phpstan.neon:1:1 error Internal error',
  );
});

test('Psalm: an issue keeps its column and its type', () => {
  assert.equal(
    formatFindings(parseReports(PSALM, 'psalm'))[2],
    'src/Cart.php:31:51 error UndefinedThisPropertyFetch: Instance property Shop\\Cart::$coupons is not defined',
  );
});

test('PHP_CodeSniffer: each message is a finding', () => {
  assert.deepEqual(formatFindings(parseReports(PHP_CODESNIFFER, 'phpcs')), [
    'src/Cart.php:14:9 error Expected 1 space after IF keyword; 0 found',
    'src/Cart.php:30:51 error Opening brace should be on a new line',
  ]);
});

test('PHP_CodeSniffer: the fixable messages are counted', () => {
  assert.equal(parseReports(PHP_CODESNIFFER, 'phpcs').fixableCount, 2);
});

for (const [tool, ...reportNames] of [
  [PHP_CODESNIFFER, 'phpcs', 'phpcs-diff'],
  [PHP_CS_FIXER, 'php-cs-fixer'],
]) {
  test(`${tool.name}: the diff becomes the hunks of its file`, () => {
    assert.deepEqual(listAddedLines(parseReports(tool, ...reportNames)), [
      [
        'src/Cart.php',
        '+        if ($cents < 0) {',
        '+    public function hasCoupon(string $code): bool',
        '+    {',
      ],
    ]);
  });
}

test('PHP-CS-Fixer: a file has one warning, on its first changed line', () => {
  assert.deepEqual(formatFindings(parseReports(PHP_CS_FIXER, 'php-cs-fixer')), [
    'src/Cart.php:14:1 warning The code style can be fixed. Rules: single_space_around_construct, braces_position',
  ]);
});

test('Rector: each change is a warning, and a file that does not parse is an error', () => {
  assert.deepEqual(formatFindings(parseReports(RECTOR, 'rector')), [
    'src/Broken.php:2:1 error Syntax error, unexpected EOF',
    'src/Cart.php:10:1 warning This code can be refactored by LongArrayToShortArrayRector',
    'src/Cart.php:31:1 warning This code can be refactored by StrContainsRector',
  ]);
});
