import type { ReactElement } from 'react';
import { describeError } from '../../lib/errors/describe-error';
import type { QualityTool } from '../../lib/quality/quality-tool';
import type { ToolRun } from '../../lib/quality/tool-run';
import { CommandOutput } from '../tools/CommandOutput';
import { PinnedBanner } from './PinnedBanner';

/** A run that has no report: it is under way, was stopped, or has failed. */
export function ToolOutput({ tool, run }: { tool: QualityTool; run: ToolRun }): ReactElement {
  const { outcome } = run;
  return (
    <>
      {outcome.status === 'failed' && (
        <PinnedBanner
          tone="error"
          title={`${tool.name} failed`}
          message={
            outcome.error ? describeError(outcome.error) : 'It gave no usable result. Its output is below.'
          }
        />
      )}
      <CommandOutput run={run} />
    </>
  );
}
