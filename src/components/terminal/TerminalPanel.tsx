import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Workspace } from '../../lib/workspace/workspace';
import { SCREEN_PADDING } from '../../theme';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { CommandInput } from './CommandInput';
import { CompletionBar } from './CompletionBar';
import { TabOutput } from './TabOutput';
import { TerminalKeyRow } from './TerminalKeyRow';
import { TerminalTabBar } from './TerminalTabBar';
import { useSelectedTab } from './use-selected-tab';

/** The terminal for a wide, low space: the tabs share a row with the input, and the keys appear while it has focus. */
export function TerminalPanel({ workspace: { terminal } }: { workspace: Workspace }): ReactElement {
  const styles = useStyles();
  const { id, tab, inputLine } = useSelectedTab(terminal);
  const [hasFocus, setHasFocus] = useState(false);
  const emptyState = (
    <Text variant="secondary" color="textSecondary" style={styles.hint}>
      Run a file or type a command, and its output appears here.
    </Text>
  );
  return (
    <>
      <TabOutput key={id} terminal={terminal} tab={tab} emptyState={emptyState} />
      <CompletionBar inputLine={inputLine} />
      {hasFocus && <TerminalKeyRow inputLine={inputLine} />}
      <View style={styles.bar}>
        <CommandInput tab={tab} inputLine={inputLine} onFocusChange={setHasFocus} />
        <View style={styles.tabs}>
          <TerminalTabBar terminal={terminal} />
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  hint: { flex: 1, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: 'row', width: '46%', borderLeftWidth: 1, borderLeftColor: colors.border },
}));
