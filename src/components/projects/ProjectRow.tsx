import type { ReactElement } from 'react';
import type { Project } from '../../lib/projects/project';
import { formatPastTime } from '../../lib/text/format';
import { useServices } from '../app/app-context';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { useBreakpoint } from '../ui/use-breakpoint';
import { PROJECT_SOURCES } from './project-sources';
import { useOpenProject } from './use-open-project';

interface ProjectRowProps {
  project: Project;
  nowMs: number;
  onShowMenu: () => void;
}

export function ProjectRow({ project, nowMs, onShowMenu }: ProjectRowProps): ReactElement {
  const { toasts } = useServices();
  const openProject = useOpenProject();
  const hasRoomForTag = useBreakpoint('numberedTabs');
  const { label, tile } = PROJECT_SOURCES[project.source];
  const detail = `${label} · ${formatPastTime(project.lastOpenedAt, nowMs)}`;
  const runtimeLabel = `PHP ${project.runtimeVersion}`;
  const runtimeColor = project.missingRuntimeVersion ? 'warning' : 'textSecondary';
  return (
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
          onPress={onShowMenu}
        />
      }
      onPress={() => void openProject(project).catch(toasts.showError)}
      onLongPress={onShowMenu}
    />
  );
}
