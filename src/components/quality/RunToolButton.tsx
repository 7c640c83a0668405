import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { isTestRunner, type QualityTool } from '../../lib/quality/quality-tool';
import { isActive } from '../../lib/sessions/run-session';
import { useServices } from '../app/app-context';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Button } from '../ui/Button';
import { useCanRunTool } from './use-can-run-tool';

/** Runs `tool` on the whole project. While the tool runs, this is its Stop button. */
export function RunToolButton({
  tool,
  isSecondary,
}: {
  tool: QualityTool;
  isSecondary?: boolean;
}): ReactElement {
  const { sessions, toasts } = useServices();
  const { quality } = useToolWorkspace();
  const session = useStore(quality.store, ({ runs }) => runs[tool.id]?.session);
  const canRun = useCanRunTool(tool);

  if (session && isActive(session)) {
    return (
      <Button
        label="Stop"
        accessibilityLabel={`Stop ${tool.name}`}
        icon="square"
        onPress={() => void sessions.stopSession(session.id)}
      />
    );
  }
  return (
    <Button
      label={isSecondary && isTestRunner(tool) ? 'Run all' : 'Run'}
      accessibilityLabel={`Run ${tool.name}`}
      icon="play"
      variant={isSecondary ? 'secondary' : 'primary'}
      isDisabled={!canRun}
      onPress={() => void quality.runTool(tool).catch(toasts.showError)}
    />
  );
}
