import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { parseTypedAddress } from '../../lib/server/local-address';
import { SCREEN_PADDING } from '../../theme';
import { Bar } from '../ui/Bar';
import { IconButton } from '../ui/IconButton';
import { MONO_FONT, Text } from '../ui/Text';
import { TextInput, type TextInputHandle, useInputFrameStyles } from '../ui/TextInput';
import { createStylesHook } from '../ui/theme-context';

interface AddressBarProps {
  url: string;
  /** Where a bare path leads. */
  port: number;
  onSubmit: (url: string) => void;
  /** Absent on the first page. */
  onBack?: () => void;
  onReload: () => void;
}

export function AddressBar({ url, port, onSubmit, onBack, onReload }: AddressBarProps): ReactElement {
  const styles = useStyles();
  const frameStyles = useInputFrameStyles();
  /** What the user is typing. A page that navigates meanwhile does not replace it. */
  const [draft, setDraft] = useState<{ text: string; isRefused: boolean }>();
  const inputRef = useRef<TextInputHandle>(null);
  const text = draft?.text ?? url.replace(/^http:\/\//, '');

  const submitAddress = (): void => {
    const typedUrl = parseTypedAddress(text, port);
    if (typedUrl === undefined) return setDraft({ text, isRefused: true });
    setDraft(undefined);
    inputRef.current?.blur();
    onSubmit(typedUrl);
  };

  return (
    <Bar style={styles.bar}>
      <View style={styles.controls}>
        <IconButton
          icon="arrow-left"
          accessibilityLabel="Previous page"
          isDisabled={!onBack}
          onPress={() => onBack?.()}
        />
        <TextInput
          ref={inputRef}
          aria-label="Address"
          value={text}
          onChangeText={(typedText) => setDraft({ text: typedText, isRefused: false })}
          onSubmitEditing={submitAddress}
          onBlur={() => setDraft(undefined)}
          submitBehavior="submit"
          blurOnSubmit={false}

          inputMode="url"
          enterKeyHint="go"
          style={[frameStyles.frame, styles.input, draft?.isRefused && frameStyles.invalid]}
        />
        <IconButton icon="rotate-cw" accessibilityLabel="Reload" onPress={onReload} />
      </View>
      {draft?.isRefused && (
        <Text variant="secondary" color="error" role="alert" aria-live="polite" style={styles.error}>
          The preview opens only localhost. Enter a path, such as /about.
        </Text>
      )}
    </Bar>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  controls: { flexDirection: 'row', padding: 4 },
  input: { ...MONO_FONT, flex: 1, fontSize: 13 },
  error: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
}));
