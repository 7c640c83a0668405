import { type Diagnostic, forEachDiagnostic, setDiagnostics, setDiagnosticsEffect } from '@codemirror/lint';
import { type EditorState, type Range, RangeSet, StateField, type Text } from '@codemirror/state';
import { EditorView, gutterLineClass, GutterMarker } from '@codemirror/view';
import type { ProblemMark, ProblemsCommand } from '../../../src/protocol/editor-problems';
import type { FeatureContext, PageFeature } from '../page-feature';
import { toOffset } from '../positions';

class SeverityMarker extends GutterMarker {
  constructor(severity: string) {
    super();
    this.elementClass = `cm-problemLine cm-problemLine-${severity}`;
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
  '.cm-problemLine-info, .cm-lintRange-info': { '--severity': 'var(--info)' },
  '.cm-problemLine-warning, .cm-lintRange-warning': { '--severity': 'var(--warning)' },
  '.cm-problemLine-error, .cm-lintRange-error': { '--severity': 'var(--error)' },
  '.cm-lineNumbers .cm-problemLine': { color: 'var(--severity)' },
});

export function createProblemsFeature({ documents }: FeatureContext<never>): PageFeature<ProblemsCommand> {
  return {
    createExtension: () => [gutterMarkers, problemsTheme],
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
