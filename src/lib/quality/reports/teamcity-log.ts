import type { Comparison } from './tool-report';

export interface LoggedFailure {
  message: string;
  /** One `file:line` on each line. */
  trace: string;
  comparison?: Comparison;
}

const FAILURE_PREFIX = '##teamcity[testFailed ';
const ATTRIBUTE_PATTERN = /(\w+)='([^'|]*(?:\|.[^'|]*)*)'/g;
const CONTROL_CHARACTERS: Record<string, string> = { n: '\n', r: '\r' };

/** Returns the failures in the order in which they happened. */
export function parseLoggedFailures(log: string): LoggedFailure[] {
  return log
    .split('\n')
    .filter((line) => line.startsWith(FAILURE_PREFIX))
    .map((line) => {
      const { message = '', details = '', expected, actual } = parseAttributes(line);
      const comparison = expected === undefined || actual === undefined ? undefined : { expected, actual };
      return { message, trace: details, comparison };
    });
}

function parseAttributes(line: string): Record<string, string> {
  return Object.fromEntries(
    Array.from(line.matchAll(ATTRIBUTE_PATTERN), ([, name = '', value = '']) => [
      name,
      value.replace(/\|(.)/g, (_, character: string) => CONTROL_CHARACTERS[character] ?? character),
    ]),
  );
}
