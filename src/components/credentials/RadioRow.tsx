import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface RadioRowProps {
  title: string;
  detail?: string;
  isChecked: boolean;
  onPress: () => void;
  action?: ReactNode;
}

export function RadioRow({ title, detail, isChecked, onPress, action }: RadioRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isChecked}
        aria-label={detail ? `${title}, ${detail}` : title}
        onPress={onPress}
        style={styles.radio}
      >
        <Icon
          name={isChecked ? 'check-circle' : 'circle'}
          color={isChecked ? 'accentText' : 'textTertiary'}
        />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={1}>
            {title}
          </Text>
          {detail ? (
            <Text variant="detail" color="textTertiary" numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
  radio: { flex: 1, gap: 12, minHeight: 48, paddingHorizontal: 12, paddingVertical: 8 },
  texts: { flex: 1, gap: 2 },
});
