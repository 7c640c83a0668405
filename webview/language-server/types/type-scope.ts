import type { ClassDeclaration, Declaration } from '../declarations/declaration';
import { type NameScope, resolveClassName } from '../declarations/name-scope';
import { memoize } from '../memoize';
import { findTags, getDocComment, readTypeText } from '../phpdoc/doc-comment';
import { createObject, type PhpType, type TemplateType, UNKNOWN } from './php-type';
import type { SymbolTable } from './symbol-table';
import { parseType } from './type-parser';

/** Where a type is written. */
export interface TypeScope {
  symbols: SymbolTable;
  nameScope: NameScope;
  /** The class or trait that holds the text. */
  owner?: ClassDeclaration;
  /** What `self` means. For a member of a trait it is the class that uses the trait. */
  selfClass?: ClassDeclaration;
  callable?: Declaration;
  /** The templates and aliases that are being expanded. One that refers to itself is unknown there. */
  expandingNames?: string[];
}

export interface TemplateParameter {
  type: TemplateType;
  defaultType: PhpType;
}

interface TemplateTag {
  name: string;
  boundText: string;
  defaultText: string;
}

const MAX_EXPANSION_DEPTH = 4;

const getTemplateTags = memoize((declaration: Declaration): TemplateTag[] => {
  const tags = findTags(
    getDocComment(declaration),
    'template',
    'template-covariant',
    'template-contravariant',
  );
  const templates = tags.map(({ body }) => {
    const [head = '', name = '', keyword] = /^(\w+)(?:[ \t]+(of|as)\s+)?/.exec(body) ?? [];
    const boundText = keyword ? readTypeText(body.slice(head.length)) : '';
    const [, defaultText = ''] = /^\s*=\s*([^]*)/.exec(body.slice(head.length + boundText.length)) ?? [];
    return { name, boundText, defaultText: readTypeText(defaultText) };
  });
  return templates.filter(({ name }, index) => templates.findIndex((other) => other.name === name) === index);
});

const getAliasTags = memoize((owner: Declaration) => findTags(getDocComment(owner), 'type', 'import-type'));

export function createClassScope(symbols: SymbolTable, owner: ClassDeclaration): TypeScope {
  return { symbols, nameScope: owner.scope, owner, selfClass: owner };
}

export function resolveType(scope: TypeScope, text: string | undefined): PhpType {
  return text
    ? parseType(text, (name, typeArguments) => resolveTypeName(scope, name, typeArguments))
    : UNKNOWN;
}

/** `declaration` is the `owner` or the `callable` of `scope`. */
export function listTemplateParameters(scope: TypeScope, declaration: Declaration): TemplateParameter[] {
  return getTemplateTags(declaration).map((tag) => {
    const type = createTemplate(scope, declaration, tag);
    return { type, defaultType: tag.defaultText ? resolveType(scope, tag.defaultText) : type.bound };
  });
}

function resolveTypeName(scope: TypeScope, name: string, typeArguments: PhpType[]): PhpType {
  const { nameScope, owner, selfClass, callable } = scope;
  if (/^(self|parent)$/i.test(name)) {
    const className = /^self$/i.test(name) ? selfClass?.name : selfClass?.parentName;
    return className ? createObject(className, typeArguments) : UNKNOWN;
  }
  for (const declaration of [callable, owner]) {
    const tag = declaration && getTemplateTags(declaration).find((candidate) => candidate.name === name);
    if (tag) return createTemplate(scope, declaration, tag);
  }
  return resolveAlias(scope, name) ?? createObject(resolveClassName(nameScope, name), typeArguments);
}

function createTemplate(
  scope: TypeScope,
  declaration: Declaration,
  { name, boundText }: TemplateTag,
): TemplateType {
  const id = `${declaration.name}.${name}`;
  return { kind: 'template', name, id, bound: expandName(scope, id, boundText) };
}

/** Resolves a name from `@phpstan-type Name = Type` or `@phpstan-import-type Name from Owner as Alias`. */
function resolveAlias(scope: TypeScope, name: string): PhpType | undefined {
  const { symbols, nameScope, owner, expandingNames } = scope;
  if (!owner) return undefined;
  const id = `${owner.name}.${name}`;
  for (const { name: tagName, body } of getAliasTags(owner)) {
    const [head = '', declaredName = ''] = /^(\w+)\s*=?\s*/.exec(body) ?? [];
    const [, sourceName = '', alias = declaredName] =
      /^from\s+(\S+)(?:\s+as\s+(\w+))?/.exec(body.slice(head.length)) ?? [];
    if (alias !== name) continue;
    if (tagName === 'type') return expandName(scope, id, readTypeText(body.slice(head.length)));
    const source = symbols.findClass(resolveClassName(nameScope, sourceName));
    return source
      ? expandName({ ...createClassScope(symbols, source), expandingNames }, id, declaredName)
      : UNKNOWN;
  }
  return undefined;
}

function expandName(scope: TypeScope, id: string, text: string): PhpType {
  const { expandingNames = [] } = scope;
  if (expandingNames.includes(id) || expandingNames.length >= MAX_EXPANSION_DEPTH) return UNKNOWN;
  return resolveType({ ...scope, expandingNames: [...expandingNames, id] }, text);
}
