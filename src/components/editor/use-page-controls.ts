import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { isPhpFile } from '../../lib/editor/editor-actions';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../lib/settings/settings-service';
import type { ControlMessage, Shortcut } from '../../protocol/editor-controls';
import { useServices } from '../app/app-context';
import type { EditorPartProps } from './editor-part-props';
import { useFileCommands } from './use-file-commands';

/** Acts on the hardware keys and pinches that the editor page reports. */
export function usePageControls({ workspace, filePanel }: EditorPartProps): { isCodeFocused: boolean } {
  const { editor, editorActions } = workspace;
  const { settings, toasts } = useServices();
  const { runFile } = useFileCommands(workspace);
  const [isCodeFocused, setIsCodeFocused] = useState(false);

  const runShortcut = (shortcut: Shortcut, path: string): void => {
    switch (shortcut) {
      case 'save':
        return void editorActions.saveFiles([path]).catch(toasts.showError);
      case 'find':
        return editor.find.open();
      case 'searchProject':
        return router.push('/search');
      case 'goToFile':
        return filePanel.goToFile();
      case 'goToLine':
        return editor.panels.showOverlay('goToLine');
      case 'run':
        return isPhpFile(path) ? runFile(path) : undefined;
    }
  };

  const handleMessage = useEffectEvent((message: ControlMessage): void => {
    switch (message.type) {
      case 'focus':
        return setIsCodeFocused(message.hasFocus);
      case 'shortcut':
        return runShortcut(message.shortcut, editor.store.getState().activePath ?? '');
      case 'pinch': {
        const fontSize = Math.min(Math.max(message.fontSize, MIN_FONT_SIZE), MAX_FONT_SIZE);
        return void settings.updateSettings({ fontSize }).catch(toasts.showError);
      }
    }
  });
  useEffect(() => {
    editor.page.connectFeature('controls', {
      onMessage: (message) => handleMessage(message),
      onPageLoad: () => setIsCodeFocused(false),
    });
  }, [editor]);

  // The page stays attached under another screen, where it must not take keystrokes.
  useFocusEffect(useCallback(() => (): void => editor.page.runAction('blur'), [editor]));

  return { isCodeFocused };
}
