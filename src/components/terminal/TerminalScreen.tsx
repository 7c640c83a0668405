import type { ReactElement } from 'react';
import { useWorkspace } from '../app/app-context';
import { NoProjectState } from '../app/NoProjectState';
import { Screen } from '../ui/Screen';
import { TerminalPanel } from './TerminalPanel';

export function TerminalScreen(): ReactElement {
  const workspace = useWorkspace();
  if (!workspace)
    return <NoProjectState title="Terminal" icon="terminal" message="Open a project to run its scripts." />;
  return (
    <Screen>
      <TerminalPanel key={workspace.project.id} workspace={workspace} />
    </Screen>
  );
}
