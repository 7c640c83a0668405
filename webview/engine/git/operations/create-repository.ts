import type { CloneRequest } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import type { GitEnvironment } from '../environment';
import { createTracking, planTracking } from '../history/upstream';
import { hasRepository, Repository } from '../repository';
import { encodeUtf8 } from '../storage/bytes';
import { peelTags } from '../storage/commits';
import { BRANCH_PREFIX, formatSymbolicRef, shortenRefName, TAG_PREFIX } from '../storage/ref-store';
import { prepareRepository, runTransaction, storeNewStamps, type Transaction } from '../transaction';
import type { Advertisement } from '../transport/connection';
import { planCheckout } from '../work-tree/checkout-plan';
import { assertValidBranchName } from './branches';
import { fetchRemote } from './fetch';
import { DEFAULT_REMOTE_NAME, saveRemote } from './remotes';

const DEFAULT_BRANCH = 'main';
const INITIAL_CONFIG = '[core]\n\trepositoryformatversion = 0\n\tfilemode = true\n\tbare = false\n';
const HEAD_CAPABILITY_PREFIX = 'symref=HEAD:';

/** Leaves an existing repository as it is. HEAD is written last, because it is what makes a repository. */
export function initializeRepository(
  environment: GitEnvironment,
  directory: string,
  branch: string = DEFAULT_BRANCH,
): Repository {
  const { files } = environment;
  assertValidBranchName(branch);
  if (!hasRepository(files, directory)) {
    for (const name of ['objects/pack', 'refs/heads', 'refs/tags'])
      files.createDirectory(`${directory}/.git/${name}`);
    if (!files.getStatus(`${directory}/.git/config`))
      files.writeFile(`${directory}/.git/config`, encodeUtf8(INITIAL_CONFIG));
    files.writeFile(`${directory}/.git/HEAD`, encodeUtf8(formatSymbolicRef(BRANCH_PREFIX + branch)));
  }
  return new Repository(environment, directory);
}

/** `directory` is empty or missing, and is so again after a failure. */
export async function cloneRepository(
  environment: GitEnvironment,
  directory: string,
  request: CloneRequest,
): Promise<Repository> {
  const { files } = environment;
  const status = files.getStatus(directory);
  if (status && (status.type !== 'directory' || files.listDirectory(directory).length > 0))
    throw new GitError(`${directory} already exists and is not an empty folder.`);
  try {
    const repository = initializeRepository(environment, directory);
    await populateClone(repository, request);
    return repository;
  } catch (error) {
    for (const { name } of files.listDirectory(directory)) files.removePath(`${directory}/${name}`);
    if (!status) files.removePath(directory);
    throw error;
  }
}

async function populateClone(repository: Repository, { url, branch, depth }: CloneRequest): Promise<void> {
  await saveRemote(repository, { name: DEFAULT_REMOTE_NAME, url });
  await prepareRepository(repository);
  const selectRequiredRef = (advertisement: Advertisement): string =>
    branch === undefined ? findDefaultBranch(advertisement) : findNamedRef(advertisement, branch);
  const { advertisement } = await fetchRemote(repository, DEFAULT_REMOTE_NAME, { depth, selectRequiredRef });
  const ref = selectRequiredRef(advertisement);
  await runTransaction(repository, () => planFirstCheckout(repository, ref, advertisement.refs.get(ref)));

  repository.workTree.stampWrittenFiles([...repository.readIndex().files.keys()]);
  await storeNewStamps(repository);
}

function findDefaultBranch({ refs, capabilities }: Advertisement): string {
  const headRef = capabilities
    .find((name) => name.startsWith(HEAD_CAPABILITY_PREFIX))
    ?.slice(HEAD_CAPABILITY_PREFIX.length);
  const branchRefs = [...refs.keys()].filter((ref) => ref.startsWith(BRANCH_PREFIX));
  const usualRef = BRANCH_PREFIX + DEFAULT_BRANCH;
  const candidates = [
    headRef,
    branchRefs.find((ref) => refs.get(ref) === refs.get('HEAD')),
    usualRef,
    ...branchRefs,
  ];
  return candidates.find((ref) => ref !== undefined && branchRefs.includes(ref)) ?? usualRef;
}

export function findNamedRef({ refs }: Advertisement, name: string): string {
  const ref = [BRANCH_PREFIX + name, TAG_PREFIX + name].find((candidate) => refs.has(candidate));
  if (!ref) throw new GitError(`This repository has no branch named “${name}”.`);
  return ref;
}

/** `oid` is absent for an empty repository. A tag is checked out without a branch. */
function planFirstCheckout(repository: Repository, ref: string, oid: string | undefined): Transaction {
  const commitOid = oid && peelTags(repository.objects, oid);
  const plan = planCheckout(repository, new Map(), repository.readSnapshot(commitOid));
  if (commitOid && ref.startsWith(TAG_PREFIX)) return { ...plan, refs: { HEAD: commitOid } };
  return {
    ...plan,
    refs: { [ref]: commitOid ?? null },
    stateFiles: { HEAD: formatSymbolicRef(ref) },
    config: planTracking(shortenRefName(ref), createTracking(DEFAULT_REMOTE_NAME, ref)),
  };
}
