import type { ChangeSet, Text } from '@codemirror/state';
import { createStore } from 'zustand/vanilla';
import type {
  DocumentContent,
  DocumentUpdate,
  EditorAction,
  EditorAppearance,
  EditorCommand,
  EditorMessage,
  Revision,
  TextPosition,
} from '../../protocol/editor';
import type { FeatureCommand, FeatureMessage, FeatureName } from '../../protocol/editor-features';
import { PageConnection } from '../pages/page-connection';

export type ActiveDocument = Omit<DocumentContent, 'text'> & { id: string; text: Text };

export interface EditorPageSource {
  getActiveDocument(): ActiveDocument | undefined;
  applyUpdate(update: DocumentUpdate): void;
}

export interface FeatureObserver<Message> {
  onMessage?(message: Message): void;
  /** The page has loaded, or has been replaced, and holds no state. Commands sent before this were dropped. */
  onPageLoad?(): void;
  /** The page now has a document at `path`: it was first shown there, or was renamed to `path`. */
  onDocumentOpen?(path: string): void;
}

export interface RevealRequest {
  position: TextPosition;
  /** Focus brings up the keyboard. */
  shouldFocus: boolean;
}

/** Keeps the editor's WebView showing the active document, also after the page has been replaced. */
export class EditorPage {
  readonly store = createStore(() => ({ isReady: false }));
  readonly connection: PageConnection<EditorMessage, EditorCommand>;
  /** Has an entry for each document that the page holds. */
  private readonly revisionsById = new Map<string, Revision>();
  private readonly featureObservers = new Map<FeatureName, FeatureObserver<unknown>>();
  private appearance: EditorAppearance | undefined;
  private pendingReveal: RevealRequest | undefined;

  constructor(
    getUrl: () => string,
    private readonly source: EditorPageSource,
  ) {
    this.connection = new PageConnection(getUrl, {
      onMessage: (message) => this.handleMessage(message),
      onTerminate: () => this.store.setState({ isReady: false }),
    });
  }

  /** Joins a feature to its module in the page, in place of any earlier observer. Returns its way to send commands. */
  connectFeature<Name extends FeatureName>(
    name: Name,
    observer: FeatureObserver<FeatureMessage<Name>>,
  ): (command: FeatureCommand<Name>) => void {
    this.featureObservers.set(name, observer);
    return (command) => this.sendCommand({ type: 'feature', name, command });
  }

  setAppearance(appearance: EditorAppearance): void {
    this.appearance = appearance;
    this.sendCommand({ type: 'setAppearance', appearance });
  }

  showActiveDocument(reveal?: RevealRequest): void {
    this.pendingReveal = reveal;
    const activeDocument = this.source.getActiveDocument();
    // The page keeps its previous document under the app's cover, where it must not take keystrokes.
    if (!activeDocument) return this.runAction('blur');
    if (!this.store.getState().isReady) return;

    const { id, text, ...content } = activeDocument;
    const isNew = !this.revisionsById.has(id);
    if (isNew) {
      this.revisionsById.set(id, { appChangeCount: 0, pageChangeCount: 0 });
      this.sendCommand({ type: 'openDocument', id, content: { ...content, text: text.toString() } });
    }
    this.sendCommand({ type: 'showDocument', id });
    if (isNew) this.announceDocument(content.path);
    if (reveal) this.sendCommand({ type: 'revealPosition', ...reveal });
    this.pendingReveal = undefined;
  }

  /** Sends a change that the app has made to its own copy of the text. */
  changeDocument(id: string, changes: ChangeSet): void {
    const revision = this.revisionsById.get(id);
    if (!revision) return;
    revision.appChangeCount++;
    this.sendCommand({ type: 'changeDocument', id, changes: changes.toJSON(), revision });
  }

  renameDocument(id: string, path: string): void {
    if (!this.revisionsById.has(id)) return;
    this.sendCommand({ type: 'renameDocument', id, path });
    this.announceDocument(path);
  }

  closeDocument(id: string): void {
    if (this.revisionsById.delete(id)) this.sendCommand({ type: 'closeDocument', id });
  }

  runAction(action: EditorAction): void {
    this.sendCommand({ type: 'runAction', action });
  }

  private handleMessage(message: EditorMessage): void {
    switch (message.type) {
      case 'ready':
        return this.initializePage();
      case 'update':
        return this.receiveUpdate(message.update);
      case 'feature':
        return this.featureObservers.get(message.name)?.onMessage?.(message.message);
    }
  }

  private initializePage(): void {
    this.revisionsById.clear();
    this.store.setState({ isReady: true });
    if (this.appearance) this.setAppearance(this.appearance);
    for (const observer of this.featureObservers.values()) observer.onPageLoad?.();
    this.showActiveDocument(this.pendingReveal);
  }

  private receiveUpdate(update: DocumentUpdate): void {
    // An edit that crossed a change of the app is skipped. The page rejects that change and then sends its whole text.
    if (update.revision.appChangeCount !== this.revisionsById.get(update.id)?.appChangeCount) return;
    this.revisionsById.set(update.id, update.revision);
    this.source.applyUpdate(update);
  }

  private announceDocument(path: string): void {
    for (const observer of this.featureObservers.values()) observer.onDocumentOpen?.(path);
  }

  private sendCommand(command: EditorCommand): void {
    if (this.store.getState().isReady) this.connection.sendCommand(command);
  }
}
