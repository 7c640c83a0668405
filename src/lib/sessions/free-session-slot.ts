import type { PromptService } from '../feedback/prompt-service';
import { MAX_ACTIVE_SESSION_COUNT } from './run-session';
import type { SessionService } from './session-service';

/** At the session limit, asks the user which session to stop. Returns whether another session may start. */
export async function freeSessionSlot(sessions: SessionService, prompts: PromptService): Promise<boolean> {
  const { activeSessions } = sessions.store.getState();
  if (activeSessions.length < MAX_ACTIVE_SESSION_COUNT) return true;

  const sessionId = await prompts.askUser({
    title: `${MAX_ACTIVE_SESSION_COUNT} sessions are running`,
    message: 'That is the most that can run at once. Stop one to start another.',
    choices: activeSessions.map(({ id, command }) => ({
      answer: id,
      label: `Stop ${command}`,
      variant: 'secondary',
    })),
  });
  if (sessionId === undefined) return false;
  await sessions.stopSession(sessionId);
  return true;
}
