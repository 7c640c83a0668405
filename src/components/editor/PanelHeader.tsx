import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../theme';
import { Bar } from '../ui/Bar';
import { Text } from '../ui/Text';

/** The heading of a panel beside the code. Its children are icon buttons. */
export function PanelHeader({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Bar style={styles.header}>
      <Text variant="label" color="textTertiary" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </Bar>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SCREEN_PADDING,
  },
  title: { flex: 1 },
});
