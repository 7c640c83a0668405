import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeSessionState } from '../../lib/sessions/run-session';
import { useServices } from '../app/app-context';

/** Tells a screen reader how each run ended, whichever screen is shown. */
export function useSessionAnnouncements(): void {
  const { sessions } = useServices();
  useEffect(
    () =>
      sessions.store.subscribe(({ lastEndedSession: session }, previous) => {
        if (!session || session === previous.lastEndedSession) return;
        AccessibilityInfo.announceForAccessibility(`${session.command}: ${describeSessionState(session)}`);
      }),
    [sessions],
  );
}
