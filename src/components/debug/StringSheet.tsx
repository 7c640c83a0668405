import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Property } from '../../lib/debug/dbgp/property';
import { decodeString, isTruncated } from '../../lib/debug/format-value';
import { formatByteCount } from '../../lib/text/format';
import { useCopyText } from '../app/use-copy-text';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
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
  const copyText = useCopyText();
  const { text, isBinary } = decodeString(property);
  const facts = [
    isBinary ? 'Binary string' : 'String',
    formatByteCount(property.byteCount),
    isTruncated(property) && `first ${formatByteCount(property.content.length)} shown`,
  ];

  return (
    <Sheet
      title={property.name}
      headerAction={
        <IconButton icon="copy" accessibilityLabel="Copy the text" onPress={() => copyText(text)} />
      }
      onClose={onClose}
    >
      <SheetBody>
        <Section title={facts.filter(Boolean).join(' · ')}>
          <Card isInset>
            <Text variant="code" color="string" selectable style={styles.value}>
              {text}
            </Text>
          </Card>
        </Section>
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ value: { padding: 12 } });
