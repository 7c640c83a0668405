import type { Base64, FileOperation } from './files';
import type { LockedRange, LockId } from './locks';
import type { PhpConfiguration } from './runtimes';

/**
 * A process's reference to something that the app holds for it, such as one end of a pipe. Handles 0, 1 and 2
 * are its standard streams.
 */
export type Handle = number;

export const STDIN_HANDLE = 0;
export const STDOUT_HANDLE = 1;
export const STDERR_HANDLE = 2;

/** Each program has its own worker script. */
export type Program =
  'archive' | 'git' | 'php' | 'search' | 'shell' | 'unzip' | 'ssh-client' | 'server' | 'postgres-driver';

export interface TerminalSize {
  columnCount: number;
  rowCount: number;
}

/** How a terminal treats what the user types. `stty` changes it. */
export interface TerminalMode {
  isEchoEnabled: boolean;
  /** When false, the program gets each key at once. */
  isLineBuffered: boolean;
}

export const DEFAULT_TERMINAL_MODE: TerminalMode = { isEchoEnabled: true, isLineBuffered: true };

/** Identifies one state of a project's files. */
export interface VolumeVersion {
  volumeId: string;
  changeSequence: number;
}

export interface InheritedHandle {
  handle: Handle;
  /** Present when the handle is connected to a terminal. */
  terminalSize?: TerminalSize;
  /** Present for the input of a terminal. */
  terminalMode?: TerminalMode;
}

export interface ProcessDescription {
  processId: number;
  program: Program;
  /** Whether another process has started it. */
  isChild: boolean;
  command: string[];
  cwd: string;
  env: Record<string, string>;
  phpConfiguration: PhpConfiguration;
  inheritedHandles: InheritedHandle[];
  /** Holds the process's token. */
  gatewayUrl: string;
  volumeVersion: VolumeVersion;
}

export interface ChildRequest {
  command: string[];
  cwd: string;
  /** The child's whole environment. */
  env: Record<string, string>;
  /** The parent's handle behind each handle of the child. A standard stream that is left out is /dev/null. */
  handles: [childHandle: Handle, parentHandle: Handle][];
}

/** A side effect of a process. The app applies a process's operations in the order in which they were sent. */
export type Operation<Data = Base64> =
  | FileOperation<Data>
  | { type: 'reportStart' }
  | { type: 'write'; handle: Handle; data: Data }
  | { type: 'close'; handle: Handle }
  | { type: 'setTerminalMode'; handle: Handle; mode: TerminalMode }
  | { type: 'createPipe'; readHandle: Handle; writeHandle: Handle }
  /** For a child's redirected stream. Reading starts at `offset`, and writing appends. */
  | { type: 'openFile'; handle: Handle; path: string; offset: number }
  /** The handle becomes writable when the TCP connection is open, or broken when it fails. */
  | { type: 'connect'; handle: Handle; host: string; port: number; timeoutMs: number }
  | ({ type: 'spawn'; handle: Handle } & ChildRequest)
  | { type: 'kill'; handle: Handle; exitCode: number }
  /** `keptRanges` are the owner's ranges of the lock's path that stay locked. The lock need not be held. */
  | { type: 'releaseLock'; lock: LockId; keptRanges: LockedRange[] }
  /** The files that the program has read: `firstPath`, then `paths`. */
  | { type: 'storeReadHistory'; firstPath: string; paths: string[] }
  /** JSON data for the caller of `spawn`. */
  | { type: 'message'; message: unknown }
  | { type: 'exit'; exitCode: number }
  /** The program ended abnormally. `detail` is technical text. */
  | { type: 'crash'; cause: CrashCause; detail: string };

export type CrashCause = 'outOfMemory' | 'stackOverflow' | 'trap';

export type EngineFailure = 'webAssemblyDisabled' | 'loadFailed';

export type EngineCommand =
  | { type: 'start'; description: ProcessDescription }
  | { type: 'message'; processId: number; message: unknown }
  /** `isCacheValid` is true when every operation of the process was applied, so its file cache can be reused. */
  | { type: 'terminate'; processId: number; isCacheValid: boolean };

export type EngineMessage =
  | { type: 'ready' }
  | { type: 'unavailable'; failure: EngineFailure }
  | { type: 'operations'; processId: number; operations: Operation[] };
