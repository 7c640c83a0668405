// Real projects from Packagist, installed with the machine's Composer and PHP. For integration tests and benchmarks.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { getPackagePath } from '../../scripts/assets/locations';
import { readFixtureDirectory } from './read-fixture';
import { createTemporaryDirectory, writeFiles } from './temporary-files';

/** The newest Laravel that Debian 12's PHP 8.2 can run. */
const LARAVEL_MAJOR_VERSION = 12;

/** A home of its own keeps the developer's global plugins and settings out of the result. */
export const NATIVE_COMPOSER_ENVIRONMENT = {
  ...process.env,
  COMPOSER_ALLOW_SUPERUSER: '1',
  COMPOSER_HOME: getPackagePath('.cache', 'howdah', 'composer-home'),
  COMPOSER_NO_AUDIT: '1',
  COMPOSER_NO_INTERACTION: '1',
};

export function runNativeComposer(directory: string, composerArguments: string[]) {
  execFileSync('composer', composerArguments, {
    cwd: directory,
    env: NATIVE_COMPOSER_ENVIRONMENT,
    stdio: 'pipe',
  });
}

/** Copies a new Laravel application, with vendor/, its key and a migrated SQLite database, into `directory`. */
export function createLaravelProject(directory = createTemporaryDirectory()) {
  return copyCachedProject(`laravel-${LARAVEL_MAJOR_VERSION}`, directory, (cacheDirectory) =>
    runNativeComposer(cacheDirectory, ['create-project', `laravel/laravel:^${LARAVEL_MAJOR_VERSION}`, '.']),
  );
}

/** Copies the project with known faults into `directory`, with the quality tools of `packageNames` installed. */
export function createFaultyProject(packageNames: string[], directory = createTemporaryDirectory()) {
  const { 'composer.json': manifest = '', ...sourceFiles } = readFixtureDirectory('quality/project');
  writeFiles(directory, sourceFiles);
  return copyCachedProject(packageNames.join('+').replaceAll('/', '-'), directory, (cacheDirectory) => {
    writeFiles(cacheDirectory, { 'composer.json': manifest });
    runNativeComposer(cacheDirectory, ['require', '--dev', ...packageNames]);
  });
}

/** Returns `directory`. Only the first call after `npm ci` needs the network. */
export function copyCachedProject(
  cacheName: string,
  directory: string,
  installProject: (directory: string) => void,
) {
  const cacheDirectory = getPackagePath('.cache', 'howdah', cacheName);
  if (!existsSync(cacheDirectory)) {
    // Several test processes may get here at once.
    const stagingDirectory = `${cacheDirectory}.${process.pid}`;
    mkdirSync(stagingDirectory, { recursive: true });
    try {
      installProject(stagingDirectory);
      if (!existsSync(cacheDirectory)) renameSync(stagingDirectory, cacheDirectory);
    } finally {
      rmSync(stagingDirectory, { recursive: true, force: true });
    }
  }
  cpSync(cacheDirectory, directory, { recursive: true, preserveTimestamps: true });
  return directory;
}
