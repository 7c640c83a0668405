import { type Base64, FileError } from '../../protocol/files';
import { getParentPath } from '../../protocol/paths';
import { getByteLength } from '../encoding/base64';
import type { FileStore } from '../platform/file-store';
import type { ChangeRecord } from './change-log';
import type { MetadataTable } from './metadata-table';
import type { MoveIntent, MoveJournal } from './move-journal';
import type { StatusCache } from './status-cache';

/** Each `path` is an existing file. The renames follow the replacements, and their targets must not exist. */
export interface AtomicEdit {
  replacements: { path: string; data: Base64 }[];
  renames: { path: string; targetPath: string }[];
}

interface VolumeStorage {
  store: FileStore;
  rootPath: string;
  cache: StatusCache;
  metadata: MetadataTable;
  journal: MoveJournal;
}

/** Every write that needs free space precedes the journal's record, and a kill after that record cannot stop the rest. */
export async function applyAtomicEdit(
  storage: VolumeStorage,
  edit: AtomicEdit,
): Promise<Omit<ChangeRecord, 'writerId'>[]> {
  const { store, journal } = storage;
  await assertApplicable(storage, edit);
  await prepareMetadata(storage, edit);

  const stagingDirectory = journal.allocateStagingPath();
  await store.createDirectory(stagingDirectory);
  try {
    await journal.moveAll(await stageMoves(storage, edit, stagingDirectory));
  } finally {
    // A recorded move needs its staged file.
    await journal.completeUnfinishedMove();
    await store.remove(stagingDirectory);
  }

  await updateCache(storage, edit);
  return [
    ...edit.replacements.map(({ path }) => ({ path, isRelinked: false })),
    ...edit.renames.flatMap(({ path, targetPath }) => [
      { path, isRelinked: true },
      { path: targetPath, previousPath: path, isRelinked: true },
    ]),
  ].map((change) => ({ ...change, changedRanges: 'all' }));
}

async function assertApplicable({ cache }: VolumeStorage, edit: AtomicEdit): Promise<void> {
  for (const { path } of [...edit.replacements, ...edit.renames]) {
    const status = await cache.getStatus(path);
    if (status?.type !== 'file') throw new FileError(status ? 'EINVAL' : 'ENOENT', path);
  }
  for (const { targetPath } of edit.renames) {
    if (await cache.getStatus(targetPath)) throw new FileError('EEXIST', targetPath);
    const parentStatus = await cache.getStatus(getParentPath(targetPath));
    if (parentStatus?.type !== 'directory') throw new FileError('ENOTDIR', targetPath);
  }
}

/** It is harmless without the moves, because a metadata row of a path that does not exist has no effect. */
async function prepareMetadata({ metadata }: VolumeStorage, edit: AtomicEdit): Promise<void> {
  await metadata.applyUpdate(edit.replacements.flatMap(({ path }) => metadata.planWrite(path)));
  for (const { path, targetPath } of edit.renames) {
    const update = metadata.planRename(path, targetPath, false);
    await metadata.applyUpdate(update.filter(([updatedPath]) => updatedPath === targetPath));
  }
}

async function stageMoves(
  { store, rootPath }: VolumeStorage,
  { replacements, renames }: AtomicEdit,
  stagingDirectory: string,
): Promise<MoveIntent[]> {
  const intents: MoveIntent[] = [];
  for (const [index, { path, data }] of replacements.entries()) {
    const sourcePath = `${stagingDirectory}/${index}`;
    await store.writeFile(sourcePath, data);
    intents.push({ sourcePath, targetPath: rootPath + path, metadataUpdate: [] });
  }
  for (const { path, targetPath } of renames)
    intents.push({ sourcePath: rootPath + path, targetPath: rootPath + targetPath, metadataUpdate: [] });
  return intents;
}

async function updateCache({ cache }: VolumeStorage, { replacements, renames }: AtomicEdit): Promise<void> {
  for (const { path, data } of replacements) {
    const storedStatus = { size: getByteLength(data), modifiedAtMs: Date.now() };
    await cache.setNode(path, { isDirectory: false, storedStatus });
  }
  for (const { path, targetPath } of renames) await cache.setNode(targetPath, await cache.takeNode(path));
}
