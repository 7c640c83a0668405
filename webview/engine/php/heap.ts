import { POINTER_BYTES } from './abi';
import type { PhpExports } from './emscripten';

const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** C data in PHP's memory. A view is void after the memory has grown, so none is kept across a call into PHP. */
export class Heap {
  constructor(private readonly exports: PhpExports) {}

  viewBytes(address: number, length?: number): Uint8Array {
    return new Uint8Array(this.exports.memory.buffer, address, length);
  }

  viewStruct(address: number): DataView {
    return new DataView(this.exports.memory.buffer, address);
  }

  /** Also reads a pointer: the memory is smaller than 2 GiB. */
  readInt32(address: number): number {
    return this.viewStruct(address).getInt32(0, true);
  }

  writeInt32(address: number, value: number): void {
    this.viewStruct(address).setInt32(0, value, true);
  }

  /** Reads up to a null pointer, or `maxCount` pointers. */
  readPointers(address: number, maxCount: number = Infinity): number[] {
    const pointers: number[] = [];
    while (pointers.length < maxCount) {
      const pointer = this.readInt32(address + pointers.length * POINTER_BYTES);
      if (pointer === 0) break;
      pointers.push(pointer);
    }
    return pointers;
  }

  readString(address: number): string {
    return this.readText(address, this.viewBytes(address).indexOf(0));
  }

  readText(address: number, byteCount: number): string {
    return decoder.decode(this.viewBytes(address, byteCount));
  }

  allocateString(text: string): number {
    return this.allocateBytes(encoder.encode(`${text}\0`));
  }

  allocateInt32Array(values: number[]): number {
    return this.allocateBytes(new Uint8Array(Int32Array.from(values).buffer));
  }

  allocateBytes(bytes: Uint8Array): number {
    const address = this.allocateRegion(bytes.length);
    this.viewBytes(address).set(bytes);
    return address;
  }

  /** The region is not initialised. */
  allocateRegion(byteCount: number): number {
    const address = this.exports.malloc(byteCount);
    if (address === 0) throw new Error(`Out of memory: could not allocate ${byteCount} bytes`);
    return address;
  }

  /** Calls `useAllocation`, then frees `address`. */
  withAllocation<Result>(address: number, useAllocation: (address: number) => Result): Result {
    try {
      return useAllocation(address);
    } finally {
      this.exports.free(address);
    }
  }

  withString<Result>(text: string, useString: (address: number) => Result): Result {
    return this.withAllocation(this.allocateString(text), useString);
  }
}
