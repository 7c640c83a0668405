import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A card's row of text that must be read exactly, such as a fingerprint. */
export function LabeledCode({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="label" color="textTertiary">
        {label}
      </Text>
      <Text variant="code" selectable>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 4, padding: 12 } });
