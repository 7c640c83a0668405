import { CommandError } from '../errors';
import { expandEscapes } from '../io/escapes';
import {
  createAssignable,
  evaluateRegExp,
  type Expression,
  type Reference,
  requireArray,
} from './expression';
import { BUILTIN_FUNCTIONS, createField, evaluateText } from './functions';
import { createArithmetic, createAssignment, createConstant, createIncrement } from './operations';
import { type Runtime, SUBSCRIPT_SEPARATOR } from './runtime';
import { createSyntaxError, type TokenReader } from './token-reader';
import { compareValues, toBoolean, UNSET_VALUE } from './values';

/** The signs of the difference of the operands for which each operator holds. */
const COMPARISON_OPERATORS: Record<string, number[]> = {
  '<': [-1],
  '<=': [-1, 0],
  '==': [0],
  '!=': [-1, 1],
  '>=': [0, 1],
  '>': [1],
};
/** Keywords, and the names of features that this awk lacks, which must not pass for unset variables. */
const RESERVED_NAME =
  /^(BEGIN|END|break|continue|delete|do|else|exit|for|func|function|getline|if|in|next|nextfile|printf?|return|switch|while|ARG[CV]|(BEGIN|END)FILE|CONVFMT|FIELDWIDTHS|FPAT|IGNORECASE|OFMT|PROCINFO|RS|RT)$/;
