import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { ProjectSearch } from '../../lib/search/project-search';
import type { TextPosition } from '../../protocol/editor';
import type { FileMatches } from '../../protocol/search';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING } from '../../theme';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';
import { MatchRow } from './MatchRow';

interface SearchResultListProps {
  search: ProjectSearch;
  /** Shows each match before and after its replacement, and lets the user leave files out. */
  isReplacing: boolean;
  onOpenMatch: (path: string, position: TextPosition) => void;
}

/** The rows of one file join into a card under that file's path. */
export function SearchResultList({ search, isReplacing, onOpenMatch }: SearchResultListProps): ReactElement {
  const styles = useStyles();
  const { files, excludedPaths } = useStore(search.store);
  const rows = useMemo(
    () => files.flatMap((file) => file.matches.map((match) => ({ file, match }))),
    [files],
  );

  const renderHeader = ({ path, matches }: FileMatches, isIncluded: boolean): ReactElement => (
    <View style={styles.header}>
      <Text
        variant="detail"
        color="textSecondary"
        role="heading"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.path}
      >
        {path}
      </Text>
      <Tag label={String(matches.length)} />
      {isReplacing && (
        <Touchable
          role="checkbox"
          aria-label={`Replace in ${path}`}
          aria-checked={isIncluded}
          onPress={() => search.toggleExclusion(path)}
          style={styles.checkbox}
        >
          <Icon
            name={isIncluded ? 'check-square' : 'square'}
            color={isIncluded ? 'accentText' : 'textSecondary'}
          />
        </Touchable>
      )}
    </View>
  );

  return (
    <FlashList
      data={rows}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item: { file, match } }) => {
        const isFirst = match === file.matches[0];
        const isIncluded = !excludedPaths.includes(file.path);
        return (
          <View
            style={[
              styles.segment,
              isFirst && styles.firstSegment,
              match === file.matches.at(-1) && styles.lastSegment,
            ]}
          >
            {isFirst && renderHeader(file, isIncluded)}
            <MatchRow
              path={file.path}
              match={match}
              showsReplacement={isReplacing && isIncluded}
              onPress={() => onOpenMatch(file.path, match.start)}
            />
          </View>
        );
      }}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: {
    marginHorizontal: SCREEN_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    marginTop: 6,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  lastSegment: {
    marginBottom: 6,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  path: { flex: 1, paddingRight: 8 },
  checkbox: { justifyContent: 'center', marginRight: -12 },
}));
