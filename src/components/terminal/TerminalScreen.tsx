import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { Workspace } from '../../lib/workspace/workspace';
import { useWorkspace } from '../app/app-context';
import { EngineBanner } from '../app/EngineBanner';
import { NoProjectState } from '../app/NoProjectState';
import { Screen } from '../ui/Screen';
import { createStylesHook } from '../ui/theme-context';
import { CommandInput } from './CommandInput';
import { CompletionBar } from './CompletionBar';
import { EmptyShellState } from './EmptyShellState';
import { TabOutput } from './TabOutput';
import { TerminalKeyRow } from './TerminalKeyRow';
import { TerminalPanel } from './TerminalPanel';
import { TerminalTabBar } from './TerminalTabBar';
import { useSelectedTab } from './use-selected-tab';

/** Below this, as on a phone that lies sideways, three bars and the keyboard would leave no room for output. */
const MIN_FULL_LAYOUT_HEIGHT = 480;

export function TerminalScreen(): ReactElement {
  const styles = useStyles();
  const Layout = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT ? TerminalPanel : FullLayout;
  const workspace = useWorkspace();
  if (!workspace)
    return <NoProjectState title="Terminal" icon="terminal" message="Open a project to run its scripts." />;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        <Layout key={workspace.project.id} workspace={workspace} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

function FullLayout({ workspace }: { workspace: Workspace }): ReactElement {
  const styles = useStyles();
  const { terminal } = workspace;
  const { id, tab, inputLine } = useSelectedTab(terminal);
  return (
    <>
      <View style={styles.header}>
        <TerminalTabBar terminal={terminal} />
      </View>
      <EngineBanner />
      <TabOutput
        key={id}
        terminal={terminal}
        tab={tab}
        emptyState={<EmptyShellState workspace={workspace} />}
      />
      <CompletionBar inputLine={inputLine} />
      <View style={styles.inputBar}>
        <CommandInput tab={tab} inputLine={inputLine} />
      </View>
      <TerminalKeyRow inputLine={inputLine} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  header: { flexDirection: 'row', minHeight: 56, borderBottomWidth: 1, borderBottomColor: colors.border },
  inputBar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
}));
