import type { ReactElement } from 'react';
import type { LineCounts } from '../../protocol/diff';
import { Text } from '../ui/Text';

export function LineCountsLabel({ addedCount, removedCount }: LineCounts): ReactElement {
  return (
    <Text variant="detail" color="success">
      +{addedCount}{' '}
      <Text variant="detail" color="error">
        −{removedCount}
      </Text>
    </Text>
  );
}
