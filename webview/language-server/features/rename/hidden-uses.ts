import type { RenameEdit } from '../../../../src/protocol/language';
import { isClassDeclaration } from '../../declarations/declaration';
import type { SymbolIndex } from '../../index/symbol-index';
import { isMember } from '../../types/declared-types';
import { hasModifier } from '../../types/members';
import { isMagicMember } from '../references/php-symbol';
import type { SearchTarget } from '../references/search-target';

const FRAMEWORK_CLASSES = ['Illuminate\\Foundation\\Application', 'Symfony\\Component\\HttpKernel\\Kernel'];

/**
 * Returns a warning at the declaration when code outside `edits` probably depends on the name. That is so for a magic
 * member, and for a symbol that an application declares but never uses, as a job does `handle()`.
 */
export function listHiddenUseWarnings(
  index: SymbolIndex,
  { symbol }: SearchTarget,
  edits: RenameEdit[],
): RenameEdit[] {
  const isVisible = isClassDeclaration(symbol) || (isMember(symbol) && !hasModifier(symbol, 'private'));
  const hasFramework = FRAMEWORK_CLASSES.some((name) => index.findDeclaration('class', name));
  const hasHiddenUse = isMagicMember(symbol) || (isVisible && hasFramework && !edits.some(isApplicationUse));
  const declaration = edits.find(({ isDeclaration }) => isDeclaration);
  return hasHiddenUse && declaration
    ? [{ ...declaration, newText: undefined, unprovenReason: 'hiddenUse' }]
    : [];
}

function isApplicationUse({ path, isDeclaration, unprovenReason }: RenameEdit): boolean {
  return !isDeclaration && !path.startsWith('tests/') && (!unprovenReason || unprovenReason === 'convention');
}
