import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import type { Workspace } from '../../lib/workspace/workspace';
import { EngineBanner } from '../app/EngineBanner';
import { FilePanel } from '../files/FilePanel';
import { ProblemsSheet } from '../problems/ProblemsSheet';
import { RuntimeFallbackBanner } from '../runtimes/RuntimeFallbackBanner';
import { Screen } from '../ui/Screen';
import { createStylesHook } from '../ui/theme-context';
import { useBackButton } from '../ui/use-back-button';
import { useBreakpoint } from '../ui/use-breakpoint';
import { BottomPanel } from './BottomPanel';
import { CodeArea } from './CodeArea';
import { EditorStatusLine } from './EditorStatusLine';
import { EditorTabBar } from './EditorTabBar';
import { EditorToolbar } from './EditorToolbar';
import { SidePanel } from './SidePanel';
import { OVERLAYS, PHONE_PANELS } from './slots/panels';
import { useFileCommands } from './use-file-commands';

const PERMANENT_TREE_WIDTH = 260;
const MAX_DRAWER_WIDTH = 320;
/** What stays uncovered beside the open drawer, for a tap that closes it. */
const DRAWER_MARGIN = 56;

export function EditorLayout({ workspace }: { workspace: Workspace }): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isTreePermanent = useBreakpoint('permanentFileTree');
  const isTablet = useBreakpoint('tablet');
  const fileCommands = useFileCommands(workspace);
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const [areProblemsOpen, setAreProblemsOpen] = useState(false);

  const closeDrawer = (): void => setIsDrawerOpen(false);
  const openDrawer = (): void => {
    void KeyboardController.dismiss();
    setIsDrawerOpen(true);
  };
  const openFile = (path: string): void => {
    closeDrawer();
    fileCommands.openFile(path);
  };
  const showFiles = isTreePermanent ? undefined : openDrawer;
  const drawerWidth = isTreePermanent
    ? PERMANENT_TREE_WIDTH
    : Math.min(MAX_DRAWER_WIDTH, width - DRAWER_MARGIN);
  useBackButton(useIsFocused() && isDrawerOpen && !isTreePermanent, closeDrawer);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        <Drawer
          open={isDrawerOpen}
          onOpen={openDrawer}
          onClose={closeDrawer}
          drawerType={isTreePermanent ? 'permanent' : 'front'}
          // A swipe from the edge would compete with scrolling the code sideways.
          swipeEnabled={isDrawerOpen}
          drawerStyle={[styles.drawer, { width: drawerWidth }]}
          overlayStyle={styles.overlay}
          overlayAccessibilityLabel="Close files"
          renderDrawerContent={() => (
            <View aria-hidden={!isDrawerOpen && !isTreePermanent} style={styles.fill}>
              <FilePanel workspace={workspace} onOpenFile={openFile} />
            </View>
          )}
        >
          <EditorToolbar workspace={workspace} onShowFiles={showFiles} />
          <View style={styles.columns}>
            <View style={styles.fill}>
              <EditorTabBar workspace={workspace} />
              <EngineBanner />
              <RuntimeFallbackBanner project={workspace.project} style={styles.banner} />
              <CodeArea workspace={workspace} onShowFiles={showFiles} />
              {isTablet ? (
                <BottomPanel workspace={workspace} />
              ) : (
                PHONE_PANELS.map((Panel, index) => <Panel key={index} workspace={workspace} />)
              )}
              <EditorStatusLine workspace={workspace} onShowProblems={() => setAreProblemsOpen(true)} />
            </View>
            {isTablet && <SidePanel workspace={workspace} />}
          </View>
        </Drawer>
        {areProblemsOpen && <ProblemsSheet workspace={workspace} onClose={() => setAreProblemsOpen(false)} />}
        {OVERLAYS.map((Overlay, index) => (
          <Overlay key={index} workspace={workspace} />
        ))}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  banner: { padding: 8 },
  columns: { flex: 1, flexDirection: 'row' },
  drawer: { borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.surface },
  overlay: { backgroundColor: colors.scrim },
}));
