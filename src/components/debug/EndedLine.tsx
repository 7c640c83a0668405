import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { DebugTarget } from '../../lib/debug/project-debugger';
import type { SlotProps } from '../editor/slots/slot-props';
import { showPreviewScreen } from '../server/open-preview';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { useBreakpoint } from '../ui/use-breakpoint';
import { StatusLine } from './StatusLine';

/** Leads from a finished session to what it has printed. */
export function EndedLine({
  workspace: { debug, editor },
  target,
}: SlotProps & { target: DebugTarget }): ReactElement {
  const isTablet = useBreakpoint('tablet');
  const isRequest = target === 'request';

  function showResult(): void {
    debug.dismissEndedSession();
    if (isTablet && isRequest) editor.panels.showSidePanel('preview');
    else if (isTablet) editor.panels.showBottomPanel('terminal');
    else if (isRequest) showPreviewScreen();
    else router.navigate('/terminal');
  }

  return (
    <StatusLine status="Debug" color="textSecondary" subject="Ended">
      <Button variant="link" label={isRequest ? 'Show page' : 'Show output'} onPress={showResult} />
      <IconButton
        icon="x"
        accessibilityLabel="Close the debugger"
        onPress={() => debug.dismissEndedSession()}
      />
    </StatusLine>
  );
}
