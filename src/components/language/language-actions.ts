import { router } from 'expo-router';
import type { CaretSnapshot, CodeIntelligence } from '../../lib/language/code-intelligence';
import type { Workspace } from '../../lib/workspace/workspace';
import type { LanguageAction } from '../../protocol/editor-language';
import { isPhpPath, type SymbolName } from '../../protocol/language';
import type { EditorMenuAction } from '../editor/slots/actions';

const isPhpFile = (_: Workspace, path: string): boolean => isPhpPath(path);

export const LANGUAGE_MENU_ACTIONS: EditorMenuAction[] = [
  {
    label: 'Symbol and quick fixes',
    icon: 'info',
    isAvailable: isPhpFile,
    run: ({ intelligence }) => intelligence.showSheet('symbol'),
  },
  {
    label: 'Outline',
    icon: 'list',
    isAvailable: isPhpFile,
    run: ({ intelligence }) => intelligence.showSheet('outline'),
  },
  {
    label: 'Go to symbol',
    icon: 'at-sign',
    run: ({ intelligence }) => runLanguageAction(intelligence, 'goToSymbol'),
  },
  {
    label: 'Undo last rename',
    icon: 'rotate-ccw',
    isAvailable: ({ intelligence }) => intelligence.store.getState().undoLastRename !== undefined,
    run: ({ intelligence }) => intelligence.undoRename(),
  },
];

export function openRenameScreen(
  intelligence: CodeIntelligence,
  caret: CaretSnapshot,
  symbol: SymbolName,
): void {
  intelligence.startRename(caret, symbol);
  router.push('/rename');
}

/** An action that finds nothing to act on opens the symbol sheet, which says why. */
export async function runLanguageAction(
  intelligence: CodeIntelligence,
  action: LanguageAction,
): Promise<void> {
  switch (action) {
    case 'showSymbol':
      return intelligence.showSheet('symbol');
    case 'findUsages':
      return intelligence.showSheet('usages');
    case 'goToSymbol':
      return router.push('/symbols');
    case 'goBack':
      return intelligence.jumps.goBack();
    case 'goForward':
      return intelligence.jumps.goForward();
    case 'goToDefinition': {
      const definition = (await intelligence.describeSymbol())?.definition;
      return definition ? intelligence.jumps.jumpTo(definition) : intelligence.showSheet('symbol');
    }
    case 'rename': {
      const caret = intelligence.getCaret();
      const symbol = await intelligence.describeSymbol(caret);
      return caret && symbol
        ? openRenameScreen(intelligence, caret, symbol)
        : intelligence.showSheet('symbol');
    }
  }
}
