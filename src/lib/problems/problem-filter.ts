import type { Problem, Severity } from './problem';

export type ProblemFilter = 'all' | Severity | 'activeFile';

export function filterProblems(problems: Problem[], filter: ProblemFilter, activePath?: string): Problem[] {
  if (filter === 'all') return problems;
  return problems.filter(({ file, severity }) =>
    filter === 'activeFile' ? file === activePath : severity === filter,
  );
}
