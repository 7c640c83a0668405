import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { describeDebuggerState } from '../../lib/debug/describe-debugger';
import { getBaseName } from '../../protocol/paths';
import { DetailHeader } from '../app/DetailHeader';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ScrollBody } from '../ui/ScrollBody';
import { BreakpointList } from './BreakpointList';
import { DebugNextRunSwitch, ExceptionsSwitch } from './DebugSwitches';
import { SessionControls } from './SessionControls';
import { useDebugFileCommand } from './use-debug-file-command';
import { useXdebugAvailability } from './use-xdebug-availability';

export function DebugScreen(): ReactElement {
  const workspace = useToolWorkspace();
  const state = useStore(workspace.debug.store);
  const isAvailable = useXdebugAvailability(workspace);
  const command = useDebugFileCommand(workspace);
  const editorButton = (
    <IconButton icon="code" accessibilityLabel="Show in Editor" onPress={() => router.navigate('/editor')} />
  );
  return (
    <>
      <DetailHeader
        title="Debug"
        subtitle={`Xdebug · ${isAvailable ? describeDebuggerState(state) : 'Unavailable'}`}
      />
      <ScrollBody>
        {!isAvailable && (
          <Banner
            tone="warning"
            title={`PHP ${workspace.project.runtimeVersion} has no Xdebug`}
            message="Debugging needs that extension. Choose another PHP version for this project, or download this one again."
            action={{ label: 'Choose a version', onPress: () => router.navigate('/tools/php') }}
          />
        )}
        {state.session && (
          <Card>
            <SessionControls session={state.session} pause={state.pause} action={editorButton} />
          </Card>
        )}
        <Card>
          <DebugNextRunSwitch workspace={workspace} />
          <ExceptionsSwitch workspace={workspace} />
        </Card>
        {command && (
          <Button
            variant="primary"
            icon="crosshair"
            label={`Debug ${getBaseName(command.path)}`}
            onPress={command.debugFile}
          />
        )}
        <BreakpointList workspace={workspace} />
      </ScrollBody>
    </>
  );
}
