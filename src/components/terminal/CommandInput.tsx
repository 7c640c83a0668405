import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { isActive } from '../../lib/sessions/run-session';
import type { OpenTab } from '../../lib/terminal/terminal-service';
import { formatPrompt } from '../../lib/terminal/terminal-tab';
import type { TerminalMode } from '../../protocol/engine';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../theme';
import { useServices } from '../app/app-context';
import { StopButton } from '../sessions/StopButton';
import { VERBATIM_INPUT_PROPS } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { MONO_FONT, Text } from '../ui/Text';
import { createStylesHook, useTheme } from '../ui/theme-context';

interface CommandInputProps extends Pick<OpenTab, 'tab' | 'inputLine'> {
  onFocusChange?: (hasFocus: boolean) => void;
}

/** The prompt. While a program runs, it takes that program's input and offers Stop. It fills a row. */
export function CommandInput({ tab, inputLine, onFocusChange }: CommandInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { toasts } = useServices();
  const { session, shellState } = useStore(tab.store);
  const mode = useStore(tab.mode);
  const { text, caretIndex, isCaretPending } = useStore(inputLine.store);
  const isRunning = session !== undefined && isActive(session);
  const submitLine = (): void => void inputLine.submitLine().catch(toasts.showError);

  return (
    <View style={styles.row}>
      <Text variant="code" color="accentText" numberOfLines={1} ellipsizeMode="head" style={styles.prompt}>
        {isRunning ? '›' : formatPrompt(shellState.cwd)}
      </Text>
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        aria-label={isRunning ? 'Program input' : 'Command'}
        placeholder={isRunning ? describeInput(mode) : 'Type a command'}
        value={text}
        // A selection that is always controlled fights with Android's keyboards.
        selection={isCaretPending ? { start: caretIndex, end: caretIndex } : undefined}
        secureTextEntry={!mode.isEchoEnabled}
        enterKeyHint="go"
        submitBehavior="submit"
        blurOnSubmit={false}
        disableFullscreenUI
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accentFill}
        onChangeText={(newText) => inputLine.changeText(newText)}
        onSelectionChange={({ nativeEvent }) => inputLine.changeCaret(nativeEvent.selection.end)}
        onKeyPress={(event) => {
          const { key } = event.nativeEvent;
          if (key === 'Backspace') inputLine.pressBackspace();
          if (key !== 'Tab' && key !== 'ArrowUp' && key !== 'ArrowDown') return;
          event.preventDefault();
          inputLine.pressKey(key).catch(toasts.showError);
        }}
        onSubmitEditing={submitLine}
        onFocus={() => onFocusChange?.(true)}
        onBlur={() => onFocusChange?.(false)}
        style={styles.input}
      />
      {isRunning && <StopButton session={session} />}
      <IconButton icon="corner-down-left" isPrimary accessibilityLabel="Enter" onPress={submitLine} />
    </View>
  );
}

function describeInput({ isEchoEnabled, isLineBuffered }: TerminalMode): string {
  if (!isLineBuffered) return 'Press keys';
  return isEchoEnabled ? 'Program input' : 'Hidden input';
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 4,
    paddingLeft: SCREEN_PADDING,
  },
  prompt: { maxWidth: '35%', flexShrink: 0 },
  input: {
    ...MONO_FONT,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
    color: colors.textPrimary,
    fontSize: 13,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
