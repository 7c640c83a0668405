import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { QUALITY_TOOLS } from '../../lib/quality/quality-tools';
import { summarizeOutcome } from '../../lib/quality/run-summary';
import { DetailHeader } from '../app/DetailHeader';
import { useShowLocation } from '../tools/use-show-location';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ReportView } from './ReportView';
import { TOOL_ICONS } from './tool-icons';
import { ToolActionBar } from './ToolActionBar';
import { ToolOutput } from './ToolOutput';

/** The latest run of one tool. */
export function ToolScreen(): ReactElement {
  const { toolId } = useLocalSearchParams<{ toolId: string }>();
  const { runs } = useStore(useToolWorkspace().quality.store);
  const showLocation = useShowLocation();
  const tool = QUALITY_TOOLS.find(({ id }) => id === toolId);
  if (!tool) return <Redirect href="/tools/quality" />;

  const run = runs[tool.id];
  if (!run) {
    return (
      <>
        <DetailHeader isNested title={tool.name} subtitle={tool.purpose} />
        <EmptyState
          icon={TOOL_ICONS[tool.id]}
          title="Not run yet"
          message={`Tap Run to see what ${tool.name} finds. A run changes none of your code.`}
        />
        <ToolActionBar tool={tool} />
      </>
    );
  }

  const { outcome, configFile } = run;
  return (
    <>
      <DetailHeader
        isNested
        title={tool.name}
        subtitle={summarizeOutcome(outcome).text}
        actions={
          <IconButton
            icon="sliders"
            accessibilityLabel={`Open ${configFile}`}
            onPress={() => showLocation({ file: configFile, line: 1 })}
          />
        }
      />
      {outcome.status === 'reported' ? (
        <ReportView tool={tool} run={run} report={outcome.report} isComplete={outcome.isComplete} />
      ) : (
        <>
          <ToolOutput tool={tool} run={run} />
          <ToolActionBar tool={tool} />
        </>
      )}
    </>
  );
}
