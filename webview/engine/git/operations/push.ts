import { GitError, isGitError } from '../../../../src/protocol/git-error';
import { isReachable } from '../history/commit-walk';
import { listMissingOids } from '../history/missing-objects';
import { createTracking, findTracking, planTracking } from '../history/upstream';
import type { Repository } from '../repository';
import { ZERO_OID } from '../storage/git-object';
import { BRANCH_PREFIX, shortenRefName, TAG_PREFIX } from '../storage/ref-store';
import { runTransaction } from '../transaction';
import { type Connection, selectCapabilities, withConnection } from '../transport/connection';
import { encodePack } from '../transport/encode-pack';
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

/** Returns the id of each ref that a push to the remote would meet. */
export async function listRemoteRefs(
  repository: Repository,
  remoteName: string,
): Promise<Map<string, string>> {
  const location = await locateRemote(repository, remoteName, { isPush: true });
  return withConnection(repository.environment, location, 'git-receive-pack', async ({ refs }) => refs);
}

export async function pushRef(repository: Repository, request: PushRequest): Promise<PushResult> {
  const { remoteName, remoteRef, oid, trackingBranch } = request;
  const location = await locateRemote(repository, remoteName, { isPush: true });
  const attemptPush = (trustsTrackingRefs: boolean): Promise<PushResult> =>
    withConnection(repository.environment, location, 'git-receive-pack', (connection) => {
      const fetchedOids = trustsTrackingRefs ? listFetchedOids(repository, remoteName, connection) : [];
      return sendUpdate(repository, connection, request, [...connection.refs.values(), ...fetchedOids]);
    });
  const result = await attemptPush(true).catch((error: unknown) => {
    if (!isGitError(error, 'incompletePack')) throw error;
    return attemptPush(false);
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

/**
 * Returns the last fetched commit of each branch of the remote. A branch that has moved since then nearly always
 * still holds that commit, and assuming so spares sending the whole history.
 */
function listFetchedOids({ refs }: Repository, remoteName: string, connection: Connection): string[] {
  return [...connection.refs.keys()]
    .filter((ref) => ref.startsWith(BRANCH_PREFIX))
    .flatMap((ref) => refs.resolveRef(createTracking(remoteName, ref).trackingRef) ?? []);
}

async function sendUpdate(
  repository: Repository,
  connection: Connection,
  request: PushRequest,
  presentOids: string[],
): Promise<PushResult> {
  const { remoteRef, oid } = request;
  const previousOid = connection.refs.get(remoteRef);
  if (previousOid === oid) return { previousOid, serverMessage: '' };
  if (previousOid) assertReplaceable(repository, request, previousOid);

  function* encodeRequest(): Generator<Uint8Array> {
    const missingOids = oid && listMissingOids(repository, oid, presentOids);
    const capabilities = selectCapabilities(connection, ['report-status', 'side-band-64k', 'quiet']);
    yield encodePackets([
      `${previousOid ?? ZERO_OID} ${oid ?? ZERO_OID} ${remoteRef}\0${capabilities}`,
      null,
    ]);
    if (missingOids) yield* encodePack(repository, missingOids);
  }
  const reader = await connection.sendRequest(encodeRequest());
  return { previousOid, serverMessage: await readReport(reader, connection, remoteRef) };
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
  const isIncomplete = lines[0] !== 'unpack ok' || reason === 'missing necessary objects';
  throw new GitError(
    `The server refused the push: ${reason}\n${serverMessage}`.trim(),
    isIncomplete ? 'incompletePack' : 'failed',
  );
}
