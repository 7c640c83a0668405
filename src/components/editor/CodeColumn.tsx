import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { EngineBanner } from '../app/EngineBanner';
import { RuntimeFallbackBanner } from '../runtimes/RuntimeFallbackBanner';
import { useBreakpoint } from '../ui/use-breakpoint';
import { BottomPanel } from './BottomPanel';
import { CodeArea } from './CodeArea';
import { ConflictBar } from './ConflictBar';
import type { EditorPartProps } from './editor-part-props';
import { EditorStatusLine } from './EditorStatusLine';
import { EditorTabBar } from './EditorTabBar';
import { FindBar } from './FindBar';
import { PHONE_PANELS } from './slots/panels';
import { useActiveTab } from './use-active-tab';
import { usePageControls } from './use-page-controls';

/** With a hardware keyboard, the system reports only its low bar of suggestions. */
const MIN_SOFT_KEYBOARD_HEIGHT = 120;

export function CodeColumn({ workspace, filePanel }: EditorPartProps): ReactElement {
  const { editor } = workspace;
  const isTablet = useBreakpoint('tablet');
  const { hasText, isEditable } = useActiveTab(editor);
  const isFindOpen = useStore(editor.find.store, ({ isOpen }) => isOpen) && hasText;
  const { isCodeFocused } = usePageControls({ workspace, filePanel });
  const isKeyboardUp = useKeyboardState(
    ({ isVisible, height }) => isVisible && height >= MIN_SOFT_KEYBOARD_HEIGHT,
  );
  // The page's key row then rests on the keyboard, and the code gets the room that is left.
  const isTypingInCode = isKeyboardUp && (isCodeFocused || (isFindOpen && !isTablet));

  return (
    <View style={styles.column}>
      <EditorTabBar workspace={workspace} />
      <EngineBanner />
      <RuntimeFallbackBanner project={workspace.project} style={styles.banner} />
      <ConflictBar workspace={workspace} />
      {isFindOpen && <FindBar workspace={workspace} canReplace={isEditable} />}
      <CodeArea workspace={workspace} filePanel={filePanel} />
      {!isTypingInCode && (
        <>
          {isTablet ? (
            <BottomPanel workspace={workspace} />
          ) : (
            PHONE_PANELS.map((Panel, index) => <Panel key={index} workspace={workspace} />)
          )}
          <EditorStatusLine workspace={workspace} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 }, banner: { padding: 8 } });
