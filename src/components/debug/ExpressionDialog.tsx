import { type ReactElement, useState } from 'react';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';

interface ExpressionDialogProps {
  title: string;
  message?: string;
  submitLabel: string;
  initialExpression?: string;
  onSubmit: (expression: string) => void;
  onClose: () => void;
}

export function ExpressionDialog(props: ExpressionDialogProps): ReactElement {
  const { title, message, submitLabel, initialExpression = '', onSubmit, onClose } = props;
  const [text, setText] = useState(initialExpression);
  const expression = text.trim();

  function submitExpression(): void {
    if (expression === '') return;
    onSubmit(expression);
    onClose();
  }

  return (
    <Dialog
      title={title}
      message={message}
      buttons={[
        { label: submitLabel, variant: 'primary', isDisabled: expression === '', onPress: submitExpression },
      ]}
      onCancel={onClose}
    >
      <Field
        label="PHP expression"
        placeholder="count($items)"
        isMonospaced
        autoFocus
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitExpression}
      />
    </Dialog>
  );
}
