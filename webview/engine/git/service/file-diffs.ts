import type { DiffHunk } from '../../../../src/protocol/diff';
import type { DiffRequest, GitFileDiff } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import {
  type ChangeContents,
  createChange,
  createWorkTreeChange,
  type FileChange,
  listCommitChanges,
  readChangeContents,
} from '../diff/file-changes';
import { TextDiff } from '../diff/text-diff';
import { updateIndex } from '../operations/staging';
import type { Repository } from '../repository';
import { decodeUtf8, fromByteString, isBinary, REPLACEMENT_CHARACTER } from '../storage/bytes';
import { isRegularFile, MODES } from '../storage/snapshot';
import type { Transaction } from '../transaction';

export const MAX_DIFFED_BYTES = 2 * 1024 * 1024;

const MAX_SHOWN_LINE_COUNT = 20_000;
const DECLARATION_PATTERN = /^\s*(?:[a-z]+ )*(?:function &?(\w+)|((?:class|enum|interface|trait) \w+))/;
const TOO_LARGE_NOTE = 'This change is too large to show here. Run “git diff” in the Terminal to see it.';

export function isWithinDiffLimit({ oldContent, newContent }: ChangeContents): boolean {
  return Math.max(oldContent.length, newContent.length) <= MAX_DIFFED_BYTES;
}

export function getVersionKey({ before, after }: FileChange): string {
  return `${before?.oid}..${after?.oid}`;
}

export function readFileDiff(repository: Repository, request: DiffRequest): GitFileDiff {
  const change = findChange(repository, request);
  const contents = readChangeContents(repository, change);
  const emptyDiff = { path: request.path, versionKey: getVersionKey(change), hunks: [] };
  if (change.before?.oid === change.after?.oid)
    return { ...emptyDiff, note: describeMetadata(change, request) };
  if (!contents.isText)
    return { ...emptyDiff, note: 'This is a binary file, so its changes cannot be shown.' };
  if (!isWithinDiffLimit(contents)) return { ...emptyDiff, note: TOO_LARGE_NOTE };

  const hunks = new TextDiff(contents.oldContent, contents.newContent).listHunks(DECLARATION_PATTERN);
  if (hunks.flatMap(({ lines }) => lines).length > MAX_SHOWN_LINE_COUNT)
    return { ...emptyDiff, note: TOO_LARGE_NOTE };
  const note = hunks.length === 0 ? 'This file is empty.' : describeMetadata(change, request);
  return { ...emptyDiff, hunks: hunks.map(decodeHunk), note };
}

/** Stages a hunk of an unstaged diff, or unstages one of a staged diff. */
export function planHunkToggle(
  repository: Repository,
  request: DiffRequest,
  versionKey: string,
  hunkIndex: number,
): Transaction {
  const change = findChange(repository, request);
  const index = repository.readIndex();
  const stagedVersion = index.files.get(request.path);
  if (getVersionKey(change) !== versionKey || !stagedVersion)
    throw new GitError('This file has changed since its diff was shown. Check it again.');

  const { oldContent, newContent } = readChangeContents(repository, change);
  const isStaging = request.source === 'unstaged';
  const content = new TextDiff(oldContent, newContent).applyHunks(
    (otherIndex) => (otherIndex === hunkIndex) === isStaging,
  );
  const version = { ...stagedVersion, oid: repository.objects.writeObject('blob', content) };
  return { index: updateIndex(index, [[request.path, version]]) };
}

/** For the editor's gutter, which compares a buffer with this. */
export function readCommittedText(repository: Repository, path: string): string | null {
  const version = repository.readHeadSnapshot().get(path);
  if (!version || !isRegularFile(version)) return null;
  const content = repository.objects.readContent(version.oid, 'blob');
  if (content.length > MAX_DIFFED_BYTES || isBinary(content)) return null;
  const text = decodeUtf8(content);
  return text.includes(REPLACEMENT_CHARACTER) ? null : text;
}

function findChange(repository: Repository, { source, path, previousPath = path }: DiffRequest): FileChange {
  const stagedVersion = repository.readIndex().files.get(path);
  if (source === 'unstaged') return createWorkTreeChange(repository, path, stagedVersion);
  if (source === 'staged')
    return createChange(path, repository.readHeadSnapshot().get(previousPath), stagedVersion);
  const changes = listCommitChanges(repository, repository.readCommit(source), (other) =>
    [path, previousPath].includes(other),
  );
  return changes.find((change) => change.path === path) ?? createChange(path);
}

function describeMetadata(
  { kind, before, after }: FileChange,
  { previousPath }: DiffRequest,
): string | undefined {
  if (previousPath !== undefined) return `Renamed from ${previousPath}.`;
  if (kind === 'typeChanged')
    return after?.mode === MODES.symlink ? 'This file is now a link.' : 'The type of this file has changed.';
  if (!before || !after || before.mode === after.mode) return undefined;
  return after.mode === MODES.executable
    ? 'This file is now executable.'
    : 'This file is no longer executable.';
}

function decodeHunk(hunk: DiffHunk): DiffHunk {
  const [, functionName, typeDeclaration] = DECLARATION_PATTERN.exec(hunk.heading ?? '') ?? [];
  const lines = decodeUtf8(fromByteString(hunk.lines.join('\n'))).split('\n');
  return { ...hunk, lines, heading: functionName ? `${functionName}()` : typeDeclaration };
}
