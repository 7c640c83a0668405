import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { formatPastTime } from '../../lib/text/format';
import { abbreviateOid, type GitOverview } from '../../protocol/git';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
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

  const rows = result.value.map(({ oid, subject, authorName, authoredAtMs, isMerge, refNames }) => (
    <ListRow
      key={oid}
      title={subject}
      detail={`${abbreviateOid(oid)} · ${authorName} · ${formatPastTime(authoredAtMs, nowMs)}\n${refNames.join(', ')}`.trimEnd()}
      leading={
        <Icon
          name={isMerge ? 'git-merge' : 'git-commit'}
          color={refNames.length > 0 ? 'accentText' : 'textTertiary'}
        />
      }
      hasChevron
      onPress={() => router.push({ pathname: '/tools/git/commit', params: { oid } })}
    />
  ));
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
