import type { EditorState, Text } from '@codemirror/state';
import {
  BrowserMessageReader,
  BrowserMessageWriter,
  createMessageConnection,
  type MessageConnection,
} from 'vscode-jsonrpc/browser';
import type { InitializeParams } from 'vscode-languageserver-protocol';
import type { AssetName } from '../../../src/protocol/assets';
import {
  HOST_CALL_METHOD,
  type HostCall,
  type LanguageConfiguration,
  NO_WEB_ASSEMBLY_ERROR_NAME,
} from '../../../src/protocol/editor-language';
import {
  INDEX_PROGRESS_METHOD,
  type IndexProgress,
  type PositionParameters,
  PROJECT_URI,
  toFileUri,
  toSourcePosition,
} from '../../../src/protocol/language';
import type { PageDocuments } from '../page-feature';
import { toPosition } from '../positions';

export interface ServerObserver {
  callHost: (call: HostCall) => Promise<unknown>;
  onProgress: (progress: IndexProgress) => void;
}

interface RunningServer {
  worker: Worker;
  connection: MessageConnection;
  /** The text that the server has of each open document. */
  sentTexts: Map<string, Text | string>;
}

const WORKER_URL: AssetName = 'language-worker.js';
const FILE_CHANGED = 2;

/** Starts the language server when it is first needed. Documents are sent before a request, not on each keystroke. */
export class LanguageClient {
  private readonly openPaths = new Set<string>();
  private configuration: LanguageConfiguration | undefined;
  private server: RunningServer | undefined;
  private documentVersion = 0;

  constructor(
    private readonly documents: PageDocuments,
    private readonly observer: ServerObserver,
  ) {}

  /** iOS's Lockdown Mode removes WebAssembly. */
  get isAvailable(): boolean {
    return typeof WebAssembly !== 'undefined';
  }

  configure(configuration: LanguageConfiguration): void {
    if (configuration.phpVersion !== this.configuration?.phpVersion) this.stopServer(this.server);
    this.configuration = configuration;
  }

  openDocument(path: string): void {
    this.openPaths.add(path);
    // The page registers the document just after this call. Sending it starts the indexing of its imports.
    if (this.isAvailable) queueMicrotask(() => this.connectToServer());
  }

  closeDocument(path: string): void {
    this.openPaths.delete(path);
  }

  reportChangedPaths(paths: string[]): void {
    const changes = paths.map((path) => ({ uri: toFileUri(path), type: FILE_CHANGED }));
    void this.server?.connection.sendNotification('workspace/didChangeWatchedFiles', { changes });
  }

  async sendRequest<Result>(method: string, parameters: object): Promise<Result> {
    if (!this.isAvailable)
      throw Object.assign(new Error('WebAssembly is undefined'), { name: NO_WEB_ASSEMBLY_ERROR_NAME });
    return this.connectToServer().sendRequest(method, parameters);
  }

  requestAt<Result>(method: string, path: string, { doc }: EditorState, offset: number): Promise<Result> {
    const position = toSourcePosition(toPosition(doc, offset));
    return this.sendRequest(method, {
      textDocument: { uri: toFileUri(path) },
      position,
    } satisfies PositionParameters);
  }

  /** Returns the connection to a server that has the current text of every document. */
  private connectToServer(): MessageConnection {
    const { connection, sentTexts } = (this.server ??= this.startServer());
    const texts = new Map<string, Text | string | undefined>(this.configuration?.hiddenBuffers);
    for (const path of this.openPaths) texts.set(path, this.documents.getState(path)?.doc);

    for (const path of new Set([...texts.keys(), ...sentTexts.keys()])) {
      const content = texts.get(path);
      if (content === sentTexts.get(path)) continue;
      const textDocument = { uri: toFileUri(path), version: ++this.documentVersion };
      const text = content?.toString();
      if (text === undefined) {
        void connection.sendNotification('textDocument/didClose', { textDocument });
      } else if (sentTexts.has(path)) {
        void connection.sendNotification('textDocument/didChange', {
          textDocument,
          contentChanges: [{ text }],
        });
      } else {
        void connection.sendNotification('textDocument/didOpen', {
          textDocument: { ...textDocument, languageId: 'php', text },
        });
      }
      if (content === undefined) sentTexts.delete(path);
      else sentTexts.set(path, content);
    }
    return connection;
  }

  private startServer(): RunningServer {
    const worker = new Worker(WORKER_URL);
    const connection = createMessageConnection(
      new BrowserMessageReader(worker),
      new BrowserMessageWriter(worker),
    );
    const server: RunningServer = { worker, connection, sentTexts: new Map() };
    connection.onRequest(HOST_CALL_METHOD, this.observer.callHost);
    connection.onNotification(INDEX_PROGRESS_METHOD, this.observer.onProgress);
    connection.listen();

    const parameters: InitializeParams = {
      processId: null,
      rootUri: PROJECT_URI,
      capabilities: { textDocument: { completion: { completionItem: { snippetSupport: true } } } },
      initializationOptions: { phpVersion: this.configuration?.phpVersion },
    };
    // Stopping fails the waiting requests, and the next request starts another server.
    connection.sendRequest('initialize', parameters).catch(() => this.stopServer(server));
    worker.addEventListener('error', () => this.stopServer(server));
    return server;
  }

  private stopServer(server: RunningServer | undefined): void {
    server?.worker.terminate();
    server?.connection.dispose();
    if (this.server === server) this.server = undefined;
  }
}
