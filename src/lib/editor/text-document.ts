import type { Text } from '@codemirror/state';
import { replaceFileText, type TextFile } from './text-file';

/** The buffer of an open file. It lives in the app, so that the end of the editor's WebView loses nothing. */
export class TextDocument {
  text: Text;

  constructor(
    /** The file as it was last read or written. */
    public savedFile: TextFile,
    readonly isReadOnly: boolean,
  ) {
    this.text = savedFile.text;
  }

  get isDirty(): boolean {
    return !this.text.eq(this.savedFile.text);
  }

  /** Returns the file as a save would write it. */
  toFile(): TextFile {
    return replaceFileText(this.savedFile, this.text);
  }
}
