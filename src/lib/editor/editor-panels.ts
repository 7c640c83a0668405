import { createStore } from 'zustand/vanilla';

export type SidePanelId = 'outline' | 'preview';
export type BottomPanelId = 'terminal' | 'problems' | 'debug';
export type OverlayId = 'menu' | 'problems' | 'goToLine' | 'encoding';

interface PanelState {
  /** Undefined while the side panel is closed. Only a tablet has it. */
  sidePanelId?: SidePanelId;
  /** Undefined while the bottom panel is collapsed to its tabs. Only a tablet has it. */
  bottomPanelId?: BottomPanelId;
  /** The editor's own sheet or dialog that is open. */
  overlayId?: OverlayId;
}

/** What surrounds or covers the code. */
export class EditorPanels {
  readonly store = createStore<PanelState>(() => ({ sidePanelId: 'outline', bottomPanelId: 'terminal' }));

  showSidePanel(sidePanelId: SidePanelId | undefined): void {
    this.store.setState({ sidePanelId });
  }

  showBottomPanel(bottomPanelId: BottomPanelId | undefined): void {
    this.store.setState({ bottomPanelId });
  }

  showOverlay(overlayId: OverlayId): void {
    this.store.setState({ overlayId });
  }

  /** Does nothing when another overlay has replaced it, since a sheet reports its closing late. */
  closeOverlay(overlayId: OverlayId): void {
    if (this.store.getState().overlayId === overlayId) this.store.setState({ overlayId: undefined });
  }
}
