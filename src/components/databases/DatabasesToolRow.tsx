import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../lib/text/format';
import { DetailLinkRow } from '../app/DetailLinkRow';
import { useToolWorkspace } from '../tools/use-tool-workspace';

export function DatabasesToolRow(): ReactElement {
  const { connections } = useStore(useToolWorkspace().databases.connections.store);
  return (
    <DetailLinkRow
      href="/tools/databases"
      icon="database"
      color="info"
      title="Databases"
      detail={connections.length > 0 ? formatCount(connections.length, 'connection') : 'SQLite and servers'}
    />
  );
}
