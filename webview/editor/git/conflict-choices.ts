import { type Extension, type Range, StateEffect, StateField, type Text } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, WidgetType } from '@codemirror/view';
import { createElement } from '../create-element';
import { type ConflictChoice, findConflictBlocks, resolveBlock } from './conflict-blocks';

export const setIsConflicted = StateEffect.define<boolean>();

const CHOICES: ConflictChoice[] = ['ours', 'theirs', 'both'];

class ChoiceWidget extends WidgetType {
  toDOM(view: EditorView): HTMLElement {
    const row = createElement('div', 'cm-conflictChoices');
    for (const choice of CHOICES) {
      const button = row.appendChild(createElement('button', `cm-conflictChoice-${choice}`, `Use ${choice}`));
      // Focus in the editor would bring up the keyboard.
      button.onmousedown = (event): void => event.preventDefault();
      button.onclick = (): void => {
        const { doc } = view.state;
        const lineNumber = doc.lineAt(view.posAtDOM(row)).number;
        const block = findConflictBlocks(doc).find(({ startLine }) => startLine === lineNumber);
        if (block) view.dispatch({ changes: resolveBlock(doc, block, choice) });
      };
    }
    return row;
  }
}

const CHOICE_DECORATION = Decoration.widget({ widget: new ChoiceWidget(), block: true, side: -1 });
const OURS_DECORATION = Decoration.line({ class: 'cm-conflictOurs' });
const THEIRS_DECORATION = Decoration.line({ class: 'cm-conflictTheirs' });

function createDecorations(text: Text): DecorationSet {
  const ranges: Range<Decoration>[] = [];
  for (const { startLine, oursEndLine, separatorLine, endLine } of findConflictBlocks(text)) {
    ranges.push(CHOICE_DECORATION.range(text.line(startLine).from));
    for (let line = startLine; line < oursEndLine; line++)
      ranges.push(OURS_DECORATION.range(text.line(line).from));
    for (let line = separatorLine + 1; line <= endLine; line++)
      ranges.push(THEIRS_DECORATION.range(text.line(line).from));
  }
  return Decoration.set(ranges, true);
}

const isConflictedField = StateField.define<boolean>({
  create: () => false,
  update: (isConflicted, { effects }) =>
    effects.find((effect) => effect.is(setIsConflicted))?.value ?? isConflicted,
  provide: (field) =>
    EditorView.decorations.compute([field, 'doc'], (state) =>
      state.field(field) && !state.readOnly ? createDecorations(state.doc) : Decoration.none,
    ),
});

const conflictTheme = EditorView.theme({
  '.cm-conflictOurs, .cm-conflictChoice-ours': { '--side': 'var(--success)' },
  '.cm-conflictTheirs, .cm-conflictChoice-theirs': { '--side': 'var(--info)' },
  '.cm-line.cm-conflictOurs, .cm-line.cm-conflictTheirs': {
    backgroundColor: 'color-mix(in srgb, var(--side) 10%, transparent)',
    boxShadow: '-2px 0 var(--side)',
  },
  '.cm-conflictChoices': { display: 'flex', gap: '4px', padding: '4px 0' },
  '.cm-conflictChoices button': {
    minHeight: '44px',
    padding: '0 8px',
    border: '1px solid var(--border)',
    borderRadius: '6px',
    backgroundColor: 'var(--surfaceRaised)',
    color: 'var(--side, var(--textPrimary))',
    fontFamily: 'inherit',
    fontSize: '12px',
  },
  '.cm-conflictChoices button:active': { opacity: '0.6' },
});

export const conflictChoices: Extension = [isConflictedField, conflictTheme];
