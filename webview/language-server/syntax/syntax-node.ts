/** Offsets count UTF-16 code units. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface TextReplacement extends TextSpan {
  newText: string;
}

export function containsOffset({ start, end }: TextSpan, offset: number): boolean {
  return start <= offset && offset < end;
}

/** A node of tree-sitter-php, copied out of WebAssembly memory so that it needs no disposal. */
export class SyntaxNode implements TextSpan {
  /** The named children and the tokens that fill a field, without comments. */
  readonly children: SyntaxNode[] = [];
  /** The comments between the previous token and this node. */
  leadingComments: TextSpan[] | undefined;

  constructor(
    readonly source: string,
    readonly type: string,
    readonly field: string | null,
    readonly start: number,
    readonly end: number,
    readonly parent: SyntaxNode | undefined,
  ) {}

  get text(): string {
    return this.source.slice(this.start, this.end);
  }

  getField(field: string): SyntaxNode | undefined {
    return this.children.find((child) => child.field === field);
  }

  findChild(type: string): SyntaxNode | undefined {
    return this.children.find((child) => child.type === type);
  }

  filterChildren(type: string): SyntaxNode[] {
    return this.children.filter((child) => child.type === type);
  }

  findAncestor(types: ReadonlySet<string>): SyntaxNode | undefined {
    let ancestor = this.parent;
    while (ancestor && !types.has(ancestor.type)) ancestor = ancestor.parent;
    return ancestor;
  }

  /** Returns the innermost node that holds the character at `offset`. */
  getNodeAt(offset: number): SyntaxNode {
    return this.children.find((child) => containsOffset(child, offset))?.getNodeAt(offset) ?? this;
  }

  /** Returns the descendants in source order. A node of `boundaryTypes` is listed without its descendants. */
  listDescendants(boundaryTypes?: ReadonlySet<string>): SyntaxNode[] {
    const descendants: SyntaxNode[] = [];
    const visitNode = (node: SyntaxNode): void => {
      descendants.push(node);
      if (!boundaryTypes?.has(node.type)) node.children.forEach(visitNode);
    };
    this.children.forEach(visitNode);
    return descendants;
  }
}
