import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isPhpFile } from '../../lib/editor/editor-actions';
import { selectActiveTab } from '../../lib/editor/editor-service';
import { getDocument } from '../../lib/editor/editor-tab';
import type { Workspace } from '../../lib/workspace/workspace';
import { useServices } from '../app/app-context';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';

interface EditorToolbarProps {
  workspace: Workspace;
  /** Absent when the file tree is always visible. */
  onShowFiles?: () => void;
}

export function EditorToolbar({
  workspace: { project, editor, editorActions },
  onShowFiles,
}: EditorToolbarProps): ReactElement {
  const { toasts } = useServices();
  const { path, isEditable, isDirty, canUndo, canRedo } = useStore(
    editor.store,
    useShallow((state) => {
      const tab = selectActiveTab(state);
      const { path = '', isDirty, canUndo, canRedo } = tab ?? {};
      return { path, isDirty, canUndo, canRedo, isEditable: getDocument(tab)?.isReadOnly === false };
    }),
  );

  const runFile = async (): Promise<void> => {
    if (await editorActions.runFile(path)) router.navigate('/terminal');
  };

  return (
    <Header
      title={project.name}
      leading={
        onShowFiles && (
          <IconButton
            icon="sidebar"
            color="textPrimary"
            accessibilityLabel="Show files"
            onPress={onShowFiles}
          />
        )
      }
      actions={
        <>
          <IconButton
            icon="corner-up-left"
            accessibilityLabel="Undo"
            isDisabled={!canUndo}
            onPress={() => editor.page.runAction('undo')}
          />
          <IconButton
            icon="corner-up-right"
            accessibilityLabel="Redo"
            isDisabled={!canRedo}
            onPress={() => editor.page.runAction('redo')}
          />
          <IconButton
            icon="save"
            accessibilityLabel="Save"
            color={isDirty ? 'accentText' : 'textSecondary'}
            isDisabled={!isEditable}
            onPress={() => void editorActions.saveFiles([path]).catch(toasts.showError)}
          />
          <IconButton
            icon="play"
            accessibilityLabel="Run"
            isPrimary
            isDisabled={!isPhpFile(path)}
            onPress={() => void runFile().catch(toasts.showError)}
          />
        </>
      }
    />
  );
}
