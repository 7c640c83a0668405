import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TOKEN_SCHEMA } from '../../lib/credentials/credential-forms';
import { describeError } from '../../lib/errors/describe-error';
import { useServices } from '../app/app-context';
import { useFormExit } from '../app/use-form-exit';
import { Banner } from '../ui/Banner';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { Text } from '../ui/Text';

export function NewTokenScreen(): ReactElement {
  const { credentials } = useServices();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { host: '', username: '', token: '', label: '' },
    resolver: yupResolver(TOKEN_SCHEMA),
  });
  useFormExit(formState);
  const submitForm = handleSubmit((values) =>
    credentials
      .addToken(values)
      .catch((error: unknown) => setError('root', { message: describeError(error) })),
  );
  const failureMessage = formState.errors.root?.message;

  return (
    <FormScreen
      title="Add HTTPS token"
      onClose={() => router.back()}
      notice={
        failureMessage !== undefined && (
          <Banner tone="error" title="The token was not saved" message={failureMessage} />
        )
      }
      submitButton={{ label: 'Save token', isBusy: formState.isSubmitting, onPress: () => void submitForm() }}
    >
      <FormField
        control={control}
        name="host"
        label="Host"
        placeholder="github.com"
        inputMode="url"
        isMonospaced
        autoFocus
      />
      <FormField control={control} name="token" label="Token" isMonospaced secureTextEntry />
      <FormField control={control} name="username" label="User name (optional)" isMonospaced />
      <FormField control={control} name="label" label="Name (optional)" placeholder="Work account" />
      <Text variant="secondary" color="textSecondary">
        Create a personal access token in your Git host’s settings. Howdah sends it to this host and no other.
      </Text>
    </FormScreen>
  );
}
