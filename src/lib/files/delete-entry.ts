import { getBaseName, isWithin } from '../../protocol/paths';
import type { EditorService } from '../editor/editor-service';
import type { PromptService } from '../feedback/prompt-service';
import type { TreeOperations } from './tree-operations';

interface Dependencies {
  treeOperations: TreeOperations;
  editor: EditorService;
  prompts: PromptService;
}

/** Names what will be lost, then deletes the file or directory at `path` and closes its tabs. */
export async function deleteWithConfirmation(
  { treeOperations, editor, prompts }: Dependencies,
  path: string,
): Promise<void> {
  const unsavedNames = editor
    .getDirtyPaths()
    .filter((dirtyPath) => isWithin(dirtyPath, path))
    .map(getBaseName);
  const unsavedRemark =
    unsavedNames.length > 0 ? `, with your unsaved changes to ${unsavedNames.join(', ')}` : '';
  const answer = await prompts.askUser({
    title: `Delete “${getBaseName(path)}”?`,
    message: `“${path}” and all that it holds will be deleted${unsavedRemark}. This cannot be undone.`,
    choices: [{ answer: 'delete', label: 'Delete', variant: 'destructive' }],
  });
  if (!answer) return;

  await treeOperations.deleteEntry(path);
  for (const tab of editor.store.getState().tabs)
    if (isWithin(tab.path, path)) await editor.closeTab(tab.path);
}
