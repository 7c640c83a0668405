import type { SymbolDescription } from '../../../src/protocol/language';
import { type ClassDeclaration, isClassDeclaration } from '../declarations/declaration';
import { type DocComment, type DocTag, findTags, getDocComment } from '../phpdoc/doc-comment';
import { formatDocText } from '../phpdoc/doc-text';
import type { ClassHierarchy } from '../types/class-hierarchy';
import {
  type Callable,
  findPromotingParameter,
  getDeclaration,
  isMember,
  listDocSources,
  type TypedSymbol,
} from '../types/declared-types';

export type Documentation = Pick<SymbolDescription, 'description' | 'tags'>;

/** The signature shows the types, so `@param` and `@return` are listed only for their description. */
const DESCRIBED_TAGS = ['param', 'return'];
const LISTED_TAGS = ['deprecated', 'throws', 'see', 'link', 'since', 'example', 'internal'];

/** Returns the PHPDoc of `symbol`. What it leaves out comes from the members that it overrides. */
export function getDocumentation(
  hierarchy: ClassHierarchy,
  symbol: TypedSymbol | ClassDeclaration,
): Documentation {
  const docs = listDocs(hierarchy, symbol);
  const promotion = isMember(symbol) && findPromotingParameter(symbol);
  const description =
    docs
      .map((doc) => formatDocText(doc.description || (findTags(doc, 'var')[0]?.description ?? '')))
      .find(Boolean) ??
    (promotion ? getParameterDescription(hierarchy, promotion.callable, symbol.name) : '');
  const tags = docs.map((doc) => doc.tags.filter(isShown)).find(({ length }) => length > 0) ?? [];
  return {
    description,
    tags: tags.map(({ name, type, variableName, description: text }) => ({
      name,
      subject: name === 'throws' ? type : variableName && `$${variableName}`,
      description: formatDocText(text),
    })),
  };
}

export function getParameterDescription(
  hierarchy: ClassHierarchy,
  callable: Callable,
  parameterName: string,
): string {
  const tags = listDocs(hierarchy, callable).flatMap((doc) => findTags(doc, 'param'));
  return formatDocText(
    tags.find((tag) => tag.variableName === parameterName && tag.description)?.description ?? '',
  );
}

function listDocs(hierarchy: ClassHierarchy, symbol: TypedSymbol | ClassDeclaration): DocComment[] {
  return (isClassDeclaration(symbol) ? [symbol] : listDocSources(hierarchy, symbol).map(getDeclaration)).map(
    getDocComment,
  );
}

function isShown({ name, description }: DocTag): boolean {
  return LISTED_TAGS.includes(name) || (DESCRIBED_TAGS.includes(name) && description !== '');
}
