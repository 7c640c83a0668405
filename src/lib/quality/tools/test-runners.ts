import { toVolumePath } from '../../../protocol/paths';
import { type QualityTool, REPORT_DIRECTORY, type RunOptions } from '../quality-tool';
import { parseTestReports } from '../reports/test-report';
import type { TestFailure } from '../reports/tool-report';

const JUNIT_PATH = `${REPORT_DIRECTORY}/junit.xml`;
const TEAMCITY_PATH = `${REPORT_DIRECTORY}/teamcity.txt`;

const CONFIG = `<?xml version="1.0" encoding="UTF-8"?>
<phpunit bootstrap="vendor/autoload.php" colors="true">
    <testsuites>
        <testsuite name="Tests">
            <directory>tests</directory>
        </testsuite>
    </testsuites>
</phpunit>
`;

/** Pest runs on PHPUnit, and takes its config and its options. */
const TEST_RUNNER = {
  configFileNames: ['phpunit.xml', 'phpunit.dist.xml', 'phpunit.xml.dist'],
  starterConfig: { fileName: 'phpunit.xml', createContent: (): string => CONFIG },
  getArguments: ({ testFile, failedTests }: RunOptions): string[] => [
    `--log-junit=${JUNIT_PATH}`,
    `--log-teamcity=${TEAMCITY_PATH}`,
    ...(failedTests ? [`--filter=/(?:${failedTests.map(createTestPattern).join('|')})$/i`] : []),
    ...(testFile === undefined ? [] : [toVolumePath(testFile)]),
  ],
  reportSource: [JUNIT_PATH, TEAMCITY_PATH],
  completeExitCodes: [0, 1, 2],
  parseReports: parseTestReports,
};

export const PHPUNIT: QualityTool = {
  ...TEST_RUNNER,
  id: 'phpunit',
  name: 'PHPUnit',
  purpose: 'Runs tests',
  packageName: 'phpunit/phpunit',
  binaryName: 'phpunit',
  exampleTest: `<?php

use PHPUnit\\Framework\\TestCase;

final class ExampleTest extends TestCase
{
    public function testAddsNumbers(): void
    {
        $this->assertSame(4, 2 + 2);
    }
}
`,
};

export const PEST: QualityTool = {
  ...TEST_RUNNER,
  id: 'pest',
  name: 'Pest',
  purpose: 'Runs tests',
  packageName: 'pestphp/pest',
  pluginName: 'pestphp/pest-plugin',
  binaryName: 'pest',
  exampleTest: `<?php

it('adds numbers', function () {
    expect(2 + 2)->toBe(4);
});
`,
};

/**
 * Pest reports the method `testAddsTax` as "Adds tax", and matches a test closure without its data set. The optional
 * parts of the pattern allow for both.
 */
function createTestPattern({ className, name }: TestFailure): string {
  const [title = '', ...dataSetParts] = name.split(/(?= with data set )/);
  const titlePattern = escapePattern(title).replaceAll(' ', '[ _]?');
  return `${escapePattern(className)}::(?:test_?)?${titlePattern}(?:${escapePattern(dataSetParts.join(''))})?`;
}

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
}
