import { CommandError } from '../errors';

const IGNORED_TEXT = /^(?:[ \t\r]|\\\n|#.*)*/;
const REGEXP_TOKEN = /^\/(?:\\.|\[\^?\]?(?:\\.|[^\]\\\n])*\]|[^/[\\\n])*\//;
/** A string, a number, a name, an operator of two characters, or one character. */
const OTHER_TOKEN =
  /^(?:"(?:\\.|[^"\\\n])*"|(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?|\w+|[-+*/%^<>!=]=|&&|\|\||\+\+|--|>>|!~|.)/is;
/** After one of these, a slash divides. */
const OPERAND_END = /^(?!print$|printf$)(.*[\w")\]]|\+\+|--)$/s;
const LINE_CONTINUING_TOKENS = ['&&', '||', ','];

export class TokenReader {
  private readonly tokens: string[] = [];
  /** The indexes of the opening parentheses that have no space before them. */
  private readonly callIndexes = new Set<number>();
  private index = 0;

  constructor(source: string) {
    for (let rest = source.replace(IGNORED_TEXT, ''); rest !== '';) {
      const previousToken = this.tokens.at(-1) ?? '';
      const regExpToken = OPERAND_END.test(previousToken) ? undefined : REGEXP_TOKEN.exec(rest)?.[0];
      const token = regExpToken ?? OTHER_TOKEN.exec(rest)?.[0] ?? rest;
      if (token !== '\n' || !LINE_CONTINUING_TOKENS.includes(previousToken)) this.tokens.push(token);
      if (rest.charAt(token.length) === '(') this.callIndexes.add(this.tokens.length);
      rest = rest.slice(token.length).replace(IGNORED_TEXT, '');
    }
  }

  /** '' at the end of the program. */
  get nextToken(): string {
    return this.tokens[this.index] ?? '';
  }

  get isCallNext(): boolean {
    return this.callIndexes.has(this.index);
  }

  takeToken(): string {
    return this.tokens[this.index++] ?? '';
  }

  /** Takes the next token only when it is one of `candidates`. */
  acceptToken(...candidates: string[]): string | undefined {
    return candidates.includes(this.nextToken) ? this.takeToken() : undefined;
  }

  expectToken(token: string): void {
    if (!this.acceptToken(token)) throw createSyntaxError(this.nextToken);
  }

  skipTokens(...candidates: string[]): void {
    while (this.acceptToken(...candidates)) continue;
  }
}

export function createSyntaxError(token: string): CommandError {
  return new CommandError(`invalid or unsupported syntax at ${token.trim() || 'the end of a line'}`);
}
