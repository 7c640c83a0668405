import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { DEFAULT_CONNECTION_VALUES } from '../../lib/databases/connection-form';
import { useWorkspace } from '../app/app-context';
import { AsyncContent } from '../ui/AsyncContent';
import { ConnectionForm } from './ConnectionForm';

/** Edits the connection that the `id` parameter names. Without that parameter, it adds one. */
export function ConnectionFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const workspace = useWorkspace();
  const connections = workspace?.databases.connections;
  const loadValues = useCallback(async () => {
    const connection = connections?.store.getState().connections.find((saved) => saved.id === id);
    return connections && connection ? connections.readValues(connection) : DEFAULT_CONNECTION_VALUES;
  }, [connections, id]);

  if (!workspace) return <Redirect href="/tools" />;
  return (
    <AsyncContent loadValue={loadValues} errorTitle="The connection did not load">
      {(values) => <ConnectionForm workspace={workspace} connectionId={id} initialValues={values} />}
    </AsyncContent>
  );
}
