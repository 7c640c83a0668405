import type { Text } from '@codemirror/state';
import type { StoreApi } from 'zustand/vanilla';
import type { TextPosition } from '../../protocol/editor';
import type { Volume } from '../files/volume';
import { BufferStorage } from './buffer-storage';
import type { EditorPage } from './editor-page';
import { EditorPanels } from './editor-panels';
import { createTab, type EditorTab, getDocument } from './editor-tab';
import type { StoredEditor } from './editor-tables';
import { FindInFile } from './find-in-file';
import { type BufferObserver, type EditorState, TabList } from './tab-list';
import type { Encoding } from './text-encoding';

export { selectActiveTab } from './tab-list';

const MAX_RECENT_FILE_COUNT = 20;

/** The open files of one project. Paths are relative to the project root. */
export class EditorService {
  readonly store: StoreApi<EditorState>;
  readonly page: EditorPage;
  readonly find: FindInFile;
  readonly panels = new EditorPanels();
  private readonly tabList: TabList;
  private readonly storage: BufferStorage;

  constructor(
    volume: Volume,
    private readonly createUuid: () => string,
    getPageUrl: () => string,
  ) {
    this.tabList = new TabList(getPageUrl);
    this.storage = new BufferStorage(volume, this.tabList);
    this.store = this.tabList.store;
    this.page = this.tabList.page;
    this.find = new FindInFile(this.page);
  }

  /** Returns a function that ends the subscription. */
  subscribeToBuffers(observer: BufferObserver): () => void {
    this.tabList.observers.add(observer);
    return () => this.tabList.observers.delete(observer);
  }

  /** Keeps the tabs current while others change their files. Returns a function that stops it. */
  watchVolume(): () => void {
    return this.storage.watchVolume();
  }

  /** Resolves when the tabs reflect every change that has been made to their files so far. */
  refreshTabs(): Promise<void> {
    return this.storage.refreshStaleTabs();
  }

  findTab(path: string): EditorTab | undefined {
    return this.tabList.findByPath(path);
  }

  /** Returns the current text with "\n" line breaks, or undefined when `path` has no buffer. */
  getBufferText(path: string): string | undefined {
    return getDocument(this.findTab(path))?.text.toString();
  }

  getDirtyPaths(): string[] {
    return this.tabList.tabs.flatMap((tab) => (tab.isDirty ? [tab.path] : []));
  }

  async restoreTabs({ tabs, recentPaths, draftsByTabId }: StoredEditor): Promise<void> {
    this.store.setState({ tabs, recentPaths });
    for (const [tabId, draft] of draftsByTabId) await this.storage.restoreDraft(tabId, draft);
    const activePath = recentPaths.find((path) => this.findTab(path)) ?? tabs[0]?.path;
    if (activePath !== undefined) await this.openFile(activePath);
  }

  /**
   * With `position`, it moves the caret there and, unless `shouldFocus` is false, brings up the keyboard.
   * Never rejects: a file that cannot be read gets a tab that says why.
   */
  async openFile(path: string, position?: TextPosition, { shouldFocus = true } = {}): Promise<void> {
    const tab = this.findTab(path) ?? createTab(this.createUuid(), path);
    this.store.setState(({ tabs, recentPaths }) => ({
      tabs: tabs.includes(tab) ? tabs : [...tabs, tab],
      activePath: path,
      recentPaths: [...new Set([path, ...recentPaths])].slice(0, MAX_RECENT_FILE_COUNT),
    }));

    if (!getDocument(tab)) await this.storage.loadTab(tab.id);
    if (this.store.getState().activePath === path)
      this.page.showActiveDocument(position && { position, shouldFocus });
  }

  /** Discards the tab's unsaved changes. */
  async closeTab(path: string): Promise<void> {
    const { tabs, activePath } = this.store.getState();
    const tab = this.findTab(path);
    if (!tab) return;
    this.tabList.removeTab(tab);

    const neighborTab = tabs[tabs.indexOf(tab) + 1] ?? tabs[tabs.indexOf(tab) - 1];
    if (activePath === path && neighborTab) await this.openFile(neighborTab.path);
  }

  /** Overwrites the file, also in a known conflict. After a new conflict or a failed write, rejects and stays dirty. */
  async saveFile(path: string, newEncoding?: Encoding): Promise<void> {
    const tab = this.findTab(path);
    if (tab) await this.storage.saveTab(tab.id, newEncoding);
  }

  /** Reads the file again, in `chosenEncoding` when it is given, and discards the tab's unsaved changes. */
  async revertFile(path: string, chosenEncoding?: Encoding): Promise<void> {
    const tab = this.findTab(path);
    if (!tab) return;
    if (chosenEncoding) this.tabList.updateTab(tab.id, { chosenEncoding });
    await this.storage.revertTab(tab.id);
  }

  /** Settles a conflict for the buffer: its next save overwrites the file without a question. */
  keepBuffer(path: string): void {
    const tab = this.findTab(path);
    if (tab) this.tabList.updateTab(tab.id, { conflict: undefined });
  }

  /** Changes a buffer without saving it. */
  replaceBufferText(path: string, text: Text): void {
    const tab = this.findTab(path);
    if (tab) this.tabList.replaceText(tab, text);
  }
}
