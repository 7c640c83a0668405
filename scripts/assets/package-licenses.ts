import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { PackageLicense } from '../../src/protocol/assets';
import { REPOSITORY_DIRECTORY } from './locations';
import { getPhpPackagePath, listPhpPackages } from './php-packages';

interface PackageManifest {
  name: string;
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
}

/**
 * Expo and React Native list their build tools as dependencies, and none of those ships.
 * `scripts/check-phone-bundle.ts` fails when the phone bundle holds a package that is left out here.
 */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(config|config-plugins|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist|prebuild-config|schema-utils)$/,
  /^@php-wasm\/universal$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@(testing-library|types)\//,
  /^(babel-|hermes-compiler$|metro-source-map$|commander$|yargs$)/,
];
/** A few runtime files of these tools ship, but none of their dependencies. */
const PARTLY_SHIPPED_PACKAGES = ['@expo/cli'];
/** A line break inside a paragraph, which would leave ragged lines on a narrow screen. */
const HARD_LINE_BREAK = /(?<=\S) *\n *(?=[^\s*-])/g;

const CA_BUNDLE_LICENSE: PackageLicense = {
  name: 'Mozilla CA certificates',
  version: `from Node.js ${process.versions.node}`,
  license: 'MPL-2.0',
  text: 'This list is subject to the terms of the Mozilla Public License, version 2.0: https://mozilla.org/MPL/2.0/',
};

/** Returns the licence of every npm package and PHP package in a build, sorted by name. */
export function collectPackageLicenses(): PackageLicense[] {
  const packageDirectories = new Set([REPOSITORY_DIRECTORY]);
  const licenses = new Map([[CA_BUNDLE_LICENSE.name, CA_BUNDLE_LICENSE]]);

  for (const directory of packageDirectories) {
    const manifest = JSON.parse(
      readFileSync(path.join(directory, 'package.json'), 'utf8'),
    ) as PackageManifest;
    const { name, version, license = 'See text', dependencies = {} } = manifest;
    if (directory !== REPOSITORY_DIRECTORY) {
      licenses.set(`${name}@${version}`, { name, version, license, text: readLicenseText(directory) });
    }
    if (PARTLY_SHIPPED_PACKAGES.includes(name)) continue;
    for (const dependencyName of Object.keys(dependencies)) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(dependencyName))) continue;
      packageDirectories.add(findPackageDirectory(dependencyName, directory));
    }
  }
  for (const { name, version, license } of listPhpPackages()) {
    const text = readLicenseText(getPhpPackagePath(name));
    licenses.set(name, { name, version: version.replace(/^v/, ''), license: license.join(' OR '), text });
  }
  return [...licenses.values()].sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

function findPackageDirectory(packageName: string, startDirectory: string): string {
  const candidate = path.join(startDirectory, 'node_modules', packageName);
  if (existsSync(candidate)) return candidate;
  if (startDirectory === REPOSITORY_DIRECTORY) throw new Error(`Package ${packageName} is not installed`);
  return findPackageDirectory(packageName, path.dirname(startDirectory));
}

function readLicenseText(packageDirectory: string): string {
  return readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
    .map((entry) => readFileSync(path.join(packageDirectory, entry.name), 'utf8').trim())
    .join('\n\n')
    .replaceAll('\r', '')
    .replace(HARD_LINE_BREAK, ' ');
}
