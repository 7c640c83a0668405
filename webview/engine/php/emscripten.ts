// The parts of Emscripten's runtime that the engine uses, as @php-wasm 3.1.56 builds it.
import type { ZendExports } from './zend/zend-exports';

export interface FsNode {
  id: number;
  name: string;
  mode: number;
  parent: FsNode;
  node_ops: Partial<NodeOperations>;
  stream_ops: Partial<StreamOperations>;
  /** The children of an in-memory directory. */
  contents?: Record<string, FsNode>;
}

export interface FsStream {
  fd: number;
  /** Identifies the open file, which `dup()` shares between descriptors. */
  shared: object;
  node: FsNode;
  flags: number;
  position: number;
  seekable: boolean;
  stream_ops: Partial<StreamOperations>;
  /** `isatty()` is true when this is set. */
  tty?: { ops: { ioctl_tiocgwinsz(): [rowCount: number, columnCount: number] } };
}

export interface FsAttributes {
  dev: number;
  ino: number;
  mode: number;
  nlink: number;
  uid: number;
  gid: number;
  rdev: number;
  size: number;
  atime: Date;
  mtime: Date;
  ctime: Date;
  blocks: number;
}

export interface NodeOperations {
  getattr: (node: FsNode) => FsAttributes;
  setattr: (node: FsNode, attributes: { size?: number; mode?: number; mtime?: number | null }) => void;
  lookup: (parent: FsNode, name: string) => FsNode;
  readdir: (node: FsNode) => string[];
  mknod: (parent: FsNode, name: string, mode: number) => FsNode;
  rename: (node: FsNode, targetDirectory: FsNode, targetName: string) => void;
  unlink: (parent: FsNode, name: string) => void;
  rmdir: (parent: FsNode, name: string) => void;
  symlink: (parent: FsNode, name: string, linkTarget: string) => FsNode;
  readlink: (node: FsNode) => string;
}

export interface StreamOperations {
  open: (stream: FsStream) => void;
  dup: (stream: FsStream) => void;
  close: (stream: FsStream) => void;
  read: (stream: FsStream, heap: ArrayBufferView, offset: number, length: number, position: number) => number;
  write: (
    stream: FsStream,
    heap: ArrayBufferView,
    offset: number,
    length: number,
    position: number,
  ) => number;
  llseek: (stream: FsStream, offset: number, origin: number) => number;
  mmap: (
    stream: FsStream,
    length: number,
    position: number,
    protection: number,
    flags: number,
  ) => { ptr: number; allocated: boolean };
  getattr?: (stream: FsStream) => FsAttributes;
  ioctl?: (stream: FsStream, request: number, valueAddress: number) => number;
}

export interface EmscriptenFs {
  root: FsNode;
  streams: (FsStream | null)[];
  devices: Record<number, unknown>;
  MAX_OPEN_FDS: number;
  FSNode: new (parent: FsNode, name: string, mode: number, device: number) => FsNode;
  ErrnoError: new (errno: number) => Error & { errno: number };
  hashAddNode: (node: FsNode) => void;
  open: (path: string, flags: number, mode?: number) => FsStream;
  mkdir: (path: string, mode?: number) => FsNode;
  lookupPath: (
    path: string,
    options?: { follow?: boolean; parent?: boolean },
  ) => { path: string; node: FsNode };
  rename: (path: string, targetPath: string) => void;
  analyzePath(path: string): { exists: boolean };
  stat(path: string): FsAttributes;
  cwd(): string;
  createStream(fields: Pick<FsStream, 'node' | 'flags' | 'position'>, descriptor?: number): FsStream;
  read(stream: FsStream, buffer: Uint8Array, offset: number, length: number): number;
  write(stream: FsStream, buffer: Uint8Array, offset: number, length: number): number;
  close(stream: FsStream): void;
  getStreamChecked(descriptor: number): FsStream;
  getStream(descriptor: number): FsStream | null | undefined;
  isDir(mode: number): boolean;
  makedev(major: number, minor: number): number;
  registerDevice(device: number, operations: Partial<StreamOperations>): void;
  mkdev(path: string, device: number): FsNode;
  mkdirTree(path: string): void;
  chdir(path: string): void;
  rmdir(path: string): void;
  unlink(path: string): void;
  symlink(linkTarget: string, path: string): void;
  chmod(path: string, mode: number): void;
  readFile(path: string, options: { encoding: 'utf8' }): string;
  writeFile(path: string, content: string | Uint8Array, options?: { mode: number }): void;
}

export interface EmscriptenModule {
  FS: EmscriptenFs;
  ccall(name: string, returnType: 'number', argumentTypes: 'string'[], values: string[]): number;
}

/** Every parameter is a 32-bit integer or a double. `sig` is what the dynamic linker reads. */
export type WasmImport = ((...values: number[]) => number | void) & { sig?: string };

export interface PhpExports extends ZendExports {
  memory: WebAssembly.Memory;
  __indirect_function_table: WebAssembly.Table;
  run_cli: () => number;
  wasm_sapi_handle_request: () => number;
  wasm_set_content_length(byteCount: number): void;
  wasm_set_request_body(address: number): void;
  __errno_location(): number;
  emscripten_stack_get_current(): number;
  _emscripten_stack_restore(stackPointer: number): void;
  malloc(byteCount: number): number;
  free(address: number): void;
  emscripten_builtin_memalign(alignment: number, byteCount: number): number;
  _emscripten_timeout(timerId: number, nowMs: number): void;
}

export interface ModuleOptions {
  onAbort(reason: unknown): void;
  onRuntimeInitialized(): void;
  instantiateWasm(
    imports: { env: Record<string, WasmImport> },
    receiveInstance: (instance: WebAssembly.Instance, module: WebAssembly.Module) => void,
  ): void;
}

export interface PhpLoader {
  init(environment: 'WORKER' | 'NODE', options: ModuleOptions): EmscriptenModule;
}

export function viewBytes(heap: ArrayBufferView, offset: number, length: number): Uint8Array {
  return new Uint8Array(heap.buffer, heap.byteOffset + offset, length);
}
