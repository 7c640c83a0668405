import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { summarizeProblems } from '../../lib/problems/problem';
import { DetailLinkRow } from '../app/DetailLinkRow';
import { useToolWorkspace } from '../tools/use-tool-workspace';

export function ProblemsToolRow(): ReactElement {
  const { problems } = useStore(useToolWorkspace().problems.store);
  return (
    <DetailLinkRow
      href="/tools/problems"
      icon={problems.length > 0 ? 'alert-triangle' : 'check-circle'}
      color={problems.length > 0 ? 'error' : 'success'}
      title="Problems"
      detail={summarizeProblems(problems)}
    />
  );
}
