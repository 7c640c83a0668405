import type { StoreApi } from 'zustand/vanilla';
import type { TerminalMode, TerminalSize } from '../../protocol/engine';
import type { Base64 } from '../../protocol/files';
import type { Sockets } from '../platform/sockets';

export type OutputStreamName = 'stdout' | 'stderr';

export interface OutputChunk {
  stream: OutputStreamName;
  data: Base64;
}

export interface ProcessResult {
  exitCode: number;
  /** Present when the process could not start or ended abnormally. */
  error?: Error;
}

export interface SpawnedProcess {
  /** Both streams in the order in which they were written. The process blocks while nobody iterates. */
  output: AsyncIterable<OutputChunk>;
  /** Resolves when the program begins to run, or when the process ends before that. */
  started: Promise<void>;
  /** Never rejects. When it resolves, the process's file writes are stored. */
  result: Promise<ProcessResult>;
  /** Resolves when the process can take more input. */
  writeStdin(data: Base64): Promise<void>;
  closeStdin(): void;
  /** Sends JSON data to the program, which receives it when it is not blocked. */
  sendMessage(message: unknown): void;
  /** Also ends the process's descendants. */
  kill(): void;
}

export interface SpawnOptions {
  /** Connects the standard streams to a terminal of this size. */
  terminalSize?: TerminalSize;
  /** The mode of that terminal, which the process and its descendants may change. */
  terminalMode?: StoreApi<TerminalMode>;
  /** Receives the program's JSON messages, each after the file writes that preceded it are stored. */
  onMessage?: (message: unknown) => void;
  /** Opens the process's TCP connections, in place of the device. Its children do not inherit it. */
  connectSocket?: Sockets['connect'];
}

/** The one way to run anything. `command` is an argument array, which no shell interprets. `cwd` is a volume path. */
export type Spawn = (
  command: string[],
  cwd: string,
  env: Record<string, string>,
  options?: SpawnOptions,
) => SpawnedProcess;

export interface SpawnTarget {
  rootPath: string;
  /** Runs this version with the app's own php.ini, in place of the project's PHP settings. */
  fixedRuntimeVersion?: string;
}

export interface SpawnFactory {
  /** Returns the `spawn` whose processes see the files of `project` and nothing else. */
  createSpawn(project: SpawnTarget): Spawn;
}

/** The shell's conventions: 128 plus the number of the signal that would have ended a native process. */
export const EXIT_CODES = {
  failure: 1,
  cannotExecute: 126,
  aborted: 134,
  killed: 137,
} as const;
