import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { isActive } from '../../lib/sessions/run-session';
import type { TerminalService } from '../../lib/terminal/terminal-service';
import type { TerminalTab } from '../../lib/terminal/terminal-tab';
import { TerminalOutput } from './TerminalOutput';

interface TabOutputProps {
  terminal: TerminalService;
  tab: TerminalTab;
  /** Shown until the first run. */
  emptyState: ReactElement;
}

export function TabOutput({ terminal, tab, emptyState }: TabOutputProps): ReactElement {
  const { session, shellState } = useStore(tab.store);
  return (
    <TerminalOutput
      buffer={tab.buffer}
      // The outcome of an ended run is a row of the buffer.
      session={session && isActive(session) ? session : undefined}
      cwd={shellState.cwd}
      placeholder={session ? undefined : emptyState}
      onResize={terminal.setSize}
    />
  );
}
