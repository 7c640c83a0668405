import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Workspace } from '../../lib/workspace/workspace';
import { getBaseName } from '../../protocol/paths';
import { useServices } from '../app/app-context';
import { Bar } from '../ui/Bar';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { StatusDot } from '../ui/StatusDot';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';
import { TAB_BAR_BUTTONS } from './slots/actions';

/** How much of the previous tab stays visible when the bar scrolls to the active one. */
const SCROLL_MARGIN = 96;

export function EditorTabBar({ workspace }: { workspace: Workspace }): ReactElement | null {
  const { editor, editorActions } = workspace;
  const styles = useStyles();
  const { toasts } = useServices();
  const activePath = useStore(editor.store, (state) => state.activePath);
  const paths = useStore(
    editor.store,
    useShallow((state) => state.tabs.map((tab) => tab.path)),
  );
  const dirtyPaths = useStore(
    editor.store,
    useShallow(() => editor.getDirtyPaths()),
  );

  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<string | undefined, number>());
  const scrollToActiveTab = (): void => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, (offsetsRef.current.get(activePath) ?? 0) - SCROLL_MARGIN),
    });
  };
  useEffect(scrollToActiveTab, [activePath]);
  if (paths.length === 0) return null;

  return (
    <Bar style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        onLayout={scrollToActiveTab}
        onContentSizeChange={scrollToActiveTab}
      >
        {paths.map((path) => {
          const title = getTabTitle(path, paths);
          const isDirty = dirtyPaths.includes(path);
          return (
            <View
              key={path}
              style={[styles.tab, path === activePath && styles.activeTab]}
              onLayout={({ nativeEvent }) => {
                offsetsRef.current.set(path, nativeEvent.layout.x);
                scrollToActiveTab();
              }}
            >
              <Touchable
                aria-label={isDirty ? `${title}, unsaved` : title}
                accessibilityState={{ selected: path === activePath }}
                onPress={() => void editor.openFile(path)}
                style={styles.title}
              >
                <Text
                  variant="detail"
                  color={path === activePath ? 'textPrimary' : 'textSecondary'}
                  numberOfLines={1}
                  ellipsizeMode="head"
                >
                  {title}
                </Text>
              </Touchable>
              <Touchable
                aria-label={`Close ${title}`}
                onPress={() => void editorActions.closeTabs([path]).catch(toasts.showError)}
                style={styles.closeButton}
              >
                {isDirty ? (
                  <StatusDot color="accentFill" />
                ) : (
                  <Icon name="x" size={14} color="textTertiary" />
                )}
              </Touchable>
            </View>
          );
        })}
      </ScrollView>
      {TAB_BAR_BUTTONS.map((TabBarButton, index) => (
        <TabBarButton key={index} workspace={workspace} />
      ))}
      <IconButton
        icon="more-horizontal"
        accessibilityLabel="More actions"
        onPress={() => editor.panels.showOverlay('menu')}
      />
    </Bar>
  );
}

/** Adds the directory when another open file has the same name. */
function getTabTitle(path: string, openPaths: string[]): string {
  const isAmbiguous = openPaths.some((other) => other !== path && getBaseName(other) === getBaseName(path));
  return isAmbiguous ? path.split('/').slice(-2).join('/') : getBaseName(path);
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: { flexDirection: 'row', borderBottomWidth: 2, borderBottomColor: 'transparent' },
  activeTab: { borderBottomColor: colors.accentFill },
  title: { maxWidth: 220, paddingLeft: 16 },
  closeButton: { justifyContent: 'center' },
}));
