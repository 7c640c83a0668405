import type { DiffHunk } from '../../../../src/protocol/diff';
import { abbreviateOid, CHANGE_LETTERS } from '../../../../src/protocol/git';
import { type FileChange, readChangeContents } from '../diff/file-changes';
import { getSimilarityPercent } from '../diff/renames';
import { TextDiff } from '../diff/text-diff';
import type { Repository } from '../repository';
import { fromByteString } from '../storage/bytes';
import { ZERO_OID } from '../storage/git-object';
import { parseCount, type ParsedArguments } from './arguments';
import { type Output, quotePath } from './output';

export const CHANGE_OPTIONS = {
  nameOnly: '--name-only',
  nameStatus: '--name-status',
  numstat: '--numstat',
  stat: '--stat',
  patch: '-p --patch',
  context: '-U= --unified=',
};

type ChangeArguments = ParsedArguments<keyof typeof CHANGE_OPTIONS>;

const FORMATS = ['nameOnly', 'nameStatus', 'numstat', 'stat', 'patch'] as const;
/** Git's default for the text after a hunk's line numbers. */
const HEADING_PATTERN = /^[A-Za-z$_]/;

export interface ChangeStyle {
  format: (typeof FORMATS)[number];
  contextLineCount?: number;
}

export function findChangeStyle(parsed: ChangeArguments): ChangeStyle | undefined {
  const format = FORMATS.find(parsed.has) ?? (parsed.has('context') ? 'patch' : undefined);
  return format && { format, contextLineCount: parseCount(parsed.getValue('context')) };
}

/** The lines are byte strings, so that a patch keeps the encoding of its file. A quoted path is ASCII. */
export async function writeChanges(
  repository: Repository,
  changes: FileChange[],
  style: ChangeStyle,
  output: Output,
): Promise<void> {
  for (const change of changes) {
    const lines =
      style.format === 'patch'
        ? formatPatch(repository, change, style, output)
        : [formatSummary(repository, change, style, output)];
    await output.writeBytes(fromByteString(`${lines.join('\n')}\n`));
  }
}

function formatSummary(
  repository: Repository,
  change: FileChange,
  { format }: ChangeStyle,
  output: Output,
): string {
  const paths = [change.previousPath ?? [], change.path].flat().map((path) => quotePath(path));
  if (format === 'nameOnly') return quotePath(change.path);
  if (format === 'nameStatus') {
    const score = change.kind === 'renamed' ? String(getSimilarity(repository, change)).padStart(3, '0') : '';
    return [CHANGE_LETTERS[change.kind] + score, ...paths].join('\t');
  }
  const { oldContent, newContent, isText } = readChangeContents(repository, change);
  const { addedCount = '-', removedCount = '-' } = isText
    ? new TextDiff(oldContent, newContent).countLines()
    : {};
  if (format === 'numstat') return `${addedCount}\t${removedCount}\t${paths.join(' => ')}`;
  const counts = `${output.applyStyle('green', `+${addedCount}`)} ${output.applyStyle('red', `-${removedCount}`)}`;
  return ` ${paths.join(' => ')} | ${isText ? counts : 'Bin'}`;
}

function formatPatch(
  repository: Repository,
  change: FileChange,
  style: ChangeStyle,
  output: Output,
): string[] {
  const { path, previousPath = path, before, after } = change;
  // A patch cannot turn a file into a link, so it deletes one and adds the other.
  if (change.kind === 'typeChanged') {
    const halves: FileChange[] = [
      { path, kind: 'deleted', before },
      { ...change, kind: 'added', before: undefined },
    ];
    return halves.flatMap((half) => formatPatch(repository, half, style, output));
  }
  const header = [
    `diff --git ${quotePath(`a/${previousPath}`)} ${quotePath(`b/${path}`)}`,
    ...formatExtendedHeader(repository, change),
  ];
  const applyBold = (line: string): string => output.applyStyle('bold', line);
  if (before?.oid === after?.oid) return header.map(applyBold);

  const oldName = before ? quotePath(`a/${previousPath}`) : '/dev/null';
  const newName = after ? quotePath(`b/${path}`) : '/dev/null';
  const { oldContent, newContent, isText } = readChangeContents(repository, change);
  if (!isText) return [...header.map(applyBold), `Binary files ${oldName} and ${newName} differ`];

  const hunks = new TextDiff(oldContent, newContent, style.contextLineCount).listHunks(HEADING_PATTERN);
  const terminateName = (name: string): string => (name.includes(' ') ? `${name}\t` : name);
  if (hunks.length > 0) header.push(`--- ${terminateName(oldName)}`, `+++ ${terminateName(newName)}`);
  return [...header.map(applyBold), ...hunks.flatMap((hunk) => formatHunk(hunk, output))];
}

function formatExtendedHeader(repository: Repository, change: FileChange): string[] {
  const { path, previousPath, before, after } = change;
  const oldMode = before?.mode.toString(8);
  const newMode = after?.mode.toString(8);
  const lines: string[] = [];
  if (!before) lines.push(`new file mode ${newMode}`);
  else if (!after) lines.push(`deleted file mode ${oldMode}`);
  else if (oldMode !== newMode) lines.push(`old mode ${oldMode}`, `new mode ${newMode}`);
  if (previousPath !== undefined)
    lines.push(
      `similarity index ${getSimilarity(repository, change)}%`,
      `rename from ${quotePath(previousPath)}`,
      `rename to ${quotePath(path)}`,
    );
  if (before?.oid !== after?.oid) {
    const range = [before, after].map((version) => abbreviateOid(version?.oid ?? ZERO_OID)).join('..');
    lines.push(oldMode === newMode ? `index ${range} ${newMode}` : `index ${range}`);
  }
  return lines;
}

function getSimilarity({ objects }: Repository, { before, after }: FileChange): number {
  return before && after ? getSimilarityPercent(objects, before, after) : 0;
}

function formatHunk({ oldStart, newStart, heading, lines }: DiffHunk, output: Output): string[] {
  const formatRange = (start: number, sign: string): string => {
    const count = lines.filter((line) => line.startsWith(sign) || line.startsWith(' ')).length;
    return count === 1 ? `${sign}${start}` : `${sign}${count === 0 ? start - 1 : start},${count}`;
  };
  const ranges = output.applyStyle(
    'cyan',
    `@@ ${formatRange(oldStart, '-')} ${formatRange(newStart, '+')} @@`,
  );
  const colorLine = (line: string): string =>
    /^[+-]/.test(line) ? output.applyStyle(line.startsWith('+') ? 'green' : 'red', line) : line;
  return [heading ? `${ranges} ${heading}` : ranges, ...lines.map(colorLine)];
}
