import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { describeError } from '../../lib/errors/describe-error';
import type { Project } from '../../lib/projects/project';
import { findIniFault } from '../../lib/runtimes/ini-syntax';
import { useServices, useWorkspace } from '../app/app-context';
import { useFormExit } from '../app/use-form-exit';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { Text } from '../ui/Text';

export function IniOverridesScreen(): ReactElement {
  const workspace = useWorkspace();
  return workspace ? <IniOverridesForm project={workspace.project} /> : <Redirect href="/" />;
}

function IniOverridesForm({ project }: { project: Project }): ReactElement {
  const { engine, projects } = useServices();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { text: project.iniOverrides },
  });
  useFormExit(formState);

  const saveOverrides = async ({ text }: { text: string }): Promise<void> => {
    try {
      const message = await findIniFault(engine, project.rootPath, text);
      if (message) setError('text', { message });
      else await projects.updateProject(project.id, { iniOverrides: text.trim() });
    } catch (error) {
      setError('text', { message: describeError(error) });
    }
  };
  return (
    <FormScreen
      title="php.ini overrides"
      onClose={() => router.back()}
      submitButton={{
        label: 'Save overrides',
        isBusy: formState.isSubmitting,
        onPress: () => void handleSubmit(saveOverrides)(),
      }}
    >
      <FormField
        control={control}
        name="text"
        label="Directives"
        placeholder={'memory_limit = 256M\ndate.timezone = Europe/Paris'}
        isMonospaced
        multiline
        autoFocus
      />
      <Text variant="secondary" color="textSecondary">
        One on each line. They apply to every script, tool and server of {project.name} that starts from now
        on.
      </Text>
    </FormScreen>
  );
}
