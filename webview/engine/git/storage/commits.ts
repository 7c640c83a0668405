import dayjs from 'dayjs';
import type { GitAuthor } from '../../../../src/protocol/git';
import { decodeUtf8, encodeUtf8 } from './bytes';
import type { ObjectStore } from './object-store';

export interface Signature extends GitAuthor {
  /** Seconds since the Unix epoch. */
  timestamp: number;
  /** Such as "+0100". */
  timeZone: string;
}

export interface Commit {
  oid: string;
  treeOid: string;
  parentOids: string[];
  author: Signature;
  committer: Signature;
  message: string;
}

export function readCommit(objects: ObjectStore, oid: string): Commit {
  const [headerText = '', ...paragraphs] = decodeUtf8(objects.readContent(oid, 'commit')).split('\n\n');
  const headerLines = headerText.split('\n');
  const getValues = (name: string): string[] =>
    headerLines.filter((line) => line.startsWith(`${name} `)).map((line) => line.slice(name.length + 1));
  return {
    oid,
    treeOid: getValues('tree')[0] ?? '',
    parentOids: getValues('parent'),
    author: parseSignature(getValues('author')[0] ?? ''),
    committer: parseSignature(getValues('committer')[0] ?? ''),
    message: paragraphs.join('\n\n'),
  };
}

/** Returns the id of the commit. */
export function writeCommit(objects: ObjectStore, commit: Omit<Commit, 'oid'>): string {
  const headerLines = [
    `tree ${commit.treeOid}`,
    ...commit.parentOids.map((oid) => `parent ${oid}`),
    `author ${formatSignature(commit.author)}`,
    `committer ${formatSignature(commit.committer)}`,
  ];
  return objects.writeObject('commit', encodeUtf8(`${headerLines.join('\n')}\n\n${commit.message}`));
}

/** Returns the id of the annotated tag. */
export function writeTag(
  objects: ObjectStore,
  {
    commitOid,
    name,
    tagger,
    message,
  }: { commitOid: string; name: string; tagger: Signature; message: string },
): string {
  const headerLines = [
    `object ${commitOid}`,
    'type commit',
    `tag ${name}`,
    `tagger ${formatSignature(tagger)}`,
  ];
  return objects.writeObject('tag', encodeUtf8(`${headerLines.join('\n')}\n\n${message}`));
}

/** Follows annotated tags to the object that they name. */
export function peelTags(objects: ObjectStore, oid: string): string {
  const { type, content } = objects.readObject(oid);
  const targetOid = type === 'tag' ? /^object (\w+)/.exec(decodeUtf8(content))?.[1] : undefined;
  return targetOid === undefined ? oid : peelTags(objects, targetOid);
}

export function getSubject({ message }: Pick<Commit, 'message'>): string {
  const [firstParagraph = ''] = message.trim().split(/\r?\n\r?\n/);
  return firstParagraph.replace(/\s*\n/g, ' ');
}

export function createSignature({ name, email }: GitAuthor): Signature {
  const removeDelimiters = (text: string): string => text.replace(/[<>\n\0]/g, '').trim();
  const now = dayjs();
  return {
    name: removeDelimiters(name),
    email: removeDelimiters(email),
    timestamp: now.unix(),
    timeZone: now.format('ZZ'),
  };
}

export function formatSignature({ name, email, timestamp, timeZone }: Signature): string {
  return `${name} <${email}> ${timestamp} ${timeZone}`;
}

function parseSignature(text: string): Signature {
  const [, name = '', email = '', timestamp = '0', timeZone = '+0000'] =
    /^([^<]*)<([^>]*)> (\d+) ([+-]\d{4})/.exec(text) ?? [];
  return { name: name.trim(), email, timestamp: Number(timestamp), timeZone };
}
