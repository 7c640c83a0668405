// just-bash 3.6.5 imports node:zlib in its browser build, for `gzip` and `rg`. The shell offers neither command.

export const constants = {};

export function gzipSync(): never {
  throw new Error('node:zlib is not available in a WebView');
}

export function gunzipSync(): never {
  return gzipSync();
}
