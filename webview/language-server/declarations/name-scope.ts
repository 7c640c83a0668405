import { NAME_TYPES } from '../syntax/node-types';
import type { SyntaxNode } from '../syntax/syntax-node';
import { ANONYMOUS_CLASS_PREFIX, getNameKey, type GlobalGroup } from './declaration';

export interface Import {
  group: GlobalGroup;
  name: string;
  alias: string;
}

/** What a name in one namespace block of a file is resolved against. */
export interface NameScope {
  namespace: string;
  imports: Import[];
}

export function getShortName(name: string): string {
  return name.startsWith(ANONYMOUS_CLASS_PREFIX)
    ? ANONYMOUS_CLASS_PREFIX
    : name.slice(name.lastIndexOf('\\') + 1);
}

export function getNamespace(name: string): string {
  return name.slice(0, Math.max(0, name.lastIndexOf('\\')));
}

export function joinName(namespace: string, name: string): string {
  return namespace === '' ? name : `${namespace}\\${name}`;
}

export function findImport(scope: NameScope, group: GlobalGroup, alias: string): Import | undefined {
  const key = getNameKey(group, alias);
  return scope.imports.find(
    (candidate) =>
      candidate.alias.length === alias.length && getNameKey(candidate.group, candidate.alias) === key,
  );
}

export function resolveClassName(scope: NameScope, text: string): string {
  if (text.startsWith('\\')) return text.slice(1);
  const [firstSegment = '', ...otherSegments] = text.split('\\');
  if (firstSegment.toLowerCase() === 'namespace') return joinName(scope.namespace, otherSegments.join('\\'));
  const importedName = findImport(scope, 'class', firstSegment)?.name;
  return importedName ? [importedName, ...otherSegments].join('\\') : joinName(scope.namespace, text);
}

/** Returns the qualified names that PHP tries for `text`, in its order. */
export function listCandidateNames(scope: NameScope, group: GlobalGroup, text: string): string[] {
  if (group === 'class' || text.includes('\\')) return [resolveClassName(scope, text)];
  const importedName = findImport(scope, group, text)?.name;
  return importedName ? [importedName] : [joinName(scope.namespace, text), text];
}

/** `statement` is a `namespace_use_declaration`. */
export function listImportClauses(statement: SyntaxNode): SyntaxNode[] {
  return (statement.getField('body') ?? statement).filterChildren('namespace_use_clause');
}

export function readImport(clause: SyntaxNode): Import {
  const isGrouped = clause.parent?.type === 'namespace_use_group';
  const statement = isGrouped ? clause.parent.parent : clause.parent;
  // In `use function a, b;` the grammar gives the keyword to the first clause.
  const keywordOwner = isGrouped ? statement : statement?.findChild('namespace_use_clause');
  const keyword = (clause.getField('type') ?? keywordOwner?.getField('type'))?.type;
  const group = keyword === 'function' ? 'function' : keyword === 'const' ? 'constant' : 'class';

  const prefix = statement?.findChild('namespace_name')?.text ?? '';
  const suffix = clause.children.find((child) => NAME_TYPES.has(child.type))?.text ?? '';
  const name = joinName(prefix, suffix).replace(/^\\/, '');
  return { group, name, alias: clause.getField('alias')?.text ?? getShortName(name) };
}
