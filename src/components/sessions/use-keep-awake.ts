import { useEffect } from 'react';
import { useStore } from 'zustand';
import { usePlatform, useServices } from '../app/app-context';

/** Keeps the screen on while any session runs, because the system suspends the app soon after the screen locks. */
export function useKeepAwake(): void {
  const platform = usePlatform();
  const { sessions, toasts } = useServices();
  const isRunning = useStore(sessions.store, ({ activeSessions }) => activeSessions.length > 0);
  useEffect(() => {
    if (!isRunning) return;
    platform.setKeepAwake(true).catch(toasts.showError);
    return () => void platform.setKeepAwake(false).catch(toasts.showError);
  }, [isRunning, platform, toasts]);
}
