import { createStore } from 'zustand/vanilla';
import type { TcpSocket } from '../platform/sockets';
import { DebugSession, type Pause } from './debug-session';
import { DebugSettings } from './debug-settings';

export type DebugTarget = 'script' | 'request';

export interface DebuggerState {
  /** "Debug next run". */
  isArmed: boolean;
  /** The session that the panel shows: one that is paused, or else the newest. */
  session?: DebugSession;
  pause?: Pause;
  /** What the last session debugged, from its end until the user dismisses it. */
  endedTarget?: DebugTarget;
  /** The line whose breakpoint the user is editing. */
  editedLocation?: { path: string; line: number };
}

/** The debugger of one project. A script's PHP children are debugged too, so it may have several sessions. */
export class ProjectDebugger {
  readonly store = createStore<DebuggerState>(() => ({ isArmed: false }));
  readonly settings: DebugSettings;
  private sessions: DebugSession[] = [];

  constructor(
    createUuid: () => string,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.settings = new DebugSettings(createUuid);
    this.settings.store.subscribe(({ watches }, previous) => {
      if (watches !== previous.watches) void this.store.getState().session?.refreshWatches();
    });
  }

  setArmed(isArmed: boolean): void {
    this.store.setState({ isArmed });
  }

  /** Returns whether the run that is starting is to be debugged, and turns "Debug next run" off. */
  takeNextRun(): boolean {
    const { isArmed } = this.store.getState();
    if (isArmed) this.setArmed(false);
    return isArmed;
  }

  editBreakpoint(editedLocation: DebuggerState['editedLocation']): void {
    this.store.setState({ editedLocation });
  }

  dismissEndedSession(): void {
    this.store.setState({ endedTarget: undefined });
  }

  startSession(socket: TcpSocket, target: DebugTarget, stopProcess: () => void): void {
    const { settings, reportError } = this;
    const session = new DebugSession(socket, {
      getSettings: settings.store.getState,
      stopProcess,
      reportError,
    });
    const unsubscribe = session.store.subscribe(() => this.showSession(target));
    this.sessions.push(session);
    this.showSession(target);
    void session.ended.then(() => {
      unsubscribe();
      this.sessions = this.sessions.filter((other) => other !== session);
      this.showSession(target);
    });
  }

  private showSession(changedTarget: DebugTarget): void {
    const pausedSessions = this.sessions.filter(({ store }) => store.getState().pause);
    const shownSession = pausedSessions.find((candidate) => candidate === this.store.getState().session);
    const session = shownSession ?? pausedSessions[0] ?? this.sessions.at(-1);
    this.store.setState({
      session,
      pause: session?.store.getState().pause,
      endedTarget: session ? undefined : changedTarget,
    });
  }
}
