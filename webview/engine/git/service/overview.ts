import type { ChangedFile, ConflictedFile, GitOverview, LocalWork } from '../../../../src/protocol/git';
import { compareHistories } from '../history/commit-walk';
import { compareWithUpstream } from '../history/upstream';
import { findConflictLines } from '../merge/merge-lines';
import { readMergeMessage } from '../operations/merge-state';
import { listRemotes } from '../operations/remotes';
import { listStashes } from '../operations/stash';
import type { Repository } from '../repository';
import { BRANCH_PREFIX, REMOTE_PREFIX } from '../storage/ref-store';
import { describeConflict, listStagedChanges, readWorkTreeStatus } from '../work-tree/status';
import type { ChangeLists } from './change-lists';

/** The tracked files come first, so that many untracked ones do not push them out of the list. */
export function listUnstagedFiles(repository: Repository): ChangedFile[] {
  const { unstaged, untrackedPaths } = readWorkTreeStatus(repository);
  return [...unstaged, ...untrackedPaths.map((path): ChangedFile => ({ path, kind: 'untracked' }))];
}

export function readOverview(repository: Repository, changeLists: ChangeLists): GitOverview {
  const { branch, oid } = repository.refs.readHead();
  return {
    branch,
    headOid: oid,
    headMessage: oid && repository.readCommit(oid).message.trimEnd(),
    upstream: branch === undefined ? undefined : compareWithUpstream(repository, branch, oid),
    mergeMessage: readMergeMessage(repository),
    conflicts: listConflicts(repository),
    staged: changeLists.describeChanges(listStagedChanges(repository)),
    unstaged: changeLists.describeWorkTreeFiles(listUnstagedFiles(repository)),
    remotes: listRemotes(repository),
    stashes: listStashes(repository),
    isShallow: repository.readShallowOids().size > 0,
  };
}

function listConflicts(repository: Repository): ConflictedFile[] {
  return [...repository.readIndex().conflicts].map(([path, sides]) => ({
    path,
    description: describeConflict(sides).description,
    blockLines: findConflictLines(repository.workTree.readText(path) ?? ''),
  }));
}

export function countLocalWork(repository: Repository): LocalWork {
  const { refs } = repository;
  const changedFiles = [...listStagedChanges(repository), ...listUnstagedFiles(repository)];
  const localOids = [refs.readHead().oid ?? [], ...refs.listRefs(BRANCH_PREFIX).values()].flat();
  const { leftOnlyOids } = compareHistories(repository, localOids, [
    ...refs.listRefs(REMOTE_PREFIX).values(),
  ]);
  return {
    changedFileCount:
      new Set(changedFiles.map(({ path }) => path)).size + repository.readIndex().conflicts.size,
    unpushedCommitCount: leftOnlyOids.length,
    stashCount: listStashes(repository).length,
  };
}
