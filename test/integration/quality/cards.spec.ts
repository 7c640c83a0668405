// Each tool is installed from Packagist by the app's Composer, run from its card, and compared with native PHP.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { getBinaryPath, REPORT_DIRECTORY } from '../../../src/lib/quality/quality-tool';
import { QUALITY_TOOLS } from '../../../src/lib/quality/quality-tools';
import { expect, test } from '../../support/app-fixture';
import { openTool, runToolWithNewConfig, SLOW_STEP } from '../../support/composer-driver';
import { readFixture, readFixtureDirectory } from '../../support/read-fixture';
import { createTemporaryDirectory } from '../../support/temporary-files';

const EXPECTED_LINES = {
  phpunit: [20, 25, 38],
  pest: [13, 18, 20, 25, 38],
  phpstan: [27, 31],
  psalm: [25, 27, 31],
  csfixer: [14],
  phpcs: [14, 30],
  rector: [10, 31],
};
const FIXED_CODE = {
  csfixer: 'if ($cents < 0)',
  phpcs: 'if ($cents < 0)',
  rector: "str_contains($code, 'SAVE')",
};

function formatFindings(findings) {
  return findings.map(({ file, line, severity, message }) => `${file}:${line} ${severity} ${message}`).sort();
}

async function selectProblems(app) {
  const database = await app.preview.device.openDatabase();
  return database.query('SELECT file, line, severity, message FROM problems ORDER BY file, line', []);
}

function runNatively(tool, directory) {
  const reportDirectory = createTemporaryDirectory();
  const toNativePath = (text) => text.replace(REPORT_DIRECTORY, reportDirectory);
  const toolArguments = tool.getArguments({}).map(toNativePath);
  const { stdout } = spawnSync('php', [getBinaryPath(tool.binaryName), ...toolArguments], {
    cwd: directory,
    env: { ...process.env, HOME: reportDirectory, TMPDIR: reportDirectory },
    encoding: 'utf8',
  });
  const reportTexts =
    tool.reportSource === 'stdout'
      ? [stdout]
      : tool.reportSource
          .map(toNativePath)
          .filter(existsSync)
          .map((filePath) => readFileSync(filePath, 'utf8'));
  // JSON escapes each slash of a path.
  const directoryPattern = new RegExp(directory.replaceAll('/', '\\\\?/'), 'g');
  return tool.parseReports(
    reportTexts.map((text) => text.replace(directoryPattern, '/project')),
    tool.starterConfig.fileName,
  ).findings;
}

for (const tool of QUALITY_TOOLS) {
  test(`${tool.name} finds what it finds under native PHP`, async ({ app }) => {
    test.slow();
    const files = readFixtureDirectory('quality/project');
    if (tool.id === 'pest') files['tests/CartPestTest.php'] = readFixture('quality/CartPestTest.php');
    const directory = await app.seedProject('shop', files);
    await openTool(app, 'Quality');
    await app.tapButton(`Add ${tool.name}`);
    await expect(app.terminalOutput).toBeVisible();
    await expect(app.terminalOutput).toBeHidden(SLOW_STEP);

    await runToolWithNewConfig(app, tool.name);
    const problems = await selectProblems(app);
    expect(problems.map(({ line }) => line)).toEqual(EXPECTED_LINES[tool.id]);
    expect(formatFindings(problems)).toEqual(formatFindings(runNatively(tool, directory)));
    if (!tool.getFixCommand) return;

    await test.step('the fixer writes only on Apply', async () => {
      await app.tapButton(new RegExp(`^${tool.name}, `));
      if (tool.id === 'phpcs') await app.tapButton('Preview fixes');
      await expect(app.page.getByRole('group', { name: FIXED_CODE[tool.id] })).toBeVisible(SLOW_STEP);
      expect(await app.readProjectFile('shop', 'src/Cart.php')).toBe(files['src/Cart.php']);

      await app.tapButton('Apply to 1 file');
      await expect(app.getText(`${tool.name} has nothing to report.`)).toBeVisible(SLOW_STEP);
      expect(await app.readProjectFile('shop', 'src/Cart.php')).toContain(FIXED_CODE[tool.id]);
    });
  });
}
