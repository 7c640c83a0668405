import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { countProblems, summarizeProblems } from '../../lib/problems/problem';
import { DetailLinkRow } from '../app/DetailLinkRow';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { TONE_ICONS } from '../ui/Banner';

const SEVERITIES = ['error', 'warning', 'info'] as const;

export function ProblemsToolRow(): ReactElement {
  const { problems } = useStore(useToolWorkspace().problems.store);
  const worstSeverity = SEVERITIES.find((severity) => countProblems(problems, severity) > 0);
  return (
    <DetailLinkRow
      href="/tools/problems"
      icon={worstSeverity ? TONE_ICONS[worstSeverity] : 'check-circle'}
      color={worstSeverity ?? 'success'}
      title="Problems"
      detail={summarizeProblems(problems)}
    />
  );
}
