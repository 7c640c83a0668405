import type { Finding } from '../../problems/problem';
import type { QualityTool } from '../quality-tool';
import { parseJsonOutput, type ToolReport, toProjectFile } from '../reports/tool-report';

interface PhpstanReport {
  files: Record<string, { messages: { message: string; line: number | null }[] }>;
  /** The errors that belong to no file, such as an unmatched `ignoreErrors` pattern. */
  errors: string[];
}

/** Follows the path of a trait, which is analysed once for each class that uses it. */
const TRAIT_CONTEXT_PATTERN = / \(in context of .+\)$/;

export const PHPSTAN: QualityTool = {
  id: 'phpstan',
  name: 'PHPStan',
  purpose: 'Finds bugs',
  packageName: 'phpstan/phpstan',
  binaryName: 'phpstan',
  configFileNames: [
    '.phpstan.neon',
    'phpstan.neon',
    '.phpstan.neon.dist',
    'phpstan.neon.dist',
    '.phpstan.dist.neon',
    'phpstan.dist.neon',
  ],
  starterConfig: {
    fileName: 'phpstan.neon',
    createContent: (sourcePaths) => `parameters:
    level: 5
    paths: ${JSON.stringify(sourcePaths)}
    excludePaths: ["vendor"]
`,
  },
  getArguments: () => ['analyse', '--error-format=json', '--no-interaction'],
  reportSource: 'stdout',
  completeExitCodes: [0, 1],
  parseReports,
};

function parseReports([output = '']: string[], configFile: string): ToolReport {
  const { files, errors } = parseJsonOutput<PhpstanReport>(output, 'totals');
  const fileFindings = Object.entries(files).flatMap(([path, { messages }]) => {
    const file = toProjectFile(path.replace(TRAIT_CONTEXT_PATTERN, ''));
    return messages.map(({ line, message }) => createFinding(file, Math.max(line ?? 1, 1), message));
  });
  return { findings: [...fileFindings, ...errors.map((message) => createFinding(configFile, 1, message))] };
}

function createFinding(file: string, line: number, message: string): Finding {
  return { file, line, column: 1, severity: 'error', message };
}
