import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SCREEN_PADDING } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { createStylesHook } from './theme-context';

interface DialogProps {
  title: string;
  message?: string;
  /** Cancel follows them. */
  buttons: ButtonProps[];
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog({ title, message, buttons, onCancel, children }: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <ModalLayer accessibilityLabel={title} onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          contentContainerStyle={styles.viewport}
          keyboardShouldPersistTaps="handled"
          bounces={false}
        >
          <View style={styles.dialog} onAccessibilityEscape={onCancel}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children ? <View style={styles.fields}>{children}</View> : null}
            <View style={styles.buttons}>
              {buttons.map((button, index) => (
                <Button key={index} {...button} />
              ))}
              <Button label="Cancel" onPress={onCancel} />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  viewport: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 56,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: 8,
    padding: 20,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
  fields: { gap: 16, marginTop: 8 },
  buttons: { gap: 8, marginTop: 12 },
}));
