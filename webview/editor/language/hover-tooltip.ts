import { phpLanguage } from '@codemirror/lang-php';
import { highlightingFor } from '@codemirror/language';
import type { EditorState, Extension } from '@codemirror/state';
import { EditorView, hoverTooltip } from '@codemirror/view';
import { highlightCode } from '@lezer/highlight';
import type { SymbolDescription } from '../../../src/protocol/language';
import { createElement } from '../create-element';
import type { LanguageClient } from './language-client';

const codeParser = phpLanguage.parser.configure({ top: 'Program' });

/** Shows a symbol's PHPDoc under a mouse, trackpad or pen. */
export function createHoverTooltip(client: LanguageClient, path: string): Extension {
  // A tap also sends the mouse events from which CodeMirror detects a hover.
  let isTouch = false;
  const notePointer = ({ pointerType }: PointerEvent): void => {
    isTouch = pointerType === 'touch';
  };
  const tooltip = hoverTooltip(
    async ({ state }, offset) => {
      const word = isTouch ? null : state.wordAt(offset);
      const description =
        word &&
        (await client.requestAt<SymbolDescription | null>('howdah/describeSymbol', path, state, offset));
      if (!word || !description) return null;
      const dom = renderDescription(state, description);
      return { pos: word.from, end: word.to, above: true, create: (): { dom: HTMLElement } => ({ dom }) };
    },
    { hideOnChange: true },
  );
  return [tooltip, EditorView.domEventObservers({ pointerdown: notePointer, pointermove: notePointer })];
}

function renderDescription(
  state: EditorState,
  { signature, description, tags }: SymbolDescription,
): HTMLElement {
  const code = createElement('div', 'cm-symbolSignature');
  highlightCode(
    signature,
    codeParser.parse(signature),
    { style: (styleTags) => highlightingFor(state, styleTags) },
    (text, className) => code.append(createElement('span', className, text)),
    () => code.append('\n'),
  );
  const paragraphs = tags.map((tag) =>
    createElement(
      'div',
      'cm-symbolText',
      createElement('span', 'cm-symbolTag', `@${tag.name} `),
      `${tag.subject} ${tag.description}`.trim(),
    ),
  );
  if (description) paragraphs.unshift(createElement('div', 'cm-symbolText', description));
  return createElement('div', 'cm-symbolCard', code, ...paragraphs);
}
