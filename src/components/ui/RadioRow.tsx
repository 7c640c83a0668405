import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioRowProps {
  title: string;
  detail?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ title, detail, isSelected, onSelect }: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={detail ? `${title}, ${detail}` : title}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle'}
        color={isSelected ? 'accentText' : 'textTertiary'}
      />
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {detail ? (
          <Text variant="detail" color="textTertiary">
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, minHeight: 52, padding: 12 },
  texts: { flex: 1, gap: 2 },
});
