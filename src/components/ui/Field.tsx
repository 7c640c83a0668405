import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { MONO_FONT, Text } from './Text';
import { TextInput, type TextInputProps, useInputFrameStyles } from './TextInput';

interface FieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string;
  /** For code, paths, URLs and secrets. */
  isMonospaced?: boolean;
}

export function Field({ label, errorMessage, isMonospaced, ...inputProps }: FieldProps): ReactElement {
  const frameStyles = useInputFrameStyles();
  const [isFocused, setIsFocused] = useState(false);
  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  return (
    <View style={styles.field}>
      <Text variant="label" color="textTertiary" aria-hidden>
        {label}
      </Text>
      <TextInput
        {...inputProps}
        aria-label={label}

        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          frameStyles.frame,
          inputProps.multiline && styles.multiline,
          isMonospaced && MONO_FONT,
          isFocused && frameStyles.focused,
          !!errorMessage && frameStyles.invalid,
        ]}
      />
      {errorMessage ? (
        <Text variant="secondary" color="error" role="alert">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  multiline: { height: 132, paddingVertical: 12, textAlignVertical: 'top' },
});
