import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ComposerProject } from '../../lib/composer/composer-project';
import { useShowLocation } from '../tools/use-show-location';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Banner } from '../ui/Banner';

export function ManifestBanner({ project }: { project: ComposerProject }): ReactElement | null {
  const { errors } = useStore(useToolWorkspace().composer.manifest.store);
  const showLocation = useShowLocation();
  if (project.manifestStatus === 'missing') {
    return (
      <Banner
        tone="info"
        title="This project has no composer.json"
        message="Require a package to create it."
      />
    );
  }

  const firstError = errors?.[0];
  if (!firstError) return null;
  return (
    <Banner
      tone="error"
      title={`Error on line ${firstError.line} of composer.json`}
      message={firstError.message}
      action={{ label: 'Open composer.json', onPress: () => showLocation(firstError) }}
    />
  );
}
