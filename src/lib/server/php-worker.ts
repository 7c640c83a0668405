import type { Base64 } from '../../protocol/files';
import { PROJECT_DIRECTORY } from '../../protocol/paths';
import type { PhpRequest, PhpResponseMessage } from '../../protocol/server';
import { ConditionVariable } from '../async/condition-variable';
import { getByteLength } from '../encoding/base64';
import { ProgramEndedError } from '../engine/errors';
import type { SpawnedProcess } from '../engine/spawn';
import { RequestTimeoutError } from './errors';
import type { ResponseWriter } from './response-writer';

export interface WorkerDependencies {
  spawnWorker: (onMessage: (message: unknown) => void) => SpawnedProcess;
  onLog: (data: Base64) => void;
  /** PHP's own limit does not count waiting, so a request that is silent for this long loses its worker. */
  silenceTimeoutMs: number;
}

export type WorkerRequest = Omit<PhpRequest, 'relinkedPaths'>;

interface Exchange {
  response: ResponseWriter;
  /** The part of the body that has arrived before the head. */
  heldChunks: Base64[];
  receivedByteCount: number;
  /** Known when the worker has finished. The last of the body may still be on its way. */
  bodyByteCount?: number;
  lastOutputAtMs: number;
}

/** WebAssembly memory never shrinks, and the SAPI leaks a little with each request. */
const MAX_REQUEST_COUNT = 1000;
const MAX_MEMORY_BYTES = 256 * 1024 * 1024;
const MAX_RELINKED_PATH_COUNT = 200;

/** A PHP process that serves one request at a time. */
export class PhpWorker {
  private readonly process: SpawnedProcess;
  private readonly stateChanges = new ConditionVariable();
  private readonly relinkedPaths = new Set<string>();
  private exchange: Exchange | undefined;
  private failure: Error | undefined;
  private requestCount = 0;
  private memoryByteCount = 0;

  constructor(private readonly dependencies: WorkerDependencies) {
    this.process = dependencies.spawnWorker((message) => this.handleMessage(message as PhpResponseMessage));
    this.process.closeStdin();
    void this.forwardOutput();
  }

  get isReusable(): boolean {
    return !this.failure && this.requestCount < MAX_REQUEST_COUNT && this.memoryByteCount < MAX_MEMORY_BYTES;
  }

  noteRelinkedPath(path: string): void {
    if (this.relinkedPaths.size <= MAX_RELINKED_PATH_COUNT) this.relinkedPaths.add(path);
  }

  /** Writes nothing to `response` when the router declines. Rejects when the worker ends or times out. */
  async serveRequest(request: WorkerRequest, response: ResponseWriter): Promise<void> {
    const exchange: Exchange = {
      response,
      heldChunks: [],
      receivedByteCount: 0,
      lastOutputAtMs: Date.now(),
    };
    this.exchange = exchange;
    this.requestCount += 1;
    const relinkedPaths =
      this.relinkedPaths.size > MAX_RELINKED_PATH_COUNT ? [PROJECT_DIRECTORY] : [...this.relinkedPaths];
    this.relinkedPaths.clear();
    this.process.sendMessage({ ...request, relinkedPaths } satisfies PhpRequest);
    await this.waitForCompletion(exchange);
  }

  stop(): void {
    this.process.kill();
  }

  private async waitForCompletion(exchange: Exchange): Promise<void> {
    const { silenceTimeoutMs } = this.dependencies;
    const isComplete = (): boolean => exchange.receivedByteCount === exchange.bodyByteCount;
    while (!isComplete()) {
      const remainingMs = exchange.lastOutputAtMs + silenceTimeoutMs - Date.now();
      if (remainingMs <= 0) this.failure ??= new RequestTimeoutError(silenceTimeoutMs);
      if (this.failure) throw this.failure;
      await this.stateChanges.waitUntil(() => isComplete() || this.failure !== undefined, remainingMs);
    }
  }

  private handleMessage(message: PhpResponseMessage): void {
    if (!this.exchange) return;
    if (message.type === 'head') {
      const { response, heldChunks } = this.exchange;
      void response.writeHead(message.head);
      for (const data of heldChunks.splice(0)) void response.writeBody(data);
      return;
    }
    this.exchange.bodyByteCount = message.bodyByteCount;
    this.memoryByteCount = message.memoryByteCount;
    this.stateChanges.notifyAll();
  }

  private async forwardOutput(): Promise<void> {
    for await (const { stream, data } of this.process.output) {
      if (stream === 'stderr') this.dependencies.onLog(data);
      else if (this.exchange) await this.forwardBody(this.exchange, data);
    }
    const { exitCode, error } = await this.process.result;
    this.failure ??= error ?? new ProgramEndedError(exitCode);
    this.stateChanges.notifyAll();
  }

  private async forwardBody(exchange: Exchange, data: Base64): Promise<void> {
    const { response, heldChunks } = exchange;
    if (response.statusCode === undefined) heldChunks.push(data);
    else await response.writeBody(data);
    exchange.receivedByteCount += getByteLength(data);
    // An endless stream whose client has left must time out too.
    if (response.isClientConnected) exchange.lastOutputAtMs = Date.now();
    this.stateChanges.notifyAll();
  }
}
