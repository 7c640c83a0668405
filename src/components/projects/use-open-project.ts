import { router } from 'expo-router';
import type { Project } from '../../lib/projects/project';
import { useServices } from '../app/app-context';

/** Returns a function that opens a project in the Editor, unless the user stays with unsaved changes. */
export function useOpenProject(): (project: Project) => Promise<void> {
  const { workspaces } = useServices();
  return async (project) => {
    if (await workspaces.openProject(project)) router.navigate('/editor');
  };
}
