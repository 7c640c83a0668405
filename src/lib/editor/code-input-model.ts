import { ChangeSet, type Text } from '@codemirror/state';
import { createStore } from 'zustand/vanilla';
import type { DocumentContent, DocumentUpdate, TextPosition } from '../../protocol/editor';
import { EditorPage } from './editor-page';
import { diffTexts } from './line-diff';
import { createText } from './text-file';

const DOCUMENT_ID = 'input';

/** The text of a stand-alone code input. It has an editor page of its own, and no file. */
export class CodeInputModel {
  readonly store = createStore(() => ({ value: '' }));
  readonly page: EditorPage;
  private text: Text = createText('');
  private cursor: TextPosition = { line: 1, column: 1 };

  /** The extension of `path` selects the language. */
  constructor(getPageUrl: () => string, { path, input }: Required<Pick<DocumentContent, 'path' | 'input'>>) {
    this.page = new EditorPage(getPageUrl, {
      getActiveDocument: () => {
        const { text, cursor } = this;
        return { id: DOCUMENT_ID, path, input, text, cursor, isReadOnly: false };
      },
      applyUpdate: (update) => this.applyUpdate(update),
    });
  }

  setValue(value: string): void {
    const text = createText(value);
    if (text.eq(this.text)) return;
    this.page.changeDocument(DOCUMENT_ID, diffTexts(this.text, text));
    this.storeText(text);
  }

  private applyUpdate({ changes, divergedText, cursor }: DocumentUpdate): void {
    this.cursor = cursor;
    if (changes) this.storeText(ChangeSet.fromJSON(changes).apply(this.text));
    if (divergedText !== undefined) this.storeText(createText(divergedText));
  }

  private storeText(text: Text): void {
    this.text = text;
    this.store.setState({ value: text.toString() });
  }
}
