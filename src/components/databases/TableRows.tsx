import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { DatabaseConnection } from '../../lib/databases/database-connection';
import type { TableBrowser, TablePage } from '../../lib/databases/table-browser';
import { describeError } from '../../lib/errors/describe-error';
import { SCREEN_PADDING } from '../../theme';
import { useServices } from '../app/app-context';
import { Bar } from '../ui/Bar';
import { ErrorState } from '../ui/ErrorState';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SkeletonRows } from '../ui/SkeletonRows';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';
import { describeFilter, FilterDialog } from './FilterDialog';
import { TableGrid } from './TableGrid';

function describeRange({ offset, rows }: TablePage): string {
  return rows.length > 0 ? `${offset + 1}–${offset + rows.length}` : '0 rows';
}

export function TableRows({
  browser,
  connection,
}: {
  browser: TableBrowser;
  connection: DatabaseConnection;
}): ReactElement {
  const styles = useStyles();
  const { toasts } = useServices();
  const { page, filter, offsets, isLoading, error } = useStore(browser.store);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const loadedPage = isLoading || error !== undefined ? undefined : page;
  const filterColor = filter ? 'accentText' : 'textSecondary';

  return (
    <>
      <View style={styles.content}>
        {error !== undefined && (
          <ErrorState
            title="The rows did not load"
            message={describeError(error)}
            onRetry={() => void browser.reloadPage()}
          />
        )}
        {error === undefined &&
          (page ? (
            <TableGrid browser={browser} page={page} />
          ) : (
            <SkeletonRows accessibilityLabel="Loading rows" />
          ))}
      </View>
      <Bar style={styles.footer}>
        <Touchable
          aria-label={filter ? `Filter: ${describeFilter(filter)}` : 'Filter'}
          disabled={!page}
          onPress={() => setIsFilterOpen(true)}
          style={styles.filter}
        >
          <Icon name="filter" size={16} color={filterColor} />
          <Text variant="detail" color={filterColor} numberOfLines={1} style={styles.content}>
            {filter ? describeFilter(filter) : 'Filter'}
          </Text>
        </Touchable>
        {isLoading && (
          <IconButton
            icon="square"
            accessibilityLabel="Stop loading"
            onPress={() => void connection.stopQueries().catch(toasts.showError)}
          />
        )}
        <Text variant="detail" color="textTertiary" aria-live="polite">
          {isLoading ? 'Loading…' : loadedPage && describeRange(loadedPage)}
        </Text>
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous page"
          isDisabled={offsets.length === 0}
          onPress={() => void browser.showPreviousPage()}
        />
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next page"
          isDisabled={!loadedPage?.hasNextPage}
          onPress={() => void browser.showNextPage()}
        />
      </Bar>
      {isFilterOpen && page && (
        <FilterDialog
          columns={page.columns}
          filter={filter}
          onApply={(newFilter) => {
            setIsFilterOpen(false);
            void browser.setFilter(newFilter);
          }}
          onCancel={() => setIsFilterOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  filter: { flex: 1, gap: 8, paddingLeft: SCREEN_PADDING, paddingRight: 8 },
}));
