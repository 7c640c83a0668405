import { createStore } from 'zustand/vanilla';
import { toVolumePath } from '../../protocol/paths';
import {
  EMPTY_QUERY,
  type FileMatches,
  type SearchQuery,
  type SearchScope,
  type SearchSummary,
} from '../../protocol/search';
import type { EditorService } from '../editor/editor-service';
import { getDocument } from '../editor/editor-tab';
import { applyWorkspaceEdit } from '../editor/workspace-edit';
import type { Spawn } from '../engine/spawn';
import { toError } from '../errors/to-error';
import { ignoreFileError } from '../files/errors';
import type { Volume } from '../files/volume';
import { SearchConnection } from './search-connection';

export type SearchProgress =
  | { status: 'idle' | 'searching' | 'cancelled' | 'invalid' }
  | ({ status: 'done' } & SearchSummary)
  | { status: 'failed'; error: unknown }
  | { status: 'replaced'; replacedFiles: FileMatches[]; undoEdit: () => Promise<void> };

export interface SearchState {
  query: SearchQuery;
  scope: SearchScope;
  progress: SearchProgress;
  /** Grows while the search runs. */
  files: FileMatches[];
  /** The files that the user has taken out of the replacement. */
  excludedPaths: string[];
}

interface Dependencies {
  volume: Volume;
  editor: EditorService;
  spawn: Spawn;
}

const TYPING_DELAY_MS = 250;
/** A search that does not stop within this time is stuck in a regular expression. */
const STOP_TIMEOUT_MS = 1000;

export function selectIncludedFiles({ files, excludedPaths }: SearchState): FileMatches[] {
  return files.filter(({ path }) => !excludedPaths.includes(path));
}

/** Searches the text and the paths of one project's files. */
export class ProjectSearch {
  readonly store = createStore<SearchState>(() => ({
    query: EMPTY_QUERY,
    scope: { fileFilter: '', includesIgnored: false },
    progress: { status: 'idle' },
    files: [],
    excludedPaths: [],
  }));
  private readonly connection: SearchConnection;
  private requestId = 0;
  private runningSearch: Promise<unknown> = Promise.resolve();
  private typingTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: Dependencies) {
    this.connection = new SearchConnection(dependencies.spawn, {
      receiveMatches: (requestId, newFiles) => {
        if (requestId !== this.requestId) return false;
        if (newFiles.length > 0) this.store.setState(({ files }) => ({ files: [...files, ...newFiles] }));
        return true;
      },
    });
  }

  /** Returns the paths that best match `pattern`, or the recent files that still exist when it is empty. */
  async findFiles(pattern: string): Promise<string[]> {
    if (pattern !== '') return this.connection.callProgram((program) => program.findFiles(pattern));
    const { editor, volume } = this.dependencies;
    const { recentPaths } = editor.store.getState();
    const statuses = await Promise.all(
      recentPaths.map((path) => volume.getStatus(toVolumePath(path)).catch(ignoreFileError)),
    );
    return recentPaths.filter((_, index) => statuses[index]);
  }

  updateQuery(changes: Partial<SearchQuery>): void {
    this.store.setState(({ query }) => ({ query: { ...query, ...changes } }));
    if (changes.pattern !== undefined) this.store.setState({ excludedPaths: [] });
    this.scheduleSearch();
  }

  updateScope(changes: Partial<SearchScope>): void {
    this.store.setState(({ scope }) => ({ scope: { ...scope, ...changes } }));
    this.scheduleSearch();
  }

  toggleExclusion(path: string): void {
    this.store.setState(({ excludedPaths }) => ({
      excludedPaths: excludedPaths.includes(path)
        ? excludedPaths.filter((other) => other !== path)
        : [...excludedPaths, path],
    }));
  }

  /** Never rejects: the outcome goes to the store. */
  async runSearch(): Promise<void> {
    const id = this.resetResults();
    await this.waitForProgram();
    if (id !== this.requestId || this.store.getState().query.pattern === '') return;

    const search = this.requestSearch(id);
    this.runningSearch = search;
    const progress = await search;
    if (id === this.requestId) this.store.setState({ progress });
  }

  /** Keeps what has been found so far. */
  cancelSearch(): void {
    if (this.store.getState().progress.status !== 'searching') return;
    this.abandonSearch();
    this.store.setState({ progress: { status: 'cancelled' } });
    void this.waitForProgram();
  }

  /** Replaces the listed matches of the files that are not excluded: all of them, or none. */
  async replaceMatches(): Promise<void> {
    const replacedFiles = selectIncludedFiles(this.store.getState());
    const files = replacedFiles.map(({ path, matches }) => ({ path, edits: matches }));
    const undoEdit = await applyWorkspaceEdit(this.dependencies, { files });
    this.abandonSearch();
    this.store.setState({
      progress: { status: 'replaced', replacedFiles, undoEdit },
      files: [],
      excludedPaths: [],
    });
  }

  async undoReplacement(): Promise<void> {
    const { progress } = this.store.getState();
    if (progress.status === 'replaced') await progress.undoEdit();
    await this.runSearch();
  }

  readonly close = (): void => {
    this.abandonSearch();
    this.connection.killProgram();
  };

  private scheduleSearch(): void {
    this.resetResults();
    this.typingTimer = setTimeout(() => void this.runSearch(), TYPING_DELAY_MS);
  }

  /** Returns the id of the next request. */
  private resetResults(): number {
    this.abandonSearch();
    const status = this.store.getState().query.pattern === '' ? 'idle' : 'searching';
    this.store.setState({ progress: { status }, files: [] });
    return this.requestId;
  }

  private abandonSearch(): void {
    clearTimeout(this.typingTimer);
    this.requestId++;
  }

  /** An abandoned search stops at its next report, which keeps the program and its cache alive. */
  private async waitForProgram(): Promise<void> {
    const killTimer = setTimeout(() => this.connection.killProgram(), STOP_TIMEOUT_MS);
    await this.runningSearch;
    clearTimeout(killTimer);
  }

  private async requestSearch(id: number): Promise<SearchProgress> {
    const { query, scope } = this.store.getState();
    try {
      const request = { id, query, scope, buffers: this.getBuffers() };
      const summary = await this.connection.callProgram((program) => program.searchText(request));
      return { status: 'done', ...summary };
    } catch (error) {
      return toError(error).name === 'SyntaxError' ? { status: 'invalid' } : { status: 'failed', error };
    }
  }

  /** Returns the buffers whose text the program cannot get from their files. */
  private getBuffers(): [path: string, text: string][] {
    return this.dependencies.editor.store.getState().tabs.flatMap((tab) => {
      const document = getDocument(tab);
      const isNeeded = document?.isReadOnly === false && (tab.isDirty || tab.chosenEncoding);
      return isNeeded ? [[tab.path, document.text.toString()]] : [];
    });
  }
}
