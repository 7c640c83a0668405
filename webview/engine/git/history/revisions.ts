import { GitError } from '../../../../src/protocol/git-error';
import type { Repository } from '../repository';
import { peelTags } from '../storage/commits';
import { BRANCH_PREFIX, REMOTE_PREFIX, shortenRefName, TAG_PREFIX } from '../storage/ref-store';
import { findTracking } from './upstream';

const REF_PREFIXES = ['', 'refs/', TAG_PREFIX, BRANCH_PREFIX, REMOTE_PREFIX];
const SUFFIX_PATTERN = /\^\{(?:commit|tree)?\}|[~^]\d*/g;

/** Returns the full name of the ref that `name` abbreviates. */
export function findRef(repository: Repository, name: string): string | undefined {
  const { refs } = repository;
  const [isUpstream, branch] = /^(.*)@\{(?:u|upstream)\}$/.exec(name) ?? [];
  if (isUpstream)
    return findTracking(repository, branch && branch !== 'HEAD' ? branch : undefined)?.trackingRef;
  const candidates = name === '@' ? ['HEAD'] : REF_PREFIXES.map((prefix) => prefix + name);
  return candidates.find((ref) => refs.resolveRef(ref) !== undefined);
}

/** Understands a ref, an abbreviated id and `@{upstream}`, followed by any of `~n`, `^n`, `^{commit}` and `^{tree}`. */
export function findRevision(repository: Repository, revision: string): string | undefined {
  const [name = ''] = revision.split(/[~^]/);
  const suffixes = revision.slice(name.length).match(SUFFIX_PATTERN) ?? [];
  if (name + suffixes.join('') !== revision) return undefined;

  const ref = findRef(repository, name);
  let oid = ref ? repository.refs.resolveRef(ref) : findAbbreviatedOid(repository, name);
  for (const suffix of suffixes) oid &&= applySuffix(repository, peelTags(repository.objects, oid), suffix);
  return oid;
}

export function resolveRevision(repository: Repository, revision: string): string {
  const oid = findRevision(repository, revision);
  if (!oid) throw new GitError(`“${revision}” is not a branch, a tag or a commit of this repository.`);
  return oid;
}

export function resolveCommit(repository: Repository, revision: string): string {
  return repository.readCommit(peelTags(repository.objects, resolveRevision(repository, revision))).oid;
}

/** Returns the commit of each ref that starts with one of `prefixes`. A tag of something else is left out. */
export function listCommitRefs({ refs, objects }: Repository, prefixes: string[]): Map<string, string> {
  const commitOids = new Map<string, string>();
  for (const [ref, oid] of prefixes.flatMap((prefix) => [...refs.listRefs(prefix)])) {
    const isTag = ref.startsWith(TAG_PREFIX);
    const peeledOid = isTag ? peelTags(objects, oid) : oid;
    if (!isTag || objects.readObject(peeledOid).type === 'commit') commitOids.set(ref, peeledOid);
  }
  return commitOids;
}

/** Returns the short names of the branches and tags that point at each commit. */
export function groupRefNames(repository: Repository): Map<string, string[]> {
  const namesByOid = new Map<string, string[]>();
  for (const [ref, oid] of listCommitRefs(repository, [BRANCH_PREFIX, REMOTE_PREFIX, TAG_PREFIX]))
    namesByOid.set(oid, [...(namesByOid.get(oid) ?? []), shortenRefName(ref)]);
  return namesByOid;
}

function findAbbreviatedOid({ objects }: Repository, name: string): string | undefined {
  const oids = /^[0-9a-f]{4,40}$/i.test(name) ? objects.listOids(name.toLowerCase()) : [];
  if (oids.length > 1) throw new GitError(`More than one object starts with ${name}.`);
  return oids[0];
}

function applySuffix(repository: Repository, oid: string, suffix: string): string | undefined {
  if (suffix === '^{tree}') return repository.readCommit(oid).treeOid;
  if (suffix.startsWith('^{') || suffix === '^0') return oid;
  const count = Number(suffix.slice(1) || 1);
  if (suffix.startsWith('^')) return repository.readCommit(oid).parentOids[count - 1];

  let ancestorOid: string | undefined = oid;
  for (let step = 0; ancestorOid && step < count; step++)
    ancestorOid = repository.readCommit(ancestorOid).parentOids[0];
  return ancestorOid;
}
