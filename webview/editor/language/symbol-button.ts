import { syntaxTree } from '@codemirror/language';
import type { EditorState, Extension } from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';
import { createElement } from '../create-element';

/** A finger cannot hover. When the caret is put on a name, this button shows that name within reach of the thumb. */
export function createSymbolButton(onPress: () => void): Extension {
  return ViewPlugin.define((view) => {
    const button = createElement('button', 'cm-symbolButton');
    const anchor = createElement('div', 'cm-symbolAnchor', button);
    button.hidden = true;
    // Losing the focus on `mousedown` would hide the key row and move the button before its `click`.
    button.addEventListener('mousedown', (event) => event.preventDefault());
    button.addEventListener('click', () => {
      view.contentDOM.blur();
      onPress();
    });
    view.scrollDOM.after(anchor);

    return {
      update({ state, docChanged, selectionSet }): void {
        const name = selectionSet && !docChanged ? getNameAtCaret(state) : undefined;
        if (docChanged || selectionSet) button.hidden = !name;
        if (!name) return;
        button.textContent = name;
        button.setAttribute('aria-label', `About ${name}`);
      },
      destroy: (): void => anchor.remove(),
    };
  });
}

function getNameAtCaret(state: EditorState): string | undefined {
  const { head } = state.selection.main;
  const word = state.wordAt(head);
  const node = word && syntaxTree(state).resolveInner(word.from, 1);
  if (!word || !node) return undefined;
  const text = state.sliceDoc(word.from, word.to);
  const isDocumentedName =
    node.name === 'BlockComment' && /^[$A-Z]/.test(text) && state.doc.lineAt(head).text.includes('@');
  return isDocumentedName || ['Name', 'VariableName'].includes(node.name) ? text : undefined;
}
