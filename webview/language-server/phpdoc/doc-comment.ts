import type { Declaration } from '../declarations/declaration';
import { memoize } from '../memoize';
import { NAME_CHARACTER } from '../syntax/identifiers';

export interface DocTag {
  /** Without `@`, and without the prefix `phpstan-` or `psalm-`. */
  name: string;
  hasToolPrefix: boolean;
  /** The text after the name. Comment decoration is replaced with spaces, so offsets hold. */
  body: string;
  /** Relative to the start of the comment. */
  bodyStart: number;
  /** The start of `body`, or '' when the tag takes no type. */
  type: string;
  /** Without `$`, or ''. */
  variableName: string;
  description: string;
}

export interface DocComment {
  description: string;
  tags: DocTag[];
}

const TYPED_TAG_PATTERN =
  /^(var|param|param-out|return|throws|mixin|assert.*|property.*|(template-)?(extends|implements|use))$/;
const DECORATION_PATTERN = /^\/\*+|\*+\/$|(?<=\n)[ \t]*\*(?!\/)/g;
const TAG_PATTERN = /(?<=\s)@(phpstan-|psalm-)?([a-zA-Z][\w\\-]*)[ \t]*/g;
const VARIABLE_PATTERN = new RegExp(String.raw`^\s*&?(?:\.\.\.)?\$(${NAME_CHARACTER}+)`);

export function parseDocComment(comment: string): DocComment {
  const text = comment.replace(DECORATION_PATTERN, (decoration) => ' '.repeat(decoration.length));
  const matches = [...text.matchAll(TAG_PATTERN)];
  const tags = matches.map(({ index, 0: header, 1: toolPrefix, 2: name = '' }, tagIndex): DocTag => {
    const bodyStart = index + header.length;
    const body = text.slice(bodyStart, matches[tagIndex + 1]?.index).trimEnd();
    return { name, hasToolPrefix: toolPrefix !== undefined, body, bodyStart, ...splitTagBody(name, body) };
  });
  return { description: text.slice(0, matches[0]?.index).trim(), tags };
}

export const getDocComment = memoize(({ doc = '' }: Declaration) => parseDocComment(doc));

/** Returns the tags that have one of `names`. Those for PHPStan and Psalm are more precise, and come first. */
export function findTags({ tags }: DocComment, ...names: string[]): DocTag[] {
  return tags
    .filter(({ name }) => names.includes(name))
    .sort((first, second) => Number(second.hasToolPrefix) - Number(first.hasToolPrefix));
}

function splitTagBody(name: string, body: string): Pick<DocTag, 'type' | 'variableName' | 'description'> {
  if (!TYPED_TAG_PATTERN.test(name)) return { type: '', variableName: '', description: body };
  const omitsType = name !== 'return' && VARIABLE_PATTERN.test(body);
  const type = omitsType ? '' : readTypeText(body);
  const rest = body.slice(type.length);
  const [variableText = '', variableName = ''] = (name !== 'return' && VARIABLE_PATTERN.exec(rest)) || [];
  return { type, variableName, description: rest.slice(variableText.length).trim() };
}

/** Returns the type at the start of `text`. It ends at the first space outside brackets that no operator joins. */
export function readTypeText(text: string): string {
  let depth = 0;
  for (const { index, 0: token } of text.matchAll(/\):\s*|[<({[\]})>]|\s*(?:\||&(?![$.]))\s*|\s+/g)) {
    if ('<({['.includes(token)) depth += 1;
    else if (/^[>)}\]]/.test(token)) depth -= 1;
    else if (depth <= 0 && token.trim() === '') return text.slice(0, index);
  }
  return text;
}
