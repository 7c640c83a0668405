import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StorageUsage } from '../../lib/settings/storage-usage';
import { formatByteCount } from '../../lib/text/format';
import type { ColorToken } from '../../theme';
import { Card } from '../ui/Card';
import { StatusDot } from '../ui/StatusDot';
import { Text } from '../ui/Text';
import { createStylesHook, useTheme } from '../ui/theme-context';

export function StorageChart({ usage }: { usage: StorageUsage }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const categories: { label: string; color: ColorToken; byteCount: number }[] = [
    { label: 'Project files', color: 'accentFill', byteCount: usage.projectBytes },
    { label: 'Downloaded runtimes', color: 'info', byteCount: usage.runtimeBytes },
    { label: 'Caches', color: 'keyword', byteCount: usage.cacheBytes },
  ];
  const totalBytes = categories.reduce((sum, { byteCount }) => sum + byteCount, 0);

  return (
    <Card>
      <View style={styles.content}>
        <Text variant="heading">{formatByteCount(totalBytes)} used</Text>
        <View aria-hidden style={styles.bar}>
          {categories
            .filter(({ byteCount }) => byteCount > 0)
            .map(({ label, color, byteCount }) => (
              <View
                key={label}
                style={[styles.segment, { flexGrow: byteCount / totalBytes, backgroundColor: colors[color] }]}
              />
            ))}
        </View>
        {categories.map(({ label, color, byteCount }) => (
          <View key={label} accessible style={styles.legendRow}>
            <StatusDot color={color} />
            <Text style={styles.legendLabel}>{label}</Text>
            <Text variant="detail" color="textSecondary">
              {formatByteCount(byteCount)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { gap: 12, padding: 16 },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.surfaceRaised,
  },
  segment: { flexBasis: 4 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  legendLabel: { flex: 1 },
}));
