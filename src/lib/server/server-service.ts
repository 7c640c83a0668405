import { createStore } from 'zustand/vanilla';
import { STDERR_HANDLE } from '../../protocol/engine';
import { FileError } from '../../protocol/files';
import { SERVER_WORKER_COMMAND } from '../../protocol/server';
import type { AppProgram } from '../engine/engine';
import type { EngineProcess } from '../engine/engine-process';
import { EXIT_CODES, type SpawnFactory, type SpawnTarget } from '../engine/spawn';
import { toError } from '../errors/to-error';
import { resolveRealPath } from '../files/resolve-real-path';
import type { Volume } from '../files/volume';
import { PortInUseError, type Sockets } from '../platform/sockets';
import { InvalidServerAddressError, ServerRunningError } from './errors';
import { findFreePort } from './find-free-port';
import type { WorkerDependencies } from './php-worker';
import { ServerActivity } from './server-activity';
import { MAX_PORT, MIN_PORT, parseServerCommand, type ServerArguments } from './server-command';
import type { Site } from './server-variables';
import { WebServer } from './web-server';

export interface RunningServer {
  /** The volume of its project. */
  rootPath: string;
  server: WebServer;
  process: EngineProcess;
}

/** Every accepted host name means loopback: the server is never reachable from another device. */
const ADDRESS_PATTERN = /^(localhost|127\.0\.0\.1|0\.0\.0\.0|\[::1?\]):(\d+)$/;

/** Runs `php -S` for the engine, since PHP itself cannot listen. The Server screen spawns the same command. */
export class ServerService {
  readonly store = createStore<{ servers: RunningServer[] }>(() => ({ servers: [] }));
  /** Unlike the store, it also has the servers that are still starting. */
  private readonly portByRootPath = new Map<string, number>();

  constructor(
    private readonly sockets: Sockets,
    private readonly engine: SpawnFactory,
    private readonly getRuntimeVersion: (project: SpawnTarget) => string,
    private readonly takeDebugIniLines: (rootPath: string) => string[] | undefined,
  ) {}

  readonly findAppProgram = (command: string[]): AppProgram | undefined => {
    const serverArguments = parseServerCommand(command);
    return serverArguments && ((process) => this.runServer(process, serverArguments));
  };

  /** A server whose port another app has taken meanwhile fails. */
  async reopenListeners(): Promise<void> {
    for (const { server, process } of this.store.getState().servers) {
      await server
        .reopenListener()
        .catch((error: unknown) => process.stop({ exitCode: EXIT_CODES.failure, error: toError(error) }));
    }
  }

  private async runServer(process: EngineProcess, serverArguments: ServerArguments): Promise<void> {
    const { project, cwd, env } = process.request;
    const volume = await process.volume;
    const site = {
      ...(await resolveSite(volume, cwd, serverArguments)),
      runtimeVersion: this.getRuntimeVersion(project),
    };
    const runningPort = this.portByRootPath.get(project.rootPath);
    if (runningPort !== undefined) throw new ServerRunningError(runningPort);
    this.portByRootPath.set(project.rootPath, site.port);

    const spawn = this.engine.createSpawn(project);
    const createSpawner =
      (extraIniLines: string[]): WorkerDependencies['spawnWorker'] =>
      (onMessage) =>
        spawn([SERVER_WORKER_COMMAND, ...serverArguments.iniLines, ...extraIniLines], cwd, env, {
          onMessage,
        });
    const activity = new ServerActivity((data) =>
      process.receiveOperations([{ type: 'write', handle: STDERR_HANDLE, data }]),
    );
    const server = new WebServer(site, activity, {
      sockets: this.sockets,
      volume,
      spawnWorker: createSpawner([]),
      takeDebugSpawner: () => {
        const debugIniLines = this.takeDebugIniLines(project.rootPath);
        return debugIniLines && createSpawner(debugIniLines);
      },
    });
    try {
      await this.serveUntilStopped({ rootPath: project.rootPath, server, process });
    } finally {
      this.portByRootPath.delete(project.rootPath);
      this.store.setState(({ servers }) => ({ servers: servers.filter((other) => other.server !== server) }));
      await server.close();
    }
  }

  private async serveUntilStopped(runningServer: RunningServer): Promise<void> {
    const { server, process } = runningServer;
    const { hostName, port, runtimeVersion } = server.site;
    try {
      await server.reopenListener();
    } catch (error) {
      if (!(error instanceof PortInUseError)) throw error;
      const freePort = await findFreePort(this.sockets, port);
      server.activity.printLine(
        `Failed to listen on ${hostName}:${port} (reason: Address already in use). Port ${freePort} is free.`,
      );
      return process.stop({ exitCode: EXIT_CODES.failure });
    }
    this.store.setState(({ servers }) => ({ servers: [...servers, runningServer] }));
    process.receiveOperations([{ type: 'reportStart' }]);
    server.activity.printLine(
      `PHP ${runtimeVersion} Development Server (http://${hostName}:${port}) started`,
    );
    await process.ended;
  }
}

async function resolveSite(
  volume: Volume,
  cwd: string,
  { address, documentRoot, routerScript }: ServerArguments,
): Promise<Omit<Site, 'runtimeVersion'>> {
  const [, host, portText] = ADDRESS_PATTERN.exec(address) ?? [];
  const port = Number(portText);
  if (!(port >= MIN_PORT && port <= MAX_PORT)) throw new InvalidServerAddressError(address);

  const resolvePath = async (path: string, type: 'file' | 'directory'): Promise<string> => {
    const resolved = await resolveRealPath(volume, path, cwd);
    if (resolved?.status.type !== type) throw new FileError(resolved ? 'EINVAL' : 'ENOENT', path);
    return resolved.path;
  };
  return {
    hostName: host === '127.0.0.1' ? host : 'localhost',
    port,
    documentRoot: await resolvePath(documentRoot, 'directory'),
    routerPath: routerScript === undefined ? undefined : await resolvePath(routerScript, 'file'),
  };
}
