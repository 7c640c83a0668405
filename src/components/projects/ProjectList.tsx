import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import type { Project, ProjectSource } from '../../lib/projects/project';
import { formatPastTime } from '../../lib/text/format';
import { useServices } from '../app/app-context';
import { Card } from '../ui/Card';
import { IconTile, type IconTileProps } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { useOpenProject } from './use-open-project';

const SOURCES: Record<ProjectSource, { label: string; tile: IconTileProps }> = {
  new: { label: 'New', tile: { icon: 'file-plus', color: 'type' } },
  folder: { label: 'Folder', tile: { icon: 'folder', color: 'variable' } },
  zip: { label: 'ZIP', tile: { icon: 'archive', color: 'info' } },
  clone: { label: 'Clone', tile: { icon: 'git-branch', color: 'keyword' } },
  demo: { label: 'Demo', tile: { icon: 'play', color: 'accentText' } },
};

export function ProjectList({ projects }: { projects: Project[] }): ReactElement {
  const { toasts } = useServices();
  const openProject = useOpenProject();
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(useCallback(() => setNowMs(Date.now()), []));

  return (
    <Card>
      {projects.map((project) => {
        const { label, tile } = SOURCES[project.source];
        const detail = `${label} · ${formatPastTime(project.lastOpenedAt, nowMs)}`;
        const runtimeLabel = `PHP ${project.runtimeVersion}`;
        return (
          <ListRow
            key={project.id}
            title={project.name}
            detail={detail}
            accessibilityLabel={`${project.name}, ${detail}, ${runtimeLabel}`}
            leading={<IconTile {...tile} />}
            trailing={<Tag label={runtimeLabel} />}
            onPress={() => void openProject(project).catch(toasts.showError)}
          />
        );
      })}
    </Card>
  );
}
