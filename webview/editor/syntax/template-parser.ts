import { defineLanguageFacet, Language, languageDataProp } from '@codemirror/language';
import {
  type Input,
  NodeSet,
  NodeType,
  parseMixed,
  Parser,
  type ParseWrapper,
  type PartialParse,
  Tree,
  type TreeFragment,
} from '@lezer/common';
import { styleTags, tags } from '@lezer/highlight';

export interface TemplateSyntax {
  name: string;
  comment: { open: string; close: string };
  /** A pattern with one group matches a comment. One with three matches a tag: its opening, code and closing. */
  tagPatterns: RegExp[];
  codeParser: Parser;
  /** Parses all the text between the tags as one document. */
  textParser: Parser;
}

const NODE_NAMES = ['Template', 'Text', 'Comment', 'Delimiter', 'Code'] as const;
type NodeName = (typeof NODE_NAMES)[number];

/** The number of array elements that describe a node without children to `Tree.build`. */
const LEAF_SIZE = 4;

export function defineTemplateLanguage(syntax: TemplateSyntax): Language {
  const data = defineLanguageFacet({ commentTokens: { block: syntax.comment } });
  const nodeSet = new NodeSet(
    NODE_NAMES.map((name, id) => NodeType.define({ id, name, top: id === 0 })),
  ).extend(
    styleTags({ Comment: tags.blockComment, Delimiter: tags.processingInstruction }),
    languageDataProp.add({ Template: data }),
  );
  return new Language(data, new TemplateParser(syntax, nodeSet), [], syntax.name);
}

/** Splits a template into text and tags, and hands each part to the parser of its own language. */
class TemplateParser extends Parser {
  private readonly tagPattern: RegExp;
  private readonly parseParts: ParseWrapper;

  constructor(
    { tagPatterns, codeParser, textParser }: TemplateSyntax,
    private readonly nodeSet: NodeSet,
  ) {
    super();
    this.tagPattern = new RegExp(tagPatterns.map(({ source }) => source).join('|'), 'g');
    this.parseParts = parseMixed(({ type }) => {
      if (type.isTop) return { parser: textParser, overlay: ({ name }): boolean => name === 'Text' };
      return type.name === 'Code' ? { parser: codeParser } : null;
    });
  }

  createParse(
    input: Input,
    fragments: readonly TreeFragment[],
    ranges: readonly { from: number; to: number }[],
  ): PartialParse {
    const wholeParse: PartialParse = {
      advance: () => this.buildTree(input.read(0, input.length)),
      parsedPos: input.length,
      stoppedAt: null,
      stopAt: () => undefined,
    };
    return this.parseParts(wholeParse, input, fragments, ranges);
  }

  private buildTree(source: string): Tree {
    const buffer: number[] = [];
    let offset = 0;
    const addNode = (name: NodeName, length: number): void => {
      if (length > 0) buffer.push(NODE_NAMES.indexOf(name), offset, offset + length, LEAF_SIZE);
      offset += length;
    };

    for (const match of source.matchAll(this.tagPattern)) {
      addNode('Text', match.index - offset);
      const groups = match.slice(1).filter((group) => group !== undefined);
      const names: NodeName[] = groups.length === 1 ? ['Comment'] : ['Delimiter', 'Code', 'Delimiter'];
      for (const [index, name] of names.entries()) addNode(name, groups[index]?.length ?? 0);
    }
    addNode('Text', source.length - offset);
    return Tree.build({ buffer, nodeSet: this.nodeSet, topID: 0, length: source.length });
  }
}
