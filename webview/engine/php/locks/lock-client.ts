import { MAX_WAIT_MS } from '../../../../src/protocol/gateway';
import type { LockedRange, LockId, LockResponse } from '../../../../src/protocol/locks';
import type { ProcessContext } from '../../process/serve-program';

interface Lease {
  expiresAtMs: number;
  /** Runs just before the lease is released. Returns the ranges that stay locked. */
  prepareRelease: () => LockedRange[];
}

const LEASE_DURATION_MS = 50;
/** A holder that is inside one long C call cannot release its lease, so nobody waits for it longer than this. */
const LEASE_TIMEOUT_MS = 2000;

/**
 * The process's end of the app's lock table. A lease is an exclusive lock that is kept briefly after its use, so
 * that a burst of work needs one round trip. It is released when it has expired, and before the process blocks.
 */
export class LockClient {
  private readonly leases = new Map<LockId, Lease>();
  private lastOwnerId = 0;

  constructor(private readonly context: ProcessContext) {}

  createLockId(kind: LockId['kind'], path: string): LockId {
    return { kind, path, ownerId: ++this.lastOwnerId };
  }

  /** The response brings the process's view of the files up to date. */
  acquireLock(lock: LockId, isExclusive: boolean, timeoutMs: number): LockResponse {
    const { host, streams } = this.context;
    const requestLock = (waitMs: number): LockResponse =>
      host.call('acquireLock', { lock, isExclusive, timeoutMs: Math.min(waitMs, MAX_WAIT_MS) });

    // Waiting would cost the process its leases, so it first tries without.
    if (timeoutMs === 0 || this.leases.size > 0) {
      const response = requestLock(0);
      if (response.isGranted || timeoutMs === 0) return response;
    }
    return streams.runBlockingCall(() => {
      let response = requestLock(timeoutMs);
      while (!response.isGranted && timeoutMs === Infinity) response = requestLock(timeoutMs);
      return response;
    });
  }

  /** The app applies this after the writes that the process has made so far. */
  releaseLock(lock: LockId, keptRanges: LockedRange[] = []): void {
    this.context.host.sendOperation({ type: 'releaseLock', lock, keptRanges });
  }

  holdsLease(lock: LockId): boolean {
    this.releaseExpiredLeases();
    return this.leases.has(lock);
  }

  acquireLease(lock: LockId, prepareRelease: Lease['prepareRelease'] = () => []): LockResponse {
    const response = this.acquireLock(lock, true, LEASE_TIMEOUT_MS);
    if (response.isGranted) {
      this.leases.set(lock, { expiresAtMs: performance.now() + LEASE_DURATION_MS, prepareRelease });
    }
    return response;
  }

  releaseLease(lock: LockId): void {
    const lease = this.leases.get(lock);
    if (!lease) return;
    this.leases.delete(lock);
    this.releaseLock(lock, lease.prepareRelease());
  }

  /** No timer fires while PHP runs, so the opcode loop and every file read call this. */
  releaseExpiredLeases(): void {
    for (const [lock, { expiresAtMs }] of this.leases) {
      if (performance.now() >= expiresAtMs) this.releaseLease(lock);
    }
  }

  releaseAllLeases(): void {
    for (const lock of this.leases.keys()) this.releaseLease(lock);
  }
}
