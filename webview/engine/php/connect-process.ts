import type { ProcessContext } from '../process/serve-program';
import { ERRNO } from './abi';
import { HandleDevices } from './handle-devices';
import { mountVolume } from './mount-volume';
import type { PhpInstance } from './php-instance';
import { createSelectImport } from './select-import';
import { createTimerImports } from './timer-imports';

/** Gives a prewarmed instance the files, streams and clock of its process. */
export function connectProcess(php: PhpInstance, context: ProcessContext): void {
  const { description, files, host, streams } = context;
  const devices = new HandleDevices(php.fs, context);
  devices.openStandardStreams();
  mountVolume(php, files);

  const flushFiles = (): number => {
    host.flushOperations();
    return 0;
  };
  php.bindHostImports({
    ...createTimerImports(php, streams),
    ...createSelectImport(php, devices, streams),
    __syscall_connect: () => -ERRNO.ENETUNREACH,
    __syscall_fdatasync: flushFiles,
    fd_sync: flushFiles,
    js_fd_read: (...values) => php.callLoaderImport('fd_read', ...values),
    js_getpid: () => description.processId,
  });
}
