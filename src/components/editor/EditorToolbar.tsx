import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isPhpFile } from '../../lib/editor/editor-actions';
import { useServices } from '../app/app-context';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { createStylesHook } from '../ui/theme-context';
import { useBreakpoint } from '../ui/use-breakpoint';
import type { EditorPartProps } from './editor-part-props';
import { useHeaderSubtitle } from './slots/decorations';
import { SIDE_PANELS } from './slots/panels';
import { useActiveTab } from './use-active-tab';
import { useFileCommands } from './use-file-commands';

export function EditorToolbar({ workspace, filePanel }: EditorPartProps): ReactElement {
  const { project, editor, editorActions } = workspace;
  const styles = useStyles();
  // On the narrowest phones, the file drawer names the project.
  const hasRoomForTitle = useBreakpoint('numberedTabs');
  const { toasts } = useServices();
  const { runFile } = useFileCommands(workspace);
  const subtitle = useHeaderSubtitle(workspace);
  const sidePanels = useBreakpoint('tablet') ? SIDE_PANELS : [];
  const sidePanelId = useStore(editor.panels.store, (state) => state.sidePanelId);
  const isFindOpen = useStore(editor.find.store, ({ isOpen }) => isOpen);
  const { path, hasText, isEditable, isDirty, canUndo, canRedo } = useActiveTab(editor);

  const toggleSearch = (): void => {
    if (!hasText) router.push('/search');
    else if (isFindOpen) editor.find.close();
    else editor.find.open();
  };

  const filesButton = (
    <IconButton
      icon="sidebar"
      color="textPrimary"
      accessibilityLabel={filePanel.isVisible ? 'Hide files' : 'Show files'}
      onPress={() => filePanel.setVisible(!filePanel.isVisible)}
    />
  );
  const actions = (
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
        isDisabled={!isEditable || !canUndo}
        onPress={() => editor.page.runAction('undo')}
      />
      <IconButton
        icon="corner-up-right"
        accessibilityLabel="Redo"
        isDisabled={!canRedo}
        onPress={() => editor.page.runAction('redo')}
      />
      <IconButton
        icon="search"
        accessibilityLabel="Find and replace"
        color={isFindOpen && hasText ? 'accentText' : 'textSecondary'}
        onPress={toggleSearch}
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
  );

  if (hasRoomForTitle)
    return <Header title={project.name} subtitle={subtitle} leading={filesButton} actions={actions} />;
  return (
    <View style={styles.buttonRow}>
      {filesButton}
      {actions}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  buttonRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: 4,
    paddingRight: 8,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
