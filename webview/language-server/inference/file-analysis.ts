import type { ClassDeclaration } from '../declarations/declaration';
import type { NameScope } from '../declarations/name-scope';
import { findEnclosingClass, getBlockAt, type SourceFile } from '../declarations/source-file';
import { NAMED_FUNCTION_TYPES } from '../syntax/node-types';
import type { SyntaxNode } from '../syntax/syntax-node';
import type { ClassHierarchy } from '../types/class-hierarchy';
import { type Callable, getDeclaration } from '../types/declared-types';
import type { Member } from '../types/members';
import { createObject, type PhpType, UNKNOWN } from '../types/php-type';
import { substituteType } from '../types/substitution';
import type { SymbolTable } from '../types/symbol-table';
import { resolveType } from '../types/type-scope';
import type { Analysis } from './analysis';
import { inferExpressionType } from './expression-types';

/** With more users than this, `$this` in a trait has only the trait's own members. */
const MAX_TRAIT_USER_COUNT = 8;

/** Answers questions about the nodes of one file. */
export class FileAnalysis {
  readonly hierarchy: ClassHierarchy;
  readonly symbols: SymbolTable;
  private readonly typesByNode = new Map<SyntaxNode, PhpType>();
  private readonly thisTypes = new Map<ClassDeclaration, PhpType>();

  /**
   * A loop makes a variable's type depend on later assignments. `firstIteration` types those assignments: it is an
   * analysis of the same file that has no `firstIteration` of its own, so it needs no fixed point.
   */
  constructor(
    readonly project: Analysis,
    readonly file: SourceFile,
    readonly firstIteration?: FileAnalysis,
  ) {
    this.hierarchy = project.hierarchy;
    this.symbols = project.hierarchy.symbols;
  }

  inferType(node: SyntaxNode | undefined): PhpType {
    if (!node) return UNKNOWN;
    const cachedType = this.typesByNode.get(node);
    if (cachedType) return cachedType;
    // A recursive function meets this entry instead of recursing.
    this.typesByNode.set(node, UNKNOWN);
    const type = this.project.expressionLimit.inferNested(() => inferExpressionType(this, node));
    this.typesByNode.set(node, type);
    return type;
  }

  getNameScope(offset: number): NameScope {
    return getBlockAt(this.file, offset).scope;
  }

  /** Resolves a native or PHPDoc type that is written at `node`. */
  resolveTypeAt(node: SyntaxNode, text: string | undefined): PhpType {
    if (!text) return UNKNOWN;
    const owner = findEnclosingClass(this.file, node);
    const callable = this.findCallable(node.findAncestor(NAMED_FUNCTION_TYPES));
    const scope = {
      symbols: this.symbols,
      nameScope: this.getNameScope(node.start),
      owner,
      selfClass: owner,
    };
    const type = resolveType({ ...scope, callable: callable && getDeclaration(callable) }, text);
    return substituteType(type, new Map(), this.getThisType(node));
  }

  getThisType(node: SyntaxNode): PhpType {
    const owner = findEnclosingClass(this.file, node);
    if (!owner) return UNKNOWN;
    const type = this.thisTypes.get(owner) ?? this.createThisType(owner);
    this.thisTypes.set(owner, type);
    return type;
  }

  /** Returns the function or method that `functionNode` declares. */
  findCallable(functionNode: SyntaxNode | undefined): Callable | undefined {
    const nameNode = functionNode?.getField('name');
    if (!nameNode) return undefined;
    const declaration = this.file.declarations.find(({ nameStart }) => nameStart === nameNode.start);
    return declaration?.kind === 'function' ? declaration : this.findDeclaredMember(nameNode);
  }

  /** Returns the member whose declaration is named by `nameNode`. */
  findDeclaredMember(nameNode: SyntaxNode): Member | undefined {
    const owner = findEnclosingClass(this.file, nameNode);
    const declaration = owner?.members.find(
      ({ name, nameStart }) => nameStart + name.length === nameNode.end,
    );
    if (!owner || !declaration) return undefined;
    const { kind, name } = declaration;
    const receiver = this.hierarchy.getOwnType(owner);
    return {
      kind,
      name,
      declaration,
      owner,
      selfClass: owner,
      receiver,
      bindings: new Map(),
      isMixin: false,
    };
  }

  private createThisType(owner: ClassDeclaration): PhpType {
    const ownType = this.hierarchy.getOwnType(owner);
    const users = owner.kind === 'trait' ? this.symbols.index.findDirectSubtypes(owner.name) : [];
    if (users.length === 0 || users.length > MAX_TRAIT_USER_COUNT) return ownType;
    return { kind: 'intersection', members: [ownType, ...users.map(({ name }) => createObject(name))] };
  }
}
