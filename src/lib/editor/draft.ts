import type { Text } from '@codemirror/state';
import { type EditorTab, getDocument } from './editor-tab';
import type { TabContent } from './tab-content';
import { TextDocument } from './text-document';
import { DEFAULT_ENCODING, type Encoding } from './text-encoding';
import { createText, parseTextFile } from './text-file';

/** An unsaved buffer, as it is stored for the next launch. */
export interface Draft {
  text: string;
  /** Identifies the file's text that was edited. Absent when the file is known to have changed since. */
  savedChecksum?: number;
}

const checksumCache = new WeakMap<Text, number>();

export function createDraft({ conflict }: EditorTab, { text, savedFile }: TextDocument): Draft {
  return { text: text.toString(), savedChecksum: conflict ? undefined : getChecksum(savedFile.text) };
}

/** Puts `draft` over `content`, which is the file as it is now. The draft survives whatever became of the file. */
export function applyDraft(
  draft: Draft,
  content: TabContent,
  encoding: Encoding = DEFAULT_ENCODING,
): Pick<EditorTab, 'content' | 'conflict'> {
  const storedFile = getDocument({ content })?.savedFile;
  const document = new TextDocument(storedFile ?? parseTextFile('', encoding), false);
  document.text = createText(draft.text);

  const isFileUnchanged =
    storedFile && (!document.isDirty || getChecksum(storedFile.text) === draft.savedChecksum);
  const conflict = content.status === 'missing' ? 'deleted' : 'changed';
  return { content: { status: 'loaded', document }, conflict: isFileUnchanged ? undefined : conflict };
}

function getChecksum(text: Text): number {
  const checksum = checksumCache.get(text) ?? computeFnv1a(text.toString());
  checksumCache.set(text, checksum);
  return checksum;
}

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function computeFnv1a(content: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < content.length; index++)
    hash = Math.imul(hash ^ content.charCodeAt(index), FNV_PRIME);
  return hash;
}
