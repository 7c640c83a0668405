import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRuntimeName } from '../../lib/runtimes/runtime';
import type { ActiveDownload } from '../../lib/runtimes/runtime-downloader';
import { formatByteCount } from '../../lib/text/format';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface DownloadProgressRowProps {
  version: string;
  download: ActiveDownload;
}

export function DownloadProgressRow({ version, download }: DownloadProgressRowProps): ReactElement {
  const { progress, cancel } = download;
  const name = getRuntimeName(version);
  return (
    <View style={styles.row}>
      <IconTile icon="download" color="textSecondary" />
      <View style={styles.status}>
        <View accessible style={styles.texts}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="detail" color="textTertiary">
            {describeProgress(progress)}
          </Text>
        </View>
        <ProgressBar
          accessibilityLabel={`Downloading ${name}`}
          fraction={progress && progress.receivedBytes / progress.totalBytes}
        />
      </View>
      <IconButton icon="x" accessibilityLabel={`Cancel the download of ${name}`} onPress={cancel} />
    </View>
  );
}

function describeProgress(progress: ActiveDownload['progress']): string {
  if (!progress) return 'Connecting…';
  const { receivedBytes, totalBytes } = progress;
  return receivedBytes < totalBytes
    ? `${formatByteCount(receivedBytes)} of ${formatByteCount(totalBytes)}`
    : 'Installing…';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12, paddingRight: 4, paddingVertical: 10 },
  status: { flex: 1, gap: 8, marginLeft: 12 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
