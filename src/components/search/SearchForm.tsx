import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ProjectSearch } from '../../lib/search/project-search';
import { IconButton } from '../ui/IconButton';
import { SearchInput } from '../ui/SearchInput';
import { QueryToggles, Toggle } from './QueryToggles';

export function SearchForm({
  search,
  isReplacing,
}: {
  search: ProjectSearch;
  isReplacing: boolean;
}): ReactElement {
  const { query, scope, progress } = useStore(search.store);
  const [isFiltering, setIsFiltering] = useState(scope.fileFilter !== '');
  const toggleFilter = (isOn: boolean): void => {
    setIsFiltering(isOn);
    if (!isOn) search.updateScope({ fileFilter: '' });
  };

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <SearchInput
          label="Search in project"
          autoFocus={query.pattern === ''}
          value={query.pattern}
          isInvalid={progress.status === 'invalid'}
          onChangeText={(pattern) => search.updateQuery({ pattern })}
          onSubmitEditing={() => void search.runSearch()}
        >
          {query.pattern !== '' && (
            <IconButton
              icon="x"
              accessibilityLabel="Clear search"
              onPress={() => search.updateQuery({ pattern: '' })}
            />
          )}
        </SearchInput>
      </View>
      {isReplacing && (
        <View style={styles.row}>
          <SearchInput
            label="Replace with"
            value={query.replacement}
            onChangeText={(replacement) => search.updateQuery({ replacement })}
          />
        </View>
      )}
      {isFiltering && (
        <View style={styles.row}>
          <SearchInput
            label="File filter"
            placeholder="*.php, src/, !tests/"
            value={scope.fileFilter}
            onChangeText={(fileFilter) => search.updateScope({ fileFilter })}
          />
        </View>
      )}
      <QueryToggles query={query} onChange={(changes) => search.updateQuery(changes)}>
        <Toggle label="Files" accessibilityLabel="Filter files" isOn={isFiltering} onChange={toggleFilter} />
        <Toggle
          label="Ignored"
          accessibilityLabel="Include ignored files"
          isOn={scope.includesIgnored}
          onChange={(includesIgnored) => search.updateScope({ includesIgnored })}
        />
      </QueryToggles>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 6 },
  row: { flexDirection: 'row' },
});
