import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { QualityTool } from '../../lib/quality/quality-tool';
import { describeAvailability, QUALITY_TOOLS } from '../../lib/quality/quality-tools';
import { useServices } from '../app/app-context';
import { DetailHeader } from '../app/DetailHeader';
import { ComposerRunPanel } from '../composer/ComposerRunPanel';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { ToolCard } from './ToolCard';
import { UnavailableToolCard } from './UnavailableToolCard';

export function QualityScreen(): ReactElement {
  const { toasts } = useServices();
  const { composer, quality } = useToolWorkspace();
  const { availableTools } = useStore(quality.detector.store);
  const unavailableTools = QUALITY_TOOLS.filter((tool) => !availableTools.includes(tool));

  // After a failure this stays set, so that Composer's output stays on screen.
  const [addedTool, setAddedTool] = useState<QualityTool>();
  const addTool = async (tool: QualityTool): Promise<void> => {
    setAddedTool(tool);
    if (!(await composer.requireTool(tool.packageName, tool.pluginName))) return;
    setAddedTool(undefined);
    toasts.showSuccess(`Added ${tool.name}`);
  };

  return (
    <>
      <DetailHeader title="Quality" subtitle={describeAvailability(availableTools)} />
      <ScrollBody>
        {availableTools.length > 0 && (
          <View style={styles.cards}>
            {availableTools.map((tool) => (
              <ToolCard key={tool.id} tool={tool} />
            ))}
          </View>
        )}
        {unavailableTools.length > 0 && (
          <Section title="Unavailable">
            {unavailableTools.map((tool) => (
              <UnavailableToolCard
                key={tool.id}
                tool={tool}
                isRequested={tool === addedTool}
                onAdd={() => void addTool(tool).catch(toasts.showError)}
              />
            ))}
          </Section>
        )}
      </ScrollBody>
      {addedTool && <ComposerRunPanel />}
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: 8 } });
