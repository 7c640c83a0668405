import type { Handle } from '../../../../src/protocol/engine';
import type { HandleStreams } from '../../process/handle-streams';
import type { Heap } from '../heap';
import type { HostImports } from '../host-imports';
import type { PhpInstance } from '../php-instance';
import type { DescriptorTable } from './descriptor-table';

type PollImports = Pick<HostImports, 'host_select' | '__syscall_poll' | '__asyncjs__wasm_poll_socket'>;

/** One direction of one descriptor. */
interface Watch {
  descriptor: number;
  direction: 'read' | 'write';
}

/** `struct timeval` is a 64-bit `tv_sec` followed by a 32-bit `tv_usec`. */
const TIMEVAL_MICROSECONDS_OFFSET = 8;
/** `struct pollfd` is a 32-bit descriptor followed by two 16-bit masks. */
const POLLFD = { byteCount: 8, eventsOffset: 4, returnedEventsOffset: 6 };
const POLL_EVENTS = { read: 1, write: 4 };
const POLLNVAL = 32;
const DIRECTIONS = ['read', 'write'] as const;
const BITS_PER_BYTE = 8;
/** While one descriptor stays ready, the app is asked about the others no more often than this. */
const REFRESH_INTERVAL_MS = 5;

/** Implements `select()` and `poll()`. */
export function createPollImports(
  { fs, heap }: PhpInstance,
  descriptors: DescriptorTable,
  streams: HandleStreams,
): PollImports {
  let refreshedAtMs = -Infinity;

  function findHandle({ descriptor, direction }: Watch): Handle | undefined {
    const channel = descriptors.findChannel(fs.getStream(descriptor));
    return direction === 'read' ? channel?.readHandle : channel?.writeHandle;
  }

  function isReady(watch: Watch): boolean {
    const handle = findHandle(watch);
    if (handle === undefined) return true;
    return watch.direction === 'read' ? streams.isReadable(handle) : streams.isWritable(handle);
  }

  function waitUntilAnyIsReady(watches: Watch[], timeoutMs: number): void {
    const pendingWatches = watches.filter((watch) => !isReady(watch));
    const isAnyReady = pendingWatches.length < watches.length;
    const isRefreshDue = pendingWatches.length > 0 && performance.now() - refreshedAtMs > REFRESH_INTERVAL_MS;
    if (isAnyReady && !isRefreshDue) return;

    const [readHandles, writeHandles] = DIRECTIONS.map((direction) =>
      pendingWatches.flatMap((watch) => (watch.direction === direction ? (findHandle(watch) ?? []) : [])),
    );
    streams.waitForHandles({ readHandles, writeHandles }, isAnyReady ? 0 : timeoutMs);
    refreshedAtMs = performance.now();
  }

  return {
    host_select: (descriptorCount, readAddress, writeAddress, exceptionAddress, timeoutAddress) => {
      const viewSet = (address: number): Uint8Array =>
        heap.viewBytes(address, address === 0 ? 0 : Math.ceil(descriptorCount / BITS_PER_BYTE));
      const sets = { read: viewSet(readAddress), write: viewSet(writeAddress) };
      const watches = DIRECTIONS.flatMap((direction) =>
        listDescriptors(sets[direction]).map((descriptor) => ({ descriptor, direction })),
      );
      waitUntilAnyIsReady(watches, readTimeoutMs(heap, timeoutAddress));

      const readyWatches = watches.filter(isReady);
      for (const set of [sets.read, sets.write, viewSet(exceptionAddress)]) set.fill(0);
      for (const { descriptor, direction } of readyWatches) addDescriptor(sets[direction], descriptor);
      return readyWatches.length;
    },

    __syscall_poll: (address, count, timeoutMs) => {
      const entries = Array.from({ length: count }, (_, index) => {
        const struct = heap.viewStruct(address + index * POLLFD.byteCount);
        const descriptor = struct.getInt32(0, true);
        const events = descriptor < 0 ? 0 : struct.getInt16(POLLFD.eventsOffset, true);
        const directions = DIRECTIONS.filter((direction) => events & POLL_EVENTS[direction]);
        return { struct, descriptor, watches: directions.map((direction) => ({ descriptor, direction })) };
      });
      waitUntilAnyIsReady(
        entries.flatMap(({ watches }) => watches),
        timeoutMs < 0 ? Infinity : timeoutMs,
      );

      let readyCount = 0;
      for (const { struct, descriptor, watches } of entries) {
        const readyEvents = watches
          .filter(isReady)
          .reduce((mask, { direction }) => mask | POLL_EVENTS[direction], 0);
        const returnedEvents = descriptor >= 0 && !fs.getStream(descriptor) ? POLLNVAL : readyEvents;
        struct.setInt16(POLLFD.returnedEventsOffset, returnedEvents, true);
        if (returnedEvents !== 0) readyCount += 1;
      }
      return readyCount;
    },

    // PHP calls poll() with the same timeout right after this, so waiting here too would double the timeout.
    __asyncjs__wasm_poll_socket: () => 1,
  };
}

function readTimeoutMs(heap: Heap, address: number): number {
  if (address === 0) return Infinity;
  const timeval = heap.viewStruct(address);
  return (
    Number(timeval.getBigInt64(0, true)) * 1000 + timeval.getInt32(TIMEVAL_MICROSECONDS_OFFSET, true) / 1000
  );
}

/** `set` is an `fd_set`: one bit for each descriptor. */
function listDescriptors(set: Uint8Array): number[] {
  return Array.from({ length: set.length * BITS_PER_BYTE }, (_, descriptor) => descriptor).filter(
    (descriptor) => (set[getByteIndex(descriptor)] ?? 0) & getBitMask(descriptor),
  );
}

function addDescriptor(set: Uint8Array, descriptor: number): void {
  const index = getByteIndex(descriptor);
  set[index] = (set[index] ?? 0) | getBitMask(descriptor);
}

function getByteIndex(descriptor: number): number {
  return Math.floor(descriptor / BITS_PER_BYTE);
}

function getBitMask(descriptor: number): number {
  return 1 << (descriptor % BITS_PER_BYTE);
}
