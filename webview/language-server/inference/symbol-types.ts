import { isClassDeclaration } from '../declarations/declaration';
import type { SourceFile } from '../declarations/source-file';
import { isBuiltInPath } from '../index/project-paths';
import { findTags, getDocComment } from '../phpdoc/doc-comment';
import { CLASS_TYPES, FUNCTION_TYPES } from '../syntax/node-types';
import type { SyntaxNode } from '../syntax/syntax-node';
import type { ClassHierarchy } from '../types/class-hierarchy';
import { getDeclaration, getDeclaredType, isMember, type TypedSymbol } from '../types/declared-types';
import { RELATION_CLASS } from '../types/laravel';
import { findMembers, hasModifier, isPublic, listObjectTypes, type Member } from '../types/members';
import {
  createObject,
  createPrimitive,
  createUnion,
  mapAlternatives,
  NEVER,
  type PhpType,
  removePrimitives,
  UNKNOWN,
} from '../types/php-type';
import { substituteType } from '../types/substitution';
import type { FileAnalysis } from './file-analysis';

/** Returns the declared type of `symbol`. When it declares none, infers one from its code. */
export function getSymbolType(analysis: FileAnalysis, symbol: TypedSymbol): PhpType {
  const { hierarchy } = analysis;
  const declaredType = getDeclaredType(hierarchy, symbol);
  if (isBareRelation(hierarchy, declaredType)) {
    const inferredType = inferTypeFromCode(analysis, symbol);
    return inferredType.kind === 'object' ? inferredType : declaredType;
  }
  const declaration = getDeclaration(symbol);
  const declaresMixed = declaration.type ?? findTags(getDocComment(declaration), 'return', 'var')[0]?.type;
  if (declaredType !== UNKNOWN || declaresMixed) return declaredType;
  if (isMember(symbol) && symbol.declaration.sourceMethodName) return getRelationResultType(analysis, symbol);

  const type = inferTypeFromCode(analysis, symbol);
  return isMember(symbol) && canHaveOtherTypes(hierarchy, symbol) ? createUnion([type, UNKNOWN]) : type;
}

/** `HasMany` without type arguments does not name the related model. The method's body does. */
function isBareRelation(hierarchy: ClassHierarchy, type: PhpType): boolean {
  return (
    type.kind === 'object' &&
    type.typeArguments.length === 0 &&
    hierarchy.isSubtype(type.className, RELATION_CLASS)
  );
}

/** Returns the type of the property that Eloquent derives from the relation method of the same name. */
function getRelationResultType(analysis: FileAnalysis, { selfClass, name }: Member): PhpType {
  const [method] = findMembers(analysis.hierarchy, createObject(selfClass.name), 'method', name);
  const [relation] = method ? listObjectTypes(getSymbolType(analysis, method)) : [];
  const [, , resultType] = (relation && analysis.hierarchy.findTypeArguments(relation, RELATION_CLASS)) ?? [];
  return resultType ?? UNKNOWN;
}

/** Whether code outside its class can give the untyped `member` a value of another type, by assignment or override. */
function canHaveOtherTypes(hierarchy: ClassHierarchy, member: Member): boolean {
  const { receiver, owner, kind, name } = member;
  if (hasModifier(member, 'private')) return false;
  const subtypes = hierarchy
    .listSubtypes(hierarchy.symbols.findClass(receiver.className) ?? owner)
    .filter((subtype) => subtype.name !== owner.name);
  if (kind === 'property') return isPublic(member) || subtypes.length > 0;
  return subtypes.some(({ members }) => members.some((other) => other.kind === kind && other.name === name));
}

function inferTypeFromCode({ project }: FileAnalysis, symbol: TypedSymbol): PhpType {
  const { path } = isMember(symbol) ? symbol.owner : symbol;
  if (isBuiltInPath(path)) return UNKNOWN;
  return project.bodyLimit.inferNested(() => {
    const analysis = project.analyzePath(path);
    const node = analysis && findDeclarationNode(analysis.file, symbol);
    if (!node) return UNKNOWN;
    const type = FUNCTION_TYPES.has(node.type)
      ? inferReturnType(analysis, node)
      : inferStoredType(analysis, node, symbol);
    if (!isMember(symbol)) return type;
    const thisType = analysis.getThisType(node);
    const lateBoundType = mapAlternatives(type, (other) => (other === thisType ? symbol.receiver : other));
    return substituteType(lateBoundType, symbol.bindings);
  });
}

export function inferReturnType(analysis: FileAnalysis, functionNode: SyntaxNode): PhpType {
  const body = functionNode.getField('body');
  if (body?.type !== 'compound_statement') return analysis.inferType(body);

  const nodes = body.listDescendants(FUNCTION_TYPES);
  const yields = nodes.filter(({ type }) => type === 'yield_expression');
  if (yields.length > 0) {
    const values = yields.map((node) => node.findChild('array_element_initializer')?.children.at(-1));
    return createObject('Generator', [
      UNKNOWN,
      createUnion(values.map((value) => analysis.inferType(value))),
    ]);
  }
  const values = nodes.filter(({ type }) => type === 'return_statement').flatMap(({ children }) => children);
  return values.length > 0
    ? createUnion(values.map((value) => analysis.inferType(value)))
    : createPrimitive('void');
}

/** The index may hold another version of the file, so the declaration is found by name and not by offset. */
function findDeclarationNode(
  { declarations, root }: SourceFile,
  symbol: TypedSymbol,
): SyntaxNode | undefined {
  const candidates = isMember(symbol)
    ? declarations.filter(isClassDeclaration).find(({ name }) => name === symbol.owner.name)?.members
    : declarations;
  const declaration = candidates?.find(({ kind, name }) => kind === symbol.kind && name === symbol.name);
  return declaration && root.getNodeAt(declaration.nameStart).parent;
}

/** Returns the type of the initial value of a constant or property, and of what the class assigns to the property. */
function inferStoredType(analysis: FileAnalysis, node: SyntaxNode, { kind, name }: TypedSymbol): PhpType {
  const targets = [`$this->${name}`, `self::$${name}`, `static::$${name}`];
  const classNode = kind === 'property' ? node.findAncestor(CLASS_TYPES) : undefined;
  const assignedValues = (classNode?.listDescendants(CLASS_TYPES) ?? [])
    .filter(
      (other) =>
        other.type.endsWith('assignment_expression') && targets.includes(other.children[0]?.text ?? ''),
    )
    .map((assignment) => assignment.getField('right'));
  const initialValues = node.type.endsWith('_element') ? node.children.slice(1) : [];
  const type = createUnion([...initialValues, ...assignedValues].map((value) => analysis.inferType(value)));
  return removePrimitives(type, 'null') === NEVER ? UNKNOWN : type;
}
