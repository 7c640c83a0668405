// The reports were captured from PHPUnit 9.6, PHPUnit 11.5 and Pest 3.8, run on test/fixtures/quality/project.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFixture } from '../../../../test/support/read-fixture';
import { parseTestReports } from './test-report';

function parseRun(runnerName) {
  const reportTexts = ['junit', 'teamcity'].map((format) =>
    readFixture(`quality/reports/${runnerName}-${format}.txt`),
  );
  return parseTestReports(reportTexts, 'phpunit.xml');
}

function findFailure(runnerName, namePattern) {
  return parseRun(runnerName).tests.failures.find(({ name }) => namePattern.test(name));
}

for (const [runnerName, expectedCounts] of [
  ['phpunit-9', [1, 2, 1]],
  ['phpunit', [2, 3, 1]],
  ['pest', [4, 5, 1]],
]) {
  test(`${runnerName}: counts the passed, failed and skipped tests`, () => {
    const { passedCount, failures, skippedCount } = parseRun(runnerName).tests;
    assert.deepEqual([passedCount, failures.length, skippedCount], expectedCounts);
  });

  test(`${runnerName}: a failed comparison has both values, and no diff in its message`, () => {
    const { message, comparison } = findFailure(runnerName, /receipt/i);
    assert.equal(message, 'Failed asserting that two strings are identical.');
    assert.deepEqual(comparison, { expected: "'Tea\nTotal: 5'", actual: "'Tea\nTotal: 4'" });
  });

  test(`${runnerName}: an exception is located in the test, and names the line that threw`, () => {
    const { message, location, origin } = findFailure(runnerName, /accepts ?refund/i);
    assert.equal(message, 'InvalidArgumentException: A price must be ≥ 0 & "whole"');
    assert.deepEqual(location, { file: 'tests/CartTest.php', line: 25 });
    assert.deepEqual(origin, { file: 'src/Cart.php', line: 15 });
  });

  test(`${runnerName}: a report that was cut off is rejected`, () => {
    const junitXml = readFixture(`quality/reports/${runnerName}-junit.txt`);
    assert.throws(() => parseTestReports([junitXml.slice(0, junitXml.indexOf('<failure'))], 'phpunit.xml'));
  });
}

test('takes compared scalars from the message', () => {
  assert.deepEqual(findFailure('phpunit', /tea/).comparison, { expected: '120', actual: '100' });
});

test('a failed Pest closure becomes a problem under its description', () => {
  assert.deepEqual(parseRun('pest').findings[1], {
    file: 'tests/CartPestTest.php',
    line: 13,
    column: 1,
    severity: 'error',
    message:
      '`a cart` → it adds tax with data set "(100, 120)": Failed asserting that 100 is identical to 120.',
  });
});
