import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTint, SCREEN_PADDING } from '../../theme';
import { useServices } from '../app/app-context';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import type { SlotProps } from './slots/slot-props';
import { useActiveTab } from './use-active-tab';

/** Asks which version stays when something else has changed a file that has unsaved changes. */
export function ConflictBar({ workspace: { editor, editorActions } }: SlotProps): ReactElement | null {
  const styles = useStyles();
  const { toasts } = useServices();
  const { path, conflict } = useActiveTab(editor);
  if (!conflict) return null;

  const choices =
    conflict === 'changed'
      ? [
          { label: 'Keep mine', onPress: (): void => editor.keepBuffer(path) },
          { label: 'Reload', onPress: (): void => void editor.revertFile(path) },
        ]
      : [
          {
            label: 'Save it again',
            onPress: (): void => void editorActions.saveFiles([path]).catch(toasts.showError),
          },
          {
            label: 'Close tab',
            onPress: (): void => void editorActions.closeTabs([path]).catch(toasts.showError),
          },
        ];
  return (
    <Bar style={styles.bar}>
      <View role="alert" aria-live="polite" style={styles.row}>
        <Icon name="alert-triangle" color="warning" />
        <Text variant="secondary" style={styles.fill}>
          This file was {conflict} outside the editor. Your unsaved changes are still here.
        </Text>
      </View>
      <View style={styles.row}>
        {choices.map((choice) => (
          <Button key={choice.label} {...choice} style={styles.fill} />
        ))}
      </View>
    </Bar>
  );
}

const useStyles = createStylesHook((theme) => ({
  bar: {
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
    backgroundColor: getTint(theme, 'warning'),
  },
  row: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
}));
