import { switchStack } from './c-stack';
import type { PhpExports, WasmImport } from './emscripten';
import type { Heap } from './heap';

/** WebAssembly's JavaScript Promise Integration, which can suspend and resume a call stack. */
interface Jspi {
  Suspending: new (suspendingImport: (...values: number[]) => Promise<number>) => WasmImport;
  promising: (wasmFunction: unknown) => () => Promise<number>;
}

interface Continuation {
  resume: () => void;
  unwind?: (reason: unknown) => void;
}

export interface FiberSupport {
  /** libc's `ucontext` functions, on which PHP builds `Fiber`. */
  imports: Record<string, WasmImport>;
  callEntryPoint: (entryPoint: () => number) => Promise<number>;
}

type GetInstance = () => { exports: PhpExports; heap: Heap };

/** `uc_stack.ss_sp` and `uc_stack.ss_size` in `ucontext_t`. */
const STACK_ADDRESS_OFFSET = 8;
const STACK_SIZE_OFFSET = 16;
const UNSUPPORTED_MESSAGE =
  'Fibers are not available on this device. They need iOS 27 or Android System WebView 137.';

/** Must run before the loader does. */
export function createFiberSupport(getInstance: GetInstance): FiberSupport {
  const jspi = takeJspi();
  return jspi ? createJspiFibers(jspi, getInstance) : createFailingFibers(getInstance);
}

/** The loader wraps its imports and exports for JSPI, which most WebViews lack. Identity functions undo that. */
export function takeJspi(): Jspi | undefined {
  const { Suspending, promising } = WebAssembly as Partial<Jspi>;
  // The loader calls `Suspending` with `new`, so this cannot be an arrow function.
  function returnUnwrapped(wrappedFunction: unknown): unknown {
    return wrappedFunction;
  }
  Object.assign(WebAssembly, { Suspending: returnUnwrapped, promising: returnUnwrapped });
  return Suspending && promising && { Suspending, promising };
}

/** JSPI switches the engine's stack. The C stack is in PHP's memory, and is switched here. */
function createJspiFibers({ Suspending, promising }: Jspi, getInstance: GetInstance): FiberSupport {
  const continuationByContext = new Map<number, Continuation>();
  const unwindReason = new Error('The fiber has finished');
  let failEntryPoint: (error: unknown) => void;

  function makeContext(context: number, functionIndex: number): void {
    const { exports, heap } = getInstance();
    const stackAddress = heap.readInt32(context + STACK_ADDRESS_OFFSET);
    const stackByteCount = heap.readInt32(context + STACK_SIZE_OFFSET);
    // A finished fiber stays suspended in its last switch. Its engine stack is freed when PHP reuses the address.
    continuationByContext.get(context)?.unwind?.(unwindReason);
    continuationByContext.set(context, {
      resume: () => {
        switchStack(exports, stackAddress, stackByteCount);
        promising(exports.__indirect_function_table.get(functionIndex))().catch((error: unknown) => {
          if (error !== unwindReason) failEntryPoint(error);
        });
      },
    });
  }

  async function swapContext(sourceContext: number, targetContext: number): Promise<number> {
    const { exports } = getInstance();
    const target = continuationByContext.get(targetContext);
    if (!target) throw new Error(`No fiber has the context at address ${targetContext}`);
    const stackPointer = exports.emscripten_stack_get_current();
    await new Promise<void>((resume, unwind) => {
      continuationByContext.set(sourceContext, { resume, unwind });
      // The target must not run before the source is suspended.
      queueMicrotask(target.resume);
    });
    exports._emscripten_stack_restore(stackPointer);
    return 0;
  }

  return {
    imports: { getcontext: () => 0, makecontext: makeContext, swapcontext: new Suspending(swapContext) },
    callEntryPoint: (entryPoint) =>
      new Promise((resolve, reject) => {
        failEntryPoint = reject;
        promising(entryPoint)().then(resolve, reject);
      }),
  };
}

/** A switch that returns at once looks to PHP like a fiber that has thrown. */
function createFailingFibers(getInstance: GetInstance): FiberSupport {
  function throwUnsupportedError(): number {
    const { exports, heap } = getInstance();
    heap.withString(UNSUPPORTED_MESSAGE, (format) => exports.zend_throw_error(0, format, 0));
    return 0;
  }
  return {
    imports: { getcontext: () => 0, makecontext: () => undefined, swapcontext: throwUnsupportedError },
    callEntryPoint: async (entryPoint) => entryPoint(),
  };
}
