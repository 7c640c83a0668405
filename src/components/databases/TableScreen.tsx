import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import type { TableBrowser } from '../../lib/databases/table-browser';
import { DetailHeader } from '../app/DetailHeader';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { Segments } from '../ui/Segments';
import { TableRows } from './TableRows';
import { TableStructure } from './TableStructure';
import { TransactionNotice } from './TransactionNotice';

const SEGMENTS = [
  { value: 'rows', label: 'Rows' },
  { value: 'structure', label: 'Structure' },
] as const;

export function TableScreen(): ReactElement {
  const { current: database } = useStore(useToolWorkspace().databases.store);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('rows');
  if (!database?.browser) return <Redirect href="/tools/databases" />;

  const { browser, connection } = database;
  const { label, isView } = browser.table;
  return (
    <>
      <DetailHeader
        isNested
        title={label}
        subtitle={`${isView ? 'View' : 'Table'} in ${database.name}`}
        actions={segment === 'rows' && <RowButtons browser={browser} />}
      />
      <Segments accessibilityLabel="Table" options={SEGMENTS} value={segment} onChange={setSegment} />
      <Divider />
      <TransactionNotice connection={connection} />
      {segment === 'rows' ? (
        <TableRows browser={browser} connection={connection} />
      ) : (
        <TableStructure browser={browser} />
      )}
    </>
  );
}

function RowButtons({ browser }: { browser: TableBrowser }): ReactElement {
  const { page } = useStore(browser.store);
  return (
    <>
      <IconButton
        icon="refresh-cw"
        accessibilityLabel="Reload rows"
        onPress={() => void browser.reloadPage()}
      />
      {!browser.table.isView && (
        <IconButton
          icon="plus"
          accessibilityLabel="Insert row"
          isDisabled={!page}
          onPress={() => router.push('/database-row')}
        />
      )}
    </>
  );
}
