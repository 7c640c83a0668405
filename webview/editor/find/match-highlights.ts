import { type Extension, StateEffect, StateField } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';
import type { TextMatch } from '../../text-search/find-matches';

export const setMatches = StateEffect.define<TextMatch[]>();

const matchMark = Decoration.mark({ class: 'cm-findMatch' });
const currentMatchMark = Decoration.mark({ class: 'cm-currentFindMatch' });

const matchMarks = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update: (marks, { effects, changes }) => {
    const matches = effects.find((effect) => effect.is(setMatches))?.value;
    if (!matches) return marks.map(changes);
    return Decoration.set(matches.flatMap(({ from, to }) => (from < to ? matchMark.range(from, to) : [])));
  },
  provide: (field) => EditorView.decorations.from(field),
});

/** The selection itself is not drawn while the find field has the focus. */
const currentMatchMarks = EditorView.decorations.compute([matchMarks, 'selection'], (state) => {
  const { from, to } = state.selection.main;
  let marks = Decoration.none;
  state.field(matchMarks).between(from, to, (matchFrom, matchTo) => {
    if (matchFrom === from && matchTo === to) marks = Decoration.set(currentMatchMark.range(from, to));
  });
  return marks;
});

export const matchHighlights: Extension = [
  matchMarks,
  currentMatchMarks,
  EditorView.theme({
    '.cm-findMatch': { borderRadius: '2px', backgroundColor: 'var(--selection)' },
    '.cm-findMatch, .cm-findMatch span': { color: 'var(--textPrimary)' },
    '.cm-currentFindMatch': { borderRadius: '2px', outline: '1.5px solid var(--accentFill)' },
  }),
];
