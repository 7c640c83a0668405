import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../app/app-context';
import type { SlotProps } from '../editor/slots/slot-props';
import { runLanguageAction } from './language-actions';
import { OutlineSheet } from './OutlineSheet';
import { SymbolSheet } from './SymbolSheet';
import { UsagesSheet } from './UsagesSheet';

const SHEETS = { symbol: SymbolSheet, usages: UsagesSheet, outline: OutlineSheet };

export function LanguageOverlays({ workspace }: SlotProps): ReactElement | null {
  const { intelligence } = workspace;
  const { toasts } = useServices();
  const sheet = useStore(intelligence.store, (state) => state.sheet);
  useEffect(() => {
    intelligence.setActionListener(
      (action) => void runLanguageAction(intelligence, action).catch(toasts.showError),
    );
  }, [intelligence, toasts]);
  if (!sheet) return null;

  const SheetView = SHEETS[sheet.type];
  return (
    <SheetView workspace={workspace} caret={sheet.caret} onClose={() => intelligence.closeSheet(sheet)} />
  );
}
