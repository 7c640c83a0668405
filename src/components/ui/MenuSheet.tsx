import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

const ROW_HEIGHT = 52;
/** The handle, the title and the padding. */
const FRAME_HEIGHT = 96;

/** The actions of one list item. Choosing one closes the sheet. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const chooseItem = ({ onPress }: MenuItem): void => {
    onClose();
    onPress();
  };
  return (
    <Sheet title={title} height={FRAME_HEIGHT + items.length * ROW_HEIGHT + insets.bottom} onClose={onClose}>
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        <Card isInset>
          {items.map((item) => (
            <Touchable
              key={item.label}
              aria-label={item.label}
              onPress={() => chooseItem(item)}
              style={styles.row}
            >
              <Icon name={item.icon} color={item.isDestructive ? 'error' : 'textSecondary'} />
              <Text variant="rowTitle" color={item.isDestructive ? 'error' : 'textPrimary'}>
                {item.label}
              </Text>
            </Touchable>
          ))}
        </Card>
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_PADDING, paddingTop: 8 },
  row: { gap: 12, minHeight: ROW_HEIGHT, paddingHorizontal: 16 },
});
