export type Severity = 'error' | 'warning' | 'info';

export interface ProblemMark {
  line: number;
  column: number;
  severity: Severity;
  message: string;
  source: string;
}

/** Replaces the underlines and gutter marks of the document at `path`. */
export interface ProblemsCommand {
  path: string;
  marks: ProblemMark[];
}
