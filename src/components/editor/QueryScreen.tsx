import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../../theme';
import type { HeaderProps } from '../ui/Header';
import { ModalHeader } from '../ui/ModalHeader';
import { Screen } from '../ui/Screen';

interface QueryScreenProps extends Omit<HeaderProps, 'leading'> {
  input: ReactNode;
  /** The results of what is typed into `input`. */
  children: ReactNode;
  /** A button that acts on the results. */
  footer?: ReactNode;
}

export function returnToEditor(): void {
  router.dismissTo('/editor');
}

/** A screen over the Editor with an input above a list, both clear of the keyboard. */
export function QueryScreen({ input, children, footer, ...headerProps }: QueryScreenProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen isModal>
        <ModalHeader {...headerProps} onClose={returnToEditor} />
        <View style={styles.column}>
          <View style={styles.input}>{input}</View>
          <View style={styles.fill}>{children}</View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  input: { paddingHorizontal: SCREEN_PADDING, paddingTop: 12, paddingBottom: 4 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
});
