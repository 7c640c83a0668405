import { useStore } from 'zustand';
import type { OpenTab, TerminalService } from '../../lib/terminal/terminal-service';

export function useSelectedTab(terminal: TerminalService): OpenTab {
  return useStore(terminal.store, () => terminal.selectedTab);
}
