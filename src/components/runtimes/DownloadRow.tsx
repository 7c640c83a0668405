import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { describeError } from '../../lib/errors/describe-error';
import { getRuntimeName, type Runtime } from '../../lib/runtimes/runtime';
import { formatByteCount } from '../../lib/text/format';
import { useServices } from '../app/app-context';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { DownloadProgressRow } from './DownloadProgressRow';

/** A runtime that is available, downloading or failed. */
export function DownloadRow({ runtime }: { runtime: Runtime }): ReactElement {
  const { runtimeDownloader, toasts } = useServices();
  const { version, state, sizeBytes } = runtime;
  const attempt = useStore(runtimeDownloader.store, ({ attempts }) => attempts[version]);
  if (attempt?.status === 'active') return <DownloadProgressRow version={version} download={attempt} />;

  const name = getRuntimeName(version);
  const hasFailed = attempt !== undefined || state === 'failed';
  const failureMessage = attempt ? describeError(attempt.error) : 'Download did not finish';
  const buttonLabel = hasFailed ? 'Retry' : 'Download';
  const downloadRuntime = async (): Promise<void> => {
    if (await runtimeDownloader.downloadRuntime(version)) toasts.showSuccess(`${name} installed`);
  };
  return (
    <View style={styles.row}>
      {hasFailed ? (
        <IconTile icon="alert-triangle" color="error" />
      ) : (
        <IconTile icon="download" color="textSecondary" />
      )}
      <View accessible style={styles.texts}>
        <Text variant="rowTitle">{name}</Text>
        <Text variant="detail" color={hasFailed ? 'error' : 'textTertiary'}>
          {hasFailed ? failureMessage : formatByteCount(sizeBytes)}
        </Text>
      </View>
      <Button
        label={buttonLabel}
        accessibilityLabel={`${buttonLabel} ${name}`}
        onPress={() => void downloadRuntime().catch(toasts.showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  texts: { flex: 1, minWidth: '35%', gap: 2 },
});
