import type { EmscriptenFs, PhpExports, WasmImport } from '../php/emscripten';
import type { LoadedRuntime } from './loaded-runtime';

declare const FileReaderSync: new () => { readAsArrayBuffer(blob: Blob): ArrayBuffer };

/** As `extension_dir`, it lets `-d zend_extension=xdebug` load Xdebug into one process. */
export const EXTENSION_DIRECTORY = '/usr/lib/php';
const O_RDONLY = 0;

/** Returns the lines that follow the app's php.ini. */
export function getRuntimeIni({ isIntlEnabled, iniOverrides }: LoadedRuntime): string {
  const intlLine = isIntlEnabled ? 'extension = intl\n' : '';
  return `\nextension_dir = ${EXTENSION_DIRECTORY}\n${intlLine}${iniOverrides}\n`;
}

export function getRuntimeEnvironment({ isIntlEnabled }: LoadedRuntime): Record<string, string> {
  return isIntlEnabled ? { ICU_DATA: EXTENSION_DIRECTORY } : {};
}

/** A file enters the worker's memory only when PHP first reads it. */
export function createExtensionFiles(fs: EmscriptenFs, { extensionFiles }: LoadedRuntime): void {
  fs.mkdirTree(EXTENSION_DIRECTORY);
  for (const [fileName, blob] of Object.entries(extensionFiles)) {
    const path = `${EXTENSION_DIRECTORY}/${fileName}`;
    fs.writeFile(path, '', { mode: 0o444 });
    const stream = fs.open(path, O_RDONLY);
    let bytes: Uint8Array | undefined;
    Object.defineProperties(stream.node, {
      usedBytes: { value: blob.size },
      contents: { get: () => (bytes ??= new Uint8Array(new FileReaderSync().readAsArrayBuffer(blob))) },
    });
    fs.close(stream);
  }
}

/** intl.so of @php-wasm 3.1.56 imports C++'s `new`, `new[]`, `delete` and `delete[]`, which php.wasm does not export. */
export function createAllocationImports(getExports: () => PhpExports): Record<string, WasmImport> {
  const allocateMemory: WasmImport = (byteCount) => getExports().malloc(byteCount);
  const freeMemory: WasmImport = (address) => getExports().free(address);
  return { _Znwm: allocateMemory, _Znam: allocateMemory, _ZdlPv: freeMemory, _ZdaPv: freeMemory };
}
