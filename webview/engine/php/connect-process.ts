import { PathFileSystem } from '../files/path-file-system';
import { ReadPredictor } from '../files/read-predictor';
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
import { DEFAULT_UMASK, VolumeBackend, type VolumeObserver } from './volume-backend';
import { accelerateCopyFunction } from './zend/copy-function';
import { createReadlineFunctions } from './zend/readline-extension';
import { repairStandardFunctions } from './zend/standard-functions';

export interface ConnectedProcess {
  /** Call when a script has ended. The web SAPI does so itself after each request. */
  finishRequest: () => void;
}

/** Gives a prewarmed instance the environment, files, streams, network, children and clock of its process. */
export function connectProcess(php: PhpInstance, context: ProcessContext): ConnectedProcess {
  const { description, files, host, streams } = context;
  const locks = createProcessLocks(php, context);
  const readPredictor = new ReadPredictor(host, files);
  const volumeObserver: VolumeObserver = {
    ...locks.volumeObserver,
    onRead: (entry) => {
      locks.client.releaseExpiredLeases();
      readPredictor.noteRead(entry);
    },
  };
  const volume = new VolumeBackend(php, files, volumeObserver);
  const descriptors = new DescriptorTable(php, streams);
  const children = new ChildTable(context);
  const spawnChild = createChildSpawner(php, streams, descriptors, volume);

  php.setEnvironment(description.env);
  openInheritedHandles(php.fs, descriptors, description.inheritedHandles);
  linkCertificateAuthorities(php.fs, description.cwd, description.env);
  repairProcessFunctions(php, children);
  repairStandardFunctions(php, streams, volume);
  accelerateCopyFunction(php, new PathFileSystem(files), volume);
  php.functions.defineExtension('readline', createReadlineFunctions(php));

  const flushFiles = (): number => {
    host.flushOperations();
    return 0;
  };
  const finishRequest = (): void => {
    locks.client.releaseAllLeases();
    readPredictor.storeHistory();
    volume.umask = DEFAULT_UMASK;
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
    js_release_file_locks: finishRequest,
  });
  mountVolume(php, files, volume, volumeObserver);
  return { finishRequest };
}
