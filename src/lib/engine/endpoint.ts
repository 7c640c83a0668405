import type { StoreApi } from 'zustand/vanilla';
import type { TerminalMode, TerminalSize } from '../../protocol/engine';
import type { Base64 } from '../../protocol/files';

export type ReadResult = { type: 'data'; data: Base64 } | { type: 'end'; exitCode?: number };

export interface Reader {
  /** Whether `read` has a result, which may be the end of the stream. */
  isReady(): boolean;
  read(): ReadResult[];
}

export interface Writer {
  getState(): 'writable' | 'full' | 'broken';
  /** Why the writer is broken. */
  errorMessage?: string;
  /** Takes `data` even when full, since flow control is the sender's job. A rejection fails the process. */
  write(data: Base64): void | Promise<void>;
}

/** What a process's handle refers to. A change of its state is announced on the engine's condition variable. */
export interface Endpoint {
  reader?: Reader;
  writer?: Writer;
  terminalSize?: TerminalSize;
  terminalMode?: StoreApi<TerminalMode>;
  /** May be called twice. */
  close(): void;
}

export const NULL_ENDPOINT: Endpoint = {
  reader: { isReady: () => true, read: () => [{ type: 'end' }] },
  writer: { getState: () => 'writable', write: () => undefined },
  close: () => undefined,
};

export interface SharedEndpoint extends Endpoint {
  createReference: () => SharedEndpoint;
}

/** Returns the first reference to `endpoint`, which closes with its last reference. */
export function shareEndpoint(endpoint: Endpoint): SharedEndpoint {
  const openReferences = new Set<SharedEndpoint>();
  const createReference = (): SharedEndpoint => {
    const reference: SharedEndpoint = {
      ...endpoint,
      createReference,
      close: () => {
        openReferences.delete(reference);
        if (openReferences.size === 0) endpoint.close();
      },
    };
    openReferences.add(reference);
    return reference;
  };
  return createReference();
}
