// Usage: run-node-tests.ts [--node-option…] <directory or file…>
// Node 20's test runner neither expands globs nor looks for TypeScript files.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { listFiles } from './assets/list-files';

const commandLine = process.argv.slice(2);
const nodeOptions = commandLine.filter((argument) => argument.startsWith('--'));
const testPaths = commandLine
  .filter((argument) => !argument.startsWith('--'))
  .flatMap((target) => (statSync(target).isDirectory() ? listFiles(target) : [target]))
  .filter((filePath) => filePath.endsWith('.test.ts'));
if (testPaths.length === 0) throw new Error(`No test file matches: ${commandLine.join(' ')}`);

const defaultOptions = [
  '--test-reporter=spec',
  '--test-force-exit',
  `--test-concurrency=${availableParallelism()}`,
];
const { status } = spawnSync(
  process.execPath,
  ['--import', 'tsx', '--test', ...defaultOptions, ...nodeOptions, ...testPaths],
  {
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
