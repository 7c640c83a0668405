import type { Handle } from '../../../src/protocol/engine';
import type { HandleStreams } from '../process/handle-streams';
import type { HandleDevices } from './handle-devices';
import type { HostImports, PhpInstance } from './php-instance';

/** `struct timeval` is a 64-bit `tv_sec` followed by a 32-bit `tv_usec`. */
const TIMEVAL_MICROSECONDS_OFFSET = 8;
const BITS_PER_BYTE = 8;

/** An `fd_set` in WebAssembly memory. A null pointer is an empty set. */
class DescriptorSet {
  private readonly bytes: Uint8Array;

  constructor(memory: WebAssembly.Memory, address: number, descriptorCount: number) {
    const byteCount = address === 0 ? 0 : Math.ceil(descriptorCount / BITS_PER_BYTE);
    this.bytes = new Uint8Array(memory.buffer, address, byteCount);
  }

  getDescriptors(): number[] {
    return Array.from({ length: this.bytes.length * BITS_PER_BYTE }, (_, descriptor) => descriptor).filter(
      (descriptor) => (this.bytes[getByteIndex(descriptor)] ?? 0) & getBitMask(descriptor),
    );
  }

  setDescriptors(descriptors: number[]): void {
    this.bytes.fill(0);
    for (const descriptor of descriptors) {
      const index = getByteIndex(descriptor);
      this.bytes[index] = (this.bytes[index] ?? 0) | getBitMask(descriptor);
    }
  }
}

/** Implements `select()`. */
export function createSelectImport(
  { exports: { memory } }: PhpInstance,
  devices: HandleDevices,
  streams: HandleStreams,
): Pick<HostImports, 'host_select'> {
  const findHandles = (descriptors: number[]): Handle[] =>
    descriptors.flatMap((descriptor) => devices.findHandle(descriptor) ?? []);
  const filterReady = (descriptors: number[], isReady: (handle: Handle) => boolean): number[] =>
    descriptors.filter((descriptor) => findHandles([descriptor]).every(isReady));

  return {
    host_select: (descriptorCount, readAddress, writeAddress, exceptionAddress, timeoutAddress) => {
      const readSet = new DescriptorSet(memory, readAddress, descriptorCount);
      const writeSet = new DescriptorSet(memory, writeAddress, descriptorCount);
      const readDescriptors = readSet.getDescriptors();
      const writeDescriptors = writeSet.getDescriptors();

      const interest = {
        readHandles: findHandles(readDescriptors),
        writeHandles: findHandles(writeDescriptors),
      };
      const includesFile = [...readDescriptors, ...writeDescriptors].some(
        (descriptor) => devices.findHandle(descriptor) === undefined,
      );
      streams.waitForHandles(interest, includesFile ? 0 : readTimeoutMs(memory, timeoutAddress));

      const readable = filterReady(readDescriptors, (handle) => streams.isReadable(handle));
      const writable = filterReady(writeDescriptors, (handle) => streams.isWritable(handle));
      readSet.setDescriptors(readable);
      writeSet.setDescriptors(writable);
      new DescriptorSet(memory, exceptionAddress, descriptorCount).setDescriptors([]);
      return readable.length + writable.length;
    },
  };
}

function readTimeoutMs(memory: WebAssembly.Memory, address: number): number {
  if (address === 0) return Infinity;
  const timeval = new DataView(memory.buffer, address);
  return (
    Number(timeval.getBigInt64(0, true)) * 1000 + timeval.getInt32(TIMEVAL_MICROSECONDS_OFFSET, true) / 1000
  );
}

function getByteIndex(descriptor: number): number {
  return Math.floor(descriptor / BITS_PER_BYTE);
}

function getBitMask(descriptor: number): number {
  return 1 << (descriptor % BITS_PER_BYTE);
}
