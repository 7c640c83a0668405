import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isTestFile, isTestRunner, type QualityTool } from '../../lib/quality/quality-tool';
import { getBaseName } from '../../protocol/paths';
import { useServices } from '../app/app-context';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { CONTENT_COLUMN_STYLE } from '../ui/ScrollBody';
import { createStylesHook } from '../ui/theme-context';
import { RunToolButton } from './RunToolButton';
import { useCanRunTool } from './use-can-run-tool';

export interface ToolAction {
  label: string;
  icon: IconName;
  runAction: () => Promise<void>;
}

interface ToolActionBarProps {
  tool: QualityTool;
  /** Without one, Run is the main action. */
  mainAction?: ToolAction;
}

export function ToolActionBar({ tool, mainAction }: ToolActionBarProps): ReactElement {
  const styles = useStyles();
  const { toasts } = useServices();
  const { editor, quality } = useToolWorkspace();
  const activePath = useStore(editor.store, (state) => state.activePath);
  const canRun = useCanRunTool(tool);

  return (
    <Bar style={styles.bar}>
      <View style={[CONTENT_COLUMN_STYLE, styles.content]}>
        {isTestRunner(tool) && activePath !== undefined && isTestFile(activePath) && (
          <Button
            label={`Run ${getBaseName(activePath)}`}
            icon="file"
            isDisabled={!canRun}
            onPress={() => void quality.runTool(tool, { testFile: activePath }).catch(toasts.showError)}
          />
        )}
        <View style={styles.row}>
          <View style={!mainAction && styles.fill}>
            <RunToolButton tool={tool} isSecondary={mainAction !== undefined} />
          </View>
          {mainAction && (
            <Button
              label={mainAction.label}
              icon={mainAction.icon}
              variant="primary"
              isDisabled={!canRun}
              onPress={() => void mainAction.runAction().catch(toasts.showError)}
              style={styles.fill}
            />
          )}
        </View>
      </View>
    </Bar>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border },
  content: { gap: 8, paddingVertical: 12 },
  row: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
}));
