import type { WasmImport } from './emscripten';

const CHILD_IMPORT_NAMES = [
  '__asyncjs__js_popen_to_file',
  'js_open_process',
  'js_popen_clear_pid_for_fd',
  'js_popen_get_pid_for_fd',
  'js_popen_set_pid_for_fd',
  'js_process_status',
  'js_waitpid',
] as const;

const NETWORK_IMPORT_NAMES = [
  '__syscall_accept4',
  '__syscall_bind',
  '__syscall_connect',
  '__syscall_getpeername',
  '__syscall_getsockname',
  '__syscall_getsockopt',
  '__syscall_listen',
  '__syscall_recvfrom',
  '__syscall_sendmsg',
  '__syscall_sendto',
  '__syscall_socket',
  '_emscripten_lookup_name',
  'getaddrinfo',
  'wasm_close',
  'wasm_recv',
  'wasm_setsockopt',
  'wasm_shutdown',
] as const;

/** The loader implements these with Node's modules, or with promises, which never settle while PHP blocks. */
export const HOST_IMPORT_NAMES = [
  ...CHILD_IMPORT_NAMES,
  ...NETWORK_IMPORT_NAMES,
  '__asyncjs__wasm_poll_socket',
  '__syscall_fcntl64',
  '__syscall_fdatasync',
  '__syscall_pipe',
  '__syscall_poll',
  '_munmap_js',
  '_setitimer_js',
  'check_interrupts',
  'emscripten_sleep',
  'fd_sync',
  'getdtablesize',
  'host_select',
  'js_fd_read',
  'js_flock',
  'js_getpid',
  'js_release_file_locks',
] as const;

export type ChildImports = Record<(typeof CHILD_IMPORT_NAMES)[number], WasmImport>;
export type NetworkImports = Record<(typeof NETWORK_IMPORT_NAMES)[number], WasmImport>;
export type HostImports = Record<(typeof HOST_IMPORT_NAMES)[number], WasmImport>;
