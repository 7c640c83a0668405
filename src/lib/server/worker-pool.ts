import { ConditionVariable } from '../async/condition-variable';
import { TaskQueue } from '../async/task-queue';
import { ProgramEndedError } from '../engine/errors';
import { EXIT_CODES } from '../engine/spawn';
import type { PhpWorker, WorkerRequest } from './php-worker';
import type { ResponseWriter } from './response-writer';

/**
 * How long no worker may come free before the pool grows, by its current size. A new worker starts with an empty
 * OPcache, so a short wait is faster. The last step lets pages that request their own server out of a deadlock.
 */
const GROWTH_STEPS = [
  { belowWorkerCount: 1, delayMs: 0 },
  { belowWorkerCount: 4, delayMs: 200 },
  { belowWorkerCount: 12, delayMs: 1000 },
];
const KEPT_IDLE_WORKER_COUNT = 2;
const SHRINK_DELAY_MS = 20_000;

/** The PHP workers of one server. Requests get a worker in the order in which they arrived. */
export class WorkerPool {
  private readonly workers = new Set<PhpWorker>();
  /** The most recently used is last. */
  private readonly idleWorkers: PhpWorker[] = [];
  private readonly admissionQueue = new TaskQueue();
  private readonly stateChanges = new ConditionVariable();
  private shrinkTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly startWorker: () => PhpWorker) {
    this.idleWorkers.push(this.createWorker());
  }

  async serveRequest(request: WorkerRequest, response: ResponseWriter): Promise<void> {
    const worker = await this.admissionQueue.enqueue(() => this.acquireWorker());
    try {
      await worker.serveRequest(request, response);
    } finally {
      this.releaseWorker(worker);
    }
  }

  /** `worker` ends with the request, or when the pool stops. */
  async serveOnDedicatedWorker(
    worker: PhpWorker,
    request: WorkerRequest,
    response: ResponseWriter,
  ): Promise<void> {
    this.workers.add(worker);
    try {
      await worker.serveRequest(request, response);
    } finally {
      this.removeWorker(worker);
    }
  }

  noteRelinkedPath(path: string): void {
    for (const worker of this.workers) worker.noteRelinkedPath(path);
  }

  stop(): void {
    this.isStopped = true;
    for (const worker of this.workers) this.removeWorker(worker);
    this.stateChanges.notifyAll();
  }

  private async acquireWorker(): Promise<PhpWorker> {
    for (;;) {
      const workerCount = this.workers.size;
      const delayMs = GROWTH_STEPS.find(({ belowWorkerCount }) => workerCount < belowWorkerCount)?.delayMs;
      await this.stateChanges.waitUntil(
        () => this.idleWorkers.length > 0 || this.workers.size < workerCount,
        delayMs,
      );
      if (this.isStopped) throw new ProgramEndedError(EXIT_CODES.killed);

      const worker = this.idleWorkers.pop() ?? this.createWorker();
      // An idle worker ends when the engine restarts.
      if (worker.isReusable) return worker;
      this.removeWorker(worker);
    }
  }

  private releaseWorker(worker: PhpWorker): void {
    if (worker.isReusable) this.idleWorkers.push(worker);
    else this.removeWorker(worker);
    this.stateChanges.notifyAll();

    clearTimeout(this.shrinkTimer);
    this.shrinkTimer = setTimeout(() => {
      const surplusCount = Math.max(0, this.idleWorkers.length - KEPT_IDLE_WORKER_COUNT);
      for (const surplusWorker of this.idleWorkers.splice(0, surplusCount)) this.removeWorker(surplusWorker);
    }, SHRINK_DELAY_MS);
  }

  private createWorker(): PhpWorker {
    const worker = this.startWorker();
    this.workers.add(worker);
    return worker;
  }

  private removeWorker(worker: PhpWorker): void {
    this.workers.delete(worker);
    worker.stop();
  }
}
