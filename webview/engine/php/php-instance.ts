import { getRuntimeFileUrl } from '../../../src/protocol/runtimes';
import { createAllocationImports, getRuntimeEnvironment } from '../runtimes/extensions';
import type { LoadedRuntime } from '../runtimes/loaded-runtime';
import type { EmscriptenFs, EmscriptenModule, PhpExports, PhpLoader, WasmImport } from './emscripten';

declare const phpLoader: PhpLoader;
declare function importScripts(url: string): void;

/** The loader implements these with promises or timers, which never settle while PHP blocks the worker. */
const HOST_IMPORT_NAMES = [
  '__syscall_connect',
  '__syscall_fdatasync',
  '_setitimer_js',
  'check_interrupts',
  'emscripten_sleep',
  'fd_sync',
  'host_select',
  'js_fd_read',
  'js_getpid',
] as const;

export type HostImports = Record<(typeof HOST_IMPORT_NAMES)[number], WasmImport>;

export interface PhpInstance {
  fs: EmscriptenFs;
  exports: PhpExports;
  /** Calls an export whose parameters are C strings. */
  callWithStrings(exportName: string, ...values: string[]): number;
  /** Calls the loader's own implementation of an import. */
  callLoaderImport(importName: string, ...values: number[]): number;
  /** An instance exists before its process does, so these are bound late. */
  bindHostImports(hostImports: HostImports): void;
}

/** Instantiates PHP without starting it. */
export async function createPhpInstance(loadedRuntime: LoadedRuntime): Promise<PhpInstance> {
  const { version, phpModule } = loadedRuntime;
  disableJspiInstrumentation();
  importScripts(getRuntimeFileUrl(version, 'php-loader.js'));

  let hostImports: HostImports | undefined;
  let loaderImports: Record<string, WasmImport> = {};
  let exports!: PhpExports;
  let runtime!: EmscriptenModule;
  const allocationImports = createAllocationImports(() => exports);

  await new Promise<void>((resolve, reject) => {
    runtime = phpLoader.init('WORKER', {
      ENV: { LOGNAME: undefined, _: undefined, ...getRuntimeEnvironment(loadedRuntime) },
      onAbort: reject,
      onRuntimeInitialized: resolve,
      instantiateWasm: (imports, receiveInstance) => {
        loaderImports = { ...imports.env };
        Object.assign(imports.env, allocationImports);
        for (const name of HOST_IMPORT_NAMES) {
          const forwardCall: WasmImport = (...values) => hostImports?.[name](...values);
          imports.env[name] = Object.assign(forwardCall, { sig: loaderImports[name]?.sig });
        }
        WebAssembly.instantiate(phpModule, imports)
          .then((instance) => {
            exports = instance.exports as unknown as PhpExports;
            receiveInstance(instance, phpModule);
          })
          .catch(reject);
      },
    });
  });

  return {
    fs: runtime.FS,
    exports,
    callWithStrings: (exportName, ...values) =>
      runtime.ccall(
        exportName,
        'number',
        values.map(() => 'string'),
        values,
      ),
    callLoaderImport: (importName, ...values) => {
      const loaderImport = loaderImports[importName];
      if (!loaderImport) throw new Error(`The PHP loader has no import named ${importName}`);
      return loaderImport(...values) ?? 0;
    },
    bindHostImports: (boundImports) => {
      hostImports = boundImports;
    },
  };
}

/** The loader wraps imports and exports for JSPI, which most WebViews lack. Identity functions undo that. */
function disableJspiInstrumentation(): void {
  // The loader calls `Suspending` with `new`, so this cannot be an arrow function.
  function returnUnwrapped(wrappedFunction: unknown): unknown {
    return wrappedFunction;
  }
  Object.assign(WebAssembly, { Suspending: returnUnwrapped, promising: returnUnwrapped });
}
