import type { ChildRequest, Handle } from '../../../src/protocol/engine';
import { type GatewayCalls, type HandleEvent, MAX_WAIT_MS } from '../../../src/protocol/gateway';
import type { CallResponse, HostConnection } from './host-connection';

export interface PollInterest {
  readHandles?: Handle[];
  writeHandles?: Handle[];
}

type PollParameters = GatewayCalls['poll']['parameters'];

interface StreamState {
  receivedChunks: Uint8Array[];
  hasEnded: boolean;
  exitCode?: number;
  isBroken: boolean;
  errorMessage?: string;
  /** What was written since the app last reported room. */
  unconfirmedByteCount: number;
}

/** Lower handles are reserved for those that a process inherits. */
const FIRST_ALLOCATED_HANDLE = 1024;
const WRITE_WINDOW_BYTES = 64 * 1024;
const COALESCED_OUTPUT_BYTES = 16 * 1024;
const COALESCING_INTERVAL_MS = 16;
/** The first writes of an interval leave at once, so that a prompt or a progress line is not delayed. */
const IMMEDIATE_WRITES_PER_INTERVAL = 4;

/** Opens, reads and writes the process's handles. Only `waitForHandles` blocks. */
export class HandleStreams {
  /** The total time spent in `runBlockingCall`. */
  blockedDurationMs = 0;
  /** Runs before the process waits for something outside itself. */
  onBlock: (() => void) | undefined;
  private readonly states = new Map<Handle, StreamState>();
  private nextHandle = FIRST_ALLOCATED_HANDLE;
  private receivedEventCount = 0;
  private intervalStartedAtMs = -Infinity;
  private intervalWriteCount = 0;

  constructor(private readonly host: HostConnection) {}

  createPipe(): { readHandle: Handle; writeHandle: Handle } {
    const handles = { readHandle: this.nextHandle++, writeHandle: this.nextHandle++ };
    this.host.bufferOperation({ type: 'createPipe', ...handles });
    return handles;
  }

  /** Returns a handle for a child to inherit. Reading starts at `offset`, and writing appends. */
  openFile(path: string, offset: number): Handle {
    const handle = this.nextHandle++;
    this.host.bufferOperation({ type: 'openFile', handle, path, offset });
    return handle;
  }

  /** The handle becomes writable when the attempt has ended, and is broken when it has failed. */
  connectSocket(host: string, port: number, timeoutMs: number): Handle {
    const handle = this.nextHandle++;
    this.getState(handle).unconfirmedByteCount = WRITE_WINDOW_BYTES;
    this.host.sendOperation({ type: 'connect', handle, host, port, timeoutMs });
    return handle;
  }

  /** The handle becomes readable when the child has exited. */
  spawnChild(request: ChildRequest): Handle {
    const handle = this.nextHandle++;
    this.host.sendOperation({ ...request, type: 'spawn', handle });
    return handle;
  }

  closeHandle(handle: Handle): void {
    Object.assign(this.getState(handle), { receivedChunks: [], hasEnded: true, isBroken: true });
    this.host.sendOperation({ type: 'close', handle });
  }

  getExitCode(childHandle: Handle): number | undefined {
    return this.getState(childHandle).exitCode;
  }

  getErrorMessage(handle: Handle): string | undefined {
    return this.getState(handle).errorMessage;
  }

  isAnyReady({ readHandles = [], writeHandles = [] }: PollInterest): boolean {
    return (
      readHandles.some((handle) => this.isReadable(handle)) ||
      writeHandles.some((handle) => this.isWritable(handle))
    );
  }

  isReadable(handle: Handle): boolean {
    const { receivedChunks, hasEnded } = this.getState(handle);
    return receivedChunks.length > 0 || hasEnded;
  }

  isWritable(handle: Handle): boolean {
    return this.isBroken(handle) || this.getState(handle).unconfirmedByteCount < WRITE_WINDOW_BYTES;
  }

  isBroken(handle: Handle): boolean {
    return this.getState(handle).isBroken;
  }

  /** Call when `handle` is readable. Returns no bytes at the end of the stream. */
  readBytes(handle: Handle, maxLength: number): Uint8Array {
    const { receivedChunks } = this.getState(handle);
    const chunk = receivedChunks.shift() ?? new Uint8Array();
    if (chunk.length > maxLength) receivedChunks.unshift(chunk.subarray(maxLength));
    return chunk.subarray(0, maxLength);
  }

