import { EditorView } from '@codemirror/view';

const CARET_MARGIN_PIXELS = 24;

/** Scrolls to a caret that was visible until the keyboard, the key row or a panel made the view shorter. */
export function keepCaretVisible(view: EditorView): void {
  const { scrollDOM } = view;
  let previousHeight = 0;
  new ResizeObserver(() => {
    const { head } = view.state.selection.main;
    const caretTop = view.lineBlockAt(head).top - scrollDOM.scrollTop;
    const wasVisible = caretTop >= 0 && caretTop < previousHeight;
    const isShorter = scrollDOM.clientHeight < previousHeight;
    previousHeight = scrollDOM.clientHeight;
    if (isShorter && previousHeight > 0 && (wasVisible || view.hasFocus))
      view.dispatch({ effects: EditorView.scrollIntoView(head, { yMargin: CARET_MARGIN_PIXELS }) });
  }).observe(scrollDOM);
}
