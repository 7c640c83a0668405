import { type Extension, RangeSet, StateEffect, StateField, type Text } from '@codemirror/state';
import { EditorView, gutterLineClass, GutterMarker, ViewPlugin } from '@codemirror/view';
import { LINE_BREAK_PATTERN } from '../../../src/protocol/editor';
import { findLineEdits } from '../../engine/git/diff/line-edits';

/** The marks move with an edit at once, and are computed again after this pause in typing. */
const RECOMPUTE_DELAY_MS = 300;

export const setCommittedText = StateEffect.define<string | null>();
const recomputeMarks = StateEffect.define();

class ChangeMarker extends GutterMarker {
  constructor(kind: string) {
    super();
    this.elementClass = `cm-gitChange cm-gitChange-${kind}`;
  }
}

const MARKERS = {
  added: new ChangeMarker('added'),
  modified: new ChangeMarker('modified'),
  removed: new ChangeMarker('removed'),
};

interface ChangeMarkState {
  committedLines?: string[];
  markers: RangeSet<GutterMarker>;
}

const changeMarkField = StateField.define<ChangeMarkState>({
  create: () => ({ markers: RangeSet.of([]) }),
  update: (state, { effects, changes, newDoc }) => {
    const textEffect = effects.find((effect) => effect.is(setCommittedText));
    if (!textEffect && !effects.some((effect) => effect.is(recomputeMarks)))
      return { ...state, markers: state.markers.map(changes) };
    const committedLines = textEffect
      ? textEffect.value?.replace(/^\ufeff/, '').split(LINE_BREAK_PATTERN)
      : state.committedLines;
    return {
      committedLines,
      markers: committedLines ? createMarkers(committedLines, newDoc) : RangeSet.of([]),
    };
  },
  provide: (field) => gutterLineClass.from(field, ({ markers }) => markers),
});

function createMarkers(committedLines: string[], text: Text): RangeSet<GutterMarker> {
  const getLineStart = (lineIndex: number): number => text.line(Math.min(lineIndex + 1, text.lines)).from;
  const ranges = findLineEdits(committedLines, text.toJSON()).flatMap(
    ({ oldStart, oldEnd, newStart, newEnd }) => {
      if (newStart === newEnd) return [MARKERS.removed.range(getLineStart(newStart))];
      const marker = oldStart === oldEnd ? MARKERS.added : MARKERS.modified;
      return Array.from({ length: newEnd - newStart }, (_, offset) =>
        marker.range(getLineStart(newStart + offset)),
      );
    },
  );
  return RangeSet.of(ranges, true);
}

const recomputeAfterPause = ViewPlugin.define((view) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const scheduleRecompute = (): void => {
    clearTimeout(timer);
    if (view.state.field(changeMarkField).committedLines)
      timer = setTimeout(() => view.dispatch({ effects: recomputeMarks.of(null) }), RECOMPUTE_DELAY_MS);
  };
  // The document may have changed while another was shown.
  scheduleRecompute();
  return {
    update: ({ docChanged }): void => {
      if (docChanged) scheduleRecompute();
    },
    destroy: (): void => clearTimeout(timer),
  };
});

/** The shape says what the colour says: a solid bar is added, a striped one modified, and a wedge removed. */
const changeMarkTheme = EditorView.theme({
  '.cm-lineNumbers .cm-gitChange': { position: 'relative' },
  '.cm-lineNumbers .cm-gitChange::after': {
    content: '""',
    position: 'absolute',
    top: '0',
    bottom: '0',
    left: '0',
    width: '3px',
  },
  '.cm-gitChange-added::after': { background: 'var(--success)' },
  '.cm-gitChange-modified::after': {
    background: 'repeating-linear-gradient(var(--info) 0 3px, transparent 3px 4px)',
  },
  '.cm-lineNumbers .cm-gitChange-removed::after': {
    width: '8px',
    height: '8px',
    background: 'var(--error)',
    clipPath: 'polygon(0 0, 100% 0, 0 100%)',
  },
});

export const changeMarks: Extension = [changeMarkField, recomputeAfterPause, changeMarkTheme];
