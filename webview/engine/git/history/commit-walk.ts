import type { Repository } from '../repository';
import type { Commit } from '../storage/commits';

/** Yields the newest commit first, and commits of the same time in the order in which they were added. */
class CommitQueue {
  /** The next commit is last. */
  readonly commits: Commit[] = [];

  addCommit(commit: Commit): void {
    let index = this.commits.length;
    while (index > 0 && getTime(this.commits[index - 1]) >= getTime(commit)) index -= 1;
    this.commits.splice(index, 0, commit);
  }

  takeCommit(): Commit | undefined {
    return this.commits.pop();
  }
}

function getTime(commit: Commit | undefined): number {
  return commit?.committer.timestamp ?? -Infinity;
}

/** Yields the commits and their ancestors in the order of `git log`. */
export function* walkHistory(repository: Repository, startOids: string[]): Generator<Commit> {
  const queue = new CommitQueue();
  const seenOids = new Set<string>();
  const enqueueCommit = (oid: string): void => {
    if (!seenOids.has(oid)) queue.addCommit(repository.readCommit(oid));
    seenOids.add(oid);
  };
  startOids.forEach(enqueueCommit);
  for (let commit = queue.takeCommit(); commit; commit = queue.takeCommit()) {
    yield commit;
    commit.parentOids.forEach(enqueueCommit);
  }
}

export interface HistoryComparison {
  leftOnlyOids: string[];
  rightOnlyOids: string[];
  /** The common ancestors that no other common ancestor descends from. */
  mergeBaseOids: string[];
}

const LEFT = 1;
const RIGHT = 2;
const COMMON = LEFT | RIGHT;
/** An ancestor of a common commit. */
const REDUNDANT = 4;

/** Marks the ancestors of both sides, and stops where the rest of the history is common to them. */
export function compareHistories(
  repository: Repository,
  leftOids: string[],
  rightOids: string[],
): HistoryComparison {
  const queue = new CommitQueue();
  const marksByOid = new Map<string, number>();
  const getMarks = (oid: string): number => marksByOid.get(oid) ?? 0;
  const addMarks = (oid: string, marks: number): void => {
    if ((getMarks(oid) & marks) === marks) return;
    marksByOid.set(oid, getMarks(oid) | marks);
    queue.addCommit(repository.readCommit(oid));
  };
  const isRedundant = ({ oid }: Commit): boolean => getMarks(oid) >= REDUNDANT;
  for (const oid of leftOids) addMarks(oid, LEFT);
  for (const oid of rightOids) addMarks(oid, RIGHT);

  let oldestRelevantTime = Infinity;
  for (let commit = queue.takeCommit(); commit; commit = queue.takeCommit()) {
    // A redundant commit can still lead to a visited one, unless it is older than all of those.
    if (!isRedundant(commit)) oldestRelevantTime = Math.min(oldestRelevantTime, getTime(commit));
    else if (getTime(commit) < oldestRelevantTime && queue.commits.every(isRedundant)) break;
    const marks = getMarks(commit.oid);
    for (const oid of commit.parentOids) addMarks(oid, marks === COMMON ? marks | REDUNDANT : marks);
  }

  const selectOids = (marks: number): string[] =>
    [...marksByOid.keys()].filter((oid) => getMarks(oid) === marks);
  return {
    leftOnlyOids: selectOids(LEFT),
    rightOnlyOids: selectOids(RIGHT),
    mergeBaseOids: selectOids(COMMON),
  };
}

/** Whether `oid` is one of `tipOids` or an ancestor of one. */
export function isReachable(repository: Repository, oid: string, tipOids: string[]): boolean {
  return tipOids.length > 0 && !compareHistories(repository, [oid], tipOids).leftOnlyOids.includes(oid);
}

/** Returns the commits of `oids`, each after those of its parents that are among them. */
export function sortParentsFirst(repository: Repository, oids: string[]): Commit[] {
  const unsortedOids = new Set(oids);
  const sortedCommits: Commit[] = [];
  const stack = [...oids];
  for (let oid = stack.pop(); oid; oid = stack.pop()) {
    const commit = repository.readCommit(oid);
    const parentOid = commit.parentOids.find((candidate) => unsortedOids.has(candidate));
    if (parentOid) stack.push(oid, parentOid);
    else if (unsortedOids.delete(oid)) sortedCommits.push(commit);
  }
  return sortedCommits;
}
