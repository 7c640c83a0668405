import { getRuntimeFileUrl } from '../../../src/protocol/runtimes';
import { createAllocationImports, getRuntimeEnvironment } from '../runtimes/extensions';
import type { LoadedRuntime } from '../runtimes/loaded-runtime';
import { enlargeMainStack } from './c-stack';
import type { EmscriptenFs, EmscriptenModule, PhpExports, PhpLoader, WasmImport } from './emscripten';
import { reserveEnvironment } from './environment';
import { createFiberSupport } from './fibers';
import { Heap } from './heap';
import { HOST_IMPORT_NAMES, type HostImports } from './host-imports';
import { FunctionTable } from './zend/function-table';
import { ZendApi } from './zend/zend-api';

declare const phpLoader: PhpLoader;
declare function importScripts(url: string): void;

export interface PhpInstance {
  version: string;
  fs: EmscriptenFs;
  exports: PhpExports;
  heap: Heap;
  zend: ZendApi;
  functions: FunctionTable;
  /** Runs PHP code. A direct call of these exports would crash at the first `Fiber`. */
  callEntryPoint(exportName: 'run_cli' | 'wasm_sapi_handle_request'): Promise<number>;
  /** Calls an export whose parameters are C strings. */
  callWithStrings(exportName: string, ...values: string[]): number;
  /** Calls the loader's own implementation of an import. */
  callLoaderImport(importName: string, ...values: number[]): number;
  /** An instance exists before its process does, so these are bound late. */
  bindHostImports(hostImports: HostImports): void;
  setEnvironment(variables: Record<string, string>): void;
}

/** Instantiates PHP without starting it. */
export async function createPhpInstance(loadedRuntime: LoadedRuntime): Promise<PhpInstance> {
  const { version, phpModule } = loadedRuntime;
  let hostImports: HostImports | undefined;
  let loaderImports: Record<string, WasmImport> = {};
  let exports!: PhpExports;
  let heap!: Heap;
  let runtime!: EmscriptenModule;
  const fibers = createFiberSupport(() => ({ exports, heap }));
  const environment = reserveEnvironment(() => heap);
  const allocationImports = createAllocationImports(() => exports);

  importScripts(getRuntimeFileUrl(version, 'php-loader.js'));
  await new Promise<void>((resolve, reject) => {
    runtime = phpLoader.init('WORKER', {
      onAbort: reject,
      onRuntimeInitialized: resolve,
      instantiateWasm: (imports, receiveInstance) => {
        loaderImports = { ...imports.env };
        Object.assign(imports.env, allocationImports, fibers.imports, environment.imports);
        for (const name of HOST_IMPORT_NAMES) {
          const forwardCall: WasmImport = (...values) => hostImports?.[name](...values);
          imports.env[name] = Object.assign(forwardCall, { sig: loaderImports[name]?.sig });
        }
        WebAssembly.instantiate(phpModule, imports)
          .then((instance) => {
            exports = instance.exports as unknown as PhpExports;
            heap = new Heap(exports);
            receiveInstance(instance, phpModule);
          })
          .catch(reject);
      },
    });
  });

  enlargeMainStack(exports, heap);
  const zend = new ZendApi(exports, heap);
  return {
    version,
    fs: runtime.FS,
    exports,
    heap,
    zend,
    functions: new FunctionTable({ exports, heap, zend }, version),
    callEntryPoint: (exportName) => fibers.callEntryPoint(exports[exportName]),
    setEnvironment: (variables) =>
      environment.setVariables({ ...variables, ...getRuntimeEnvironment(loadedRuntime) }),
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
