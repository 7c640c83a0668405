import type { HandleStreams } from '../../process/handle-streams';
import type { PhpInstance } from '../php-instance';
import type { VolumeBackend } from '../volume-backend';

const UMASK_BITS = 0o777;
const NANOSECONDS_PER_SECOND = 1e9;

/** Repairs functions of @php-wasm 3.1.56 whose libc calls never reach an import. The originals reject bad values. */
export function repairStandardFunctions(
  { functions, zend }: PhpInstance,
  streams: HandleStreams,
  volume: VolumeBackend,
): void {
  // libc stores the mask, and nothing applies it.
  functions.replaceFunction('umask', '|z', ([mask = null], { callOriginal }) => {
    callOriginal();
    if (mask !== null) volume.umask = Number(mask) & UMASK_BITS;
  });

  // It returns its argument, which means that the sleep was interrupted.
  functions.replaceFunction('sleep', 'z', (_, { returnValue, callOriginal }) => {
    callOriginal();
    zend.writeValue(returnValue, 0);
  });

  // It spins, so it would drain the battery and hold back output.
  functions.replaceFunction('time_nanosleep', 'll', (values, { returnValue, callOriginal }) => {
    const [seconds = 0, nanoseconds = 0] = values.map(Number);
    if (seconds < 0 || nanoseconds < 0 || nanoseconds >= NANOSECONDS_PER_SECOND) return callOriginal();
    streams.waitForHandles({}, (seconds + nanoseconds / NANOSECONDS_PER_SECOND) * 1000);
    zend.writeValue(returnValue, true);
  });
}
