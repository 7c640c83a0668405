import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { EditorAction } from '../../protocol/editor';
import { RADIUS } from '../../theme';
import { useIsLargeText } from '../ui/font-scale';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';

const LINE_ACTIONS: { action: EditorAction; label: string; accessibilityLabel: string; icon: IconName }[] = [
  { action: 'toggleComment', label: 'Comment', accessibilityLabel: 'Toggle comment', icon: 'message-square' },
  { action: 'duplicateLine', label: 'Duplicate', accessibilityLabel: 'Duplicate line', icon: 'copy' },
  { action: 'moveLineUp', label: 'Up', accessibilityLabel: 'Move line up', icon: 'arrow-up' },
  { action: 'moveLineDown', label: 'Down', accessibilityLabel: 'Move line down', icon: 'arrow-down' },
  { action: 'outdent', label: 'Outdent', accessibilityLabel: 'Outdent', icon: 'chevrons-left' },
  { action: 'indent', label: 'Indent', accessibilityLabel: 'Indent', icon: 'chevrons-right' },
  { action: 'deleteLine', label: 'Delete', accessibilityLabel: 'Delete line', icon: 'delete' },
  { action: 'toggleAllFolds', label: 'Fold', accessibilityLabel: 'Fold or unfold all', icon: 'minimize-2' },
];

export function LineActionGrid({ onSelect }: { onSelect: (action: EditorAction) => void }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {LINE_ACTIONS.map(({ action, label, accessibilityLabel, icon }) => (
        <Touchable
          key={action}
          aria-label={accessibilityLabel}
          onPress={() => onSelect(action)}
          style={[styles.tile, isLargeText && styles.wideTile]}
        >
          <Icon name={icon} color="textPrimary" />
          <Text variant="secondary" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexBasis: '22%',
    flexGrow: 1,
    flexDirection: 'column',
    gap: 4,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
    backgroundColor: colors.background,
  },
  wideTile: { flexBasis: '45%' },
}));
