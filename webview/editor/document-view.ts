import { redo, redoDepth, undo, undoDepth } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import {
  type ChangeSet,
  Compartment,
  EditorState,
  type Extension,
  type StateEffect,
} from '@codemirror/state';
import { type Command, EditorView } from '@codemirror/view';
import { clsx } from 'clsx';
import type {
  DocumentContent,
  DocumentUpdate,
  EditorAction,
  EditorAppearance,
  TextPosition,
} from '../../src/protocol/editor';
import { createDocumentState } from './document-state';
import { toOffset, toPosition } from './positions';

const COMMAND_BY_ACTION: Record<EditorAction, Command> = { undo, redo };

/** One CodeMirror view, and the state of each open document with its history and scroll position. */
export class DocumentView {
  private readonly view: EditorView;
  private readonly hiddenDocuments = new Map<
    string,
    { state: EditorState; scrollEffect?: StateEffect<unknown> }
  >();
  private readonly appearanceCompartment = new Compartment();
  private appearance: EditorAppearance | undefined;
  private visiblePath: string | undefined;

  constructor(
    private readonly container: HTMLElement,
    private readonly onUpdate: (update: DocumentUpdate) => void,
  ) {
    this.view = new EditorView({ parent: container });
  }

  setAppearance(appearance: EditorAppearance): void {
    this.appearance = appearance;
    const variables = { ...appearance.colors, fontSize: `${appearance.fontSize}px` };
    for (const [name, value] of Object.entries(variables))
      document.documentElement.style.setProperty(`--${name}`, value);
    this.applyAppearance();
  }

  openDocument(path: string, content: DocumentContent): void {
    const updateListener = EditorView.updateListener.of(({ docChanged, selectionSet, changes }) => {
      if (docChanged || selectionSet) this.reportUpdate(docChanged ? changes : undefined);
    });
    const state = createDocumentState(path, content, [this.appearanceCompartment.of([]), updateListener]);
    this.hiddenDocuments.set(path, { state });
  }

  showDocument(path: string): void {
    const shownDocument = this.hiddenDocuments.get(path);
    if (!shownDocument) return;
    if (this.visiblePath !== undefined) {
      this.hiddenDocuments.set(this.visiblePath, {
        state: this.view.state,
        scrollEffect: this.view.scrollSnapshot(),
      });
    }
    this.hiddenDocuments.delete(path);
    this.visiblePath = path;

    const { state, scrollEffect } = shownDocument;
    this.view.setState(state);
    this.applyAppearance();
    this.view.dispatch({
      effects: scrollEffect ?? EditorView.scrollIntoView(state.selection.main, { y: 'center' }),
    });
    this.reportUpdate();
  }

  closeDocument(path: string): void {
    this.hiddenDocuments.delete(path);
    if (this.visiblePath !== path) return;
    this.visiblePath = undefined;
    this.view.setState(EditorState.create());
    this.applyAppearance();
  }

  revealPosition(position: TextPosition): void {
    const offset = toOffset(this.view.state.doc, position);
    this.view.dispatch({
      selection: { anchor: offset },
      effects: EditorView.scrollIntoView(offset, { y: 'center' }),
    });
    this.view.focus();
  }

  runAction(action: EditorAction): void {
    COMMAND_BY_ACTION[action](this.view);
  }

  private applyAppearance(): void {
    if (!this.appearance) return;
    const { isDark, tabWidth } = this.appearance;
    this.container.className = clsx({ dark: isDark, empty: this.visiblePath === undefined });
    const extension: Extension = [
      EditorView.darkTheme.of(isDark),
      EditorState.tabSize.of(tabWidth),
      indentUnit.of(' '.repeat(tabWidth)),
    ];
    this.view.dispatch({ effects: this.appearanceCompartment.reconfigure(extension) });
    this.view.requestMeasure();
  }

  private reportUpdate(changes?: ChangeSet): void {
    if (this.visiblePath === undefined) return;
    const { state } = this.view;
    this.onUpdate({
      path: this.visiblePath,
      changes: changes?.toJSON(),
      cursor: toPosition(state.doc, state.selection.main.head),
      canUndo: undoDepth(state) > 0,
      canRedo: redoDepth(state) > 0,
    });
  }
}
