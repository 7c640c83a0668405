import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ImportSource } from '../../lib/projects/project-importer';
import { useServices } from '../app/app-context';
import { Button, type ButtonProps } from '../ui/Button';
import { useOpenProject } from './use-open-project';

interface ImportButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'style'> {
  source: ImportSource;
}

export function ImportButton({ source, ...buttonProps }: ImportButtonProps): ReactElement {
  const { projectImporter, toasts } = useServices();
  const state = useStore(projectImporter.store);
  const navigation = useNavigation();
  const openProject = useOpenProject();

  const importProject = async (): Promise<void> => {
    const project = await projectImporter.importProject(source);
    if (!project) return;
    // During a long import the user may have gone on working in another tab.
    if (navigation.isFocused()) await openProject(project);
    else toasts.showSuccess(`Imported ${project.name}`);
  };
  return (
    <Button
      {...buttonProps}
      isBusy={state.status === 'picking' && state.source === source}
      isDisabled={state.status !== 'idle' && state.status !== 'failed'}
      onPress={() => void importProject().catch(toasts.showError)}
    />
  );
}
