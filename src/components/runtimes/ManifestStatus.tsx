import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { describeError } from '../../lib/errors/describe-error';
import { useServices } from '../app/app-context';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { SkeletonRows } from '../ui/SkeletonRows';
import { Text } from '../ui/Text';

/** Says why the list of downloads is missing or may be out of date. */
export function ManifestStatus({ hasOffers }: { hasOffers: boolean }): ReactElement | null {
  const { device, runtimeDownloader } = useServices();
  const { manifest } = useStore(runtimeDownloader.store);

  if (!device.runtimeSources.manifestUrl) {
    return (
      <Banner
        tone="info"
        title="No downloads are offered"
        message="This edition of Howdah runs the PHP versions that are installed."
      />
    );
  }
  if (manifest.status === 'failed') {
    return (
      <Banner
        tone="warning"
        title={describeError(manifest.error)}
        message="What is installed keeps working."
        action={{ label: 'Try again', onPress: () => void runtimeDownloader.refreshManifest() }}
      />
    );
  }
  if (hasOffers) return null;
  return manifest.status === 'loading' ? (
    <Card>
      <SkeletonRows accessibilityLabel="Looking for downloads" />
    </Card>
  ) : (
    <Text variant="secondary" color="textSecondary">
      There is nothing more to download.
    </Text>
  );
}
