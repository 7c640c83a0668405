import type { SearchListener, SearchProgram } from '../../protocol/search';
import { connectToProgram, type ProgramConnection } from '../engine/program-connection';
import type { Spawn } from '../engine/spawn';

/** The search program of one project. It starts with the first call, and again after it has ended. */
export class SearchConnection {
  private connection: ProgramConnection<SearchProgram> | undefined;

  constructor(
    private readonly spawn: Spawn,
    private readonly listener: SearchListener,
  ) {}

  getProgram(): ProgramConnection<SearchProgram>['program'] {
    if (this.connection) return this.connection.program;
    const connection = connectToProgram<SearchProgram>(this.spawn, ['project-search'], this.listener);
    this.connection = connection;
    void connection.process.result.then(() => {
      if (this.connection === connection) this.connection = undefined;
    });
    return connection.program;
  }

  /** Rejects the calls under way, and frees the program's cache. */
  killProgram(): void {
    this.connection?.process.kill();
    this.connection = undefined;
  }
}
