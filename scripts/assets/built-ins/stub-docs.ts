import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  getNameKey,
  type GlobalDeclaration,
  isClassDeclaration,
  type MemberDeclaration,
} from '../../../webview/language-server/declarations/declaration';
import { createSourceFile } from '../../../webview/language-server/declarations/source-file';
import { arePhpPackagesInstalled, getPhpPackagePath } from '../php-packages';
import { loadParser } from './load-parser';

type AnyDeclaration = GlobalDeclaration | MemberDeclaration;

export const STUBS_DIRECTORY = getPhpPackagePath('jetbrains/phpstorm-stubs');
const GENERIC_TYPES_PATH = path.join(__dirname, 'generic-types.php');

const BLOCK_ELEMENT_PATTERN =
  /<\/?(p|br|ul|ol|li|table|thead|tbody|tr|div|pre|dl|dt|dd|blockquote|h\d)\b[^<>]*>/g;
const INLINE_ELEMENT_PATTERN = /<\/?(a|b|i|u|em|strong|code|span|td|th|tt|var|sup|caption|samp)\b[^<>]*>/g;
/** The stubs describe every PHP version at once. Whether this one deprecates a symbol comes from Reflection. */
const DROPPED_TEXT_PATTERN = /^[ \t]*\* @(deprecated|removed|meta)\b.*\n|\[optional\]/gm;
const CHARACTERS_BY_ENTITY: Record<string, string> = {
  lt: '<',
  gt: '>',
  amp: '&',
  quot: '"',
  nbsp: ' ',
  '#039': "'",
};

/** Adds the PHPDoc of phpstorm-stubs, when that is installed, and of `generic-types.php` to `declarations`. */
export async function addStubDocs(declarations: GlobalDeclaration[]): Promise<void> {
  const parser = await loadParser();
  const declarationsByKey = indexDeclarations(declarations);
  const stubPaths = arePhpPackagesInstalled() ? findStubPaths(declarations) : [];

  for (const filePaths of [stubPaths, [GENERIC_TYPES_PATH]]) {
    const stubs = filePaths.flatMap(
      (filePath) =>
        createSourceFile(filePath, parser.parseDeclarations(readFileSync(filePath, 'utf8'))).declarations,
    );
    for (const [key, stub] of indexDeclarations(stubs)) {
      const declaration = declarationsByKey.get(key);
      if (declaration && stub.doc) declaration.doc = joinDocs(convertHtmlToText(stub.doc), declaration.doc);
      if (declaration) addVirtualProperties(declaration, stub);
    }
  }
}

/** Reflection does not see the properties of classes such as `DateInterval`. */
function addVirtualProperties(declaration: AnyDeclaration, stub: AnyDeclaration): void {
  if (!isClassDeclaration(declaration) || !isClassDeclaration(stub)) return;
  const isProperty = ({ kind }: MemberDeclaration): boolean => kind === 'property';
  if (declaration.members.some(isProperty)) return;
  for (const property of stub.members.filter(isProperty)) {
    declaration.members.push({ ...property, doc: property.doc && convertHtmlToText(property.doc) });
  }
}

function findStubPaths(declarations: GlobalDeclaration[]): string[] {
  const map = readFileSync(path.join(STUBS_DIRECTORY, 'PhpStormStubsMap.php'), 'utf8').replaceAll(
    '\\\\',
    '\\',
  );
  const pathsByName = new Map(
    [...map.matchAll(/'(.+)' => '(.+)'/g)].map(([, name, stubPath]) => [name, stubPath]),
  );
  const stubPaths = new Set(declarations.flatMap(({ name }) => pathsByName.get(name) ?? []));
  return [...stubPaths].map((stubPath) => path.join(STUBS_DIRECTORY, stubPath));
}

/** Returns `declarations` and their members, each under a key that does not depend on its file. */
function indexDeclarations(declarations: GlobalDeclaration[]): Map<string, AnyDeclaration> {
  const declarationsByKey = new Map<string, AnyDeclaration>();
  for (const declaration of declarations) {
    const key = getNameKey(declaration.kind, declaration.name);
    declarationsByKey.set(key, declaration);
    for (const member of isClassDeclaration(declaration) ? declaration.members : []) {
      declarationsByKey.set(`${key}/${getNameKey(member.kind, member.name)}`, member);
    }
  }
  return declarationsByKey;
}

function convertHtmlToText(doc: string): string {
  return doc
    .replace(DROPPED_TEXT_PATTERN, '')
    .replace(BLOCK_ELEMENT_PATTERN, '\n')
    .replace(INLINE_ELEMENT_PATTERN, '')
    .replace(/&(#?\w+);/g, (entity, name: string) => CHARACTERS_BY_ENTITY[name] ?? entity);
}

/** At most one of the comments has a description, which must stay ahead of every tag. */
function joinDocs(doc: string, otherDoc: string = '/** */'): string {
  const bodies = [doc, otherDoc].map((comment) => comment.slice('/**'.length, -'*/'.length));
  const startsWithTag = /^[\s*]*@/.test(bodies[0] ?? '');
  return `/**${(startsWithTag ? bodies.reverse() : bodies).join('\n')}*/`;
}
