import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { FileStatus } from '../../protocol/files';
import { getParentPath, toProjectPath, toVolumePath } from '../../protocol/paths';
import { TaskQueue } from '../async/task-queue';
import { createThrottle } from '../async/throttle';
import { joinPath } from './entry-name';
import { ignoreFileError } from './errors';
import type { Volume } from './volume';

export interface TreeRow {
  /** Relative to the project root. */
  path: string;
  name: string;
  depth: number;
  type: FileStatus['type'];
  isExpanded: boolean;
}

const REFRESH_DELAY_MS = 150;
const ROOT_PATH = '';
const nameCollator = new Intl.Collator('en', { numeric: true });

/** The visible rows of a project's file tree. Only expanded directories are read. */
export class FileTree {
  readonly store = createStore<{ rows: TreeRow[] }>(() => ({ rows: [] }));
  private readonly expandedPaths = new Set([ROOT_PATH]);
  private readonly refreshQueue = new TaskQueue();

  constructor(private readonly volume: Volume) {}

  /** Keeps the rows current while files change. Returns a function that stops it. */
  watchVolume(reportError: (error: unknown) => void): () => void {
    const refreshThrottle = createThrottle(
      () => void this.refreshRows().catch(reportError),
      REFRESH_DELAY_MS,
    );
    return this.volume.subscribe((records) => {
      const directoryPaths = records.flatMap(({ path }) => toProjectPath(getParentPath(path)) ?? []);
      if (directoryPaths.some((path) => this.expandedPaths.has(path))) refreshThrottle.schedule();
    });
  }

  toggleDirectory(path: string): Promise<void> {
    if (!this.expandedPaths.delete(path)) this.expandedPaths.add(path);
    return this.refreshRows();
  }

  /** Expands the directories above `path`. */
  revealPath(path: string): Promise<void> {
    for (let parent = getParentPath(path); parent !== ROOT_PATH; parent = getParentPath(parent))
      this.expandedPaths.add(parent);
    return this.refreshRows();
  }

  /** Returns the entries of one directory, in the tree's order. Git's own directory is not for editing. */
  async listEntries(directoryPath: string): Promise<[name: string, status: FileStatus][]> {
    // A process may remove the directory between two listings; that change causes another refresh.
    const listing = await this.volume.listDirectory(toVolumePath(directoryPath)).catch(ignoreFileError);
    return listing?.entries.filter(([name]) => name !== '.git').sort(compareEntries) ?? [];
  }

  /** An unchanged row keeps its identity, so that a save or a change of tabs does not render the whole tree. */
  refreshRows(): Promise<void> {
    return this.refreshQueue.enqueue(async () => {
      const oldRows = this.store.getState().rows;
      const rows = (await this.readRows(ROOT_PATH, 0)).map((row, index) => {
        const oldRow = oldRows[index];
        return oldRow && shallow(oldRow, row) ? oldRow : row;
      });
      if (!shallow(oldRows, rows)) this.store.setState({ rows });
    });
  }

  private async readRows(directoryPath: string, depth: number): Promise<TreeRow[]> {
    const rowGroups: TreeRow[][] = [];
    for (const [name, { type }] of await this.listEntries(directoryPath)) {
      const path = joinPath(directoryPath, name);
      const isExpanded = type === 'directory' && this.expandedPaths.has(path);
      rowGroups.push([{ path, name, depth, type, isExpanded }]);
      if (isExpanded) rowGroups.push(await this.readRows(path, depth + 1));
    }
    return rowGroups.flat();
  }
}

function compareEntries(
  [firstName, first]: [string, FileStatus],
  [secondName, second]: [string, FileStatus],
): number {
  const directoryOrder = Number(second.type === 'directory') - Number(first.type === 'directory');
  return directoryOrder || nameCollator.compare(firstName, secondName);
}
