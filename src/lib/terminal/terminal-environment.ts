import { SYSTEM_DIRECTORY } from '../../protocol/commands';
import { toVolumePath } from '../../protocol/paths';

export const VENDOR_BIN_DIRECTORY = toVolumePath('vendor/bin');

/** The project's tools are on PATH to save typing. They come last, so that none can replace `ls` or `php`. */
export const TERMINAL_ENVIRONMENT = {
  TERM: 'xterm-256color',
  PATH: `${SYSTEM_DIRECTORY}:${VENDOR_BIN_DIRECTORY}`,
};
