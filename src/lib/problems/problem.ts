import type { Severity } from '../../protocol/editor-problems';
import { formatCount } from '../text/format';

export type { Severity };

/** What a tool reports. `file` is relative to the project root; `line` and `column` start at 1. */
export interface Finding {
  file: string;
  line: number;
  column: number;
  severity: Severity;
  message: string;
}

export interface Problem extends Finding {
  id: string;
  projectId: string;
  /** The name of the tool, as the user sees it. */
  source: string;
}

export function countProblems(problems: readonly Finding[], severity: Severity): number {
  return problems.filter((problem) => problem.severity === severity).length;
}

export function summarizeProblems(problems: readonly Finding[]): string {
  const severities = ['error', 'warning'] as const;
  return severities.map((severity) => formatCount(countProblems(problems, severity), severity)).join(' · ');
}
