import { useStore } from 'zustand';
import type { QualityTool } from '../../lib/quality/quality-tool';
import { useToolWorkspace } from '../tools/use-tool-workspace';

export function useCanRunTool(tool: QualityTool): boolean {
  const { quality } = useToolWorkspace();
  const isAvailable = useStore(quality.detector.store, ({ availableTools }) => availableTools.includes(tool));
  const isBusy = useStore(quality.store, (state) => state.isBusy);
  return isAvailable && !isBusy;
}
