import { ErrorCodes, type MessageConnection, ResponseError } from 'vscode-jsonrpc';
import type {
  DidChangeTextDocumentParams,
  DidChangeWatchedFilesParams,
  DidCloseTextDocumentParams,
  DidOpenTextDocumentParams,
  InitializeParams,
  InitializeResult,
} from 'vscode-languageserver-protocol';
import { TextDocument } from 'vscode-languageserver-textdocument';
import { INDEX_PROGRESS_METHOD } from '../../../src/protocol/language';
import type { IndexObserver } from '../index/project-indexer';
import type { ServerHost } from '../server-host';
import { Workspace } from '../workspace';
import { APP_REQUESTS } from './app-requests';
import { Session } from './session';
import { SERVER_CAPABILITIES, STANDARD_REQUESTS } from './standard-requests';

export type HostFactory = (rootUri: string, initializationOptions: unknown) => ServerHost;
type Handler = (session: Session, parameters: never) => unknown;

const ERROR_MESSAGE_TYPE = 1;

/** Answers LSP on `connection`, for the project that `initialize` names. */
export function serveLanguage(connection: MessageConnection, createHost: HostFactory): void {
  let sessionPromise: Promise<Session> | undefined;
  const observer: IndexObserver = {
    onProgress: (progress) => void connection.sendNotification(INDEX_PROGRESS_METHOD, progress),
    onError: (error) =>
      void connection.sendNotification('window/logMessage', {
        type: ERROR_MESSAGE_TYPE,
        message: String(error),
      }),
  };

  // Handlers that wait for the same promise run in order, so a client need not wait for the answer to `initialize`.
  async function callHandler(handle: Handler, parameters: unknown): Promise<unknown> {
    if (!sessionPromise)
      throw new ResponseError(ErrorCodes.ServerNotInitialized, 'initialize must be the first request');
    return handle(await sessionPromise, parameters as never);
  }

  connection.onRequest('initialize', async (parameters: InitializeParams): Promise<InitializeResult> => {
    const rootUri = (parameters.rootUri ?? parameters.workspaceFolders?.[0]?.uri)?.replace(/\/$/, '');
    if (!rootUri) throw new ResponseError(ErrorCodes.InvalidParams, 'initialize needs a rootUri');
    sessionPromise = Workspace.open(createHost(rootUri, parameters.initializationOptions), observer).then(
      (workspace) => new Session(workspace, rootUri, parameters.capabilities),
    );
    await sessionPromise;
    return { capabilities: SERVER_CAPABILITIES, serverInfo: { name: 'howdah' } };
  });
  for (const [method, handle] of Object.entries<Handler>({ ...STANDARD_REQUESTS, ...APP_REQUESTS })) {
    connection.onRequest(method, (parameters: unknown) => callHandler(handle, parameters));
  }
  for (const [method, handle] of Object.entries(createNotificationHandlers())) {
    connection.onNotification(method, (parameters: unknown) => {
      callHandler(handle, parameters).catch((error) => observer.onError(error));
    });
  }
  connection.onRequest('shutdown', () =>
    callHandler(({ workspace }) => workspace.indexer.storeIndex(), undefined),
  );
  connection.listen();
}

function createNotificationHandlers(): Record<string, Handler> {
  const documents = new Map<string, TextDocument>();
  return {
    'textDocument/didOpen': (
      session,
      { textDocument: { uri, languageId, version, text } }: DidOpenTextDocumentParams,
    ) => {
      documents.set(uri, TextDocument.create(uri, languageId, version, text));
      session.workspace.setDocumentText(session.toPath(uri), text);
      return session.workspace.indexImportsFirst(session.toPath(uri));
    },
    'textDocument/didChange': (
      session,
      { textDocument: { uri, version }, contentChanges }: DidChangeTextDocumentParams,
    ) => {
      const document = documents.get(uri);
      if (!document) throw new Error(`didChange names ${uri}, which is not open`);
      session.workspace.setDocumentText(
        session.toPath(uri),
        TextDocument.update(document, contentChanges, version).getText(),
      );
    },
    'textDocument/didClose': (session, { textDocument: { uri } }: DidCloseTextDocumentParams) => {
      documents.delete(uri);
      session.workspace.setDocumentText(session.toPath(uri), undefined);
    },
    'workspace/didChangeWatchedFiles': (session, { changes }: DidChangeWatchedFilesParams) => {
      session.workspace.refreshPaths(changes.map(({ uri }) => session.toPath(uri)));
    },
  };
}
