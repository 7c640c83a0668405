import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { deleteProject } from '../../lib/projects/delete-project';
import { askAboutDeletion } from '../../lib/projects/deletion-prompt';
import type { Project } from '../../lib/projects/project';
import { useServices } from '../app/app-context';
import type { MenuItem } from '../ui/ActionList';
import { MenuSheet } from '../ui/MenuSheet';

interface ProjectMenuProps {
  project: Project;
  onRename: () => void;
  onClose: () => void;
}

export function ProjectMenu({ project, onRename, onClose }: ProjectMenuProps): ReactElement {
  const services = useServices();
  const { toasts } = services;

  const openExportForm = (): void =>
    router.navigate({ pathname: '/export-project', params: { projectId: project.id } });
  const confirmDeletion = async (): Promise<void> => {
    const answer = await askAboutDeletion(services, project);
    if (answer === 'export') openExportForm();
    if (answer !== 'delete') return;
    await deleteProject(services, project);
    toasts.showSuccess('Project deleted');
  };
  const menuItems: MenuItem[] = [
    { label: 'Rename', icon: 'edit-2', onPress: onRename },
    { label: 'Export as ZIP', icon: 'share', onPress: openExportForm },
    {
      label: 'Delete',
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => void confirmDeletion().catch(toasts.showError),
    },
  ];

  return <MenuSheet title={project.name} items={menuItems} onClose={onClose} />;
}
