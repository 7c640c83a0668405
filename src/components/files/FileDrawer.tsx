import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { createStylesHook } from '../ui/theme-context';
import { useBackButton } from '../ui/use-back-button';
import type { FilePanelController } from './use-file-panel';

const MAX_DRAWER_WIDTH = 340;
/** What stays uncovered beside the open drawer, for a tap that closes it. */
const DRAWER_MARGIN = 48;

interface FileDrawerProps {
  controller: FilePanelController;
  content: ReactNode;
  children: ReactNode;
}

export function FileDrawer({ controller, content, children }: FileDrawerProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isOpen = controller.isDrawer && controller.isVisible;
  const closeDrawer = (): void => {
    if (isOpen) controller.setVisible(false);
  };
  useBackButton(useIsFocused() && isOpen, closeDrawer);

  return (
    <Drawer
      open={isOpen}
      // A swipe from the edge would compete with scrolling the code sideways, so only a button opens it.
      swipeEnabled={isOpen}
      onOpen={() => undefined}
      onClose={closeDrawer}
      drawerType="front"
      drawerStyle={[
        styles.drawer,
        !isOpen && styles.closedDrawer,
        { width: Math.min(MAX_DRAWER_WIDTH, width - DRAWER_MARGIN) },
      ]}
      overlayStyle={styles.overlay}
      overlayAccessibilityLabel="Close files"
      renderDrawerContent={() => (
        <View aria-hidden={!isOpen} style={styles.fill}>
          {content}
        </View>
      )}
    >
      {children}
    </Drawer>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  drawer: { borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.surface },
  // While it slides out, a tap belongs to the code under it.
  closedDrawer: { pointerEvents: 'none' },
  overlay: { backgroundColor: colors.scrim },
}));
