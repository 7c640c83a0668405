import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Toast as ToastContent } from '../../lib/feedback/toast-service';
import { RADIUS, SCREEN_PADDING } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook, useTheme } from './theme-context';

const DURATIONS_MS = { success: 2000, error: 8000 };
/** Below the header and the editor's tabs, where the keyboard never covers it. */
const TOP_OFFSET = 112;

export function Toast({ toast, onExpire }: { toast: ToastContent; onExpire: () => void }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onExpire, DURATIONS_MS[toast.tone]);
    return (): void => clearTimeout(timer);
  }, [toast, onExpire]);

  return (
    <View style={[styles.overlay, { top: insets.top + TOP_OFFSET }]}>
      <Animated.View
        entering={FadeIn.duration(120)}
        role="alert"
        style={[styles.toast, { borderColor: colors[toast.tone] }]}
      >
        <Icon
          name={toast.tone === 'success' ? 'check-circle' : 'alert-circle'}
          size={16}
          color={toast.tone}
        />
        <Text variant="rowTitle" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,

    borderRadius: RADIUS,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 6px 20px #00000040',
  },
  message: { flexShrink: 1 },
}));
