import type { ProcessContext } from '../../process/serve-program';
import { hasDuplicate } from '../descriptors/descriptor-table';
import type { PhpInstance } from '../php-instance';
import type { VolumeObserver } from '../volume-backend';
import { FileLocks } from './file-locks';
import { LockClient } from './lock-client';
import { RangeLocks } from './range-locks';
import { SharedMappings } from './shared-mappings';

export interface ProcessLocks {
  client: LockClient;
  fileLocks: FileLocks;
  rangeLocks: RangeLocks;
  mappings: SharedMappings;
  volumeObserver: Omit<VolumeObserver, 'onRead'>;
}

export function createProcessLocks(php: PhpInstance, context: ProcessContext): ProcessLocks {
  const client = new LockClient(context);
  const mappings = new SharedMappings(php.heap, context);
  const fileLocks = new FileLocks(client);
  const rangeLocks = new RangeLocks(client, mappings);
  const creationLease = client.createLockId('lease', '/');
  context.streams.onBlock = (): void => client.releaseAllLeases();

  const volumeObserver: ProcessLocks['volumeObserver'] = {
    // The grant refreshes the cache that the existence check reads, and the release follows the creation. After a
    // timeout it is safe to go on: the holder's lease has long expired, so it creates nothing without asking again.
    onExclusiveCreation: () => {
      if (!client.holdsLease(creationLease)) client.acquireLease(creationLease);
    },
    onSharedMapping: (...values) => mappings.addMapping(...values),
    onClose: (stream, entry) => {
      if (!hasDuplicate(php, stream)) fileLocks.unlockFile(stream);
      if (!context.files.tree.isOpen(entry)) rangeLocks.unlockFile(entry);
    },
  };
  return { client, fileLocks, rangeLocks, mappings, volumeObserver };
}
