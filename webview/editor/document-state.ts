import { acceptCompletion, closeBrackets, closeBracketsKeymap } from '@codemirror/autocomplete';
import { defaultKeymap, history, historyKeymap, indentLess } from '@codemirror/commands';
import { bracketMatching, foldGutter, foldKeymap, indentOnInput, indentUnit } from '@codemirror/language';
import { EditorState, type Extension, Text } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  keymap,
  lineNumbers,
  placeholder,
} from '@codemirror/view';
import { clsx } from 'clsx';
import type { DocumentContent, EditorAppearance } from '../../src/protocol/editor';
import { createElement } from './create-element';
import { insertIndent, insertIndentedLine } from './editor-actions';
import { editorTheme } from './editor-theme';
import { completionPopup } from './language/completion-popup';
import { toOffset } from './positions';
import { wordWrap } from './word-wrap';

const INDENTATION_SAMPLE_LENGTH = 20_000;

const editingExtensions: Extension = [
  editorTheme,
  highlightSpecialChars(),
  history(),
  indentOnInput(),
  bracketMatching(),
  closeBrackets(),
  keymap.of([
    { key: 'Enter', run: insertIndentedLine },
    ...closeBracketsKeymap,
    ...defaultKeymap,
    ...historyKeymap,
    ...foldKeymap,
    { key: 'Tab', run: acceptCompletion },
    { key: 'Tab', run: insertIndent, shift: indentLess },
  ]),
];

const fileExtensions: Extension = [
  // In a small input, the list would cover the text.
  completionPopup,
  lineNumbers(),
  foldGutter({ markerDOM: createFoldMarker }),
  highlightActiveLine(),
  highlightActiveLineGutter(),
];

export function createDocumentState(content: DocumentContent, pageExtensions: Extension): EditorState {
  const { input, isReadOnly, cursor } = content;
  const text = Text.of(content.text.split('\n'));
  return EditorState.create({
    doc: text,
    selection: { anchor: toOffset(text, cursor) },
    extensions: [
      pageExtensions,
      editingExtensions,
      input
        ? [
            placeholder(input.placeholder),
            EditorView.lineWrapping,
            EditorView.contentAttributes.of({ 'aria-label': input.accessibilityLabel }),
          ]
        : fileExtensions,
      EditorState.readOnly.of(isReadOnly),
      EditorView.editable.of(!isReadOnly),
      EditorView.editorAttributes.of({ class: clsx({ 'cm-input': input, 'cm-readOnly': isReadOnly }) }),
      // A read-only document needs the focus too, for its hardware keys.
      EditorView.contentAttributes.of({ tabindex: '0' }),
    ],
  });
}

export function createAppearanceExtension(
  { isDark, tabWidth, wrapsLines }: EditorAppearance,
  text: Text,
): Extension {
  return [
    EditorView.darkTheme.of(isDark),
    EditorState.tabSize.of(tabWidth),
    indentUnit.of(isIndentedWithTabs(text) ? '\t' : ' '.repeat(tabWidth)),
    wrapsLines ? wordWrap : [],
  ];
}

function createFoldMarker(isOpen: boolean): HTMLElement {
  return createElement('span', clsx('cm-foldMarker', { 'cm-open': isOpen }));
}

/** A single leading space is not counted: it is the margin of a doc comment. */
function isIndentedWithTabs(text: Text): boolean {
  const sample = text.sliceString(0, INDENTATION_SAMPLE_LENGTH);
  return sample.split('\n\t').length > sample.split('\n  ').length;
}
