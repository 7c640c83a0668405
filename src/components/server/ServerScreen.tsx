import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DetailHeader } from '../app/DetailHeader';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { AsyncContent } from '../ui/AsyncContent';
import { RequestLog } from './RequestLog';
import { ServerForm } from './ServerForm';

export function ServerScreen(): ReactElement {
  const workspace = useToolWorkspace();
  const server = useStore(workspace.server.store, (state) => state.server);
  return (
    <>
      <DetailHeader title="Server" subtitle={server ? 'Only this device can reach it' : 'Stopped'} />
      {server ? (
        <RequestLog projectServer={workspace.server} server={server} />
      ) : (
        <AsyncContent loadValue={workspace.server.loadFormValues} errorTitle="The settings could not be read">
          {(values) => <ServerForm workspace={workspace} initialValues={values} />}
        </AsyncContent>
      )}
    </>
  );
}
