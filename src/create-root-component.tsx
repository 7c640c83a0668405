import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { AppBootstrap } from './components/app/AppBootstrap';
import type { Platform } from './lib/platform/platform';
import { type Services, startServices } from './lib/services';
import { routeContext } from './route-context';

/** The app on `platform`. Each entry point passes its own, and everything below is one code path. */
export function createRootComponent(platform: Platform): ComponentType {
  void preventAutoHideAsync();

  // Android mounts the root again in the same runtime when it recreates the activity, as on a change of text size.
  let services: Promise<Services> | undefined;
  const getServices = (): Promise<Services> =>
    (services ??= startServices(platform).catch((error: unknown) => {
      services = undefined;
      throw error;
    }));

  return function Root(): ReactElement {
    return (
      <AppBootstrap platform={platform} getServices={getServices}>
        <ExpoRoot context={routeContext} />
      </AppBootstrap>
    );
  };
}
