import { getNameKey } from '../../declarations/declaration';
import { findImport, getNamespace, joinName } from '../../declarations/name-scope';
import type { FileAnalysis } from '../../inference/file-analysis';
import { findVariableOwner } from '../../syntax/expressions';
import { findWords } from '../../syntax/identifiers';
import { IMPORT_TYPES } from '../../syntax/node-types';
import { containsOffset, type SyntaxNode, type TextSpan } from '../../syntax/syntax-node';
import { isMember } from '../../types/declared-types';
import type { Match } from '../references/file-matches';
import { getQualifiedDisplayName, type PhpSymbol } from '../references/php-symbol';
import { findMembersInHierarchy } from '../references/related-symbols';
import { isTargetSymbol, type SearchTarget } from '../references/search-target';

// Each function returns the name of what `newName` would collide with, or undefined.

export function findDeclarationCollision(
  analysis: FileAnalysis,
  target: SearchTarget,
  newName: string,
): string | undefined {
  const { group, symbol, symbols } = target;
  const candidates: (PhpSymbol | undefined)[] = symbols
    .filter(isMember)
    .flatMap((member) => findMembersInHierarchy(analysis.hierarchy, member, newName));
  if (group === 'class' || group === 'function' || group === 'constant') {
    const qualifiedName = joinName(getNamespace(symbol.name), newName);
    // A namespaced function or constant would hide the global one from its whole namespace.
    candidates.push(
      analysis.symbols.findDeclaration(group, group === 'class' ? [qualifiedName] : [qualifiedName, newName]),
    );
  }
  const existing = candidates.find((other) => other && !isTargetSymbol(target, other));
  return existing && getQualifiedDisplayName(existing);
}

/** Checks what `newName` already means at the `matches` of one file. */
export function findUseCollision(
  analysis: FileAnalysis,
  target: SearchTarget,
  matches: Match[],
  newName: string,
): string | undefined {
  const { group, name } = target;
  if (getNameKey(group, name) === getNameKey(group, newName)) return undefined;
  if (group !== 'class' && group !== 'function' && group !== 'constant') {
    return (
      findVariableCollision(analysis, matches, newName) ?? findUndeclaredProperty(analysis, target, newName)
    );
  }
  const boundMatches = matches.filter(({ start }) => isBoundByImport(analysis, start));
  const existingName = boundMatches
    .map(({ start }) => analysis.getNameScope(start))
    .map(
      (scope) =>
        (findImport(scope, group, newName) ?? analysis.symbols.resolveName(scope, group, newName))?.name,
    )
    .find(Boolean);
  return existingName ?? (group === 'class' ? findCapturedName(analysis, boundMatches, newName) : undefined);
}

/** After `use App\Node`, a name such as `Node\Leaf` would resolve through that import. */
function findCapturedName(
  { file: { text, root } }: FileAnalysis,
  matches: Match[],
  newName: string,
): string | undefined {
  if (!matches.some(({ start }) => root.getNodeAt(start).findAncestor(IMPORT_TYPES))) return undefined;
  return findWords(text, [newName])
    .filter(({ start }) => text[start - 1] !== '\\')
    .map(({ start }) => root.getNodeAt(start))
    .find((node) => node.type === 'qualified_name' && !node.findAncestor(IMPORT_TYPES))?.text;
}

/** Whether the name at `offset` is unqualified, or is the import that binds such names. */
function isBoundByImport({ file }: FileAnalysis, offset: number): boolean {
  const node = file.root.getNodeAt(offset);
  return node.parent?.type === 'namespace_use_clause'
    ? !node.parent.getField('alias')
    : file.text[offset - 1] !== '\\';
}

function findVariableCollision(
  { file }: FileAnalysis,
  matches: Match[],
  newName: string,
): string | undefined {
  const listVariables = (spans: TextSpan[]): SyntaxNode[] =>
    spans.map(({ start }) => file.root.getNodeAt(start)).filter(isVariable);
  const variables = listVariables(matches);
  return listVariables(findWords(file.text, [newName])).find(
    (other) => other.text === `$${newName}` && variables.some((variable) => wouldMerge(variable, other)),
  )?.text;
}

/** The names of declared and static properties have the node type of a variable. */
function isVariable({ type, field, parent }: SyntaxNode): boolean {
  const isPropertyName = field === 'name' && /^(property_element|scoped_property)/.test(parent?.type ?? '');
  return type === 'variable_name' && !isPropertyName;
}

/** Whether two variables would become one if they had the same name, or one would hide the other in a closure. */
function wouldMerge(first: SyntaxNode, second: SyntaxNode): boolean {
  const firstOwner = findVariableOwner(first, first.text);
  const secondOwner = findVariableOwner(second, second.text);
  const isFirstInner = (firstOwner?.start ?? -1) > (secondOwner?.start ?? -1);
  const [innerOwner, outerVariable] = isFirstInner ? [firstOwner, second] : [secondOwner, first];
  return (
    firstOwner === secondOwner ||
    (innerOwner !== undefined && containsOffset(innerOwner, outerVariable.start))
  );
}

/** A class can also create a property by assigning it. */
function findUndeclaredProperty(
  { file }: FileAnalysis,
  { symbols }: SearchTarget,
  newName: string,
): string | undefined {
  const owners = symbols
    .filter(isMember)
    .filter(({ kind, owner }) => kind === 'property' && owner.path === file.path);
  const isAssigned = findWords(file.text, [newName])
    .filter(({ start }) => owners.some(({ owner }) => containsOffset(owner, start)))
    .some(({ start }) => file.root.getNodeAt(start).parent?.text === `$this->${newName}`);
  return isAssigned ? `$this->${newName}` : undefined;
}
