import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { QualityTool } from '../../lib/quality/quality-tool';
import { type RunSummary, summarizeOutcome } from '../../lib/quality/run-summary';
import { isActive } from '../../lib/sessions/run-session';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { TONE_ICONS } from '../ui/Banner';
import { Card } from '../ui/Card';
import { IconTile, type IconTileProps } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { RunToolButton } from './RunToolButton';
import { TOOL_ICONS } from './tool-icons';

export function ToolCard({ tool }: { tool: QualityTool }): ReactElement {
  const run = useStore(useToolWorkspace().quality.store, ({ runs }) => runs[tool.id]);
  const { tone, text }: RunSummary = run
    ? summarizeOutcome(run.outcome)
    : { tone: 'neutral', text: tool.purpose };
  return (
    <Card>
      <ListRow
        title={tool.name}
        detail={text}
        leading={<IconTile {...getTile(tool, tone)} />}
        action={<RunToolButton tool={tool} />}
        onPress={() => router.navigate(`/tools/quality/${tool.id}`)}
      />
      {run && isActive(run.session) && <ProgressBar accessibilityLabel={`${tool.name} is running`} />}
    </Card>
  );
}

function getTile(tool: QualityTool, tone: RunSummary['tone']): IconTileProps {
  if (tone === 'neutral') return { icon: TOOL_ICONS[tool.id], color: 'textSecondary' };
  return { icon: tone === 'success' ? 'check-circle' : TONE_ICONS[tone], color: tone };
}
