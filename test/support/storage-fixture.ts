import path from 'node:path';
import { openNodeDatabase } from '../../dev/node/node-database';
import { createNodeFileStore } from '../../dev/node/node-file-store';
import { AppDatabase } from '../../src/lib/database/app-database';
import { decodeText } from '../../src/lib/encoding/base64';
import { Volume } from '../../src/lib/files/volume';
import type { FileStore } from '../../src/lib/platform/file-store';
import type { Project } from '../../src/lib/projects/project';
import { insertProject } from '../../src/lib/projects/project-table';
import { createTemporaryDirectory, type FileMap, writeFiles } from './temporary-files';

/** A project on real storage, without an engine. */
export async function createStoredProject(files: FileMap = {}) {
  const storageDirectory = createTemporaryDirectory();
  const store = createNodeFileStore(storageDirectory);
  const database = await AppDatabase.open(openNodeDatabase());
  const project: Project = {
    id: 'project-id',
    name: 'katas',
    rootPath: 'projects/project-id',
    source: 'new',
    runtimeVersion: '8.3',
    createdAt: 0,
    lastOpenedAt: 0,
    isDemo: false,
  };
  await insertProject(database, project);
  const directory = path.join(storageDirectory, project.rootPath, 'project');
  writeFiles(directory, files);

  /** Opens the volume afresh, as a relaunch does. */
  const reopenVolume = (fileStore: FileStore = store) => Volume.open(fileStore, database, project.rootPath);
  return { store, database, project, directory, volume: await reopenVolume(), reopenVolume };
}

export async function readText(volume: Volume, volumePath: string) {
  return decodeText(await volume.readFile(volumePath, Infinity));
}
