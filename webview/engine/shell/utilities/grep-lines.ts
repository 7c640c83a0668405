import { parseInteger } from '../command';
import type { ParsedArguments } from '../options';
import { colorText, type TextColor } from './terminal-text';

export interface LineSearch extends Pick<ParsedArguments, 'options'> {
  /** Has the flag `g`. */
  matcher: RegExp;
  showsPath: boolean;
  isColored: boolean;
  /** Whether a line of an earlier file was selected. */
  hasMatched: boolean;
}

/** Decides, line by line, what `grep` prints for one file. */
export class LineSelector {
  matchCount = 0;
  private readonly maxMatchCount: number;
  private readonly leadingContextCount: number;
  private readonly trailingContextCount: number;
  private readonly leadingContext: string[] = [];
  private remainingTrailingCount = 0;
  private lineNumber = 0;
  private hasSkippedLine = false;

  constructor(
    private readonly label: string,
    private readonly search: LineSearch,
  ) {
    const getCount = (option: string): number | undefined =>
      search.options.get(option)?.map(parseInteger).at(-1);
    this.maxMatchCount = getCount('m') ?? Infinity;
    this.leadingContextCount = getCount('B') ?? getCount('C') ?? 0;
    this.trailingContextCount = getCount('A') ?? getCount('C') ?? 0;
  }

  get isFinished(): boolean {
    return this.matchCount >= this.maxMatchCount && this.remainingTrailingCount === 0;
  }

  /** Returns the lines to print. */
  processLine(line: string): string[] {
    const { matcher, options } = this.search;
    this.lineNumber += 1;
    const isMatch = line.search(matcher) >= 0;
    if (isMatch !== options.has('v') && this.matchCount < this.maxMatchCount) return this.selectLine(line);

    if (this.remainingTrailingCount > 0) {
      this.remainingTrailingCount -= 1;
      return [this.formatLine(line, '-')];
    }
    this.leadingContext.push(this.leadingContextCount > 0 ? this.formatLine(line, '-') : line);
    if (this.leadingContext.length > this.leadingContextCount) {
      this.leadingContext.shift();
      this.hasSkippedLine = true;
    }
    return [];
  }

  private selectLine(line: string): string[] {
    const { matcher, options, isColored } = this.search;
    const hasContext = this.leadingContextCount + this.trailingContextCount > 0;
    const startsNewGroup = this.matchCount > 0 ? this.hasSkippedLine : this.search.hasMatched;
    const separator = hasContext && startsNewGroup ? ['--'] : [];
    this.matchCount += 1;
    this.hasSkippedLine = false;
    this.remainingTrailingCount = this.trailingContextCount;

    const texts = options.has('o')
      ? (line.match(matcher) ?? []).filter(Boolean)
      : [isColored ? line.replace(matcher, (match) => match && colorText(match, 'red')) : line];
    return [
      ...separator,
      ...this.leadingContext.splice(0),
      ...texts.map((text) => this.formatLine(text, ':')),
    ];
  }

  private formatLine(text: string, separator: string): string {
    const { options, showsPath, isColored } = this.search;
    const formatField = (field: string, color: TextColor): string =>
      (isColored ? colorText(field, color) : field) + separator;
    const path = showsPath ? formatField(this.label, 'magenta') : '';
    return path + (options.has('n') ? formatField(String(this.lineNumber), 'green') : '') + text;
  }
}
