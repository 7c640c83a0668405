import type { EditorService } from '../editor/editor-service';
import type { ProjectRepository, RepositoryState } from './project-repository';

/** Gives the editor what it needs for change marks and conflict blocks. Returns a function that stops it. */
export function showGitInEditor(repository: ProjectRepository, editor: EditorService): () => void {
  const sendState = async (path: string): Promise<void> => {
    const { overview, kindsByPath } = repository.store.getState();
    // Without the text the file has no marks, and the Git screen says what is wrong with the repository.
    const committedText = overview?.headOid
      ? await repository.callGit((git) => git.getCommittedText(path)).catch(() => null)
      : null;
    sendCommand({ path, committedText, isConflicted: kindsByPath.get(path) === 'conflicted' });
  };
  const sendCommand = editor.page.connectFeature('git', { onDocumentOpen: (path) => void sendState(path) });

  return repository.store.subscribe((state, previousState) => {
    for (const { path } of editor.store.getState().tabs) {
      if (getStateKey(state, path) !== getStateKey(previousState, path)) void sendState(path);
    }
  });
}

function getStateKey({ overview, kindsByPath }: RepositoryState, path: string): string {
  return `${overview?.headOid} ${kindsByPath.get(path) === 'conflicted'}`;
}
