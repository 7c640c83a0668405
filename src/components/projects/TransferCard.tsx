import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TransferProgress } from '../../lib/projects/transfer-progress';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useIsLargeText } from '../ui/font-scale';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface TransferCardProps {
  title: string;
  progress?: Partial<TransferProgress>;
  isCancelling?: boolean;
  onCancel: () => void;
}

export function TransferCard({ title, progress, isCancelling, onCancel }: TransferCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View style={[styles.content, !isLargeText && styles.row]}>
        <View style={[styles.status, !isLargeText && styles.fill]}>
          <Text variant="rowTitle" numberOfLines={1}>
            {title}
          </Text>
          <ProgressBar accessibilityLabel={title} fraction={progress?.fraction} />
          <Text variant="detail" color="textTertiary">
            {isCancelling ? 'Cancelling…' : (progress?.summary ?? 'Counting files…')}
          </Text>
        </View>
        <Button label="Cancel" isDisabled={isCancelling} onPress={onCancel} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, padding: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  status: { gap: 8 },
  fill: { flex: 1 },
});
