import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FileDrawer } from '../files/FileDrawer';
import { FilePanel } from '../files/FilePanel';
import { useFilePanel } from '../files/use-file-panel';
import { Screen } from '../ui/Screen';
import { createStylesHook } from '../ui/theme-context';
import { useBreakpoint } from '../ui/use-breakpoint';
import { CodeColumn } from './CodeColumn';
import { EditorOverlays } from './EditorOverlays';
import { EditorToolbar } from './EditorToolbar';
import { SidePanel } from './SidePanel';
import type { SlotProps } from './slots/slot-props';

const FILE_COLUMN_WIDTH = 272;

export function EditorLayout({ workspace }: SlotProps): ReactElement {
  const styles = useStyles();
  const isTablet = useBreakpoint('tablet');
  const filePanel = useFilePanel(workspace.editor);
  const files = <FilePanel workspace={workspace} controller={filePanel} />;

  // The drawer is there at every width, because moving the code to another parent would reload its WebView.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        <FileDrawer controller={filePanel} content={filePanel.isDrawer && files}>
          <EditorToolbar workspace={workspace} filePanel={filePanel} />
          <View style={styles.columns}>
            {!filePanel.isDrawer && filePanel.isVisible && <View style={styles.fileColumn}>{files}</View>}
            <CodeColumn workspace={workspace} filePanel={filePanel} />
            {isTablet && <SidePanel workspace={workspace} />}
          </View>
        </FileDrawer>
        <EditorOverlays workspace={workspace} filePanel={filePanel} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  fileColumn: {
    width: FILE_COLUMN_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
