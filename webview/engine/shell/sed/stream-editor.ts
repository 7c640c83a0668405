import { FILE_CHUNK_BYTES } from '../io/streams';
import type { Address, Instruction } from './script-parser';

export interface EditorStreams {
  /** Each text holds whole lines. Only the last line of a file may lack its line feed. */
  texts: AsyncIterator<string>;
  writeText: (text: string) => unknown;
  readFile: (path: string) => Promise<string>;
}

/** What follows an instruction. `restart` runs the script again without reading a line. */
type Flow = 'continue' | 'jump' | 'endCycle' | 'delete' | 'restart';

/** Runs a sed script on one sequence of lines. */
export class StreamEditor {
  /** Set by `q` and `Q`. */
  quitExitCode: number | undefined;
  private patternSpace = '';
  private holdSpace = '';
  private lineNumber = 0;
  private hasLineFeed = true;
  private isLastLine = false;
  private hasSubstituted = false;
  /** The next line is last. */
  private unreadLines: string[] = [];
  private output = '';
  private isOutputLineOpen = false;
  private readonly appendedTexts: string[] = [];
  /** The last line number of each active range, or Infinity while that is unknown. */
  private readonly rangeEnds = new Map<Instruction, number>();
  private readonly startedRanges = new Set<Instruction>();
  /** Recognising the last line means waiting for the next, which would delay a followed log. */
  private readonly needsLookahead: boolean;

  constructor(
    private readonly instructions: Instruction[],
    private readonly isQuiet: boolean,
    private readonly streams: EditorStreams,
  ) {
    const addresses = instructions.flatMap(({ firstAddress, lastAddress }) => [firstAddress, lastAddress]);
    this.needsLookahead = addresses.some((address) => address?.type === 'lastLine');
    for (const instruction of instructions) {
      const { firstAddress } = instruction;
      const startsBeforeInput =
        firstAddress?.type === 'line' && firstAddress.lineNumber + firstAddress.step === 0;
      if (startsBeforeInput) this.startRange(instruction, Infinity);
    }
  }

  async editLines(): Promise<void> {
    while (this.quitExitCode === undefined && (await this.readLine())) {
      this.hasSubstituted = false;
      await this.runCycle();
      this.printAppendedTexts();
    }
    await this.flushOutput();
  }

  private async runCycle(): Promise<void> {
    let nextIndex = 0;
    for (let instruction = this.instructions[0]; instruction; instruction = this.instructions[nextIndex]) {
      let flow: Flow = instruction.name === '{' ? 'jump' : 'continue';
      if (this.isLineSelected(instruction) !== instruction.isNegated)
        flow = await this.runInstruction(instruction);
      if (this.output.length > FILE_CHUNK_BYTES) await this.flushOutput();

      if (flow === 'delete') return;
      if (flow === 'endCycle') break;
      if (flow === 'jump') nextIndex = instruction.jumpIndex ?? this.instructions.length;
      else nextIndex = flow === 'restart' ? 0 : nextIndex + 1;
    }
    if (!this.isQuiet) this.printPatternSpace();
  }

  private async runInstruction(instruction: Instruction): Promise<Flow> {
    const { name, argument } = instruction;
    const { patternSpace, hasSubstituted } = this;
    switch (name) {
      case 'b':
        return 'jump';
      case 't':
      case 'T':
        this.hasSubstituted = false;
        return hasSubstituted === (name === 't') ? 'jump' : 'continue';
      case 'c':
        if (!this.rangeEnds.has(instruction)) this.printText(argument);
        return 'delete';
      case 'd':
        return 'delete';
      case 'D':
        this.patternSpace = patternSpace.slice(patternSpace.indexOf('\n') + 1);
        return patternSpace.includes('\n') ? 'restart' : 'delete';
      case 'n':
        if (!this.isQuiet) this.printPatternSpace();
        return (await this.readLine()) ? 'continue' : 'delete';
      case 'N':
        if (!(await this.readLine())) return 'endCycle';
        this.patternSpace = `${patternSpace}\n${this.patternSpace}`;
        return 'continue';
      case 'q':
      case 'Q':
        this.quitExitCode = Number(argument);
        return name === 'q' ? 'endCycle' : 'delete';
      case 'r':
        this.appendedTexts.push(await this.streams.readFile(argument));
        return 'continue';
      default:
        this.editText(instruction);
        return 'continue';
    }
  }

