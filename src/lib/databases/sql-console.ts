import { createStore } from 'zustand/vanilla';
import type { QueryResult } from '../../protocol/databases';
import type { PromptService } from '../feedback/prompt-service';
import { formatCount } from '../text/format';
import type { DatabaseConnection } from './database-connection';
import { QueryStoppedError } from './errors';
import type { QueryHistory } from './query-history';
import { isDestructive, mayHoldPassword } from './sql/statement-effects';
import { splitStatements, type Statement } from './sql/statements';
import { shortenText } from './value-format';

export interface StatementOutcome {
  /** Starts at 1. */
  statementNumber: number;
  statement: Statement;
  result: QueryResult;
  durationMs: number;
}

export interface ScriptFailure {
  error: unknown;
  statementNumber: number;
  statementCount: number;
  isTransactionLost: boolean;
}

interface ConsoleState {
  script: string;
  isRunning: boolean;
  /** Of the last statements that succeeded. */
  outcomes: StatementOutcome[];
  shownOutcome?: StatementOutcome;
  failure?: ScriptFailure;
}

const MAX_OUTCOME_COUNT = 10;
const MAX_QUOTED_STATEMENTS = 3;
const MAX_QUOTED_LENGTH = 200;

export class SqlConsole {
  readonly store = createStore<ConsoleState>(() => ({ script: '', isRunning: false, outcomes: [] }));
  private isStopRequested = false;

  constructor(
    private readonly connection: DatabaseConnection,
    private readonly databaseName: string,
    readonly history: QueryHistory,
    private readonly prompts: PromptService,
  ) {}

  readonly setScript = (script: string): void => this.store.setState({ script });

  /** Runs the statements in order, up to the first that fails. None runs before the user has confirmed them all. */
  async runScript(): Promise<void> {
    const { script, isRunning } = this.store.getState();
    const statements = splitStatements(script, this.connection.driverName);
    if (isRunning || statements.length === 0) return;

    this.isStopRequested = false;
    this.store.setState({ isRunning: true });
    try {
      if (!(await this.confirmStatements(statements.filter(isDestructive)))) return;
      if (!statements.some(mayHoldPassword)) await this.history.addEntry(script.trim());
      const { outcomes, failure } = await this.runStatements(statements);
      this.store.setState({ outcomes, failure, shownOutcome: outcomes.at(-1) });
    } finally {
      this.store.setState({ isRunning: false });
    }
  }

  showOutcome(shownOutcome: StatementOutcome): void {
    this.store.setState({ shownOutcome });
  }

  stopScript(): Promise<void> {
    this.isStopRequested = true;
    return this.connection.stopQueries();
  }

  private async runStatements(statements: Statement[]): Promise<Pick<ConsoleState, 'outcomes' | 'failure'>> {
    const isInTransaction = (): boolean => this.connection.store.getState().isInTransaction;
    let outcomes: StatementOutcome[] = [];
    for (const [index, statement] of statements.entries()) {
      const statementNumber = index + 1;
      const wasInTransaction = isInTransaction();
      const startedAtMs = Date.now();
      try {
        if (this.isStopRequested) throw new QueryStoppedError();
        const result = await this.connection.runQuery({ sql: statement.sql });
        const outcome = { statementNumber, statement, result, durationMs: Date.now() - startedAtMs };
        outcomes = [...outcomes, outcome].slice(-MAX_OUTCOME_COUNT);
      } catch (error) {
        const isTransactionLost = wasInTransaction && !isInTransaction();
        return {
          outcomes,
          failure: { error, statementNumber, statementCount: statements.length, isTransactionLost },
        };
      }
    }
    return { outcomes };
  }

  private async confirmStatements(statements: Statement[]): Promise<boolean> {
    if (statements.length === 0) return true;
    const answer = await this.prompts.askUser({
      title: `Run ${formatCount(statements.length, 'destructive statement')}?`,
      message: `This can change or delete data in “${this.databaseName}” for good.`,
      details: statements.slice(0, MAX_QUOTED_STATEMENTS).map(({ sql }, index) => ({
        label: statements.length > 1 ? `${index + 1} of ${statements.length}` : 'Statement',
        text: shortenText(sql, MAX_QUOTED_LENGTH),
      })),
      choices: [{ answer: 'run', label: 'Run anyway', variant: 'destructive' }],
    });
    return answer === 'run';
  }
}
