import { createSourceFile, type SourceFile } from '../../declarations/source-file';
import { parseAtCaret } from '../../syntax/caret-repair';
import { getQualifiedNameSpan, getTextAfter, getTextBefore, getWordSpan } from '../../syntax/identifiers';
import type { PhpParser } from '../../syntax/php-parser';
import type { SyntaxNode } from '../../syntax/syntax-node';

/** The point where the user is typing a name. */
export interface Caret {
  /** A repaired copy of the document. Its offsets are the document's only up to `offset`. */
  file: SourceFile;
  /** The node of the name that is being typed. */
  node: SyntaxNode;
  offset: number;
  /** What is typed of the last segment of the name, without `$`. */
  prefix: string;
  /** The namespace that is typed before `prefix`, with its final backslash, or ''. */
  qualifier: string;
  /** The text just before `qualifier`, and the text just after the name. */
  textBefore: string;
  textAfter: string;
}

/** It extends what is typed, so that the name is never empty and never a keyword. */
const PLACEHOLDER = '__caret';

export function readCaret(parser: PhpParser, path: string, text: string, offset: number): Caret {
  const file = createSourceFile(path, parseAtCaret(parser, text, offset, PLACEHOLDER));
  const word = getWordSpan(text, offset);
  const nameStart = getQualifiedNameSpan(text, offset).start;
  return {
    file,
    node: file.root.getNodeAt(offset),
    offset,
    prefix: text.slice(word.start, offset),
    qualifier: text.slice(nameStart, word.start),
    textBefore: getTextBefore(text, nameStart),
    textAfter: getTextAfter(text, word.end),
  };
}
