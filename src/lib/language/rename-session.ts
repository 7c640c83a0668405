import { createStore } from 'zustand/vanilla';
import type { TextEdit } from '../../protocol/editor';
import {
  type PositionParameters,
  type RenameEdit,
  type RenamePlan,
  type RenameRefusal,
  type SourceLocation,
  type SymbolName,
  toTextPosition,
} from '../../protocol/language';
import { TaskQueue } from '../async/task-queue';
import type { WorkspaceEdit } from '../editor/workspace-edit';
import type { ServerConnection } from './server-connection';

export type RenamePreview =
  | { status: 'awaitingName' }
  | { status: 'ready'; plan: RenamePlan }
  | { status: 'refused'; refusal: RenameRefusal }
  | { status: 'failed'; error: unknown };

export interface RenameState {
  newName: string;
  /** While `isBusy`, it may be that of an earlier name. */
  preview: RenamePreview;
  isBusy: boolean;
  /** The unproven edits that the user has ticked, by `getLocationKey`. */
  acceptedKeys: string[];
  /** Whether Apply found that the files no longer match the preview, and replaced it. */
  wasOutdated: boolean;
}

export interface RenameDependencies {
  server: Pick<ServerConnection, 'sendRequest'>;
  applyEdit: (edit: WorkspaceEdit) => Promise<void>;
}

export function getLocationKey({ path, range: { start } }: SourceLocation): string {
  return `${path}:${start.line}:${start.character}`;
}

/** Returns the edits that Apply makes: the proven ones and the ticked ones. */
export function selectAppliedEdits({ preview, acceptedKeys }: RenameState): RenameEdit[] {
  const edits = preview.status === 'ready' ? preview.plan.edits : [];
  return edits.filter(
    (edit) =>
      edit.newText !== undefined && (!edit.unprovenReason || acceptedKeys.includes(getLocationKey(edit))),
  );
}

/** One rename, from typing the new name to applying its preview. */
export class RenameSession {
  readonly store = createStore<RenameState>(() => ({
    newName: '',
    preview: { status: 'awaitingName' },
    isBusy: false,
    acceptedKeys: [],
    wasOutdated: false,
  }));
  private readonly queue = new TaskQueue();

  constructor(
    private readonly dependencies: RenameDependencies,
    readonly symbol: SymbolName,
    private readonly position: PositionParameters,
  ) {}

  /** Resolves when the preview is that of `newName`, or when a later name has superseded it. */
  setNewName(newName: string): Promise<void> {
    this.store.setState({ newName, isBusy: true, wasOutdated: false });
    const isCurrent = (): boolean => this.store.getState().newName === newName;
    return this.queue.enqueue(async () => {
      const preview = isCurrent() && (await this.loadPreview(newName));
      if (preview && isCurrent()) this.store.setState({ preview, isBusy: false });
    });
  }

  toggleEdit(edit: RenameEdit): void {
    const key = getLocationKey(edit);
    this.store.setState(({ acceptedKeys }) => ({
      acceptedKeys: acceptedKeys.includes(key)
        ? acceptedKeys.filter((other) => other !== key)
        : [...acceptedKeys, key],
    }));
  }

  /** Applies exactly what the preview shows. Returns false, with a new preview, when the files have changed since. */
  async applyPreview(): Promise<boolean> {
    const state = this.store.getState();
    if (state.isBusy) return false;
    this.store.setState({ isBusy: true });
    try {
      const preview = await this.loadPreview(state.newName);
      if (preview.status !== 'ready' || JSON.stringify(preview) !== JSON.stringify(state.preview)) {
        this.store.setState({ preview, acceptedKeys: [], wasOutdated: preview.status === 'ready' });
        return false;
      }
      await this.dependencies.applyEdit(toWorkspaceEdit(selectAppliedEdits(state), preview.plan));
      return true;
    } finally {
      this.store.setState({ isBusy: false });
    }
  }

  private async loadPreview(typedName: string): Promise<RenamePreview> {
    try {
      const newName = typedName.trim() || this.symbol.name;
      const result = await this.dependencies.server.sendRequest('howdah/planRename', {
        ...this.position,
        newName,
      });
      if (!('reason' in result)) return { status: 'ready', plan: result };
      return result.reason === 'unchangedName'
        ? { status: 'awaitingName' }
        : { status: 'refused', refusal: result };
    } catch (error) {
      return { status: 'failed', error };
    }
  }
}

function toWorkspaceEdit(edits: RenameEdit[], { fileMove }: RenamePlan): WorkspaceEdit {
  const editsByPath = new Map(edits.map(({ path }): [string, TextEdit[]] => [path, []]));
  for (const { path, range, excerpt, newText = '' } of edits) {
    editsByPath.get(path)?.push({ start: toTextPosition(range.start), oldText: excerpt.match, newText });
  }
  return {
    files: [...editsByPath].map(([path, fileEdits]) => ({ path, edits: fileEdits })),
    renames: fileMove && [fileMove],
  };
}
