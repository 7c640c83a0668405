import type { Base64 } from './files';

export const MAX_ARCHIVE_BYTES = 500 * 1024 ** 2;
export const MAX_UNPACKED_BYTES = 2 * 1024 ** 3;
export const MAX_ARCHIVE_ENTRY_COUNT = 100_000;

export interface ExportOptions {
  includesVendor: boolean;
  includesGit: boolean;
  includesEnv: boolean;
}

export interface ArchiveProgress {
  processedFileCount: number;
  totalFileCount: number;
  processedBytes: number;
  totalBytes: number;
}

/** What the app calls in the archive program. Paths are volume paths. */
export interface ArchiveFunctions {
  /** Returns the SHA-256 digest in lower-case hexadecimal. */
  hashFile(path: string): string;
  /** Fills the project directory, which must be empty. */
  extractArchive(archivePath: string): Promise<void>;
  /** Sends a ZIP that holds the project directory, under the name `rootName`, to `appendOutput`. */
  createArchive(rootName: string, options: ExportOptions): Promise<void>;
}

/** What the archive program calls in the app. */
export interface ArchiveAppFunctions {
  reportProgress: (progress: ArchiveProgress) => void;
  appendOutput: (data: Base64) => Promise<void>;
}

export type ArchiveFault =
  | 'notZip'
  | 'tooLarge'
  | 'tooManyEntries'
  | 'unpackedTooLarge'
  | 'encrypted'
  | 'unsafePath'
  | 'conflictingPath'
  | 'nameTooLong'
  | 'unsupportedCompression'
  | 'damaged';

export class ArchiveError extends Error {
  constructor(
    readonly fault: ArchiveFault,
    readonly entryName: string = '',
    options?: ErrorOptions,
  ) {
    super(`Archive refused (${fault}) ${entryName}`, options);
    this.name = 'ArchiveError';
  }
}

/** An error loses its class on its way from a program to the app. */
export function isArchiveError(error: unknown): error is ArchiveError {
  return error instanceof Error && error.name === 'ArchiveError';
}
