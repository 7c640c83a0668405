import { type Expression, requireAssignable } from './expression';
import { ExpressionParser } from './expression-parser';
import { createField, evaluateText, formatValues } from './functions';
import type { Runtime } from './runtime';
import { createSyntaxError, TokenReader } from './token-reader';
import { toBoolean, toNumber, toText } from './values';

const JUMPS = ['break', 'continue', 'next', 'exit'] as const;

/** Returns the jump that has ended it early, if any. */
export type Statement = () => (typeof JUMPS)[number] | undefined;

export type Program = Record<'runBegin' | 'runRules' | 'runEnd', Statement> & { readsInput: boolean };

const STATEMENT_ENDS = [';', '\n', '}', ''];
const REDIRECTION_OPERATORS = ['>', '>>'];

export class ProgramParser {
  private readonly tokens: TokenReader;
  private readonly expressions: ExpressionParser;

  constructor(
    source: string,
    private readonly runtime: Runtime,
  ) {
    this.tokens = new TokenReader(source);
    this.expressions = new ExpressionParser(this.tokens, runtime);
  }

  parseProgram(): Program {
    const { tokens } = this;
    const beginBlocks: Statement[] = [];
    const rules: Statement[] = [];
    const endBlocks: Statement[] = [];
    for (tokens.skipTokens(';', '\n'); tokens.nextToken !== ''; tokens.skipTokens(';', '\n')) {
      if (tokens.acceptToken('BEGIN')) beginBlocks.push(this.parseBlock());
      else if (tokens.acceptToken('END')) endBlocks.push(this.parseBlock());
      else rules.push(this.parseRule());
    }
    return {
      runBegin: createSequence(beginBlocks),
      runRules: createSequence(rules),
      runEnd: createSequence(endBlocks),
      readsInput: rules.length + endBlocks.length > 0,
    };
  }

  private parseRule(): Statement {
    const { tokens, expressions } = this;
    if (tokens.nextToken === '{') return this.parseBlock();
    const pattern = expressions.parseExpression();
    const endPattern = tokens.acceptToken(',') ? expressions.parseExpression() : undefined;
    if (tokens.nextToken !== '{') this.expectStatementEnd();
    const runAction = tokens.nextToken === '{' ? this.parseBlock() : this.parsePrint('print');

    let isInRange = false;
    return () => {
      if (!isInRange && !toBoolean(pattern.evaluate())) return undefined;
      isInRange = endPattern !== undefined && !toBoolean(endPattern.evaluate());
      return runAction();
    };
  }

  private parseBlock(): Statement {
    const { tokens } = this;
    const statements: Statement[] = [];
    tokens.expectToken('{');
    for (tokens.skipTokens(';', '\n'); !tokens.acceptToken('}'); tokens.skipTokens(';', '\n')) {
      statements.push(this.parseStatement());
    }
    return createSequence(statements);
  }

  private parseStatement(): Statement {
    const { tokens } = this;
    tokens.skipTokens('\n');
    if (tokens.nextToken === '{') return this.parseBlock();
    if (tokens.acceptToken('if')) return this.parseIf();
    if (tokens.acceptToken('for')) return this.parseFor();
    if (tokens.acceptToken('while')) return this.parseLoopBody(undefined, this.parseCondition(), undefined);
    const statement = this.parseSimpleStatement();
    this.expectStatementEnd();
    return statement;
  }

  private parseSimpleStatement(): Statement {
    const { tokens, expressions, runtime } = this;
    const printKeyword = tokens.acceptToken('print', 'printf');
    if (printKeyword) return this.parsePrint(printKeyword);
    if (tokens.acceptToken('delete')) {
      const array = runtime.getArray(tokens.takeToken());
      const subscript = tokens.acceptToken('[') ? expressions.parseEnclosedList(']') : undefined;
      return () => void (subscript ? array.delete(evaluateText(subscript)) : array.clear());
    }
    const jump = JUMPS.find((keyword) => tokens.acceptToken(keyword));
    if (!jump) {
      const expression = expressions.parseExpression();
      return () => void expression.evaluate();
    }
    const exitCode = jump === 'exit' ? this.parseOptionalExpression(STATEMENT_ENDS) : undefined;
    return () => {
      if (exitCode) runtime.exitCode = toNumber(exitCode.evaluate());
      return jump;
    };
  }

  private parsePrint(keyword: string): Statement {
    const { tokens, expressions, runtime } = this;
    const hasArguments = ![...STATEMENT_ENDS, ...REDIRECTION_OPERATORS].includes(tokens.nextToken);
    const list = hasArguments ? expressions.parseList({ isInPrint: true }) : [createField(runtime)];
    const args = (list.length === 1 ? list[0]?.items : undefined) ?? list;
    const redirection = tokens.acceptToken(...REDIRECTION_OPERATORS);
    const path = redirection === undefined ? undefined : expressions.parseExpression();

    const formatLine = (): string =>
      args.map(evaluateText).join(toText(runtime.getVariable('OFS'))) + toText(runtime.getVariable('ORS'));
    return () => {
      const text = keyword === 'printf' ? formatValues(args) : formatLine();
      return void runtime.printText(
        text,
        path && evaluateText(path),
        redirection === '>' ? 'truncate' : 'append',
      );
    };
  }

  private parseIf(): Statement {
    const condition = this.parseCondition();
    const runConsequent = this.parseStatement();
    this.tokens.skipTokens(';', '\n');
    const runAlternative = this.tokens.acceptToken('else') ? this.parseStatement() : undefined;
    return () => (toBoolean(condition.evaluate()) ? runConsequent() : runAlternative?.());
  }

  private parseFor(): Statement {
    const { tokens } = this;
    tokens.expectToken('(');
    const initializer = this.parseOptionalExpression([';']);
    if (initializer?.membership && tokens.acceptToken(')')) {
      const { key, array } = initializer.membership;
      const getKeyVariable = requireAssignable(key);
      return createLoop(this.parseStatement(), function* () {
        for (const keyText of [...array.keys()]) yield getKeyVariable().setValue(keyText);
      });
    }
    tokens.expectToken(';');
    const condition = this.parseOptionalExpression([';']);
    tokens.expectToken(';');
    const update = this.parseOptionalExpression([')']);
    tokens.expectToken(')');
    return this.parseLoopBody(initializer, condition, update);
  }

  private parseLoopBody(initializer?: Expression, condition?: Expression, update?: Expression): Statement {
    return createLoop(this.parseStatement(), function* () {
      for (initializer?.evaluate(); !condition || toBoolean(condition.evaluate()); update?.evaluate()) yield;
    });
  }

  private parseCondition(): Expression {
    this.tokens.expectToken('(');
    return this.expressions.parseEnclosedList(')');
  }

  private parseOptionalExpression(endTokens: string[]): Expression | undefined {
    return endTokens.includes(this.tokens.nextToken) ? undefined : this.expressions.parseExpression();
  }

  private expectStatementEnd(): void {
    if (!STATEMENT_ENDS.includes(this.tokens.nextToken)) throw createSyntaxError(this.tokens.nextToken);
  }
}

function createSequence(statements: Statement[]): Statement {
  return () => {
    for (const runStatement of statements) {
      const jump = runStatement();
      if (jump) return jump;
    }
    return undefined;
  };
}

/** `generateIterations` yields before each run of the body. */
function createLoop(runBody: Statement, generateIterations: () => Generator<void>): Statement {
  return () => {
    const iterations = generateIterations();
    while (!iterations.next().done) {
      const jump = runBody();
      if (jump === 'break') break;
      if (jump === 'next' || jump === 'exit') return jump;
    }
    return undefined;
  };
}
