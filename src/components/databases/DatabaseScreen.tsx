import { Redirect, useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { describeLocation } from '../../lib/databases/connection-form';
import type { OpenDatabase } from '../../lib/databases/open-database';
import { formatCount } from '../../lib/text/format';
import { DetailHeader } from '../app/DetailHeader';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { Segments } from '../ui/Segments';
import { HistorySheet } from './HistorySheet';
import { SqlConsoleView } from './SqlConsoleView';
import { TableList } from './TableList';
import { TransactionNotice } from './TransactionNotice';

const SEGMENTS = [
  { value: 'tables', label: 'Tables' },
  { value: 'sql', label: 'SQL' },
] as const;

export function DatabaseScreen(): ReactElement {
  const { current, openCount } = useStore(useToolWorkspace().databases.store);
  return current ? <DatabaseView key={openCount} database={current} /> : <Redirect href="/tools/databases" />;
}

function DatabaseView({ database }: { database: OpenDatabase }): ReactElement {
  const { connection, sqlConsole } = database;
  const navigation = useNavigation();
  const { tables } = useStore(database.store);
  const { isInTransaction } = useStore(connection.store);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('tables');
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (segment === 'tables') void database.loadTables();
    }, [database, segment]),
  );
  useEffect(() => (): void => connection.disconnect(), [connection]);
  usePreventRemove(isInTransaction, ({ data }) => {
    void database
      .confirmDisconnection()
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  const location = describeLocation(database.values);
  return (
    <>
      <DetailHeader
        isNested
        title={database.name}
        subtitle={tables ? `${formatCount(tables.length, 'table')} · ${location}` : location}
        actions={
          segment === 'sql' && (
            <IconButton icon="clock" accessibilityLabel="History" onPress={() => setIsHistoryOpen(true)} />
          )
        }
      />
      <Segments accessibilityLabel="Database" options={SEGMENTS} value={segment} onChange={setSegment} />
      <Divider />
      <TransactionNotice connection={connection} />
      {segment === 'tables' ? <TableList database={database} /> : <SqlConsoleView sqlConsole={sqlConsole} />}
      {isHistoryOpen && <HistorySheet sqlConsole={sqlConsole} onClose={() => setIsHistoryOpen(false)} />}
    </>
  );
}
