import { type Handle, STDIN_HANDLE, STDOUT_HANDLE } from '../../../../src/protocol/engine';
import type { HandleStreams } from '../../process/handle-streams';
import { OPEN_FLAGS } from '../abi';
import type { DescriptorTable } from '../descriptors/descriptor-table';
import { createDevice } from '../descriptors/standard-streams';
import type { FsStream } from '../emscripten';
import { asLibcFunction } from '../error-conventions';
import type { ChildImports } from '../host-imports';
import type { PhpInstance } from '../php-instance';
import type { SpawnChild } from './child-spawner';
import type { ChildEnd, ChildTable } from './child-table';

interface ChildDependencies {
  streams: HandleStreams;
  descriptors: DescriptorTable;
  children: ChildTable;
  spawnChild: SpawnChild;
}

/** In C, three integers. */
interface DescriptorRecord {
  descriptorInChild: number;
  childEnd: FsStream;
  parentDescriptor: number;
}

/** `popen()` for reading expects the path of the child's output, and opens it at once. */
const POPEN_DEVICE_PATH = '/dev/popen';
const WAIT_STATUS_EXIT_CODE_SHIFT = 8;

/** Implements the imports behind `proc_open()`, `popen()` and the `exec()` family. */
export function createChildImports(
  php: PhpInstance,
  { streams, descriptors, children, spawnChild }: ChildDependencies,
): ChildImports {
  const { fs, heap } = php;
  const childByDescriptor = new Map<number, Handle>();
  const popenPathAddress = heap.allocateString(POPEN_DEVICE_PATH);
  let pendingPopen: { child: Handle; readHandle: Handle } | undefined;

  createDevice(fs, POPEN_DEVICE_PATH, (stream) => {
    if (!pendingPopen) return;
    descriptors.attachChannel(stream, { type: 'pipe', readHandle: pendingPopen.readHandle });
    childByDescriptor.set(stream.fd, pendingPopen.child);
    pendingPopen = undefined;
  });

  const readStrings = (address: number, maxCount?: number): string[] =>
    heap.readPointers(address, maxCount).map((pointer) => heap.readString(pointer));

  function readRecord(address: number): DescriptorRecord {
    const readField = (index: number): number =>
      heap.readInt32(address + index * Int32Array.BYTES_PER_ELEMENT);
    return {
      descriptorInChild: readField(0),
      childEnd: fs.getStreamChecked(readField(1)),
      parentDescriptor: readField(2),
    };
  }

  /** `popen()` for writing gives the child the reading ends of two pipes as its output. It should inherit ours. */
  function discardPopenOutputPipes(records: DescriptorRecord[]): DescriptorRecord[] {
    const misdirectedRecords = records.filter(
      ({ descriptorInChild, childEnd }) =>
        descriptorInChild !== STDIN_HANDLE &&
        (childEnd.flags & OPEN_FLAGS.accessMode) === OPEN_FLAGS.O_RDONLY &&
        descriptors.findChannel(childEnd),
    );
    if (misdirectedRecords[0]?.descriptorInChild !== STDOUT_HANDLE) return records;
    for (const { childEnd, parentDescriptor } of misdirectedRecords) {
      fs.close(childEnd);
      fs.close(fs.getStreamChecked(parentDescriptor));
    }
    return records.filter((record) => !misdirectedRecords.includes(record));
  }

  return {
    js_open_process: asLibcFunction(
      php,
      (
        nameAddress,
        argumentsAddress,
        argumentCount,
        recordsAddress,
        recordCount,
        cwdAddress,
        cwdLength,
        envAddress,
      ) => {
        const name = heap.readString(nameAddress);
        const command =
          argumentsAddress === 0
            ? ['sh', '-c', name]
            : [name, ...readStrings(argumentsAddress, argumentCount)];
        const allRecords = heap.readPointers(recordsAddress, recordCount).map(readRecord);
        // popen() passes an empty working directory, where proc_open() passes none.
        const records =
          cwdAddress !== 0 && cwdLength === 0 ? discardPopenOutputPipes(allRecords) : allRecords;
        try {
          return spawnChild(command, {
            streamByDescriptor: new Map(records.map((record) => [record.descriptorInChild, record.childEnd])),
            cwd: cwdLength === 0 ? undefined : heap.readString(cwdAddress),
            env: envAddress === 0 ? undefined : parseEnvironment(readStrings(envAddress)),
          });
        } finally {
          for (const { childEnd } of records) fs.close(childEnd);
        }
      },
    ),

    __asyncjs__js_popen_to_file: (commandAddress) => {
      const { readHandle, writeHandle } = streams.createPipe();
      const output = descriptors.openChannel({ type: 'pipe', writeHandle }, OPEN_FLAGS.O_WRONLY);
      const streamByDescriptor = new Map([[STDOUT_HANDLE, output]]);
      const child = spawnChild(['sh', '-c', heap.readString(commandAddress)], { streamByDescriptor });
      fs.close(output);
      pendingPopen = { child, readHandle };
      return popenPathAddress;
    },
    js_popen_set_pid_for_fd: (descriptor, child) => void childByDescriptor.set(descriptor, child),
    js_popen_get_pid_for_fd: (descriptor) => childByDescriptor.get(descriptor) ?? -1,
    js_popen_clear_pid_for_fd: (descriptor) => void childByDescriptor.delete(descriptor),

    js_process_status: (child) => (children.waitForEnd(child, 0) ? 1 : 0),
    js_waitpid: (child, statusAddress) => {
      const childEnd = children.waitForEnd(child, Infinity);
      if (childEnd) heap.writeInt32(statusAddress, encodeWaitStatus(childEnd));
      return childEnd ? child : -1;
    },
  };
}

function encodeWaitStatus(childEnd: ChildEnd): number {
  return childEnd.signal === undefined ? childEnd.exitCode << WAIT_STATUS_EXIT_CODE_SHIFT : childEnd.signal;
}

function parseEnvironment(entries: string[]): Record<string, string> {
  return Object.fromEntries(
    entries.map((entry) => {
      const [name = '', ...valueParts] = entry.split('=');
      return [name, valueParts.join('=')];
    }),
  );
}
