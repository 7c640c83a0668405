import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { describeError } from '../../lib/errors/describe-error';
import { summarizeMatches } from '../../lib/search/match-counts';
import type { ProjectSearch } from '../../lib/search/project-search';
import { formatCount } from '../../lib/text/format';
import { MAX_PROJECT_MATCH_COUNT } from '../../protocol/search';
import { SCREEN_PADDING } from '../../theme';
import { useServices } from '../app/app-context';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** A line above the results, or the whole area when there are none. */
export function SearchStatus({ search }: { search: ProjectSearch }): ReactElement {
  const { toasts } = useServices();
  const { progress, files, scope } = useStore(search.store);
  const searchAgain = (): void => void search.runSearch();

  switch (progress.status) {
    case 'idle':
      return (
        <EmptyState
          icon="search"
          title="Search every file"
          message="Unsaved changes are searched too. Files in vendor/ or in .gitignore are left out."
        />
      );
    case 'searching':
      return (
        <View style={styles.line}>
          <View style={styles.fill}>
            <ProgressBar accessibilityLabel="Searching" />
          </View>
          <Button variant="link" label="Cancel" onPress={() => search.cancelSearch()} />
        </View>
      );
    case 'cancelled':
      return (
        <View style={styles.line}>
          <Text variant="secondary" color="textSecondary" style={styles.fill}>
            The search was cancelled.
          </Text>
          <Button variant="link" label="Search again" onPress={searchAgain} />
        </View>
      );
    case 'invalid':
      return (
        <EmptyState
          icon="alert-circle"
          color="error"
          title="Invalid regular expression"
          message="Check its brackets, or turn off “.*” to search for the text as it is."
        />
      );
    case 'failed':
      return (
        <ErrorState title="The search failed" message={describeError(progress.error)} onRetry={searchAgain} />
      );
    case 'replaced':
      return (
        <EmptyState
          icon="check-circle"
          color="success"
          title={`Replaced ${summarizeMatches(progress.replacedFiles)}`}
          message="Files that had unsaved changes are still unsaved. All the others are saved."
          action={{
            label: 'Undo replace',
            icon: 'corner-up-left',
            onPress: () => void search.undoReplacement().catch(toasts.showError),
          }}
        />
      );
    case 'done':
      return (
        <>
          {progress.isTruncated && (
            <Note
              text={`Only the first ${MAX_PROJECT_MATCH_COUNT} matches are listed. Narrow the search to see or replace them all.`}
            />
          )}
          {progress.oversizedFileCount > 0 && (
            <Note text={`Not searched: ${formatCount(progress.oversizedFileCount, 'file')} over 5 MB.`} />
          )}
          {files.length === 0 && (
            <EmptyState
              icon="search"
              color="textSecondary"
              title="No matches"
              message={
                scope.includesIgnored
                  ? 'Check the spelling and the options above.'
                  : 'Turn on “Ignored” to look in vendor/ and other ignored files too.'
              }
            />
          )}
        </>
      );
  }
}

function Note({ text }: { text: string }): ReactElement {
  return (
    <Text variant="secondary" color="warning" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingHorizontal: SCREEN_PADDING },
  note: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
});
