import { type Extension, Prec, StateEffect, StateField } from '@codemirror/state';
import {
  EditorView,
  keymap,
  logException,
  showTooltip,
  type Tooltip,
  type ViewUpdate,
} from '@codemirror/view';
import type { SignatureHelp } from 'vscode-languageserver-types';
import { MAX_WHOLE_FILE_BYTES } from '../../../src/protocol/files';
import { createElement } from '../create-element';
import type { LanguageClient } from './language-client';

const REQUEST_DELAY_MS = 80;

const setTooltip = StateEffect.define<Tooltip | null>();

const tooltipField = StateField.define<Tooltip | null>({
  create: () => null,
  update(tooltip, { effects, changes, docChanged }) {
    const effect = effects.find((candidate) => candidate.is(setTooltip));
    if (effect?.is(setTooltip)) return effect.value;
    return tooltip && docChanged ? { ...tooltip, pos: changes.mapPos(tooltip.pos) } : tooltip;
  },
  // Where two tooltips would overlap, the one of lower precedence moves. That must not be the completion popup.
  provide: (field) => Prec.lowest(showTooltip.from(field)),
});

/** Shows the signature of a call above the caret, from a typed `(` or `,` until the caret leaves the call. */
export function createSignatureTooltip(client: LanguageClient, path: string): Extension {
  /** Set from a trigger until its answer, so that typing in between asks again. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function refreshTooltip(view: EditorView): Promise<void> {
    const { state } = view;
    const requestTimer = timer;
    const offset = state.selection.main.head;
    const help = await client.requestAt<SignatureHelp | null>(
      'textDocument/signatureHelp',
      path,
      state,
      offset,
    );
    if (timer !== requestTimer) return;
    timer = undefined;
    if (view.state.doc === state.doc && view.hasFocus)
      view.dispatch({ effects: setTooltip.of(help && createTooltip(help, offset)) });
  }

  function scheduleRefresh({ view, state, docChanged, selectionSet }: ViewUpdate): void {
    const { head } = state.selection.main;
    const isTriggered =
      docChanged && /[(,]/.test(state.sliceDoc(head - 1, head)) && state.doc.length <= MAX_WHOLE_FILE_BYTES;
    const isActive = timer !== undefined || state.field(tooltipField) !== null;
    if (!isTriggered && !(isActive && (docChanged || selectionSet))) return;
    clearTimeout(timer);
    timer = setTimeout(
      () => void refreshTooltip(view).catch((error) => logException(state, error)),
      REQUEST_DELAY_MS,
    );
  }

  return [
    tooltipField,
    EditorView.updateListener.of(scheduleRefresh),
    EditorView.focusChangeEffect.of(() => setTooltip.of(null)),
    keymap.of([{ key: 'Escape', run: hideTooltip }]),
  ];
}

function hideTooltip(view: EditorView): boolean {
  const isShown = view.state.field(tooltipField) !== null;
  view.dispatch({ effects: setTooltip.of(null) });
  return isShown;
}

function createTooltip({ signatures: [signature], activeParameter }: SignatureHelp, offset: number): Tooltip {
  const label = signature?.label ?? '';
  const parameter = signature?.parameters?.[activeParameter ?? -1];
  const [start, end] = Array.isArray(parameter?.label) ? parameter.label : [0, 0];
  const activeText = createElement('span', 'cm-activeParameter', label.slice(start, end));
  const dom = createElement(
    'div',
    'cm-symbolCard cm-signatureHelp',
    createElement('div', 'cm-symbolSignature', label.slice(0, start), activeText, label.slice(end)),
  );
  if (typeof parameter?.documentation === 'string' && parameter.documentation)
    dom.append(createElement('div', 'cm-symbolText', parameter.documentation));
  return { pos: offset, above: true, create: () => ({ dom }) };
}
