import { type Extension, RangeSet, StateEffect, StateField, type Text } from '@codemirror/state';
import {
  Decoration,
  type DecorationSet,
  EditorView,
  gutterLineClass,
  GutterMarker,
  lineNumbers,
  ViewPlugin,
} from '@codemirror/view';
import { clsx } from 'clsx';
import type { DebugCommand, DebugMessage } from '../../../src/protocol/editor-debug';
import { getExtension } from '../../../src/protocol/paths';
import type { FeatureContext, PageFeature } from '../page-feature';
import { toOffset } from '../positions';

type DebugMarks = Omit<DebugCommand, 'path'>;

/** A script such as `artisan` has no extension. */
const PHP_EXTENSIONS = ['php', 'phtml', 'inc', ''];

class ClassMarker extends GutterMarker {
  constructor(override elementClass: string) {
    super();
  }
}

const setMarks = StateEffect.define<DebugMarks>();

/** Marks stay on their line numbers. The app follows each edit, and sends the marks again when one has moved. */
const marksField = StateField.define<DebugMarks>({
  create: () => ({ breakpoints: [] }),
  update: (marks, { effects }) =>
    effects.find((effect): effect is StateEffect<DebugMarks> => effect.is(setMarks))?.value ?? marks,
  provide: (field) => [
    gutterLineClass.compute([field, 'doc'], (state) => createGutterMarkers(state.doc, state.field(field))),
    EditorView.decorations.compute([field, 'doc'], (state) =>
      createLineDecorations(state.doc, state.field(field)),
    ),
  ],
});

/** The debugger's panel takes its room from the code after the paused line has been revealed. */
const pausedLineFollower = ViewPlugin.define((view) => {
  const observer = new ResizeObserver(() => {
    const { pausedLine } = view.state.field(marksField);
    if (!pausedLine || view.hasFocus) return;
    view.dispatch({
      effects: EditorView.scrollIntoView(getLineStart(view.state.doc, pausedLine.line), { y: 'center' }),
    });
  });
  observer.observe(view.scrollDOM);
  return { destroy: (): void => observer.disconnect() };
});

// The shapes differ as well as the colours: a dot, a diamond for a condition, and an outline when disabled.
const debugTheme = EditorView.theme({
  // iOS sends a click only to an element that looks clickable.
  '.cm-lineNumbers': { cursor: 'pointer' },
  '.cm-lineNumbers .cm-gutterElement.cm-breakpoint': { position: 'relative', color: 'transparent' },
  '.cm-lineNumbers .cm-breakpoint::after': {
    content: '""',
    position: 'absolute',
    top: '0.4em',
    right: '0.1em',
    boxSizing: 'border-box',
    width: '0.8em',
    height: '0.8em',
    border: '1.5px solid var(--error)',
    borderRadius: '50%',
    backgroundColor: 'var(--error)',
  },
  '.cm-lineNumbers .cm-conditionalBreakpoint::after': {
    borderRadius: '1px',
    transform: 'rotate(45deg) scale(0.9)',
  },
  '.cm-lineNumbers .cm-disabledBreakpoint::after': {
    borderColor: 'var(--textTertiary)',
    backgroundColor: 'transparent',
  },
  '.cm-pausedLine': { '--pause': 'var(--accentFill)' },
  '.cm-pausedLine.cm-callerLine': { '--pause': 'var(--info)' },
  '.cm-line.cm-pausedLine, .cm-gutterElement.cm-pausedLine': {
    position: 'relative',
    backgroundColor: 'transparent',
  },
  '.cm-line.cm-pausedLine::before, .cm-gutters .cm-gutterElement.cm-pausedLine::before': {
    content: '""',
    position: 'absolute',
    inset: 0,
    backgroundColor: 'var(--pause)',
    opacity: 0.16,
    pointerEvents: 'none',
  },
});

export function createDebugFeature({
  documents,
  sendMessage,
}: FeatureContext<DebugMessage>): PageFeature<DebugCommand> {
  const createTapHandler = (path: string): Extension =>
    lineNumbers({
      domEventHandlers: {
        click: (view, block) => {
          sendMessage({ path, line: view.state.doc.lineAt(block.from).number });
          return true;
        },
      },
    });

  return {
    createExtension: (path) => [
      marksField,
      pausedLineFollower,
      debugTheme,
      PHP_EXTENSIONS.includes(getExtension(path)) ? createTapHandler(path) : [],
    ],
    handleCommand: ({ path, ...marks }) => documents.dispatchTo(path, { effects: setMarks.of(marks) }),
  };
}

function createGutterMarkers(text: Text, { breakpoints, pausedLine }: DebugMarks): RangeSet<GutterMarker> {
  const markers = breakpoints.map(({ line, isEnabled, hasCondition }) => {
    const className = clsx('cm-breakpoint', {
      'cm-conditionalBreakpoint': hasCondition,
      'cm-disabledBreakpoint': !isEnabled,
    });
    return new ClassMarker(className).range(getLineStart(text, line));
  });
  if (pausedLine)
    markers.push(new ClassMarker(getPausedClassName(pausedLine)).range(getLineStart(text, pausedLine.line)));
  return RangeSet.of(markers, true);
}

function createLineDecorations(text: Text, { pausedLine }: DebugMarks): DecorationSet {
  if (!pausedLine) return Decoration.none;
  return Decoration.set(
    Decoration.line({ class: getPausedClassName(pausedLine) }).range(getLineStart(text, pausedLine.line)),
  );
}

function getPausedClassName({ isTopFrame }: { isTopFrame: boolean }): string {
  return clsx('cm-pausedLine', { 'cm-callerLine': !isTopFrame });
}

function getLineStart(text: Text, line: number): number {
  return toOffset(text, { line, column: 1 });
}
