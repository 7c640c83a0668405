import { createStore } from 'zustand/vanilla';
import type { AppDatabase } from '../database/app-database';
import type { SpawnedProcess } from '../engine/spawn';
import {
  getFinalState,
  isActive,
  MAX_ACTIVE_SESSION_COUNT,
  type RunSession,
  SessionLimitError,
} from './run-session';
import { storeSession } from './session-table';

export interface SessionRequest extends Pick<RunSession, 'projectId' | 'kind' | 'command' | 'port'> {
  spawnProcess: () => SpawnedProcess;
  /** The session ends when the process has ended and this has resolved. */
  consumeOutput: (output: SpawnedProcess['output']) => Promise<void>;
  /** Called with each state from `starting` on, the first time before `startSession` returns. */
  onChange: (session: RunSession) => void;
}

export interface StartedSession {
  id: string;
  process: SpawnedProcess;
  /** Resolves to the session in its final state. */
  ended: Promise<RunSession>;
}

export interface SessionsState {
  activeSessions: RunSession[];
  lastEndedSession?: RunSession;
}

/** Tracks the runs that the user started, across all projects, and enforces their limit. */
export class SessionService {
  readonly store = createStore<SessionsState>(() => ({ activeSessions: [] }));
  private readonly startedSessions = new Map<string, StartedSession>();
  private readonly stoppingSessionIds = new Set<string>();

  constructor(
    private readonly database: AppDatabase,
    private readonly createUuid: () => string,
    private readonly reportError: (error: unknown) => void,
  ) {}

  /** Throws `SessionLimitError` without spawning anything. */
  startSession({ spawnProcess, consumeOutput, onChange, ...fields }: SessionRequest): StartedSession {
    const { activeSessions } = this.store.getState();
    if (activeSessions.length >= MAX_ACTIVE_SESSION_COUNT) throw new SessionLimitError(activeSessions);

    const session: RunSession = { ...fields, id: this.createUuid(), state: 'idle', startedAt: Date.now() };
    const process = spawnProcess();
    const outputConsumed = consumeOutput(process.output).catch(this.reportError);
    const ended = this.followProcess(session, process, outputConsumed, (changedSession) => {
      this.recordSession(changedSession);
      onChange(changedSession);
    });
    const startedSession = { id: session.id, process, ended };
    this.startedSessions.set(session.id, startedSession);
    return startedSession;
  }

  async stopSession(sessionId: string): Promise<void> {
    const startedSession = this.startedSessions.get(sessionId);
    if (!startedSession) return;
    this.stoppingSessionIds.add(sessionId);
    startedSession.process.kill();
    await startedSession.ended;
  }

  private async followProcess(
    session: RunSession,
    process: SpawnedProcess,
    outputConsumed: Promise<void>,
    publishSession: (session: RunSession) => void,
  ): Promise<RunSession> {
    publishSession({ ...session, state: 'starting' });
    await process.started;
    publishSession({ ...session, state: 'running' });

    const result = await process.result;
    const durationMs = Date.now() - session.startedAt;
    await outputConsumed;
    const state = getFinalState(result, this.stoppingSessionIds.delete(session.id));
    const endedSession = { ...session, ...result, state, durationMs };
    this.startedSessions.delete(session.id);
    publishSession(endedSession);
    return endedSession;
  }

  private recordSession(session: RunSession): void {
    const otherSessions = this.store.getState().activeSessions.filter(({ id }) => id !== session.id);
    this.store.setState(
      isActive(session)
        ? {
            activeSessions: [...otherSessions, session].sort(
              (first, second) => first.startedAt - second.startedAt,
            ),
          }
        : { activeSessions: otherSessions, lastEndedSession: session },
    );
    storeSession(this.database, session).catch(this.reportError);
  }
}
