import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { selectActiveTab } from '../../lib/editor/editor-service';
import { type EditorTab, getDocument } from '../../lib/editor/editor-tab';
import { DEFAULT_ENCODING } from '../../lib/editor/text-encoding';
import { countProblems, summarizeProblems } from '../../lib/problems/problem';
import { SCREEN_PADDING } from '../../theme';
import { TONE_ICONS } from '../ui/Banner';
import { Bar } from '../ui/Bar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';
import { useBreakpoint } from '../ui/use-breakpoint';
import type { SlotProps } from './slots/slot-props';

export function EditorStatusLine({ workspace }: SlotProps): ReactElement {
  const styles = useStyles();
  const isTablet = useBreakpoint('tablet');
  const { problems } = useStore(workspace.problems.store);
  const { panels } = workspace.editor;
  return (
    <Bar style={styles.line}>
      <Touchable
        aria-label={`Problems: ${summarizeProblems(problems)}`}
        onPress={() => (isTablet ? panels.showBottomPanel('problems') : panels.showOverlay('problems'))}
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
      <FileDetails workspace={workspace} />
    </Bar>
  );
}

/** The only view that each keystroke renders again. */
function FileDetails({ workspace: { editor, project } }: SlotProps): ReactElement {
  const styles = useStyles();
  const tab = useStore(editor.store, selectActiveTab);
  return (
    <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.details}>
      {[...describeTab(tab), `PHP ${project.runtimeVersion}`].join(' · ')}
    </Text>
  );
}

function describeTab(tab: EditorTab | undefined): string[] {
  const document = getDocument(tab);
  if (!tab || !document) return [];
  if (document.isReadOnly) return ['Read-only: over 5 MB'];

  const { encoding, lineEnding, mixedLineEndings } = document.savedFile;
  return [
    `Ln ${tab.cursor.line}, Col ${tab.cursor.column}`,
    mixedLineEndings ? 'Mixed' : lineEnding.replace('\r', 'CR').replace('\n', 'LF'),
    ...(encoding === DEFAULT_ENCODING ? [] : [encoding]),
  ];
}

const useStyles = createStylesHook(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.border },
  problems: { gap: 12, paddingLeft: SCREEN_PADDING, paddingRight: 8 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  details: { flex: 1, paddingRight: SCREEN_PADDING, textAlign: 'right' },
}));
