// Makes the writes of a transaction atomic across a kill. They are recorded first, and whichever process finds the
// record completes them. Every function but `hasJournal` needs the repository lock.
import { getBaseName } from '../../../src/protocol/paths';
import type { Repository } from './repository';
import { encodeUtf8 } from './storage/bytes';
import type { StateFileUpdates } from './storage/ref-store';
import { type FileVersion, isSameVersion, MODES } from './storage/snapshot';
import { ATTRIBUTES_FILE_NAME } from './work-tree/attributes';
import { findBlockingPaths, type WorkTreeUpdates } from './work-tree/checkout-plan';

const JOURNAL_NAME = 'howdah-journal';
const PENDING_INDEX_NAME = 'howdah-index';

interface FileUpdate {
  path: string;
  previousVersion?: FileVersion;
  version?: FileVersion;
}

interface Journal {
  fileUpdates: FileUpdate[];
  stateFiles: StateFileUpdates;
}

interface Changes {
  workTreeUpdates?: WorkTreeUpdates;
  indexContent?: Uint8Array;
  stateFiles: StateFileUpdates;
}

export function hasJournal({ files, gitDirectory }: Repository): boolean {
  return files.getStatus(`${gitDirectory}/${JOURNAL_NAME}`) !== undefined;
}

export function writeChanges(repository: Repository, changes: Changes): void {
  const { files, gitDirectory, workTree } = repository;
  const { indexContent, stateFiles } = changes;
  const workTreeUpdates = [...(changes.workTreeUpdates ?? [])];
  if (workTreeUpdates.length === 0 && Object.keys(stateFiles).length === 0) {
    if (indexContent) files.writeFile(`${gitDirectory}/index`, indexContent);
    return;
  }

  const fileUpdates = workTreeUpdates.map(([path, version]) => ({
    path,
    version,
    previousVersion: workTree.readVersion(path),
  }));
  // A journal that cannot be completed would block the repository.
  for (const { version } of fileUpdates) {
    if (version && version.mode !== MODES.submodule) repository.objects.assertObjectExists(version.oid);
  }
  const journal: Journal = { fileUpdates, stateFiles };
  // A kill before the journal was written may have left an index, which this transaction must not install.
  if (indexContent) files.writeFile(`${gitDirectory}/${PENDING_INDEX_NAME}`, indexContent);
  else files.removePath(`${gitDirectory}/${PENDING_INDEX_NAME}`);
  files.writeFile(`${gitDirectory}/${JOURNAL_NAME}`, encodeUtf8(JSON.stringify(journal)));
  applyJournal(repository, journal);
}

export function recoverJournal(repository: Repository): void {
  applyJournal(repository, JSON.parse(repository.readStateFile(JOURNAL_NAME) ?? '') as Journal);
}

/** A file that was edited after the journal was written is kept, and then shows as a change. */
function isReplaceable({ workTree }: Repository, { path, previousVersion, version }: FileUpdate): boolean {
  const currentVersion = workTree.readVersion(path);
  // A file with the new content may still lack its new mode.
  return (
    !currentVersion || isSameVersion(currentVersion, previousVersion) || currentVersion.oid === version?.oid
  );
}

function applyJournal(repository: Repository, { fileUpdates, stateFiles }: Journal): void {
  const { files, gitDirectory } = repository;
  updateWorkTree(repository, fileUpdates);
  if (files.getStatus(`${gitDirectory}/${PENDING_INDEX_NAME}`))
    files.renamePath(`${gitDirectory}/${PENDING_INDEX_NAME}`, `${gitDirectory}/index`);
  for (const [name, text] of Object.entries(stateFiles)) {
    const path = `${gitDirectory}/${name}`;
    // A deleted branch "a/b" leaves an empty directory where a branch "a" needs a file.
    const isDirectory = files.getStatus(path)?.type === 'directory';
    if (text !== null) {
      if (isDirectory) files.removePath(path);
      files.writeFile(path, encodeUtf8(text));
    } else if (!isDirectory) {
      files.removePath(path);
    }
  }
  files.removePath(`${gitDirectory}/${JOURNAL_NAME}`);
}

function updateWorkTree(repository: Repository, fileUpdates: FileUpdate[]): void {
  const { workTree, environment } = repository;
  let completedCount = 0;
  const writeFiles = (updates: FileUpdate[]): void => {
    for (const update of updates) {
      const { path, version } = update;
      if (
        version &&
        isReplaceable(repository, update) &&
        findBlockingPaths(repository, path, version).length === 0
      )
        workTree.writeVersion(path, version);
      completedCount += 1;
      environment.reportProgress({ phase: 'writingFiles', completedCount, totalCount: fileUpdates.length });
    }
  };
  const isAttributesFile = ({ path }: FileUpdate): boolean => getBaseName(path) === ATTRIBUTES_FILE_NAME;

  for (const update of fileUpdates) {
    if (!update.version && isReplaceable(repository, update)) workTree.removeFile(update.path);
  }
  // The new attributes decide the line endings of the other files.
  writeFiles(fileUpdates.filter(isAttributesFile));
  workTree.attributes.forgetRules();
  writeFiles(fileUpdates.filter((update) => !isAttributesFile(update)));
}
