import type { ReactElement } from 'react';
import type { RunSession } from '../../lib/sessions/run-session';
import { useServices } from '../app/app-context';
import { Button } from '../ui/Button';

export function StopButton({ session }: { session: RunSession }): ReactElement {
  const { sessions } = useServices();
  return (
    <Button
      label="Stop"
      accessibilityLabel={`Stop ${session.command}`}
      icon="square"
      onPress={() => void sessions.stopSession(session.id)}
    />
  );
}
