import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { describeError } from '../../lib/errors/describe-error';
import type { NewProjectValues } from '../../lib/projects/project-form';
import { useServices } from '../app/app-context';
import { useDiscardGuard } from '../app/use-discard-guard';
import { RuntimePicker } from '../runtimes/RuntimePicker';
import { Banner } from '../ui/Banner';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { TemplateChoice } from './TemplateChoice';

export function NewProjectScreen(): ReactElement {
  const { projects, runtimes, workspaces } = useServices();
  const { control, formState, handleSubmit, setError } = useForm<NewProjectValues>({
    defaultValues: {
      name: '',
      runtimeVersion: runtimes.store.getState().defaultVersion,
      templateName: 'blank',
    },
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
      const isOpened = await workspaces.openProject(await projects.createFromTemplate(values));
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
      notice={
        failureMessage !== undefined && (
          <Banner tone="error" title="The project was not created" message={failureMessage} />
        )
      }
      submitButton={{ label: 'Create project', isBusy: formState.isSubmitting, onPress: submitForm }}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="my-project"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Controller
        control={control}
        name="runtimeVersion"
        render={({ field }) => <RuntimePicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="templateName"
        render={({ field }) => <TemplateChoice value={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}
