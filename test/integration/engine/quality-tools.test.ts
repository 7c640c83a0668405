import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFaultyProject } from '../../support/composer-projects';
import { setUpEngine } from '../../support/engine-fixture';
import { writeFiles } from '../../support/temporary-files';

/** Each config asks for several processes. */
const CONFIG_FILES = {
  'phpstan.neon':
    'parameters: {level: 5, paths: [src], parallel: {jobSize: 1, minimumNumberOfJobsPerProcess: 1}}',
  'psalm.xml':
    '<psalm xmlns="https://getpsalm.org/schema/config" threads="4"><projectFiles><directory name="src"/></projectFiles></psalm>',
  '.php-cs-fixer.php': `<?php return (new PhpCsFixer\\Config())
    ->setParallelConfig(new PhpCsFixer\\Runner\\Parallel\\ParallelConfig(4, 1))
    ->setFinder(PhpCsFixer\\Finder::create()->in('src'));`,
  'phpcs.xml':
    '<ruleset name="Shop"><file>src</file><arg name="parallel" value="4"/><rule ref="PSR12"/></ruleset>',
  'rector.php': `<?php return Rector\\Config\\RectorConfig::configure()
    ->withPaths([__DIR__ . '/src'])->withParallel()->withPhpSets(php80: true);`,
};

const SCRIPTS = [
  ['phpstan', 'phpstan analyse --error-format=raw', /Cart.php:27:Method .* should return string/],
  ['psalm', 'psalm', /UndefinedThisPropertyFetch/],
  ['csfixer', 'php-cs-fixer check', /1\) src\/Cart.php/],
  ['phpcs', 'phpcs', /Expected 1 space after IF keyword/],
  ['rector', '@php vendor/bin/rector --dry-run', /StrContainsRector/],
];

const engine = setUpEngine();

test('the tools run from Composer scripts, although their configs are parallel', async (context) => {
  const project = engine.createProject({ ...CONFIG_FILES, 'src/Coupon.php': '<?php\n' });
  createFaultyProject(
    [
      'phpstan/phpstan',
      'vimeo/psalm',
      'friendsofphp/php-cs-fixer',
      'squizlabs/php_codesniffer',
      'rector/rector',
    ],
    project.directory,
  );
  const manifest = { ...JSON.parse(project.readFile('composer.json')), scripts: Object.fromEntries(SCRIPTS) };
  writeFiles(project.directory, { 'composer.json': JSON.stringify(manifest) });

  for (const [scriptName, commandLine, expectedPattern] of SCRIPTS) {
    await context.test(commandLine, async () => {
      const { stdout, stderr } = await project.runCommand(['composer', 'run', scriptName]);
      assert.match(stdout, expectedPattern, stdout + stderr);
    });
  }
});
