import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { BRANCH_SCHEMA, type GitFormContext } from '../../lib/git/git-forms';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Dialog } from '../ui/Dialog';
import { FormField } from '../ui/FormField';

interface NewBranchDialogProps {
  startName: string;
  takenNames: string[];
  onClose: () => void;
}

export function NewBranchDialog({ startName, takenNames, onClose }: NewBranchDialogProps): ReactElement {
  const { actions } = useToolWorkspace().git;
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '' },
    resolver: yupResolver(BRANCH_SCHEMA),
    context: { takenNames } satisfies GitFormContext,
  });
  const submitForm = (): void =>
    void handleSubmit(({ name }) => {
      onClose();
      return actions.createBranch(name);
    })();
  return (
    <Dialog
      title="New branch"
      message={`It starts from ${startName}. Your uncommitted changes come along.`}
      buttons={[{ label: 'Create and switch', variant: 'primary', onPress: submitForm }]}
      onCancel={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Branch name"
        placeholder="fix/cart-total"
        isMonospaced
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
