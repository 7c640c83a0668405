import { setImmediate } from 'node:timers';

/** Hermes decodes base64 at roughly this rate. */
const BYTES_PER_MS = 12 * 1024;
const NATIVE_CALL_DURATION_MS = 0.1;

/**
 * Runs `runWork` on a clock that only transcoding and native calls advance, and returns the most of each that one
 * turn of the event loop held. `runWork` reports each native call through its parameter.
 */
export async function measureSlices(runWork: (countNativeCall: () => void) => unknown) {
  const { atob, btoa, setTimeout } = globalThis;
  const { now } = Date;
  const maxima = { maxByteCount: 0, maxCallCount: 0 };
  let slice;
  let clockMs = now();

  const endSlice = () => (slice = undefined);
  function countWork(byteCount: number, callCount: number) {
    if (!slice) setImmediate(endSlice);
    slice = {
      byteCount: byteCount + (slice?.byteCount ?? 0),
      callCount: callCount + (slice?.callCount ?? 0),
    };
    maxima.maxByteCount = Math.max(maxima.maxByteCount, slice.byteCount);
    maxima.maxCallCount = Math.max(maxima.maxCallCount, slice.callCount);
    clockMs += byteCount / BYTES_PER_MS + callCount * NATIVE_CALL_DURATION_MS;
  }

  Date.now = () => clockMs;
  Object.assign(globalThis, {
    atob: (data) => (countWork(Buffer.byteLength(data, 'base64'), 0), atob(data)),
    btoa: (binaryText) => (countWork(binaryText.length, 0), btoa(binaryText)),
    // Node may run a timer before a pending immediate.
    setTimeout: (callback, ...rest) => setTimeout((...values) => (endSlice(), callback(...values)), ...rest),
  });
  try {
    await runWork(() => countWork(0, 1));
    return maxima;
  } finally {
    Date.now = now;
    Object.assign(globalThis, { atob, btoa, setTimeout });
  }
}
