import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { listFiles } from './list-files';
import { getPackagePath } from './locations';

/** An entry of Composer's `installed.json`. */
export interface PhpPackage {
  name: string;
  version: string;
  license: string[];
}

/** The machine's Composer or PHP is absent, or has failed. */
export class PhpPackageInstallError extends Error {
  override name = 'PhpPackageInstallError';
}

const SOURCE_DIRECTORY = path.join(__dirname, 'php-packages');
const INSTALL_DIRECTORY = getPackagePath('.cache', 'howdah', `php-packages-${hashSources()}`);
const PHAR_FILE_NAME = 'composer.phar';
const COMMAND_TIMEOUT_MS = 180_000;
const COMPOSER_ENVIRONMENT = { COMPOSER_NO_AUDIT: '1', COMPOSER_NO_INTERACTION: '1' };
const INSTALL_COMMANDS = [
  ['composer', 'update', '--quiet', '--no-plugins', '--no-autoloader'],
  ['composer', 'dump-autoload', '--quiet', '--no-plugins', '--no-dev', '--classmap-authoritative'],
  ['php', '-dphar.readonly=0', path.join(SOURCE_DIRECTORY, 'pack-composer.php'), 'vendor', PHAR_FILE_NAME],
];

export function arePhpPackagesInstalled(): boolean {
  return existsSync(INSTALL_DIRECTORY);
}

/** Installs `php-packages/composer.json` with the machine's Composer, once. Several builds may run at once. */
export function installPhpPackages(): void {
  if (arePhpPackagesInstalled()) return;
  const temporaryDirectory = `${INSTALL_DIRECTORY}.${process.pid}`;
  mkdirSync(temporaryDirectory, { recursive: true });
  try {
    copyFileSync(
      path.join(SOURCE_DIRECTORY, 'composer.json'),
      path.join(temporaryDirectory, 'composer.json'),
    );
    for (const command of INSTALL_COMMANDS) runCommand(command, temporaryDirectory);
    if (!arePhpPackagesInstalled()) renameSync(temporaryDirectory, INSTALL_DIRECTORY);
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

/** An asset that is made from the PHP packages is empty when they could not be installed. */
export function buildFromPhpPackages<Content>(buildAsset: () => Content): Content | '' {
  return arePhpPackagesInstalled() ? buildAsset() : '';
}

export function getPhpPackagePath(packageName: string, ...segments: string[]): string {
  return path.join(INSTALL_DIRECTORY, 'vendor', packageName, ...segments);
}

export function listPhpPackages(): PhpPackage[] {
  if (!arePhpPackagesInstalled()) return [];
  const installedJson = readFileSync(getPhpPackagePath('composer', 'installed.json'), 'utf8');
  return (JSON.parse(installedJson) as { packages: PhpPackage[] }).packages;
}

export function readComposerPhar(): Buffer {
  return readFileSync(path.join(INSTALL_DIRECTORY, PHAR_FILE_NAME));
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const filePath of listFiles(SOURCE_DIRECTORY)) hash.update(readFileSync(filePath));
  return hash.digest('hex');
}

function runCommand([executable = '', ...commandArguments]: string[], cwd: string): void {
  const { error, status, stderr } = spawnSync(executable, commandArguments, {
    cwd,
    env: { ...process.env, ...COMPOSER_ENVIRONMENT },
    encoding: 'utf8',
    timeout: COMMAND_TIMEOUT_MS,
  });
  if (error) {
    const isAbsent = 'code' in error && error.code === 'ENOENT';
    throw new PhpPackageInstallError(isAbsent ? `"${executable}" is not on PATH` : error.message);
  }
  if (status !== 0) {
    // Composer ends a failure with the command's usage, which says nothing about the cause.
    const [cause = ''] = stderr.split(`\n${commandArguments[0]} [`);
    throw new PhpPackageInstallError(`${executable} failed: ${cause.replace(/\s+/g, ' ').trim()}`);
  }
}
