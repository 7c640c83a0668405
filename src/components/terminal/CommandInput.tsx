import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { isActive } from '../../lib/sessions/run-session';
import type { OpenTab } from '../../lib/terminal/terminal-service';
import { formatPrompt } from '../../lib/terminal/terminal-tab';
import type { TerminalMode } from '../../protocol/engine';
import { SCREEN_PADDING } from '../../theme';
import { useServices } from '../app/app-context';
import { StopButton } from '../sessions/StopButton';
import { Bar } from '../ui/Bar';
import { IconButton } from '../ui/IconButton';
import { MONO_FONT, Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

interface CommandInputProps extends Pick<OpenTab, 'tab' | 'inputLine'> {
  onFocusChange?: (hasFocus: boolean) => void;
}

/** The prompt. While a program runs, it takes that program's input and offers Stop. It fills a row. */
export function CommandInput({ tab, inputLine, onFocusChange }: CommandInputProps): ReactElement {
  const { toasts } = useServices();
  const { session, shellState } = useStore(tab.store);
  const mode = useStore(tab.mode);
  const { text, caretIndex, isCaretPending } = useStore(inputLine.store);
  const isRunning = session !== undefined && isActive(session);
  const submitLine = (): void => void inputLine.submitLine().catch(toasts.showError);

  return (
    <Bar style={styles.row}>
      <Text variant="code" color="accentText" numberOfLines={1} ellipsizeMode="head" style={styles.prompt}>
        {isRunning ? '›' : formatPrompt(shellState.cwd)}
      </Text>
      <TextInput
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
    </Bar>
  );
}

function describeInput({ isEchoEnabled, isLineBuffered }: TerminalMode): string {
  if (!isLineBuffered) return 'Press keys';
  return isEchoEnabled ? 'Program input' : 'Hidden input';
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 4,
    paddingLeft: SCREEN_PADDING,
  },
  prompt: { maxWidth: '35%', flexShrink: 0 },
  input: { ...MONO_FONT, flex: 1, paddingHorizontal: 4, fontSize: 13 },
});
