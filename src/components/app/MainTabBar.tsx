import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { BREAKPOINTS, MAX_FONT_SCALES } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';

export const MAIN_TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Projects', icon: 'folder' },
  { routeName: 'editor', label: 'Editor', icon: 'code' },
  { routeName: 'terminal', label: 'Terminal', icon: 'terminal' },
  { routeName: 'tools', label: 'Tools', icon: 'tool' },
  { routeName: 'settings', label: 'Settings', icon: 'sliders' },
];

/** The width of the bar at which the longest label just fits its tab, without a number. */
const MIN_BAR_WIDTH = 290;

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const maxLabelScale = Math.max(1, Math.min(width / MIN_BAR_WIDTH, MAX_FONT_SCALES.bar));
  const hasNumbers = width / Math.min(fontScale, maxLabelScale) >= BREAKPOINTS.numberedTabs;
  // A hidden tab stays mounted, and its input would keep the focus.
  useEffect(() => Keyboard.dismiss(), [state.index]);
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;

  const selectTab = (routeName: string, isSelected: boolean): void => {
    // A tab's stack returns to its first screen on this event.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!isSelected) navigation.navigate(routeName);
  };

  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {MAIN_TABS.map(({ routeName, label, icon }, index) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName, isSelected)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={icon} color={color} />
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={maxLabelScale}
              style={styles.label}
            >
              {hasNumbers ? `${index + 1} ${label}` : label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 4,
    minHeight: 56,
    marginTop: -1,
    borderTopWidth: 2,
    borderTopColor: 'transparent',
  },
  selectedTab: { borderTopColor: colors.accentFill },
  label: { letterSpacing: 0 },
}));
