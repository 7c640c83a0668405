import {
  acceptCompletion,
  autocompletion,
  closeBrackets,
  closeBracketsKeymap,
} from '@codemirror/autocomplete';
import { defaultKeymap, history, historyKeymap, indentWithTab } from '@codemirror/commands';
import { bracketMatching, indentOnInput, indentUnit } from '@codemirror/language';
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
import type { DocumentContent, EditorAppearance } from '../../src/protocol/editor';
import { editorTheme } from './editor-theme';
import { toOffset } from './positions';

const editingExtensions: Extension = [
  editorTheme,
  highlightSpecialChars(),
  history(),
  indentOnInput(),
  bracketMatching(),
  closeBrackets(),
  autocompletion(),
  keymap.of([
    ...closeBracketsKeymap,
    ...defaultKeymap,
    ...historyKeymap,
    { key: 'Tab', run: acceptCompletion },
    indentWithTab,
  ]),
];

const fileExtensions: Extension = [lineNumbers(), highlightActiveLine(), highlightActiveLineGutter()];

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
            EditorView.editorAttributes.of({ class: 'cm-input' }),
            EditorView.contentAttributes.of({ 'aria-label': input.accessibilityLabel }),
          ]
        : fileExtensions,
      EditorState.readOnly.of(isReadOnly),
      EditorView.editable.of(!isReadOnly),
    ],
  });
}

export function createAppearanceExtension({ isDark, tabWidth }: EditorAppearance, text: Text): Extension {
  return [
    EditorView.darkTheme.of(isDark),
    EditorState.tabSize.of(tabWidth),
    indentUnit.of(isIndentedWithTabs(text) ? '\t' : ' '.repeat(tabWidth)),
  ];
}

const INDENTATION_SAMPLE_LENGTH = 20_000;

/** A single leading space is not counted: it is the margin of a doc comment. */
function isIndentedWithTabs(text: Text): boolean {
  const sample = text.sliceString(0, INDENTATION_SAMPLE_LENGTH);
  return sample.split('\n\t').length > sample.split('\n  ').length;
}
