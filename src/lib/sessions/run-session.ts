import { EXIT_CODES, type ProcessResult } from '../engine/spawn';

export const MAX_ACTIVE_SESSION_COUNT = 3;

export type SessionKind = 'script' | 'server' | 'tool' | 'composer';
export type SessionState = 'idle' | 'starting' | 'running' | 'exited' | 'failed' | 'stopped';

/** A run that the user started. */
export interface RunSession {
  id: string;
  projectId: string;
  kind: SessionKind;
  /** For display. The process gets an argument array. */
  command: string;
  state: SessionState;
  exitCode?: number;
  startedAt: number;
  port?: number;
  durationMs?: number;
  /** Why the process could not start or ended abnormally. */
  error?: Error;
}

export class SessionLimitError extends Error {
  constructor(readonly activeSessions: RunSession[]) {
    super(`The limit of ${MAX_ACTIVE_SESSION_COUNT} active sessions is reached`);
    this.name = 'SessionLimitError';
  }
}

export function isActive({ state }: Pick<RunSession, 'state'>): boolean {
  return state === 'starting' || state === 'running';
}

export function getFinalState({ exitCode }: ProcessResult, wasStopRequested: boolean): SessionState {
  if (exitCode === 0) return 'exited';
  // The debugger's Stop kills the process without knowing its session.
  return wasStopRequested || exitCode === EXIT_CODES.killed ? 'stopped' : 'failed';
}

export function describeSessionState({ state, exitCode }: Pick<RunSession, 'state' | 'exitCode'>): string {
  const descriptions: Record<SessionState, string> = {
    idle: 'Idle',
    starting: 'Starting',
    running: 'Running',
    exited: `Exited · code ${exitCode}`,
    failed: `Failed · code ${exitCode}`,
    stopped: 'Stopped',
  };
  return descriptions[state];
}
