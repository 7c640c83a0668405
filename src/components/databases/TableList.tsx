import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { OpenDatabase } from '../../lib/databases/open-database';
import type { Table } from '../../lib/databases/schema';
import { SCREEN_PADDING } from '../../theme';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/CardSegment';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { LIST_COLUMN_STYLE, ScrollBody } from '../ui/ScrollBody';
import { SkeletonRows } from '../ui/SkeletonRows';
import { Tag } from '../ui/Tag';
import { ConnectionErrorBanner } from './ConnectionErrorBanner';

export function TableList({ database }: { database: OpenDatabase }): ReactElement {
  const { tables, error } = useStore(database.store);
  const openTable = (table: Table): void => {
    void database.openTable(table);
    router.navigate('/tools/databases/table');
  };

  if (error !== undefined) {
    return (
      <ScrollBody>
        <ConnectionErrorBanner error={error} sshCredentialId={database.values.sshCredentialId} />
        <Button label="Try again" icon="refresh-cw" onPress={() => void database.loadTables()} />
      </ScrollBody>
    );
  }
  if (!tables) return <SkeletonRows accessibilityLabel="Connecting" />;
  if (tables.length === 0) {
    return (
      <EmptyState
        icon="grid"
        color="info"
        title="No tables"
        message="Create one under SQL, or run your project’s migrations."
      />
    );
  }
  return (
    <FlashList
      data={tables}
      keyExtractor={({ schema, name }) => `${schema}.${name}`}
      contentContainerStyle={styles.list}
      renderItem={({ item: table, index }) => (
        <View style={LIST_COLUMN_STYLE}>
          <CardSegment isFirst={index === 0} isLast={index === tables.length - 1}>
            <ListRow
              title={table.label}
              accessibilityLabel={`${table.label}, ${table.isView ? 'view' : 'table'}`}
              leading={
                <Icon name={table.isView ? 'eye' : 'grid'} color={table.isView ? 'keyword' : 'info'} />
              }
              trailing={table.isView && <Tag label="View" />}
              hasChevron
              onPress={() => openTable(table)}
            />
          </CardSegment>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: SCREEN_PADDING } });
