import { TextDocument } from 'vscode-languageserver-textdocument';
import type { SourceRange } from '../../../src/protocol/language';
import type { TextReplacement, TextSpan } from '../syntax/syntax-node';

/** Converts offsets in one text to lines and characters. */
export class TextPositions {
  private readonly document: TextDocument;

  constructor(text: string) {
    this.document = TextDocument.create('', 'php', 0, text);
  }

  toOffset(position: SourceRange['start']): number {
    return this.document.offsetAt(position);
  }

  toRange({ start, end }: TextSpan): SourceRange {
    return { start: this.document.positionAt(start), end: this.document.positionAt(end) };
  }

  toEdit(replacement: TextReplacement): { range: SourceRange; newText: string } {
    return { range: this.toRange(replacement), newText: replacement.newText };
  }
}
