import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Bar } from './Bar';
import { Button, type ButtonProps } from './Button';
import { Divider } from './Divider';
import { ModalHeader } from './ModalHeader';
import { PinnedNotice } from './PinnedNotice';
import { Screen } from './Screen';
import { CONTENT_COLUMN_STYLE, LIST_COLUMN_STYLE } from './ScrollBody';
import { createStylesHook } from './theme-context';

/** Room between the focused field and the keyboard, for the field's error and the submit button. */
const FIELD_CLEARANCE = 128;

interface FormScreenProps {
  title: string;
  submitButton: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy' | 'isDisabled'>;
  secondaryButton?: FormScreenProps['submitButton'];
  /** Stays in view above the buttons, however long the form is. */
  notice?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A modal form whose focused field and submit button stay above the keyboard. */
export function FormScreen(props: FormScreenProps): ReactElement {
  const { title, submitButton, secondaryButton, notice, onClose, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // A small screen has no room for the keyboard, the notice and the focused field at once.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasNotice = Boolean(notice);
  useEffect(() => {
    if (hasNotice) void KeyboardController.dismiss();
  }, [hasNotice]);

  return (
    <Screen isModal>
      <ModalHeader title={title} onClose={onClose} />
      <KeyboardAwareScrollView bottomOffset={FIELD_CLEARANCE} keyboardShouldPersistTaps="handled">
        <View style={CONTENT_COLUMN_STYLE}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
        {hasNotice && !isKeyboardVisible && <PinnedNotice>{notice}</PinnedNotice>}
        <Divider />
        <Bar style={[LIST_COLUMN_STYLE, styles.buttons]}>
          {secondaryButton && <Button {...secondaryButton} style={styles.button} />}
          <Button {...submitButton} variant="primary" style={styles.button} />
        </Bar>
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: { marginTop: 'auto', backgroundColor: colors.background },

  buttons: { flexDirection: 'row', gap: 8, paddingVertical: 12 },
  button: { flexGrow: 1, flexShrink: 1, minHeight: 48 },
}));
