import { getCalledFunctionName, getLiteralValue, listArguments } from '../syntax/expressions';
import { isIdentifier } from '../syntax/identifiers';
import { CLASS_BODY_TYPES, CLASS_TYPES } from '../syntax/node-types';
import type { SyntaxTree } from '../syntax/php-parser';
import type { SyntaxNode } from '../syntax/syntax-node';
import { type ClassDeclaration, type GlobalDeclaration, isClassDeclaration } from './declaration';
import { getShortName, joinName, listImportClauses, type NameScope, readImport } from './name-scope';
import { readClass } from './read-class';
import { readConstants, readDeclaration } from './read-members';

/** The code from one `namespace` statement to the next. */
export interface NamespaceBlock {
  scope: NameScope;
  /** Absent for the code before the first `namespace` statement. */
  definition?: SyntaxNode;
  importStatements: SyntaxNode[];
}

export interface SourceFile extends SyntaxTree {
  path: string;
  blocks: [NamespaceBlock, ...NamespaceBlock[]];
  declarations: GlobalDeclaration[];
}

export function createSourceFile(path: string, tree: SyntaxTree): SourceFile {
  let block = createBlock(undefined);
  const file: SourceFile = { ...tree, path, blocks: [block], declarations: [] };
  for (const node of tree.root.listDescendants()) {
    if (node.type === 'namespace_definition') {
      block = createBlock(node);
      file.blocks.push(block);
    } else if (node.type === 'namespace_use_declaration') {
      block.importStatements.push(node);
      block.scope.imports.push(...listImportClauses(node).map(readImport));
    } else {
      file.declarations.push(...readGlobalDeclarations(node, path, block.scope));
    }
  }
  return file;
}

export function getBlockAt({ blocks }: SourceFile, offset: number): NamespaceBlock {
  return blocks.filter(({ definition }) => definition && definition.start <= offset).at(-1) ?? blocks[0];
}

/** Returns the class whose body holds `node`. */
export function findEnclosingClass(file: SourceFile, node: SyntaxNode): ClassDeclaration | undefined {
  const classNode = node.findAncestor(CLASS_BODY_TYPES)?.parent;
  return classNode && findDeclaredClass(file, classNode);
}

export function findDeclaredClass(file: SourceFile, classNode: SyntaxNode): ClassDeclaration | undefined {
  return file.declarations.filter(isClassDeclaration).find(({ start }) => start === classNode.start);
}

function createBlock(definition: SyntaxNode | undefined): NamespaceBlock {
  const namespace = definition?.getField('name')?.text ?? '';
  return { scope: { namespace, imports: [] }, definition, importStatements: [] };
}

function readGlobalDeclarations(node: SyntaxNode, path: string, scope: NameScope): GlobalDeclaration[] {
  if (CLASS_TYPES.has(node.type)) return [readClass(node, path, scope)];

  const nameNode = node.type === 'function_definition' && node.getField('name');
  if (nameNode) {
    const name = joinName(scope.namespace, nameNode.text);
    return [{ ...readDeclaration(node, nameNode), kind: 'function', name, path, scope }];
  }
  if (node.type === 'const_declaration' && !CLASS_BODY_TYPES.has(node.parent?.type ?? '')) {
    return readConstants(node).map((constant) => {
      const name = joinName(scope.namespace, constant.name);
      return { ...constant, kind: 'constant', name, path, scope };
    });
  }
  return getCalledFunctionName(node) === 'define' ? readDefineCall(node, path, scope) : [];
}

function readDefineCall(call: SyntaxNode, path: string, scope: NameScope): GlobalDeclaration[] {
  const [nameNode, valueNode] = listArguments(call).map(({ value }) => value);
  const name = getLiteralValue(nameNode)?.replaceAll('\\\\', '\\') ?? '';
  if (!nameNode || !isIdentifier(getShortName(name))) return [];

  const statement = call.parent?.type === 'expression_statement' ? call.parent : call;
  const nameStart = nameNode.end - 1 - getShortName(name).length;
  return [
    { ...readDeclaration(statement, nameNode, valueNode), kind: 'constant', name, nameStart, path, scope },
  ];
}
