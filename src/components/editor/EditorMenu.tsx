import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../app/app-context';
import { ActionList, type MenuItem } from '../ui/ActionList';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { SheetBody } from '../ui/SheetBody';
import { SwitchRow } from '../ui/SwitchRow';
import type { EditorPartProps } from './editor-part-props';
import { LineActionGrid } from './LineActionGrid';
import { MENU_ACTIONS } from './slots/actions';
import { useActiveTab } from './use-active-tab';

export function EditorMenu({
  workspace,
  filePanel,
  onClose,
}: EditorPartProps & { onClose: () => void }): ReactElement {
  const { editor, editorActions } = workspace;
  const { settings, toasts } = useServices();
  const { wrapsLines } = useStore(settings.store);
  const { path, hasText, isEditable } = useActiveTab(editor);
  const dirtyPaths = editor.getDirtyPaths();
  const otherPaths = editor.store.getState().tabs.flatMap((tab) => (tab.path === path ? [] : tab.path));

  const codeActions = MENU_ACTIONS.filter(({ isAvailable }) => isAvailable?.(workspace, path) ?? true).map(
    ({ label, icon, run }): MenuItem => ({ label, icon, onPress: () => run(workspace, path) }),
  );
  const navigationActions: (MenuItem | false)[] = [
    { label: 'Go to file', icon: 'file', onPress: filePanel.goToFile },
    hasText && { label: 'Go to line', icon: 'hash', onPress: () => editor.panels.showOverlay('goToLine') },
    { label: 'Search in project', icon: 'search', onPress: () => router.push('/search') },
  ];
  const fileActions: (MenuItem | false)[] = [
    dirtyPaths.length > 0 && {
      label: 'Save all',
      icon: 'save',
      onPress: () => editorActions.saveAllFiles(),
    },
    hasText && {
      label: 'Reopen with encoding',
      icon: 'type',
      onPress: () => editor.panels.showOverlay('encoding'),
    },
    otherPaths.length > 0 && {
      label: 'Close other tabs',
      icon: 'x-square',
      onPress: () => editorActions.closeTabs(otherPaths),
    },
    { label: 'Close all tabs', icon: 'x', onPress: () => editorActions.closeTabs([...otherPaths, path]) },
  ];
  const runAction = async ({ onPress }: MenuItem): Promise<void> => {
    onClose();
    await onPress();
  };
  const renderActions = (actions: (MenuItem | false)[]): ReactElement => (
    <ActionList actions={actions} onSelect={(action) => void runAction(action).catch(toasts.showError)} />
  );

  return (
    <Sheet title="Actions" height="75%" onClose={onClose}>
      <SheetBody>
        {isEditable && (
          <Section title="Lines">
            <LineActionGrid
              onSelect={(action) => {
                onClose();
                editor.page.runAction(action);
              }}
            />
          </Section>
        )}
        {codeActions.length > 0 && <Section title="Code">{renderActions(codeActions)}</Section>}
        <Section title="Navigate">{renderActions(navigationActions)}</Section>
        <Section title="File">
          <Card isInset>
            <SwitchRow
              title="Word wrap"
              isOn={wrapsLines}
              onChange={(isOn) => void settings.updateSettings({ wrapsLines: isOn }).catch(toasts.showError)}
            />
          </Card>
          {renderActions(fileActions)}
        </Section>
      </SheetBody>
    </Sheet>
  );
}
