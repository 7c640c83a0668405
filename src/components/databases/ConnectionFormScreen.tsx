import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { DEFAULT_CONNECTION_VALUES } from '../../lib/databases/connection-form';
import { describeError } from '../../lib/errors/describe-error';
import { useWorkspace } from '../app/app-context';
import { ErrorState } from '../ui/ErrorState';
import { ModalHeader } from '../ui/ModalHeader';
import { Screen } from '../ui/Screen';
import { useAsyncValue } from '../ui/use-async-value';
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

  const result = useAsyncValue(loadValues);

  if (!workspace) return <Redirect href="/tools" />;
  if (result.status === 'loaded')
    return <ConnectionForm workspace={workspace} connectionId={id} initialValues={result.value} />;
  return (
    <Screen isModal>
      <ModalHeader title="Connection" onClose={() => router.back()} />
      {result.status === 'failed' && (
        <ErrorState
          title="The connection did not load"
          message={describeError(result.error)}
          onRetry={result.retry}
        />
      )}
    </Screen>
  );
}
