import type { ReactElement } from 'react';
import { useWorkspace } from '../app/app-context';
import { ListDetailLayout } from '../app/ListDetailLayout';
import { NoProjectState } from '../app/NoProjectState';
import { ToolList } from './ToolList';
import { ToolWorkspaceContext } from './use-tool-workspace';

export function ToolsLayout(): ReactElement {
  const workspace = useWorkspace();
  if (!workspace)
    return <NoProjectState title="Tools" icon="tool" message="Open a project to use its tools." />;
  return (
    <ToolWorkspaceContext key={workspace.project.id} value={workspace}>
      <ListDetailLayout list={<ToolList />} />
    </ToolWorkspaceContext>
  );
}
