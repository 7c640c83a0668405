import type { TextSpan } from './syntax-node';
import { CLOSERS, scanStructure, type StructureToken } from './token-scanner';

const DECLARATION_PATTERN =
  /\bnew\s+(?:readonly\s+|#\[.*\]\s*)?class\b|\b(?:class|interface|trait|enum)\s+\w+\s*(?:[{:]|extends|implements)|\b(?:function\s+\w+|define)\s*\(/;
const ARRAY_VALUE_PATTERN = /(=|\breturn)\s*(\[|array\s*\()$/;
const ARRAY_CONTEXT_LENGTH = 16;

/**
 * Returns the text inside the brackets of each outermost function body and array value, unless it declares a symbol.
 * Most of the bytes of a project are there.
 */
export function findSkippableSpans(text: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let isInHeader = false;
  let opener: StructureToken | undefined;
  let depth = 0;

  for (const token of scanStructure(text)) {
    if (opener && depth > 0) {
      if (token.text === opener.text) depth += 1;
      if (token.text === CLOSERS.get(opener.text)) depth -= 1;
      if (depth === 0) spans.push({ start: opener.start + 1, end: token.start });
    } else if (isInHeader ? token.text === '{' : startsArrayValue(text, token)) {
      isInHeader = false;
      opener = token;
      depth = 1;
    } else if (token.text === 'function' || token.text === ';') {
      isInHeader = token.text === 'function';
    }
  }
  return spans.filter(({ start, end }) => !DECLARATION_PATTERN.test(text.slice(start, end)));
}

function startsArrayValue(text: string, { start }: StructureToken): boolean {
  return ARRAY_VALUE_PATTERN.test(text.slice(Math.max(0, start - ARRAY_CONTEXT_LENGTH), start + 1));
}
