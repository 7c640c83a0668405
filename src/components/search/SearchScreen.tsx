import { Redirect, router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { summarizeMatches } from '../../lib/search/match-counts';
import type { Workspace } from '../../lib/workspace/workspace';
import type { TextPosition } from '../../protocol/editor';
import { useWorkspace } from '../app/app-context';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ReplaceButton } from './ReplaceButton';
import { SearchForm } from './SearchForm';
import { SearchResultList } from './SearchResultList';
import { SearchStatus } from './SearchStatus';

/** Enough for a line of 100 characters. */
const MAX_RESULT_WIDTH = 840;

export function SearchScreen(): ReactElement {
  const workspace = useWorkspace();
  return workspace ? <ProjectSearchView workspace={workspace} /> : <Redirect href="/" />;
}

function ProjectSearchView({
  workspace: { project, search, editor },
}: {
  workspace: Workspace;
}): ReactElement {
  const files = useStore(search.store, (state) => state.files);
  const [isReplacing, setIsReplacing] = useState(false);

  useEffect(() => {
    // The files may have changed since the last visit. A replacement keeps its Undo until the next search.
    if (search.store.getState().progress.status !== 'replaced') void search.runSearch();
    return (): void => search.cancelSearch();
  }, [search]);

  const returnToEditor = (): void => router.dismissTo('/editor');
  const openMatch = (path: string, position: TextPosition): void => {
    returnToEditor();
    void editor.openFile(path, position, { shouldFocus: false });
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen isModal>
        <Header
          title={isReplacing ? 'Replace' : 'Search'}
          subtitle={files.length > 0 ? summarizeMatches(files) : project.name}
          leading={
            <IconButton icon="x" color="textPrimary" accessibilityLabel="Close" onPress={returnToEditor} />
          }
          actions={
            <IconButton
              icon="repeat"
              color={isReplacing ? 'accentText' : 'textSecondary'}
              accessibilityLabel={isReplacing ? 'Search only' : 'Replace'}
              onPress={() => setIsReplacing(!isReplacing)}
            />
          }
        />
        <View style={styles.column}>
          <SearchForm search={search} isReplacing={isReplacing} />
          <SearchStatus search={search} />
          {files.length > 0 && (
            <SearchResultList search={search} isReplacing={isReplacing} onOpenMatch={openMatch} />
          )}
          {files.length > 0 && isReplacing && <ReplaceButton search={search} />}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_RESULT_WIDTH, alignSelf: 'center' },
});
