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
import { useBreakpoint } from '../ui/use-breakpoint';
import { useHeaderSubtitle } from './slots/decorations';
import { SIDE_PANELS } from './slots/panels';
import { useFileCommands } from './use-file-commands';

interface EditorToolbarProps {
  workspace: Workspace;
  /** Absent when the file tree is always visible. */
  onShowFiles?: () => void;
}

export function EditorToolbar({ workspace, onShowFiles }: EditorToolbarProps): ReactElement {
  const { project, editor, editorActions } = workspace;
  const { toasts } = useServices();
  const { runFile } = useFileCommands(workspace);
  const subtitle = useHeaderSubtitle(workspace);
  const sidePanels = useBreakpoint('tablet') ? SIDE_PANELS : [];
  const { sidePanelId } = useStore(editor.panels.store);
  const { path, isEditable, isDirty, canUndo, canRedo } = useStore(
    editor.store,
    useShallow((state) => {
      const tab = selectActiveTab(state);
      const { path = '', isDirty, canUndo, canRedo } = tab ?? {};
      return { path, isDirty, canUndo, canRedo, isEditable: getDocument(tab)?.isReadOnly === false };
    }),
  );

  return (
    <Header
      title={project.name}
      subtitle={subtitle}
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
          {sidePanels.map(({ id, title, icon }) => (
            <IconButton
              key={id}
              icon={icon}
              accessibilityLabel={`${id === sidePanelId ? 'Hide' : 'Show'} ${title}`}
              color={id === sidePanelId ? 'accentText' : 'textSecondary'}
              onPress={() => editor.panels.showSidePanel(id === sidePanelId ? undefined : id)}
            />
          ))}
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
            onPress={() => runFile(path)}
          />
        </>
      }
    />
  );
}
