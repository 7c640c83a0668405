import type { ReactElement } from 'react';
import type { Workspace } from '../../lib/workspace/workspace';
import { ProblemsView } from './ProblemsView';

export function ProblemsPanel({ workspace }: { workspace: Workspace }): ReactElement {
  return <ProblemsView workspace={workspace} />;
}
