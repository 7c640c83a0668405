import { encodeUtf8 } from '../storage/bytes';

export interface OutputTarget {
  isTerminal: boolean;
  /** Rejects with `OutputClosedError` when nothing reads the stream any more. */
  writeBytes: (stream: 'stdout' | 'stderr', bytes: Uint8Array) => Promise<void>;
}

export class OutputClosedError extends Error {
  constructor() {
    super('The output has no reader');
    this.name = 'OutputClosedError';
  }
}

const STYLE_CODES = { bold: 1, red: 31, green: 32, yellow: 33, cyan: 36 };
const ESCAPES_BY_CHARACTER: Record<string, string> = { '\t': '\\t', '\n': '\\n', '"': '\\"', '\\': '\\\\' };

export class Output {
  usesColor: boolean;
  /** Leaves out the messages that only say what a command has done. */
  isQuiet = false;

  constructor(private readonly target: OutputTarget) {
    this.usesColor = target.isTerminal;
  }

  applyStyle(style: keyof typeof STYLE_CODES, text: string): string {
    return this.usesColor ? `\x1b[${STYLE_CODES[style]}m${text}\x1b[m` : text;
  }

  writeBytes(bytes: Uint8Array): Promise<void> {
    return this.target.writeBytes('stdout', bytes);
  }

  writeLines(lines: string[], terminator: string = '\n'): Promise<void> {
    return this.writeBytes(encodeLines(lines, terminator));
  }

  async writeNotice(lines: string | string[]): Promise<void> {
    if (!this.isQuiet) await this.writeLines([lines].flat());
  }

  writeErrorLines(lines: string[]): Promise<void> {
    return this.target.writeBytes('stderr', encodeLines(lines, '\n'));
  }
}

function encodeLines(lines: string[], terminator: string): Uint8Array {
  return encodeUtf8(lines.map((line) => line + terminator).join(''));
}

/** Quotes a path as Git does for the programs that read its output. */
export function quotePath(path: string, { quotesSpaces = false } = {}): string {
  const escapedPath = path.replace(
    /[^ !#-[\]-~]/gu,
    (character) =>
      ESCAPES_BY_CHARACTER[character] ??
      Array.from(encodeUtf8(character), (byte) => `\\${byte.toString(8).padStart(3, '0')}`).join(''),
  );
  return escapedPath !== path || (quotesSpaces && path.includes(' ')) ? `"${escapedPath}"` : path;
}
