import { getLineSpan } from './lines';
import type { PhpParser, SyntaxTree } from './php-parser';
import { CLOSERS, scanStructure } from './token-scanner';

/**
 * Parses a copy of `text` in which the half-typed statement at `offset` is finished, starting with `placeholder`.
 * Offsets up to `offset` are those of `text`. Only the function body that holds `offset` is parsed.
 */
export function parseAtCaret(
  parser: PhpParser,
  text: string,
  offset: number,
  placeholder: string,
): SyntaxTree {
  const head = text.slice(0, offset) + placeholder;
  const lineStart = getLineSpan(text, offset).start;
  const countErrorCharacters = ({ errorSpans }: SyntaxTree): number =>
    errorSpans
      .filter(({ start, end }) => start <= head.length && end > lineStart)
      .reduce((count, { start, end }) => count + end - start, 0);
  const parseWithTail = (tail: string): SyntaxTree =>
    parser.parseAround(closeBlocks(head + tail), head.length - 1);

  let bestTree = parseWithTail(text.slice(offset));
  for (const tail of listRepairedTails(head, text.slice(offset))) {
    if (countErrorCharacters(bestTree) === 0) break;
    const tree = parseWithTail(tail);
    if (countErrorCharacters(tree) < countErrorCharacters(bestTree)) bestTree = tree;
  }
  return bestTree;
}

/** Returns replacements for `tail`, the most likely first. */
function listRepairedTails(head: string, tail: string): string[] {
  const [closers = ''] = getMissingClosers(head).split('}');
  const lineEnd = getLineSpan(tail, 0).end;
  const appendToLine = (suffix: string): string => tail.slice(0, lineEnd) + suffix + tail.slice(lineEnd);
  return [
    `${closers};${tail}`,
    appendToLine(';'),
    `${closers}{}${tail}`,
    appendToLine('{}'),
    `,${tail}`,
    `)${tail}`,
    `=>0,${tail}`,
    `:0${appendToLine(';')}`,
    ` as $_${appendToLine(';')}`,
    ` as $_${closers};${tail}`,
    ` $_${appendToLine(';')}`,
    `${closers};`,
  ];
}

function closeBlocks(text: string): string {
  const closers = getMissingClosers(text);
  return closers.includes('}') ? `${text}\n${closers.replace(/[)\]](?=\}|$)/g, '$&;')}` : text;
}

/** Returns the brackets that would close what is open at the end of `text`, the innermost first. */
function getMissingClosers(text: string): string {
  const closers: string[] = [];
  for (const token of scanStructure(text)) {
    const closer = CLOSERS.get(token.text);
    if (closer) closers.push(closer);
    else if (token.text === closers.at(-1)) closers.pop();
    // A brace also ends the parentheses that were left open in its block.
    else if (token.text === '}') closers.length = Math.max(0, closers.lastIndexOf('}'));
  }
  return closers.reverse().join('');
}
