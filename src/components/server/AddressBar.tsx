import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { parseTypedAddress } from '../../lib/server/local-address';
import { SCREEN_PADDING } from '../../theme';
import { Bar } from '../ui/Bar';
import { IconButton } from '../ui/IconButton';
import { MONO_FONT, Text } from '../ui/Text';
import { TextInput, useInputFrameStyles } from '../ui/TextInput';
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
  /** What the user has typed while `url` was shown. A navigation discards it. */
  const [draft, setDraft] = useState<{ url: string; text: string; isRefused: boolean }>();
  const currentDraft = draft?.url === url ? draft : undefined;
  const text = currentDraft?.text ?? url.replace(/^http:\/\//, '');

  const submitAddress = (): void => {
    const typedUrl = parseTypedAddress(text, port);
    setDraft(typedUrl === undefined ? { url, text, isRefused: true } : undefined);
    if (typedUrl !== undefined) onSubmit(typedUrl);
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
          aria-label="Address"
          value={text}
          onChangeText={(typedText) => setDraft({ url, text: typedText, isRefused: false })}
          onSubmitEditing={submitAddress}

          inputMode="url"
          enterKeyHint="go"
          style={[frameStyles.frame, styles.input, currentDraft?.isRefused && frameStyles.invalid]}
        />
        <IconButton icon="rotate-cw" accessibilityLabel="Reload" onPress={onReload} />
      </View>
      {currentDraft?.isRefused && (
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
