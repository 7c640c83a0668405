import dayjs from 'dayjs';

/** For nouns whose plural adds an "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDuration(durationMs: number): string {
  if (durationMs < 1000) return `${Math.round(durationMs)} ms`;
  const seconds = Math.round(durationMs / 1000);
  return seconds < 60
    ? `${(durationMs / 1000).toFixed(1)} s`
    : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

export function formatPastTime(timeMs: number, nowMs: number): string {
  const time = dayjs(timeMs);
  const now = dayjs(nowMs);
  const minuteCount = now.diff(time, 'minute');
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (time.isSame(now, 'day')) return `${now.diff(time, 'hour')} h ago`;
  if (time.isSame(now.subtract(1, 'day'), 'day')) return 'yesterday';
  return time.format(time.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** Shows an argument array as the command line that a shell would split into it. */
export function formatCommand(command: string[]): string {
  return command
    .map((argument) =>
      /^[\w@%+=:,./-]+$/.test(argument) ? argument : `'${argument.replaceAll("'", "'\\''")}'`,
    )
    .join(' ');
}

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'];

/** Such as "212 KB" or "7.4 MB". */
export function formatByteCount(byteCount: number): string {
  const exponent = Math.min(Math.floor(Math.log2(Math.max(byteCount, 1)) / 10), BYTE_UNITS.length - 1);
  const value = byteCount / 1024 ** exponent;
  return `${value.toFixed(exponent > 0 && value < 10 ? 1 : 0)} ${BYTE_UNITS[exponent]}`;
}
