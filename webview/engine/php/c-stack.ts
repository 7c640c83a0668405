import type { PhpExports } from './emscripten';
import type { Heap } from './heap';

const STACK_ALIGNMENT_BYTES = 16;
/** As on Linux. Pages that are never touched cost no memory. */
const MAIN_STACK_BYTES = 8 * 1024 * 1024;

/** Makes the region of `byteCount` bytes at `address` the C stack, which grows downwards. */
export function switchStack(exports: PhpExports, address: number, byteCount: number): void {
  const stackEnd = address + byteCount;
  exports._emscripten_stack_restore(stackEnd - (stackEnd % STACK_ALIGNMENT_BYTES));
}

/**
 * Nothing guards the 1 MB C stack that PHP is linked with: an overflow overwrites PHP's globals without a trap.
 * With a larger one, recursion first meets PHP's own limit or that of the JavaScript engine, and both throw.
 */
export function enlargeMainStack(exports: PhpExports, heap: Heap): void {
  switchStack(exports, heap.allocateRegion(MAIN_STACK_BYTES), MAIN_STACK_BYTES);
}
