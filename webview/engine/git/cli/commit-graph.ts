import type { Commit } from '../storage/commits';

/** A line of the graph, from its column in the current row to its column at the next commit. */
interface Edge {
  column: number;
  targetColumn: number;
}

/** Draws the left margin of `git log --graph`, one commit after the other. */
export class CommitGraph {
  /** The commit that each column leads to. */
  private columnOids: string[] = [];
  private readonly drawnOids = new Set<string>();

  /** Returns `text` with the graph before each line, and with further lines where the graph needs them. */
  drawCommit({ oid, parentOids }: Commit, text: string): string {
    this.drawnOids.add(oid);
    const currentOids = [...new Set([...this.columnOids, oid])];
    const pendingParentOids = parentOids.filter((parentOid) => !this.drawnOids.has(parentOid));
    const listTargets = (columnOid: string): string[] =>
      columnOid === oid ? pendingParentOids : [columnOid];
    this.columnOids = [...new Set(currentOids.flatMap(listTargets))];
    const edges = currentOids.flatMap((columnOid, column) =>
      listTargets(columnOid).map((targetOid) => ({
        column,
        targetColumn: this.columnOids.indexOf(targetOid),
      })),
    );

    const lines = text.split('\n');
    const rows = [currentOids.map((columnOid) => (columnOid === oid ? '*' : '|')).join(' ')];
    while (rows.length < lines.length || edges.some(({ column, targetColumn }) => column !== targetColumn))
      rows.push(advanceEdges(edges));
    const width = 2 * Math.max(currentOids.length, this.columnOids.length);
    return rows.map((row, index) => (row.padEnd(width) + (lines[index] ?? '')).trimEnd()).join('\n');
  }
}

/** Moves each edge one column towards its target, and returns the row that shows this. */
function advanceEdges(edges: Edge[]): string {
  const characters: (string | undefined)[] = [];
  for (const edge of edges) {
    const step = Math.sign(edge.targetColumn - edge.column);
    characters[2 * edge.column + step] = ['/', '|', '\\'][step + 1];
    edge.column += step;
  }
  return Array.from(characters, (character) => character ?? ' ').join('');
}
