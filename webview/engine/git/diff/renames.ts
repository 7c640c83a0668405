import { getBaseName } from '../../../../src/protocol/paths';
import { splitLines } from '../storage/bytes';
import type { ObjectStore } from '../storage/object-store';
import { type FileVersion, isRegularFile, type PathFilter, type Snapshot } from '../storage/snapshot';

const EMPTY_BLOB_OID = 'e69de29bb2d1d6434b8b29ae775ad8c2e48c5391';
const MIN_SIMILARITY = 0.5;
/** With more candidates than this, only files of identical content count as renamed. */
const MAX_COMPARED_PAIR_COUNT = 40_000;
const MAX_COMPARED_FILE_COUNT = 2000;
const MAX_COMPARED_FILE_BYTES = 1024 * 1024;

type FileEntry = [path: string, version: FileVersion];

interface Fingerprint {
  path: string;
  size: number;
  byteCountsByLine: Map<string, number>;
}

/**
 * Returns the new path of each file that `after` has under another name. A file that was also edited is looked for
 * only when `isRelevant` accepts its old path.
 */
export function findRenames(
  objects: ObjectStore,
  before: Snapshot,
  after: Snapshot,
  isRelevant: PathFilter = () => true,
): Map<string, string> {
  const listMissing = (snapshot: Snapshot, other: Snapshot): FileEntry[] =>
    [...snapshot].filter(([path, { oid }]) => !other.has(path) && oid !== EMPTY_BLOB_OID);
  const deletedFiles = listMissing(before, after);
  const addedFiles = listMissing(after, before);

  const exactRenames = findExactRenames(deletedFiles, addedFiles);
  const takenPaths = new Set(exactRenames.values());
  const editedRenames = findEditedRenames(
    objects,
    deletedFiles.filter(
      ([path, version]) => isRegularFile(version) && !exactRenames.has(path) && isRelevant(path),
    ),
    addedFiles.filter(([path, version]) => isRegularFile(version) && !takenPaths.has(path)),
  );
  return new Map([...exactRenames, ...editedRenames]);
}

/** Among identical files, one that keeps its base name is preferred. */
function findExactRenames(deletedFiles: FileEntry[], addedFiles: FileEntry[]): Map<string, string> {
  const getKey = (version: FileVersion): string => `${version.oid} ${isRegularFile(version)}`;
  const sourcesByKey = new Map(deletedFiles.map(([, version]): [string, string[]] => [getKey(version), []]));
  for (const [path, version] of deletedFiles) sourcesByKey.get(getKey(version))?.push(path);

  const renames = new Map<string, string>();
  for (const [path, version] of addedFiles) {
    const sourcePaths = sourcesByKey.get(getKey(version)) ?? [];
    const sameNameIndex = sourcePaths.findIndex(
      (sourcePath) => getBaseName(sourcePath) === getBaseName(path),
    );
    const [sourcePath] = sourcePaths.splice(Math.max(sameNameIndex, 0), 1);
    if (sourcePath !== undefined) renames.set(sourcePath, path);
  }
  return renames;
}

function findEditedRenames(
  objects: ObjectStore,
  sources: FileEntry[],
  targets: FileEntry[],
): Map<string, string> {
  const renames = new Map<string, string>();
  const pairCount = sources.length * targets.length;
  const fileCount = sources.length + targets.length;
  if (pairCount === 0 || pairCount > MAX_COMPARED_PAIR_COUNT || fileCount > MAX_COMPARED_FILE_COUNT)
    return renames;

  const targetFingerprints = targets.map((file) => createFingerprint(objects, file));
  const pairs = sources.flatMap((file) => {
    const source = createFingerprint(objects, file);
    return targetFingerprints
      .map((target) => ({ sourcePath: source.path, target, similarity: measureSimilarity(source, target) }))
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY);
  });

  const takenTargets = new Set<Fingerprint>();
  for (const { sourcePath, target } of pairs.sort((first, second) => second.similarity - first.similarity)) {
    if (renames.has(sourcePath) || takenTargets.has(target)) continue;
    renames.set(sourcePath, target.path);
    takenTargets.add(target);
  }
  return renames;
}

function createFingerprint(objects: ObjectStore, [path, { oid }]: FileEntry): Fingerprint {
  const content = objects.readContent(oid, 'blob');
  const byteCountsByLine = new Map<string, number>();
  for (const line of content.length > MAX_COMPARED_FILE_BYTES ? [] : splitLines(content))
    byteCountsByLine.set(line, (byteCountsByLine.get(line) ?? 0) + line.length);
  return { path, size: content.length, byteCountsByLine };
}

/** The bytes of the lines that both have, as a fraction of the larger file. */
function measureSimilarity(source: Fingerprint, target: Fingerprint): number {
  const largerSize = Math.max(source.size, target.size);
  if (Math.min(source.size, target.size) < largerSize * MIN_SIMILARITY) return 0;
  let sharedByteCount = 0;
  for (const [line, byteCount] of source.byteCountsByLine)
    sharedByteCount += Math.min(byteCount, target.byteCountsByLine.get(line) ?? 0);
  return sharedByteCount / largerSize;
}

/** Returns the similarity of two versions in percent, for the header of a patch. */
export function getSimilarityPercent(objects: ObjectStore, before: FileVersion, after: FileVersion): number {
  if (before.oid === after.oid) return 100;
  const source = createFingerprint(objects, ['', before]);
  return Math.floor(100 * measureSimilarity(source, createFingerprint(objects, ['', after])));
}
