import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { EditorService } from '../../src/lib/editor/editor-service';
import { createText } from '../../src/lib/editor/text-file';
import type { Volume } from '../../src/lib/files/volume';
import { createStoredProject } from './storage-fixture';
import type { FileMap } from './temporary-files';

/** An editor without a page, which follows the changes to `volume`. */
export function createEditor(volume: Volume) {
  const editor = new EditorService(volume, randomUUID, () => 'editor.html');
  editor.watchVolume();
  return editor;
}

/** An editor on real storage. */
export async function createEditedProject(files: FileMap) {
  const project = await createStoredProject(files);
  const { volume, directory } = project;
  const editor = createEditor(volume);
  const applyExternally = async (operation) => {
    await volume.applyOperation({ ...operation, path: `/project/${operation.path}` }, 'script');
    await editor.refreshTabs();
  };

  return {
    ...project,
    editor,
    /** Opens the file and leaves `text` in its buffer, unsaved. */
    editFile: async (filePath: string, text: string) => {
      await editor.openFile(filePath);
      editor.replaceBufferText(filePath, createText(text));
    },
    readFile: (filePath: string, encoding: BufferEncoding = 'utf8') =>
      readFileSync(path.join(directory, filePath), encoding),
    writeExternally: (filePath: string, text: string) =>
      applyExternally({ type: 'replaceFile', path: filePath, data: Buffer.from(text).toString('base64') }),
    deleteExternally: (filePath: string) =>
      applyExternally({ type: 'remove', path: filePath, isRecursive: true }),
    renameExternally: (filePath: string, newPath: string) =>
      applyExternally({ type: 'rename', path: filePath, targetPath: `/project/${newPath}` }),
    /** Makes each later write of `filePath` fail as on a full disk. */
    failWrites: (filePath: string) => {
      const applyOperation = volume.applyOperation.bind(volume);
      volume.applyOperation = (operation, writerId) =>
        operation.path === `/project/${filePath}`
          ? Promise.reject(new Error('ENOSPC'))
          : applyOperation(operation, writerId);
    },
  };
}
