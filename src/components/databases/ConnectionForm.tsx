import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  CONNECTION_SCHEMA,
  type ConnectionValues,
  DRIVERS,
  getDatabaseName,
} from '../../lib/databases/connection-form';
import { readEnvironmentValues } from '../../lib/databases/environment-file';
import type { Workspace } from '../../lib/workspace/workspace';
import type { DriverName } from '../../protocol/databases';
import { useServices } from '../app/app-context';
import { useFormExit } from '../app/use-form-exit';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { Segments } from '../ui/Segments';
import { ConnectionErrorBanner } from './ConnectionErrorBanner';
import { ServerFields } from './ServerFields';

const DRIVER_OPTIONS = (['mysql', 'pgsql', 'sqlite'] as const).map((value) => ({
  value,
  label: DRIVERS[value].label,
}));

interface ConnectionFormProps {
  workspace: Workspace;
  connectionId: string | undefined;
  initialValues: ConnectionValues;
}

export function ConnectionForm({
  workspace,
  connectionId,
  initialValues,
}: ConnectionFormProps): ReactElement {
  const { databases, volume } = workspace;
  const { prompts, toasts } = useServices();
  const form = useForm({ defaultValues: initialValues, resolver: yupResolver(CONNECTION_SCHEMA) });
  const { control, formState, getValues, handleSubmit, reset, setValue } = form;
  const [driver, sshCredentialId] = useWatch({ control, name: ['driver', 'sshCredentialId'] });
  const [connectionTest, setConnectionTest] = useState<{ isRunning?: boolean; error?: unknown }>({});
  const [isFinished, setIsFinished] = useState(false);
  useFormExit({ isDirty: formState.isDirty, isSubmitSuccessful: isFinished });

  const changeDriver = (newDriver: DriverName): void => {
    if (getValues('port') === DRIVERS[driver].defaultPort) setValue('port', DRIVERS[newDriver].defaultPort);
    setValue('driver', newDriver, { shouldDirty: true });
  };
  const fillFromEnvironment = async (): Promise<void> => {
    reset({ ...getValues(), ...(await readEnvironmentValues(volume)) }, { keepDefaultValues: true });
  };
  const testConnection = handleSubmit(async (values) => {
    setConnectionTest({ isRunning: true });
    try {
      await databases.testConnection(values);
      setConnectionTest({});
      toasts.showSuccess('The connection works');
    } catch (error) {
      setConnectionTest({ error });
    }
  });
  const saveConnection = handleSubmit(async (values) => {
    await databases.connections.saveConnection(values, connectionId);
    setIsFinished(true);
  });
  const confirmDeletion = async (id: string): Promise<void> => {
    const answer = await prompts.askUser({
      title: `Delete the connection to “${getDatabaseName(initialValues)}”?`,
      message: 'Its settings and password will be erased from this device. The database stays as it is.',
      choices: [{ answer: 'delete', label: 'Delete', variant: 'destructive' }],
    });
    if (!answer) return;
    await databases.connections.deleteConnection(id);
    setIsFinished(true);
  };

  return (
    <FormScreen
      title={connectionId ? 'Edit connection' : 'New connection'}
      onClose={() => router.back()}
      notice={
        connectionTest.error !== undefined && (
          <ConnectionErrorBanner error={connectionTest.error} sshCredentialId={sshCredentialId} />
        )
      }
      secondaryButton={{
        label: 'Test connection',
        isBusy: connectionTest.isRunning,
        onPress: () => void testConnection(),
      }}
      submitButton={{
        label: 'Save',
        isDisabled: formState.isSubmitting,
        onPress: () => void saveConnection().catch(toasts.showError),
      }}
    >
      <Button
        label="Fill from .env"
        icon="file-text"
        onPress={() => void fillFromEnvironment().catch(toasts.showError)}
      />
      <Card>
        <Segments
          accessibilityLabel="Driver"
          options={DRIVER_OPTIONS}
          value={driver}
          onChange={changeDriver}
        />
      </Card>
      {driver === 'sqlite' ? (
        <FormField
          control={control}
          name="database"
          label="File in the project"
          placeholder="var/data.db"
          isMonospaced
        />
      ) : (
        <ServerFields form={form} />
      )}
      {connectionId !== undefined && (
        <Button
          label="Delete connection"
          icon="trash-2"
          variant="destructive"
          onPress={() => void confirmDeletion(connectionId).catch(toasts.showError)}
        />
      )}
    </FormScreen>
  );
}
