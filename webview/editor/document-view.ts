import { isolateHistory, redoDepth, undoDepth } from '@codemirror/commands';
import {
  Annotation,
  ChangeSet,
  Compartment,
  EditorState,
  type Extension,
  type StateEffect,
  type Transaction,
  type TransactionSpec,
} from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { clsx } from 'clsx';
import type {
  DocumentContent,
  DocumentUpdate,
  EditorAppearance,
  Revision,
  SerializedChanges,
  TextPosition,
} from '../../src/protocol/editor';
import { createAppearanceExtension, createDocumentState } from './document-state';
import type { PageDocuments, PageFeature } from './page-feature';
import { toOffset, toPosition } from './positions';
import { getLanguageExtension } from './syntax/languages';

interface PageDocument {
  id: string;
  path: string;
  state: EditorState;
  revision: Revision;
  /** Where the document was scrolled to when another one took its place. */
  scrollEffect?: StateEffect<unknown>;
}

/** Marks a change that the app has made to its own copy already. */
const appChange = Annotation.define<true>();

/** One CodeMirror view, and the state of each open document with its history and scroll position. */
export class DocumentView implements PageDocuments {
  readonly view: EditorView;
  private readonly documentsById = new Map<string, PageDocument>();
  private readonly appearanceCompartment = new Compartment();
  private readonly pathCompartment = new Compartment();
  private appearance: EditorAppearance | undefined;
  private visibleDocument: PageDocument | undefined;

  constructor(
    private readonly container: HTMLElement,
    private readonly features: ReadonlyMap<string, PageFeature<unknown>>,
    private readonly onUpdate: (update: DocumentUpdate) => void,
  ) {
    this.view = new EditorView({
      parent: container,
      dispatchTransactions: (transactions, view) => {
        // The app hears of a change first, so that it has the text before any message that a feature sends about it.
        for (const transaction of transactions)
          if (this.visibleDocument) this.recordTransaction(this.visibleDocument, transaction);
        view.update(transactions);
      },
    });
  }

  getVisiblePath(): string | undefined {
    return this.visibleDocument?.path;
  }

  getState(path: string): EditorState | undefined {
    return this.findByPath(path)?.state;
  }

  dispatchTo(path: string, transaction: TransactionSpec): void {
    const pageDocument = this.findByPath(path);
    if (pageDocument) this.applyTransaction(pageDocument, transaction);
  }

  setAppearance(appearance: EditorAppearance): void {
    this.appearance = appearance;
    const variables = { ...appearance.colors, fontSize: `${appearance.fontSize}px` };
    for (const [name, value] of Object.entries(variables))
      document.documentElement.style.setProperty(`--${name}`, value);
    this.applyAppearance();
  }

  openDocument(id: string, content: DocumentContent): void {
    const { path, input } = content;
    const state = createDocumentState(content, [
      this.appearanceCompartment.of([]),
      input ? getLanguageExtension(path) : this.pathCompartment.of(this.createPathExtension(path)),
    ]);
    this.documentsById.set(id, { id, path, state, revision: { appChangeCount: 0, pageChangeCount: 0 } });
  }

  showDocument(id: string): void {
    const pageDocument = this.documentsById.get(id);
    if (!pageDocument || pageDocument === this.visibleDocument) return;
    if (this.visibleDocument) this.visibleDocument.scrollEffect = this.view.scrollSnapshot();
    this.visibleDocument = pageDocument;

    const { state, scrollEffect } = pageDocument;
    this.view.setState(state);
    this.applyAppearance();
    this.view.dispatch({
      effects: scrollEffect ?? EditorView.scrollIntoView(state.selection.main, { y: 'center' }),
    });
    this.reportUpdate(pageDocument);
  }

  renameDocument(id: string, path: string): void {
    const pageDocument = this.documentsById.get(id);
    if (!pageDocument) return;
    for (const feature of this.features.values()) feature.onDocumentClose?.(pageDocument.path);
    pageDocument.path = path;
    const effects = this.pathCompartment.reconfigure(this.createPathExtension(path));
    this.applyTransaction(pageDocument, { effects });
  }

  /** Rejects a change that the app made before it knew of the user's latest edit, and sends it the whole text. */
  changeDocument(id: string, changes: SerializedChanges, revision: Revision): void {
    const pageDocument = this.documentsById.get(id);
    if (!pageDocument) return;
    pageDocument.revision.appChangeCount = revision.appChangeCount;
    if (revision.pageChangeCount === pageDocument.revision.pageChangeCount) {
      const annotations = [appChange.of(true), isolateHistory.of('full')];
      this.applyTransaction(pageDocument, {
        changes: ChangeSet.fromJSON(changes),
        annotations,
        filter: false,
      });
    } else {
      this.reportUpdate(pageDocument, { divergedText: pageDocument.state.doc.toString() });
    }
  }

  closeDocument(id: string): void {
    const pageDocument = this.documentsById.get(id);
    if (!pageDocument) return;
    this.documentsById.delete(id);
    if (pageDocument === this.visibleDocument) {
      this.visibleDocument = undefined;
      this.view.setState(EditorState.create());
      this.applyAppearance();
    }
    for (const feature of this.features.values()) feature.onDocumentClose?.(pageDocument.path);
  }

  revealPosition(position: TextPosition, shouldFocus: boolean): void {
    const offset = toOffset(this.view.state.doc, position);
    this.view.dispatch({
      selection: { anchor: offset },
      effects: EditorView.scrollIntoView(offset, { y: 'center' }),
    });
    if (shouldFocus) this.view.focus();
  }

  private findByPath(path: string): PageDocument | undefined {
    return [...this.documentsById.values()].find((pageDocument) => pageDocument.path === path);
  }

  private createPathExtension(path: string): Extension {
    return [
      [...this.features.values()].map((feature) => feature.createExtension?.(path) ?? []),
      getLanguageExtension(path),
      EditorView.contentAttributes.of({ 'aria-label': path }),
    ];
  }

  private applyAppearance(): void {
    if (!this.appearance) return;
    this.container.className = clsx({ dark: this.appearance.isDark, empty: !this.visibleDocument });
    const extension = createAppearanceExtension(this.appearance, this.view.state.doc);
    this.view.dispatch({ effects: this.appearanceCompartment.reconfigure(extension) });
    this.view.requestMeasure();
  }

  private applyTransaction(pageDocument: PageDocument, spec: TransactionSpec): void {
    if (pageDocument === this.visibleDocument) return this.view.dispatch(spec);
    const transaction = pageDocument.state.update(spec);
    pageDocument.scrollEffect = pageDocument.scrollEffect?.map(transaction.changes);
    this.recordTransaction(pageDocument, transaction);
  }

  private recordTransaction(pageDocument: PageDocument, transaction: Transaction): void {
    pageDocument.state = transaction.state;
    if (transaction.docChanged && !transaction.annotation(appChange)) {
      pageDocument.revision.pageChangeCount++;
      this.reportUpdate(pageDocument, { changes: transaction.changes.toJSON() });
    } else if (transaction.docChanged || transaction.selection) {
      this.reportUpdate(pageDocument);
    }
  }

  private reportUpdate(
    { id, state, revision }: PageDocument,
    textUpdate: Pick<DocumentUpdate, 'changes' | 'divergedText'> = {},
  ): void {
    this.onUpdate({
      id,
      revision,
      ...textUpdate,
      cursor: toPosition(state.doc, state.selection.main.head),
      canUndo: undoDepth(state) > 0,
      canRedo: redoDepth(state) > 0,
    });
  }
}
