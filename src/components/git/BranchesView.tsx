import { type ReactElement, useState } from 'react';
import { describeUpstream, getHeadName } from '../../lib/git/git-wording';
import type { Branch, GitFunctions, GitOverview, Upstream } from '../../protocol/git';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import type { MenuItem } from '../ui/ActionList';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { GitList } from './GitList';
import { MenuRow } from './MenuRow';
import { NewBranchDialog } from './NewBranchDialog';
import { PendingQuery } from './PendingQuery';
import { useGitQuery } from './use-git-query';

const listBranches = (git: GitFunctions): Promise<Branch[]> => git.listBranches();

export function BranchesView({ overview }: { overview: GitOverview }): ReactElement {
  const { repository, actions } = useToolWorkspace().git;
  const result = useGitQuery(repository, 'historyRevision', listBranches);
  const [isNaming, setIsNaming] = useState(false);
  if (result.status !== 'loaded') return <PendingQuery result={result} />;

  const headName = getHeadName(overview);
  const renderBranch = (branch: Branch): ReactElement => {
    const menuItems: MenuItem[] = [
      {
        label: branch.isRemote ? 'Track and switch' : 'Switch',
        icon: 'log-in',
        onPress: () => void actions.switchBranch(branch),
      },
      {
        label: 'Merge into current branch',
        icon: 'git-merge',
        onPress: () => void actions.mergeBranch(branch),
      },
    ];
    if (!branch.isRemote)
      menuItems.push({
        label: 'Delete',
        icon: 'trash-2',
        isDestructive: true,
        onPress: () => void actions.deleteBranch(branch),
      });
    return (
      <MenuRow
        key={branch.ref}
        title={branch.name}
        detail={branch.isRemote ? branch.subject : describeTracking(branch.upstream)}
        leading={<Icon name={branch.isRemote ? 'cloud' : 'git-branch'} />}
        menuItems={menuItems}
      />
    );
  };
  const currentRow = (
    <ListRow
      key="HEAD"
      title={headName}
      detail={describeTracking(overview.upstream)}
      leading={<Icon name="git-branch" color="accentText" />}
      trailing={<Tag label="Current" color="accentText" />}
    />
  );
  const localBranches = result.value.filter(({ isRemote }) => !isRemote);
  return (
    <>
      <GitList
        sections={[
          {
            title: 'On this device',
            action: { label: 'New branch', onPress: () => setIsNaming(true) },
            rows: [
              currentRow,
              ...localBranches.filter(({ name }) => name !== overview.branch).map(renderBranch),
            ],
          },
          { title: 'On remotes', rows: result.value.filter(({ isRemote }) => isRemote).map(renderBranch) },
        ]}
      />
      {isNaming && (
        <NewBranchDialog
          startName={headName}
          takenNames={localBranches.map(({ name }) => name)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}

function describeTracking(upstream: Upstream | undefined): string {
  return upstream ? `${upstream.name} · ${describeUpstream(upstream)}` : 'Not on a remote';
}
