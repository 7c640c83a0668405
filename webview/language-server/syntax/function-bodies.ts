import type { TextSpan } from './syntax-node';
import { scanStructure } from './token-scanner';

const DECLARATION_PATTERN =
  /\bnew\s+(?:readonly\s+|#\[.*\]\s*)?class\b|\b(?:class|interface|trait|enum)\s+\w+\s*(?:[{:]|extends|implements)|\b(?:function\s+\w+|define)\s*\(/;

/** Returns the text between the braces of each outermost function whose body declares no symbol. */
export function findSkippableBodies(text: string): TextSpan[] {
  const bodies: TextSpan[] = [];
  let isInHeader = false;
  let bodyStart = 0;
  let braceDepth = 0;

  for (const token of scanStructure(text)) {
    if (braceDepth > 0) {
      if (token.text === '{') braceDepth += 1;
      if (token.text === '}') braceDepth -= 1;
      if (braceDepth === 0) bodies.push({ start: bodyStart, end: token.start });
    } else if (token.text === '{' && isInHeader) {
      isInHeader = false;
      bodyStart = token.start + 1;
      braceDepth = 1;
    } else if (token.text === 'function' || token.text === ';') {
      isInHeader = token.text === 'function';
    }
  }
  return bodies.filter(({ start, end }) => !DECLARATION_PATTERN.test(text.slice(start, end)));
}
