import {
  ANONYMOUS_CLASS_PREFIX,
  type GlobalDeclaration,
  GROUP_BY_KIND,
  isClassDeclaration,
} from '../../declarations/declaration';
import { getNamespace, getShortName, resolveClassName } from '../../declarations/name-scope';
import type { IndexedSymbol } from '../../index/index-entry';
import { isBuiltInPath, isOwnPath } from '../../index/project-paths';
import type { FileAnalysis } from '../../inference/file-analysis';
import { getSummary } from '../../phpdoc/doc-text';
import { IMPORT_TYPES } from '../../syntax/node-types';
import { getDocumentation } from '../documentation';
import { type NameSpelling, spellName } from '../imports';
import { createNameMatcher } from '../name-matcher';
import { type Candidate, type CompletionDetails, getSymbolDetails, isDeprecated } from './candidate';
import type { Caret } from './caret';

export type GlobalKind = GlobalDeclaration['kind'];

const RELEVANCE = { imported: 4, sameNamespace: 2, ownCode: 2, builtIn: 1 };

/** Lists the classes, functions and constants of `kinds`. Each is imported on completion when it needs to be. */
export function listGlobalCandidates(
  analysis: FileAnalysis,
  caret: Caret,
  kinds: readonly GlobalKind[],
): Candidate[] {
  const scope = analysis.getNameScope(caret.offset);
  const isImport = caret.node.findAncestor(IMPORT_TYPES) !== undefined;
  const aliases = new Map(scope.imports.map(({ name, alias }) => [name, alias]));
  const typedNamespace = getTypedNamespace(analysis, caret, isImport);
  const matchName = createNameMatcher(caret.prefix);

  const candidates: Candidate[] = [];
  for (const { path, symbols } of analysis.symbols.index.listEntries()) {
    for (const symbol of symbols) {
      const { kind, name } = symbol;
      if (!kinds.includes(kind) || !name.startsWith(typedNamespace ?? '')) continue;
      const label = (typedNamespace === undefined && aliases.get(name)) || getShortName(name);
      if (matchName(label) === 0 || label === ANONYMOUS_CLASS_PREFIX) continue;

      const relevance =
        (aliases.has(name) ? RELEVANCE.imported : 0) +
        (isOwnPath(path)
          ? RELEVANCE.ownCode + (getNamespace(name) === scope.namespace ? RELEVANCE.sameNamespace : 0)
          : 0) +
        (isBuiltInPath(path) ? RELEVANCE.builtIn : 0);
      const getSpelling = (): NameSpelling =>
        typedNamespace === undefined
          ? spellName(analysis, caret.offset, GROUP_BY_KIND[kind], name)
          : { text: name.slice(typedNamespace.length) };
      candidates.push({
        kind,
        label,
        relevance,
        getDetails: () => getGlobalDetails(analysis, symbol, getSpelling()),
      });
    }
  }
  return candidates;
}

/** Returns the qualified prefix that a name must have, or undefined when the user is typing an unqualified name. */
function getTypedNamespace(
  analysis: FileAnalysis,
  { node, qualifier, offset }: Caret,
  isImport: boolean,
): string | undefined {
  if (!isImport)
    return qualifier === '' ? undefined : resolveClassName(analysis.getNameScope(offset), qualifier);
  const groupPrefix = node.findAncestor(IMPORT_TYPES)?.findChild('namespace_name')?.text;
  return `${groupPrefix ? `${groupPrefix}\\` : ''}${qualifier}`.replace(/^\\/, '');
}

function getGlobalDetails(
  { hierarchy, symbols }: FileAnalysis,
  { kind, name }: IndexedSymbol,
  spelling: NameSpelling,
): CompletionDetails {
  const declaration = symbols.findDeclaration(GROUP_BY_KIND[kind], [name]);
  const insertion = { insertText: spelling.text, importEdit: spelling.importEdit };
  if (!declaration) return insertion;
  if (!isClassDeclaration(declaration)) return { ...getSymbolDetails(hierarchy, declaration), ...insertion };
  const summary = getSummary(getDocumentation(hierarchy, declaration).description);
  return { detail: getNamespace(name), summary, isDeprecated: isDeprecated(declaration), ...insertion };
}
