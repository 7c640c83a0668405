import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { describeLocation, getDatabaseName } from '../../lib/databases/connection-form';
import type { SavedConnection } from '../../lib/databases/connection-store';
import { useServices } from '../app/app-context';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { showDatabase } from './show-database';

const DRIVER_COLORS = { mysql: 'variable', pgsql: 'keyword', sqlite: 'info' } as const;

export function ConnectionRow({ connection }: { connection: SavedConnection }): ReactElement {
  const { databases } = useToolWorkspace();
  const { toasts } = useServices();
  const name = getDatabaseName(connection);
  return (
    <ListRow
      title={name}
      detail={describeLocation(connection)}
      leading={<IconTile icon="server" color={DRIVER_COLORS[connection.driver]} />}
      onPress={() => void databases.openConnection(connection).then(showDatabase, toasts.showError)}
      action={
        <IconButton
          icon="edit-2"
          accessibilityLabel={`Edit ${name}`}
          onPress={() => router.push({ pathname: '/database-connection', params: { id: connection.id } })}
        />
      }
    />
  );
}
