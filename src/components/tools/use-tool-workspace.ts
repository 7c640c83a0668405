import { createContext, useContext } from 'react';
import type { Workspace } from '../../lib/workspace/workspace';

export const ToolWorkspaceContext = createContext<Workspace | undefined>(undefined);

/** For the routes of the Tools tab, which are rendered only while a project is open. */
export function useToolWorkspace(): Workspace {
  const workspace = useContext(ToolWorkspaceContext);
  if (!workspace) throw new Error('ToolWorkspaceContext has no provider');
  return workspace;
}
