import {
  type ChildRequest,
  type Handle,
  type InheritedHandle,
  STDERR_HANDLE,
  STDIN_HANDLE,
  STDOUT_HANDLE,
  type TerminalMode,
} from '../../protocol/engine';
import type { Base64 } from '../../protocol/files';
import type { GatewayCalls, HandleEvent } from '../../protocol/gateway';
import type { ConditionVariable } from '../async/condition-variable';
import { type Endpoint, NULL_ENDPOINT, type SharedEndpoint, shareEndpoint } from './endpoint';

export interface QueuedEvent {
  event: HandleEvent;
  data?: Base64;
}

/** The endpoints of one process, and the events that it has not acknowledged. */
export class HandleTable {
  private readonly endpoints = new Map<Handle, SharedEndpoint>();
  private unacknowledgedEvents: QueuedEvent[] = [];
  private acknowledgedEventCount = 0;
  private latestPollId = 0;

  constructor(
    initialEndpoints: Map<Handle, Endpoint>,
    private readonly stateChanges: ConditionVariable,
  ) {
    for (const [handle, endpoint] of initialEndpoints) this.openHandle(handle, endpoint);
  }

  openHandle(handle: Handle, endpoint: Endpoint): void {
    this.closeHandle(handle);
    this.endpoints.set(handle, shareEndpoint(endpoint));
  }

  createChildEndpoints(handles: ChildRequest['handles']): Map<Handle, Endpoint> {
    const endpoints = new Map<Handle, Endpoint>(
      [STDIN_HANDLE, STDOUT_HANDLE, STDERR_HANDLE].map((handle) => [handle, NULL_ENDPOINT]),
    );
    for (const [childHandle, parentHandle] of new Map(handles)) {
      endpoints.set(childHandle, this.endpoints.get(parentHandle)?.createReference() ?? NULL_ENDPOINT);
    }
    return endpoints;
  }

  describeHandles(): InheritedHandle[] {
    return [...this.endpoints].map(([handle, { terminalSize, terminalMode }]) => ({
      handle,
      terminalSize,
      terminalMode: terminalMode?.getState(),
    }));
  }

  setTerminalMode(handle: Handle, mode: TerminalMode): void {
    this.endpoints.get(handle)?.terminalMode?.setState(mode);
  }

  async writeData(handle: Handle, data: Base64): Promise<void> {
    await this.endpoints.get(handle)?.writer?.write(data);
  }

  closeHandle(handle: Handle): void {
    this.endpoints.get(handle)?.close();
    this.endpoints.delete(handle);
  }

  /** Also ends the poll that is waiting. */
  closeAllHandles(): void {
    for (const handle of [...this.endpoints.keys()]) this.closeHandle(handle);
    this.supersedePoll();
  }

  /** A new poll ends the previous one, whose connection has usually failed. */
  async pollEvents(parameters: GatewayCalls['poll']['parameters']): Promise<QueuedEvent[]> {
    const { readHandles, writeHandles, timeoutMs, receivedEventCount } = parameters;
    if (receivedEventCount < this.acknowledgedEventCount) return [];
    this.unacknowledgedEvents = this.unacknowledgedEvents.slice(
      receivedEventCount - this.acknowledgedEventCount,
    );
    this.acknowledgedEventCount = receivedEventCount;

    const pollId = this.supersedePoll();
    if (this.unacknowledgedEvents.length > 0) return this.unacknowledgedEvents;

    const hasEvent = (): boolean =>
      readHandles.some((handle) => this.endpoints.get(handle)?.reader?.isReady()) ||
      writeHandles.some((handle) => this.collectWriteEvents(handle).length > 0);
    await this.stateChanges.waitUntil(() => pollId !== this.latestPollId || hasEvent(), timeoutMs);
    if (pollId !== this.latestPollId) return [];

    this.unacknowledgedEvents = [
      ...readHandles.flatMap((handle) => this.collectReadEvents(handle)),
      ...writeHandles.flatMap((handle) => this.collectWriteEvents(handle)),
    ];
    return this.unacknowledgedEvents;
  }

  private supersedePoll(): number {
    this.latestPollId += 1;
    this.stateChanges.notifyAll();
    return this.latestPollId;
  }

  private collectReadEvents(handle: Handle): QueuedEvent[] {
    const reader = this.endpoints.get(handle)?.reader;
    if (!reader?.isReady()) return [];
    return reader
      .read()
      .map((result) =>
        result.type === 'data'
          ? { event: { handle, type: 'data' }, data: result.data }
          : { event: { handle, ...result } },
      );
  }

  private collectWriteEvents(handle: Handle): QueuedEvent[] {
    const writer = this.endpoints.get(handle)?.writer;
    const state = writer?.getState() ?? 'broken';
    return state === 'full' ? [] : [{ event: { handle, type: state, errorMessage: writer?.errorMessage } }];
  }
}
