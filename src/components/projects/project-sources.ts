import type { ProjectSource } from '../../lib/projects/project';
import type { IconTileProps } from '../ui/IconTile';

export const PROJECT_SOURCES: Record<ProjectSource, { label: string; tile: IconTileProps }> = {
  new: { label: 'New', tile: { icon: 'file-plus', color: 'type' } },
  folder: { label: 'Folder', tile: { icon: 'folder', color: 'variable' } },
  zip: { label: 'ZIP', tile: { icon: 'archive', color: 'info' } },
  clone: { label: 'Clone', tile: { icon: 'git-branch', color: 'keyword' } },
  demo: { label: 'Demo', tile: { icon: 'play', color: 'accentText' } },
};
