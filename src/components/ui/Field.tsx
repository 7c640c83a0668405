import { type ReactElement, type Ref, useEffect, useState } from 'react';
import { AccessibilityInfo, TextInput, type TextInputProps, View } from 'react-native';
import { FONTS, MIN_TOUCH_SIZE, RADIUS } from '../../theme';
import { MONO_FONT, Text } from './Text';
import { createStylesHook, useTheme } from './theme-context';

/** Keeps the keyboard from changing what is typed. Without spell checking, iOS also drops smart punctuation. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
} satisfies TextInputProps;

interface FieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  errorMessage?: string;
  /** For code, paths, URLs and secrets. */
  isMonospaced?: boolean;
}

export function Field({ label, errorMessage, isMonospaced, ...inputProps }: FieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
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
        {...VERBATIM_INPUT_PROPS}
        {...inputProps}
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accentFill}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isMonospaced && MONO_FONT,
          isFocused && styles.focused,
          !!errorMessage && styles.invalid,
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

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 8 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: FONTS.regular,
    fontSize: 14,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { height: 132, paddingVertical: 12, textAlignVertical: 'top' },
  focused: { borderColor: colors.accentFill },
  invalid: { borderColor: colors.error },
}));
