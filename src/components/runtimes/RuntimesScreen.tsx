import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { isRuntimeUsable } from '../../lib/runtimes/runtime';
import { useServices } from '../app/app-context';
import { DetailHeader } from '../app/DetailHeader';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { DownloadRow } from './DownloadRow';
import { InstalledRuntimeRow } from './InstalledRuntimeRow';
import { ManifestStatus } from './ManifestStatus';

export function RuntimesScreen(): ReactElement {
  const services = useServices();
  const { refreshManifest } = services.runtimeDownloader;
  const { runtimes } = useStore(services.runtimes.store);
  useEffect(() => void refreshManifest(), [refreshManifest]);

  const installedRuntimes = runtimes.filter(isRuntimeUsable);
  const offeredRuntimes = runtimes.filter((runtime) => !isRuntimeUsable(runtime));
  return (
    <>
      <DetailHeader
        title="Runtimes"
        subtitle={`${installedRuntimes.length} installed`}
        actions={
          <IconButton
            icon="refresh-cw"
            accessibilityLabel="Refresh downloads"
            onPress={() => void refreshManifest()}
          />
        }
      />
      <ScrollBody>
        <Section title="Installed">
          <Card>
            {installedRuntimes.map((runtime) => (
              <InstalledRuntimeRow key={runtime.version} runtime={runtime} />
            ))}
          </Card>
        </Section>
        <Section title="Available">
          <ManifestStatus hasOffers={offeredRuntimes.length > 0} />
          {offeredRuntimes.length > 0 && (
            <Card>
              {offeredRuntimes.map((runtime) => (
                <DownloadRow key={runtime.version} runtime={runtime} />
              ))}
            </Card>
          )}
        </Section>
      </ScrollBody>
    </>
  );
}
