import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { isPhpFile } from '../../lib/editor/editor-actions';
import type { Workspace } from '../../lib/workspace/workspace';
import { getBaseName } from '../../protocol/paths';
import { useServices } from '../app/app-context';
import { EmptyState } from '../ui/EmptyState';

export function EmptyShellState({ workspace }: { workspace: Workspace }): ReactElement {
  const { project, editor, editorActions } = workspace;
  const { toasts } = useServices();
  const path = useStore(editor.store, (state) => state.activePath ?? '');
  const runFile = (): void => void editorActions.runFile(path).catch(toasts.showError);
  return (
    <EmptyState
      icon="terminal"
      title={`A shell in ${project.name}`}
      message="Type a command below, such as ls or php -v. Type help to see them all."
      action={
        isPhpFile(path) ? { label: `Run ${getBaseName(path)}`, icon: 'play', onPress: runFile } : undefined
      }
    />
  );
}
