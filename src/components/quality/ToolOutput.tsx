import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../lib/errors/describe-error';
import type { QualityTool } from '../../lib/quality/quality-tool';
import type { ToolRun } from '../../lib/quality/tool-run';
import { SCREEN_PADDING } from '../../theme';
import { TerminalOutput } from '../terminal/TerminalOutput';
import { Banner } from '../ui/Banner';

/** A run that has no report: it is under way, was stopped, or has failed. */
export function ToolOutput({ tool, run }: { tool: QualityTool; run: ToolRun }): ReactElement {
  const { outcome } = run;
  return (
    <>
      {outcome.status === 'failed' && (
        <View style={BANNER_AREA_STYLE}>
          <Banner
            tone="error"
            title={`${tool.name} failed`}
            message={
              outcome.error ? describeError(outcome.error) : 'It gave no usable result. Its output is below.'
            }
          />
        </View>
      )}
      <TerminalOutput key={run.session.id} buffer={run.buffer} session={run.session} />
    </>
  );
}

export const { bannerArea: BANNER_AREA_STYLE } = StyleSheet.create({
  bannerArea: { paddingTop: SCREEN_PADDING, paddingHorizontal: SCREEN_PADDING, paddingBottom: 4 },
});
