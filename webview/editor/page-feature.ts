import type { EditorState, Extension, TransactionSpec } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';

/** The page's documents, as a feature sees them. Paths are relative to the project root. */
export interface PageDocuments {
  /** The one view. It shows one document at a time, and its view plugins are created anew on each switch. */
  readonly view: EditorView;
  getVisiblePath(): string | undefined;
  getState(path: string): EditorState | undefined;
  /** Applies a transaction to a document, visible or not. Does nothing when the page has no document at `path`. */
  dispatchTo(path: string, transaction: TransactionSpec): void;
}

/** What a feature's module is created with. */
export interface FeatureContext<Message> {
  documents: PageDocuments;
  sendMessage: (message: Message) => void;
}

/** A feature's module in the page. Stand-alone inputs load the page too, so it starts nothing costly until used. */
export interface PageFeature<Command> {
  /** Called when a document is opened, and again when it is renamed. */
  createExtension?(path: string): Extension;
  /** Called when a document is closed, and with its previous path when it is renamed. */
  onDocumentClose?(path: string): void;
  handleCommand?(command: Command): void;
}
