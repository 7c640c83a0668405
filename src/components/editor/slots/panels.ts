import type { ComponentType } from 'react';
import type { DimensionValue } from 'react-native';
import type { BottomPanelId, SidePanelId } from '../../../lib/editor/editor-panels';
import { PhoneDebugPanel } from '../../debug/PhoneDebugPanel';
import { TabletDebugPanel } from '../../debug/TabletDebugPanel';
import { LanguageOverlays } from '../../language/LanguageOverlays';
import { OutlineView } from '../../language/OutlineView';
import { ProblemsView } from '../../problems/ProblemsView';
import { PreviewPanel } from '../../server/PreviewPanel';
import { TerminalPanel } from '../../terminal/TerminalPanel';
import type { IconName } from '../../ui/Icon';
import type { SlotProps } from './slot-props';

// What other features show around the code.

interface Panel<Id> {
  id: Id;
  title: string;
  Content: ComponentType<SlotProps>;
}

/** On a tablet, right of the code, one at a time. Each gets a toolbar button, and a heading with its title. */
export const SIDE_PANELS: (Panel<SidePanelId> & { icon: IconName; width: DimensionValue })[] = [
  { id: 'outline', title: 'Outline', icon: 'list', width: 256, Content: OutlineView },
  { id: 'preview', title: 'Preview', icon: 'globe', width: '42%', Content: PreviewPanel },
];

/** On a tablet, the tabs of the panel under the code. */
export const BOTTOM_PANELS: (Panel<BottomPanelId> & { height: DimensionValue })[] = [
  { id: 'terminal', title: 'Terminal', height: '34%', Content: TerminalPanel },
  { id: 'problems', title: 'Problems', height: '34%', Content: ProblemsView },
  { id: 'debug', title: 'Debug', height: '42%', Content: TabletDebugPanel },
];

/** On a phone, under the code. Each sets its own height, and renders null while it has nothing to show. */
export const PHONE_PANELS: ComponentType<SlotProps>[] = [PhoneDebugPanel];

/** Mounted with the screen at every width, for a feature's sheets and dialogs. */
export const OVERLAYS: ComponentType<SlotProps>[] = [LanguageOverlays];