  /** Like `readBytes`, but the bytes stay unread. */
  peekBytes(handle: Handle, maxLength: number): Uint8Array {
    return this.getState(handle).receivedChunks[0]?.subarray(0, maxLength) ?? new Uint8Array();
  }

  /** Writes as much of `bytes` as the window has room for, and returns that count. */
  writeBytes(handle: Handle, bytes: Uint8Array): number {
    const state = this.getState(handle);
    const data = bytes.subarray(0, WRITE_WINDOW_BYTES - state.unconfirmedByteCount);
    state.unconfirmedByteCount += data.length;
    this.host.bufferOperation({ type: 'write', handle, data });

    this.flushIfDue();
    this.intervalWriteCount += 1;
    const isImmediate = this.intervalWriteCount <= IMMEDIATE_WRITES_PER_INTERVAL;
    if (isImmediate || this.host.bufferedByteCount >= COALESCED_OUTPUT_BYTES) this.host.flushOperations();
    return data.length;
  }

  /** No timer fires while a program runs, so the program calls this periodically. */
  flushIfDue(): void {
    const nowMs = performance.now();
    if (nowMs - this.intervalStartedAtMs < COALESCING_INTERVAL_MS) return;
    this.intervalStartedAtMs = nowMs;
    this.intervalWriteCount = 0;
    this.host.flushOperations();
  }

  /** Blocks until one of the handles is ready, and returns false after `timeoutMs`. With no handles it sleeps. */
  waitForHandles(interest: PollInterest, timeoutMs: number): boolean {
    if (this.isAnyReady(interest)) return true;

    const deadlineMs = performance.now() + timeoutMs;
    const getRemainingMs = (): number => Math.max(0, deadlineMs - performance.now());
    const pollUntilReady = (): boolean => {
      do {
        const parameters = this.createPollParameters(interest, getRemainingMs());
        this.applyPollResponse(parameters, this.host.tryCall('poll', parameters));
      } while (!this.isAnyReady(interest) && getRemainingMs() > 0);
      return this.isAnyReady(interest);
    };
    return timeoutMs > 0 ? this.runBlockingCall(pollUntilReady) : pollUntilReady();
  }

  runBlockingCall<Result>(makeCall: () => Result): Result {
    this.onBlock?.();
    const startedAtMs = performance.now();
    const result = makeCall();
    this.blockedDurationMs += performance.now() - startedAtMs;
    return result;
  }

  /** Makes one poll without blocking. It ends the poll before it. */
  async pollAsync(interest: PollInterest): Promise<void> {
    const parameters = this.createPollParameters(interest, Infinity);
    this.applyPollResponse(parameters, await this.host.tryPollAsync(parameters));
  }

  private createPollParameters(
    { readHandles = [], writeHandles = [] }: PollInterest,
    timeoutMs: number,
  ): PollParameters {
    const { receivedEventCount } = this;
    return {
      readHandles,
      writeHandles,
      timeoutMs: Math.ceil(Math.min(timeoutMs, MAX_WAIT_MS)),
      receivedEventCount,
    };
  }

  private applyPollResponse(parameters: PollParameters, response: CallResponse<'poll'> | undefined): void {
    // Polls that overlap receive the same events.
    if (!response || parameters.receivedEventCount !== this.receivedEventCount) return;
    this.receivedEventCount += response.events.length;
    for (const event of response.events) this.applyEvent(event, response.blobs);
  }

  private applyEvent(event: HandleEvent, blobs: Uint8Array[]): void {
    const state = this.getState(event.handle);
    switch (event.type) {
      case 'data':
        state.receivedChunks.push(...blobs.splice(0, 1));
        break;
      case 'end':
        state.hasEnded = true;
        state.exitCode = event.exitCode;
        break;
      case 'writable':
        state.unconfirmedByteCount = 0;
        break;
      case 'broken':
        state.isBroken = true;
        state.errorMessage = event.errorMessage;
        break;
    }
  }

  private getState(handle: Handle): StreamState {
    let state = this.states.get(handle);
    if (!state) {
      state = { receivedChunks: [], hasEnded: false, isBroken: false, unconfirmedByteCount: 0 };
      this.states.set(handle, state);
    }
    return state;
  }
}
