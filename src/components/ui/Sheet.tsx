import { BottomSheetBackdrop, type BottomSheetBackdropProps, BottomSheetModal } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALES, SCREEN_PADDING } from '../../theme';
import { useIsLargeText } from './font-scale';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './sheet-context';
import { Text } from './Text';
import { createStylesHook } from './theme-context';
import { useBackButton } from './use-back-button';

const MAX_WIDTH = 680;
/** At 200%, a row of text and its padding take about this much more room. */
const LARGE_TEXT_HEIGHT_FACTOR = 1.25;

/** In points, or as a percentage of the screen. */
type SheetHeight = number | `${number}%`;

interface SheetProps {
  title: string;
  /** Dragging up expands the sheet. */
  height?: SheetHeight;
  headerAction?: ReactNode;
  /** Called after the closing animation. The caller then stops rendering the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** Slides up when it is rendered. Scrolling content must use the scroll views of @gorhom/bottom-sheet. */
export function Sheet({ title, height = '55%', headerAction, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isLargeText = useIsLargeText();
  const initialHeight = isLargeText ? enlargeHeight(height) : height;
  const snapPoints = useMemo(() => [initialHeight, '100%'], [initialHeight]);
  const dismissSheet = (): void => sheetRef.current?.dismiss();
  // The library never removes a sheet that unmounts before it has begun to open, so until then it takes no touches.
  const [hasBegunOpening, setHasBegunOpening] = useState(false);
  const enableTouches = (): void => setHasBegunOpening(true);
  // A sheet still slides out after it has unmounted. By then `onClose` could close its successor.
  const handleDismissal = (): void => {
    if (sheetRef.current) onClose();
  };

  useBackButton(true, dismissSheet);
  useEffect(() => {
    void KeyboardController.dismiss();
    const sheet = sheetRef.current;
    sheet?.present();
    // The library's own closing at unmount can be interrupted, which would leave the sheet on screen.
    return (): void => sheet?.forceClose();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      topInset={insets.top + SCREEN_PADDING}
      onAnimate={enableTouches}
      onChange={enableTouches}
      onDismiss={handleDismissal}
      backdropComponent={Backdrop}
      handleComponent={Handle}
      backgroundComponent={null}
      style={[styles.sheet, { marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }]}
      // Otherwise iOS presents the whole sheet to a screen reader as one slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <View
        role="dialog"
        aria-modal
        // A native `View` ignores `aria-modal`.
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={dismissSheet}
        style={[
          styles.content,
          { paddingBottom: insets.bottom, pointerEvents: hasBegunOpening ? 'auto' : 'none' },
        ]}
      >
        <View style={styles.header}>
          <Text
            variant="title"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALES.header}
            style={styles.title}
          >
            {title}
          </Text>
          {headerAction}
          <IconButton icon="x" accessibilityLabel={`Close ${title}`} onPress={dismissSheet} />
        </View>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </View>
    </BottomSheetModal>
  );
}

function enlargeHeight(height: SheetHeight): SheetHeight {
  return typeof height === 'number' ? height * LARGE_TEXT_HEIGHT_FACTOR : '100%';
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Dismiss" />
  );
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 8,
    borderRadius: 2,
    backgroundColor: colors.textTertiary,
  },
  content: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 4,
  },
  title: { flex: 1 },
}));
