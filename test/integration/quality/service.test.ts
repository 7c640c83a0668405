import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { encodeText } from '../../../src/lib/encoding/base64';
import { summarizeOutcome } from '../../../src/lib/quality/run-summary';
import { PHP_CODESNIFFER } from '../../../src/lib/quality/tools/php-codesniffer';
import { PHPUNIT } from '../../../src/lib/quality/tools/test-runners';
import { answerPrompts } from '../../support/answer-prompts';
import { createFaultyProject } from '../../support/composer-projects';
import { setUpEngine } from '../../support/engine-fixture';
import { writeFiles } from '../../support/temporary-files';

const engine = setUpEngine();

const createTestClass = (body) =>
  `<?php class OtherTest extends PHPUnit\\Framework\\TestCase { function testIt() { ${body} } }`;

async function openProject(context, files = {}) {
  const { services, device } = engine.getApp();
  context.after(answerPrompts(services.prompts, 'create').stop);
  let directory;
  const project = await services.projects.createProject(
    { name: 'shop', source: 'folder' },
    async ({ rootPath }) => {
      directory = path.join(device.filesDirectory, rootPath, 'project');
      writeFiles(createFaultyProject([PHPUNIT.packageName, PHP_CODESNIFFER.packageName], directory), files);
    },
  );
  await services.workspaces.openProject(project);
  const { quality, problems, volume } = services.workspaces.store.getState().workspace;
  return {
    quality,
    getSummary: (tool) => summarizeOutcome(quality.store.getState().runs[tool.id].outcome).text,
    listProblems: () =>
      problems.store
        .getState()
        .problems.map(({ source, file, line }) => `${source} ${path.basename(file)}:${line}`),
    readFile: (file) => readFileSync(path.join(directory, file), 'utf8'),
    saveFile: (file, text) =>
      volume.applyOperation(
        { type: 'replaceFile', path: `/project/${file}`, data: encodeText(text) },
        'editor',
      ),
  };
}

const CART_TEST_PROBLEMS = ['PHPUnit CartTest.php:20', 'PHPUnit CartTest.php:25', 'PHPUnit CartTest.php:38'];

test('Rerun failed runs only the failed tests and data sets', async (context) => {
  const { quality, getSummary } = await openProject(context);
  await quality.runTool(PHPUNIT);
  await quality.rerunFailedTests(PHPUNIT);
  assert.equal(getSummary(PHPUNIT), '3 failed');
});

test('a run of one test file replaces only the problems of that file', async (context) => {
  const { quality, saveFile, listProblems } = await openProject(context, {
    'tests/OtherTest.php': createTestClass('$this->fail();'),
  });
  await quality.runTool(PHPUNIT);
  await saveFile('tests/OtherTest.php', createTestClass('$this->assertTrue(true);'));
  await quality.runTool(PHPUNIT, { testFile: 'tests/OtherTest.php' });
  assert.deepEqual(listProblems(), CART_TEST_PROBLEMS);
});

test('a run replaces only the problems of its own tool', async (context) => {
  const { quality, saveFile, listProblems } = await openProject(context);
  await quality.runTool(PHPUNIT);
  await quality.runTool(PHP_CODESNIFFER);
  await saveFile('src/Cart.php', '<?php\n');
  await quality.runTool(PHP_CODESNIFFER);
  assert.deepEqual(listProblems(), CART_TEST_PROBLEMS);
});

test('a test that calls exit(0) fails the run, whatever the previous report said', async (context) => {
  const { quality, saveFile, getSummary } = await openProject(context);
  await quality.runTool(PHPUNIT);
  await saveFile('tests/OtherTest.php', createTestClass('exit(0);'));
  await quality.runTool(PHPUNIT);
  assert.equal(getSummary(PHPUNIT), 'Failed');
});

test('Apply writes nothing when a file has changed since its diff', async (context) => {
  const { quality, saveFile, readFile, getSummary } = await openProject(context);
  await quality.runTool(PHP_CODESNIFFER, { includesDiff: true });
  await saveFile('src/Cart.php', '<?php\n\nif(true) {\n}\n');
  await quality.applyFixes(PHP_CODESNIFFER);
  assert.equal(readFile('src/Cart.php'), '<?php\n\nif(true) {\n}\n');
  assert.equal(getSummary(PHP_CODESNIFFER), '1 error · 1 file to fix');
});
