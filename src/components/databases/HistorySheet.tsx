import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import type { SqlConsole } from '../../lib/databases/sql-console';
import { shortenText } from '../../lib/databases/value-format';
import { formatPastTime } from '../../lib/text/format';
import { SCREEN_PADDING } from '../../theme';
import { AsyncContent } from '../ui/AsyncContent';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';

const MAX_SHOWN_LENGTH = 240;

export function HistorySheet({
  sqlConsole,
  onClose,
}: {
  sqlConsole: SqlConsole;
  onClose: () => void;
}): ReactElement {
  const styles = useStyles();
  const [nowMs] = useState(Date.now);
  const chooseScript = (script: string): void => {
    sqlConsole.setScript(script);
    onClose();
  };
  return (
    <Sheet title="History" onClose={onClose}>
      <AsyncContent loadValue={sqlConsole.history.readEntries} errorTitle="The history did not load">
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon="clock"
              title="Nothing run yet"
              message="The SQL that you run in this project appears here."
            />
          ) : (
            <BottomSheetScrollView>
              {entries.map(({ script, ranAt }) => (
                <Touchable
                  key={script}
                  aria-label={shortenText(script, MAX_SHOWN_LENGTH)}
                  onPress={() => chooseScript(script)}
                  style={styles.entry}
                >
                  <Text variant="code" numberOfLines={3}>
                    {shortenText(script, MAX_SHOWN_LENGTH)}
                  </Text>
                  <Text variant="detail" color="textTertiary">
                    {formatPastTime(ranAt, nowMs)}
                  </Text>
                </Touchable>
              ))}
            </BottomSheetScrollView>
          )
        }
      </AsyncContent>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  entry: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 4,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
