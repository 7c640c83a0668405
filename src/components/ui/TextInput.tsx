import { type ReactElement, type Ref, useContext } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { undoSmartPunctuation } from '../../lib/text/smart-punctuation';
import { FONTS, MIN_TOUCH_SIZE, RADIUS } from '../../theme';
import { MaxFontScaleContext } from './font-scale';
import { createStylesHook, useTheme } from './theme-context';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>;
  /** Lets the keyboard capitalise and correct what is typed. */
  isProse?: boolean;
}

/** Keeps the keyboard from changing what is typed. */
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
} satisfies NativeTextInputProps;

/** The base of every input. It has no frame of its own. */
export function TextInput({ isProse, style, onChangeText, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  // React Native 0.86 has no prop that turns off iOS's smart quotes and dashes.
  const handleChange = (text: string): void =>
    onChangeText?.(
      Platform.OS === 'ios' && !isProse ? undoSmartPunctuation(inputProps.value ?? '', text) : text,
    );

  return (
    <NativeTextInput
      {...(!isProse && VERBATIM_INPUT_PROPS)}
      {...inputProps}
      onChangeText={handleChange}
      maxFontSizeMultiplier={maxFontScale}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accentFill}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    color: colors.textPrimary,
    fontFamily: FONTS.regular,
    fontSize: 14,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

/** The border of an input, and its states. */
export const useInputFrameStyles = createStylesHook(({ colors }) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentFill },
  invalid: { borderColor: colors.error },
}));
