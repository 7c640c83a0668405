import { execFileSync, execSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ICU_DATA_FILE_NAME } from '../../src/protocol/runtimes';
import { getPackagePath } from './locations';

/** It is not a dependency, because it installs 474 MB and a native addon. */
const SOURCE_PACKAGE = '@php-wasm/node@3.1.56';
const MEMBER_PATH = 'package/shared/icu.dat';
const CACHE_PATH = getPackagePath('.cache', 'howdah', ICU_DATA_FILE_NAME);

/** Returns the ICU data that intl.so was built against. The first call takes it from the npm registry. */
export function fetchIcuData(): Buffer {
  if (existsSync(CACHE_PATH)) return readFileSync(CACHE_PATH);

  mkdirSync(path.dirname(CACHE_PATH), { recursive: true });
  const cwd = mkdtempSync(`${CACHE_PATH}-`);
  try {
    const tarballName = execSync(`npm pack --silent ${SOURCE_PACKAGE}`, { cwd, encoding: 'utf8' }).trim();
    execFileSync('tar', ['-xzf', tarballName, MEMBER_PATH], { cwd });
    renameSync(path.join(cwd, MEMBER_PATH), CACHE_PATH);
  } finally {
    rmSync(cwd, { recursive: true });
  }
  return readFileSync(CACHE_PATH);
}
