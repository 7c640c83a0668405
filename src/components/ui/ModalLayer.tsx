import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';

interface ModalLayerProps {
  accessibilityLabel: string;
  /** Android's Back. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Fills the window, above every screen, sheet and earlier layer. */
export function ModalLayer({ accessibilityLabel, onRequestClose, children }: ModalLayerProps): ReactElement {
  if (Platform.OS === 'ios') return <WindowOverlay>{children}</WindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={accessibilityLabel}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

/** iOS never shows a `Modal` that is rendered while another one is open or closing. Overlays can be stacked. */
function WindowOverlay({ children }: { children: ReactNode }): ReactElement | null {
  const [isShown, setIsShown] = useState(false);

  // The input underneath must lose the focus before a field of the overlay takes it.
  useEffect(() => {
    void KeyboardController.dismiss();
    const frameId = requestAnimationFrame(() => setIsShown(true));
    return (): void => cancelAnimationFrame(frameId);
  }, []);

  return isShown ? <FullWindowOverlay>{children}</FullWindowOverlay> : null;
}
