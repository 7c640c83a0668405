import { STDERR_HANDLE, STDIN_HANDLE, STDOUT_HANDLE } from '../../../../src/protocol/engine';
import { CommandError } from '../errors';
import type { Shell } from '../shell';
import { Input } from './input';
import { createFileInput, createFileOutput, FILE_CHUNK_BYTES, NULL_STREAM, type Stream } from './streams';
import { decodeText } from './text-codec';

/** The index of each is its descriptor. */
const STANDARD_STREAM_PATHS = ['/dev/stdin', '/dev/stdout', '/dev/stderr'];

export const STDIN_OPERAND = '-';
export const NULL_DEVICE_PATH = '/dev/null';

/** Opens a file or a device. */
export function openStream(shell: Shell, path: string, mode: 'read' | 'truncate' | 'append'): Stream {
  const device = findDevice(shell, path, mode === 'read');
  if (device) return device;
  return mode === 'read'
    ? { input: createFileInput(shell.files, shell.resolvePath(path)) }
    : createFileOutput(shell.files, shell.resolvePath(path), mode);
}

export function openOperand(shell: Shell, operand: string): Input {
  const input = operand === STDIN_OPERAND ? shell.stdin : openStream(shell, operand, 'read').input;
  if (!input) throw new CommandError(`${operand}: Bad file descriptor`);
  return input;
}

export async function readOperandText(shell: Shell, operand: string): Promise<string> {
  return decodeText(await openOperand(shell, operand).readAllBytes(shell.signal));
}

export function defaultToStdin(operands: string[]): string[] {
  return operands.length > 0 ? operands : [STDIN_OPERAND];
}

function findDevice(shell: Shell, path: string, isForReading: boolean): Stream | undefined {
  switch (path) {
    case NULL_DEVICE_PATH:
      return NULL_STREAM;
    case '/dev/zero':
      return createEndlessStream(shell, (chunk) => chunk);
    case '/dev/random':
    case '/dev/urandom':
      return createEndlessStream(shell, (chunk) => crypto.getRandomValues(chunk));
    case '/dev/tty':
      return (isForReading ? [STDIN_HANDLE] : [STDOUT_HANDLE, STDERR_HANDLE])
        .map((handle) => shell.process.inheritedStreams.get(handle))
        .find((stream) => stream?.inherited?.terminalSize);
    default:
      return shell.descriptors.get(STANDARD_STREAM_PATHS.indexOf(path));
  }
}

function createEndlessStream({ process }: Shell, fillChunk: (chunk: Uint8Array) => Uint8Array): Stream {
  return {
    input: new Input(() => process.yieldIfDue().then(() => fillChunk(new Uint8Array(FILE_CHUNK_BYTES)))),
  };
}
