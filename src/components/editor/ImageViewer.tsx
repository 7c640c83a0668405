import mime from 'mime';
import { type ReactElement, useCallback, useMemo } from 'react';
import { Image, type ImageSize, View } from 'react-native';
import { getByteLength } from '../../lib/encoding/base64';
import { formatByteCount } from '../../lib/text/format';
import type { Base64 } from '../../protocol/files';
import { RADIUS, SCREEN_PADDING } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { SkeletonRows } from '../ui/SkeletonRows';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { useAsyncValue } from '../ui/use-async-value';

export function ImageViewer({ path, data }: { path: string; data: Base64 }): ReactElement {
  const styles = useStyles();
  const uri = useMemo(() => `data:${mime.getType(path)};base64,${data}`, [path, data]);
  const size = useAsyncValue(useCallback(() => measureImage(uri), [uri]));
  if (size.status === 'loading') return <SkeletonRows accessibilityLabel="Opening the image" />;
  if (size.status === 'failed') {
    return (
      <EmptyState
        icon="image"
        color="textSecondary"
        title="This image cannot be shown"
        message="It is damaged, or this device does not know its format."
      />
    );
  }

  const { width, height } = size.value;
  return (
    <View style={styles.viewer}>
      <View style={styles.backdrop}>
        <Image
          source={{ uri }}
          alt={path}
          aria-label={path}
          resizeMode="contain"
          style={[styles.image, { maxWidth: width, maxHeight: height }]}
        />
      </View>
      <Text variant="detail" color="textSecondary" style={styles.caption}>
        {width} × {height} · {formatByteCount(getByteLength(data))}
      </Text>
    </View>
  );
}

function measureImage(uri: string): Promise<ImageSize> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject);
  });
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
