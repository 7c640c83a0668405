import type { ReactElement } from 'react';
import { ServerScreen } from '../server/ServerScreen';
import { useBreakpoint } from '../ui/use-breakpoint';
import { ToolList } from './ToolList';
import { useProjectSwitchReset } from './use-project-switch-reset';

/** On a tablet the list is beside this route, so it shows the default tool. */
export function ToolsIndexScreen(): ReactElement {
  useProjectSwitchReset();
  return useBreakpoint('tablet') ? <ServerScreen /> : <ToolList />;
}
