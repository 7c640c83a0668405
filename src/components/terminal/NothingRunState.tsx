import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { isPhpFile } from '../../lib/editor/editor-actions';
import type { Workspace } from '../../lib/workspace/workspace';
import { getBaseName } from '../../protocol/paths';
import { useServices } from '../app/app-context';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';

export function NothingRunState({
  workspace: { project, editor, editorActions },
}: {
  workspace: Workspace;
}): ReactElement {
  const { toasts } = useServices();
  const path = useStore(editor.store, (state) => state.activePath ?? '');
  return (
    <>
      <Header title="Terminal" subtitle={`${project.name} · PHP ${project.runtimeVersion}`} />
      <EmptyState
        icon="terminal"
        title="Nothing has run yet"
        message="Run a PHP file, and its output appears here."
        action={
          isPhpFile(path)
            ? {
                label: `Run ${getBaseName(path)}`,
                icon: 'play',
                onPress: () => void editorActions.runFile(path).catch(toasts.showError),
              }
            : { label: 'Open the Editor', icon: 'code', onPress: () => router.navigate('/editor') }
        }
      />
    </>
  );
}
