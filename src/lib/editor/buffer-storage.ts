import { getParentPath, isWithin, toProjectPath, toVolumePath } from '../../protocol/paths';
import { TaskQueue } from '../async/task-queue';
import { createThrottle } from '../async/throttle';
import type { ChangeRecord } from '../files/change-log';
import { WriteFailedError } from '../files/errors';
import type { Volume } from '../files/volume';
import { applyDraft, type Draft } from './draft';
import { type EditorTab, getDocument } from './editor-tab';
import { EditRefusedError } from './errors';
import { readTabContent, type TabContent } from './tab-content';
import type { TabList } from './tab-list';
import type { Encoding } from './text-encoding';
import { encodeTextFile, type TextFile } from './text-file';

export const EDITOR_WRITER_ID = 'editor';
/** A script may append to an open log file thousands of times a second. */
const RELOAD_DELAY_MS = 200;

/** Moves text between the buffers and their files, one operation at a time. Only `saveTab` can reject. */
export class BufferStorage {
  private readonly queue = new TaskQueue();
  private readonly staleTabIds = new Set<string>();

  constructor(
    private readonly volume: Volume,
    private readonly tabList: TabList,
  ) {}

  /** Follows what others do to the open files. Returns a function that stops it. */
  watchVolume(): () => void {
    const reloadThrottle = createThrottle(() => void this.refreshStaleTabs(), RELOAD_DELAY_MS);
    return this.volume.subscribe((records) => {
      for (const record of records) this.handleChange(record);
      if (this.staleTabIds.size > 0) reloadThrottle.schedule();
    });
  }

  /** Of the files that others have changed, a clean buffer reloads and a dirty one gets a conflict. */
  refreshStaleTabs(): Promise<void> {
    return this.queue.enqueue(async () => {
      for (const id of [...this.staleTabIds]) await this.refreshTab(id);
    });
  }

  /** Does nothing when the tab has a buffer. */
  loadTab(id: string): Promise<void> {
    return this.queue.enqueue(async () => {
      if (getDocument(this.tabList.findById(id))) return;
      await this.readTab(id, (tab, content) => this.tabList.replaceContent(tab, content));
    });
  }

  restoreDraft(id: string, draft: Draft): Promise<void> {
    return this.queue.enqueue(() =>
      this.readTab(id, (tab, content) =>
        this.tabList.updateTab(id, applyDraft(draft, content, tab.chosenEncoding)),
      ),
    );
  }

  /** Discards the tab's unsaved changes. */
  revertTab(id: string): Promise<void> {
    return this.queue.enqueue(() => this.readTab(id, (tab, content) => this.adoptContent(tab, content)));
  }

  saveTab(id: string, newEncoding?: Encoding): Promise<void> {
    return this.queue.enqueue(async () => {
      const tab = await this.refreshBeforeSave(id);
      const document = getDocument(tab);
      if (!tab?.isDirty || !document) return;

      const file = { ...document.toFile(), encoding: newEncoding ?? document.savedFile.encoding };
      await this.writeFile(toVolumePath(tab.path), file);
      // A rename or an edit during the write leaves the buffer dirty.
      if (this.tabList.findById(id)?.path !== tab.path) return;
      document.savedFile = file;
      this.tabList.updateTab(id, { conflict: undefined, chosenEncoding: newEncoding ?? tab.chosenEncoding });
      for (const observer of this.tabList.observers) observer.onSave?.(tab.path);
    });
  }

  /** Rejects when the file has a conflict that the user has not been asked about. */
  private async refreshBeforeSave(id: string): Promise<EditorTab | undefined> {
    const knownTab = this.tabList.findById(id);
    if (!knownTab) return undefined;
    // The volume answers in order, so every earlier write has been reported when this resolves.
    await this.volume.getStatus(toVolumePath(knownTab.path));
    await this.refreshTab(id);
    const tab = this.tabList.findById(id);
    if (tab?.conflict === 'changed' && knownTab.conflict !== 'changed')
      throw new EditRefusedError('staleText', tab.path);
    return tab;
  }

  private async refreshTab(id: string): Promise<void> {
    if (this.staleTabIds.delete(id))
      await this.readTab(id, (tab, content) => this.mergeContent(tab, content));
  }

  private async writeFile(path: string, file: TextFile): Promise<void> {
    try {
      const data = encodeTextFile(file);
      await this.volume.applyOperation(
        { type: 'createDirectory', path: getParentPath(path) },
        EDITOR_WRITER_ID,
      );
      await this.volume.applyOperation({ type: 'replaceFile', path, data }, EDITOR_WRITER_ID);
    } catch (error) {
      throw new WriteFailedError(path, error);
    }
  }

  private handleChange(record: ChangeRecord): void {
    const path = toProjectPath(record.path);
    if (path === undefined || record.writerId === EDITOR_WRITER_ID) return;

    const previousPath = record.previousPath && toProjectPath(record.previousPath);
    if (previousPath) this.tabList.followRename(previousPath, path);
    for (const tab of this.tabList.tabs) if (isWithin(tab.path, path)) this.staleTabIds.add(tab.id);
  }

  /** Passes the tab as it is after the read, during which the user may have typed in it or closed it. */
  private async readTab(
    id: string,
    applyContent: (tab: EditorTab, content: TabContent) => void,
  ): Promise<void> {
    const { path, chosenEncoding } = this.tabList.findById(id) ?? {};
    if (path === undefined) return;
    const content = await readTabContent(this.volume, path, chosenEncoding);
    const tab = this.tabList.findById(id);
    if (tab?.path === path) applyContent(tab, content);
    else await this.readTab(id, applyContent);
  }

  private mergeContent(tab: EditorTab, content: TabContent): void {
    const document = getDocument(tab);
    const storedFile = getDocument({ content })?.savedFile;
    if (!document || !tab.isDirty || storedFile?.text.eq(document.text)) {
      this.adoptContent(tab, content);
    } else if (storedFile?.text.eq(document.savedFile.text) && tab.conflict !== 'changed') {
      document.savedFile = storedFile;
      this.tabList.updateTab(tab.id, { conflict: undefined });
    } else {
      document.savedFile = storedFile ?? document.savedFile;
      this.tabList.updateTab(tab.id, { conflict: content.status === 'missing' ? 'deleted' : 'changed' });
    }
  }

  private adoptContent(tab: EditorTab, content: TabContent): void {
    const document = getDocument(tab);
    const storedDocument = getDocument({ content });
    if (!document || storedDocument?.isReadOnly !== document.isReadOnly) {
      this.tabList.replaceContent(tab, content);
      return;
    }
    document.savedFile = storedDocument.savedFile;
    this.tabList.replaceText(tab, storedDocument.text);
    this.tabList.updateTab(tab.id, { conflict: undefined });
  }
}
