import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../lib/text/format';
import type { GitOverview } from '../../protocol/git';
import { useServices } from '../app/app-context';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Banner } from '../ui/Banner';

/** What the user must know before committing. */
export function ChangesNotices({ overview }: { overview: GitOverview }): ReactElement {
  const { toasts } = useServices();
  const { git, editor, editorActions } = useToolWorkspace();
  const unsavedCount = useStore(editor.store, () => editor.getDirtyPaths().length);
  const conflictCount = overview.conflicts.length;
  const isMerging = overview.mergeMessage !== undefined;
  const abortAction = isMerging
    ? { label: 'Abort merge', onPress: (): void => void git.actions.abortMerge() }
    : undefined;
  return (
    <>
      {conflictCount > 0 && (
        <Banner
          tone="warning"
          title={`Conflicts in ${formatCount(conflictCount, 'file')}`}
          message="Choose a version for each block, then mark the file as resolved."
          action={abortAction}
        />
      )}
      {conflictCount === 0 && isMerging && (
        <Banner
          tone="info"
          title="All conflicts are resolved"
          message="Commit to finish the merge."
          action={abortAction}
        />
      )}
      {unsavedCount > 0 && (
        <Banner
          tone="info"
          title={formatCount(unsavedCount, 'unsaved file')}
          message="Git sees a change only after it is saved."
          action={{
            label: 'Save all',
            onPress: () => void editorActions.saveFiles(editor.getDirtyPaths()).catch(toasts.showError),
          }}
        />
      )}
    </>
  );
}
