import type { ArchiveProgress } from '../../protocol/archive';

export interface TransferProgress {
  /** From 0 to 1. */
  fraction: number;
  /** Such as "12 of 40 files". */
  summary: string;
}

/** Handling one file takes about as long as moving this much content. */
const FILE_OVERHEAD_BYTES = 8 * 1024;

export function describeArchiveProgress(progress: ArchiveProgress): TransferProgress {
  const { processedFileCount, totalFileCount, processedBytes, totalBytes } = progress;
  const processedWork = processedBytes + processedFileCount * FILE_OVERHEAD_BYTES;
  const totalWork = totalBytes + totalFileCount * FILE_OVERHEAD_BYTES;
  return {
    fraction: processedWork / Math.max(totalWork, 1),
    summary: `${processedFileCount} of ${totalFileCount} files`,
  };
}
