import { POINTER_BYTES } from './abi';
import type { WasmImport } from './emscripten';
import type { Heap } from './heap';

const MAX_VARIABLE_COUNT = 8192;

export interface ReservedEnvironment {
  imports: Record<string, WasmImport>;
  /** Call once, before PHP starts. */
  setVariables: (variables: Record<string, string>) => void;
}

/**
 * libc builds `environ` while the instance is prewarmed, before its process is known, and the binary does not export
 * `setenv`. So libc is given an empty array with room to spare, which is filled in later.
 */
export function reserveEnvironment(getHeap: () => Heap): ReservedEnvironment {
  let environAddress = 0;
  const writeEntries = (entries: string[]): void => {
    const heap = getHeap();
    const pointers = [...entries.map((entry) => heap.allocateString(entry)), 0];
    pointers.forEach((pointer, index) => heap.writeInt32(environAddress + index * POINTER_BYTES, pointer));
  };

  return {
    imports: {
      environ_sizes_get: (countAddress, textSizeAddress) => {
        getHeap().writeInt32(countAddress, MAX_VARIABLE_COUNT);
        getHeap().writeInt32(textSizeAddress, 1);
        return 0;
      },
      environ_get: (address) => {
        environAddress = address;
        writeEntries([]);
        return 0;
      },
    },
    setVariables: (variables) => {
      const entries = Object.entries(variables).map(([name, value]) => `${name}=${value}`);
      if (entries.length > MAX_VARIABLE_COUNT)
        throw new Error(
          `The environment has ${entries.length} variables; the limit is ${MAX_VARIABLE_COUNT}`,
        );
      writeEntries(entries);
    },
  };
}
