import { ASSET_MEDIA_TYPES, type AssetName, isAssetName } from '../../protocol/assets';
import type { Base64 } from '../../protocol/files';
import type { GatewayRequest } from '../../protocol/gateway';
import { splitPath } from '../../protocol/paths';
import { RUNTIMES_DIRECTORY } from '../../protocol/runtimes';
import { TaskQueue } from '../async/task-queue';
import { decodeText, encodeText } from '../encoding/base64';
import { LoopbackServer } from '../http/loopback-server';
import type { ParsedRequest } from '../http/request-parser';
import type { BufferedResponse } from '../http/response-encoding';
import type { Device } from '../platform/platform';
import type { RuntimeService } from '../runtimes/runtime-service';
import { serveRuntimeFile } from '../runtimes/serve-runtime-file';

/** WebKit opens about six connections to one origin, and a waiting process occupies one of them. */
const CLIENTS_PER_SERVER = 4;
const CLIENT_SERVER_COUNT = 6;
export const MAX_CLIENT_COUNT = CLIENTS_PER_SERVER * CLIENT_SERVER_COUNT;

/** The token authorises a request, so its origin does not matter. */
const CROSS_ORIGIN_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Returns the response body. */
export type ClientHandler = (request: GatewayRequest) => Promise<Base64>;

export interface ClientRegistration {
  /** Holds the client's token. */
  url: string;
  unregister(): void;
}

/**
 * The app's HTTP endpoint on loopback. It serves the WebViews' pages, and the requests of running processes.
 * Other apps can reach loopback, so the first path segment of every request is a random token.
 */
export class Gateway {
  private readonly pageServer: LoopbackServer;
  private readonly clientServers: LoopbackServer[];
  private readonly clientsByToken = new Map<
    string,
    { server: LoopbackServer; handleRequest: ClientHandler }
  >();
  private readonly listenerQueue = new TaskQueue();
  private pageToken: string;

  private constructor(
    private readonly device: Pick<Device, 'sockets' | 'assets' | 'createUuid'>,
    private readonly runtimes: RuntimeService,
  ) {
    const createServer = (): LoopbackServer =>
      new LoopbackServer(device.sockets, (request) => this.routeRequest(request).catch(describeFailure));
    this.pageServer = createServer();
    this.clientServers = Array.from({ length: CLIENT_SERVER_COUNT }, createServer);
    this.pageToken = device.createUuid();
  }

  static async start(
    device: Pick<Device, 'sockets' | 'assets' | 'createUuid'>,
    runtimes: RuntimeService,
  ): Promise<Gateway> {
    const gateway = new Gateway(device, runtimes);
    await gateway.reopenListeners();
    return gateway;
  }

  getPageUrl(name: AssetName): string {
    return `${this.pageServer.origin}/${this.pageToken}/${name}`;
  }

  /** Returns undefined when `MAX_CLIENT_COUNT` clients are registered. */
  registerClient(handleRequest: ClientHandler): ClientRegistration | undefined {
    const clients = [...this.clientsByToken.values()];
    const server = this.clientServers.find(
      (candidate) => clients.filter((client) => client.server === candidate).length < CLIENTS_PER_SERVER,
    );
    if (!server) return undefined;

    const token = this.device.createUuid();
    this.clientsByToken.set(token, { server, handleRequest });
    return { url: `${server.origin}/${token}`, unregister: () => this.clientsByToken.delete(token) };
  }

  /**
   * Replaces the listeners that iOS has closed, without an event, while the app was suspended. Returns false when
   * another app has taken a port meanwhile: every URL handed out is then void, as its token may be known to that app.
   */
  reopenListeners(): Promise<boolean> {
    return this.listenerQueue.enqueue(async () => {
      const results = await Promise.all(this.servers.map((server) => server.ensureListening()));
      const havePortsSurvived = results.every(Boolean);
      if (!havePortsSurvived) {
        this.pageToken = this.device.createUuid();
        this.clientsByToken.clear();
      }
      return havePortsSurvived;
    });
  }

  closeListeners(): Promise<void> {
    return this.listenerQueue.enqueue(async () => {
      await Promise.all(this.servers.map((server) => server.close()));
    });
  }

  private get servers(): LoopbackServer[] {
    return [this.pageServer, ...this.clientServers];
  }

  private async routeRequest({ method, target, body }: ParsedRequest): Promise<BufferedResponse> {
    const [token = '', assetName = '', ...runtimePath] = splitPath(target);
    const client = this.clientsByToken.get(token);
    if (method === 'POST' && client) {
      const responseBody = await client.handleRequest(JSON.parse(decodeText(body)) as GatewayRequest);
      const headers = { ...CROSS_ORIGIN_HEADERS, 'Content-Type': 'application/octet-stream' };
      return { statusCode: 200, headers, body: responseBody };
    }

    if (method !== 'GET' || token !== this.pageToken)
      return { statusCode: 403, headers: CROSS_ORIGIN_HEADERS };
    if (assetName === RUNTIMES_DIRECTORY) return serveRuntimeFile(this.runtimes, runtimePath);
    if (!isAssetName(assetName)) return { statusCode: 404 };
    const headers = { 'Content-Type': ASSET_MEDIA_TYPES[assetName] };
    return { statusCode: 200, headers, body: await this.device.assets.readAsset(assetName) };
  }
}

function describeFailure(error: unknown): BufferedResponse {
  return { statusCode: 500, headers: CROSS_ORIGIN_HEADERS, body: encodeText(String(error)) };
}
