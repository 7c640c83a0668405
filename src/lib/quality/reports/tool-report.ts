import type { FileDiff } from '../../../protocol/diff';
import { toProjectPath } from '../../../protocol/paths';
import type { Finding } from '../../problems/problem';

export type SourceLocation = Pick<Finding, 'file' | 'line'>;

/** Both values as the test runner prints them. */
export interface Comparison {
  expected: string;
  actual: string;
}

export interface TestFailure {
  className: string;
  /** Includes the data set. */
  name: string;
  message: string;
  comparison?: Comparison;
  /** The failing line of the test. */
  location: SourceLocation;
  /** The line of the project that threw, when that is not `location`. */
  origin?: SourceLocation;
}

export interface TestResults {
  passedCount: number;
  skippedCount: number;
  failures: TestFailure[];
}

export interface ToolReport {
  findings: Finding[];
  tests?: TestResults;
  /** The changes that Apply would write. */
  fixes?: FileDiff[];
  /** The number of findings for which a run with `includesDiff` would offer a fix. */
  fixableCount?: number;
}

/** Tools report absolute or relative paths. The result is relative, unless the file is outside the project. */
export function toProjectFile(reportedPath: string): string {
  return toProjectPath(reportedPath) ?? reportedPath.replace(/^\.\//, '');
}

/** Parses the JSON object that ends `output`. A project's bootstrap file may have printed text before it. */
export function parseJsonOutput<Report>(output: string, firstKeyPattern: string): Report {
  const startIndex = output.search(new RegExp(`\\{\\s*"(${firstKeyPattern})"\\s*:`));
  if (startIndex < 0) throw new Error(`The output has no JSON object that starts with "${firstKeyPattern}"`);
  return JSON.parse(output.slice(startIndex, output.lastIndexOf('}') + 1)) as Report;
}
