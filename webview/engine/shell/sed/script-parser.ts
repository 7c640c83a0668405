import { CommandError } from '../errors';
import { escapeRegExp } from '../expansion/patterns';
import { compileRegExp, translatePosixRegExp } from '../expansion/posix-regexp';
import { expandEscapes } from '../io/escapes';
import { createSubstitution, createTransliteration, type Substitution } from './substitution';

export type Address =
  /** A `step` above 0 also selects each line that many further on. */
  | { type: 'line'; lineNumber: number; step: number }
  | { type: 'lastLine' }
  | { type: 'match'; getMatcher: () => RegExp }
  /** The end of a range, counted from its start. */
  | { type: 'offset'; lineCount: number };

export interface Instruction {
  firstAddress?: Address;
  lastAddress?: Address;
  isNegated: boolean;
  /** The command's letter. */
  name: string;
  /** A label, a path, an exit code, the flags of `s`, or the lines of `a`, `i` or `c`. */
  argument: string;
  substitute?: Substitution;
  /** The index of the label of a branch, or of the end of a block. */
  jumpIndex?: number;
}

const BRACKET_EXPRESSION = String.raw`\[\^?\]?(?:\[:\w+:\]|[^\]])*\]`;

export class ScriptParser {
  /** Changes while the script runs. */
  private lastUsedMatcher: RegExp | undefined;

  constructor(
    private remainingSource: string,
    private readonly regExpSyntax: 'basic' | 'extended',
  ) {}

  parseScript(): Instruction[] {
    const instructions: Instruction[] = [];
    for (;;) {
      this.takeText(/^(?:[\s;]|#.*)*/);
      if (this.remainingSource === '') return resolveJumps(instructions);
      const firstAddress = this.parseAddress();
      const lastAddress = firstAddress && this.takeText(/^ *, */) ? this.parseAddress() : undefined;
      const isNegated = this.takeText(/^[ !]*/).includes('!');
      const name = this.takeText(/^./u);
      instructions.push({ firstAddress, lastAddress, isNegated, name, ...this.parseArgument(name) });
      if (name !== '{' && !/^[ \t]*([;\n}#]|$)/.test(this.remainingSource))
        throw new CommandError(`unexpected text after the ${name} command: ${this.remainingSource}`);
    }
  }

  private parseAddress(): Address | undefined {
    if (this.takeText(/^\$/)) return { type: 'lastLine' };
    if (this.takeText(/^\+/)) return { type: 'offset', lineCount: Number(this.takeText(/^\d+/)) };
    const [lineNumber, step = 0] = this.takeText(/^\d+(~\d+)?/).split('~');
    if (lineNumber) return { type: 'line', lineNumber: Number(lineNumber), step: Number(step) };

    const delimiter = this.takeText(/^(\/|\\.)/).slice(-1);
    if (!delimiter) return undefined;
    const source = this.takeDelimitedText(delimiter, { isRegExp: true });
    return { type: 'match', getMatcher: this.compileMatcher(source, this.takeText(/^I/)) };
  }

  private parseArgument(name: string): Pick<Instruction, 'argument' | 'substitute'> {
    if (/[{}=dDgGhHnNpPx]/.test(name)) return { argument: '' };
    if (/[:btT]/.test(name)) return { argument: this.takeText(/^ *[^\s;}]*/).trim() };
    if (/[qQ]/.test(name)) return { argument: this.takeText(/^ *\d*/) };
    if (name === 'r') return { argument: this.takeText(/^.*/).trim() };
    if (/[aic]/.test(name)) return { argument: this.parseInsertedText() };
    if (name !== 's' && name !== 'y') throw new CommandError(`unknown command: '${name}'`);

    const delimiter = this.takeText(/^./u);
    const source = this.takeDelimitedText(delimiter, { isRegExp: name === 's' });
    const replacement = this.takeDelimitedText(delimiter, { isRegExp: false });
    if (name === 'y') return { argument: '', substitute: createTransliteration(source, replacement) };
    const flags = this.takeText(/^[gpiI]*([1-9]\d*)?[gpiI]*/);
    return {
      argument: flags,
      substitute: createSubstitution(this.compileMatcher(source, flags), replacement, flags),
    };
  }

  /** A backslash at the end of the script adds no line, so `$a\` only completes a last line that has no line feed. */
  private parseInsertedText(): string {
    if (this.takeText(/^[ \t]*\\$/)) return '';
    this.takeText(/^[ \t]*(\\\n?)?/);
    const text = expandEscapes(this.takeText(/^(?:\\.?|[^\\\n])*/s), 'regExp');
    return `${text.replace(/\\(.?)/gs, '$1')}\n`;
  }

  /** An empty `source` stands for the regular expression that the script has used last. */
  private compileMatcher(source: string, flags: string): () => RegExp {
    const matcher = compileRegExp(
      translatePosixRegExp(source, this.regExpSyntax),
      /i/i.test(flags) ? 'gisu' : 'gsu',
    );
    if (source !== '') this.lastUsedMatcher = matcher;
    return () => {
      if (source !== '') this.lastUsedMatcher = matcher;
      if (!this.lastUsedMatcher) throw new CommandError('no previous regular expression');
      return this.lastUsedMatcher;
    };
  }

  /** A delimiter does not end the text after a backslash, nor in a bracket expression of a regular expression. */
  private takeDelimitedText(delimiter: string, { isRegExp }: { isRegExp: boolean }): string {
    const end = escapeRegExp(delimiter);
    const unescapedPart = isRegExp ? `${BRACKET_EXPRESSION}|[^[\\\\${end}]` : `[^\\\\${end}]`;
    const text = this.takeText(new RegExp(`^(?:\\\\.|${unescapedPart})*${end}`, 'su'));
    if (text === '') throw new CommandError(`missing '${delimiter}' after ${this.remainingSource}`);
    const content = text
      .slice(0, -delimiter.length)
      .replace(/\\(.)/gsu, (escape, character) => (character === delimiter ? delimiter : escape));
    return expandEscapes(content, 'regExp');
  }

  /** Returns '' when `pattern` does not match. */
  private takeText(pattern: RegExp): string {
    const text = pattern.exec(this.remainingSource)?.[0] ?? '';
    this.remainingSource = this.remainingSource.slice(text.length);
    return text;
  }
}

function resolveJumps(instructions: Instruction[]): Instruction[] {
  const openBlocks: Instruction[] = [];
  for (const [index, instruction] of instructions.entries()) {
    const { name, argument } = instruction;
    if (name === '{') openBlocks.push(instruction);
    if (name === '}') {
      const block = openBlocks.pop();
      if (!block) throw new CommandError("unexpected '}'");
      block.jumpIndex = index;
    }
    if (/[btT]/.test(name) && argument !== '') {
      instruction.jumpIndex = instructions.findIndex(
        (label) => label.name === ':' && label.argument === argument,
      );
      if (instruction.jumpIndex < 0) throw new CommandError(`no label is named ${argument}`);
    }
  }
  if (openBlocks.length > 0) throw new CommandError("missing '}'");
  return instructions;
}