const CONCATENATED_OPERAND_START = /^(?!in$|else$)([\w."$(]|\+\+|--)/;

/** Turns expressions into functions. The methods are in the order of rising precedence. */
export class ExpressionParser {
  /** True in the arguments of `print`, where `>` starts a redirection. */
  private isInPrint = false;

  constructor(
    private readonly tokens: TokenReader,
    private readonly runtime: Runtime,
  ) {}

  parseList({ isInPrint = false } = {}): Expression[] {
    const wasInPrint = this.isInPrint;
    this.isInPrint = isInPrint;
    const items = [this.parseExpression()];
    while (this.tokens.acceptToken(',')) items.push(this.parseExpression());
    this.isInPrint = wasInPrint;
    return items;
  }

  /** The value of a list of several items is their array key. */
  parseEnclosedList(closingToken: string): Expression {
    const items = this.parseList();
    this.tokens.expectToken(closingToken);
    const evaluateKey = (): string => items.map(evaluateText).join(SUBSCRIPT_SEPARATOR);
    return { items, evaluate: items.length === 1 && items[0] ? items[0].evaluate : evaluateKey };
  }

  parseExpression(): Expression {
    const left = this.parseDisjunction();
    if (this.tokens.acceptToken('?')) {
      const consequent = this.parseEnclosedList(':');
      const alternative = this.parseExpression();
      return { evaluate: () => (toBoolean(left.evaluate()) ? consequent : alternative).evaluate() };
    }
    const operator = this.tokens.acceptToken('=', '+=', '-=', '*=', '/=', '%=', '^=');
    return operator ? createAssignment(left, operator, this.parseExpression()) : left;
  }

  private parseDisjunction(): Expression {
    const left = this.parseConjunction();
    if (!this.tokens.acceptToken('||')) return left;
    const right = this.parseDisjunction();
    return { evaluate: () => Number(toBoolean(left.evaluate()) || toBoolean(right.evaluate())) };
  }

  private parseConjunction(): Expression {
    const left = this.parseComparison();
    if (!this.tokens.acceptToken('&&')) return left;
    const right = this.parseConjunction();
    return { evaluate: () => Number(toBoolean(left.evaluate()) && toBoolean(right.evaluate())) };
  }

  private parseComparison(): Expression {
    const { tokens, runtime } = this;
    const left = this.parseConcatenation();
    if (this.isInPrint && tokens.nextToken === '>') return left;
    const operator = tokens.acceptToken('in', '~', '!~', ...Object.keys(COMPARISON_OPERATORS));
    if (!operator) return left;

    const right = this.parseConcatenation();
    const signs = COMPARISON_OPERATORS[operator];
    if (signs)
      return {
        evaluate: () => Number(signs.includes(Math.sign(compareValues(left.evaluate(), right.evaluate())))),
      };
    if (operator === 'in') {
      const array = requireArray(runtime, right);
      return { membership: { key: left, array }, evaluate: () => Number(array.has(evaluateText(left))) };
    }
    const isMatch = (): boolean => evaluateText(left).search(evaluateRegExp(runtime, right)) >= 0;
    return { evaluate: () => Number(isMatch() === (operator === '~')) };
  }

  private parseConcatenation(): Expression {
    const left = this.parseSum();
    if (!CONCATENATED_OPERAND_START.test(this.tokens.nextToken)) return left;
    const right = this.parseConcatenation();
    return { evaluate: () => evaluateText(left) + evaluateText(right) };
  }

  private parseSum(left: Expression = this.parseProduct()): Expression {
    const operator = this.tokens.acceptToken('+', '-');
    return operator ? this.parseSum(createArithmetic(left, operator, this.parseProduct())) : left;
  }

  private parseProduct(left: Expression = this.parseUnary()): Expression {
    const operator = this.tokens.acceptToken('*', '/', '%');
    return operator ? this.parseProduct(createArithmetic(left, operator, this.parseUnary())) : left;
  }

  private parseUnary(): Expression {
    const operator = this.tokens.acceptToken('!', '-', '+');
    if (!operator) {
      const base = this.parseIncrement();
      return this.tokens.acceptToken('^') ? createArithmetic(base, '^', this.parseUnary()) : base;
    }
    const operand = this.parseUnary();
    if (operator === '!') return { evaluate: () => Number(!toBoolean(operand.evaluate())) };
    return createArithmetic(createConstant(0), operator, operand);
  }

  private parseIncrement(): Expression {
    const prefix = this.tokens.acceptToken('++', '--');
    const target = this.parsePrimary();
    if (prefix) return createIncrement(target, prefix, 'prefix');
    const postfix = target.getReference && this.tokens.acceptToken('++', '--');
    return postfix ? createIncrement(target, postfix, 'postfix') : target;
  }

  private parsePrimary(): Expression {
    const { tokens, runtime } = this;
    const token = tokens.takeToken();
    if (token === '(') return this.parseEnclosedList(')');
    if (token === '$') return createField(runtime, this.parsePrimary());
    if (/^\.?\d/.test(token)) return createConstant(Number(token));
    if (/^"./s.test(token)) return createConstant(expandEscapes(token.slice(1, -1), 'string'));
    if (/^\/.*\/$/s.test(token)) {
      const regExp = runtime.getRegExp(token.slice(1, -1));
      const record = createField(runtime);
      return { regExp, evaluate: () => Number(evaluateText(record).search(regExp) >= 0) };
    }

    const callFunction = BUILTIN_FUNCTIONS.get(token);
    if (!callFunction) return this.parseVariable(token);
    const hasArguments = tokens.acceptToken('(') && !tokens.acceptToken(')');
    const [first = createField(runtime), ...others] = hasArguments
      ? (this.parseEnclosedList(')').items ?? [])
      : [];
    return { evaluate: () => callFunction(runtime, first, ...others) };
  }

  private parseVariable(name: string): Expression {
    const { tokens, runtime } = this;
    assertVariableName(name);
    if (tokens.isCallNext) throw new CommandError(`${name}: unknown function`);
    if (!tokens.acceptToken('[')) {
      const variable: Reference = {
        getValue: () => runtime.getVariable(name),
        setValue: (value) => runtime.setVariable(name, value),
      };
      return { name, ...createAssignable(() => variable) };
    }
    const array = runtime.getArray(name);
    const subscript = this.parseEnclosedList(']');
    return createAssignable(() => {
      const key = evaluateText(subscript);
      // Reading an element also creates it.
      if (!array.has(key)) array.set(key, UNSET_VALUE);
      return { getValue: () => array.get(key) ?? UNSET_VALUE, setValue: (value) => array.set(key, value) };
    });
  }
}

export function assertVariableName(name: string): void {
  if (!/^\w+$/.test(name) || RESERVED_NAME.test(name)) throw createSyntaxError(name);
}
