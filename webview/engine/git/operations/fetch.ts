import { isValidRefName } from '../../../../src/protocol/git-names';
import { walkHistory } from '../history/commit-walk';
import { listCommitRefs } from '../history/revisions';
import { createTracking } from '../history/upstream';
import type { Repository } from '../repository';
import {
  BRANCH_PREFIX,
  type RefUpdates,
  REMOTE_PREFIX,
  type StateFileUpdates,
  TAG_PREFIX,
} from '../storage/ref-store';
import { runTransaction } from '../transaction';
import { type Advertisement, withConnection } from '../transport/connection';
import { type DownloadedPack, downloadPack } from '../transport/download-pack';
import { createPackIndex } from '../transport/index-pack';
import { locateRemote } from './remotes';

/** The depth with which Git asks for all of the history. */
export const UNLIMITED_DEPTH = 2 ** 31 - 1;

/** Lets the server find a common commit also after a force push has removed the one that a tracking ref names. */
const OFFERED_ANCESTOR_COUNT = 256;

interface FetchOptions {
  depth?: number;
  /** Whether to delete the tracking refs of branches that the remote no longer has. */
  isPruning?: boolean;
  /** A shallow repository fetches only the branches that it has already, and the ref that this returns. */
  selectRequiredRef?: (advertisement: Advertisement) => string | undefined;
}

export interface FetchResult {
  advertisement: Advertisement;
  refs: RefUpdates;
}

/** No ref moves until its objects are stored, so a fetch that is interrupted changes nothing. */
export async function fetchRemote(
  repository: Repository,
  remoteName: string,
  options: FetchOptions = {},
): Promise<FetchResult> {
  const { environment, objects } = repository;
  const { depth } = options;
  const location = await locateRemote(repository, remoteName);
  const { advertisement, fetchedRefs, download } = await withConnection(
    environment,
    location,
    'git-upload-pack',
    async (connection) => {
      const selectedRefs = selectRefs(repository, remoteName, connection, options);
      const requestedOids = [...new Set(selectedRefs.values())].filter(
        (oid) => depth !== undefined || !objects.hasObject(oid),
      );
      const result = { advertisement: connection, fetchedRefs: selectedRefs };
      if (requestedOids.length === 0) return { ...result, download: undefined };
      const request = {
        requestedOids,
        depth,
        presentOids: listPresentOids(repository),
        shallowOids: [...repository.readShallowOids()],
      };
      return { ...result, download: await downloadPack(connection, request, environment.reportProgress) };
    },
  );
  const packIndex = download && (await createPackIndex(download.pack, environment.reportProgress));

  const { refs } = await runTransaction(repository, () => {
    if (download && packIndex) objects.addPack(download.pack, packIndex);
    const staleRefs = options.isPruning ? listStaleRefs(repository, remoteName, advertisement) : [];
    const changedRefs = [...fetchedRefs].filter(([ref, oid]) => repository.refs.resolveRef(ref) !== oid);
    for (const [, oid] of changedRefs) objects.assertObjectExists(oid);
    return {
      refs: {
        ...Object.fromEntries(staleRefs.map((ref) => [ref, null])),
        ...Object.fromEntries(changedRefs),
      },
      stateFiles: download && planShallowFile(repository, download),
    };
  });
  return { advertisement, refs };
}

/** Returns the id that each local ref is to have. A tag that exists already is never moved. */
function selectRefs(
  repository: Repository,
  remoteName: string,
  advertisement: Advertisement,
  { depth, selectRequiredRef }: FetchOptions,
): Map<string, string> {
  const isShallow = depth === undefined ? repository.readShallowOids().size > 0 : depth < UNLIMITED_DEPTH;
  const requiredRef = selectRequiredRef?.(advertisement);
  const selectedRefs = new Map<string, string>();
  for (const [remoteRef, oid] of advertisement.refs) {
    const isBranch = remoteRef.startsWith(BRANCH_PREFIX);
    if (!isValidRefName(remoteRef) || !(isBranch || remoteRef.startsWith(TAG_PREFIX))) continue;
    const localRef = isBranch ? createTracking(remoteName, remoteRef).trackingRef : remoteRef;
    const isNew = repository.refs.resolveRef(localRef) === undefined;
    if (isNew ? !isShallow || remoteRef === requiredRef : isBranch) selectedRefs.set(localRef, oid);
  }
  return selectedRefs;
}

function listPresentOids(repository: Repository): string[] {
  const tipOids = [...listCommitRefs(repository, [REMOTE_PREFIX, BRANCH_PREFIX]).values()];
  const oids = new Set(tipOids);
  for (const { oid } of walkHistory(repository, tipOids)) {
    if (oids.add(oid).size >= tipOids.length + OFFERED_ANCESTOR_COUNT) break;
  }
  return [...oids];
}

function listStaleRefs({ refs }: Repository, remoteName: string, advertisement: Advertisement): string[] {
  const prefix = `${REMOTE_PREFIX}${remoteName}/`;
  return [...refs.listRefs(prefix).keys()].filter(
    (ref) => !advertisement.refs.has(BRANCH_PREFIX + ref.slice(prefix.length)),
  );
}

function planShallowFile(
  repository: Repository,
  { shallowOids, unshallowOids }: DownloadedPack,
): StateFileUpdates {
  const oids = new Set([...repository.readShallowOids(), ...shallowOids]);
  for (const oid of unshallowOids) oids.delete(oid);
  return { shallow: oids.size > 0 ? `${[...oids].join('\n')}\n` : null };
}
