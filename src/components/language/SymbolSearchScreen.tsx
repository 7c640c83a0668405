import { Redirect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { KIND_LABELS } from '../../lib/language/wording';
import type { SymbolMatch } from '../../protocol/language';
import { useWorkspace } from '../app/app-context';
import { QueryScreen, returnToEditor } from '../editor/QueryScreen';
import type { SlotProps } from '../editor/slots/slot-props';
import { AsyncContent } from '../ui/AsyncContent';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchInput } from '../ui/SearchInput';
import { IndexProgressBar } from './IndexProgressBar';
import { KindBadge } from './KindBadge';

export function SymbolSearchScreen(): ReactElement {
  const workspace = useWorkspace();
  return workspace ? <SymbolSearch workspace={workspace} /> : <Redirect href="/" />;
}

function SymbolSearch({ workspace }: SlotProps): ReactElement {
  const { server, jumps } = workspace.intelligence;
  const [query, setQuery] = useState('');
  const isIndexed = useStore(
    server.progressStore,
    ({ indexedCount, totalCount }) => totalCount > 0 && indexedCount === totalCount,
  );
  const searchSymbols = useCallback(
    () => server.sendRequest('howdah/searchSymbols', { query }),
    [server, query],
  );

  const renderMatches = (matches: SymbolMatch[]): ReactElement =>
    matches.length === 0 ? (
      <EmptyState
        icon="search"
        color="textSecondary"
        title="No symbol matches"
        message="Type the start of a name, or its initials: “gT” finds getTotal."
      />
    ) : (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      >
        {matches.map((match, index) => (
          <ListRow
            key={index}
            title={match.name}
            detail={match.containerName || match.path}
            accessibilityLabel={`${match.name}, ${KIND_LABELS[match.kind]} in ${match.containerName || match.path}`}
            leading={<KindBadge kind={match.kind} />}
            onPress={() => {
              returnToEditor();
              void jumps.jumpTo(match);
            }}
          />
        ))}
      </ScrollView>
    );
  const input = (
    <View style={styles.inputRow}>
      <SearchInput label="Class, function or member" value={query} onChangeText={setQuery} autoFocus />
    </View>
  );

  // The key repeats the search when indexing ends.
  return (
    <QueryScreen title="Go to symbol" subtitle={workspace.project.name} input={input}>
      <IndexProgressBar workspace={workspace} />
      <AsyncContent key={String(isIndexed)} loadValue={searchSymbols} errorTitle="The search failed">
        {renderMatches}
      </AsyncContent>
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ inputRow: { flexDirection: 'row' }, list: { paddingHorizontal: 4 } });
