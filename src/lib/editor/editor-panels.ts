import { createStore } from 'zustand/vanilla';

export type SidePanelId = 'outline' | 'preview';
export type BottomPanelId = 'terminal' | 'problems' | 'debug';

interface PanelState {
  /** Undefined while the side panel is closed. */
  sidePanelId?: SidePanelId;
  /** Undefined while the bottom panel is collapsed to its tabs. */
  bottomPanelId?: BottomPanelId;
}

/** Which panels surround the code on a tablet. A phone has neither. */
export class EditorPanels {
  readonly store = createStore<PanelState>(() => ({ sidePanelId: 'outline', bottomPanelId: 'terminal' }));

  showSidePanel(sidePanelId: SidePanelId | undefined): void {
    this.store.setState({ sidePanelId });
  }

  showBottomPanel(bottomPanelId: BottomPanelId | undefined): void {
    this.store.setState({ bottomPanelId });
  }
}
