import { createStore } from 'zustand/vanilla';
import { isVolumePath } from '../../protocol/paths';
import { TaskQueue } from '../async/task-queue';
import type { TcpSocket } from '../platform/sockets';
import { DbgpClient, type ResumeCommand, type StackFrame, type ThrownException } from './dbgp/dbgp-client';
import { DbgpClosedError, DbgpConnection } from './dbgp/dbgp-connection';
import type { Property } from './dbgp/property';
import type { DebugSettingsState } from './debug-settings';
import { EngineBreakpoints } from './engine-breakpoints';
import { FrameInspector } from './frame-inspector';
import { listRows, type VariableNode, type VariableRow } from './variable-tree';

export interface Pause {
  /** A new array for each pause, innermost first. */
  frames: StackFrame[];
  exception?: ThrownException;
  selectedFrame: StackFrame;
  variableRows: VariableRow[];
  watchRows: VariableRow[];
  /** The result of the last `evaluateExpression`. */
  resultRows: VariableRow[];
  /** The string that the user has opened, with more of its content than a row has. */
  openedString?: Property;
}

export interface SessionDependencies {
  getSettings: () => DebugSettingsState;
  stopProcess: () => void;
  reportError: (error: unknown) => void;
}

type PauseLocation = Pick<Pause, 'frames' | 'exception' | 'selectedFrame'>;

/** A step that is quicker than this goes from pause to pause, without a flash of the running state. */
const RUNNING_STATE_DELAY_MS = 250;
const MAX_OPENED_STRING_BYTES = 16 * 1024;

/** The debugger's connection to one PHP process. Its methods never reject, and do nothing unless it is paused. */
export class DebugSession {
  /** `pause` is absent while the script runs. */
  readonly store = createStore<{ pause?: Pause }>(() => ({}));
  readonly ended: Promise<void>;
  private readonly client: DbgpClient;
  private readonly breakpoints: EngineBreakpoints;
  private readonly inspector: FrameInspector;
  private readonly queue = new TaskQueue();
  private readonly expandedKeys = new Set<string>();
  private nodes: Record<'variables' | 'watches' | 'results', VariableNode[]> = {
    variables: [],
    watches: [],
    results: [],
  };
  private isPaused = false;

  constructor(
    socket: TcpSocket,
    private readonly dependencies: SessionDependencies,
  ) {
    const connection = new DbgpConnection(socket);
    this.client = new DbgpClient(connection);
    this.breakpoints = new EngineBreakpoints(this.client);
    this.inspector = new FrameInspector(this.client);
    this.ended = connection.closed;
    void this.runTask(async () => {
      await connection.greeted;
      await this.client.configureEngine();
      await this.breakpoints.applySettings(dependencies.getSettings());
      await this.runUntilPause(this.breakpoints.isEmpty ? 'step_into' : 'run');
    });
  }

  async resumeScript(command: ResumeCommand): Promise<void> {
    if (!this.isPaused) return;
    this.isPaused = false;
    await this.runTask(async () => {
      await this.inspector.releaseResults();
      await this.breakpoints.applySettings(this.dependencies.getSettings());
      const timer = setTimeout(() => this.store.setState({ pause: undefined }), RUNNING_STATE_DELAY_MS);
      await this.runUntilPause(command).finally(() => clearTimeout(timer));
    });
  }

  stopScript(): void {
    this.dependencies.stopProcess();
  }

  selectFrame(selectedFrame: StackFrame): Promise<void> {
    return this.runWhilePaused((pause) => this.inspectFrame({ ...pause, selectedFrame }));
  }

  toggleRow({ key }: VariableRow): Promise<void> {
    return this.runWhilePaused((pause) => {
      if (!this.expandedKeys.delete(key)) this.expandedKeys.add(key);
      return this.publishRows(pause);
    });
  }

  refreshWatches(): Promise<void> {
    return this.runWhilePaused((pause) => this.inspectFrame(pause));
  }

  /** The expression may assign, so the variables are read again. */
  evaluateExpression(expression: string): Promise<void> {
    return this.runWhilePaused(async (pause) =>
      this.inspectFrame(pause, [
        await this.inspector.evaluateExpression(expression, pause.selectedFrame.level),
      ]),
    );
  }

  openString({ name, value }: VariableRow): Promise<void> {
    return this.runWhilePaused(async (pause) => {
      if (!value) return;
      const options = { maxByteCount: MAX_OPENED_STRING_BYTES };
      const property = await this.client.getProperty(value.scope, value.property.fullName, options);
      this.store.setState({ pause: { ...pause, openedString: { ...property, name } } });
    });
  }

  closeString(): Promise<void> {
    return this.runWhilePaused(async (pause) =>
      this.store.setState({ pause: { ...pause, openedString: undefined } }),
    );
  }

  private async runUntilPause(command: ResumeCommand): Promise<void> {
    const { isPaused, exception } = await this.client.resumeScript(command);
    // The engine waits once more after the script has finished, and then closes the connection.
    if (!isPaused) return this.runUntilPause('run');

    const frames = (await this.client.getStack()).filter(isUserFrame);
    const [topFrame] = frames;
    if (topFrame?.level !== 0) return this.runUntilPause('step_into');
    await this.inspectFrame({ frames, exception, selectedFrame: topFrame });
    this.isPaused = true;
  }

  private async inspectFrame(location: PauseLocation, results: VariableNode[] = []): Promise<void> {
    const { level } = location.selectedFrame;
    const watches: VariableNode[] = [];
    for (const expression of this.dependencies.getSettings().watches) {
      watches.push(await this.inspector.evaluateExpression(expression, level));
    }
    this.nodes = { variables: await this.inspector.readVariables(level), watches, results };
    await this.publishRows(location);
  }

  private async publishRows({ frames, exception, selectedFrame }: PauseLocation): Promise<void> {
    const { nodes, expandedKeys } = this;
    const variableRows = await listRows(nodes.variables, expandedKeys, 'variables');
    const watchRows = await listRows(nodes.watches, expandedKeys, 'watches');
    const resultRows = await listRows(nodes.results, expandedKeys, 'results');
    this.store.setState({ pause: { frames, exception, selectedFrame, variableRows, watchRows, resultRows } });
  }

  private async runWhilePaused(task: (pause: Pause) => Promise<void>): Promise<void> {
    if (!this.isPaused) return;
    await this.runTask(async () => {
      const { pause } = this.store.getState();
      if (pause) await task(pause);
    });
  }

  private runTask(task: () => Promise<void>): Promise<void> {
    return this.queue.enqueue(task).catch((error: unknown) => {
      if (!(error instanceof DbgpClosedError)) this.dependencies.reportError(error);
    });
  }
}

/** The web server runs a script of the app's own before each page. */
function isUserFrame({ filePath }: StackFrame): boolean {
  return filePath === undefined || isVolumePath(filePath);
}
