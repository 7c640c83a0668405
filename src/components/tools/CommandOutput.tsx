import type { ReactElement } from 'react';
import { isActive } from '../../lib/sessions/run-session';
import type { CommandRun } from '../../lib/workspace/command-runner';
import { TerminalOutput } from '../terminal/TerminalOutput';

/** The buffer of an ended run holds its outcome already. */
export function CommandOutput({ run: { session, buffer } }: { run: CommandRun }): ReactElement {
  return (
    <TerminalOutput key={session.id} buffer={buffer} session={isActive(session) ? session : undefined} />
  );
}
