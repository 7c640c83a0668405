import { Redirect } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { summarizeMatches } from '../../lib/search/match-counts';
import type { Workspace } from '../../lib/workspace/workspace';
import type { TextPosition } from '../../protocol/editor';
import { useWorkspace } from '../app/app-context';
import { QueryScreen, returnToEditor } from '../editor/QueryScreen';
import { IconButton } from '../ui/IconButton';
import { ReplaceButton } from './ReplaceButton';
import { SearchForm } from './SearchForm';
import { SearchResultList } from './SearchResultList';
import { SearchStatus } from './SearchStatus';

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

  const openMatch = (path: string, position: TextPosition): void => {
    returnToEditor();
    void editor.openFile(path, position, { shouldFocus: false });
  };

  const modeButton = (
    <IconButton
      icon="repeat"
      color={isReplacing ? 'accentText' : 'textSecondary'}
      accessibilityLabel={isReplacing ? 'Search only' : 'Replace'}
      onPress={() => setIsReplacing(!isReplacing)}
    />
  );

  return (
    <QueryScreen
      title={isReplacing ? 'Replace' : 'Search'}
      subtitle={files.length > 0 ? summarizeMatches(files) : project.name}
      actions={modeButton}
      input={<SearchForm search={search} isReplacing={isReplacing} />}
      footer={files.length > 0 && isReplacing && <ReplaceButton search={search} />}
    >
      <SearchStatus search={search} />
      {files.length > 0 && (
        <SearchResultList search={search} isReplacing={isReplacing} onOpenMatch={openMatch} />
      )}
    </QueryScreen>
  );
}
