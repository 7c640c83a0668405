import mime from 'mime';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Image, type ImageLoadEvent, type ImageSize, Platform, View } from 'react-native';
import { getByteLength } from '../../lib/encoding/base64';
import { formatByteCount } from '../../lib/text/format';
import type { Base64 } from '../../protocol/files';
import { RADIUS, SCREEN_PADDING } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';

export function ImageViewer({ path, data }: { path: string; data: Base64 }): ReactElement {
  const styles = useStyles();
  const uri = useMemo(() => `data:${mime.getType(path)};base64,${data}`, [path, data]);
  const [size, setSize] = useState<ImageSize>();
  const [failedUri, setFailedUri] = useState<string>();
  const markFailed = useCallback(() => setFailedUri(uri), [uri]);
  const measureImage = useCallback(
    ({ nativeEvent }: ImageLoadEvent) => {
      // In React Native 0.86 `getSize` rejects a data URI on Android, and the event has a scaled size on iOS.
      if (Platform.OS === 'android') setSize(nativeEvent.source);
      else Image.getSize(uri, (width, height) => setSize({ width, height }), markFailed);
    },
    [uri, markFailed],
  );

  if (failedUri === uri) {
    return (
      <EmptyState
        icon="image"
        color="textSecondary"
        title="This image cannot be shown"
        message="It is damaged, or this device does not know its format."
      />
    );
  }

  return (
    <View style={styles.viewer}>
      <View style={styles.backdrop}>
        <Image
          source={{ uri }}
          alt={path}
          aria-label={path}
          resizeMode="contain"
          onLoad={measureImage}
          onError={markFailed}
          style={[styles.image, { maxWidth: size?.width, maxHeight: size?.height }]}
        />
      </View>
      <Text variant="detail" color="textSecondary" style={styles.caption}>
        {size && `${size.width} × ${size.height} · `}
        {formatByteCount(getByteLength(data))}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  viewer: { flex: 1, gap: 12, padding: SCREEN_PADDING },
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_PADDING,
    borderRadius: RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
  image: { width: '100%', height: '100%' },
  caption: { textAlign: 'center' },
}));
