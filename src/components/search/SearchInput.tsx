import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme';
import { VERBATIM_INPUT_PROPS } from '../ui/Field';
import { MONO_FONT } from '../ui/Text';
import { createStylesHook, useTheme } from '../ui/theme-context';

interface SearchInputProps extends Omit<TextInputProps, 'style' | 'onBlur' | 'children'> {
  ref?: Ref<TextInput>;
  /** It is also the placeholder, unless there is another. */
  label: string;
  isInvalid?: boolean;
  /** Shown inside the frame, after the text. */
  children?: ReactNode;
}

/** A one-line field without a caption, which fills the width of its row. */
export function SearchInput({
  label,
  isInvalid,
  children,
  onFocus,
  ...inputProps
}: SearchInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        placeholder={label}
        returnKeyType="search"
        {...inputProps}
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accentFill}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accentFill },
  invalid: { borderColor: colors.error },
  input: {
    ...MONO_FONT,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    color: colors.textPrimary,
    fontSize: 14,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
