import type { ArchiveProgress } from '../../../src/protocol/archive';

const REPORT_INTERVAL_MS = 100;

/** Reports by the clock and not by a timer, which would not fire while the worker is busy. */
export class ProgressReporter {
  private progress: ArchiveProgress = createProgress([]);
  private reportedAtMs = -Infinity;

  constructor(private readonly sendProgress: (progress: ArchiveProgress) => void) {}

  startCounting(fileSizes: number[]): void {
    this.progress = createProgress(fileSizes);
    this.reportIfDue();
  }

  countBytes(byteCount: number): void {
    this.progress.processedBytes += byteCount;
    this.reportIfDue();
  }

  countFile(): void {
    this.progress.processedFileCount += 1;
    this.reportIfDue();
  }

  private reportIfDue(): void {
    if (performance.now() - this.reportedAtMs < REPORT_INTERVAL_MS) return;
    this.reportedAtMs = performance.now();
    this.sendProgress({ ...this.progress });
  }
}

function createProgress(fileSizes: number[]): ArchiveProgress {
  const totalBytes = fileSizes.reduce((sum, size) => sum + size, 0);
  return { processedFileCount: 0, totalFileCount: fileSizes.length, processedBytes: 0, totalBytes };
}
