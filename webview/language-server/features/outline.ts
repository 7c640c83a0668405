import type { OutlineSymbol } from '../../../src/protocol/language';
import {
  ANONYMOUS_CLASS_PREFIX,
  type GlobalDeclaration,
  isClassDeclaration,
  type MemberDeclaration,
} from '../declarations/declaration';
import type { SourceFile } from '../declarations/source-file';
import { getDisplayName } from './references/php-symbol';
import { TextPositions } from './text-positions';

export function getOutline({ text, declarations }: SourceFile): OutlineSymbol[] {
  const positions = new TextPositions(text);
  const createSymbol = (declaration: GlobalDeclaration | MemberDeclaration): OutlineSymbol => {
    const { kind, nameStart, docStart, start, end, type = '' } = declaration;
    const name = getDisplayName(declaration);
    return {
      kind,
      name,
      detail: type,
      range: positions.toRange({ start: docStart ?? start, end }),
      selectionRange: positions.toRange({ start: nameStart, end: nameStart + name.replace('$', '').length }),
      children: isClassDeclaration(declaration) ? declaration.members.map(createSymbol) : [],
    };
  };
  return declarations.filter(({ name }) => !name.startsWith(ANONYMOUS_CLASS_PREFIX)).map(createSymbol);
}
