import { describeError } from '../errors/describe-error';
import { OfflineError } from '../platform/offline-error';

/** A cause of failure that the screen shows in place of the output. */
export type ComposerFailure =
  | { type: 'offline' }
  | { type: 'missingExtensions'; extensionNames: string[] }
  | { type: 'blockedPlugin'; pluginName: string }
  /** Composer follows an exception with the command's usage, which fills a phone's screen. */
  | { type: 'exception'; message: string };

const COLOR_SEQUENCE_PATTERN = new RegExp(`${'\u001b'}\\[[\\d;]*m`, 'g');
/** Composer breaks the text of an exception at the terminal's width, even inside a word, and pads each line. */
const EXCEPTION_LINE_BREAK_PATTERN = / {2}\r?\n {2}/g;

const EXCEPTION_PATTERN = /^In \S+ line \d+:\s+(.+)/m;
const MISSING_EXTENSION_PATTERN = /\bext-([\w-]+) .{0,60}?\b(?:is missing|is not present)/g;
const BLOCKED_PLUGIN_PATTERN = /([\w.-]+\/[\w.-]+) contains a Composer plugin which is blocked/;
/** The libcurl codes for a name that does not resolve, and for a connection that fails, stalls or is cut. */
const CONNECTION_ERROR_PATTERN = /curl error (6|7|18|28|52|55|56) while downloading/;

/** `output` is what a failed Composer command wrote to a terminal, and `processError` is why the app ended it. */
export function diagnoseFailure(output: string, processError?: Error): ComposerFailure | undefined {
  if (processError instanceof OfflineError) return { type: 'offline' };
  if (processError) return { type: 'exception', message: describeError(processError) };

  const text = output.replace(COLOR_SEQUENCE_PATTERN, '').replace(EXCEPTION_LINE_BREAK_PATTERN, '');

  const pluginName = BLOCKED_PLUGIN_PATTERN.exec(text)?.[1];
  if (pluginName) return { type: 'blockedPlugin', pluginName };
  if (CONNECTION_ERROR_PATTERN.test(text)) return { type: 'offline' };

  const extensionNames = new Set(
    Array.from(text.matchAll(MISSING_EXTENSION_PATTERN), ([, name = '']) => name),
  );
  if (extensionNames.size > 0) return { type: 'missingExtensions', extensionNames: [...extensionNames] };

  const message = EXCEPTION_PATTERN.exec(text)?.[1]?.replace(/\s+/g, ' ').trim();
  return message ? { type: 'exception', message } : undefined;
}
