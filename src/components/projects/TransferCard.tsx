import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TransferProgress } from '../../lib/projects/transfer-progress';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface TransferCardProps {
  title: string;
  progress?: Partial<TransferProgress>;
  isCancelling?: boolean;
  onCancel: () => void;
}

export function TransferCard({ title, progress, isCancelling, onCancel }: TransferCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.status}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 12 },
  status: { flex: 1, gap: 8 },
});
