import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { selectMessage } from '../../lib/git/commit-draft';
import { formatCount } from '../../lib/text/format';
import type { GitOverview } from '../../protocol/git';
import { MAX_CONTENT_WIDTH, RADIUS, SCREEN_PADDING } from '../../theme';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Button, type ButtonProps } from '../ui/Button';
import { Text, TEXT_STYLES } from '../ui/Text';
import { createStylesHook, useTheme } from '../ui/theme-context';
import { Checkbox } from './Checkbox';

export function CommitBox({ overview }: { overview: GitOverview }): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { draft } = useToolWorkspace().git;
  const state = useStore(draft.store);
  const canAmend = overview.headOid !== undefined && overview.mergeMessage === undefined;
  const button = describeButton(overview, canAmend && state.isAmend);
  return (
    <View style={styles.frame}>
      <View style={styles.column}>
        <TextInput
          aria-label="Commit message"
          placeholder="Commit message"
          value={selectMessage(state, overview)}
          onChangeText={draft.setMessage}
          multiline
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.accentFill}
          style={[TEXT_STYLES.body, styles.input, state.errorMessage !== undefined && styles.invalidInput]}
        />
        {state.errorMessage !== undefined && (
          <Text variant="secondary" color="error" role="alert" aria-live="polite">
            {state.errorMessage}
          </Text>
        )}
        <View style={styles.actions}>
          {canAmend && (
            <Checkbox label="Amend" isLabelVisible isChecked={state.isAmend} onChange={draft.setAmend} />
          )}
          <Button
            {...button}
            {...(!button.isDisabled && { variant: 'primary', icon: 'check' })}
            isBusy={state.isCommitting}
            onPress={() => void draft.submitCommit(overview)}
            style={styles.commitButton}
          />
        </View>
      </View>
    </View>
  );
}

/** A disabled button says why. */
function describeButton(
  { conflicts, mergeMessage, staged }: GitOverview,
  isAmend: boolean,
): Pick<ButtonProps, 'label' | 'isDisabled'> {
  if (conflicts.length > 0) return { label: 'Resolve conflicts to commit', isDisabled: true };
  if (mergeMessage !== undefined) return { label: 'Commit merge' };
  if (isAmend) return { label: 'Amend commit' };
  if (staged.totalCount === 0) return { label: 'Stage files to commit', isDisabled: true };
  return { label: `Commit ${formatCount(staged.totalCount, 'file')}` };
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
  },
  input: {
    minHeight: 64,
    maxHeight: 124,
    padding: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalidInput: { borderColor: colors.error },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  commitButton: { flexShrink: 1, marginLeft: 'auto' },
}));
