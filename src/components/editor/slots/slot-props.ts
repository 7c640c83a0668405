import type { Workspace } from '../../../lib/workspace/workspace';

export interface SlotProps {
  workspace: Workspace;
}
