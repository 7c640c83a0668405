import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { countChangedFiles, describeUpstream, getHeadName } from '../../lib/git/git-wording';
import type { RepositoryState } from '../../lib/git/project-repository';
import { formatCount } from '../../lib/text/format';
import type { GitOverview } from '../../protocol/git';
import { DetailLinkRow } from '../app/DetailLinkRow';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Tag } from '../ui/Tag';

export function GitToolRow(): ReactElement {
  const state = useStore(useToolWorkspace().git.repository.store);
  return (
    <DetailLinkRow
      href="/tools/git"
      icon="git-branch"
      color="keyword"
      title="Git"
      detail={describeState(state)}
      trailing={state.overview && <ChangeTag overview={state.overview} />}
    />
  );
}

function describeState({ overview, error }: RepositoryState): string {
  if (error) return 'Cannot be read';
  if (!overview) return overview === null ? 'No repository' : 'Reading…';
  return [getHeadName(overview), overview.upstream && describeUpstream(overview.upstream)]
    .filter(Boolean)
    .join(' · ');
}

function ChangeTag({ overview }: { overview: GitOverview }): ReactElement | null {
  const conflictCount = overview.conflicts.length;
  const changedCount = countChangedFiles(overview);
  if (changedCount === 0) return null;
  return (
    <Tag
      label={conflictCount > 0 ? formatCount(conflictCount, 'conflict') : `${changedCount} changed`}
      color="warning"
    />
  );
}
