import { getBaseName, isVolumePath, resolvePath, toVolumePath } from '../../protocol/paths';
import { readOptionalText } from '../files/read-optional-text';
import type { Volume } from '../files/volume';

export const MANIFEST_FILE = 'composer.json';
export const LOCK_FILE = 'composer.lock';
/** Ends the path of the file that Composer writes after it has installed a package. */
export const INSTALLED_FILE_SUFFIX = '/composer/installed.json';
export const MAX_MANIFEST_BYTES = 16 * 1024 * 1024;

export interface ComposerScript {
  name: string;
  /** Its description, or else its commands. */
  summary: string;
}

export interface ComposerPackage {
  name: string;
  /** Absent when the package is required but not installed. */
  version?: string;
  /** Present when composer.json itself requires the package. */
  constraint?: string;
  isDev: boolean;
}

export interface ComposerProject {
  manifestStatus: 'parsed' | 'malformed' | 'missing';
  scripts: ComposerScript[];
  /** The direct requirements come first. */
  packages: ComposerPackage[];
  /** The directories of `autoload.psr-4`, relative to the project root. */
  autoloadPaths: string[];
}

export interface InstalledPackage extends ComposerPackage {
  /** A volume path. Absent for a metapackage. */
  directory?: string;
  /** The volume paths of its scripts in vendor/bin. */
  binaryPaths: string[];
}

type JsonObject = Record<string, unknown>;

/** Composer runs these scripts itself, and `run-script` refuses most of them. */
const EVENT_NAME_PATTERN =
  /^((pre|post)-(.+-cmd|autoload-dump|(root-)?package-.+|file-download|operations-exec|command-run|pool-create)|init|command)$/;

export function readManifestText(volume: Volume): Promise<string | undefined> {
  return readOptionalText(volume, toVolumePath(MANIFEST_FILE), MAX_MANIFEST_BYTES);
}

/** Tolerates any content: reporting what is wrong with composer.json is the job of `findManifestErrors`. */
export async function readComposerProject(volume: Volume): Promise<ComposerProject> {
  const manifestText = await readManifestText(volume);
  const manifest = parseObject(manifestText);
  if (!manifest) {
    const manifestStatus = manifestText === undefined ? 'missing' : 'malformed';
    return { manifestStatus, scripts: [], packages: [], autoloadPaths: [] };
  }

  const installedPackages = await readInstalledPackages(volume, toVolumePath(getVendorPath(manifestText)));
  return {
    manifestStatus: 'parsed',
    scripts: listScripts(manifest),
    packages: listPackages(manifest, installedPackages),
    autoloadPaths: listProjectPaths(Object.values(toObject(toObject(manifest.autoload)['psr-4'])).flat()),
  };
}

/** As for Composer, a package of installed.json whose directory is missing is not installed. */
export async function readInstalledPackages(volume: Volume, vendorPath: string): Promise<InstalledPackage[]> {
  const installed = parseObject(
    await readOptionalText(volume, vendorPath + INSTALLED_FILE_SUFFIX, MAX_MANIFEST_BYTES),
  );
  const entries = Array.isArray(installed?.packages) ? installed.packages.map(toObject) : [];
  const devNames = toStrings(installed?.['dev-package-names']);
  const packages: InstalledPackage[] = [];
  for (const entry of entries) {
    const [installPath] = toStrings(entry['install-path']);
    const directory = installPath && resolvePath(`${vendorPath}/composer`, installPath);
    if (directory && !(isVolumePath(directory) && (await volume.getStatus(directory)))) continue;
    const name = String(entry.name);
    const version = String(entry.version).replace(/^v(?=\d)/, '');
    const binaryPaths = toStrings(entry.bin).map((path) => `${vendorPath}/bin/${getBaseName(path)}`);
    packages.push({ name, version, isDev: devNames.includes(name), directory, binaryPaths });
  }
  return packages;
}

/** Returns the vendor directory, relative to that of the manifest. */
export function getVendorPath(manifestText: string | undefined): string {
  return listProjectPaths([toObject(parseObject(manifestText)?.config)['vendor-dir']])[0] || 'vendor';
}

function listScripts(manifest: JsonObject): ComposerScript[] {
  const descriptions = new Map(Object.entries(toObject(manifest['scripts-descriptions'])));
  return Object.entries(toObject(manifest.scripts))
    .filter(([name]) => !EVENT_NAME_PATTERN.test(name))
    .map(([name, commands]) => ({
      name,
      summary: toStrings(descriptions.get(name) ?? commands).join(' && '),
    }));
}

function listPackages(manifest: JsonObject, installedPackages: InstalledPackage[]): ComposerPackage[] {
  const installedByName = new Map(installedPackages.map((installed) => [installed.name, installed]));
  const requirements = toObject(manifest.require);
  const constraints = new Map(Object.entries({ ...requirements, ...toObject(manifest['require-dev']) }));

  // A name without a slash is PHP or an extension.
  const names = [...new Set([...constraints.keys(), ...installedByName.keys()])].filter((name) =>
    name.includes('/'),
  );
  return names.map((name) => ({
    name,
    version: installedByName.get(name)?.version,
    constraint: toStrings(constraints.get(name))[0],
    isDev: constraints.has(name) ? !(name in requirements) : installedByName.get(name)?.isDev === true,
  }));
}

/** Normalises relative paths, and drops those that leave the project. */
function listProjectPaths(values: unknown[]): string[] {
  return toStrings(values)
    .filter((path) => !path.startsWith('/') && !path.split('/').includes('..'))
    .map((path) =>
      path
        .split('/')
        .filter((segment) => segment !== '' && segment !== '.')
        .join('/'),
    );
}

function parseObject(json: string | undefined): JsonObject | undefined {
  try {
    return json === undefined ? undefined : toObject(JSON.parse(json));
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

function toStrings(value: unknown): string[] {
  return [value].flat().filter((element) => typeof element === 'string');
}
