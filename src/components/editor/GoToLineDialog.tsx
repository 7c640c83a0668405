import { type ReactElement, useState } from 'react';
import { getDocument } from '../../lib/editor/editor-tab';
import { parsePosition } from '../../lib/search/file-query';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import type { SlotProps } from './slots/slot-props';
import { useActiveTab } from './use-active-tab';

export function GoToLineDialog({
  workspace: { editor },
  onClose,
}: SlotProps & { onClose: () => void }): ReactElement {
  const { path } = useActiveTab(editor);
  const lineCount = getDocument(editor.findTab(path))?.text.lines ?? 1;
  const [text, setText] = useState('');
  const [isRejected, setIsRejected] = useState(false);

  const goToLine = (): void => {
    const position = parsePosition(text);
    if (!position || position.line > lineCount) return setIsRejected(true);
    onClose();
    void editor.openFile(path, position);
  };

  return (
    <Dialog
      title="Go to line"
      buttons={[{ label: 'Go', variant: 'primary', onPress: goToLine }]}
      onCancel={onClose}
    >
      <Field
        label="Line"
        placeholder={`1–${lineCount}`}
        autoFocus
        isMonospaced
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        onSubmitEditing={goToLine}
        errorMessage={isRejected ? `Enter a number from 1 to ${lineCount}.` : undefined}
      />
    </Dialog>
  );
}
