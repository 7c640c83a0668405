import { abbreviateOid } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { isValidRefName } from '../../../../src/protocol/git-names';
import { findRef, resolveRevision } from '../history/revisions';
import { findTracking } from '../history/upstream';
import { createBranchPush, listRemoteRefs, pushRef, type PushRequest } from '../operations/push';
import { getDefaultRemoteName } from '../operations/remotes';
import type { Repository } from '../repository';
import { BRANCH_PREFIX, shortenRefName, TAG_PREFIX } from '../storage/ref-store';
import { getAllOperands, type ParsedArguments } from './arguments';
import { defineCommand } from './command';
import type { Output } from './output';

const SELECTION_OPTIONS = { upstream: '-u --set-upstream', delete: '-d --delete', tags: '--tags' };

export const pushCommand = defineCommand(
  'push [-u] [--force | --force-with-lease] [--delete | --tags] [<remote> [<ref>[:<remote-ref>]…]]',
  { ...SELECTION_OPTIONS, always: '-f --force', lease: '--force-with-lease', alwaysOn: '--no-verify' },
  async (parsed, { output, openRepository }) => {
    const repository = await openRepository();
    const force = (['always', 'lease'] as const).find(parsed.has);
    let changedCount = 0;
    for (const request of await listRequests(repository, parsed)) {
      if (await runPush(repository, { ...request, force }, output)) changedCount += 1;
    }
    if (changedCount === 0) await output.writeNotice('Everything up-to-date');
  },
);

async function listRequests(
  repository: Repository,
  parsed: ParsedArguments<keyof typeof SELECTION_OPTIONS>,
): Promise<PushRequest[]> {
  const operands = getAllOperands(parsed, parsed.has('delete') ? 2 : 0);
  const [remoteName = getDefaultRemoteName(repository), ...refspecs] = operands;
  const createRequest = (refspec: string): PushRequest =>
    parseRefspec(repository, remoteName, refspec, parsed.has('upstream'));
  if (parsed.has('delete')) {
    const remoteRefs = await listRemoteRefs(repository, remoteName);
    const isTag = (name: string): boolean =>
      remoteRefs.has(TAG_PREFIX + name) && !remoteRefs.has(BRANCH_PREFIX + name);
    return refspecs.map((name) => createRequest(`:${isTag(name) ? TAG_PREFIX : ''}${name}`));
  }
  if (parsed.has('tags')) {
    const remoteRefs = await listRemoteRefs(repository, remoteName);
    const newTags = [...repository.refs.listRefs(TAG_PREFIX)].filter(
      ([ref, oid]) => remoteRefs.get(ref) !== oid,
    );
    return [...refspecs, ...newTags.map(([ref]) => ref)].map(createRequest);
  }
  if (refspecs.length > 0) return refspecs.map(createRequest);
  return [parsed.has('upstream') ? createRequest('HEAD') : createBranchPush(repository, remoteName)];
}

/** Resolves to whether the ref has changed on the remote. */
async function runPush(repository: Repository, request: PushRequest, output: Output): Promise<boolean> {
  const { remoteName, remoteRef, oid } = request;
  const { previousOid, serverMessage } = await pushRef(repository, request);
  if (serverMessage) await output.writeErrorLines(serverMessage.split('\n').map((line) => `remote: ${line}`));
  if (!previousOid && !oid) throw new GitError(`${remoteName} has no ${remoteRef} to delete.`);
  if (previousOid === oid) return false;
  const before = previousOid ? abbreviateOid(previousOid) : '[new]';
  const after = oid ? abbreviateOid(oid) : '[deleted]';
  await output.writeNotice(`${remoteName} ${shortenRefName(remoteRef)}: ${before} -> ${after}`);
  return true;
}

/** A branch that follows nothing yet follows what it is pushed to. */
function parseRefspec(
  repository: Repository,
  remoteName: string,
  refspec: string,
  setsUpstream: boolean,
): PushRequest {
  const [source = '', destination] = refspec.split(':');
  const sourceRef =
    refspec === 'HEAD' ? createBranchPush(repository, remoteName).remoteRef : findRef(repository, source);
  const remoteRefName = destination ?? sourceRef ?? source;
  const prefix = sourceRef?.startsWith(TAG_PREFIX) ? TAG_PREFIX : BRANCH_PREFIX;
  const remoteRef = remoteRefName.startsWith('refs/') ? remoteRefName : prefix + remoteRefName;
  if (!isValidRefName(remoteRef) || (!sourceRef && destination === undefined))
    throw new GitError(`“${refspec}” does not name a branch or a tag to push.`);

  const branch = sourceRef?.startsWith(BRANCH_PREFIX) ? shortenRefName(sourceRef) : undefined;
  return {
    remoteName,
    remoteRef,
    oid: source === '' ? undefined : resolveRevision(repository, source),
    trackingBranch: branch && (setsUpstream || !findTracking(repository, branch)) ? branch : undefined,
  };
}
