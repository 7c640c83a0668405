import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { CLONE_SCHEMA, type CloneValues, type GitFormContext } from '../../lib/git/git-forms';
import { describeProgress } from '../../lib/git/git-wording';
import { extractUrlLogin } from '../../lib/git/remote-credentials';
import { useServices } from '../app/app-context';
import { useDiscardGuard } from '../app/use-discard-guard';
import { TransferCard } from '../projects/TransferCard';
import { Card } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { SwitchRow } from '../ui/SwitchRow';
import { GitFailureBanner } from './GitFailureBanner';
import { CredentialField, URL_FIELD_PROPS } from './RemoteFields';
import { useClone } from './use-clone';

export function CloneScreen(): ReactElement {
  const services = useServices();
  const { credentials } = useStore(services.credentials.store);
  const { state, startClone } = useClone();
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { url: '', branch: '', credentialId: '', isShallow: false },
    resolver: yupResolver(CLONE_SCHEMA),
    context: { credentials } satisfies GitFormContext,
  });

  // The screen closes in an effect, so that the guard has been lifted by then.
  useDiscardGuard(formState.isDirty && state.status !== 'done');
  useEffect(() => {
    if (state.status === 'done') router.dismissTo(state.isOpened ? '/editor' : '/');
  }, [state]);

  const cloneRepository = async (input: CloneValues): Promise<void> => {
    void KeyboardController.dismiss();
    const values = await extractUrlLogin(services.credentials, input);
    setValue('url', values.url);
    setValue('credentialId', values.credentialId);
    await startClone(values);
  };
  const submitForm = (): void => void handleSubmit(cloneRepository)().catch(services.toasts.showError);
  const retryAsShallow = (): void => {
    setValue('isShallow', true);
    submitForm();
  };

  const renderNotice = (): ReactNode => {
    if (state.status === 'cloning')
      return (
        <TransferCard title="Cloning" progress={describeProgress(state.progress)} onCancel={state.cancel} />
      );
    if (state.status !== 'failed') return null;
    const packTooLarge = { label: 'Clone only the latest commit', onPress: retryAsShallow };
    return <GitFailureBanner failure={state.failure} remedies={state.wasShallow ? {} : { packTooLarge }} />;
  };

  return (
    <FormScreen
      title="Clone repository"
      onClose={() => router.back()}
      submitButton={{ label: 'Clone', isBusy: formState.isSubmitting, onPress: submitForm }}
      notice={renderNotice()}
    >
      <FormField control={control} name="url" {...URL_FIELD_PROPS} autoFocus />
      <FormField
        control={control}
        name="branch"
        label="Branch (optional)"
        placeholder="Default branch"
        isMonospaced
      />
      <CredentialField control={control} name="credentialId" />
      <Controller
        control={control}
        name="isShallow"
        render={({ field }) => (
          <Card>
            <SwitchRow
              title="Shallow clone"
              detail="Only the latest commit of one branch"
              isOn={field.value}
              onChange={field.onChange}
            />
          </Card>
        )}
      />
    </FormScreen>
  );
}
