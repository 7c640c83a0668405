import type { ChildRequest, Handle } from '../../../../src/protocol/engine';
import type { ExitRequest } from '../errors';
import type { Shell } from '../shell';
import { raceAbort } from './abort';
import { Input } from './input';
import { NULL_STREAM, type Stream } from './streams';

/** A handle in the app through which a child reaches one of the shell's streams. */
interface Connection {
  handle: Handle;
  /** Called after the child has exited. */
  close?: () => void | Promise<void>;
}

/** Runs another program, such as PHP, with the shell's descriptors, and returns its exit code. */
export async function runChildProcess(shell: Shell, command: string[]): Promise<number> {
  const { signal, cwd } = shell;
  const { context, asyncStreams } = shell.process;
  signal.throwIfAborted();

  const connections = new Map<Stream, Connection>();
  const handles: ChildRequest['handles'] = [];
  for (const [descriptor, stream] of shell.descriptors) {
    if (stream === NULL_STREAM) continue;
    const connection = connections.get(stream) ?? connectStream(shell, stream);
    connections.set(stream, connection);
    handles.push([descriptor, connection.handle]);
  }

  const handle = context.streams.spawnChild({ command, cwd, env: shell.getEnvironment(), handles });
  const killChild = (): void =>
    context.host.sendOperation({ type: 'kill', handle, exitCode: (signal.reason as ExitRequest).exitCode });
  signal.addEventListener('abort', killChild);
  const exitCode = await asyncStreams.waitForExit(handle);
  signal.removeEventListener('abort', killChild);
  asyncStreams.closeHandle(handle);
  await Promise.all([...connections.values()].map(async ({ close }) => close?.()));
  return exitCode;
}

function connectStream(shell: Shell, stream: Stream): Connection {
  const { context, asyncStreams } = shell.process;
  const { inherited, input, outputPath } = stream;
  if (inherited && !input?.hasReadAhead && !context.streams.isReadable(inherited.handle)) {
    return { handle: inherited.handle };
  }
  if (outputPath !== undefined) {
    const handle = context.streams.openFile(outputPath, 0);
    return { handle, close: () => asyncStreams.closeHandle(handle) };
  }
  return input ? connectInput(shell, input) : connectOutput(shell, stream);
}

/** Takes back what the child has not read, so that a program inside `while read` leaves the loop its lines. */
function connectInput({ process, signal }: Shell, input: Input): Connection {
  const { context, asyncStreams } = process;
  const { readHandle, writeHandle } = context.streams.createPipe();
  const copyController = new AbortController();
  const copyInput = async (): Promise<void> => {
    for await (const chunk of input.readChunks(copyController.signal))
      await asyncStreams.writeBytes(writeHandle, chunk);
  };
  const copied = Promise.allSettled([copyInput().finally(() => asyncStreams.closeHandle(writeHandle))]);

  const close = async (): Promise<void> => {
    copyController.abort();
    const remainder = new Input(() => asyncStreams.readBytes(readHandle));
    input.unreadBytes(
      await remainder.readAllBytes(signal).finally(() => asyncStreams.closeHandle(readHandle)),
    );
    const [copy] = await copied;
    if (copy.status === 'rejected' && copy.reason !== copyController.signal.reason) throw copy.reason;
  };
  return { handle: readHandle, close };
}

function connectOutput({ process, signal }: Shell, { writeBytes }: Stream): Connection {
  const { context, asyncStreams } = process;
  const { readHandle, writeHandle } = context.streams.createPipe();
  const copyOutput = async (): Promise<void> => {
    for await (const chunk of new Input(() => asyncStreams.readBytes(readHandle)).readChunks(signal)) {
      if (writeBytes) await raceAbort(writeBytes(chunk), signal);
    }
  };
  // When the reader has gone, closing the handle passes the broken pipe on to the child.
  const copied = Promise.allSettled([copyOutput().finally(() => asyncStreams.closeHandle(readHandle))]);

  const close = async (): Promise<void> => {
    asyncStreams.closeHandle(writeHandle);
    await copied;
  };
  return { handle: writeHandle, close };
}
