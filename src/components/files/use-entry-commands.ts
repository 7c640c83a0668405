import { deleteWithConfirmation } from '../../lib/files/delete-entry';
import type { Workspace } from '../../lib/workspace/workspace';
import { getBaseName } from '../../protocol/paths';
import { useServices } from '../app/app-context';
import { useCopyText } from '../app/use-copy-text';

type EntryCommands = Record<
  'importFile' | 'duplicateEntry' | 'copyPath' | 'deleteEntry',
  (path: string) => void
>;

/** The tree's commands that need no form, each with its feedback. */
export function useEntryCommands({ treeOperations, fileTree, editor }: Workspace): EntryCommands {
  const { prompts, toasts } = useServices();
  const copyPath = useCopyText('Path copied');

  const announceEntry = async (verb: string, path: string | undefined): Promise<void> => {
    if (path === undefined) return;
    await fileTree.revealPath(path);
    toasts.showSuccess(`${verb} ${getBaseName(path)}`);
  };

  return {
    importFile: (directoryPath) =>
      void treeOperations
        .importFile(directoryPath)
        .then((path) => announceEntry('Imported', path))
        .catch(toasts.showError),
    duplicateEntry: (path) =>
      void treeOperations
        .duplicateEntry(path)
        .then((copyPath) => announceEntry('Created', copyPath))
        .catch(toasts.showError),
    copyPath,
    deleteEntry: (path) =>
      void deleteWithConfirmation({ treeOperations, editor, prompts }, path).catch(toasts.showError),
  };
}
