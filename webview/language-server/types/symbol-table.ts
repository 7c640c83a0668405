import {
  type ClassDeclaration,
  getNameKey,
  type GlobalDeclaration,
  type GlobalGroup,
  isClassDeclaration,
} from '../declarations/declaration';
import { listCandidateNames, type NameScope } from '../declarations/name-scope';
import type { SourceFile } from '../declarations/source-file';
import type { RequiredName } from '../index/project-indexer';
import { isBuiltInPath } from '../index/project-paths';
import type { SymbolIndex } from '../index/symbol-index';

/** The global symbols as one file sees them: its own declarations hide those of the same name in other files. */
export class SymbolTable {
  /** The names that were looked up in vain. While the index is incomplete, their files are indexed first. */
  readonly missingNames: RequiredName[] = [];
  private readonly localDeclarations: Map<string, GlobalDeclaration>;

  constructor(
    readonly index: SymbolIndex,
    file: SourceFile,
  ) {
    this.localDeclarations = new Map(
      file.declarations.map((item) => [getNameKey(item.kind, item.name), item]),
    );
  }

  findClass(qualifiedName: string): ClassDeclaration | undefined {
    const declaration = this.findDeclaration('class', [qualifiedName]);
    return declaration && isClassDeclaration(declaration) ? declaration : undefined;
  }

  /** `text` is a name as it is written in `scope`. */
  resolveName(scope: NameScope, group: GlobalGroup, text: string): GlobalDeclaration | undefined {
    return this.findDeclaration(group, listCandidateNames(scope, group, text));
  }

  /** Returns the declaration of the first of `qualifiedNames` that has one. */
  findDeclaration(group: GlobalGroup, qualifiedNames: string[]): GlobalDeclaration | undefined {
    for (const name of qualifiedNames) {
      const key = getNameKey(group, name);
      const indexed = this.index.findDeclaration(group, name);
      const declaration =
        indexed && isBuiltInPath(indexed.path) ? indexed : (this.localDeclarations.get(key) ?? indexed);
      if (declaration) return declaration;
    }
    this.missingNames.push(...qualifiedNames.map((name) => ({ group, name })));
    return undefined;
  }
}
