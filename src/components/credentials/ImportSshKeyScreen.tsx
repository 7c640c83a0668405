import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { IMPORTED_KEY_SCHEMA, MAX_PRIVATE_KEY_LENGTH } from '../../lib/credentials/credential-forms';
import { describeError } from '../../lib/errors/describe-error';
import { pickTextFile } from '../../lib/files/pick-text-file';
import { isKeyImportError } from '../../protocol/ssh';
import { useServices } from '../app/app-context';
import { useFormExit } from '../app/use-form-exit';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { Text } from '../ui/Text';

function findFieldAtFault(error: unknown): 'root' | 'privateKey' | 'passphrase' {
  if (!isKeyImportError(error)) return 'root';
  return error.failure === 'passphraseRequired' || error.failure === 'wrongPassphrase'
    ? 'passphrase'
    : 'privateKey';
}

export function ImportSshKeyScreen(): ReactElement {
  const { credentials, device } = useServices();
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    defaultValues: { label: '', privateKey: '', passphrase: '' },
    resolver: yupResolver(IMPORTED_KEY_SCHEMA),
  });
  useFormExit(formState);
  const showError = (error: unknown): void =>
    setError(findFieldAtFault(error), { message: describeError(error) });
  const submitForm = handleSubmit((values) => credentials.importSshKey(values).catch(showError));
  const chooseFile = async (): Promise<void> => {
    const text = await pickTextFile(device, MAX_PRIVATE_KEY_LENGTH);
    if (text !== undefined) setValue('privateKey', text, { shouldDirty: true, shouldValidate: true });
  };
  const failureMessage = formState.errors.root?.message;

  return (
    <FormScreen
      title="Import SSH key"
      onClose={() => router.back()}
      notice={
        failureMessage !== undefined && (
          <Banner tone="error" title="The key was not imported" message={failureMessage} />
        )
      }
      submitButton={{ label: 'Import', isBusy: formState.isSubmitting, onPress: () => void submitForm() }}
    >
      <FormField control={control} name="label" label="Name" placeholder="Laptop key" />
      <FormField
        control={control}
        name="privateKey"
        label="Private key"
        placeholder="Paste the whole key"
        isMonospaced
        multiline
      />
      <Button label="Choose a key file" icon="file" onPress={() => void chooseFile().catch(showError)} />
      <FormField
        control={control}
        name="passphrase"
        label="Passphrase (if it has one)"
        isMonospaced
        secureTextEntry
      />
      <Text variant="secondary" color="textSecondary">
        Howdah reads ed25519, RSA and ECDSA keys in OpenSSH or PEM format. It needs the passphrase only once.
      </Text>
    </FormScreen>
  );
}
