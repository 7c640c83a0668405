import { createStore } from 'zustand/vanilla';
import { DEFAULT_TERMINAL_MODE, type TerminalSize } from '../../protocol/engine';
import { getBaseName, PROJECT_DIRECTORY } from '../../protocol/paths';
import { createResumeCommand, INITIAL_SHELL_STATE, type ShellState } from '../../protocol/shell';
import { encodeText } from '../encoding/base64';
import type { OutputChunk, Spawn, SpawnOptions } from '../engine/spawn';
import { isActive, type RunSession, type SessionKind } from '../sessions/run-session';
import type { SessionService, StartedSession } from '../sessions/session-service';
import { formatCommand } from '../text/format';
import { TerminalBuffer } from './terminal-buffer';
import { TERMINAL_ENVIRONMENT } from './terminal-environment';

export interface TabDependencies {
  projectId: string;
  spawn: Spawn;
  sessions: SessionService;
}

export interface TabRunOptions extends Pick<SpawnOptions, 'onMessage'>, Pick<RunSession, 'port'> {
  env?: Record<string, string>;
  /** Sees each chunk of output, and returns whether the tab shows it. */
  filterChunk?: (chunk: OutputChunk) => boolean;
}

export interface TabState {
  shellState: ShellState;
  /** The current run, or else the last. */
  session?: RunSession;
}

/** Names the working directory, unless that is the project root. */
export function formatPrompt(cwd: string): string {
  return cwd === PROJECT_DIRECTORY ? '$' : `${getBaseName(cwd)} $`;
}

/** One screen of output, and the runs that write to it, one after another. An idle tab holds no process. */
export class TerminalTab {
  readonly store = createStore<TabState>(() => ({ shellState: INITIAL_SHELL_STATE }));
  readonly mode = createStore(() => DEFAULT_TERMINAL_MODE);
  readonly buffer: TerminalBuffer;
  private activeRun: StartedSession | undefined;

  constructor(
    private readonly dependencies: TabDependencies,
    size: TerminalSize,
  ) {
    this.buffer = new TerminalBuffer(size);
  }

  get isRunning(): boolean {
    return this.activeRun !== undefined;
  }

  /** Runs `command` in the project root, without a shell. */
  runCommand(command: string[], kind: SessionKind, options: TabRunOptions = {}): StartedSession {
    return this.startRun(command, { command: formatCommand(command), kind }, options);
  }

  /** Runs `line` in the state that the previous line left. */
  runLine(line: string): StartedSession {
    const command = createResumeCommand(this.store.getState().shellState, line);
    const kind = /^\s*composer\s/.test(line) ? 'composer' : 'script';
    return this.startRun(
      command,
      { command: line.trim(), kind },
      {
        onMessage: (message) => this.store.setState({ shellState: message as ShellState }),
      },
    );
  }

  /** Sends what the user typed to the running program. */
  sendInput(text: string): void {
    if (this.mode.getState().isEchoEnabled) void this.buffer.write(text);
    void this.activeRun?.process.writeStdin(encodeText(text));
  }

  endInput(): void {
    this.activeRun?.process.closeStdin();
  }

  async stopRun(): Promise<void> {
    if (this.activeRun) await this.dependencies.sessions.stopSession(this.activeRun.id);
  }

  private startRun(
    command: string[],
    fields: Pick<RunSession, 'command' | 'kind'>,
    { env, filterChunk, onMessage, port }: TabRunOptions,
  ): StartedSession {
    const { projectId, spawn, sessions } = this.dependencies;
    const { buffer, mode } = this;
    this.activeRun = sessions.startSession({
      ...fields,
      projectId,
      port,
      spawnProcess: () => {
        void buffer.write(
          `\x1b[33m${formatPrompt(this.store.getState().shellState.cwd)}\x1b[0m ${fields.command}\n`,
        );
        return spawn(
          command,
          PROJECT_DIRECTORY,
          { ...TERMINAL_ENVIRONMENT, ...env },
          {
            terminalSize: buffer.size,
            terminalMode: mode,
            onMessage,
          },
        );
      },
      consumeOutput: (output) => buffer.consumeOutput(output, filterChunk),
      onChange: (session) => (isActive(session) ? this.store.setState({ session }) : this.finishRun(session)),
    });
    return this.activeRun;
  }

  private finishRun(session: RunSession): void {
    this.activeRun = undefined;
    this.mode.setState(DEFAULT_TERMINAL_MODE);
    this.buffer.appendOutcome(session);
    this.store.setState(({ shellState }) => ({
      session,
      shellState: { ...shellState, lastExitCode: session.exitCode ?? 0 },
    }));
  }
}
