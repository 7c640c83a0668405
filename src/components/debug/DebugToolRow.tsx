import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { describeDebuggerState } from '../../lib/debug/describe-debugger';
import { formatCount } from '../../lib/text/format';
import { DetailLinkRow } from '../app/DetailLinkRow';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { useXdebugAvailability } from './use-xdebug-availability';

export function DebugToolRow(): ReactElement {
  const workspace = useToolWorkspace();
  const status = useStore(workspace.debug.store, describeDebuggerState);
  const { breakpoints } = useStore(workspace.debug.settings.store);
  const detail = useXdebugAvailability(workspace)
    ? `${status} · ${formatCount(breakpoints.length, 'breakpoint')}`
    : `PHP ${workspace.project.runtimeVersion} has no Xdebug`;
  return <DetailLinkRow href="/tools/debug" icon="crosshair" color="error" title="Debug" detail={detail} />;
}
