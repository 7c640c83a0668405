/** Emscripten's libc uses WASI's error numbers, not Linux's. */
export const ERRNO = {
  EACCES: 2,
  EAGAIN: 6,
  EBADF: 8,
  ECONNREFUSED: 14,
  EEXIST: 20,
  EFBIG: 22,
  EHOSTUNREACH: 23,
  EINPROGRESS: 26,
  EINVAL: 28,
  EISCONN: 30,
  EISDIR: 31,
  ELOOP: 32,
  ENAMETOOLONG: 37,
  ENETUNREACH: 40,
  ENOENT: 44,
  ENOPROTOOPT: 50,
  ENOTCONN: 53,
  ENOTDIR: 54,
  ENOTEMPTY: 55,
  ENOTSOCK: 57,
  EPIPE: 64,
  EPROTONOSUPPORT: 66,
  ESTALE: 72,
  ETIMEDOUT: 73,
  EOPNOTSUPP: 138,
} as const;

export const OPEN_FLAGS = {
  accessMode: 3,
  O_RDONLY: 0,
  O_WRONLY: 1,
  O_RDWR: 2,
  O_CREAT: 64,
  O_EXCL: 128,
  O_TRUNC: 512,
  O_APPEND: 1024,
  O_NONBLOCK: 2048,
} as const;

export const FILE_TYPE_BITS = {
  pipe: 0o010000,
  terminal: 0o020000,
  directory: 0o040000,
  file: 0o100000,
  symlink: 0o120000,
  socket: 0o140000,
} as const;
/** The mode of a new file, before the umask. */
export const DEFAULT_CREATION_MODE = 0o666;
export const PERMISSION_BITS = 0o7777;

export const SEEK_ORIGINS = { current: 1, end: 2 } as const;

export const POINTER_BYTES = 4;
export const WASM_PAGE_BYTES = 65_536;
