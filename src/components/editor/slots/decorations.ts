// What other features say in the Editor's header and file tree.
import type { ComponentType } from 'react';
import type { TreeRow } from '../../../lib/files/file-tree';
import type { Workspace } from '../../../lib/workspace/workspace';
import type { SlotProps } from './slot-props';

/** At the end of each row of the file tree. */
export const TREE_ROW_DECORATIONS: ComponentType<SlotProps & { row: TreeRow }>[] = [];

/** The line under the project's name. */
export function useHeaderSubtitle(workspace: Workspace): string {
  return `PHP ${workspace.project.runtimeVersion}`;
}
