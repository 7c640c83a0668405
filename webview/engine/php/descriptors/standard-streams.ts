import {
  type InheritedHandle,
  STDERR_HANDLE,
  STDIN_HANDLE,
  STDOUT_HANDLE,
} from '../../../../src/protocol/engine';
import { OPEN_FLAGS } from '../abi';
import type { EmscriptenFs, FsStream } from '../emscripten';
import type { Channel, DescriptorTable } from './descriptor-table';

const DEVICE_MAJOR_NUMBER = 100;
const TERMINAL_PATH = '/dev/tty';

const STANDARD_STREAMS = [
  { handle: STDIN_HANDLE, path: '/dev/stdin', flags: OPEN_FLAGS.O_RDONLY, aliases: [] },
  // run_cli() reopens its output streams at these aliases.
  { handle: STDOUT_HANDLE, path: '/dev/stdout', flags: OPEN_FLAGS.O_WRONLY, aliases: ['/request/stdout'] },
  { handle: STDERR_HANDLE, path: '/dev/stderr', flags: OPEN_FLAGS.O_WRONLY, aliases: ['/request/stderr'] },
];

/** Opens each inherited handle as the descriptor of the same number, and creates the devices that name them. */
export function openInheritedHandles(
  fs: EmscriptenFs,
  descriptors: DescriptorTable,
  inheritedHandles: InheritedHandle[],
): void {
  for (const { handle, terminalSize } of inheritedHandles) {
    const type = terminalSize ? 'terminal' : 'pipe';
    const channel: Channel = { type, readHandle: handle, writeHandle: handle, terminalSize };
    const standardStream = STANDARD_STREAMS.find((candidate) => candidate.handle === handle);
    descriptors.openChannel(channel, standardStream?.flags ?? OPEN_FLAGS.O_RDWR, handle);
    if (!standardStream) continue;

    const { path, aliases } = standardStream;
    for (const replacedPath of [path, ...aliases]) fs.unlink(replacedPath);
    createDevice(fs, path, (stream) => descriptors.attachChannel(stream, channel));
    for (const alias of aliases) fs.symlink(path, alias);
  }

  fs.unlink(TERMINAL_PATH);
  const output = inheritedHandles.find(({ handle, terminalSize }) => handle !== STDIN_HANDLE && terminalSize);
  if (!output) return;
  const { handle: writeHandle, terminalSize } = output;
  const terminal: Channel = { type: 'terminal', readHandle: STDIN_HANDLE, writeHandle, terminalSize };
  createDevice(fs, TERMINAL_PATH, (stream) => descriptors.attachChannel(stream, terminal));
}

export function createDevice(fs: EmscriptenFs, path: string, onOpen: (stream: FsStream) => void): void {
  const device = fs.makedev(DEVICE_MAJOR_NUMBER, Object.keys(fs.devices).length);
  fs.registerDevice(device, { open: onOpen });
  fs.mkdev(path, device);
}
