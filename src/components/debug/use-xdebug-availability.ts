import { useCallback } from 'react';
import { detectXdebug } from '../../lib/debug/detect-xdebug';
import type { Workspace } from '../../lib/workspace/workspace';
import { useServices } from '../app/app-context';
import { useAsyncValue } from '../ui/use-async-value';

/** True while the check runs, since nearly every runtime has Xdebug. */
export function useXdebugAvailability({ project: { id, runtimeVersion } }: Workspace): boolean {
  const services = useServices();
  const result = useAsyncValue(
    useCallback(() => detectXdebug(services, { id, runtimeVersion }), [services, id, runtimeVersion]),
  );
  return result.status !== 'loaded' || result.value;
}
