import type { Branch, CommitDetail, CommitSummary } from '../../../../src/protocol/git';
import { listCommitChanges } from '../diff/file-changes';
import { walkHistory } from '../history/commit-walk';
import { groupRefNames } from '../history/revisions';
import { compareWithUpstream } from '../history/upstream';
import type { Repository } from '../repository';
import { type Commit, getSubject } from '../storage/commits';
import { BRANCH_PREFIX, REMOTE_PREFIX, shortenRefName } from '../storage/ref-store';
import type { ChangeLists } from './change-lists';

export function listCommits(repository: Repository, skippedCount: number, maxCount: number): CommitSummary[] {
  const { oid } = repository.refs.readHead();
  const commits: Commit[] = [];
  for (const commit of walkHistory(repository, oid ? [oid] : [])) {
    if (commits.push(commit) === skippedCount + maxCount) break;
  }
  const refNamesByOid = groupRefNames(repository);
  return commits.slice(skippedCount).map((commit) => summarizeCommit(commit, refNamesByOid));
}

export function readCommitDetail(
  repository: Repository,
  changeLists: ChangeLists,
  oid: string,
): CommitDetail {
  const commit = repository.readCommit(oid);
  return {
    ...summarizeCommit(commit, groupRefNames(repository)),
    message: commit.message.trim(),
    authorEmail: commit.author.email,
    changes: changeLists.describeChanges(listCommitChanges(repository, commit)),
  };
}

export function listBranches(repository: Repository): Branch[] {
  const refs = [BRANCH_PREFIX, REMOTE_PREFIX].flatMap((prefix) => [...repository.refs.listRefs(prefix)]);
  return refs.map(([ref, oid]) => {
    const name = shortenRefName(ref);
    const isRemote = ref.startsWith(REMOTE_PREFIX);
    const upstream = isRemote ? undefined : compareWithUpstream(repository, name, oid);
    return { ref, name, isRemote, upstream, subject: getSubject(repository.readCommit(oid)) };
  });
}

function summarizeCommit(commit: Commit, refNamesByOid: Map<string, string[]>): CommitSummary {
  return {
    oid: commit.oid,
    subject: getSubject(commit),
    authorName: commit.author.name,
    authoredAtMs: commit.author.timestamp * 1000,
    isMerge: commit.parentOids.length > 1,
    refNames: refNamesByOid.get(commit.oid) ?? [],
  };
}
