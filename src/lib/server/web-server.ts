import { toProjectPath } from '../../protocol/paths';
import { TaskQueue } from '../async/task-queue';
import { describeError } from '../errors/describe-error';
import type { ChangeRecord } from '../files/change-log';
import type { Volume } from '../files/volume';
import type { ParsedRequest } from '../http/request-parser';
import { LOOPBACK_ADDRESS, type Sockets, type TcpListener, type TcpSocket } from '../platform/sockets';
import { RequestTimeoutError } from './errors';
import { PhpWorker, type WorkerDependencies, type WorkerRequest } from './php-worker';
import type { PreviewCookies } from './preview-cookies';
import type { ResponseWriter } from './response-writer';
import { routeRequest, type RoutingContext } from './route-request';
import { serveConnection } from './serve-connection';
import type { ServerActivity } from './server-activity';
import type { Site } from './server-variables';
import { WorkerPool } from './worker-pool';

export interface WebServerDependencies extends Pick<WorkerDependencies, 'spawnWorker'> {
  sockets: Sockets;
  volume: Volume;
  /** Returns undefined unless the next request is to be debugged. */
  takeDebugSpawner: () => WorkerDependencies['spawnWorker'] | undefined;
}

const SILENCE_TIMEOUT_MS = 60_000;

/** One running server: a listener on loopback, and its PHP workers. */
export class WebServer {
  /** Set by the `ProjectServer` of its project. */
  previewCookies: PreviewCookies | undefined;
  private readonly pool: WorkerPool;
  private readonly routingContext: RoutingContext;
  private readonly connections = new Set<TcpSocket>();
  private readonly listenerQueue = new TaskQueue();
  private readonly unwatchVolume: () => void;
  private listener: TcpListener | undefined;
  private connectionCount = 0;

  constructor(
    readonly site: Site,
    readonly activity: ServerActivity,
    private readonly dependencies: WebServerDependencies,
  ) {
    const { volume, spawnWorker } = dependencies;
    this.pool = new WorkerPool(
      () =>
        new PhpWorker({
          spawnWorker,
          onLog: activity.createLogReceiver(),
          silenceTimeoutMs: SILENCE_TIMEOUT_MS,
        }),
    );
    this.routingContext = {
      site,
      volume,
      runPhp: (request, response) => this.runPhp(request, response),
    };
    this.unwatchVolume = volume.subscribe((records) =>
      records.forEach((record) => this.handleChange(record)),
    );
  }

  /** Also for a return to the foreground, because iOS closes a listener while the app is suspended. */
  reopenListener(): Promise<void> {
    return this.listenerQueue.enqueue(async () => {
      await this.listener?.close();
      this.listener = await this.dependencies.sockets.listen(this.site.port, (socket) =>
        this.acceptConnection(socket),
      );
    });
  }

  close(): Promise<void> {
    this.unwatchVolume();
    this.pool.stop();
    for (const socket of this.connections) socket.close();
    return this.listenerQueue.enqueue(async () => this.listener?.close());
  }

  private acceptConnection(socket: TcpSocket): void {
    this.connections.add(socket);
    void serveConnection(socket, (request, response) => this.receiveRequest(request, response)).then(() =>
      this.connections.delete(socket),
    );
  }

  /** The preview's entry request holds a token, so it is not logged. */
  private receiveRequest(request: ParsedRequest, response: ResponseWriter): Promise<void> {
    const { previewCookies } = this;
    const entryHead = previewCookies?.answerEntryRequest(request.target, this.site.port);
    if (entryHead) return response.writeHead(entryHead);

    const previewRequest = previewCookies?.removeMarker(request);
    if (previewRequest) response.onHead = (head): void => previewCookies?.recordCookies(request.target, head);
    return this.answerRequest(previewRequest ?? request, response);
  }

  private async answerRequest(request: ParsedRequest, response: ResponseWriter): Promise<void> {
    const connectionNumber = ++this.connectionCount;
    const startedAtMs = Date.now();
    this.activity.printLine(`${LOOPBACK_ADDRESS}:${connectionNumber} Accepted`);
    try {
      await routeRequest(this.routingContext, { ...request, connectionNumber }, response);
    } catch (error) {
      await response.sendErrorPage(error instanceof RequestTimeoutError ? 504 : 500, describeError(error));
    }
    const { method, target } = request;
    const { statusCode = 500 } = response;
    this.activity.recordRequest({
      connectionNumber,
      method,
      target,
      statusCode,
      durationMs: Date.now() - startedAtMs,
    });
  }

  private runPhp(request: WorkerRequest, response: ResponseWriter): Promise<void> {
    // A WebView asks for the icon unprompted, which must not use up "Debug next run".
    const spawnWorker = request.target === '/favicon.ico' ? undefined : this.dependencies.takeDebugSpawner();
    if (!spawnWorker) return this.pool.serveRequest(request, response);
    const worker = new PhpWorker({
      spawnWorker,
      onLog: this.activity.createLogReceiver(),
      silenceTimeoutMs: Infinity,
    });
    return this.pool.serveOnDedicatedWorker(worker, request, response);
  }

  private handleChange({ path, isRelinked }: ChangeRecord): void {
    const projectPath = toProjectPath(path);
    if (projectPath === undefined) return;
    if (isRelinked) this.pool.noteRelinkedPath(path);
    this.activity.forgetFindings(projectPath);
  }
}
