import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { UNPROVEN_REASON_LABELS } from '../../lib/language/wording';
import { formatCount } from '../../lib/text/format';
import { type RenameEdit, toTextPosition } from '../../protocol/language';
import { SCREEN_PADDING } from '../../theme';
import { MatchRow } from '../search/MatchRow';
import { FileCardSegment } from '../ui/FileCardSegment';
import { Text } from '../ui/Text';

/** A row shows at most this much of the line before a match, so that the match stays in view. */
const MAX_LEADING_LENGTH = 48;

interface UsageListProps extends Pick<
  FlashListProps<RenameEdit>,
  'renderScrollComponent' | 'ListHeaderComponent'
> {
  usages: RenameEdit[];
  /** What the heading calls a proven usage. */
  noun: 'usage' | 'change';
  showsChange?: (usage: RenameEdit) => boolean;
  /** Renders a control in the header of an unproven usage. */
  renderControl?: (usage: RenameEdit) => ReactNode;
  onSelect: (usage: RenameEdit) => void;
}

/** The proven usages in a card for each file, then each unproven one in a card that says why. */
export function UsageList({
  usages,
  noun,
  showsChange,
  renderControl,
  onSelect,
  ...listProps
}: UsageListProps): ReactElement {
  const { rows, headingsByIndex } = useMemo(() => arrangeUsages(usages, noun), [usages, noun]);
  const isSameCard = (first?: RenameEdit, second?: RenameEdit): boolean =>
    first?.path === second?.path && !first?.unprovenReason && !second?.unprovenReason;

  return (
    <FlashList
      {...listProps}
      data={rows}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item: usage, index }) => {
        const { path, range, excerpt, newText = '', unprovenReason } = usage;
        const isCut = excerpt.before.length > MAX_LEADING_LENGTH;
        const textBefore = isCut ? `…${excerpt.before.slice(-MAX_LEADING_LENGTH)}` : excerpt.before;
        const match = {
          start: toTextPosition(range.start),
          oldText: excerpt.match,
          newText,
          textBefore,
          textAfter: excerpt.after,
        };
        return (
          <>
            {headingsByIndex.has(index) && (
              <Text variant="label" color="textTertiary" role="heading" style={styles.heading}>
                {headingsByIndex.get(index)}
              </Text>
            )}
            <FileCardSegment
              title={unprovenReason ? `${path} · ${UNPROVEN_REASON_LABELS[unprovenReason]}` : path}
              headerControls={unprovenReason && renderControl?.(usage)}
              isFirst={!isSameCard(rows[index - 1], usage)}
              isLast={!isSameCard(usage, rows[index + 1])}
            >
              {excerpt.match !== '' && (
                <MatchRow
                  path={path}
                  match={match}
                  showsReplacement={showsChange?.(usage) ?? false}
                  onPress={() => onSelect(usage)}
                />
              )}
            </FileCardSegment>
          </>
        );
      }}
    />
  );
}

function arrangeUsages(
  usages: RenameEdit[],
  noun: string,
): { rows: RenameEdit[]; headingsByIndex: Map<number, string> } {
  const proven = usages.filter(({ unprovenReason }) => !unprovenReason);
  const unproven = usages.filter(({ unprovenReason }) => unprovenReason);
  const fileCount = new Set(proven.map(({ path }) => path)).size;
  const headingsByIndex = new Map([
    [0, `${formatCount(proven.length, noun)} in ${formatCount(fileCount, 'file')}`],
    [proven.length, `${unproven.length} possible ${unproven.length === 1 ? 'match' : 'matches'}`],
  ]);
  return { rows: [...proven, ...unproven], headingsByIndex };
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_PADDING, paddingTop: 10, paddingBottom: 2 },
});
