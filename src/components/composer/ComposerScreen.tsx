import { type ReactElement, useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { BUNDLING_ADVICE, readComposerVersion } from '../../lib/composer/bundled-composer';
import type { ManifestState } from '../../lib/composer/manifest-watcher';
import { useServices } from '../app/app-context';
import { DetailHeader } from '../app/DetailHeader';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { AsyncContent } from '../ui/AsyncContent';
import { EmptyState } from '../ui/EmptyState';
import { ComposerOverview } from './ComposerOverview';
import { ComposerRunPanel } from './ComposerRunPanel';

export function ComposerScreen(): ReactElement {
  const { device, toasts } = useServices();
  const { manifest } = useToolWorkspace().composer;
  const manifestState = useStore(manifest.store);
  const loadVersion = useCallback(async () => {
    await manifest.loadProject();
    return readComposerVersion(device.assets);
  }, [device, manifest]);
  useEffect(() => void manifest.checkManifest().catch(toasts.showError), [manifest, toasts]);

  return (
    <>
      <DetailHeader title="Composer" subtitle={describeManifest(manifestState)} />
      <AsyncContent loadValue={loadVersion} errorTitle="The packages could not be read">
        {(version) =>
          version && manifestState.project ? (
            <>
              <ComposerOverview project={manifestState.project} version={version} />
              <ComposerRunPanel />
            </>
          ) : (
            <EmptyState
              icon="package"
              color="warning"
              title="Composer is not in this build"
              message={BUNDLING_ADVICE}
            />
          )
        }
      </AsyncContent>
    </>
  );
}

function describeManifest({ project, errors }: ManifestState): string {
  if (project?.manifestStatus === 'missing') return 'No composer.json';
  if (project?.manifestStatus === 'malformed' || errors?.length) return 'composer.json is invalid';
  return errors ? 'composer.json is valid' : 'composer.json';
}
