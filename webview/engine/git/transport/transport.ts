export type GitServiceName = 'git-upload-pack' | 'git-receive-pack';

/** One conversation in version 0 of Git's protocol: the server lists its refs, and then answers one request. */
export interface Transport {
  /** Resolves to undefined at the end of what the server sends. */
  readChunk: () => Promise<Uint8Array | undefined>;
  sendRequest: (bodyParts: Iterable<Uint8Array>) => Promise<void>;
  close?: () => void;
}
