import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Platform } from '../../lib/platform/platform';
import type { Services } from '../../lib/services';
import type { Workspace } from '../../lib/workspace/workspace';

interface AppContextValue {
  platform: Platform;
  services: Services;
}

export const AppContext = createContext<AppContextValue | undefined>(undefined);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext has no provider');
  return value;
}

export function usePlatform(): Platform {
  return useAppContext().platform;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** Returns undefined while no project is open. */
export function useWorkspace(): Workspace | undefined {
  return useStore(useServices().workspaces.store, (state) => state.workspace);
}
