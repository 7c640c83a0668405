import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { getPackagePath, REPOSITORY_DIRECTORY } from '../locations';
import { findRuntimeFile, getRuntimePackageName } from '../php-runtime';

const RUNNER_PATH = path.join(__dirname, 'run-php.mts');

/** Runs `script` on the WebAssembly runtime `version`, without a browser. */
export function runPhpInNode(
  version: string,
  phpOptions: string[],
  script: string,
): { status: number | null; stdout: string; stderr: string } {
  const intlPath = getPackagePath(getRuntimePackageName(version), 'jspi/extensions/intl/intl.so');
  const runnerArguments = [RUNNER_PATH, findRuntimeFile(version, 'js'), intlPath, ...phpOptions];
  return spawnSync(process.execPath, ['--import', 'tsx', ...runnerArguments], {
    cwd: REPOSITORY_DIRECTORY,
    input: script,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}
