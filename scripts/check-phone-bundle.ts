// Exports the iOS and Android bundles, and checks from their source maps what they hold.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { buildAssets } from './assets/build-assets';
import { listFiles } from './assets/list-files';
import { REPOSITORY_DIRECTORY } from './assets/locations';
import { collectPackageLicenses } from './assets/package-licenses';
import { runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'];

async function listBundledSources(): Promise<string[]> {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'howdah-export-'));
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions = process.arch === 'x64' ? [] : ['--no-bytecode'];
  await runExpo(REPOSITORY_DIRECTORY, [
    'export',
    ...platformOptions,
    ...bytecodeOptions,
    '--output-dir',
    outputDirectory,
    '--source-maps',
  ]);

  const mapPaths = listFiles(outputDirectory).filter((filePath) => filePath.endsWith('.map'));
  if (mapPaths.length !== PLATFORMS.length)
    throw new Error(`Expected one source map for each of ${PLATFORMS.join(', ')}`);
  const sources = mapPaths.flatMap(
    (mapPath) => (JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }).sources,
  );
  rmSync(outputDirectory, { recursive: true });
  return sources.map((source) => source.replace(REPOSITORY_DIRECTORY, ''));
}

function findFaults(sources: string[]): string[] {
  const licensedNames = new Set(collectPackageLicenses().map(({ name }) => name));
  const packageNames = new Set(
    sources.flatMap((source) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []),
  );
  return [
    ...(sources.includes('/src/native/native-platform.ts')
      ? []
      : ['The native platform is not in the bundle']),
    ...sources
      .filter((source) => /^\/(dev|test|bench|scripts)\/|^\/src\/.*\.test\./.test(source))
      .map((source) => `Not app code: ${source}`),
    ...[...packageNames]
      .filter((name) => !licensedNames.has(name))
      .map((name) => `Not on the licences screen: ${name}`),
  ];
}

async function checkPhoneBundle(): Promise<void> {
  await buildAssets('fail');
  const faults = findFaults(await listBundledSources());
  if (faults.length > 0) throw new Error(`The phone bundle has faults:\n${faults.join('\n')}`);
  console.log('The phone bundles hold only app code and listed packages.');
}

void checkPhoneBundle();
