import type { SearchListener, SearchProgram } from '../../protocol/search';
import { connectToProgram, type ProgramConnection } from '../engine/program-connection';
import type { Spawn } from '../engine/spawn';

type Connection = ProgramConnection<SearchProgram>;

/** The program's cache makes a repeated search fast, and holds the text of the whole project. */
const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

/** The search program of one project. It starts with the first call, and again after it has ended. */
export class SearchConnection {
  private connection: Connection | undefined;
  private pendingCallCount = 0;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly spawn: Spawn,
    private readonly listener: SearchListener,
  ) {}

  async callProgram<Result>(makeCall: (program: Connection['program']) => Promise<Result>): Promise<Result> {
    clearTimeout(this.idleTimer);
    this.pendingCallCount++;
    try {
      this.connection ??= this.startProgram();
      return await makeCall(this.connection.program);
    } finally {
      this.pendingCallCount--;
      if (this.connection && this.pendingCallCount === 0)
        this.idleTimer = setTimeout(() => this.killProgram(), IDLE_TIMEOUT_MS);
    }
  }

  /** Rejects the calls under way. */
  killProgram(): void {
    clearTimeout(this.idleTimer);
    this.connection?.process.kill();
    this.connection = undefined;
  }

  private startProgram(): Connection {
    const connection = connectToProgram<SearchProgram>(this.spawn, ['project-search'], this.listener);
    void connection.process.result.then(() => {
      if (this.connection === connection) this.connection = undefined;
    });
    return connection;
  }
}
