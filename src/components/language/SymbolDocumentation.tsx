import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_LABELS } from '../../lib/language/wording';
import type { SymbolDescription } from '../../protocol/language';
import { Card } from '../ui/Card';
import { CodeBlock } from '../ui/CodeBlock';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { KIND_BADGES } from './KindBadge';

export function SymbolSignature({ symbol }: { symbol: SymbolDescription }): ReactElement {
  const { kind, containerName, signature, definition } = symbol;
  return (
    <View style={styles.column}>
      <View style={styles.origin}>
        <Tag label={KIND_LABELS[kind]} color={KIND_BADGES[kind].color} />
        {!definition && <Tag label="Built in" />}
        <Text
          variant="detail"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.container}
        >
          {containerName}
        </Text>
      </View>
      <Card isInset>
        <CodeBlock code={signature} />
      </Card>
    </View>
  );
}

export function SymbolDocumentation({ symbol }: { symbol: SymbolDescription }): ReactElement | null {
  const { description, tags } = symbol;
  if (description === '' && tags.length === 0) return null;
  return (
    <View style={styles.column}>
      {description !== '' && <Text selectable>{description}</Text>}
      {tags.map((tag, index) => (
        <Text key={index} variant="secondary" color="textSecondary" selectable>
          <Text variant="detail" color="keyword">
            @{tag.name}
          </Text>{' '}
          {tag.subject !== '' && (
            <Text variant="detail" color={tag.subject.startsWith('$') ? 'variable' : 'type'}>
              {`${tag.subject} `}
            </Text>
          )}
          {tag.description}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 10 },
  origin: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  container: { flex: 1 },
});