  /** A label or a brace does nothing. */
  private editText({ name, argument, substitute }: Instruction): void {
    const { patternSpace, holdSpace } = this;
    const substitutedText = substitute?.(patternSpace);
    if (substitutedText !== undefined) {
      this.patternSpace = substitutedText;
      this.hasSubstituted ||= name === 's';
      if (argument.includes('p')) this.printPatternSpace();
    }
    if (name === 'a') this.appendedTexts.push(argument);
    if (name === 'i') this.printText(argument);
    if (name === '=') this.printText(`${this.lineNumber}\n`);
    if (name === 'p') this.printPatternSpace();
    if (name === 'P') this.printText(`${patternSpace.split('\n', 1)[0]}\n`);
    if (name === 'g' || name === 'x') this.patternSpace = holdSpace;
    if (name === 'h' || name === 'x') this.holdSpace = patternSpace;
    if (name === 'G') this.patternSpace += `\n${holdSpace}`;
    if (name === 'H') this.holdSpace += `\n${patternSpace}`;
  }

  private isLineSelected(instruction: Instruction): boolean {
    const { firstAddress, lastAddress } = instruction;
    const { lineNumber, rangeEnds } = this;
    if (!firstAddress) return true;
    if (!lastAddress) return this.matchesAddress(firstAddress);

    const activeEnd = rangeEnds.get(instruction);
    if (activeEnd !== undefined) {
      if (lineNumber >= activeEnd || this.matchesAddress(lastAddress)) rangeEnds.delete(instruction);
      return lastAddress.type !== 'line' || lineNumber <= activeEnd;
    }
    // An earlier command may have consumed the line whose number starts the range.
    const hasMissedStart =
      firstAddress.type === 'line' &&
      firstAddress.step === 0 &&
      firstAddress.lineNumber < lineNumber &&
      !this.startedRanges.has(instruction);
    if (!hasMissedStart && !this.matchesAddress(firstAddress)) return false;
    const end = this.getRangeEnd(lastAddress);
    this.startRange(instruction, end);
    return !hasMissedStart || lineNumber <= end;
  }

  private startRange(instruction: Instruction, endLineNumber: number): void {
    this.startedRanges.add(instruction);
    if (endLineNumber > this.lineNumber) this.rangeEnds.set(instruction, endLineNumber);
  }

  /** For a range that starts on the current line. */
  private getRangeEnd(lastAddress: Address): number {
    if (lastAddress.type === 'line') return lastAddress.lineNumber;
    if (lastAddress.type === 'offset') return this.lineNumber + lastAddress.lineCount;
    return lastAddress.type === 'lastLine' && this.isLastLine ? this.lineNumber : Infinity;
  }

  private matchesAddress(address: Address): boolean {
    if (address.type === 'match') return this.patternSpace.search(address.getMatcher()) >= 0;
    if (address.type !== 'line') return address.type === 'lastLine' && this.isLastLine;
    const distance = this.lineNumber - address.lineNumber;
    return address.step === 0 ? distance === 0 : distance >= 0 && distance % address.step === 0;
  }

  /** Replaces the pattern space. Returns false at the end of the input. */
  private async readLine(): Promise<boolean> {
    if (this.unreadLines.length === 0) await this.fetchLines();
    const line = this.unreadLines.pop();
    if (line === undefined) return false;
    if (this.needsLookahead && this.unreadLines.length === 0) await this.fetchLines();

    this.printAppendedTexts();
    this.lineNumber += 1;
    this.isLastLine = this.unreadLines.length === 0;
    this.hasLineFeed = line.endsWith('\n');
    this.patternSpace = this.hasLineFeed ? line.slice(0, -1) : line;
    return true;
  }

  private async fetchLines(): Promise<void> {
    await this.flushOutput();
    const next = await this.streams.texts.next();
    if (!next.done) this.unreadLines = next.value.split(/(?<=\n)/).reverse();
  }

  private printPatternSpace(): void {
    this.printText(this.hasLineFeed ? `${this.patternSpace}\n` : this.patternSpace);
    this.isOutputLineOpen = !this.hasLineFeed;
  }

  private printAppendedTexts(): void {
    for (const text of this.appendedTexts.splice(0)) this.printText(text);
  }

  private printText(text: string): void {
    this.output += this.isOutputLineOpen ? `\n${text}` : text;
    this.isOutputLineOpen = false;
  }

  private async flushOutput(): Promise<void> {
    await this.streams.writeText(this.output);
    this.output = '';
  }
}
