import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DetailLinkRow } from '../app/DetailLinkRow';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';
import { useBreakpoint } from '../ui/use-breakpoint';
import { describeSite } from './describe-site';
import { ServerActions } from './ServerActions';

export function ServerToolCard(): ReactElement {
  const { server: projectServer } = useToolWorkspace();
  const server = useStore(projectServer.store, (state) => state.server);
  // A tablet has the Server screen beside this list.
  const isTablet = useBreakpoint('tablet');
  return (
    <Card>
      <View>
        <DetailLinkRow
          href="/tools/server"
          relatedHref="/tools/preview"
          isDefault
          icon="globe"
          color={server ? 'success' : 'textSecondary'}
          title="Server"
          detail={server ? describeSite(server.site) : 'Stopped'}
          trailing={server && <Tag label="Running" color="success" />}
        />
        {server && !isTablet && <ServerActions projectServer={projectServer} />}
      </View>
    </Card>
  );
}
