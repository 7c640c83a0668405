import { insertBracket } from '@codemirror/autocomplete';
import {
  copyLineDown,
  cursorCharLeft,
  cursorCharRight,
  indentLess,
  moveLineDown,
  moveLineUp,
  toggleComment,
} from '@codemirror/commands';
import { type EditorView, runScopeHandlers } from '@codemirror/view';

export interface Key {
  label: string;
  accessibilityLabel?: string;
  run: (view: EditorView) => unknown;
  /** What a long press does. It has a key of its own further along the row. */
  alternate?: Key;
}

/** In order of frequency in PHP code, each with its alternate. */
const SYMBOLS = [
  ['$', '$this'],
  ['->', '::'],
  [';', ':'],
  ['(', ')'],
  ["'", '"'],
  ['=', '==='],
  ['=>', '?->'],
  ['[', ']'],
  ['{', '}'],
  ['_', '-'],
  ['\\', '/'],
  ['<', '>'],
  ['!', '?'],
  ['&', '|'],
  ['*', '+'],
  ['#', '@'],
] as const;

/** Acts as the hardware key does: it accepts a completion, moves through a snippet, or indents. */
const TAB_KEY: Key = {
  label: 'Tab',
  run: (view) => runScopeHandlers(view, new KeyboardEvent('keydown', { key: 'Tab' }), 'editor'),
};

export const KEYS: Key[] = [
  TAB_KEY,
  ...SYMBOLS.map(([symbol, alternate]) => ({
    ...createSymbolKey(symbol),
    alternate: createSymbolKey(alternate),
  })),
  { label: '←', accessibilityLabel: 'Move caret left', run: cursorCharLeft },
  { label: '→', accessibilityLabel: 'Move caret right', run: cursorCharRight },
  { label: 'Comment', run: toggleComment },
  { label: 'Duplicate', run: copyLineDown },
  { label: 'Line ↑', accessibilityLabel: 'Move line up', run: moveLineUp },
  { label: 'Line ↓', accessibilityLabel: 'Move line down', run: moveLineDown },
  { label: 'Outdent', run: indentLess },
  ...SYMBOLS.map(([, alternate]) => createSymbolKey(alternate)),
];

function createSymbolKey(symbol: string): Key {
  return { label: symbol, run: (view) => typeSymbol(view, symbol) };
}

/** Closes brackets, re-indents and starts completion, as typing does. */
function typeSymbol(view: EditorView, symbol: string): void {
  const { state } = view;
  view.dispatch(
    insertBracket(state, symbol) ??
      state.update(state.replaceSelection(symbol), { userEvent: 'input.type', scrollIntoView: true }),
  );
}
