import { Language, Parser, type Range, type TreeCursor } from 'web-tree-sitter';
import { findSkippableSpans } from './skippable-spans';
import { containsOffset, SyntaxNode, type TextSpan } from './syntax-node';

export interface SyntaxTree {
  text: string;
  root: SyntaxNode;
  comments: TextSpan[];
  /** The text that the parser could not place. */
  errorSpans: TextSpan[];
  /** Also true when the parser only had to assume a missing token. */
  hasError: boolean;
}

/** Analysis reads only the text of these nodes. */
const LEAF_TYPES = new Set([
  'variable_name',
  'qualified_name',
  'relative_name',
  'namespace_name',
  'primitive_type',
  'visibility_modifier',
  'string',
  'nowdoc',
]);

/** A deeper node becomes an `ERROR` leaf, so that code may recurse over a tree. */
const MAX_NODE_DEPTH = 400;

export class PhpParser {
  private constructor(private readonly parser: Parser) {}

  /** Takes the WebAssembly binaries of web-tree-sitter and tree-sitter-php. */
  static async load(runtimeBinary: Uint8Array, grammarBinary: Uint8Array): Promise<PhpParser> {
    await Parser.init({ wasmBinary: runtimeBinary });
    return new PhpParser(new Parser().setLanguage(await Language.load(grammarBinary)));
  }

  parseFile(text: string): SyntaxTree {
    return this.parseRanges(text, undefined);
  }

  /**
   * Parses `text` as if its function bodies and array values were empty. That is faster, and keeps a syntax error in
   * one body from hiding the declarations after it.
   */
  parseDeclarations(text: string): SyntaxTree {
    return this.parseRanges(text, invertSpans(findSkippableSpans(text), text.length));
  }

  /** Parses `text` without the function bodies that do not hold `offset`. */
  parseAround(text: string, offset: number): SyntaxTree {
    const bodies = findSkippableSpans(text).filter(
      (span) => text[span.end] === '}' && !containsOffset(span, offset),
    );
    return this.parseRanges(text, invertSpans(bodies, text.length));
  }

  private parseRanges(text: string, includedRanges: Range[] | undefined): SyntaxTree {
    const tree = this.parser.parse(text, null, { includedRanges });
    if (!tree) throw new Error('tree-sitter returned no tree');
    const cursor = tree.walk();
    try {
      return { ...copyNodes(cursor, text), text, hasError: tree.rootNode.hasError };
    } finally {
      cursor.delete();
      tree.delete();
    }
  }
}

/** Returns the tree of a file that holds no PHP. The parser would take `<?xml` for an opening tag. */
export function createTextTree(text: string): SyntaxTree {
  const root = new SyntaxNode(text, 'text', null, 0, text.length, undefined);
  return { text, root, comments: [], errorSpans: [], hasError: false };
}

function invertSpans(spans: TextSpan[], textLength: number): Range[] {
  // Nothing reads the rows and columns of tree-sitter.
  const point = { row: 0, column: 0 };
  return [0, ...spans.map(({ end }) => end)].map((startIndex, index) => ({
    startIndex,
    endIndex: spans[index]?.start ?? textLength,
    startPosition: point,
    endPosition: point,
  }));
}

function copyNodes(cursor: TreeCursor, text: string): Pick<SyntaxTree, 'root' | 'comments' | 'errorSpans'> {
  const comments: TextSpan[] = [];
  const errorSpans: TextSpan[] = [];
  let pendingComments: TextSpan[] | undefined;

  function copyChildren(parent: SyntaxNode, depth: number): void {
    if (!cursor.gotoFirstChild()) return;
    do copyCurrentNode(parent, depth);
    while (cursor.gotoNextSibling());
    cursor.gotoParent();
  }

  function copyCurrentNode(parent: SyntaxNode, depth: number): void {
    const type = depth < MAX_NODE_DEPTH ? cursor.nodeType : 'ERROR';
    if (type === 'comment') {
      const comment = { start: cursor.startIndex, end: cursor.endIndex };
      comments.push(comment);
      (pendingComments ??= []).push(comment);
      return;
    }
    const leadingComments = pendingComments;
    pendingComments = undefined;
    const field = cursor.currentFieldName;
    // Only the commas and arrows of a destructuring pattern tell its keys.
    if (!field && parent.type !== 'list_literal' && !cursor.nodeIsNamed) return;

    const node = new SyntaxNode(text, type, field, cursor.startIndex, cursor.endIndex, parent);
    node.leadingComments = leadingComments;
    parent.children.push(node);
    if (type === 'ERROR') errorSpans.push(node);
    if (depth < MAX_NODE_DEPTH && !LEAF_TYPES.has(type)) copyChildren(node, depth + 1);
  }

  const root = new SyntaxNode(text, 'program', null, 0, text.length, undefined);
  if (cursor.nodeType === 'ERROR') errorSpans.push(root);
  copyChildren(root, 0);
  return { root, comments, errorSpans };
}
