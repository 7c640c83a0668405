import type { LockedRange, LockId, LockRequest, LockResponse } from '../../protocol/locks';
import { ConditionVariable } from '../async/condition-variable';

/** What one owner in one process has of a path. */
interface Holding {
  processId: number;
  lock: LockId;
  mode: 'none' | 'shared' | 'exclusive';
  lockedRanges: LockedRange[];
}

/** The locks of one volume's processes. */
export class LockTable {
  private holdings: Holding[] = [];
  private readonly releases = new ConditionVariable();

  /**
   * Waiters are served in order of arrival. A request may be repeated after its connection has failed, so one for
   * which `isAbandoned` returns true is never granted.
   */
  async acquireLock(
    processId: number,
    request: LockRequest,
    isAbandoned: () => boolean,
  ): Promise<LockResponse> {
    let isGranted = false;
    await this.releases.waitUntil(() => {
      if (isAbandoned()) return true;
      isGranted = this.tryAcquireLock(processId, request);
      return isGranted;
    }, request.timeoutMs);

    const foreignRanges = this.findHoldings(request.lock)
      .filter((holding) => holding.processId !== processId)
      .flatMap(({ lockedRanges }) => lockedRanges);
    return { isGranted, foreignRanges };
  }

  releaseLock(processId: number, lock: LockId, keptRanges: LockedRange[]): void {
    this.holdings = this.holdings.filter((holding) => !isOwnedBy(holding, processId, lock));
    if (keptRanges.length > 0)
      this.holdings.push({ processId, lock, mode: 'none', lockedRanges: keptRanges });
    this.releases.notifyAll();
  }

  releaseAllLocks(processId: number): void {
    this.holdings = this.holdings.filter((holding) => holding.processId !== processId);
    this.releases.notifyAll();
  }

  private tryAcquireLock(processId: number, { lock, isExclusive }: LockRequest): boolean {
    const holdings = this.findHoldings(lock);
    const ownHolding = holdings.find((holding) => isOwnedBy(holding, processId, lock));
    const hasConflict = holdings.some(
      (holding) =>
        holding !== ownHolding &&
        (holding.mode === 'exclusive' || (isExclusive && holding.mode === 'shared')),
    );
    if (hasConflict) return false;

    const mode = isExclusive ? 'exclusive' : 'shared';
    if (ownHolding) ownHolding.mode = mode;
    else this.holdings.push({ processId, lock, mode, lockedRanges: [] });
    return true;
  }

  private findHoldings({ kind, path }: LockId): Holding[] {
    return this.holdings.filter(({ lock }) => lock.kind === kind && lock.path === path);
  }
}

function isOwnedBy(holding: Holding, processId: number, { ownerId }: LockId): boolean {
  return holding.processId === processId && holding.lock.ownerId === ownerId;
}
