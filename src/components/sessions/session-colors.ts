import type { SessionState } from '../../lib/sessions/run-session';
import type { ColorToken } from '../../theme';

export const SESSION_STATE_COLORS: Record<SessionState, ColorToken> = {
  idle: 'textSecondary',
  starting: 'warning',
  running: 'success',
  exited: 'success',
  failed: 'error',
  stopped: 'textSecondary',
};
