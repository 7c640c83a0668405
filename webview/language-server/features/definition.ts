import type { SourceLocation } from '../../../src/protocol/language';
import { getShortName } from '../declarations/name-scope';
import type { SourceFile } from '../declarations/source-file';
import { isBuiltInPath } from '../index/project-paths';
import { findVariableOwner } from '../syntax/expressions';
import { getDeclaration, isMember } from '../types/declared-types';
import type { Workspace } from '../workspace';
import { getSymbolPath, type PhpSymbol } from './references/php-symbol';
import { getNameSpanAtCaret, resolveReference } from './references/resolve-reference';
import { TextPositions } from './text-positions';

/** Returns where the name at `offset` is declared. A symbol of PHP itself has no location. */
export async function findDefinitions(
  workspace: Workspace,
  file: SourceFile,
  offset: number,
): Promise<SourceLocation[]> {
  const word = getNameSpanAtCaret(file.text, offset);
  const reference = await workspace.analyze(file, (analysis) => resolveReference(analysis, word));
  const symbols = reference?.symbols.filter((symbol) => !isBuiltInPath(getSymbolPath(symbol))) ?? [];
  return Promise.all(
    symbols.map(async (symbol) => {
      const path = getSymbolPath(symbol);
      return locateName(path, await workspace.readText(path), {
        name: symbol.name,
        nameStart: getNameStart(file, symbol),
      });
    }),
  );
}

export function locateName(
  path: string,
  text: string,
  { name, nameStart }: { name: string; nameStart: number },
): SourceLocation {
  return {
    path,
    range: new TextPositions(text).toRange({ start: nameStart, end: nameStart + getShortName(name).length }),
  };
}

function getNameStart({ root }: SourceFile, symbol: PhpSymbol): number {
  if (symbol.kind === 'parameter') {
    return (
      getDeclaration(symbol.callable).parameters?.find(({ name }) => name === symbol.name)?.nameStart ?? 0
    );
  }
  if (symbol.kind !== 'variable') return (isMember(symbol) ? symbol.declaration : symbol).nameStart;

  const variableName = `$${symbol.name}`;
  const firstUse = (symbol.functionNode ?? root)
    .listDescendants()
    .find(
      (node) => node.text === variableName && findVariableOwner(node, variableName) === symbol.functionNode,
    );
  return (firstUse?.start ?? 0) + 1;
}
