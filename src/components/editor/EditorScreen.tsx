import type { ReactElement } from 'react';
import { useWorkspace } from '../app/app-context';
import { NoProjectState } from '../app/NoProjectState';
import { EditorLayout } from './EditorLayout';

export function EditorScreen(): ReactElement {
  const workspace = useWorkspace();
  if (!workspace)
    return <NoProjectState title="Editor" icon="code" message="Open a project to edit and run its files." />;
  return <EditorLayout key={workspace.project.id} workspace={workspace} />;
}
