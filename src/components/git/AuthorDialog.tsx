import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { describeError } from '../../lib/errors/describe-error';
import { AUTHOR_SCHEMA } from '../../lib/git/git-forms';
import type { GitAuthor } from '../../protocol/git';
import { useServices } from '../app/app-context';
import { Dialog } from '../ui/Dialog';
import { FormField } from '../ui/FormField';

export function AuthorDialog({ onClose }: { onClose: (isSaved: boolean) => void }): ReactElement {
  const { author } = useServices().gitHost;
  const { control, handleSubmit, setError } = useForm({
    defaultValues: author.store.getState(),
    resolver: yupResolver(AUTHOR_SCHEMA),
  });
  const saveAuthor = (values: GitAuthor): Promise<void> =>
    author.saveAuthor(values).then(
      () => onClose(true),
      (error: unknown) => setError('email', { message: describeError(error) }),
    );
  const submitForm = (): void => void handleSubmit(saveAuthor)();
  return (
    <Dialog
      title="Who is committing?"
      message="Git writes this name and email into each of your commits. Whoever can read the repository sees them."
      buttons={[{ label: 'Save author', variant: 'primary', onPress: submitForm }]}
      onCancel={() => onClose(false)}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
      />
      <FormField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
