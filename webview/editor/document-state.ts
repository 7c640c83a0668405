import { closeBrackets, closeBracketsKeymap } from '@codemirror/autocomplete';
import { defaultKeymap, history, historyKeymap, indentWithTab } from '@codemirror/commands';
import { bracketMatching, indentOnInput } from '@codemirror/language';
import { EditorState, type Extension, Text } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  keymap,
  lineNumbers,
} from '@codemirror/view';
import type { DocumentContent } from '../../src/protocol/editor';
import { editorTheme } from './editor-theme';
import { getLanguageExtension } from './languages';
import { toOffset } from './positions';

const editingExtensions: Extension = [
  editorTheme,
  lineNumbers(),
  highlightActiveLine(),
  highlightActiveLineGutter(),
  highlightSpecialChars(),
  history(),
  indentOnInput(),
  bracketMatching(),
  closeBrackets(),
  keymap.of([...closeBracketsKeymap, ...defaultKeymap, ...historyKeymap, indentWithTab]),
];

export function createDocumentState(
  path: string,
  content: DocumentContent,
  pageExtensions: Extension,
): EditorState {
  const text = Text.of(content.text.split(content.lineSeparator));
  return EditorState.create({
    doc: text,
    selection: { anchor: toOffset(text, content.cursor) },
    extensions: [
      editingExtensions,
      pageExtensions,
      getLanguageExtension(path),
      EditorState.readOnly.of(content.isReadOnly),
      EditorView.editable.of(!content.isReadOnly),
      EditorView.contentAttributes.of({ 'aria-label': path }),
    ],
  });
}
