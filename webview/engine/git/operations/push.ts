import { GitError } from '../../../../src/protocol/git-error';
import { compareHistories, isReachable } from '../history/commit-walk';
import { createTracking, findTracking, planTracking } from '../history/upstream';
import type { Repository } from '../repository';
import { concatenateBytes } from '../storage/bytes';
import { peelTags } from '../storage/commits';
import { ZERO_OID } from '../storage/git-object';
import { BRANCH_PREFIX, shortenRefName, TAG_PREFIX } from '../storage/ref-store';
import { MODES } from '../storage/snapshot';
import { readTree } from '../storage/trees';
import { runTransaction } from '../transaction';
import { type Connection, selectCapabilities, withConnection } from '../transport/connection';
import { createPack } from '../transport/pack-codec';
import { encodePackets, PacketReader } from '../transport/packets';
import { locateRemote } from './remotes';

export interface PushRequest {
  remoteName: string;
  remoteRef: string;
  /** Absent to delete the ref. */
  oid?: string;
  /** With "lease", the push may replace only what the last fetch saw. */
  force?: 'always' | 'lease';
  /** The local branch that follows `remoteRef` afterwards. */
  trackingBranch?: string;
}

export interface PushResult {
  previousOid?: string;
  /** What the server's hooks printed. */
  serverMessage: string;
}

/** The current branch goes to the branch of the same name, and follows that unless it follows one of this name already. */
export function createBranchPush(repository: Repository, remoteName: string): PushRequest {
  const { ref, branch, oid } = repository.refs.readHead();
  if (branch === undefined) throw new GitError('You are not on a branch. Create one, then push it.');
  if (oid === undefined) throw new GitError(`${branch} has no commit to push yet.`);
  return {
    remoteName,
    remoteRef: ref,
    oid,
    trackingBranch: findTracking(repository)?.remoteRef === ref ? undefined : branch,
  };
}

export async function pushRef(repository: Repository, request: PushRequest): Promise<PushResult> {
  const { environment } = repository;
  const { remoteName, remoteRef, oid, trackingBranch } = request;
  const location = await locateRemote(repository, remoteName, { isPush: true });
  const result = await withConnection(environment, location, 'git-receive-pack', async (connection) => {
    const previousOid = connection.refs.get(remoteRef);
    if (previousOid === oid) return { previousOid, serverMessage: '' };
    if (previousOid) assertReplaceable(repository, request, previousOid);

    environment.reportProgress({ phase: 'preparing', completedCount: 0 });
    const packs = oid
      ? [await createPack(repository.objects, listMissingOids(repository, oid, connection))]
      : [];
    const capabilities = selectCapabilities(connection, ['report-status', 'side-band-64k', 'quiet']);
    const command = `${previousOid ?? ZERO_OID} ${oid ?? ZERO_OID} ${remoteRef}\0${capabilities}`;
    environment.reportProgress({ phase: 'sending', completedCount: 0 });
    const reader = await connection.sendRequest(concatenateBytes([encodePackets([command, null]), ...packs]));
    return { previousOid, serverMessage: await readReport(reader, connection, remoteRef) };
  });

  const tracking = createTracking(remoteName, remoteRef);
  if (remoteRef.startsWith(BRANCH_PREFIX)) {
    await runTransaction(repository, () => ({
      refs: { [tracking.trackingRef]: oid ?? null },
      config: trackingBranch === undefined ? undefined : planTracking(trackingBranch, tracking),
    }));
  }
  return result;
}

function assertReplaceable(
  repository: Repository,
  { remoteName, remoteRef, oid, force }: PushRequest,
  previousOid: string,
): void {
  const fetchedOid = repository.refs.resolveRef(createTracking(remoteName, remoteRef).trackingRef);
  if (oid === undefined || force === 'always' || (force === 'lease' && fetchedOid === previousOid)) return;
  if (remoteRef.startsWith(TAG_PREFIX))
    throw new GitError(`${remoteName} has another tag named ${shortenRefName(remoteRef)}.`);
  if (repository.objects.hasObject(previousOid) && isReachable(repository, previousOid, [oid])) return;
  throw new GitError(
    `${remoteName} has commits on ${shortenRefName(remoteRef)} that you do not have. Pull them, then push again.`,
    'pushRejected',
  );
}

/** Returns the objects that `oid` needs and that the remote's refs do not lead to. */
function listMissingOids(repository: Repository, oid: string, { refs }: Connection): string[] {
  const { objects } = repository;
  const remoteCommitOids = [...new Set(refs.values())].filter(
    (remoteOid) => objects.hasObject(remoteOid) && objects.readObject(remoteOid).type === 'commit',
  );
  const commitOid = peelTags(objects, oid);
  const commitOids = compareHistories(repository, [commitOid], remoteCommitOids).leftOnlyOids;
  if (commitOids.some((missingOid) => repository.readShallowOids().has(missingOid)))
    throw new GitError(
      'This shallow clone lacks history that the remote needs. Fetch the full history first.',
    );

  const missingOids = new Set(oid === commitOid ? commitOids : [oid, ...commitOids]);
  // The remote has, or is about to get, everything in a commit's parents.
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
  for (const { treeOid, parentOids } of commitOids.map((missingOid) => repository.readCommit(missingOid)))
    addTree(
      treeOid,
      parentOids.map((parentOid) => repository.readCommit(parentOid).treeOid),
    );
  return [...missingOids];
}

/** Returns the server's message, or throws its reason for refusing. */
async function readReport(
  reader: PacketReader,
  { capabilities }: Connection,
  remoteRef: string,
): Promise<string> {
  const chunks: Uint8Array[] = [];
  const hasSideBand = capabilities.includes('side-band-64k');
  const serverMessage = hasSideBand ? await reader.readSideBand((data) => chunks.push(data)) : '';
  const lines = await (hasSideBand ? new PacketReader(async () => chunks.shift()) : reader).readLines();
  if (lines.includes(`ok ${remoteRef}`)) return serverMessage;

  const reason = lines.at(-1)?.replace(`ng ${remoteRef} `, '') ?? 'no reason given';
  throw new GitError(`The server refused the push: ${reason}\n${serverMessage}`.trim());
}
