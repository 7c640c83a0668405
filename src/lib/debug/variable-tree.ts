import { type ChildRange, divideRange } from './child-ranges';
import { type DbgpClient, PAGE_SIZE, type Scope } from './dbgp/dbgp-client';
import { DbgpCommandError } from './dbgp/dbgp-connection';
import type { Property } from './dbgp/property';
import { escapeControlCharacters } from './format-value';

/** A value, a group of values, or the reason why a value could not be read. */
export interface VariableNode {
  name: string;
  value?: { property: Property; scope: Scope };
  errorMessage?: string;
  /** Asks the engine at most once. */
  loadChildren?: () => Promise<VariableNode[]>;
}

export interface VariableRow extends VariableNode {
  /** The same at every pause, so that a row stays expanded. */
  key: string;
  depth: number;
  isExpanded: boolean;
}

export function createGroupNode(name: string, loadChildren: () => Promise<VariableNode[]>): VariableNode {
  let children: Promise<VariableNode[]> | undefined;
  const loadOrDescribeFailure = (): Promise<VariableNode[]> =>
    loadChildren().catch((error: unknown) => {
      if (!(error instanceof DbgpCommandError)) throw error;
      return [{ name: '…', errorMessage: 'Xdebug cannot read this value.' }];
    });
  return { name, loadChildren: () => (children ??= loadOrDescribeFailure()) };
}

export function createPropertyNode(client: DbgpClient, scope: Scope, property: Property): VariableNode {
  const { fullName, childCount } = property;

  async function loadPage(pageIndex: number): Promise<VariableNode[]> {
    const { children = [] } =
      pageIndex === 0 && property.children
        ? property
        : await client.getProperty(scope, fullName, { pageIndex });
    return children.map((child) => createPropertyNode(client, scope, child));
  }

  function createRangeNodes(range: ChildRange): VariableNode[] {
    return divideRange(range).map((part) =>
      createGroupNode(`[${part.start} … ${part.end - 1}]`, async () =>
        part.end - part.start > PAGE_SIZE ? createRangeNodes(part) : loadPage(part.start / PAGE_SIZE),
      ),
    );
  }

  async function loadChildren(): Promise<VariableNode[]> {
    const laterNodes = childCount > PAGE_SIZE ? createRangeNodes({ start: PAGE_SIZE, end: childCount }) : [];
    return [...(await loadPage(0)), ...laterNodes];
  }

  const name = escapeControlCharacters(property.name) || "''";
  const value = { property, scope };
  return childCount > 0 ? { ...createGroupNode(name, loadChildren), value } : { name, value };
}

/** Flattens `nodes` and their expanded descendants. Only those are loaded, so a recursive object is no problem. */
export async function listRows(
  nodes: VariableNode[],
  expandedKeys: ReadonlySet<string>,
  parentKey: string,
  depth: number = 0,
): Promise<VariableRow[]> {
  const rows: VariableRow[] = [];
  for (const node of nodes) {
    const key = `${parentKey}\n${node.name}`;
    const children = expandedKeys.has(key) ? await node.loadChildren?.() : undefined;
    rows.push({ ...node, key, depth, isExpanded: children !== undefined });
    if (children) rows.push(...(await listRows(children, expandedKeys, key, depth + 1)));
  }
  return rows;
}
