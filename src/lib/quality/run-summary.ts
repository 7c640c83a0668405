import { countProblems } from '../problems/problem';
import { formatCount } from '../text/format';
import type { TestResults, ToolReport } from './reports/tool-report';
import type { ToolOutcome } from './tool-run';

export interface RunSummary {
  tone: 'neutral' | 'success' | 'warning' | 'error';
  text: string;
}

export function summarizeOutcome(outcome: ToolOutcome): RunSummary {
  switch (outcome.status) {
    case 'running':
      return { tone: 'neutral', text: 'Running…' };
    case 'fixing':
      return { tone: 'neutral', text: 'Applying fixes…' };
    case 'stopped':
      return { tone: 'neutral', text: 'Stopped' };
    case 'failed':
      return { tone: 'error', text: 'Failed' };
    case 'reported':
      return outcome.report.tests ? summarizeTests(outcome.report.tests) : summarizeFindings(outcome.report);
  }
}

function summarizeTests({ passedCount, skippedCount, failures }: TestResults): RunSummary {
  const counts = Object.entries({ passed: passedCount, failed: failures.length, skipped: skippedCount });
  const text = counts.flatMap(([verdict, count]) => (count > 0 ? `${count} ${verdict}` : [])).join(' · ');
  if (failures.length > 0) return { tone: 'error', text };
  return { tone: passedCount > 0 ? 'success' : 'warning', text: text || 'No tests found' };
}

function summarizeFindings({ findings, fixes = [] }: ToolReport): RunSummary {
  if (findings.length === 0) return { tone: 'success', text: 'No problems' };
  const errorCount = countProblems(findings, 'error');
  const warningCount = findings.length - errorCount;
  const parts = errorCount > 0 ? [formatCount(errorCount, 'error')] : [];
  if (fixes.length > 0) parts.push(`${formatCount(fixes.length, 'file')} to fix`);
  else if (warningCount > 0) parts.push(formatCount(warningCount, 'warning'));
  return { tone: errorCount > 0 ? 'error' : 'warning', text: parts.join(' · ') };
}
