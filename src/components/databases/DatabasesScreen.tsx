import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { findSqliteFiles, type SqliteFile } from '../../lib/databases/sqlite-files';
import { formatByteCount } from '../../lib/text/format';
import { getBaseName, getParentPath } from '../../protocol/paths';
import { useServices } from '../app/app-context';
import { DetailHeader } from '../app/DetailHeader';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { SkeletonRows } from '../ui/SkeletonRows';
import { Text } from '../ui/Text';
import { ConnectionRow } from './ConnectionRow';
import { showDatabase } from './show-database';

const ADD_CONNECTION_ACTION = {
  label: 'Add connection',
  icon: 'plus',
  onPress: (): void => router.push('/database-connection'),
} as const;

export function DatabasesScreen(): ReactElement {
  const { toasts } = useServices();
  const { project, volume } = useToolWorkspace();
  const [files, setFiles] = useState<SqliteFile[]>();
  // A run in another tab may have created a file.
  useFocusEffect(
    useCallback(() => {
      findSqliteFiles(volume).then(setFiles, (error: unknown) => {
        setFiles([]);
        toasts.showError(error);
      });
    }, [volume, toasts]),
  );
  return (
    <>
      <DetailHeader title="Databases" subtitle={project.name} />
      {files ? (
        <DatabaseList files={files} />
      ) : (
        <SkeletonRows accessibilityLabel="Looking for SQLite files" />
      )}
    </>
  );
}

function DatabaseList({ files }: { files: SqliteFile[] }): ReactElement {
  const { databases } = useToolWorkspace();
  const { connections } = useStore(databases.connections.store);
  const { toasts } = useServices();

  if (files.length === 0 && connections.length === 0) {
    return (
      <EmptyState
        icon="database"
        color="info"
        title="No databases yet"
        message="SQLite files appear here once your code creates them. You can also connect to MySQL or PostgreSQL."
        action={ADD_CONNECTION_ACTION}
      />
    );
  }
  return (
    <ScrollBody>
      {files.length > 0 && (
        <Section title="SQLite files">
          <Card>
            {files.map(({ path, size }) => (
              <ListRow
                key={path}
                title={getBaseName(path)}
                detail={[getParentPath(path), formatByteCount(size)].filter(Boolean).join(' · ')}
                leading={<IconTile icon="database" color="info" />}
                hasChevron
                onPress={() => void databases.openFile(path).then(showDatabase, toasts.showError)}
              />
            ))}
          </Card>
        </Section>
      )}
      <Section title="Connections">
        {connections.length === 0 ? (
          <Text variant="secondary" color="textSecondary">
            Connect to MySQL or PostgreSQL, directly or through an SSH tunnel.
          </Text>
        ) : (
          <Card>
            {connections.map((connection) => (
              <ConnectionRow key={connection.id} connection={connection} />
            ))}
          </Card>
        )}
        <Button {...ADD_CONNECTION_ACTION} />
      </Section>
    </ScrollBody>
  );
}
