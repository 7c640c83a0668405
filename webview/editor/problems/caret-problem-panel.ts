import { type Diagnostic, diagnosticCount, forEachDiagnostic } from '@codemirror/lint';
import { type EditorState, type Extension, StateField } from '@codemirror/state';
import { type Panel, showPanel } from '@codemirror/view';
import { createElement } from '../create-element';

/** Shows the message of the problem on the caret's line under the code, since a finger cannot hover. */
export const caretProblemPanel: Extension = StateField.define<Diagnostic | undefined>({
  create: () => undefined,
  update: (_, { state }) => findCaretDiagnostic(state),
  provide: (field) =>
    showPanel.from(field, (diagnostic) => (diagnostic ? (): Panel => createPanel(diagnostic) : null)),
});

function findCaretDiagnostic(state: EditorState): Diagnostic | undefined {
  if (diagnosticCount(state) === 0) return undefined;
  const line = state.doc.lineAt(state.selection.main.head);
  let caretDiagnostic: Diagnostic | undefined;
  forEachDiagnostic(state, (diagnostic, from) => {
    if (from >= line.from && from <= line.to) caretDiagnostic ??= diagnostic;
  });
  return caretDiagnostic;
}

function createPanel({ severity, message }: Diagnostic): Panel {
  return { dom: createElement('div', `cm-caretProblem cm-problem-${severity}`, message) };
}
