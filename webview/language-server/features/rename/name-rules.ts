import type { RenameRefusal } from '../../../../src/protocol/language';
import type { SymbolGroup } from '../../declarations/declaration';
import { isBuiltInPath, isOwnPath } from '../../index/project-paths';
import { findParameter } from '../../syntax/expressions';
import { isIdentifier } from '../../syntax/identifiers';
import { MEMBER_KEYWORDS, STATEMENT_KEYWORDS, SUPERGLOBAL_NAMES, TYPE_KEYWORDS } from '../../syntax/keywords';
import { isMember } from '../../types/declared-types';
import { getQualifiedDisplayName, getSymbolPath, type PhpSymbol } from '../references/php-symbol';
import type { SearchTarget } from '../references/search-target';

const KEYWORDS = [...STATEMENT_KEYWORDS, ...MEMBER_KEYWORDS, 'callable', '__halt_compiler'].map((word) =>
  word.toLowerCase(),
);

/** Returns why `target` cannot have any other name. */
export function checkTarget(target: SearchTarget): RenameRefusal | undefined {
  const { group, name, symbol, symbols, missingSupertypeName } = target;
  if (!isIdentifier(name)) return { reason: 'noSymbol' };
  const external = symbols.find((other) => !isOwnPath(getSymbolPath(other)));
  if (external) {
    const reason = isBuiltInPath(getSymbolPath(external)) ? 'builtIn' : 'vendor';
    return {
      reason,
      name: getQualifiedDisplayName(external.kind === 'parameter' ? external.callable : external),
    };
  }
  const sourceMethodName = isMember(symbol) && symbol.declaration.sourceMethodName;
  if (sourceMethodName) return { reason: 'derivedName', name: sourceMethodName };
  if (missingSupertypeName) return { reason: 'missingSupertype', name: missingSupertypeName };
  const hasMeaningToPhp =
    ((group === 'method' || group === 'variable') && isReserved(group, name)) || isAssignedByPhp(symbol);
  return hasMeaningToPhp ? { reason: 'builtIn', name: getQualifiedDisplayName(symbol) } : undefined;
}

export function checkNewName(
  { group, name, symbols }: SearchTarget,
  newName: string,
): RenameRefusal | undefined {
  if (!isIdentifier(newName)) return { reason: 'invalidName', name: newName };
  if (newName === name) return { reason: 'unchangedName' };
  const isParameter = symbols.some(({ kind }) => kind === 'parameter');
  return isReserved(isParameter ? 'variable' : group, newName)
    ? { reason: 'reservedName', name: newName }
    : undefined;
}

function isAssignedByPhp(symbol: PhpSymbol): boolean {
  if (symbol.kind !== 'variable') return false;
  const { name, functionNode } = symbol;
  if (name === 'argv' || name === 'argc') return !functionNode;
  if (name === 'value')
    return functionNode?.type === 'property_hook' && !findParameter(functionNode, '$value');
  return name === 'http_response_header';
}

function isReserved(group: SymbolGroup, name: string): boolean {
  const lowerCaseName = name.toLowerCase();
  switch (group) {
    case 'class':
      return KEYWORDS.includes(lowerCaseName) || TYPE_KEYWORDS.includes(lowerCaseName);
    case 'function':
    case 'constant':
      return KEYWORDS.includes(lowerCaseName);
    case 'method':
      return name.startsWith('__');
    case 'classConstant':
      return lowerCaseName === 'class';
    case 'variable':
      return name === 'this' || SUPERGLOBAL_NAMES.includes(name);
    case 'property':
      return false;
  }
}
