import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { MAX_ACTIVE_SESSION_COUNT } from '../../lib/sessions/run-session';
import { useServices } from '../app/app-context';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { StatusDot } from '../ui/StatusDot';
import { SESSION_STATE_COLORS } from './session-colors';
import { StopButton } from './StopButton';

/** The sessions that are running in any project. */
export function ActiveSessions(): ReactElement | null {
  const services = useServices();
  const { activeSessions } = useStore(services.sessions.store);
  const { projects } = useStore(services.projects.store);
  if (activeSessions.length === 0) return null;

  return (
    <Section title={`Running · ${activeSessions.length} of ${MAX_ACTIVE_SESSION_COUNT}`}>
      <Card>
        {activeSessions.map((session) => (
          <ListRow
            key={session.id}
            title={session.command}
            detail={`${projects.find(({ id }) => id === session.projectId)?.name} · ${session.kind}`}
            leading={<StatusDot color={SESSION_STATE_COLORS[session.state]} />}
            action={<StopButton session={session} />}
          />
        ))}
      </Card>
    </Section>
  );
}
