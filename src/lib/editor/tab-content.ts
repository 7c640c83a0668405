import { MAX_EDITABLE_BYTES } from '../../protocol/editor';
import { type Base64, FileError } from '../../protocol/files';
import { getExtension, getParentPath, resolvePath, toProjectPath, toVolumePath } from '../../protocol/paths';
import { decodeBytes, getByteLength } from '../encoding/base64';
import type { Volume } from '../files/volume';
import { UndecodableFileError } from './errors';
import { TextDocument } from './text-document';
import { DEFAULT_ENCODING, type Encoding } from './text-encoding';
import { decodeTextFile } from './text-file';

export type TabContent =
  /** A restored tab is read when it is first shown. */
  | { status: 'unloaded' }
  | { status: 'loaded'; document: TextDocument }
  | { status: 'image'; data: Base64 }
  | { status: 'binary'; byteCount: number }
  /** `targetFilePath` is present when the link leads to something of the project that a tab can show. */
  | { status: 'symlink'; linkTarget: string; targetFilePath?: string }
  | { status: 'undecodable'; encoding: string }
  | { status: 'tooLarge'; byteCount: number }
  | { status: 'missing' }
  | { status: 'failed'; error: unknown };

export const MAX_VIEWABLE_BYTES = 20 * 1024 * 1024;

const IMAGE_EXTENSIONS = ['png', 'jpg', 'jpeg', 'gif', 'webp', 'bmp', 'ico'];
/** As in Git, a file is binary when this many of its first bytes include a zero. */
const BINARY_PROBE_BYTES = 8000;
const UTF16_BYTE_ORDER_MARKS = ['255,254', '254,255'];

/** Never rejects. With `chosenEncoding`, the file is read as text even when it looks binary. */
export async function readTabContent(
  volume: Volume,
  path: string,
  chosenEncoding?: Encoding,
): Promise<TabContent> {
  try {
    return await classifyFile(volume, toVolumePath(path), chosenEncoding);
  } catch (error) {
    if (error instanceof UndecodableFileError) return { status: 'undecodable', encoding: error.encoding };
    if (error instanceof FileError && error.code === 'ENOENT') return { status: 'missing' };
    return { status: 'failed', error };
  }
}

async function classifyFile(volume: Volume, path: string, chosenEncoding?: Encoding): Promise<TabContent> {
  const status = await volume.getStatus(path);
  if (!status) return { status: 'missing' };
  if (status.linkTarget !== undefined) return describeSymlink(volume, path, status.linkTarget);

  const isImage = IMAGE_EXTENSIONS.includes(getExtension(path));
  if (!isImage && !chosenEncoding && isBinary(await volume.readRange(path, 0, BINARY_PROBE_BYTES)))
    return { status: 'binary', byteCount: status.size };
  if (status.size > MAX_VIEWABLE_BYTES) return { status: 'tooLarge', byteCount: status.size };

  const data = await volume.readFile(path, MAX_VIEWABLE_BYTES);
  if (isImage) return { status: 'image', data };
  const file = await decodeTextFile(data, chosenEncoding ?? DEFAULT_ENCODING);
  return { status: 'loaded', document: new TextDocument(file, getByteLength(data) > MAX_EDITABLE_BYTES) };
}

async function describeSymlink(volume: Volume, path: string, linkTarget: string): Promise<TabContent> {
  const targetPath = resolvePath(getParentPath(path), linkTarget);
  const projectPath = toProjectPath(targetPath);
  const target = projectPath ? await volume.getStatus(targetPath) : undefined;
  return {
    status: 'symlink',
    linkTarget,
    targetFilePath: target && target.type !== 'directory' ? projectPath : undefined,
  };
}

function isBinary(probe: Base64): boolean {
  const bytes = decodeBytes(probe);
  return bytes.includes(0) && !UTF16_BYTE_ORDER_MARKS.includes(bytes.subarray(0, 2).join());
}
