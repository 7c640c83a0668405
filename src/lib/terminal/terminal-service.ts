import { createStore } from 'zustand/vanilla';
import type { TerminalSize } from '../../protocol/engine';
import { PROJECT_DIRECTORY } from '../../protocol/paths';
import { decodeBytes } from '../encoding/base64';
import type { Spawn } from '../engine/spawn';
import { isActive, type RunSession, type SessionKind } from '../sessions/run-session';
import type { SessionService, StartedSession } from '../sessions/session-service';
import { formatCommand } from '../text/format';
import { TerminalBuffer } from './terminal-buffer';

export interface TerminalTab {
  session: RunSession;
  buffer: TerminalBuffer;
}

export interface TerminalState {
  /** The newest is first. */
  tabs: TerminalTab[];
  selectedSessionId?: string;
}

const MAX_ENDED_TAB_COUNT = 5;
const TERMINAL_ENVIRONMENT = { TERM: 'xterm-256color' };

/** The terminal of one project: a tab for each of its recent runs. */
export class TerminalService {
  readonly store = createStore<TerminalState>(() => ({ tabs: [] }));
  private size: TerminalSize = { columnCount: 44, rowCount: 24 };

  constructor(
    private readonly projectId: string,
    private readonly spawn: Spawn,
    private readonly sessions: SessionService,
  ) {}

  /** Runs `command` in the project root. Its tab replaces that of the previous run of the same command. */
  runCommand(command: string[], kind: SessionKind): StartedSession {
    const commandLine = formatCommand(command);
    const buffer = new TerminalBuffer(this.size);
    const session = this.sessions.startSession({
      projectId: this.projectId,
      kind,
      command: commandLine,
      spawnProcess: () =>
        this.spawn(command, PROJECT_DIRECTORY, TERMINAL_ENVIRONMENT, { terminalSize: this.size }),
      consumeOutput: async (output) => {
        for await (const { data } of output) await buffer.write(decodeBytes(data));
        await buffer.waitUntilParsed();
      },
      onChange: (changedSession) => this.storeTab({ session: changedSession, buffer }),
    });
    session.process.closeStdin();
    this.selectTab(session.id);
    this.removeOldTabs(commandLine);
    return session;
  }

  selectTab(sessionId: string): void {
    this.store.setState({ selectedSessionId: sessionId });
  }

  resize(size: TerminalSize): void {
    if (size.columnCount === this.size.columnCount && size.rowCount === this.size.rowCount) return;
    this.size = size;
    for (const { buffer } of this.store.getState().tabs) buffer.resize(size);
  }

  private storeTab(tab: TerminalTab): void {
    const { tabs } = this.store.getState();
    const previousTab = tabs.find(({ buffer }) => buffer === tab.buffer);
    this.store.setState({
      tabs: previousTab ? tabs.map((other) => (other === previousTab ? tab : other)) : [tab, ...tabs],
    });
  }

  private removeOldTabs(repeatedCommandLine: string): void {
    const { tabs } = this.store.getState();
    const keptEndedTabs = tabs
      .filter(({ session }) => !isActive(session) && session.command !== repeatedCommandLine)
      .slice(0, MAX_ENDED_TAB_COUNT);
    this.store.setState({ tabs: tabs.filter((tab) => isActive(tab.session) || keptEndedTabs.includes(tab)) });
  }
}
