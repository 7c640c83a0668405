import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';
import { parseTypedAddress } from '../../lib/server/local-address';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { MONO_FONT, Text } from '../ui/Text';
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
    <View style={styles.bar}>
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
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          inputMode="url"
          enterKeyHint="go"
          style={[styles.input, currentDraft?.isRefused && styles.refusedInput]}
        />
        <IconButton icon="rotate-cw" accessibilityLabel="Reload" onPress={onReload} />
      </View>
      {currentDraft?.isRefused && (
        <Text variant="secondary" color="error" role="alert" aria-live="polite" style={styles.error}>
          The preview opens only localhost. Enter a path, such as /about.
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  controls: { flexDirection: 'row', padding: 4 },
  input: {
    ...MONO_FONT,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontSize: 13,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  refusedInput: { borderColor: colors.error },
  error: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
}));
