import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

export async function waitUntil(isSatisfied: () => unknown, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms waiting for: ${isSatisfied}`);
    await delay(POLL_INTERVAL_MS);
  }
}
