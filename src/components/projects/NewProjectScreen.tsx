import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { describeError } from '../../lib/errors/describe-error';
import type { NewProjectValues } from '../../lib/projects/project-form';
import { useServices } from '../app/app-context';
import { useDiscardGuard } from '../app/use-discard-guard';
import { Banner } from '../ui/Banner';
import { Field } from '../ui/Field';
import { FormScreen } from '../ui/FormScreen';
import { PickerField } from '../ui/PickerField';
import { Text } from '../ui/Text';

export function NewProjectScreen(): ReactElement {
  const { projects, runtimes, settings, workspaces } = useServices();
  const { installedVersions } = useStore(runtimes.store);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: '', runtimeVersion: settings.store.getState().defaultRuntime },
    resolver: yupResolver(projects.getNewProjectSchema()),
  });

  // The screen closes in an effect, so that the guard has been lifted by then.
  const [exitRoute, setExitRoute] = useState<string>();
  useDiscardGuard(formState.isDirty && exitRoute === undefined);
  useEffect(() => {
    if (exitRoute !== undefined) router.dismissTo(exitRoute);
  }, [exitRoute]);

  const createProject = async (values: NewProjectValues): Promise<void> => {
    try {
      const isOpened = await workspaces.openProject(await projects.createBlankProject(values));
      setExitRoute(isOpened ? '/editor' : '/');
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  };
  const submitForm = (): void => void handleSubmit(createProject)();
  const failureMessage = formState.errors.root?.message;

  return (
    <FormScreen
      title="New project"
      onClose={() => router.back()}
      submitButton={{ label: 'Create project', isBusy: formState.isSubmitting, onPress: submitForm }}
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <Field
            label="Name"
            placeholder="my-project"
            value={field.value}
            onChangeText={field.onChange}
            errorMessage={fieldState.error?.message}
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
        )}
      />
      <Controller
        control={control}
        name="runtimeVersion"
        render={({ field }) => (
          <PickerField
            label="PHP version"
            options={installedVersions.map((version) => ({ value: version, label: `PHP ${version}` }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Text variant="secondary" color="textSecondary">
        The project starts with index.php and composer.json, and stays on this device.
      </Text>
      {failureMessage !== undefined && (
        <Banner tone="error" title="Something went wrong" message={failureMessage} />
      )}
    </FormScreen>
  );
}
