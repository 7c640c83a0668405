import type { Function as FunctionDefinition } from 'unbash';
import { STDERR_HANDLE, STDIN_HANDLE, STDOUT_HANDLE, type TerminalSize } from '../../../src/protocol/engine';
import { FileError } from '../../../src/protocol/files';
import type { ShellVariable } from '../../../src/protocol/shell';
import type { PathFileSystem } from '../files/path-file-system';
import { CommandError, FatalError, toCommandError } from './errors';
import { raceAbort } from './io/abort';
import { type Input, MAX_BUFFERED_BYTES, MAX_BUFFERED_MEBIBYTES } from './io/input';
import type { Stream } from './io/streams';
import { encodeText } from './io/text-codec';
import { parseSource } from './parse-source';
import type { ShellProcess } from './shell-process';

export type ShellOption = 'allexport' | 'errexit' | 'errtrace' | 'noglob' | 'nounset' | 'pipefail' | 'xtrace';

/** A subshell that runs in the background. */
export interface Job {
  exited: Promise<number>;
  isRunning: boolean;
  kill(exitCode: number): void;
}

/** Variables as they were before they were shadowed. */
export type SavedVariables = Map<string, ShellVariable>;

export const UNSET_VARIABLE: ShellVariable = { values: [], isExported: false };
const DEFAULT_FIELD_SEPARATORS = ' \t\n';

/** The state of one shell or subshell. Only one command at a time uses it. */
export class Shell {
  variables = new Map<string, ShellVariable>();
  functions = new Map<string, FunctionDefinition>();
  aliases = new Map<string, string>();
  options = new Set<ShellOption>();
  scriptName = 'sh';
  positionalParameters: readonly string[] = [];
  /** What `local` has shadowed in each active function call. */
  callFrames: SavedVariables[] = [];
  readonly jobs = new Map<number, Job>();
  lastJobId?: number;
  lastExitCode = 0;
  /** The value of PIPESTATUS. */
  pipelineExitCodes = [0];
  /** The exit code of a command that consists only of assignments. */
  substitutionExitCode = 0;
  commandDepth = 0;
  loopDepth = 0;
  /** Above 0 while a failure is being tested, which `set -e` then ignores. */
  conditionDepth = 0;
  exitTrap?: string;
  errorTrap?: string;
  /** Called after each pipeline that is not part of another command. */
  onPipelineEnd?: () => void;

  constructor(
    readonly process: ShellProcess,
    public cwd: string,
    readonly descriptors: Map<number, Stream>,
    /** Its reason is an `ExitRequest`. */
    readonly signal: AbortSignal,
  ) {}

  get files(): PathFileSystem {
    return this.process.files;
  }

  get fieldSeparators(): string {
    return this.getValue('IFS') ?? DEFAULT_FIELD_SEPARATORS;
  }

  get stdin(): Input {
    const input = this.descriptors.get(STDIN_HANDLE)?.input;
    if (!input) throw new CommandError('read error: Bad file descriptor');
    return input;
  }

  /** Returns a copy without jobs, traps or listener. */
  fork(signal: AbortSignal = this.signal): Shell {
    return Object.assign(new Shell(this.process, this.cwd, new Map(this.descriptors), signal), {
      variables: new Map(this.variables),
      functions: new Map(this.functions),
      aliases: new Map(this.aliases),
      options: new Set(this.options),
      scriptName: this.scriptName,
      positionalParameters: this.positionalParameters,
      callFrames: this.callFrames.map((frame) => new Map(frame)),
      lastJobId: this.lastJobId,
      lastExitCode: this.lastExitCode,
      pipelineExitCodes: this.pipelineExitCodes,
      conditionDepth: this.conditionDepth,
    } satisfies Partial<Shell>);
  }

  getVariable(name: string): ShellVariable {
    return this.variables.get(name) ?? UNSET_VARIABLE;
  }

  getValue(name: string): string | undefined {
    return this.getVariable(name).values[0];
  }

  setValues(name: string, values: readonly string[]): void {
    if (values.some(({ length }) => length > MAX_BUFFERED_BYTES)) {
      throw new FatalError(`${name}: value is larger than ${MAX_BUFFERED_MEBIBYTES} MiB`);
    }
    const isExported = this.getVariable(name).isExported || this.options.has('allexport');
    this.variables.set(name, { values, isExported });
  }

  exportVariable(name: string): void {
    this.variables.set(name, { ...this.getVariable(name), isExported: true });
  }

  restoreVariables(savedVariables: Iterable<[string, ShellVariable]>): void {
    for (const [name, variable] of savedVariables) this.variables.set(name, variable);
  }

  importEnvironment(env: Record<string, string>): void {
    for (const [name, value] of Object.entries(env))
      this.variables.set(name, { values: [value], isExported: true });
  }

  getEnvironment(): Record<string, string> {
    return Object.fromEntries(
      [...this.variables].flatMap(([name, { values, isExported }]) =>
        isExported && values[0] !== undefined ? [[name, values[0]]] : [],
      ),
    );
  }

  /** An empty `path` names no file, so that `rm -r "$unset"` cannot mean the working directory. */
  resolvePath(path: string): string {
    if (path === '') throw new FileError('ENOENT', "''");
    return path.startsWith('/') ? path : `${this.cwd}/${path}`;
  }

  /** Returns undefined unless `descriptor` is a terminal. */
  getTerminalSize(descriptor: number = STDOUT_HANDLE): TerminalSize | undefined {
    return this.descriptors.get(descriptor)?.inherited?.terminalSize;
  }

  async runSource(source: string): Promise<number> {
    return this.process.executor.runStatements(this, parseSource(source));
  }

  writeOutput(data: string | Uint8Array, descriptor: number = STDOUT_HANDLE): Promise<void> {
    return this.writeToStream(this.descriptors.get(descriptor) ?? {}, data);
  }

  async writeToStream({ writeBytes }: Stream, data: string | Uint8Array): Promise<void> {
    if (!writeBytes) throw new CommandError('write error: Bad file descriptor');
    await this.process.yieldIfDue();
    this.signal.throwIfAborted();
    if (data.length > 0)
      await raceAbort(writeBytes(typeof data === 'string' ? encodeText(data) : data), this.signal);
  }

  /** Never rejects: when standard error is closed, there is nowhere left to report that. */
  async writeErrorLine(line: string): Promise<void> {
    await Promise.allSettled([this.writeOutput(`${line}\n`, STDERR_HANDLE)]);
  }

  /** Reports an error that fails only one command, and returns its exit code. Rethrows any other. */
  async reportFailure(commandName: string, error: unknown): Promise<number> {
    const { message, exitCode } = toCommandError(error, this.cwd);
    await this.writeErrorLine(`${commandName}: ${message}`);
    return exitCode;
  }
}
