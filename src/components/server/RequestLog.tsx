import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ProjectServer } from '../../lib/server/project-server';
import type { LoggedRequest } from '../../lib/server/server-activity';
import type { WebServer } from '../../lib/server/web-server';
import { formatDuration } from '../../lib/text/format';
import { type ColorToken, SCREEN_PADDING } from '../../theme';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { describeSite } from './describe-site';
import { ServerActions } from './ServerActions';

/** By the first digit of the status code. */
const STATUS_COLORS: Record<number, ColorToken> = { 2: 'success', 3: 'info', 4: 'warning', 5: 'error' };

export function RequestLog({
  projectServer,
  server,
}: {
  projectServer: ProjectServer;
  server: WebServer;
}): ReactElement {
  const requests = useStore(server.activity.store, (state) => state.requests);
  const header = (
    <View style={styles.header}>
      <Card>
        <View>
          <ListRow
            title="Running"
            detail={describeSite(server.site)}
            leading={<IconTile icon="globe" color="success" />}
          />
          <ServerActions projectServer={projectServer} />
        </View>
      </Card>
      <Section title="Requests">
        {requests.length === 0 && (
          <Text color="textSecondary">None yet. Open the preview, and each request appears here.</Text>
        )}
      </Section>
    </View>
  );
  return (
    <FlashList
      data={requests}
      keyExtractor={({ connectionNumber }) => String(connectionNumber)}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => <RequestRow request={item} />}
    />
  );
}

function RequestRow({
  request: { statusCode, method, target, durationMs },
}: {
  request: LoggedRequest;
}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Tag label={String(statusCode)} color={STATUS_COLORS[Math.floor(statusCode / 100)]} />
      <Text variant="code" numberOfLines={2} style={styles.target}>
        {method} {target}
      </Text>
      <Text variant="detail" color="textTertiary">
        {formatDuration(durationMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: SCREEN_PADDING },
  header: { gap: 20 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  target: { flex: 1 },
});
