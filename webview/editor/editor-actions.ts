import {
  copyLineDown,
  deleteLine,
  indentLess,
  indentMore,
  insertNewlineAndIndent,
  moveLineDown,
  moveLineUp,
  redo,
  toggleComment,
  undo,
} from '@codemirror/commands';
import { foldAll, forceParsing, indentUnit, unfoldAll } from '@codemirror/language';
import type { EditorView } from '@codemirror/view';
import type { EditorAction } from '../../src/protocol/editor';

const PARSE_TIMEOUT_MS = 500;

const COMMAND_BY_ACTION: Record<EditorAction, (view: EditorView) => unknown> = {
  undo,
  redo,
  toggleComment,
  duplicateLine: copyLineDown,
  deleteLine,
  moveLineUp,
  moveLineDown,
  indent: indentMore,
  outdent: indentLess,
  toggleAllFolds: (view) => unfoldAll(view) || foldAll(view),
  focus: (view) => view.focus(),
  blur: (view) => view.contentDOM.blur(),
};

export function runAction(view: EditorView, action: EditorAction): void {
  COMMAND_BY_ACTION[action](view);
}

/** CodeMirror indents only what it has parsed, and on a slow device its parser lags behind the typing. */
export function insertIndentedLine(view: EditorView): boolean {
  forceParsing(view, view.state.selection.main.head, PARSE_TIMEOUT_MS);
  return insertNewlineAndIndent(view);
}

/** Inserts one level of indentation at the caret, or indents the selected lines. */
export function insertIndent(view: EditorView): boolean {
  const { state } = view;
  if (state.readOnly || !state.selection.main.empty) return indentMore(view);
  view.dispatch(state.replaceSelection(state.facet(indentUnit)), {
    userEvent: 'input',
    scrollIntoView: true,
  });
  return true;
}
