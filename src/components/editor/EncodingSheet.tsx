import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DEFAULT_ENCODING, type Encoding, ENCODINGS } from '../../lib/editor/text-encoding';
import { useServices } from '../app/app-context';
import { Card } from '../ui/Card';
import { RadioRow } from '../ui/RadioRow';
import { Sheet } from '../ui/Sheet';
import { SheetBody } from '../ui/SheetBody';
import type { SlotProps } from './slots/slot-props';
import { useActiveTab } from './use-active-tab';

export function EncodingSheet({ workspace, onClose }: SlotProps & { onClose: () => void }): ReactElement {
  const { toasts } = useServices();
  const { path, hasText, chosenEncoding = DEFAULT_ENCODING } = useActiveTab(workspace.editor);
  const reopenFile = (encoding: Encoding): void => {
    onClose();
    workspace.editorActions.reopenWithEncoding(path, encoding).catch(toasts.showError);
  };
  return (
    <Sheet title="Open with encoding" height="75%" onClose={onClose}>
      <SheetBody>
        <View role="radiogroup" aria-label="Encoding">
          <Card isInset>
            {(Object.keys(ENCODINGS) as Encoding[]).map((encoding) => (
              <RadioRow
                key={encoding}
                title={encoding}
                detail={ENCODINGS[encoding]}
                isSelected={hasText && encoding === chosenEncoding}
                onSelect={() => reopenFile(encoding)}
              />
            ))}
          </Card>
        </View>
      </SheetBody>
    </Sheet>
  );
}
