import picomatch from 'picomatch/posix';
import { abbreviateOid } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { compareHistories, walkHistory } from '../history/commit-walk';
import { listCommitRefs, resolveCommit } from '../history/revisions';
import { cleanUpMessage, requireSignature } from '../operations/commit';
import type { Repository } from '../repository';
import { writeTag } from '../storage/commits';
import { shortenRefName, TAG_PREFIX } from '../storage/ref-store';
import { runTransaction, type Transaction } from '../transaction';
import { getAllOperands, parseCount } from './arguments';
import { defineCommand } from './command';

export const tagCommand = defineCommand(
  'tag [-l [<pattern>]] | [[-a] -m <message>] <name> [<commit>] | -d <name>…',
  { list: '-l --list', annotate: '-a --annotate', message: '-m= --message=', delete: '-d --delete' },
  async (parsed, { output, openRepository }) => {
    const repository = await openRepository();
    const operands = getAllOperands(parsed);
    if (parsed.has('delete')) {
      await runTransaction(repository, () => planTagDeletion(repository, operands));
    } else if (parsed.has('list') || operands.length === 0) {
      const names = Array.from(repository.refs.listRefs(TAG_PREFIX).keys(), shortenRefName);
      const isMatch = picomatch(operands.length > 0 ? operands : '*', { bash: true });
      await output.writeLines(names.filter((name) => isMatch(name)));
    } else {
      const [name = '', revision = 'HEAD'] = getAllOperands(parsed, 1, 2);
      const message = cleanUpMessage(parsed.getValues('message').join('\n\n'));
      if (parsed.has('annotate') && !message) throw new GitError('Give the tag a message with -m.', 'usage');
      await runTransaction(repository, () => planTagCreation(repository, name, revision, message));
    }
  },
);

/** Composer runs it to find the version of a project that is on no branch. */
export const describeCommand = defineCommand(
  'describe [--tags] [--always] [--exact-match] [--abbrev=<digits>] [<commit>]',
  { tags: '--tags', always: '--always', exact: '--exact-match', digitCount: '--abbrev=' },
  async (parsed, { output, openRepository }) => {
    const repository = await openRepository();
    const oid = resolveCommit(repository, getAllOperands(parsed, 0, 1)[0] ?? 'HEAD');
    const digitCount = parseCount(parsed.getValue('digitCount'));
    const shortOid = digitCount ? oid.slice(0, digitCount) : abbreviateOid(oid);
    const tag = findLatestTag(repository, oid, parsed.has('tags'));
    if (!tag && parsed.has('always')) return output.writeLines([shortOid]);
    if (!tag || (parsed.has('exact') && tag.oid !== oid)) throw new GitError(`No tag describes ${shortOid}.`);
    if (tag.oid === oid || digitCount === 0) return output.writeLines([tag.name]);
    const commitCount = compareHistories(repository, [oid], [tag.oid]).leftOnlyOids.length;
    return output.writeLines([`${tag.name}-${commitCount}-g${shortOid}`]);
  },
);

/** With a `message`, the tag is annotated. */
async function planTagCreation(
  repository: Repository,
  name: string,
  revision: string,
  message: string,
): Promise<Transaction> {
  const existingRef = repository.refs.findCollidingRef(TAG_PREFIX, name);
  if (existingRef) throw new GitError(`A tag named “${shortenRefName(existingRef)}” already exists.`);
  const commitOid = resolveCommit(repository, revision);
  const oid = message
    ? writeTag(repository.objects, { commitOid, name, message, tagger: await requireSignature(repository) })
    : commitOid;
  return { refs: { [TAG_PREFIX + name]: oid } };
}

function planTagDeletion({ refs }: Repository, names: string[]): Transaction {
  const unknownName = names.find((name) => !refs.resolveRef(TAG_PREFIX + name));
  if (unknownName !== undefined) throw new GitError(`This repository has no tag named “${unknownName}”.`);
  return { refs: Object.fromEntries(names.map((name) => [TAG_PREFIX + name, null])) };
}

function findLatestTag(
  repository: Repository,
  startOid: string,
  includesLightweight: boolean,
): { name: string; oid: string } | undefined {
  const namesByOid = new Map<string, string>();
  for (const [ref, oid] of listCommitRefs(repository, [TAG_PREFIX])) {
    const isAnnotated = repository.refs.resolveRef(ref) !== oid;
    if (isAnnotated || (includesLightweight && !namesByOid.has(oid)))
      namesByOid.set(oid, shortenRefName(ref));
  }
  for (const { oid } of walkHistory(repository, namesByOid.size > 0 ? [startOid] : [])) {
    const name = namesByOid.get(oid);
    if (name !== undefined) return { name, oid };
  }
  return undefined;
}
