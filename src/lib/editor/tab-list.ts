import { ChangeSet, type Text } from '@codemirror/state';
import { createStore } from 'zustand/vanilla';
import type { DocumentUpdate } from '../../protocol/editor';
import { getPathAfterRename, isWithin } from '../../protocol/paths';
import { type ActiveDocument, EditorPage } from './editor-page';
import { type EditorTab, getDocument } from './editor-tab';
import { diffTexts } from './line-diff';
import type { TabContent } from './tab-content';
import { createText } from './text-file';

export interface EditorState {
  tabs: EditorTab[];
  activePath?: string;
  /** The files that have been active, open or not, latest first. */
  recentPaths: string[];
}

export interface BufferChange {
  path: string;
  changes: ChangeSet;
  previousText: Text;
  text: Text;
}

export interface BufferObserver {
  /** Typing, a reload or a workspace edit has changed a buffer. */
  onChange?(change: BufferChange): void;
  onSave?(path: string): void;
  /** A file or a directory of the project, open or not, has been renamed by anyone. */
  onRename?(previousPath: string, path: string): void;
  /** The buffer is gone, with any unsaved changes. */
  onClose?(path: string): void;
}

export function selectActiveTab({ tabs, activePath }: EditorState): EditorTab | undefined {
  return tabs.find((tab) => tab.path === activePath);
}

/** The tabs and their buffers, kept in step with the page. It does no I/O. */
export class TabList {
  readonly store = createStore<EditorState>(() => ({ tabs: [], recentPaths: [] }));
  readonly observers = new Set<BufferObserver>();
  readonly page: EditorPage;

  constructor(getPageUrl: () => string) {
    this.page = new EditorPage(getPageUrl, {
      getActiveDocument: () => this.getActiveDocument(),
      applyUpdate: (update) => this.applyUpdate(update),
    });
  }

  get tabs(): EditorTab[] {
    return this.store.getState().tabs;
  }

  findByPath(path: string): EditorTab | undefined {
    return this.tabs.find((tab) => tab.path === path);
  }

  findById(id: string): EditorTab | undefined {
    return this.tabs.find((tab) => tab.id === id);
  }

  /** Also derives `isDirty` from the buffer. */
  updateTab(id: string, changes: Partial<EditorTab> = {}): void {
    const applyChanges = (tab: EditorTab): EditorTab => {
      const changedTab = { ...tab, ...changes };
      const isDirty = changedTab.conflict !== undefined || (getDocument(changedTab)?.isDirty ?? false);
      return { ...changedTab, isDirty };
    };
    this.store.setState({ tabs: this.tabs.map((tab) => (tab.id === id ? applyChanges(tab) : tab)) });
  }

  /** Drops the tab's buffer and its undo history. */
  replaceContent(tab: EditorTab, content: TabContent): void {
    this.updateTab(tab.id, { content, conflict: undefined, canUndo: false, canRedo: false });
    this.releaseBuffer(tab);
    if (this.store.getState().activePath === tab.path) this.page.showActiveDocument();
  }

  /** Changes the buffer as one step of its undo history. */
  replaceText(tab: EditorTab, text: Text): void {
    const document = getDocument(tab);
    if (document && !document.text.eq(text)) {
      const changes = diffTexts(document.text, text);
      this.page.changeDocument(tab.id, changes);
      this.changeBuffer(tab, changes, text);
    }
    this.updateTab(tab.id);
  }

  removeTab(tab: EditorTab): void {
    this.store.setState(({ tabs, activePath }) => ({
      tabs: tabs.filter(({ id }) => id !== tab.id),
      activePath: activePath === tab.path ? undefined : activePath,
    }));
    this.releaseBuffer(tab);
  }

  /** Tabs follow their files, unless the new path has a tab already. */
  followRename(previousPath: string, newPath: string): void {
    const mapPath = (path: string): string => getPathAfterRename(path, previousPath, newPath);
    const { recentPaths } = this.store.getState();
    if (recentPaths.some((path) => isWithin(path, previousPath)))
      this.store.setState({ recentPaths: [...new Set(recentPaths.map(mapPath))] });

    for (const tab of this.tabs) {
      const path = mapPath(tab.path);
      if (this.findByPath(path)) continue;
      this.store.setState(({ tabs, activePath }) => ({
        tabs: tabs.map((other) => (other.id === tab.id ? { ...other, path } : other)),
        activePath: activePath === tab.path ? path : activePath,
      }));
      this.page.renameDocument(tab.id, path);
    }
    for (const observer of this.observers) observer.onRename?.(previousPath, newPath);
  }

  private getActiveDocument(): ActiveDocument | undefined {
    const tab = selectActiveTab(this.store.getState());
    const document = getDocument(tab);
    if (!tab || !document) return undefined;
    const { id, path, cursor } = tab;
    return { id, path, cursor, text: document.text, isReadOnly: document.isReadOnly };
  }

  private applyUpdate({ id, changes, divergedText, cursor, canUndo, canRedo }: DocumentUpdate): void {
    const tab = this.findById(id);
    const document = getDocument(tab);
    if (!tab || !document) return;

    if (changes) this.changeBuffer(tab, ChangeSet.fromJSON(changes));
    if (divergedText !== undefined) {
      // The user typed while the file was being reloaded. Their text wins, and the file's version becomes a question.
      this.changeBuffer(tab, diffTexts(document.text, createText(divergedText)));
      this.updateTab(id, { conflict: 'changed' });
    }
    this.updateTab(id, { cursor, canUndo, canRedo });
  }

  /** `knownText` is the result of `changes`. Sharing it with the saved file keeps their comparison cheap. */
  private changeBuffer(tab: EditorTab, changes: ChangeSet, knownText?: Text): void {
    const document = getDocument(tab);
    if (!document) return;
    const previousText = document.text;
    document.text = knownText ?? changes.apply(previousText);
    for (const observer of this.observers)
      observer.onChange?.({ path: tab.path, changes, previousText, text: document.text });
  }

  private releaseBuffer(tab: EditorTab): void {
    if (!getDocument(tab)) return;
    this.page.closeDocument(tab.id);
    for (const observer of this.observers) observer.onClose?.(tab.path);
  }
}
