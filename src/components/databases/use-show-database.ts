import { router } from 'expo-router';
import type { OpenDatabase } from '../../lib/databases/open-database';
import { useServices } from '../app/app-context';

/** Returns a function that shows the database which `DatabaseService` is opening. */
export function useShowDatabase(): (opening: Promise<OpenDatabase | undefined>) => void {
  const { toasts } = useServices();
  return (opening) => {
    opening.then(
      (database) => database && router.navigate('/tools/databases/browse', { withAnchor: true }),
      toasts.showError,
    );
  };
}
