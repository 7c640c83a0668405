import { DEFAULT_TERMINAL_MODE, type TerminalMode } from '../../../../src/protocol/engine';
import { type Invocation, printLines } from '../command';
import { CommandError } from '../errors';
import { findInputTerminal } from '../io/terminal';

/** Any other setting, such as `-isig` or `min 1`, is accepted and has no effect. */
const MODE_BY_SETTING = new Map<string, Partial<TerminalMode>>([
  ['echo', { isEchoEnabled: true }],
  ['-echo', { isEchoEnabled: false }],
  ['icanon', { isLineBuffered: true }],
  ['-icanon', { isLineBuffered: false }],
  ['cbreak', { isLineBuffered: false }],
  ['-cbreak', { isLineBuffered: true }],
  ['raw', { isLineBuffered: false }],
  ['-raw', { isLineBuffered: true }],
  ['cooked', { isLineBuffered: true }],
  ['sane', DEFAULT_TERMINAL_MODE],
]);
/** Joins the settings that `stty -g` prints into the one argument that restores them. */
const SAVED_SETTING_SEPARATOR = ':';

export async function configureTerminal({ shell, args }: Invocation): Promise<number> {
  const terminal = findInputTerminal(shell);
  if (!terminal) throw new CommandError("'standard input': Inappropriate ioctl for device");
  const { rowCount, columnCount } = terminal.size;
  const { isLineBuffered, isEchoEnabled } = terminal.mode;
  const settings = [isLineBuffered ? 'icanon' : '-icanon', isEchoEnabled ? 'echo' : '-echo'];

  switch (args[0]) {
    case undefined:
    case '-a':
      return printLines(shell, [
        `speed 38400 baud; rows ${rowCount}; columns ${columnCount};`,
        settings.join(' '),
      ]);
    case '-g':
      return printLines(shell, [settings.join(SAVED_SETTING_SEPARATOR)]);
    case 'size':
      return printLines(shell, [`${rowCount} ${columnCount}`]);
    default: {
      const newSettings = args.flatMap((argument) => argument.trim().split(SAVED_SETTING_SEPARATOR));
      terminal.setMode(
        newSettings.reduce((mode, setting) => ({ ...mode, ...MODE_BY_SETTING.get(setting) }), terminal.mode),
      );
      return 0;
    }
  }
}
