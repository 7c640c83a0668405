import type { ReactElement } from 'react';
import { ALL_FILES } from '../../lib/git/git-actions';
import { countChangedFiles, describeUnlisted, describeUpstream } from '../../lib/git/git-wording';
import type { ChangedFile, GitOverview } from '../../protocol/git';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { EmptyState } from '../ui/EmptyState';
import { ChangedFileRow } from './ChangedFileRow';
import { ChangesNotices } from './ChangesNotices';
import { CommitBox } from './CommitBox';
import { ConflictRow } from './ConflictRow';
import { GitList, type ListSection } from './GitList';
import { StashRow } from './StashRow';
import { SyncButtons } from './SyncButtons';
import { useOpenDiff } from './use-git-navigation';

export function ChangesView({ overview }: { overview: GitOverview }): ReactElement {
  const { actions } = useToolWorkspace().git;
  const openDiff = useOpenDiff();
  const { conflicts, staged, unstaged, stashes, upstream } = overview;
  const isMerging = overview.mergeMessage !== undefined || conflicts.length > 0;
  const isClean = countChangedFiles(overview) === 0;

  const renderFile = (file: ChangedFile, isStaged: boolean): ReactElement => (
    <ChangedFileRow
      key={file.path}
      file={file}
      onPress={() => openDiff({ ...file, source: isStaged ? 'staged' : 'unstaged' })}
      action={
        <Checkbox
          accessibilityLabel={`Stage ${file.path}`}
          isChecked={isStaged}
          onChange={() => void (isStaged ? actions.unstageFile(file) : actions.stageFile(file))}
        />
      }
    />
  );
  const sections: ListSection[] = [
    {
      title: `Conflicts · ${conflicts.length}`,
      rows: conflicts.map((conflict) => <ConflictRow key={conflict.path} {...conflict} />),
    },
    {
      title: `Staged · ${staged.totalCount}`,
      action: { label: 'Unstage all', onPress: () => void actions.unstageFile(ALL_FILES) },
      rows: staged.files.map((file) => renderFile(file, true)),
      note: describeUnlisted(staged),
    },
    {
      title: `Changes · ${unstaged.totalCount}`,
      action: { label: 'Stage all', onPress: () => void actions.stageFile(ALL_FILES) },
      rows: unstaged.files.map((file) => renderFile(file, false)),
      note: describeUnlisted(unstaged),
    },
    {
      title: `Stashes · ${stashes.length}`,
      rows: stashes.map((stash) => <StashRow key={stash.oid} stash={stash} />),
    },
  ];

  const cleanMessage = upstream
    ? `Compared with ${upstream.name}: ${describeUpstream(upstream)}.`
    : 'Files that you edit and save appear here.';
  return (
    <>
      <GitList
        sections={sections}
        toolbar={overview.remotes.length > 0 && !isMerging && <SyncButtons overview={overview} />}
        header={
          <>
            <ChangesNotices overview={overview} />
            {isClean && !isMerging && (
              <EmptyState icon="check" color="success" title="No changes" message={cleanMessage} />
            )}
          </>
        }
        footer={
          !isClean &&
          !isMerging &&
          overview.headOid !== undefined && (
            <Button label="Stash all changes" icon="archive" onPress={() => void actions.stashChanges()} />
          )
        }
      />
      <CommitBox overview={overview} />
    </>
  );
}
