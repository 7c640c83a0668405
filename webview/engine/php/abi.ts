/** Emscripten's libc uses WASI's error numbers, not Linux's. */
export const ERRNO = {
  EACCES: 2,
  EAGAIN: 6,
  EEXIST: 20,
  EFBIG: 22,
  EINVAL: 28,
  EISDIR: 31,
  ELOOP: 32,
  ENAMETOOLONG: 37,
  ENETUNREACH: 40,
  ENOENT: 44,
  ENOTDIR: 54,
  ENOTEMPTY: 55,
  EPIPE: 64,
  ESTALE: 72,
} as const;

export const OPEN_FLAGS = { accessMode: 3, O_TRUNC: 512, O_APPEND: 1024, O_NONBLOCK: 2048 } as const;

export const FILE_TYPE_BITS = { file: 0o100000, directory: 0o040000, symlink: 0o120000 } as const;
export const PERMISSION_BITS = 0o7777;

export const SEEK_ORIGINS = { current: 1, end: 2 } as const;

export const WASM_PAGE_BYTES = 65_536;
