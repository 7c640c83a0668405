import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { QualityTool } from '../../lib/quality/quality-tool';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { RunToolButton } from './RunToolButton';

interface UnavailableToolCardProps {
  tool: QualityTool;
  /** Whether Composer's latest action is adding this tool. */
  isRequested: boolean;
  onAdd: () => void;
}

export function UnavailableToolCard({ tool, isRequested, onAdd }: UnavailableToolCardProps): ReactElement {
  const isComposerBusy = useStore(useToolWorkspace().composer.store, (state) => state.isBusy);
  return (
    <Card>
      <View role="group" aria-label={`${tool.name}, unavailable`} style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="rowTitle" style={styles.title}>
            {tool.name}
          </Text>
          <Button
            label="Add"
            accessibilityLabel={`Add ${tool.name}`}
            variant="link"
            isBusy={isRequested && isComposerBusy}
            isDisabled={isComposerBusy}
            onPress={onAdd}
          />
          <RunToolButton tool={tool} />
        </View>
        <Text variant="secondary" color="textSecondary">
          Add {tool.packageName} with Composer require --dev
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4, paddingTop: 8, paddingRight: 8, paddingBottom: 12, paddingLeft: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
