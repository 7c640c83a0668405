import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { describeError } from '../../lib/errors/describe-error';
import { ENTRY_NAME_SCHEMA } from '../../lib/files/entry-name';
import { Dialog } from '../ui/Dialog';
import { FormField } from '../ui/FormField';

interface EntryNameDialogProps {
  title: string;
  message?: string;
  placeholder?: string;
  initialName?: string;
  submitLabel: string;
  /** A rejection is shown under the field, which keeps its text. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

export function EntryNameDialog(props: EntryNameDialogProps): ReactElement {
  const { title, message, placeholder, initialName = '', submitLabel, onSubmit, onClose } = props;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(ENTRY_NAME_SCHEMA),
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(({ name }) =>
    onSubmit(name).then(onClose, (error: unknown) => setError('name', { message: describeError(error) })),
  );
  const onPress = (): void => void submitForm();

  return (
    <Dialog
      title={title}
      message={message}
      buttons={[{ label: submitLabel, variant: 'primary', isBusy: formState.isSubmitting, onPress }]}
      onCancel={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder={placeholder}
        autoFocus
        isMonospaced
        returnKeyType="done"
        onSubmitEditing={onPress}
      />
    </Dialog>
  );
}
