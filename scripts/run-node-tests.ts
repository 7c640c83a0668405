// Usage: run-node-tests.ts [--test-name-pattern=<regex>] <directory or file…>
// Node 20's test runner neither expands globs nor looks for TypeScript files.
import { statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { parseArgs } from 'node:util';
import { listFiles } from './assets/list-files';

/** A file that hangs fails by name, instead of blocking the run. */
const FILE_TIMEOUT_MS = 10 * 60_000;

const { values: options, positionals: targets } = parseArgs({
  options: { 'test-name-pattern': { type: 'string' } },
  allowPositionals: true,
});

/** Returns the files that define a failed test. */
async function runTestFiles(files: string[]): Promise<string[]> {
  const failedPaths = new Set<string>();
  const events = run({
    files,
    concurrency: availableParallelism(),
    forceExit: true,
    testNamePatterns: options['test-name-pattern'],
    timeout: FILE_TIMEOUT_MS,
  });
  events.on('test:fail', ({ file = '' }) => failedPaths.add(file));
  await pipeline(events, new spec(), process.stdout, { end: false });
  return [...failedPaths];
}

async function runTests(): Promise<void> {
  const testPaths = targets
    .flatMap((target) => (statSync(target).isDirectory() ? listFiles(target) : [target]))
    .filter((filePath) => filePath.endsWith('.test.ts'))
    .map((filePath) => path.resolve(filePath));
  if (testPaths.length === 0) throw new Error(`No test file matches: ${targets.join(' ')}`);

  let failedPaths = await runTestFiles(testPaths);
  if (failedPaths.length > 0 && process.env.CI) {
    console.log(`\nRepeating once. These files are flaky if they now pass:\n${failedPaths.join('\n')}\n`);
    // A test that a support module defines does not name the test file that imported it.
    const areAllTestFiles = failedPaths.every((filePath) => testPaths.includes(filePath));
    failedPaths = await runTestFiles(areAllTestFiles ? failedPaths : testPaths);
  }
  process.exitCode = failedPaths.length > 0 ? 1 : 0;
}

void runTests();
