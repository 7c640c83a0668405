import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from './font-scale';

/** Buttons of equal width side by side, or one under another when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.buttons, !isLargeText && styles.row]}>
      {Children.map(children, (button) => (
        <View style={!isLargeText && styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8 }, row: { flexDirection: 'row' }, cell: { flex: 1 } });
