/**
 * Chromium 156 crashes the whole page when it terminates a worker that is blocked inside a callback of a web stream, as
 * Cancel would. A callback awaits this before anything that may call the gateway, which then runs in a microtask.
 */
export function leaveStreamCallback(): Promise<void> {
  return Promise.resolve();
}
