import type { GitAuthor } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import type { Repository } from '../repository';
import { createSignature, type Signature, writeCommit } from '../storage/commits';
import type { GitIndex } from '../storage/index-file';
import type { Snapshot } from '../storage/snapshot';
import { writeTrees } from '../storage/trees';
import type { Transaction } from '../transaction';
import { assertNoConflicts, MERGE_END, readMergeHeads } from './merge-state';

interface CommitRequest {
  message: string;
  isAmend?: boolean;
  allowsEmpty?: boolean;
  /** An index that is stored with the commit, in place of the current one. */
  index?: GitIndex;
  /** The files of the commit, when they are not those of the index. */
  files?: Snapshot;
}

/** The repository's config overrides the author in Settings. A field that neither has is ''. */
export async function readAuthor({ config, environment }: Repository): Promise<GitAuthor> {
  const { name, email } = await environment.app.getAuthor();
  return { name: config.get('user.name') ?? name, email: config.get('user.email') ?? email };
}

export async function requireSignature(repository: Repository): Promise<Signature> {
  const signature = createSignature(await readAuthor(repository));
  if (signature.name && signature.email) return signature;
  throw new GitError('Git needs your name and email, which it writes into each commit.', 'authorUnknown');
}

/** Git's "whitespace" clean-up. Returns '' for a blank message. */
export function cleanUpMessage(message: string): string {
  const lines = message
    .replaceAll('\0', '')
    .split('\n')
    .map((line) => line.trimEnd());
  const text = lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .replace(/^\n+/, '')
    .trimEnd();
  return text === '' ? '' : `${text}\n`;
}

export async function planCommit(
  repository: Repository,
  request: CommitRequest,
): Promise<Transaction & { oid: string }> {
  const { isAmend, allowsEmpty, index } = request;
  const head = repository.refs.readHead();
  const headCommit = head.oid === undefined ? undefined : repository.readCommit(head.oid);
  const mergeHeadOids = readMergeHeads(repository);
  const files = request.files ?? (index ?? repository.readIndex()).files;
  const message = cleanUpMessage(request.message);

  if (!index) assertNoConflicts(repository);
  if (message === '') throw new GitError('Enter a commit message.');
  if (isAmend) assertAmendable(repository, head.oid);
  const treeOid = writeTrees(repository.objects, files);
  const isEmpty = headCommit ? headCommit.treeOid === treeOid : files.size === 0;
  if (isEmpty && !isAmend && !allowsEmpty && mergeHeadOids.length === 0)
    throw new GitError('Nothing is staged. Stage the changes that you want to commit.');

  const committer = await requireSignature(repository);
  const { author, parentOids } =
    isAmend && headCommit
      ? headCommit
      : { author: committer, parentOids: [...(head.oid ? [head.oid] : []), ...mergeHeadOids] };
  const oid = writeCommit(repository.objects, { treeOid, parentOids, author, committer, message });
  return { oid, index, refs: { [head.ref]: oid }, stateFiles: MERGE_END };
}

function assertAmendable(repository: Repository, headOid: string | undefined): void {
  if (headOid === undefined) throw new GitError('There is no commit to amend yet.');
  if (readMergeHeads(repository).length > 0) throw new GitError('A commit cannot be amended during a merge.');
  assertHasParents(repository, headOid);
}

/** At the edge of a shallow clone, a commit seems to add every file. */
export function assertHasParents(repository: Repository, oid: string): void {
  if (repository.readShallowOids().has(oid))
    throw new GitError('This shallow clone lacks the parent of the commit. Fetch the full history first.');
}
