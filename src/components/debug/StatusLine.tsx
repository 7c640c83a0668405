import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorToken, MIN_TOUCH_SIZE } from '../../theme';
import { Bar } from '../ui/Bar';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

interface StatusLineProps {
  status: string;
  color: ColorToken;
  subject: string;
  /** Stays visible when `subject` is cut short. */
  suffix?: string;
  children?: ReactNode;
}

export function StatusLine({ status, color, subject, suffix, children }: StatusLineProps): ReactElement {
  return (
    <Bar style={styles.line}>
      <Tag label={status} color={color} />
      <View accessible style={styles.texts}>
        <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.subject}>
          {subject}
        </Text>
        {suffix ? (
          <Text variant="detail" color="textSecondary">
            · {suffix}
          </Text>
        ) : null}
      </View>
      {children}
    </Bar>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE, paddingLeft: 12 },
  texts: { flex: 1, flexDirection: 'row', gap: 8, paddingLeft: 8, paddingRight: 12 },
  subject: { flexShrink: 1 },
});
