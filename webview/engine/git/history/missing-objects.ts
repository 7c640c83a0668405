import { GitError } from '../../../../src/protocol/git-error';
import type { Repository } from '../repository';
import { peelTags } from '../storage/commits';
import { MODES } from '../storage/snapshot';
import { readTree } from '../storage/trees';
import { compareHistories, sortParentsFirst } from './commit-walk';

/** Returns the objects that `oid` needs, and that a repository with `presentOids` and their history lacks. */
export function listMissingOids(repository: Repository, oid: string, presentOids: string[]): string[] {
  const { objects } = repository;
  const presentCommitOids = [...new Set(presentOids)]
    .filter((presentOid) => objects.hasObject(presentOid))
    .map((presentOid) => peelTags(objects, presentOid))
    .filter((presentOid) => objects.readObject(presentOid).type === 'commit');
  const tipOid = peelTags(objects, oid);
  const commitOids = compareHistories(repository, [tipOid], presentCommitOids).leftOnlyOids;
  if (commitOids.some((commitOid) => repository.readShallowOids().has(commitOid)))
    throw new GitError(
      'This shallow clone lacks history that the remote needs. Fetch the full history first.',
    );

  const missingOids = new Set(oid === tipOid ? commitOids : [oid, ...commitOids]);
  // Everything in a commit's parents is present or has been added, because parents come first.
  const addTree = (treeOid: string, parentTreeOids: string[]): void => {
    if (missingOids.has(treeOid) || parentTreeOids.includes(treeOid)) return;
    missingOids.add(treeOid);
    const parentTrees = parentTreeOids.map((parentTreeOid) => readTree(objects, parentTreeOid));
    for (const [name, entry] of readTree(objects, treeOid)) {
      const parentOids = parentTrees
        .flatMap((tree) => tree.get(name) ?? [])
        .filter(({ mode }) => mode === entry.mode)
        .map((parentEntry) => parentEntry.oid);
      if (entry.mode === MODES.directory) addTree(entry.oid, parentOids);
      else if (entry.mode !== MODES.submodule && !parentOids.includes(entry.oid)) missingOids.add(entry.oid);
    }
  };
  const getTreeOid = (commitOid: string): string => repository.readCommit(commitOid).treeOid;
  for (const { treeOid, parentOids } of sortParentsFirst(repository, commitOids))
    addTree(treeOid, parentOids.map(getTreeOid));
  return [...missingOids];
}
