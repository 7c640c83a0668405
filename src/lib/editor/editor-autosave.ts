import type { Text } from '@codemirror/state';
import { createThrottle } from '../async/throttle';
import type { AppDatabase } from '../database/app-database';
import { createDraft, type Draft } from './draft';
import type { EditorService } from './editor-service';
import { type DiskConflict, getDocument } from './editor-tab';
import { storeEditor } from './editor-tables';

export interface EditorAutosave {
  /** Starts the pending or failed write now, without a timer. */
  flush: () => void;
  /** Also flushes. */
  stop: () => void;
}

const AUTOSAVE_DELAY_MS = 500;

/** Stores the tabs, and a draft of each unsaved buffer, shortly after each change. */
export function startAutosave(
  editor: EditorService,
  database: AppDatabase,
  projectId: string,
  reportError: (error: unknown) => void,
): EditorAutosave {
  let draftedBuffers = new Map<string, { text: Text; conflict?: DiskConflict }>();
  let isFailing = false;

  const collectChangedDrafts = (): Map<string, Draft> => {
    const previousBuffers = draftedBuffers;
    draftedBuffers = new Map();
    const draftsByTabId = new Map<string, Draft>();
    for (const tab of editor.store.getState().tabs) {
      const document = getDocument(tab);
      if (!tab.isDirty || !document) continue;
      const previous = previousBuffers.get(tab.id);
      if (previous?.text !== document.text || previous.conflict !== tab.conflict)
        draftsByTabId.set(tab.id, createDraft(tab, document));
      draftedBuffers.set(tab.id, { text: document.text, conflict: tab.conflict });
    }
    return draftsByTabId;
  };

  const storeState = async (): Promise<void> => {
    try {
      await storeEditor(database, projectId, {
        ...editor.store.getState(),
        draftsByTabId: collectChangedDrafts(),
      });
      isFailing = false;
    } catch (error) {
      // The next change writes every draft again. A full disk fails each of those writes, and is reported once.
      draftedBuffers.clear();
      if (!isFailing) reportError(error);
      isFailing = true;
    }
  };

  const throttle = createThrottle(() => void storeState(), AUTOSAVE_DELAY_MS);
  const unsubscribe = editor.store.subscribe(({ tabs }) => {
    throttle.schedule();
    // A draft that outlived its save or its discard would come back after a kill.
    const isDraftObsolete = [...draftedBuffers.keys()].some(
      (id) => !tabs.some((tab) => tab.id === id && tab.isDirty),
    );
    if (isDraftObsolete) throttle.flush();
  });

  const flush = (): void => {
    if (isFailing) throttle.schedule();
    throttle.flush();
  };
  const stop = (): void => {
    unsubscribe();
    flush();
  };
  return { flush, stop };
}
