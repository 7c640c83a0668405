import { type Diagnostic, forEachDiagnostic, setDiagnostics, setDiagnosticsEffect } from '@codemirror/lint';
import { type EditorState, type Range, RangeSet, StateField, type Text } from '@codemirror/state';
import { EditorView, gutterLineClass, GutterMarker } from '@codemirror/view';
import type { ProblemMark, ProblemsCommand } from '../../../src/protocol/editor-problems';
import type { FeatureContext, PageFeature } from '../page-feature';
import { toOffset } from '../positions';
import { caretProblemPanel } from './caret-problem-panel';

class SeverityMarker extends GutterMarker {
  constructor(severity: string) {
    super();
    this.elementClass = `cm-problemLine cm-problem-${severity}`;
  }
}

const gutterMarkers = StateField.define<RangeSet<GutterMarker>>({
  create: () => RangeSet.of([]),
  update: (markers, transaction) => {
    const isReplaced = transaction.effects.some((effect) => effect.is(setDiagnosticsEffect));
    const isMoved = transaction.docChanged && markers.size > 0;
    return isReplaced || isMoved ? createMarkers(transaction.state) : markers;
  },
  provide: (field) => gutterLineClass.from(field),
});

const problemsTheme = EditorView.theme({
  '.cm-problem-info, .cm-lintRange-info': { '--severity': 'var(--info)' },
  '.cm-problem-warning, .cm-lintRange-warning': { '--severity': 'var(--warning)' },
  '.cm-problem-error, .cm-lintRange-error': { '--severity': 'var(--error)' },
  '.cm-lineNumbers .cm-problemLine': { position: 'relative', color: 'var(--severity)' },
  '.cm-lineNumbers .cm-problemLine::before': { content: '"!"', position: 'absolute', left: '3px' },
  '.cm-line .cm-lintRange': {
    backgroundImage: 'none',
    textDecorationLine: 'underline',
    textDecorationStyle: 'wavy',
    textDecorationColor: 'var(--severity)',
    textDecorationSkipInk: 'none',
    textUnderlineOffset: '3px',
  },
  '.cm-caretProblem': {
    maxHeight: '54px',
    overflowY: 'auto',
    padding: '6px 12px',
    borderLeft: '3px solid var(--severity)',
    font: '13px/18px system-ui, sans-serif',
  },
});

export function createProblemsFeature({ documents }: FeatureContext<never>): PageFeature<ProblemsCommand> {
  return {
    createExtension: () => [gutterMarkers, caretProblemPanel, problemsTheme],
    handleCommand: ({ path, marks }) => {
      const state = documents.getState(path);
      if (!state) return;
      const diagnostics = marks.map((mark) => toDiagnostic(state.doc, mark));
      documents.dispatchTo(path, setDiagnostics(state, diagnostics));
    },
  };
}

/** A tool gives no end position, so the underline runs from the first non-blank character to the end of the line. */
function toDiagnostic(text: Text, { severity, message, source, ...position }: ProblemMark): Diagnostic {
  const offset = toOffset(text, position);
  const line = text.lineAt(offset);
  const codeStart = line.from + Math.max(0, line.text.search(/\S/));
  const from = offset === line.to ? codeStart : Math.max(offset, codeStart);
  return { from, to: line.to, severity, message, source };
}

function createMarkers(state: EditorState): RangeSet<GutterMarker> {
  const markers: Range<GutterMarker>[] = [];
  forEachDiagnostic(state, ({ severity }, from) => {
    markers.push(new SeverityMarker(severity).range(state.doc.lineAt(from).from));
  });
  return RangeSet.of(markers, true);
}
