import {
  type Completion,
  type CompletionContext,
  type CompletionResult,
  pickedCompletion,
} from '@codemirror/autocomplete';
import { phpLanguage } from '@codemirror/lang-php';
import type { Extension, Text } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import {
  type CompletionItem,
  CompletionItemKind,
  type CompletionList,
  InsertTextFormat,
  type Position,
  type TextEdit,
} from 'vscode-languageserver-types';
import { MAX_WHOLE_FILE_BYTES } from '../../../src/protocol/files';
import { toTextPosition } from '../../../src/protocol/language';
import { toOffset } from '../positions';
import type { LanguageClient } from './language-client';

const TRIGGER_PATTERN = /[\w$\\@\u0080-\uffff]|->|::|\[['"]/;

const TYPE_BY_KIND = new Map<CompletionItemKind | undefined, string>([
  [CompletionItemKind.Class, 'class'],
  [CompletionItemKind.Interface, 'interface'],
  [CompletionItemKind.Struct, 'type'],
  [CompletionItemKind.Enum, 'enum'],
  [CompletionItemKind.Function, 'function'],
  [CompletionItemKind.Method, 'method'],
  [CompletionItemKind.Property, 'property'],
  [CompletionItemKind.Constant, 'constant'],
  [CompletionItemKind.EnumMember, 'constant'],
  [CompletionItemKind.Variable, 'variable'],
  [CompletionItemKind.Keyword, 'keyword'],
]);

export function createCompletionSource(client: LanguageClient, path: string): Extension {
  async function completeName(context: CompletionContext): Promise<CompletionResult | null> {
    const { state, pos, explicit } = context;
    if (state.doc.length > MAX_WHOLE_FILE_BYTES || !(explicit || context.matchBefore(TRIGGER_PATTERN)))
      return null;
    const { items } = await client.requestAt<CompletionList>('textDocument/completion', path, state, pos);
    const range = (items[0]?.textEdit as TextEdit | undefined)?.range;
    if (!range) return null;
    return {
      from: getOffset(state.doc, range.start),
      options: items.map(toOption),
      getMatch: (_, ranges = []) => ranges,
    };
  }
  return phpLanguage.data.of({ autocomplete: completeName });
}

function toOption(item: CompletionItem, index: number): Completion {
  const { label, kind, detail, documentation, tags } = item;
  const type = TYPE_BY_KIND.get(kind);
  return {
    label,
    displayLabel: type === 'function' || type === 'method' ? `${label}()` : label,
    type: tags ? `${type} deprecated` : type,
    detail,
    info: typeof documentation === 'string' ? documentation : undefined,
    // Keeps the server's order among equally good matches, after the snippets.
    boost: -1 - index,
    apply: (view, option, from, to) => applyItem(view, item, option, from, to),
  };
}

function applyItem(
  view: EditorView,
  item: CompletionItem,
  option: Completion,
  from: number,
  to: number,
): void {
  const { doc } = view.state;
  const newText = item.textEdit?.newText ?? item.label;
  // The server's snippets have only escaped backslashes and the caret position `$0`.
  const [textBeforeCaret = '', textAfterCaret = ''] =
    item.insertTextFormat === InsertTextFormat.Snippet
      ? newText.replaceAll('\\\\', '\\').split('$0')
      : [newText];
  const changes = view.state.changes([
    ...(item.additionalTextEdits ?? []).map((edit) => ({
      from: getOffset(doc, edit.range.start),
      insert: edit.newText,
    })),
    { from, to, insert: textBeforeCaret + textAfterCaret },
  ]);
  view.dispatch({
    changes,
    selection: { anchor: changes.mapPos(to, 1) - textAfterCaret.length },
    annotations: pickedCompletion.of(option),
    userEvent: 'input.complete',
    scrollIntoView: true,
  });
}

function getOffset(doc: Text, position: Position): number {
  return toOffset(doc, toTextPosition(position));
}
