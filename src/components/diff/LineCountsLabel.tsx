import type { ReactElement } from 'react';
import type { LineCounts } from '../../protocol/diff';
import { MAX_FONT_SCALES } from '../../theme';
import { Text } from '../ui/Text';

export function LineCountsLabel({ addedCount, removedCount }: LineCounts): ReactElement {
  return (
    <Text variant="detail" maxFontSizeMultiplier={MAX_FONT_SCALES.bar} color="success">
      +{addedCount}{' '}
      <Text variant="detail" maxFontSizeMultiplier={MAX_FONT_SCALES.bar} color="error">
        −{removedCount}
      </Text>
    </Text>
  );
}
