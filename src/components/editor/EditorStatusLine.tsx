import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { selectActiveTab } from '../../lib/editor/editor-service';
import { type EditorTab, getDocument } from '../../lib/editor/editor-tab';
import { countProblems, summarizeProblems } from '../../lib/problems/problem';
import type { Workspace } from '../../lib/workspace/workspace';
import { SCREEN_PADDING } from '../../theme';
import { TONE_ICONS } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';

interface EditorStatusLineProps {
  workspace: Workspace;
  onShowProblems: () => void;
}

export function EditorStatusLine({ workspace, onShowProblems }: EditorStatusLineProps): ReactElement {
  const styles = useStyles();
  const { problems } = useStore(workspace.problems.store);
  const tab = useStore(workspace.editor.store, selectActiveTab);
  return (
    <View style={styles.line}>
      <Touchable
        aria-label={`Problems: ${summarizeProblems(problems)}`}
        onPress={onShowProblems}
        style={styles.problems}
      >
        {(['error', 'warning'] as const).map((severity) => {
          const count = countProblems(problems, severity);
          return (
            <View key={severity} style={styles.count}>
              <Icon name={TONE_ICONS[severity]} size={14} color={count > 0 ? severity : 'textTertiary'} />
              <Text variant="detail" color="textSecondary">
                {count}
              </Text>
            </View>
          );
        })}
      </Touchable>
      <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.details}>
        {[...describeTab(tab), `PHP ${workspace.project.runtimeVersion}`].join(' · ')}
      </Text>
    </View>
  );
}

function describeTab(tab: EditorTab | undefined): string[] {
  const document = getDocument(tab);
  if (!tab || !document) return [];
  if (document.isReadOnly) return ['Read-only: over 5 MB'];
  return [
    `Ln ${tab.cursor.line}, Col ${tab.cursor.column}`,
    document.savedFile.lineEnding === '\n' ? 'LF' : 'CRLF',
  ];
}

const useStyles = createStylesHook(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.border },
  problems: { gap: 12, paddingLeft: SCREEN_PADDING, paddingRight: 8 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  details: { flex: 1, paddingRight: SCREEN_PADDING, textAlign: 'right' },
}));
