import type { EditorView } from '@codemirror/view';
import { clsx } from 'clsx';
import { createElement } from '../create-element';
import { createCaretPad } from './caret-pad';
import { createButton, createIcon, listenToPresses } from './key-button';
import { type Key, KEYS } from './keys';

const HIDE_KEYBOARD_ICON = 'M3 3h18v12H3zM7 7h.01M12 7h.01M17 7h.01M8 11h8M9 19l3 3 3-3';

/**
 * Adds the row of keys that is shown under `view` while it has the focus. It is part of the page, so that a key acts
 * in order with the keyboard's input, without a round trip to the app. Its styles are in editor.html.
 */
export function mountKeyRow(view: EditorView): void {
  const scrollingKeys = createElement('div', 'scrolling-keys', ...KEYS.map((key) => createKey(view, key)));
  const hideKey = createButton('Hide keyboard', createIcon(HIDE_KEYBOARD_ICON));
  listenToPresses(hideKey, () => view.contentDOM.blur());

  const row = createElement('div', 'key-row', scrollingKeys, createCaretPad(view), hideKey);
  row.setAttribute('role', 'toolbar');
  row.setAttribute('aria-label', 'Code keys');
  // The default action of these events would take the focus from the editor.
  for (const type of ['mousedown', 'contextmenu'])
    row.addEventListener(type, (event) => event.preventDefault());
  view.dom.after(row);
}

function createKey(
  view: EditorView,
  { label, accessibilityLabel = label, run, alternate }: Key,
): HTMLElement {
  const button = createButton(accessibilityLabel, label);
  button.className = clsx('key', { 'word-key': /^[A-Z]/.test(label) });
  if (alternate) button.dataset.alternate = alternate.label;
  listenToPresses(button, () => run(view), alternate && ((): unknown => alternate.run(view)));
  return button;
}
