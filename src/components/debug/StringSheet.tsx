import type { ReactElement } from 'react';
import type { Property } from '../../lib/debug/dbgp/property';
import { decodeString, isTruncated } from '../../lib/debug/format-value';
import { formatByteCount } from '../../lib/text/format';
import { usePlatform, useServices } from '../app/app-context';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { SheetBody } from '../ui/SheetBody';
import { Text } from '../ui/Text';

export function StringSheet({
  property,
  onClose,
}: {
  property: Property;
  onClose: () => void;
}): ReactElement {
  const { copyText } = usePlatform();
  const { toasts } = useServices();
  const { text, isBinary } = decodeString(property);
  const facts = [
    isBinary ? 'Binary string' : 'String',
    formatByteCount(property.byteCount),
    isTruncated(property) && `first ${formatByteCount(property.content.length)} shown`,
  ];
  const copyString = (): void =>
    void copyText(text).then(() => toasts.showSuccess('Copied'), toasts.showError);

  return (
    <Sheet
      title={property.name}
      headerAction={<IconButton icon="copy" accessibilityLabel="Copy the text" onPress={copyString} />}
      onClose={onClose}
    >
      <SheetBody>
        <Text variant="detail" color="textSecondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="code" color="string" selectable>
          {text}
        </Text>
      </SheetBody>
    </Sheet>
  );
}
