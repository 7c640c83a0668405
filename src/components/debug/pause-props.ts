import type { DebugSession, Pause } from '../../lib/debug/debug-session';
import type { DebugSettings } from '../../lib/debug/debug-settings';

export interface PauseProps {
  session: DebugSession;
  pause: Pause;
  settings: DebugSettings;
}
