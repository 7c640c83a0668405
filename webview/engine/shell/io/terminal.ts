import {
  DEFAULT_TERMINAL_MODE,
  STDIN_HANDLE,
  type TerminalMode,
  type TerminalSize,
} from '../../../../src/protocol/engine';
import type { Shell } from '../shell';

export interface InputTerminal {
  size: TerminalSize;
  mode: TerminalMode;
  setMode(mode: TerminalMode): void;
}

/** Returns undefined unless standard input is a terminal. */
export function findInputTerminal(shell: Shell): InputTerminal | undefined {
  const inherited = shell.descriptors.get(STDIN_HANDLE)?.inherited;
  if (!inherited?.terminalSize) return undefined;
  return {
    size: inherited.terminalSize,
    mode: inherited.terminalMode ?? DEFAULT_TERMINAL_MODE,
    setMode: (mode) => {
      inherited.terminalMode = mode;
      shell.process.context.host.sendOperation({ type: 'setTerminalMode', handle: inherited.handle, mode });
    },
  };
}
