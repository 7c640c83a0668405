import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { GitOverview } from '../../protocol/git';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';

export function SyncButtons({ overview }: { overview: GitOverview }): ReactElement {
  const { actions, activity } = useToolWorkspace().git;
  const isDisabled = useStore(activity.store, ({ transfer }) => transfer !== undefined);
  const { aheadCount = 0, behindCount = 0 } = overview.upstream ?? {};
  const sharedProps = { isDisabled, style: styles.button };
  return (
    <Bar style={styles.row}>
      <Button {...sharedProps} label="Fetch" icon="refresh-cw" onPress={() => void actions.fetchRemote()} />
      <Button
        {...sharedProps}
        label={appendCount('Pull', behindCount)}
        icon="arrow-down"
        onPress={() => void actions.pullBranch()}
      />
      <Button
        {...sharedProps}
        label={appendCount('Push', aheadCount)}
        icon="arrow-up"
        onPress={() => void actions.pushBranch()}
      />
    </Bar>
  );
}

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} ${count}` : label;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, marginBottom: 4 },
  button: { flex: 1, paddingHorizontal: 4 },
});
