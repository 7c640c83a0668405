import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { AppBootstrap } from './components/app/AppBootstrap';
import type { Platform } from './lib/platform/platform';
import { routeContext } from './route-context';

/** The app on `platform`. Each entry point passes its own, and everything below is one code path. */
export function createRootComponent(platform: Platform): ComponentType {
  void preventAutoHideAsync();
  return function Root(): ReactElement {
    return (
      <AppBootstrap platform={platform}>
        <ExpoRoot context={routeContext} />
      </AppBootstrap>
    );
  };
}
