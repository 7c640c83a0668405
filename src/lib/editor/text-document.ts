import { ChangeSet, Text } from '@codemirror/state';
import type { LineSeparator } from '../../protocol/editor';
import type { Base64 } from '../../protocol/files';
import { decodeBytes, encodeText, getByteLength } from '../encoding/base64';

const MAX_EDITABLE_BYTES = 5 * 1024 * 1024;
export const MAX_VIEWABLE_BYTES = 20 * 1024 * 1024;

export class NotTextError extends Error {
  constructor(cause: unknown) {
    super('The content is not valid UTF-8', { cause });
    this.name = 'NotTextError';
  }
}

/** The text of an open file. It lives in the app, so that the end of the editor's WebView loses nothing. */
export class TextDocument {
  private savedText: Text;

  private constructor(
    private text: Text,
    readonly lineSeparator: LineSeparator,
    readonly isReadOnly: boolean,
  ) {
    this.savedText = text;
  }

  /** A byte order mark, and a carriage return in a file with mixed line endings, stay in the text as characters. */
  static decode(data: Base64): TextDocument {
    const content = decodeUtf8(data);
    const lineSeparator = content.includes('\r\n') && !/(^|[^\r])\n/.test(content) ? '\r\n' : '\n';
    const isReadOnly = getByteLength(data) > MAX_EDITABLE_BYTES;
    return new TextDocument(Text.of(content.split(lineSeparator)), lineSeparator, isReadOnly);
  }

  get isDirty(): boolean {
    return !this.text.eq(this.savedText);
  }

  getContent(): string {
    return this.text.sliceString(0, this.text.length, this.lineSeparator);
  }

  applyChanges(changes: unknown): void {
    this.text = ChangeSet.fromJSON(changes).apply(this.text);
  }

  /** An edit made while `writeData` runs leaves the document dirty. */
  async save(writeData: (data: Base64) => Promise<void>): Promise<void> {
    const writtenText = this.text;
    await writeData(encodeText(this.getContent()));
    this.savedText = writtenText;
  }
}

function decodeUtf8(data: Base64): string {
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(decodeBytes(data));
  } catch (error) {
    throw new NotTextError(error);
  }
}
