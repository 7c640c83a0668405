import { createStore } from 'zustand/vanilla';
import type { DocumentUpdate, TextPosition } from '../../protocol/editor';
import { toVolumePath } from '../../protocol/paths';
import { applyWrite } from '../files/apply-write';
import type { Volume } from '../files/volume';
import { EditorPage } from './editor-page';
import { createTab, type EditorTab, getDocument, type TabContent } from './editor-tab';
import { MAX_VIEWABLE_BYTES, TextDocument } from './text-document';

export interface EditorState {
  tabs: EditorTab[];
  activePath?: string;
}

const WRITER_ID = 'editor';

export function selectActiveTab({ tabs, activePath }: EditorState): EditorTab | undefined {
  return tabs.find((tab) => tab.path === activePath);
}

/** The open files of one project. Paths are relative to the project root. */
export class EditorService {
  readonly store = createStore<EditorState>(() => ({ tabs: [] }));
  readonly page: EditorPage;

  constructor(
    private readonly volume: Volume,
    private readonly createUuid: () => string,
    getPageUrl: () => string,
  ) {
    this.page = new EditorPage(getPageUrl, {
      getActiveTab: () => selectActiveTab(this.store.getState()),
      applyUpdate: (update) => this.applyUpdate(update),
    });
  }

  getDirtyPaths(): string[] {
    return this.store.getState().tabs.flatMap((tab) => (tab.isDirty ? [tab.path] : []));
  }

  async restoreTabs(tabs: EditorTab[]): Promise<void> {
    this.store.setState({ tabs });
    if (tabs[0]) await this.openFile(tabs[0].path);
  }

  /** Never rejects: a file that cannot be read gets a tab that says why. */
  async openFile(path: string, position?: TextPosition): Promise<void> {
    const tab = this.findTab(path) ?? createTab(this.createUuid(), path);
    this.store.setState(({ tabs }) => ({
      tabs: tabs.includes(tab) ? tabs : [...tabs, tab],
      activePath: path,
    }));

    if (tab.content.status === 'unloaded' || tab.content.status === 'failed') {
      this.updateTab(tab.id, { content: { status: 'loading' } });
      this.updateTab(tab.id, { content: await this.readContent(path) });
    }
    if (this.store.getState().activePath === path) this.page.showActiveTab(position);
  }

  /** Discards the tab's unsaved changes. */
  async closeTab(path: string): Promise<void> {
    const { tabs, activePath } = this.store.getState();
    const remainingTabs = tabs.filter((tab) => tab.path !== path);
    this.store.setState({ tabs: remainingTabs, activePath: activePath === path ? undefined : activePath });
    this.page.closeDocument(path);

    const neighborTab = remainingTabs[tabs.findIndex((tab) => tab.path === path)] ?? remainingTabs.at(-1);
    if (activePath === path && neighborTab) await this.openFile(neighborTab.path);
  }

  /** Rejects with `WriteFailedError`, and the tab then stays dirty. */
  async saveFile(path: string): Promise<void> {
    const tab = this.findTab(path);
    const document = getDocument(tab);
    if (!tab || !document?.isDirty) return;

    await document.save((data) =>
      applyWrite(this.volume, { type: 'replaceFile', path: toVolumePath(path), data }, WRITER_ID),
    );
    this.updateTab(tab.id, { isDirty: document.isDirty });
  }

  private async readContent(path: string): Promise<TabContent> {
    try {
      const data = await this.volume.readFile(toVolumePath(path), MAX_VIEWABLE_BYTES);
      return { status: 'loaded', document: TextDocument.decode(data) };
    } catch (error) {
      return { status: 'failed', error };
    }
  }

  private applyUpdate({ path, changes, cursor, canUndo, canRedo }: DocumentUpdate): void {
    const tab = this.findTab(path);
    const document = getDocument(tab);
    if (!tab || !document) return;
    if (changes) document.applyChanges(changes);
    this.updateTab(tab.id, { cursor, canUndo, canRedo, isDirty: changes ? document.isDirty : tab.isDirty });
  }

  private findTab(path: string): EditorTab | undefined {
    return this.store.getState().tabs.find((tab) => tab.path === path);
  }

  private updateTab(tabId: string, changes: Partial<EditorTab>): void {
    this.store.setState(({ tabs }) => ({
      tabs: tabs.map((tab) => (tab.id === tabId ? { ...tab, ...changes } : tab)),
    }));
  }
}
