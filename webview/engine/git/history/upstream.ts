import type { Upstream } from '../../../../src/protocol/git';
import type { Repository } from '../repository';
import type { ConfigChanges } from '../storage/config';
import { REMOTE_PREFIX, shortenRefName } from '../storage/ref-store';
import { compareHistories } from './commit-walk';

/** A branch of a remote. */
export interface Tracking {
  remoteName: string;
  /** Its name on the remote, such as "refs/heads/main". */
  remoteRef: string;
  /** The local copy of it, such as "refs/remotes/origin/main". */
  trackingRef: string;
}

export function createTracking(remoteName: string, remoteRef: string): Tracking {
  return { remoteName, remoteRef, trackingRef: `${REMOTE_PREFIX}${remoteName}/${shortenRefName(remoteRef)}` };
}

/** Returns the remote branch that `branch` follows. */
export function findTracking(
  { config, refs }: Repository,
  branch: string | undefined = refs.readHead().branch,
): Tracking | undefined {
  if (branch === undefined) return undefined;
  const remoteName = config.get(`branch.${branch}.remote`);
  const remoteRef = config.get(`branch.${branch}.merge`);
  return remoteName && remoteRef ? createTracking(remoteName, remoteRef) : undefined;
}

export function planTracking(branch: string, { remoteName, remoteRef }: Tracking): ConfigChanges {
  return { values: { [`branch.${branch}.merge`]: remoteRef, [`branch.${branch}.remote`]: remoteName } };
}

/** Returns undefined when `branch` follows nothing, or a branch that the remote does not have. */
export function compareWithUpstream(
  repository: Repository,
  branch: string,
  oid?: string,
): Upstream | undefined {
  const trackingRef = findTracking(repository, branch)?.trackingRef;
  const upstreamOid = trackingRef && repository.refs.resolveRef(trackingRef);
  if (!trackingRef || !upstreamOid) return undefined;
  const { leftOnlyOids, rightOnlyOids } = compareHistories(repository, oid ? [oid] : [], [upstreamOid]);
  return {
    name: shortenRefName(trackingRef),
    aheadCount: leftOnlyOids.length,
    behindCount: rightOnlyOids.length,
  };
}
