import { useIsFocused } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { clearCaches, measureStorage, type StorageUsage } from '../../lib/settings/storage-usage';
import { formatByteCount, formatCount } from '../../lib/text/format';
import { useServices } from '../app/app-context';
import { DetailHeader } from '../app/DetailHeader';
import { PROJECT_SOURCES } from '../projects/project-sources';
import { AsyncContent } from '../ui/AsyncContent';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { StorageChart } from './StorageChart';

/** Measures again after Clear caches, and each time the user returns to it. */
export function StorageScreen(): ReactElement {
  const services = useServices();
  const isFocused = useIsFocused();
  const [clearingCount, setClearingCount] = useState(0);
  const loadUsage = useCallback(() => measureStorage(services), [services]);
  return (
    <>
      <DetailHeader title="Storage" subtitle="Private to Howdah" />
      {isFocused && (
        <AsyncContent key={clearingCount} loadValue={loadUsage} errorTitle="Storage could not be measured">
          {(usage) => <StorageDetails usage={usage} onCleared={() => setClearingCount(clearingCount + 1)} />}
        </AsyncContent>
      )}
    </>
  );
}

function StorageDetails({ usage, onCleared }: { usage: StorageUsage; onCleared: () => void }): ReactElement {
  const services = useServices();
  const [isClearing, setIsClearing] = useState(false);

  const startClearing = async (): Promise<void> => {
    setIsClearing(true);
    const skippedCount = (await clearCaches(services)).length;
    services.toasts.showSuccess(
      skippedCount === 0
        ? 'Caches cleared'
        : `Caches cleared, except in ${formatCount(skippedCount, 'running project')}`,
    );
  };
  return (
    <ScrollBody>
      <StorageChart usage={usage} />
      <Section title="Caches">
        <Text variant="secondary" color="textSecondary">
          Composer’s downloads, code indexes, files in /tmp and exported ZIPs. Clearing them leaves your
          projects as they are.
        </Text>
        <Button
          label="Clear caches"
          icon="trash-2"
          isBusy={isClearing}
          onPress={() => void startClearing().catch(services.toasts.showError).finally(onCleared)}
        />
      </Section>
      {usage.projects.length > 0 && (
        <Section title="By project">
          <Card>
            {usage.projects.map(({ project, byteCount }) => (
              <ListRow
                key={project.id}
                title={project.name}
                detail={formatByteCount(byteCount)}
                leading={<IconTile {...PROJECT_SOURCES[project.source].tile} />}
              />
            ))}
          </Card>
        </Section>
      )}
    </ScrollBody>
  );
}
