import type { UnprovenReason } from '../../../../src/protocol/language';
import type { SymbolGroup } from '../../declarations/declaration';
import type { SourceFile } from '../../declarations/source-file';
import { isParsedAsPhp, isTemplatePath } from '../../index/project-paths';
import { getCalledFunctionName } from '../../syntax/expressions';
import { getTextAfter, getTextBefore } from '../../syntax/identifiers';
import { STRING_TEXT_TYPES } from '../../syntax/node-types';
import { containsOffset, type SyntaxNode, type TextSpan } from '../../syntax/syntax-node';

const CALL_TYPES = new Set(['function_call_expression']);
/** As in `@ManyToOne(targetEntity="User")`. */
const ANNOTATION_STRING_PATTERN = /@[\w\\]+\([^)]*\0"/;

/** For each group, what makes a word in free text look like code. */
const CODE_PATTERNS: Record<SymbolGroup, RegExp> = {
  class: /['"]\0['"]|(\\|new |instanceof )\0(?!\\+\w)|\0(::|@|\.php)/,
  function: /['"\\]\0['"]|(?<![>:.])\0\(/,
  constant: /['"\\]\0['"]|\{\{[^}]*\0/,
  method: /['"]\0['"]|(->|::|\w@)\0|\0\(|\{[{%][^}]*\.\0|: +\0\r?\n|, *\0\]/,
  property: /['"]\0['"]|(->|::\$|\\0+|\\x00)\0|\{[{%][^}]*\.\0/,
  classConstant: /['"]\0['"]|::\0/,
  variable: /\$\0|\{[{%][^}]*(?<![.|])\0/,
};

/** Whether `word`, which is in text that is not parsed as PHP, may name a symbol of `group`. */
export function looksLikeCode(text: string, word: TextSpan, group: SymbolGroup): boolean {
  return matchesContext(text, word, CODE_PATTERNS[group]);
}

/** Tests `pattern` on the text around `word`, in which `\0` replaces the word itself. */
export function matchesContext(text: string, word: TextSpan, pattern: RegExp): boolean {
  return pattern.test(`${getTextBefore(text, word.start)}\0${getTextAfter(text, word.end)}`);
}

/** Returns the kind of unparsed text that holds `word`, or undefined when that is code, prose or plain HTML. */
export function getUnparsedTextKind(
  { path, text, root, comments }: SourceFile,
  word: TextSpan,
): UnprovenReason | undefined {
  if (comments.some((comment) => containsOffset(comment, word.start)))
    return matchesContext(text, word, ANNOTATION_STRING_PATTERN) ? 'string' : undefined;
  const node = root.getNodeAt(word.start);
  if (STRING_TEXT_TYPES.has(node.type)) return isCompactArgument(node) ? 'compact' : 'string';
  if (node.type !== 'text') return undefined;
  if (isTemplatePath(path)) return 'template';
  return isParsedAsPhp(path) ? undefined : 'configuration';
}

export function isCompactArgument(node: SyntaxNode): boolean {
  const call = node.findAncestor(CALL_TYPES);
  return call !== undefined && getCalledFunctionName(call) === 'compact';
}
