import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { MONO_FONT } from './Text';
import { TextInput, type TextInputProps, useInputFrameStyles } from './TextInput';
import { createStylesHook } from './theme-context';

interface SearchInputProps extends Omit<TextInputProps, 'style' | 'onBlur' | 'children'> {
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
  const frameStyles = useInputFrameStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        frameStyles.frame,
        styles.row,
        isFocused && frameStyles.focused,
        isInvalid && frameStyles.invalid,
      ]}
    >
      <TextInput
        placeholder={label}
        returnKeyType="search"
        {...inputProps}
        aria-label={label}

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
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', backgroundColor: colors.background },
  input: { ...MONO_FONT, flex: 1 },
}));
