import type { ProcessContext } from '../process/serve-program';
import { createChildImports } from './children/child-imports';
import { createChildSpawner } from './children/child-spawner';
import { ChildTable } from './children/child-table';
import { repairProcessFunctions } from './children/process-functions';
import { createControlImports } from './descriptors/control-imports';
import { DescriptorTable } from './descriptors/descriptor-table';
import { createPollImports } from './descriptors/poll-imports';
import { openInheritedHandles } from './descriptors/standard-streams';
import { createProcessLocks } from './locks/process-locks';
import { mountVolume } from './mount-volume';
import { linkCertificateAuthorities } from './network/certificate-authorities';
import { createSocketImports } from './network/socket-imports';
import type { PhpInstance } from './php-instance';
import { createTimerImports } from './timer-imports';
import { DEFAULT_UMASK, VolumeBackend } from './volume-backend';
import { createReadlineFunctions } from './zend/readline-extension';
import { repairStandardFunctions } from './zend/standard-functions';

/** Gives a prewarmed instance the environment, files, streams, network, children and clock of its process. */
export function connectProcess(php: PhpInstance, context: ProcessContext): void {
  const { description, files, host, streams } = context;
  const locks = createProcessLocks(php, context);
  const volume = new VolumeBackend(php, files, locks.volumeObserver);
  const descriptors = new DescriptorTable(php, streams);
  const children = new ChildTable(context);
  const spawnChild = createChildSpawner(php, streams, descriptors, volume);

  php.setEnvironment(description.env);
  openInheritedHandles(php.fs, descriptors, description.inheritedHandles);
  linkCertificateAuthorities(php.fs, description.cwd, description.env);
  repairProcessFunctions(php, children);
  repairStandardFunctions(php, streams, volume);
  php.functions.defineExtension('readline', createReadlineFunctions(php));

  const flushFiles = (): number => {
    host.flushOperations();
    return 0;
  };
  php.bindHostImports({
    ...createTimerImports(php, streams, locks.client),
    ...createPollImports(php, descriptors, streams),
    ...createControlImports(php, { ...locks, streams, descriptors, volume }),
    ...createSocketImports(php, descriptors, streams),
    ...createChildImports(php, { streams, descriptors, children, spawnChild }),
    __syscall_fdatasync: flushFiles,
    _munmap_js: (address) => locks.mappings.removeMapping(address),
    fd_sync: flushFiles,
    js_fd_read: (...values) => php.callLoaderImport('fd_read', ...values),
    js_getpid: () => description.processId,
    // The web SAPI calls this at the end of each request.
    js_release_file_locks: () => {
      locks.client.releaseAllLeases();
      volume.umask = DEFAULT_UMASK;
    },
  });
  mountVolume(php, files, volume, locks.volumeObserver);
}
