import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { selectMessage } from '../../lib/git/commit-draft';
import { formatCount } from '../../lib/text/format';
import type { GitOverview } from '../../protocol/git';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Bar } from '../ui/Bar';
import { Button, type ButtonProps } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { LIST_COLUMN_STYLE } from '../ui/ScrollBody';
import { Text, TEXT_STYLES } from '../ui/Text';
import { TextInput, useInputFrameStyles } from '../ui/TextInput';
import { createStylesHook } from '../ui/theme-context';

export function CommitBox({ overview }: { overview: GitOverview }): ReactElement {
  const styles = useStyles();
  const frameStyles = useInputFrameStyles();
  const { draft } = useToolWorkspace().git;
  const state = useStore(draft.store);
  const canAmend = overview.headOid !== undefined && overview.mergeMessage === undefined;
  const button = describeButton(overview, canAmend && state.isAmend);
  return (
    <Bar style={styles.frame}>
      <View style={styles.column}>
        <TextInput
          aria-label="Commit message"
          placeholder="Commit message"
          value={selectMessage(state, overview)}
          onChangeText={draft.setMessage}
          multiline
          isProse
          style={[
            TEXT_STYLES.body,
            frameStyles.frame,
            styles.input,
            state.errorMessage !== undefined && frameStyles.invalid,
          ]}
        />
        {state.errorMessage !== undefined && (
          <Text variant="secondary" color="error" role="alert" aria-live="polite">
            {state.errorMessage}
          </Text>
        )}
        <View style={styles.actions}>
          {canAmend && (
            <Checkbox accessibilityLabel="Amend" isChecked={state.isAmend} onChange={draft.setAmend}>
              <Text color="textSecondary">Amend</Text>
            </Checkbox>
          )}
          <Button
            {...button}
            variant="primary"
            icon={button.isDisabled ? undefined : 'check'}
            isBusy={state.isCommitting}
            onPress={() => void draft.submitCommit(overview)}
            style={styles.commitButton}
          />
        </View>
      </View>
    </Bar>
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
  column: { ...LIST_COLUMN_STYLE, gap: 8, paddingVertical: 12 },
  input: { minHeight: 64, maxHeight: 124, paddingVertical: 12, textAlignVertical: 'top' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  commitButton: { flexShrink: 1, marginLeft: 'auto' },
}));
