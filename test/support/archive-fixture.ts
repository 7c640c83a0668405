import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import type { HeadlessApp } from '../../dev/headless/headless-app';
import { Cancellation } from '../../src/lib/async/cancellation';
import { describeError } from '../../src/lib/errors/describe-error';
import { exportProject } from '../../src/lib/projects/export-project';
import type { Project } from '../../src/lib/projects/project';
import { createTemporaryDirectory, type FileMap } from './temporary-files';

const EVERYTHING = { includesVendor: true, includesGit: true, includesEnv: true };

export async function createZip(files: FileMap, options = {}) {
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), options);
  for (const [name, content] of Object.entries(files)) {
    await zipWriter.add(name, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  }
  return Buffer.from(await zipWriter.close());
}

export function saveZip(archive: Uint8Array, fileName = 'shop.zip') {
  return path.join(createTemporaryDirectory({ [fileName]: archive }), fileName);
}

/** Imports as the Import ZIP button does. A failure is returned in the user's words. */
export async function importZip({ device, services }: HeadlessApp, zipPath: string) {
  device.pickers.pickFile = async (targetPath) => {
    copyFileSync(zipPath, path.join(device.filesDirectory, targetPath));
    return path.basename(zipPath);
  };
  const project = await services.projectImporter.importProject('zip');
  const state = services.projectImporter.store.getState();
  return { project, failure: state.status === 'failed' ? describeError(state.error) : undefined };
}

/** Returns the path of the file that the share sheet receives. */
export async function exportZip({ device, services }: HeadlessApp, project: Project, options = EVERYTHING) {
  let sharedPath = '';
  device.shareFile = async (storagePath) => {
    sharedPath = path.join(device.filesDirectory, storagePath);
  };
  await exportProject(services, {
    project,
    options,
    cancellation: new Cancellation(),
    onProgress: () => undefined,
  });
  return sharedPath;
}

/** Describes each entry of the project by its path: "755 directory", "-> target" or "644 content". */
export async function describeFiles({ services }: HeadlessApp, project: Project) {
  const volume = await services.files.openVolume(project.rootPath);
  const descriptions: Record<string, string> = {};
  const directoryPaths = ['/project'];
  for (const directoryPath of directoryPaths) {
    for (const [name, { type, mode, linkTarget }] of (await volume.listDirectory(directoryPath)).entries) {
      const entryPath = `${directoryPath}/${name}`;
      if (type === 'directory') directoryPaths.push(entryPath);
      const content = type === 'file' ? atob(await volume.readFile(entryPath, Infinity)) : type;
      descriptions[path.posix.relative('/project', entryPath)] =
        type === 'symlink' ? `-> ${linkTarget}` : `${mode.toString(8)} ${content}`;
    }
  }
  return descriptions;
}
