import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { getHeadName } from '../../lib/git/git-wording';
import type { GitOverview } from '../../protocol/git';
import { SCREEN_PADDING } from '../../theme';
import { DetailHeader } from '../app/DetailHeader';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Segments } from '../ui/Segments';
import { ActivityNotice } from './ActivityNotice';
import { AuthorDialog } from './AuthorDialog';
import { BranchesView } from './BranchesView';
import { ChangesView } from './ChangesView';
import { HistoryView } from './HistoryView';
import { PendingQuery } from './PendingQuery';
import { RemotesView } from './RemotesView';

const VIEWS = { Changes: ChangesView, History: HistoryView, Branches: BranchesView, Remotes: RemotesView };
const VIEW_OPTIONS = (Object.keys(VIEWS) as ViewName[]).map((name) => ({ value: name, label: name }));

type ViewName = keyof typeof VIEWS;

export function GitScreen(): ReactElement {
  const { git } = useToolWorkspace();
  const { overview, error } = useStore(git.repository.store);
  if (overview && !error) return <RepositoryScreen overview={overview} />;

  const retry = (): void => void git.repository.refreshOverview();
  return (
    <>
      <DetailHeader title="Git" subtitle={overview === null ? 'No repository' : undefined} />
      <ActivityNotice git={git} style={styles.notice} />
      {overview === null && !error ? (
        <EmptyState
          icon="git-branch"
          color="keyword"
          title="Track this project with Git"
          message="A repository keeps each version that you commit, and can be pushed to a Git host."
          action={{
            label: 'Create repository',
            icon: 'plus',
            onPress: () => void git.actions.initializeRepository(),
          }}
        />
      ) : (
        <PendingQuery result={error ? { status: 'failed', error, retry } : { status: 'loading' }} />
      )}
    </>
  );
}

function RepositoryScreen({ overview }: { overview: GitOverview }): ReactElement {
  const { repository, activity } = useToolWorkspace().git;
  const finishAuthorRequest = useStore(activity.store, (state) => state.finishAuthorRequest);
  const insets = useSafeAreaInsets();
  const [viewName, setViewName] = useState<ViewName>('Changes');
  const SelectedView = VIEWS[viewName];
  useEffect(
    () =>
      repository.store.subscribe((state, previousState) => {
        if (state.overview?.conflicts.length && !previousState.overview?.conflicts.length)
          setViewName('Changes');
      }),
    [repository],
  );

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.fill}>
      <DetailHeader
        title="Git"
        subtitle={[getHeadName(overview), overview.upstream?.name].filter(Boolean).join(' → ')}
        actions={
          <IconButton
            icon="git-branch"
            color="accentText"
            accessibilityLabel="Switch branch"
            onPress={() => setViewName('Branches')}
          />
        }
      />
      <Segments accessibilityLabel="Git" options={VIEW_OPTIONS} value={viewName} onChange={setViewName} />
      <Divider />
      <SelectedView overview={overview} />
      {finishAuthorRequest && <AuthorDialog onClose={finishAuthorRequest} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, notice: { padding: SCREEN_PADDING } });
