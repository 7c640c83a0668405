import { ChangeSet, type Text } from '@codemirror/state';
import { MAX_EDITABLE_BYTES, type TextEdit } from '../../protocol/editor';
import type { Base64 } from '../../protocol/files';
import { getParentPath, toVolumePath } from '../../protocol/paths';
import { applyWrite } from '../files/apply-write';
import type { AtomicEdit } from '../files/atomic-edit';
import { WriteFailedError } from '../files/errors';
import type { Volume } from '../files/volume';
import type { EditorService } from './editor-service';
import { getDocument } from './editor-tab';
import { EditRefusedError, UndecodableFileError } from './errors';
import { DEFAULT_ENCODING, type Encoding } from './text-encoding';
import { decodeTextFile, encodeTextFile, replaceFileText, type TextFile } from './text-file';

/** Paths are relative to the project root, as they are before `renames`. */
export interface WorkspaceEdit {
  /** One element for each file. Its edits do not overlap, and their positions refer to the text before any of them. */
  files: { path: string; edits: TextEdit[] }[];
  renames?: FileRename[];
}

interface FileRename {
  path: string;
  targetPath: string;
}

interface Dependencies {
  volume: Volume;
  editor: EditorService;
}

interface SourceFile {
  path: string;
  file: TextFile;
  /** Whether `file` holds unsaved changes, which an edit must not write. */
  isUnsaved: boolean;
  isEncodingKnown: boolean;
  /** Of the stored file, when it was read. */
  modifiedAtMs?: number;
}

type FileRewrite = SourceFile & { newFile: TextFile };

const WRITER_ID = 'workspace-edit';
/** It maps each byte to one character, so ASCII can be edited in a file of unknown encoding and the rest survives. */
const BYTE_PRESERVING_ENCODING: Encoding = 'ISO-8859-1';
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/**
 * Applies all of `edit` or none of it. A buffer with unsaved changes is edited and stays unsaved; every other file is
 * written. Returns a function that undoes it in the same way, and that refuses once any of the files has changed.
 */
export async function applyWorkspaceEdit(
  dependencies: Dependencies,
  { files, renames = [] }: WorkspaceEdit,
): Promise<() => Promise<void>> {
  await dependencies.editor.refreshTabs();
  const rewrites: FileRewrite[] = [];
  for (const { path, edits } of files) {
    const source = await readSourceFile(dependencies, path);
    rewrites.push({ ...source, newFile: replaceFileText(source.file, applyEdits(source, edits)) });
  }
  await commitRewrites(dependencies, rewrites, renames);
  return () => undoRewrites(dependencies, rewrites, renames);
}

async function undoRewrites(
  dependencies: Dependencies,
  rewrites: FileRewrite[],
  renames: FileRename[],
): Promise<void> {
  await dependencies.editor.refreshTabs();
  const inverseRewrites: FileRewrite[] = [];
  for (const { path, file, newFile } of rewrites) {
    const currentPath = renames.find((rename) => rename.path === path)?.targetPath ?? path;
    const source = await readSourceFile(dependencies, currentPath, file.encoding);
    if (!source.file.text.eq(newFile.text)) throw new EditRefusedError('staleText', currentPath);
    inverseRewrites.push({ ...source, newFile: file });
  }
  const inverseRenames = renames.map(({ path, targetPath }) => ({ path: targetPath, targetPath: path }));
  await commitRewrites(dependencies, inverseRewrites, inverseRenames.reverse());
}

async function readSourceFile(
  { volume, editor }: Dependencies,
  path: string,
  encoding: Encoding = editor.findTab(path)?.chosenEncoding ?? DEFAULT_ENCODING,
): Promise<SourceFile> {
  const tab = editor.findTab(path);
  const document = getDocument(tab);
  if (tab?.isDirty && document)
    return { path, file: document.toFile(), isUnsaved: true, isEncodingKnown: true };

  const status = await volume.getStatus(toVolumePath(path));
  if (status && status.size > MAX_EDITABLE_BYTES) throw new EditRefusedError('readOnly', path);
  const data = await volume.readFile(toVolumePath(path), MAX_EDITABLE_BYTES);
  const source = { path, isUnsaved: false, modifiedAtMs: status?.modifiedAtMs };
  try {
    return { ...source, file: await decodeTextFile(data, encoding), isEncodingKnown: true };
  } catch (error) {
    if (!(error instanceof UndecodableFileError)) throw error;
    return { ...source, file: await decodeTextFile(data, BYTE_PRESERVING_ENCODING), isEncodingKnown: false };
  }
}

function applyEdits({ path, file: { text }, isEncodingKnown }: SourceFile, edits: TextEdit[]): Text {
  const changes = edits.map(({ start, oldText, newText }) => {
    if (!isEncodingKnown && NON_ASCII_PATTERN.test(oldText + newText))
      throw new EditRefusedError('unknownEncoding', path);
    if (start.line > text.lines) throw new EditRefusedError('staleText', path);

    const line = text.line(start.line);
    const from = line.from + start.column - 1;
    const to = from + oldText.length;
    if (from > line.to || text.sliceString(from, to) !== oldText)
      throw new EditRefusedError('staleText', path);
    return { from, to, insert: newText };
  });
  return ChangeSet.of(
    changes.sort((first, second) => first.from - second.from),
    text.length,
  ).apply(text);
}

async function commitRewrites(
  dependencies: Dependencies,
  rewrites: FileRewrite[],
  renames: FileRename[],
): Promise<void> {
  const { volume, editor } = dependencies;
  const bufferRewrites = rewrites.filter(({ isUnsaved }) => isUnsaved);
  const edit: AtomicEdit = {
    replacements: rewrites
      .filter(({ isUnsaved }) => !isUnsaved)
      .map(({ path, newFile }) => ({ path: toVolumePath(path), data: encodeNewFile(path, newFile) })),
    renames: renames.map(({ path, targetPath }) => ({
      path: toVolumePath(path),
      targetPath: toVolumePath(targetPath),
    })),
  };
  for (const { targetPath } of edit.renames)
    await applyWrite(volume, { type: 'createDirectory', path: getParentPath(targetPath) }, WRITER_ID);
  await assertUnchanged(dependencies, rewrites);

  for (const { path, newFile } of bufferRewrites) editor.replaceBufferText(path, newFile.text);
  try {
    await volume.applyEdit(edit, WRITER_ID);
  } catch (error) {
    for (const { path, file } of bufferRewrites) editor.replaceBufferText(path, file.text);
    throw error;
  } finally {
    await editor.refreshTabs();
  }
}

function encodeNewFile(path: string, file: TextFile): Base64 {
  try {
    return encodeTextFile(file);
  } catch (cause) {
    throw new WriteFailedError(toVolumePath(path), cause);
  }
}

async function assertUnchanged({ volume, editor }: Dependencies, sources: SourceFile[]): Promise<void> {
  const statuses = await Promise.all(sources.map(({ path }) => volume.getStatus(toVolumePath(path))));
  const changedSource = sources.find(({ path, file, isUnsaved, modifiedAtMs }, index) =>
    isUnsaved
      ? getDocument(editor.findTab(path))?.text !== file.text
      : statuses[index]?.modifiedAtMs !== modifiedAtMs,
  );
  if (changedSource) throw new EditRefusedError('staleText', changedSource.path);
}
