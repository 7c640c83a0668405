import { getShortName } from '../../declarations/name-scope';
import type { SourceFile } from '../../declarations/source-file';
import { findBoundType } from '../../inference/bindings';
import { findParameterIndex } from '../../inference/calls';
import type { FileAnalysis } from '../../inference/file-analysis';
import { findParameter } from '../../syntax/expressions';
import { FUNCTION_TYPES } from '../../syntax/node-types';
import type { TextSpan } from '../../syntax/syntax-node';
import { getParameterType, isMember } from '../../types/declared-types';
import { deriveModelMember, MODEL_CLASS } from '../../types/laravel';
import { isPublic, listObjectTypes, type Member } from '../../types/members';
import type { ParameterSymbol, PhpSymbol, VariableSymbol } from './php-symbol';
import { matchesContext } from './textual-matches';

/** A way in which a framework or a template reaches a symbol without a reference in PHP code. */
export interface NamingConvention {
  /** The word that stands for the symbol. It may differ from the symbol's name. */
  name: string;
  isUse: (file: SourceFile, word: TextSpan) => boolean;
}

/** Their public members are variables of their Blade view. */
const VIEW_CLASSES = ['Illuminate\\Mail\\Mailable', 'Illuminate\\View\\Component', 'Livewire\\Component'];
/** The nodes that hold both a route's path and its handler. */
const ROUTE_DEFINITION_TYPES = new Set(['expression_statement', 'method_declaration', 'class_declaration']);

export function listNamingConventions(analysis: FileAnalysis, symbol: PhpSymbol): NamingConvention[] {
  if (symbol.kind === 'variable') return listVariableConventions(analysis, symbol);
  if (symbol.kind === 'parameter') return listParameterConventions(analysis, symbol);
  return isMember(symbol) ? listMemberConventions(analysis, symbol) : [];
}

function listVariableConventions(
  analysis: FileAnalysis,
  { name, functionNode }: VariableSymbol,
): NamingConvention[] {
  if (functionNode)
    return findParameter(functionNode, `$${name}`) ? [createRouteConvention(name, functionNode.text)] : [];
  const isAssigned = analysis.file.root
    .listDescendants(FUNCTION_TYPES)
    .some((node) => findBoundType(analysis, node, `$${name}`));
  // A template gets the variables that it does not assign from the keys of an array.
  return isAssigned ? [] : [createConvention(name, /['"]\0['"]\]?\s*=[^=]/)];
}

function listParameterConventions(
  { hierarchy }: FileAnalysis,
  { name, callable }: ParameterSymbol,
): NamingConvention[] {
  if (!isMember(callable) || !isPublic(callable)) return [];
  const className = getShortName(callable.owner.name);
  const type = getParameterType(hierarchy, callable, findParameterIndex(callable, name, 0));
  const conventions = [
    createRouteConvention(name, callable.name === '__invoke' ? className : callable.name),
    // An argument of a Symfony service.
    createConvention(name, /\$\0/, /\.(ya?ml|xml)$/),
  ];
  // `Route::resource('photos', …)` binds a model to the parameter `$photo`.
  if (listObjectTypes(type).some((object) => hierarchy.isSubtype(object.className, MODEL_CLASS)))
    conventions.push(createConvention(className, /resources?\([^;]*\0/i));
  return conventions;
}

function listMemberConventions({ hierarchy }: FileAnalysis, member: Member): NamingConvention[] {
  const { kind, name, owner, declaration } = member;
  const subtypes = hierarchy.listSubtypes(owner);
  const isMemberOf = (className: string): boolean =>
    subtypes.some((subtype) => hierarchy.isSubtype(subtype.name, className));
  const conventions: NamingConvention[] = [];

  const derivedMember = isMemberOf(MODEL_CLASS) ? deriveModelMember(declaration) : undefined;
  if (derivedMember?.kind === 'method') conventions.push(createConvention(derivedMember.name, /(->|::)\0\(/));
  // A method without a return type may be a relation too. A query names one as in `with('posts.comments:id')`.
  else if (derivedMember || (kind === 'method' && !declaration.type && isMemberOf(MODEL_CLASS)))
    conventions.push(createConvention(derivedMember?.name ?? name, /->\0(?!\()|['"][\w.]*\0[.:'"]/));
  if (!isPublic(member)) return conventions;

  if (VIEW_CLASSES.some(isMemberOf)) conventions.push(createConvention(name, /\$\0/, /\.blade\.php$/));
  // Twig calls `getCost()` for `item.cost`.
  const [, attributeName] = /^(?:get|is|has)([A-Z].*)/.exec(name) ?? [];
  if (kind === 'method' && attributeName)
    conventions.push(createConvention(attributeName, /\{[{%][^}]*\.\0/, /\.twig$/));
  return conventions;
}

/** `contextPattern` is as for `matchesContext`. */
function createConvention(name: string, contextPattern: RegExp, pathPattern: RegExp = /./): NamingConvention {
  return {
    name,
    isUse: ({ path, text }, word) => pathPattern.test(path) && matchesContext(text, word, contextPattern),
  };
}

/** A router passes the placeholder of `/users/{id}` to the parameter `$id` of the handler that `handlerText` names. */
function createRouteConvention(name: string, handlerText: string): NamingConvention {
  return {
    name,
    isUse: ({ text, root }, word) =>
      matchesContext(text, word, /[/'"]\{\0[?:<}]/) &&
      (root.getNodeAt(word.start).findAncestor(ROUTE_DEFINITION_TYPES) ?? root).text.includes(handlerText),
  };
}
