import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionList, type MenuItem } from './ActionList';
import { Sheet } from './Sheet';
import { SheetBody } from './SheetBody';

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

const ROW_HEIGHT = 53;
/** The handle, the title and the padding. */
const FRAME_HEIGHT = 96;

/** The actions of one list item. Choosing one closes the sheet. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const runAction = (action: MenuItem): void => {
    onClose();
    action.onPress();
  };
  return (
    <Sheet title={title} height={FRAME_HEIGHT + items.length * ROW_HEIGHT + insets.bottom} onClose={onClose}>
      <SheetBody>
        <ActionList actions={items} onSelect={runAction} />
      </SheetBody>
    </Sheet>
  );
}
