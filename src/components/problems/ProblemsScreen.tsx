import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { summarizeProblems } from '../../lib/problems/problem';
import { DetailHeader } from '../app/DetailHeader';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { ClearProblemsButton } from './ClearProblemsButton';
import { ProblemsView } from './ProblemsView';

export function ProblemsScreen(): ReactElement {
  const workspace = useToolWorkspace();
  const { problems } = useStore(workspace.problems.store);
  return (
    <>
      <DetailHeader
        title="Problems"
        subtitle={summarizeProblems(problems)}
        actions={<ClearProblemsButton problems={workspace.problems} />}
      />
      <ProblemsView workspace={workspace} onShowEditor={() => router.navigate('/editor')} />
    </>
  );
}
