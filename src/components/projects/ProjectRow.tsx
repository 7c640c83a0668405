import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { deleteProject } from '../../lib/projects/delete-project';
import { askAboutDeletion } from '../../lib/projects/deletion-prompt';
import type { Project } from '../../lib/projects/project';
import { formatPastTime } from '../../lib/text/format';
import { useServices } from '../app/app-context';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { type MenuItem, MenuSheet } from '../ui/MenuSheet';
import { Tag } from '../ui/Tag';
import { useBreakpoint } from '../ui/use-breakpoint';
import { PROJECT_SOURCES } from './project-sources';
import { RenameProjectDialog } from './RenameProjectDialog';
import { useOpenProject } from './use-open-project';

export function ProjectRow({ project, nowMs }: { project: Project; nowMs: number }): ReactElement {
  const services = useServices();
  const { toasts } = services;
  const openProject = useOpenProject();
  const hasRoomForTag = useBreakpoint('numberedTabs');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);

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
    { label: 'Rename', icon: 'edit-2', onPress: () => setIsRenaming(true) },
    { label: 'Export as ZIP', icon: 'share', onPress: openExportForm },
    {
      label: 'Delete',
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => void confirmDeletion().catch(toasts.showError),
    },
  ];

  const { label, tile } = PROJECT_SOURCES[project.source];
  const detail = `${label} · ${formatPastTime(project.lastOpenedAt, nowMs)}`;
  const runtimeLabel = `PHP ${project.runtimeVersion}`;
  const runtimeColor = project.missingRuntimeVersion ? 'warning' : 'textSecondary';
  return (
    <>
      <ListRow
        title={project.name}
        detail={hasRoomForTag ? detail : `${detail}\n${runtimeLabel}`}
        accessibilityLabel={`${project.name}, ${detail}, ${runtimeLabel}`}
        leading={<IconTile {...tile} />}
        trailing={hasRoomForTag && <Tag label={runtimeLabel} color={runtimeColor} />}
        action={
          <IconButton
            icon="more-vertical"
            accessibilityLabel={`Menu of ${project.name}`}
            onPress={() => setIsMenuOpen(true)}
          />
        }
        onPress={() => void openProject(project).catch(toasts.showError)}
        onLongPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet title={project.name} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
      {isRenaming && <RenameProjectDialog project={project} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
