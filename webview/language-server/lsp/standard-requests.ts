import { ResponseError } from 'vscode-jsonrpc';
import type {
  CodeActionParams,
  ReferenceParams,
  RenameParams,
  ServerCapabilities,
} from 'vscode-languageserver-protocol';
import {
  type CodeAction,
  CodeActionKind,
  type CompletionList,
  type DocumentSymbol,
  type Hover,
  type Location,
  MarkupKind,
  type Range,
  type SignatureHelp,
  type SymbolInformation,
  type WorkspaceEdit,
} from 'vscode-languageserver-types';
import type { DocumentParameters, PositionParameters, RenameRefusal } from '../../../src/protocol/language';
import { completeAt } from '../features/completion/complete';
import { findDefinitions } from '../features/definition';
import { describeSymbolAt } from '../features/describe-symbol';
import { findUsages } from '../features/references/find-usages';
import { getNameSpanAtCaret } from '../features/references/resolve-reference';
import { checkRename } from '../features/rename/plan-rename';
import { searchSymbols } from '../features/search-symbols';
import { getSignatureHelp } from '../features/signature-help';
import { TextPositions } from '../features/text-positions';
import { APP_REQUESTS } from './app-requests';
import {
  SYMBOL_KINDS,
  toCompletionItems,
  toDocumentSymbol,
  toHoverText,
  toLocation,
  toWorkspaceEdit,
} from './conversions';
import type { Session } from './session';

/** Constants of LSP. Their package needs a newer vscode-jsonrpc at run time than the SSH library allows. */
const INCREMENTAL_SYNC_KIND = 2;
const REQUEST_FAILED_CODE = -32803;

export const SERVER_CAPABILITIES: ServerCapabilities = {
  textDocumentSync: INCREMENTAL_SYNC_KIND,
  completionProvider: { triggerCharacters: ['$', '>', ':', '\\'] },
  signatureHelpProvider: { triggerCharacters: ['(', ','] },
  hoverProvider: true,
  definitionProvider: true,
  referencesProvider: true,
  documentSymbolProvider: true,
  workspaceSymbolProvider: true,
  codeActionProvider: { codeActionKinds: [CodeActionKind.QuickFix] },
  renameProvider: { prepareProvider: true },
};

export const STANDARD_REQUESTS = {
  async 'textDocument/completion'(session: Session, parameters: PositionParameters): Promise<CompletionList> {
    const [path, text, offset] = await session.readTextAt(parameters);
    const result = await completeAt(session.workspace, path, text, offset);
    return { isIncomplete: true, items: toCompletionItems(session, text, result) };
  },

  async 'textDocument/signatureHelp'(
    session: Session,
    parameters: PositionParameters,
  ): Promise<SignatureHelp | undefined> {
    return getSignatureHelp(session.workspace, ...(await session.readTextAt(parameters)));
  },

  async 'textDocument/hover'(session: Session, parameters: PositionParameters): Promise<Hover | undefined> {
    const description = await session.runAt(parameters, describeSymbolAt);
    return description && { contents: { kind: MarkupKind.PlainText, value: toHoverText(description) } };
  },

  async 'textDocument/definition'(session: Session, parameters: PositionParameters): Promise<Location[]> {
    return (await session.runAt(parameters, findDefinitions)).map((location) =>
      toLocation(session, location),
    );
  },

  async 'textDocument/references'(session: Session, parameters: ReferenceParams): Promise<Location[]> {
    return (await session.runAt(parameters, findUsages))
      .filter(
        ({ isDeclaration, unprovenReason }) =>
          !unprovenReason && (!isDeclaration || parameters.context.includeDeclaration),
      )
      .map((usage) => toLocation(session, usage));
  },

  async 'textDocument/documentSymbol'(
    session: Session,
    parameters: DocumentParameters,
  ): Promise<DocumentSymbol[]> {
    return (await APP_REQUESTS['howdah/getOutline'](session, parameters)).map(toDocumentSymbol);
  },

  async 'workspace/symbol'(session: Session, { query }: { query: string }): Promise<SymbolInformation[]> {
    return (await searchSymbols(session.workspace, query)).map((match) => ({
      name: match.name,
      kind: SYMBOL_KINDS[match.kind],
      containerName: match.containerName,
      location: toLocation(session, match),
    }));
  },

  async 'textDocument/codeAction'(
    session: Session,
    { textDocument, range }: CodeActionParams,
  ): Promise<CodeAction[]> {
    const fixes = await APP_REQUESTS['howdah/listQuickFixes'](session, {
      textDocument,
      position: range.start,
    });
    return fixes.map(({ title, detail, edits }) => ({
      title: `${title}: ${detail}`,
      kind: CodeActionKind.QuickFix,
      edit: { changes: { [textDocument.uri]: edits } },
    }));
  },

  async 'textDocument/prepareRename'(session: Session, parameters: PositionParameters): Promise<Range> {
    const refusal = await session.runAt(parameters, checkRename);
    if (refusal) throw createRefusalError(refusal);
    const [, text, offset] = await session.readTextAt(parameters);
    return new TextPositions(text).toRange(getNameSpanAtCaret(text, offset));
  },

  async 'textDocument/rename'(session: Session, parameters: RenameParams): Promise<WorkspaceEdit> {
    const result = await APP_REQUESTS['howdah/planRename'](session, parameters);
    if ('reason' in result) throw createRefusalError(result);
    return toWorkspaceEdit(session, result);
  },
};

function createRefusalError(refusal: RenameRefusal): Error {
  return new ResponseError(
    REQUEST_FAILED_CODE,
    `Rename refused: ${Object.values(refusal).join(' ')}`,
    refusal,
  );
}
