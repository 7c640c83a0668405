import { FileError } from '../../../src/protocol/files';
import type { GatewayCall, GatewayCalls, GatewayMethod } from '../../../src/protocol/gateway';
import { getBaseName } from '../../../src/protocol/paths';
import type { EntryTree } from '../files/entry-tree';
import { type GatewayResponse, sendAsyncRequest, sendBlockingRequest } from './gateway-client';
import { OperationBuffer } from './operation-buffer';
import type { WorkerOperation } from './worker-messages';

export type CallResponse<Method extends GatewayMethod> = GatewayCalls[Method]['result'] & {
  blobs: Uint8Array[];
};

/** The most data that one message carries over the bridge, give or take one write. */
export const MESSAGE_DATA_BYTES = 256 * 1024;
/** A window of operations ends at either limit. At most two windows are unacknowledged. */
const WINDOW_BYTES = 1024 * 1024;
const WINDOW_MESSAGE_COUNT = 128;
/** As a request's `changeSequence`, it asks for no changes. */
const NO_CHANGES = Number.MAX_SAFE_INTEGER;
const MAX_CACHE_AGE_MS = 250;

/**
 * A process's two channels to the app. Side effects leave as one ordered stream of operations. Everything else is a
 * gateway call, which the app answers after it has applied the earlier operations, and which refreshes `tree`.
 */
export class HostConnection {
  private readonly buffer = new OperationBuffer();
  private idleFlushTimer: ReturnType<typeof setTimeout> | undefined;
  private hasEnded = false;
  private sentOperationCount = 0;
  private operationCountBeforeWindow = 0;
  private windowByteCount = 0;
  private windowMessageCount = 0;
  private synchronizedAtMs = performance.now();

  constructor(
    private readonly operationPort: MessagePort,
    private readonly gatewayUrl: string,
    private readonly tree: EntryTree,
  ) {}

  get bufferedByteCount(): number {
    return this.buffer.byteCount;
  }

  /** The operation leaves with the next flush or call, when the buffer is full, or when the worker is idle. */
  bufferOperation(operation: WorkerOperation): void {
    this.buffer.addOperation(operation);
    this.idleFlushTimer ??= setTimeout(() => {
      this.idleFlushTimer = undefined;
      if (!this.hasEnded) this.flushOperations();
    });
    if (this.buffer.byteCount < MESSAGE_DATA_BYTES) return;
    this.postOperations('path' in operation ? operation.path : undefined);
    this.applyBackpressure();
  }

  sendOperation(operation: WorkerOperation): void {
    this.buffer.addOperation(operation);
    this.flushOperations();
  }

  /** The app refuses requests after this operation, so it must not be followed by one. */
  sendLastOperation(operation: WorkerOperation): void {
    this.buffer.addOperation(operation);
    this.postOperations();
    this.hasEnded = true;
  }

  flushOperations(): void {
    this.postOperations();
    this.applyBackpressure();
  }

  /** Makes the next access to a file fetch the changes first. */
  expireCache(): void {
    this.synchronizedAtMs = -Infinity;
  }

  synchronizeIfStale(): void {
    if (performance.now() - this.synchronizedAtMs > MAX_CACHE_AGE_MS) this.call('synchronize', {});
  }

  /** Repeats the call while the gateway cannot be reached. Throws a `FileError` when the app reports one. */
  call<Method extends GatewayMethod>(
    method: Method,
    parameters: GatewayCalls[Method]['parameters'],
  ): CallResponse<Method> {
    for (;;) {
      const response = this.tryCall(method, parameters);
      if (response) return response;
    }
  }

  /** Returns undefined when the gateway cannot be reached. */
  tryCall<Method extends GatewayMethod>(
    method: Method,
    parameters: GatewayCalls[Method]['parameters'],
  ): CallResponse<Method> | undefined {
    this.postOperations();
    const response = sendBlockingRequest(this.gatewayUrl, {
      ...({ method, parameters } as GatewayCall),
      operationCount: this.sentOperationCount,
      changeSequence: this.tree.version.changeSequence,
    });
    if (!response) return undefined;

    this.startWindow();
    this.applyChanges(response);
    return unwrapResponse(response);
  }

  /** Polls without blocking. The cache may move on meanwhile, so this asks for no changes and expires it. */
  async tryPollAsync(
    parameters: GatewayCalls['poll']['parameters'],
  ): Promise<CallResponse<'poll'> | undefined> {
    this.flushOperations();
    const sequenceNumbers = {
      operationCount: this.sentOperationCount,
      changeSequence: NO_CHANGES,
    };
    const response = await sendAsyncRequest(this.gatewayUrl, {
      method: 'poll',
      parameters,
      ...sequenceNumbers,
    });
    this.expireCache();
    return response && unwrapResponse<'poll'>(response);
  }

  private applyChanges({ changes, changeSequence }: GatewayResponse): void {
    this.synchronizedAtMs = performance.now();
    this.tree.version.changeSequence = changeSequence;
    if (changes !== 'unknown') return changes.forEach((change) => this.tree.applyChange(change));

    for (const path of this.tree.forgetAllButOpenFiles()) {
      const [listing] = this.call('lookUp', { paths: [path] }).listings;
      const status = new Map(listing?.entries).get(getBaseName(path));
      this.tree.applyChange({ path, status, isRelinked: false, changedRanges: 'all' });
    }
  }

  private postOperations(growingFilePath?: string): void {
    this.windowByteCount += this.buffer.byteCount;
    const operations =
      growingFilePath === undefined
        ? this.buffer.takeOperations()
        : this.buffer.takeOperationsWhileWriting(growingFilePath);
    if (operations.length === 0) return;
    const buffers = operations.flatMap((operation) => ('data' in operation ? [operation.data.buffer] : []));
    this.operationPort.postMessage(operations, buffers);
    this.sentOperationCount += operations.length;
    this.windowMessageCount += 1;
  }

  /** Waits only for the previous window, so that the app applies this one while the process fills the next. */
  private applyBackpressure(): void {
    while (this.windowByteCount > WINDOW_BYTES || this.windowMessageCount > WINDOW_MESSAGE_COUNT) {
      const response = sendBlockingRequest(this.gatewayUrl, {
        method: 'synchronize',
        parameters: {},
        operationCount: this.operationCountBeforeWindow,
        // The cache holds writes that the app has not applied yet, which an older change would overwrite.
        changeSequence: NO_CHANGES,
      });
      if (response) this.startWindow();
    }
  }

  private startWindow(): void {
    this.operationCountBeforeWindow = this.sentOperationCount;
    this.windowByteCount = 0;
    this.windowMessageCount = 0;
  }
}

function unwrapResponse<Method extends GatewayMethod>({
  outcome,
  blobs,
}: GatewayResponse): CallResponse<Method> {
  if ('errorCode' in outcome) throw new FileError(outcome.errorCode, outcome.path);
  return { ...outcome.result, blobs };
}
