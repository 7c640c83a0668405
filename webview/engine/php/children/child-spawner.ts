import { type Handle, STDERR_HANDLE, STDIN_HANDLE, STDOUT_HANDLE } from '../../../../src/protocol/engine';
import type { HandleStreams } from '../../process/handle-streams';
import { OPEN_FLAGS } from '../abi';
import type { DescriptorTable } from '../descriptors/descriptor-table';
import type { FsStream } from '../emscripten';
import type { PhpInstance } from '../php-instance';
import type { VolumeBackend } from '../volume-backend';

export interface ChildOptions {
  /** The streams that the child gets, by its descriptor. It inherits each standard stream that is left out. */
  streamByDescriptor: Map<number, FsStream>;
  cwd?: string;
  env?: Record<string, string>;
}

export type SpawnChild = (command: string[], options: ChildOptions) => Handle;

export function createChildSpawner(
  php: PhpInstance,
  streams: HandleStreams,
  descriptors: DescriptorTable,
  volume: VolumeBackend,
): SpawnChild {
  const { fs } = php;

  return (command, { streamByDescriptor, cwd, env = php.zend.readEnvironment() }) => {
    const cwdPath = cwd === undefined ? fs.cwd() : fs.lookupPath(cwd, { follow: true }).path;
    const fileHandles: Handle[] = [];

    function findHandle(descriptor: number, stream: FsStream): Handle | undefined {
      const channel = descriptors.findChannel(stream);
      const isInput =
        descriptor === STDIN_HANDLE || (stream.flags & OPEN_FLAGS.accessMode) === OPEN_FLAGS.O_RDONLY;
      if (channel) return isInput ? channel.readHandle : channel.writeHandle;

      const path = volume.findPath(stream.node);
      if (path === undefined) return undefined;
      const fileHandle = streams.openFile(path, stream.position);
      fileHandles.push(fileHandle);
      return fileHandle;
    }

    const childDescriptors = new Set([
      STDIN_HANDLE,
      STDOUT_HANDLE,
      STDERR_HANDLE,
      ...streamByDescriptor.keys(),
    ]);
    const handles = [...childDescriptors].flatMap((descriptor): [Handle, Handle][] => {
      const stream = streamByDescriptor.get(descriptor) ?? fs.getStream(descriptor);
      const handle = stream ? findHandle(descriptor, stream) : undefined;
      return handle === undefined ? [] : [[descriptor, handle]];
    });
    const child = streams.spawnChild({ command, cwd: cwdPath, env, handles });
    for (const fileHandle of fileHandles) streams.closeHandle(fileHandle);
    return child;
  };
}
