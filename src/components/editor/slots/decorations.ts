// What other features say in the Editor's header and file tree.
import type { ComponentType } from 'react';
import { useStore } from 'zustand';
import type { TreeRow } from '../../../lib/files/file-tree';
import { formatHeadWithArrows } from '../../../lib/git/git-wording';
import type { Workspace } from '../../../lib/workspace/workspace';
import { TreeStatusLetter } from '../../git/TreeStatusLetter';
import type { SlotProps } from './slot-props';

/** At the end of each row of the file tree. */
export const TREE_ROW_DECORATIONS: ComponentType<SlotProps & { row: TreeRow }>[] = [TreeStatusLetter];

/** The line under the project's name. */
export function useHeaderSubtitle(workspace: Workspace): string {
  const head = useStore(
    workspace.git.repository.store,
    ({ overview }) => overview && formatHeadWithArrows(overview),
  );
  return head ?? `PHP ${workspace.project.runtimeVersion}`;
}
