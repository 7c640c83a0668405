import type { ClassDeclaration, MemberDeclaration, ParameterDeclaration } from '../declarations/declaration';
import { NAME_CHARACTER } from '../syntax/identifiers';
import { type DocTag, findTags, getDocComment, readTypeText } from './doc-comment';

const METHOD_NAME_PATTERN = new RegExp(String.raw`^(\s*)(${NAME_CHARACTER}+)\s*(?:<[^(]*>)?\(`);
const PARAMETER_PATTERN = new RegExp(String.raw`^\s*(&)?(\.\.\.)?\$(${NAME_CHARACTER}+)(?:\s*=\s*([^]+))?`);

/** Returns the members that `@property` and `@method` declare. Their `type` is in the syntax of PHPDoc. */
export function readMagicMembers(declaration: ClassDeclaration): MemberDeclaration[] {
  const doc = getDocComment(declaration);
  const getBodyOffset = (tag: DocTag): number => (declaration.docStart ?? 0) + tag.bodyStart;
  return [
    ...findTags(doc, 'property', 'property-read', 'property-write')
      .filter(({ variableName }) => variableName !== '')
      .map((tag) => readProperty(tag, getBodyOffset(tag))),
    ...findTags(doc, 'method').flatMap((tag) => readMethod(tag.body, getBodyOffset(tag))),
  ];
}

function readProperty(
  { name, body, type, variableName, description }: DocTag,
  start: number,
): MemberDeclaration {
  return {
    kind: 'property',
    name: variableName,
    nameStart: start + body.indexOf('$', type.length) + 1,
    start,
    end: start + body.length,
    modifiers: name === 'property-read' ? ['public', 'readonly'] : ['public'],
    type: type || undefined,
    doc: description,
    isMagic: true,
  };
}

/** `body` is `[static] [type] name(parameters) [description]`. A lone `static` is the return type. */
function readMethod(body: string, start: number): MemberDeclaration[] {
  const staticPrefix = /^static\s+/.exec(body)?.[0] ?? '';
  const writtenType = readReturnType(body.slice(staticPrefix.length));
  const headLength = staticPrefix.length + writtenType.length;
  const [nameText, spacing = '', name = ''] = METHOD_NAME_PATTERN.exec(body.slice(headLength)) ?? [];
  if (nameText === undefined) return [];

  const nameStart = start + headLength + spacing.length;
  const { items, rest } = splitList(body.slice(headLength + nameText.length));
  return [
    {
      kind: 'method',
      name,
      nameStart,
      start,
      end: start + body.length,
      modifiers: staticPrefix && writtenType ? ['public', 'static'] : ['public'],
      type: writtenType || staticPrefix.trim() || undefined,
      parameters: items.flatMap((item) => readParameter(item.trim(), nameStart)),
      doc: rest,
      isMagic: true,
    },
  ];
}

function readReturnType(text: string): string {
  const startsWithMethodName = METHOD_NAME_PATTERN.test(text) && !/^(callable|Closure)\(/.test(text);
  return startsWithMethodName ? '' : readTypeText(text);
}

/** Splits the text after an opening parenthesis at its own commas. `rest` follows the closing parenthesis. */
function splitList(text: string): { items: string[]; rest: string } {
  const items: string[] = [];
  let itemStart = 0;
  let depth = 0;
  for (const { index, 0: token } of text.matchAll(/'[^']*'|"[^"]*"|=>|[<({[\]})>,]/g)) {
    if ('<({['.includes(token)) depth += 1;
    if (']})>'.includes(token)) depth -= 1;
    if (depth < 0 || (depth === 0 && token === ',')) {
      items.push(text.slice(itemStart, index));
      itemStart = index + 1;
    }
    if (depth < 0) break;
  }
  return { items, rest: text.slice(itemStart) };
}

function readParameter(text: string, nameStart: number): ParameterDeclaration[] {
  const type = PARAMETER_PATTERN.test(text) ? undefined : readTypeText(text);
  const [, ampersand, ellipsis, name, defaultValue] = PARAMETER_PATTERN.exec(text.slice(type?.length)) ?? [];
  if (!name) return [];
  return [
    { name, nameStart, type, defaultValue, isByReference: Boolean(ampersand), isVariadic: Boolean(ellipsis) },
  ];
}
