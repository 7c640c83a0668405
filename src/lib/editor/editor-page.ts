import { createStore } from 'zustand/vanilla';
import type {
  DocumentUpdate,
  EditorAction,
  EditorAppearance,
  EditorCommand,
  EditorMessage,
  TextPosition,
} from '../../protocol/editor';
import { PageConnection } from '../pages/page-connection';
import { type EditorTab, getDocument } from './editor-tab';

export interface EditorPageSource {
  getActiveTab(): EditorTab | undefined;
  applyUpdate(update: DocumentUpdate): void;
}

/** Keeps the editor's WebView showing the active tab, also after the page has been replaced. */
export class EditorPage {
  readonly store = createStore(() => ({ isReady: false }));
  readonly connection: PageConnection<EditorMessage, EditorCommand>;
  private readonly pathsInPage = new Set<string>();
  private appearance: EditorAppearance | undefined;
  private pendingPosition: TextPosition | undefined;

  constructor(
    getUrl: () => string,
    private readonly source: EditorPageSource,
  ) {
    this.connection = new PageConnection(getUrl, {
      onMessage: (message) =>
        message.type === 'ready' ? this.initializePage() : source.applyUpdate(message.update),
      onTerminate: () => this.store.setState({ isReady: false }),
    });
  }

  setAppearance(appearance: EditorAppearance): void {
    this.appearance = appearance;
    this.sendCommand({ type: 'setAppearance', appearance });
  }

  /** Moves the caret to `position` and focuses the editor, when it is given. */
  showActiveTab(position?: TextPosition): void {
    this.pendingPosition = position;
    const tab = this.source.getActiveTab();
    const document = getDocument(tab);
    if (!tab || !document || !this.store.getState().isReady) return;

    const { path, cursor } = tab;
    if (!this.pathsInPage.has(path)) {
      const { lineSeparator, isReadOnly } = document;
      const content = { text: document.getContent(), lineSeparator, isReadOnly, cursor };
      this.sendCommand({ type: 'openDocument', path, content });
      this.pathsInPage.add(path);
    }
    this.sendCommand({ type: 'showDocument', path });
    if (position) this.sendCommand({ type: 'revealPosition', position });
    this.pendingPosition = undefined;
  }

  closeDocument(path: string): void {
    if (this.pathsInPage.delete(path)) this.sendCommand({ type: 'closeDocument', path });
  }

  runAction(action: EditorAction): void {
    this.sendCommand({ type: 'runAction', action });
  }

  private initializePage(): void {
    this.pathsInPage.clear();
    this.store.setState({ isReady: true });
    if (this.appearance) this.setAppearance(this.appearance);
    this.showActiveTab(this.pendingPosition);
  }

  private sendCommand(command: EditorCommand): void {
    if (this.store.getState().isReady) this.connection.sendCommand(command);
  }
}
