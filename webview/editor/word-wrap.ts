import { countColumn, type Extension, type Range } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';

/** Deeper indentation would leave a phone no room for the wrapped text. */
const MAX_INDENT_COLUMNS = 16;

const hangingIndents = ViewPlugin.define(
  (view) => ({
    decorations: indentVisibleLines(view),
    update({ docChanged, viewportChanged, startState, state }: ViewUpdate): void {
      if (docChanged || viewportChanged || startState.tabSize !== state.tabSize)
        this.decorations = indentVisibleLines(view);
    },
  }),
  { decorations: (plugin) => plugin.decorations },
);

/** Wraps long lines, and starts each continuation under the line's first character. */
export const wordWrap: Extension = [EditorView.lineWrapping, hangingIndents];

function indentVisibleLines({ state, viewportLineBlocks }: EditorView): DecorationSet {
  const decorations: Range<Decoration>[] = [];
  for (const { from } of viewportLineBlocks) {
    const [indentation = ''] = /^[ \t]*/.exec(state.sliceDoc(from, from + MAX_INDENT_COLUMNS)) ?? [];
    const columnCount = Math.min(countColumn(indentation, state.tabSize), MAX_INDENT_COLUMNS);
    if (columnCount === 0) continue;
    const style = `border-left: ${columnCount}ch solid transparent; text-indent: -${columnCount}ch`;
    decorations.push(Decoration.line({ attributes: { style } }).range(from));
  }
  return Decoration.set(decorations);
}
