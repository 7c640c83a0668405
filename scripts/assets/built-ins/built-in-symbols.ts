import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  type GlobalDeclaration,
  isClassDeclaration,
} from '../../../webview/language-server/declarations/declaration';
import { getNamespace, type NameScope } from '../../../webview/language-server/declarations/name-scope';
import {
  createIndexEntry,
  encodeEntries,
  ENTRY_FORMAT_VERSION,
} from '../../../webview/language-server/index/index-entry';
import { BUILT_IN_PATH_PREFIX } from '../../../webview/language-server/index/project-paths';
import { listFiles } from '../list-files';
import { getPackagePath } from '../locations';
import { arePhpPackagesInstalled } from '../php-packages';
import { findRuntimeFile } from '../php-runtime';
import { writeAtomically } from '../write-atomically';
import { runPhpInNode } from './node-php';
import { addStubDocs, STUBS_DIRECTORY } from './stub-docs';

const GLOBAL_SCOPE: NameScope = { namespace: '', imports: [] };

/** Returns the index entries of the classes, functions and constants of PHP `version`. The result is cached. */
export async function buildBuiltInSymbols(version: string): Promise<Buffer> {
  const cachePath = getPackagePath('.cache', 'howdah', `built-ins-${hashInputs(version)}.gz`);
  if (!existsSync(cachePath)) {
    const groups = reflectSymbols(version);
    await addStubDocs(Object.values(groups).flat());
    const entries = Object.entries(groups).map(([name, declarations]) =>
      createIndexEntry(
        { path: BUILT_IN_PATH_PREFIX + name, text: '', declarations: declarations.map(addScope) },
        '',
      ),
    );
    mkdirSync(path.dirname(cachePath), { recursive: true });
    writeAtomically(cachePath, await encodeEntries(entries));
  }
  return readFileSync(cachePath);
}

function reflectSymbols(version: string): Record<string, GlobalDeclaration[]> {
  const { status, stdout, stderr } = runPhpInNode(
    version,
    [],
    readFileSync(path.join(__dirname, 'reflect.php'), 'utf8'),
  );
  if (status !== 0)
    throw new Error(`reflect.php exited with status ${status} on PHP ${version}: ${stdout}${stderr}`);
  return JSON.parse(stdout) as Record<string, GlobalDeclaration[]>;
}

/** The PHPDoc of a class names other classes relative to its namespace. */
function addScope(declaration: GlobalDeclaration): GlobalDeclaration {
  const scope = isClassDeclaration(declaration)
    ? { namespace: getNamespace(declaration.name), imports: [] }
    : GLOBAL_SCOPE;
  return { ...declaration, scope };
}

function hashInputs(version: string): string {
  // The path of the stubs holds the hash of their pinned version.
  const hash = createHash('sha256').update(
    `${ENTRY_FORMAT_VERSION}${arePhpPackagesInstalled() && STUBS_DIRECTORY}`,
  );
  for (const filePath of [findRuntimeFile(version, 'js'), ...listFiles(__dirname)])
    hash.update(readFileSync(filePath));
  return hash.digest('hex');
}
