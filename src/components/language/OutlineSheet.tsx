import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Sheet } from '../ui/Sheet';
import { OutlineView } from './OutlineView';
import type { LanguageSheetProps } from './sheet-props';

export function OutlineSheet({ workspace, onClose }: LanguageSheetProps): ReactElement {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <Sheet title="Outline" height="60%" onClose={onClose}>
      <OutlineView workspace={workspace} onJump={onClose} renderScrollComponent={renderScrollComponent} />
    </Sheet>
  );
}
