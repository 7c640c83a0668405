import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DatabaseConnection } from '../../lib/databases/database-connection';
import { getTint, SCREEN_PADDING } from '../../theme';
import { Bar } from '../ui/Bar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';

export function TransactionNotice({ connection }: { connection: DatabaseConnection }): ReactNode {
  const styles = useStyles();
  const { isInTransaction } = useStore(connection.store);
  if (!isInTransaction) return null;
  return (
    <Bar aria-live="polite" style={styles.notice}>
      <Icon name="alert-triangle" size={14} color="warning" />
      <Text variant="secondary" style={styles.text}>
        In a transaction. COMMIT keeps your changes.
      </Text>
    </Bar>
  );
}

const useStyles = createStylesHook((theme) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
    backgroundColor: getTint(theme, 'warning'),
  },
  text: { flex: 1 },
}));
