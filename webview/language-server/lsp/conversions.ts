import {
  type CompletionItem,
  CompletionItemKind,
  CompletionItemTag,
  type DocumentSymbol,
  InsertTextFormat,
  type Location,
  SymbolKind,
  type TextEdit,
  type WorkspaceEdit,
} from 'vscode-languageserver-types';
import type {
  OutlineSymbol,
  PhpSymbolKind,
  RenamePlan,
  SourceLocation,
  SymbolDescription,
} from '../../../src/protocol/language';
import type { CompletionKind } from '../features/completion/candidate';
import type { CompletionResult } from '../features/completion/complete';
import { joinWords } from '../features/signatures';
import { TextPositions } from '../features/text-positions';
import type { Session } from './session';

export const SYMBOL_KINDS: Record<PhpSymbolKind, SymbolKind> = {
  class: SymbolKind.Class,
  interface: SymbolKind.Interface,
  trait: SymbolKind.Struct,
  enum: SymbolKind.Enum,
  function: SymbolKind.Function,
  constant: SymbolKind.Constant,
  method: SymbolKind.Method,
  property: SymbolKind.Property,
  classConstant: SymbolKind.Constant,
  enumCase: SymbolKind.EnumMember,
  parameter: SymbolKind.Variable,
  variable: SymbolKind.Variable,
};

const COMPLETION_KINDS: Record<CompletionKind, CompletionItemKind> = {
  class: CompletionItemKind.Class,
  interface: CompletionItemKind.Interface,
  trait: CompletionItemKind.Struct,
  enum: CompletionItemKind.Enum,
  function: CompletionItemKind.Function,
  constant: CompletionItemKind.Constant,
  method: CompletionItemKind.Method,
  property: CompletionItemKind.Property,
  classConstant: CompletionItemKind.Constant,
  enumCase: CompletionItemKind.EnumMember,
  parameter: CompletionItemKind.Variable,
  variable: CompletionItemKind.Variable,
  keyword: CompletionItemKind.Keyword,
};

export function toLocation(session: Session, { path, range }: SourceLocation): Location {
  return { uri: session.toUri(path), range };
}

export function toDocumentSymbol(symbol: OutlineSymbol): DocumentSymbol {
  return { ...symbol, kind: SYMBOL_KINDS[symbol.kind], children: symbol.children.map(toDocumentSymbol) };
}

export function toHoverText({ signature, description, tags }: SymbolDescription): string {
  const tagLines = tags.map((tag) => joinWords(`@${tag.name}`, tag.subject, tag.description));
  return [signature, description, tagLines.join('\n')].filter(Boolean).join('\n\n');
}

export function toCompletionItems(
  session: Session,
  text: string,
  { span, hasArguments, completions }: CompletionResult,
): CompletionItem[] {
  const positions = new TextPositions(text);
  const range = positions.toRange(span);
  const supportsSnippets = session.capabilities.textDocument?.completion?.completionItem?.snippetSupport;
  return completions.map((completion, index) => {
    const {
      kind,
      label,
      detail,
      summary,
      insertText = label,
      parameterCount,
      importEdit,
      isDeprecated,
    } = completion;
    const isCallSnippet = supportsSnippets && !hasArguments && (kind === 'function' || kind === 'method');
    const newText = isCallSnippet
      ? `${insertText.replaceAll('\\', '\\\\')}(${parameterCount === 0 ? '' : '$0'})`
      : insertText;
    return {
      label,
      kind: COMPLETION_KINDS[kind],
      detail,
      documentation: summary || undefined,
      tags: isDeprecated ? [CompletionItemTag.Deprecated] : undefined,
      sortText: String(index).padStart(4, '0'),
      insertTextFormat: isCallSnippet ? InsertTextFormat.Snippet : InsertTextFormat.PlainText,
      textEdit: { range, newText },
      additionalTextEdits: importEdit && [positions.toEdit(importEdit)],
    };
  });
}

/** A client that cannot ask the user to confirm an edit receives only the proven ones. */
export function toWorkspaceEdit(session: Session, { edits, fileMove }: RenamePlan): WorkspaceEdit {
  const canConfirm = session.capabilities.workspace?.workspaceEdit?.changeAnnotationSupport !== undefined;
  const changeAnnotations: WorkspaceEdit['changeAnnotations'] = {};
  const editsByPath = new Map<string, TextEdit[]>();
  for (const { path, range, newText, unprovenReason } of edits) {
    if (unprovenReason)
      changeAnnotations[unprovenReason] = { label: `Unproven: ${unprovenReason}`, needsConfirmation: true };
    if (unprovenReason && !canConfirm) continue;
    const edit =
      newText === undefined
        ? { range: { start: range.start, end: range.start }, newText: '' }
        : { range, newText };
    const fileEdits = editsByPath.get(path) ?? [];
    editsByPath.set(path, fileEdits);
    fileEdits.push(Object.assign(edit, { annotationId: unprovenReason }));
  }

  const documentChanges: WorkspaceEdit['documentChanges'] = [...editsByPath].map(([path, fileEdits]) => ({
    textDocument: { uri: session.toUri(path), version: null },
    edits: fileEdits,
  }));
  if (fileMove)
    documentChanges.push({
      kind: 'rename',
      oldUri: session.toUri(fileMove.path),
      newUri: session.toUri(fileMove.targetPath),
    });
  return { documentChanges, changeAnnotations };
}
