import type { WasmImport } from './emscripten';
import type { PhpInstance } from './php-instance';

/** Makes `implementation` report an `ErrnoError` as a system call does: by returning the negated number. */
export function asSystemCall({ fs }: PhpInstance, implementation: WasmImport): WasmImport {
  return (...values) => {
    try {
      return implementation(...values) ?? 0;
    } catch (error) {
      if (error instanceof fs.ErrnoError) return -error.errno;
      throw error;
    }
  };
}

/** Makes `implementation` report an `ErrnoError` as a libc function does: by setting `errno` and returning -1. */
export function asLibcFunction(php: PhpInstance, implementation: WasmImport): WasmImport {
  const makeSystemCall = asSystemCall(php, implementation);
  return (...values) => {
    const result = makeSystemCall(...values) ?? 0;
    if (result >= 0) return result;
    php.heap.writeInt32(php.exports.__errno_location(), -result);
    return -1;
  };
}
