import './navigator-polyfill';
import { Unicode11Addon } from '@xterm/addon-unicode11';
import { type IMarker, Terminal } from '@xterm/headless';
import { createStore } from 'zustand/vanilla';
import type { TerminalSize } from '../../protocol/engine';
import { createThrottle } from '../async/throttle';
import { decodeBytes } from '../encoding/base64';
import type { OutputChunk, SpawnedProcess } from '../engine/spawn';
import type { RunSession } from '../sessions/run-session';
import { readRow } from './read-row';
import type { TerminalSpan } from './terminal-row';

/** The size of a phone, for a buffer that no view has measured yet. */
export const DEFAULT_TERMINAL_SIZE: TerminalSize = { columnCount: 44, rowCount: 24 };

const SCROLLBACK_ROW_COUNT = 10_000;
const MAX_UNPARSED_LENGTH = 32 * 1024;
const PUBLISH_INTERVAL_MS = 32;

/** Cancels an unfinished escape sequence, then resets the colours, character sets, margins and modes. */
const SOFT_RESET_SEQUENCE = '\x18\x1b[!p';
const LEAVE_ALTERNATE_SCREEN_SEQUENCE = '\x1b[?1049l';
const CLEAR_SEQUENCE = '\x1b[H\x1b[2J\x1b[3J';
const [LINE_FEED, SPACE, DOT, TILDE] = [0x0a, 0x20, 0x2e, 0x7e];

/** Interprets a program's output as a terminal would, and exposes the result as rows. */
export class TerminalBuffer {
  /** `revision` changes whenever a row may have changed. */
  readonly store = createStore(() => ({ revision: 0, rowCount: 0 }));
  private readonly terminal: Terminal;
  /** A marker follows its row through scrolling and reflow. */
  private readonly outcomesByMarker = new Map<IMarker, RunSession>();
  private readonly publishThrottle = createThrottle(() => this.publishRows(), PUBLISH_INTERVAL_MS);
  private unparsedLength = 0;

  constructor({ columnCount, rowCount }: TerminalSize = DEFAULT_TERMINAL_SIZE) {
    this.terminal = new Terminal({
      cols: columnCount,
      rows: rowCount,
      scrollback: SCROLLBACK_ROW_COUNT,
      convertEol: true,
      reflowCursorLine: true,
      allowProposedApi: true,
      logLevel: 'off',
    });
    this.terminal.loadAddon(new Unicode11Addon());
    this.terminal.unicode.activeVersion = '11';
    this.terminal.onWriteParsed(this.publishThrottle.schedule);
    // A full reset replaces the rows without disposing of their markers.
    this.terminal.parser.registerEscHandler({ final: 'c' }, () => {
      this.outcomesByMarker.clear();
      return false;
    });
  }

  get size(): TerminalSize {
    return { columnCount: this.terminal.cols, rowCount: this.terminal.rows };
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

  /** Shows all of a process's output. Whatever that output did, the next starts below it, in the default state. */
  async consumeOutput(
    output: SpawnedProcess['output'],
    filterChunk: (chunk: OutputChunk) => boolean = () => true,
  ): Promise<void> {
    for await (const chunk of output) {
      if (filterChunk(chunk)) await this.write(maskBinaryData(decodeBytes(chunk.data)));
    }
    await this.writeAndParse(SOFT_RESET_SEQUENCE);
    if (this.terminal.buffer.active.type === 'alternate')
      await this.writeAndParse(LEAVE_ALTERNATE_SCREEN_SEQUENCE);

    const usedScreenRowCount = this.countRows() - this.terminal.buffer.active.baseY;
    await this.write(usedScreenRowCount > 0 ? `\x1b[${usedScreenRowCount}H\n` : '\r');
    await this.waitUntilParsed();
  }

  async waitUntilParsed(): Promise<void> {
    await this.writeAndParse('');
    this.publishRows();
  }

  /** Adds a row that shows how `session` ended. */
  appendOutcome(session: RunSession): void {
    this.terminal.write('\n', () => {
      const marker = this.terminal.registerMarker(-1);
      if (!marker) return;
      this.outcomesByMarker.set(marker, session);
      marker.onDispose(() => this.outcomesByMarker.delete(marker));
      this.publishRows();
    });
  }

  clear(): void {
    void this.write(CLEAR_SEQUENCE);
  }

  resize({ columnCount, rowCount }: TerminalSize): void {
    if (columnCount === this.terminal.cols && rowCount === this.terminal.rows) return;
    this.terminal.resize(columnCount, rowCount);
    this.publishRows();
  }

  getRow(rowIndex: number): TerminalSpan[] {
    return readRow(this.terminal.buffer.active, rowIndex);
  }

  getOutcome(rowIndex: number): RunSession | undefined {
    if (this.terminal.buffer.active.type === 'alternate') return undefined;
    for (const [{ line }, session] of this.outcomesByMarker) if (line === rowIndex) return session;
    return undefined;
  }

  /** Returns all rows as plain text, with wrapped rows joined. */
  getText(): string {
    const buffer = this.terminal.buffer.active;
    const rows = Array.from({ length: this.countRows() }, (_, rowIndex) => {
      const line = buffer.getLine(rowIndex);
      return (rowIndex === 0 || line?.isWrapped ? '' : '\n') + (line?.translateToString(true) ?? '');
    });
    return rows.join('').trimEnd();
  }

  private writeAndParse(text: string): Promise<void> {
    return new Promise((resolve) => this.terminal.write(text, resolve));
  }

  /** Leaves out the empty rows from the cursor on. */
  private countRows(): number {
    const buffer = this.terminal.buffer.active;
    let rowCount = buffer.length;
    while (
      rowCount > buffer.baseY + buffer.cursorY &&
      !buffer.getLine(rowCount - 1)?.translateToString(true)
    ) {
      rowCount -= 1;
    }
    return rowCount;
  }

  private publishRows(): void {
    this.store.setState(({ revision }) => ({ revision: revision + 1, rowCount: this.countRows() }));
  }
}

/**
 * Binary data is full of accidental escape sequences, which would overwrite earlier rows, so all but its printable
 * bytes become dots. A NUL alone is no sign of it, since `serialize` writes those. 0xFF never occurs in UTF-8.
 */
function maskBinaryData(bytes: Uint8Array): Uint8Array {
  if (!bytes.includes(0x00) || !bytes.includes(0xff)) return bytes;
  return bytes.map((byte) => (byte === LINE_FEED || (byte >= SPACE && byte <= TILDE) ? byte : DOT));
}
