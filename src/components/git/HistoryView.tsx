import { type ReactElement, useState } from 'react';
import type { GitOverview } from '../../protocol/git';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { CommitRow } from './CommitRow';
import { GitList } from './GitList';
import { PendingQuery } from './PendingQuery';
import { useCommitPages } from './use-commit-pages';

export function HistoryView({ overview }: { overview: GitOverview }): ReactElement {
  const { repository, actions } = useToolWorkspace().git;
  const { result, loadNextPage } = useCommitPages(repository);
  const [nowMs] = useState(() => Date.now());
  if (result.status !== 'loaded') return <PendingQuery result={result} />;
  if (result.value.length === 0)
    return (
      <EmptyState
        icon="git-commit"
        title="No commits yet"
        message="Stage your files under Changes, then make the first commit."
      />
    );

  const rows = result.value.map((commit) => <CommitRow key={commit.oid} commit={commit} nowMs={nowMs} />);
  const shallowNotice = (
    <Banner
      tone="info"
      title="This is a shallow clone"
      message="Older commits and other branches were left out."
      action={{
        label: 'Fetch full history',
        onPress: () => void actions.fetchRemote({ isUnshallowing: true }),
      }}
    />
  );
  return (
    <GitList
      sections={[{ title: 'Commits', rows }]}
      footer={overview.isShallow && shallowNotice}
      onEndReached={loadNextPage}
    />
  );
}
