import dayjs from 'dayjs';
import { abbreviateOid } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { type Commit, getSubject, type Signature } from '../storage/commits';
import type { Output } from './output';

const PLACEHOLDER_PATTERN = /%(x[0-9a-fA-F]{2}|[ac]?[A-Za-z%])/g;

/** `format` is "medium", "oneline" or text with the placeholders of `git log --format`. */
export function formatCommit(commit: Commit, format: string, refNames: string[], output: Output): string {
  const decoration = refNames.length > 0 ? ` (${refNames.join(', ')})` : '';
  if (format === 'medium') return formatInFull(commit, decoration, output);
  if (format === 'oneline')
    return `${output.applyStyle('yellow', commit.oid + decoration)} ${getSubject(commit)}`;
  if (!format.includes('%') && format !== '')
    throw new GitError(`Howdah’s Git does not support the format '${format}'.`);

  const values: Record<string, string> = {
    H: commit.oid,
    h: abbreviateOid(commit.oid),
    T: commit.treeOid,
    t: abbreviateOid(commit.treeOid),
    P: commit.parentOids.join(' '),
    p: commit.parentOids.map(abbreviateOid).join(' '),
    s: getSubject(commit),
    b: commit.message.split('\n\n').slice(1).join('\n\n'),
    B: commit.message,
    d: decoration,
    D: refNames.join(', '),
    n: '\n',
    '%': '%',
  };
  return format.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
    if (name.length === 3) return String.fromCharCode(parseInt(name.slice(1), 16));
    const value =
      name.length === 2
        ? formatSignatureField(name.startsWith('a') ? commit.author : commit.committer, name.slice(1))
        : values[name];
    if (value === undefined)
      throw new GitError(`Howdah’s Git does not support the placeholder ${placeholder}.`);
    return value;
  });
}

function formatInFull(commit: Commit, decoration: string, output: Output): string {
  const { oid, parentOids, author, message } = commit;
  return [
    output.applyStyle('yellow', `commit ${oid}${decoration}`),
    ...(parentOids.length > 1 ? [`Merge: ${parentOids.map(abbreviateOid).join(' ')}`] : []),
    `Author: ${author.name} <${author.email}>`,
    `Date:   ${formatSignatureField(author, 'd')}`,
    '',
    ...message
      .trimEnd()
      .split('\n')
      .map((line) => `    ${line}`),
  ].join('\n');
}

function formatSignatureField(
  { name, email, timestamp, timeZone }: Signature,
  field: string,
): string | undefined {
  const offsetMinutes = Math.trunc(Number(timeZone) / 100) * 60 + (Number(timeZone) % 100);
  const [date = '', time = ''] = new Date((timestamp + offsetMinutes * 60) * 1000)
    .toISOString()
    .split(/[T.]/);
  const day = dayjs(date);
  const values: Record<string, string> = {
    n: name,
    e: email,
    t: String(timestamp),
    s: date,
    i: `${date} ${time} ${timeZone}`,
    I: `${date}T${time}${timeZone.slice(0, 3)}:${timeZone.slice(3)}`,
    d: `${day.format('ddd MMM D')} ${time} ${day.year()} ${timeZone}`,
  };
  return values[field];
}
