import './navigator-polyfill';
import { Terminal } from '@xterm/headless';
import { createStore } from 'zustand/vanilla';
import type { TerminalSize } from '../../protocol/engine';
import { readSpans, type TerminalSpan } from './terminal-row';

const SCROLLBACK_ROW_COUNT = 10_000;
const MAX_UNPARSED_LENGTH = 32 * 1024;

/** Interprets a program's output as a terminal would, and exposes the result as rows. */
export class TerminalBuffer {
  /** `revision` changes whenever a row may have changed. */
  readonly store = createStore(() => ({ revision: 0, rowCount: 0 }));
  private readonly terminal: Terminal;
  private unparsedLength = 0;

  constructor({ columnCount, rowCount }: TerminalSize) {
    this.terminal = new Terminal({
      cols: columnCount,
      rows: rowCount,
      scrollback: SCROLLBACK_ROW_COUNT,
      convertEol: true,
      allowProposedApi: true,
      logLevel: 'off',
    });
    this.terminal.onWriteParsed(() => this.publishRows());
  }

  /** Resolves when the buffer can take more. Parsing runs in time slices, so that the screen stays responsive. */
  write(data: string | Uint8Array): Promise<void> {
    this.unparsedLength += data.length;
    return new Promise((resolve) => {
      this.terminal.write(data, () => {
        this.unparsedLength -= data.length;
        resolve();
      });
      if (this.unparsedLength < MAX_UNPARSED_LENGTH) resolve();
    });
  }

  waitUntilParsed(): Promise<void> {
    return new Promise((resolve) => this.terminal.write('', resolve));
  }

  resize({ columnCount, rowCount }: TerminalSize): void {
    this.terminal.resize(columnCount, rowCount);
    this.publishRows();
  }

  getRow(index: number): TerminalSpan[] {
    const line = this.terminal.buffer.active.getLine(index);
    return line ? readSpans(line) : [];
  }

  private publishRows(): void {
    const buffer = this.terminal.buffer.active;
    let rowCount = buffer.length;
    while (
      rowCount > buffer.baseY + buffer.cursorY &&
      !buffer.getLine(rowCount - 1)?.translateToString(true)
    ) {
      rowCount -= 1;
    }
    this.store.setState(({ revision }) => ({ revision: revision + 1, rowCount }));
  }
}
