import { type ReactElement, useState } from 'react';
import type { QualityTool } from '../../lib/quality/quality-tool';
import type { ToolReport } from '../../lib/quality/reports/tool-report';
import type { ToolRun } from '../../lib/quality/tool-run';
import { formatCount } from '../../lib/text/format';
import { DiffView } from '../diff/DiffView';
import { CommandOutput } from '../tools/CommandOutput';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Divider } from '../ui/Divider';
import { Segments } from '../ui/Segments';
import { FindingList } from './FindingList';
import { PinnedBanner } from './PinnedBanner';
import { TestResultList } from './TestResultList';
import { type ToolAction, ToolActionBar } from './ToolActionBar';

const SEGMENTS = [
  { value: 'results', label: 'Results' },
  { value: 'diff', label: 'Diff' },
  { value: 'output', label: 'Output' },
] as const;

interface ReportViewProps {
  tool: QualityTool;
  run: ToolRun;
  report: ToolReport;
  isComplete: boolean;
}

export function ReportView({ tool, run, report, isComplete }: ReportViewProps): ReactElement {
  const { quality } = useToolWorkspace();
  const { findings, tests, fixes = [], fixableCount = 0 } = report;
  const hasDiff = fixes.length > 0;
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>(hasDiff ? 'diff' : 'results');

  /** Apply is offered only beside the diff that it writes. */
  const getMainAction = (): ToolAction | undefined => {
    if (tests?.failures.length)
      return { label: 'Rerun failed', icon: 'rotate-ccw', runAction: () => quality.rerunFailedTests(tool) };
    if (segment === 'diff')
      return {
        label: `Apply to ${formatCount(fixes.length, 'file')}`,
        icon: 'check',
        runAction: () => quality.applyFixes(tool),
      };
    if (hasDiff) return { label: 'Preview fixes', icon: 'eye', runAction: async () => setSegment('diff') };
    if (fixableCount === 0) return undefined;
    return {
      label: 'Preview fixes',
      icon: 'eye',
      runAction: () => quality.runTool(tool, { includesDiff: true }),
    };
  };

  return (
    <>
      <Segments
        accessibilityLabel={`${tool.name} report`}
        options={SEGMENTS.filter(({ value }) => value !== 'diff' || hasDiff)}
        value={segment}
        onChange={setSegment}
      />
      <Divider />
      {!isComplete && (
        <PinnedBanner
          tone="warning"
          title="This report may be incomplete"
          message={`${tool.name} also met an error. See Output.`}
        />
      )}
      {segment === 'results' &&
        (tests ? (
          <TestResultList tests={tests} options={run.options} />
        ) : (
          <FindingList tool={tool} findings={findings} />
        ))}
      {segment === 'diff' && <DiffView files={fixes} hasFileHeaders />}
      {segment === 'output' && <CommandOutput run={run} />}
      <ToolActionBar tool={tool} mainAction={getMainAction()} />
    </>
  );
}
