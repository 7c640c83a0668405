import type { FileAnalysis } from '../../inference/file-analysis';
import { getWordSpan } from '../../syntax/identifiers';
import { containsOffset, type TextSpan } from '../../syntax/syntax-node';
import { resolveCodeReference } from './code-reference';
import { resolveDocReference } from './doc-reference';
import type { Reference } from './php-symbol';

/** Returns the name that a caret at `offset` touches, without its `$`. */
export function getNameSpanAtCaret(text: string, offset: number): TextSpan {
  return getWordSpan(text, text[offset] === '$' ? offset + 1 : offset);
}

/** Returns undefined when `word` names no symbol, as in a keyword, a string or prose. */
export function resolveReference(analysis: FileAnalysis, word: TextSpan): Reference | undefined {
  if (word.start === word.end) return undefined;
  const comment = analysis.file.comments.find((span) => containsOffset(span, word.start));
  return comment ? resolveDocReference(analysis, word, comment) : resolveCodeReference(analysis, word);
}
