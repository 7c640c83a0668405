import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { type FindResult, MAX_FILE_MATCH_COUNT } from '../../protocol/editor-find';
import { QueryToggles, Toggle } from '../search/QueryToggles';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { SearchInput } from '../ui/SearchInput';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { useBackButton } from '../ui/use-back-button';
import type { SlotProps } from './slots/slot-props';

export function FindBar({ workspace, canReplace }: SlotProps & { canReplace: boolean }): ReactElement {
  const styles = useStyles();
  const { find } = workspace.editor;
  const { query, result, openCount } = useStore(find.store);
  const [isReplacing, setIsReplacing] = useState(false);
  const matchCount = result.status === 'done' ? result.matchCount : 0;
  useBackButton(useIsFocused(), () => find.close());

  const searchProject = (): void => {
    workspace.search.updateQuery(query);
    find.close();
    router.push('/search');
  };
  const returnToCode = (): void => {
    find.close();
    workspace.editor.page.runAction('focus');
  };

  return (
    <Bar role="toolbar" aria-label="Find in file" style={styles.bar}>
      <View style={styles.row}>
        <SearchInput
          key={openCount}
          label="Find"
          autoFocus
          selectTextOnFocus
          value={query.pattern}
          isInvalid={result.status === 'invalid'}
          onChangeText={(pattern) => find.updateQuery({ pattern })}
          submitBehavior="submit"
          onSubmitEditing={() => find.runAction('selectNext')}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && returnToCode()}
        >
          {result.status === 'searching' ? (
            <IconButton
              icon="stop-circle"
              accessibilityLabel="Cancel search"
              onPress={() => find.runAction('cancel')}
            />
          ) : (
            <Text variant="detail" color="textSecondary" aria-live="polite" style={styles.count}>
              {describeResult(result)}
            </Text>
          )}
        </SearchInput>
        <IconButton
          icon="chevron-up"
          accessibilityLabel="Previous match"
          isDisabled={matchCount === 0}
          onPress={() => find.runAction('selectPrevious')}
        />
        <IconButton
          icon="chevron-down"
          accessibilityLabel="Next match"
          isDisabled={matchCount === 0}
          onPress={() => find.runAction('selectNext')}
        />
        <IconButton icon="x" accessibilityLabel="Close find" onPress={() => find.close()} />
      </View>
      {canReplace && isReplacing && (
        <View style={[styles.row, styles.spacedRow]}>
          <SearchInput
            label="Replace with"
            value={query.replacement}
            onChangeText={(replacement) => find.updateQuery({ replacement })}
          />
          <Button
            label="One"
            accessibilityLabel="Replace one"
            isDisabled={matchCount === 0}
            onPress={() => find.runAction('replaceCurrent')}
          />
          <Button
            label="All"
            accessibilityLabel="Replace all"
            isDisabled={matchCount === 0 || matchCount > MAX_FILE_MATCH_COUNT}
            onPress={() => find.runAction('replaceAll')}
          />
        </View>
      )}
      <QueryToggles query={query} onChange={(changes) => find.updateQuery(changes)}>
        {canReplace && <Toggle label="Replace" isOn={isReplacing} onChange={setIsReplacing} />}
        <Button variant="link" label="In project" onPress={searchProject} style={styles.projectLink} />
      </QueryToggles>
    </Bar>
  );
}

function describeResult(result: FindResult): string {
  if (result.status === 'invalid') return 'Invalid';
  if (result.status === 'cancelled') return 'Cancelled';
  if (result.status !== 'done') return '';

  const { matchCount, currentIndex } = result;
  if (matchCount === 0) return 'No match';
  const total = matchCount > MAX_FILE_MATCH_COUNT ? `${MAX_FILE_MATCH_COUNT}+` : matchCount;
  return currentIndex === -1 ? `${total} found` : `${currentIndex + 1} of ${total}`;
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { paddingTop: 8, paddingLeft: 8, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center' },
  spacedRow: { gap: 6, paddingTop: 6, paddingRight: 8 },
  count: { paddingRight: 8 },
  projectLink: { marginLeft: 'auto', paddingHorizontal: 12 },
}));
