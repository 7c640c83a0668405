import type { FileDiff } from '../../../protocol/diff';
import type { Finding } from '../../problems/problem';
import type { QualityTool } from '../quality-tool';
import { parseJsonOutput, type ToolReport, toProjectFile } from '../reports/tool-report';
import { createFixFinding, parseHunks } from '../reports/unified-diff';
import { formatPhpPaths } from './config-text';

interface RectorFileDiff {
  file: string;
  diff: string;
  applied_rectors: string[];
  /** Absent from the reports of older releases. */
  changes?: { rector: string; line: number }[];
}

interface RectorReport {
  file_diffs?: RectorFileDiff[];
  errors?: { message: string; file?: string | null; line?: number | null }[];
}

export const RECTOR: QualityTool = {
  id: 'rector',
  name: 'Rector',
  purpose: 'Upgrades code',
  packageName: 'rector/rector',
  binaryName: 'rector',
  configFileNames: ['rector.php', 'rector.dist.php'],
  starterConfig: {
    fileName: 'rector.php',
    createContent: (sourcePaths) => `<?php

use Rector\\Config\\RectorConfig;

return RectorConfig::configure()
    ->withPaths(${formatPhpPaths(sourcePaths)})
    ->withSkip([__DIR__ . '/vendor'])
    ->withPhpSets(php80: true);
`,
  },
  getArguments: () => ['process', '--dry-run', '--output-format=json'],
  reportSource: 'stdout',
  completeExitCodes: [0, 1, 2],
  parseReports,
  getFixCommand: (files) => ['rector', 'process', '--no-diffs', ...files],
};

function parseReports([output = '']: string[], configFile: string): ToolReport {
  const { file_diffs: fileDiffs = [], errors = [] } = parseJsonOutput<RectorReport>(output, 'totals');
  const errorFindings = errors.map(({ file, line, message }): Finding => ({
    file: toProjectFile(file ?? configFile),
    line: Math.max(line ?? 1, 1),
    column: 1,
    severity: 'error',
    message,
  }));
  return {
    fixes: fileDiffs.map(createFix),
    findings: [...errorFindings, ...fileDiffs.flatMap(createFindings)],
  };
}

function createFix({ file, diff, applied_rectors: ruleClasses }: RectorFileDiff): FileDiff {
  return { path: toProjectFile(file), hunks: parseHunks(diff), note: `Rules: ${formatRules(ruleClasses)}` };
}

function createFindings(fileDiff: RectorFileDiff): Finding[] {
  const { applied_rectors: ruleClasses, changes = [] } = fileDiff;
  const fileFinding = createFixFinding(createFix(fileDiff), describeChange(ruleClasses));
  if (changes.length === 0) return [fileFinding];
  return changes.map(({ rector, line }) => ({
    ...fileFinding,
    // A node that an earlier rule has created has the line -1.
    line: line > 0 ? line : fileFinding.line,
    message: describeChange([rector]),
  }));
}

function describeChange(ruleClasses: string[]): string {
  return `This code can be refactored by ${formatRules(ruleClasses)}`;
}

function formatRules(ruleClasses: string[]): string {
  return ruleClasses.map((ruleClass) => ruleClass.split('\\').at(-1)).join(', ') || 'Rector';
}
